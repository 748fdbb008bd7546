import { randomUUID } from 'node:crypto';
import type { Fields } from '../../src/domain/changes';
import type { Schemas } from '../../src/domain/entities';
import type { AnyRecord, LogEntry, RecordStore } from './recordStore';

export type SyncChange = Omit<Schemas['SyncChange'], 'changedFields'> & { changedFields: Fields };
export type Outcome = Pick<Schemas['ChangeResult'], 'statusCode' | 'errorCode'>;

export interface Author {
  practitionerId: string;
  deviceId: string;
}

const APPLIED: Outcome = { statusCode: 200, errorCode: null };
const REFERENCE_FIELDS = ['patientId', 'visitId', 'acknowledgedByVisitId'];

/** Applies `change` under two rules only: the latest `updatedAt` wins, and done beats planned. */
export function mergeChange(records: RecordStore, change: SyncChange, author: Author): Outcome {
  const { entity, entityId, op, changedFields, updatedAt } = change;
  const references = REFERENCE_FIELDS.flatMap(field => changedFields[field] ?? []) as string[];
  if (![...references, ...(op === 'create' ? [] : [entityId])].every(id => records.has(id))) {
    return { statusCode: 424, errorCode: 'missing_reference' };
  }
  const current = records.find(entity, entityId);
  if (op === 'create' ? records.has(entityId) : op === 'delete' && !current) {
    return APPLIED;
  }
  if (op === 'update' && !current) {
    return { statusCode: 409, errorCode: 'record_deleted' };
  }
  if (op === 'delete' && (current as Fields).exportState === 'exported') {
    return { statusCode: 409, errorCode: 'already_exported' };
  }

  const fields = Object.keys(changedFields).filter(field => field !== 'undoneCompletedAt');
  const concurrentWrite = findConcurrentWrite(records, change, author);
  if (concurrentWrite && isLosingChange(change, concurrentWrite.record)) {
    saveConflict(records, change, author, concurrentWrite.record);
    return { statusCode: 409, errorCode: 'edit_conflict' };
  }
  const values = pickFields(changedFields, fields);
  const record = { ...current, ...values, updatedAt, updatedBy: author.practitionerId };
  const origin = { changeId: change.id, deviceId: author.deviceId, fields };
  records.save(entity, record as AnyRecord, { isDeleted: op === 'delete', origin });
  return APPLIED;
}

function findConcurrentWrite(
  records: RecordStore,
  change: SyncChange,
  { deviceId }: Author,
): LogEntry | undefined {
  return records.log
    .slice(Number(change.rev))
    .findLast(
      ({ record, origin }) =>
        record.id === change.entityId &&
        origin?.deviceId !== deviceId &&
        origin?.fields.some(field => field in change.changedFields),
    );
}

function isLosingChange(
  { changedFields, updatedAt }: SyncChange,
  concurrentWrite: Fields,
): boolean {
  if (concurrentWrite.status === 'done' || changedFields.status === 'done') {
    return concurrentWrite.status === 'done';
  }
  return updatedAt <= String(concurrentWrite.updatedAt);
}

function saveConflict(
  records: RecordStore,
  change: SyncChange,
  { practitionerId }: Author,
  winner: AnyRecord,
): void {
  records.save('conflict', {
    id: randomUUID(),
    rev: '0',
    updatedAt: change.updatedAt,
    updatedBy: null,
    type: 'edit',
    entity: change.entity,
    entityId: change.entityId,
    recipientId: practitionerId,
    losingValues: change.changedFields,
    losingAuthorId: practitionerId,
    losingUpdatedAt: change.updatedAt,
    winningValues: pickFields(winner, Object.keys(change.changedFields)),
    winningAuthorId: winner.updatedBy,
    winningUpdatedAt: winner.updatedAt,
    separateVisitId: null,
    createdAt: change.updatedAt,
    dismissedAt: null,
  });
}

function pickFields(record: Fields, fields: readonly string[]): Fields {
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}
