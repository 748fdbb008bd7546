import { v4 as generateUuid } from 'uuid';
import type { Change, Fields } from '../../domain/changes';
import { type Entities, type EntityFields, UNSENT_REV } from '../../domain/entities';
import { rebuildVisibleRecords } from '../database/recordStorage';
import { insertChange, listChanges } from '../database/repositories/changes';
import { queueProjectedVisit } from '../database/repositories/projections';
import { findRecord, getRecord } from '../database/repositories/records';
import { getRecordTable } from '../database/tables';
import type { ActionContext } from './action';

// Actions edit records only through these functions, which queue the change and apply it.

export type WritableEntity = keyof EntityFields;

export type NewRecord<Entity extends WritableEntity> = Omit<
  Entities[Entity],
  'id' | 'rev' | 'updatedAt' | 'updatedBy'
> & { id?: string };

type Edit = Pick<Change, 'entity' | 'entityId' | 'op' | 'changedFields'>;

export async function createRecord<Entity extends WritableEntity>(
  context: ActionContext,
  entity: Entity,
  fields: NewRecord<Entity>,
): Promise<Entities[Entity]> {
  const entityId = fields.id ?? generateUuid();
  const updatedBy = context.member.practitioner.id;
  const record = { ...fields, id: entityId, rev: UNSENT_REV, updatedAt: context.now, updatedBy };
  await queueEdit(context, { entity, entityId, op: 'create', changedFields: record }, record);
  return getRecord(context.transaction, entity, entityId);
}

export async function updateRecord<Entity extends WritableEntity>(
  context: ActionContext,
  entity: Entity,
  entityId: string,
  changedFields: EntityFields[Entity],
): Promise<void> {
  const record = await getRecord(context.transaction, entity, entityId);
  await queueEdit(context, { entity, entityId, op: 'update', changedFields }, record);
}

export async function deleteRecord(
  context: ActionContext,
  entity: WritableEntity,
  entityId: string,
): Promise<void> {
  const record = await findRecord(context.transaction, entity, entityId);
  if (record) {
    await queueEdit(context, { entity, entityId, op: 'delete', changedFields: {} }, record);
  }
}

async function queueEdit(context: ActionContext, edit: Edit, record: Fields): Promise<void> {
  const patientId = edit.entity === 'patient' ? edit.entityId : record.patientId;
  const visitId = edit.entity === 'visit' ? edit.entityId : edit.changedFields.visitId;
  if (typeof visitId === 'string') {
    await queueProjectedVisit(context.transaction, visitId);
  }
  await insertChange(context.transaction, {
    ...edit,
    id: generateUuid(),
    rev: await getViewedRevision(context, edit),
    patientId: typeof patientId === 'string' ? patientId : null,
    queuedAt: context.now,
    state: 'pending',
    errorCode: null,
    answeredAt: null,
  });
  await rebuildVisibleRecords(context.transaction, edit.entity, [edit.entityId]);
}

/** A pending change hides later server values, so its revision is the one that the user saw. */
async function getViewedRevision(
  { transaction }: ActionContext,
  { entity, entityId }: Edit,
): Promise<string | null> {
  const [oldestChange] = await listChanges(transaction, {
    states: ['pending'],
    entityIds: [entityId],
    limit: 1,
  });
  if (oldestChange) {
    return oldestChange.rev;
  }
  const row = await transaction.query
    .selectFrom(getRecordTable(entity))
    .select('rev')
    .where('id', '=', entityId)
    .executeTakeFirst();
  return row?.rev?.toString() ?? null;
}
