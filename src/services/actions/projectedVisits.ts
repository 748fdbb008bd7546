import { v4 as generateUuid } from 'uuid';
import type { Change } from '../../domain/changes';
import { UNSENT_REV, type Visit } from '../../domain/entities';
import { compareVisitOrder, getInsertionOrders, type OrderedVisit } from '../../domain/visitOrder';
import {
  type CareSchedule,
  getRuleFields,
  projectVisits,
  type RuleFields,
} from '../../domain/visitProjection';
import { listPatientRecords } from '../database/repositories/patientCare';
import {
  deleteProjectedChanges,
  insertProjectedChanges,
} from '../database/repositories/projections';
import { getRecord } from '../database/repositories/records';
import { listRoundVisits } from '../database/repositories/visits';
import type { ActionContext } from './action';
import { NEW_VISIT_FIELDS } from './visitFields';

export type ProjectedEdit = Pick<Change, 'entityId' | 'op' | 'changedFields' | 'patientId'>;

export function storeProjectedEdits(
  { transaction, now }: ActionContext,
  edits: readonly ProjectedEdit[],
): Promise<void> {
  const common = { entity: 'visit', rev: null, errorCode: null, answeredAt: null } as const;
  return insertProjectedChanges(
    transaction,
    edits.map(edit => ({ ...edit, ...common, id: generateUuid(), queuedAt: now })),
  );
}

/** Runs `editSchedule`, which edits a patient or her series, and shows its effect on her visits. */
export async function editWithProjection<Result>(
  context: ActionContext,
  patientId: string,
  editSchedule: () => Promise<Result>,
): Promise<Result> {
  const { transaction, member, now, today } = context;
  const before = await readSchedule(context, patientId);
  const result = await editSchedule();
  const after = await readSchedule(context, patientId);
  const withdrawals = await deleteProjectedChanges(
    transaction,
    change => change.patientId === patientId && change.op === 'delete',
  );
  const { newOccurrences, updates, withdrawnIds } = projectVisits({
    before,
    after,
    visits: await listPatientRecords(transaction, 'visit', [patientId]),
    withdrawnIds: new Set(withdrawals.map(change => change.entityId)),
    today,
  });

  const insertInRound = createRoundInserter(context, after);
  const edits: Omit<ProjectedEdit, 'patientId'>[] = [];
  for (const { visit, fields } of updates) {
    const isMoved = fields.time !== undefined || fields.practitionerId !== undefined;
    const order = isMoved ? await insertInRound({ ...visit, ...fields }) : visit.order;
    edits.push({ entityId: visit.id, op: 'update', changedFields: { ...fields, order } });
  }
  for (const occurrence of newOccurrences) {
    const fields = {
      id: occurrence.id,
      seriesId: occurrence.seriesId,
      ...getRuleFields(occurrence),
    };
    const visit: Visit = {
      ...NEW_VISIT_FIELDS,
      ...fields,
      practiceId: member.practice.id,
      patientId,
      origin: 'planned',
      order: await insertInRound(fields),
      rev: UNSENT_REV,
      updatedAt: now,
      updatedBy: member.practitioner.id,
    };
    edits.push({ entityId: visit.id, op: 'create', changedFields: visit });
  }
  for (const entityId of withdrawnIds) {
    edits.push({ entityId, op: 'delete', changedFields: {} });
  }
  await storeProjectedEdits(
    context,
    edits.map(edit => ({ ...edit, patientId })),
  );
  return result;
}

async function readSchedule(
  { transaction }: ActionContext,
  patientId: string,
): Promise<CareSchedule> {
  return {
    patient: await getRecord(transaction, 'patient', patientId),
    series: await listPatientRecords(transaction, 'visitSeries', [patientId]),
  };
}

/** Returns the function that gives a visit its order: the kept one, or else by time. */
function createRoundInserter(
  { transaction }: ActionContext,
  { series }: CareSchedule,
): (visit: RuleFields & Pick<Visit, 'id' | 'seriesId'>) => Promise<number> {
  const rounds = new Map<string, OrderedVisit[]>();
  return async ({ id, seriesId, practitionerId, date, time }) => {
    const key = `${practitionerId} ${date}`;
    const round = rounds.get(key) ?? (await listRoundVisits(transaction, practitionerId, date));
    const others = round.filter(visit => visit.id !== id);
    const keptOrder = series.find(item => item.id === seriesId)?.keptOrders[time];
    const order = keptOrder ?? getInsertionOrders(others, [{ id, time }]).get(id) ?? 0;
    rounds.set(key, [...others, { id, time, order }].sort(compareVisitOrder));
    return order;
  };
}
