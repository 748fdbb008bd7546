import type { Instant } from './civilDates';
import type { EntityName, Schemas } from './entities';

export type Fields = Record<string, unknown>;

/**
 * - `pending`: not answered yet, or waiting for a record that the server lacks.
 * - `sent`, `conflict`: applied, or lost to another edit. Kept in case the server is restored.
 * - `rejected`: refused and rolled back. The user corrects or discards it.
 * - `unverified`: was `sent` before a restore, and awaits comparison with the restored record.
 * - `review`: lost in a restore. The user applies it again or discards it.
 * - `projected`: the expected effect on a visit of an edit of its series or patient. Never sent.
 */
export type ChangeState =
  'projected' | 'pending' | 'sent' | 'conflict' | 'rejected' | 'unverified' | 'review';

/** An entry of the change queue. */
export interface Change {
  sequence: number;
  id: string;
  entity: EntityName;
  entityId: string;
  op: Schemas['Operation'];
  /** The revision that the user was looking at. */
  rev: string | null;
  changedFields: Fields;
  /** The patient that the change concerns, for Sync Status. */
  patientId: string | null;
  /** When the user made the edit, on the server's clock. It is sent as `updatedAt`. */
  queuedAt: Instant;
  state: ChangeState;
  errorCode: string | null;
  answeredAt: Instant | null;
}

/** The `errorCode` of a change that was rejected because a create that it needs was refused. */
export const DEPENDENCY_REJECTED = 'dependency_rejected';

export type ChangeType =
  | 'create'
  | 'delete'
  | 'update'
  | 'start'
  | 'undoStart'
  | 'complete'
  | 'reopen'
  | 'cancel'
  | 'reassign'
  | 'reschedule'
  | 'reorder'
  | 'acknowledge';

/** Names the user action that queued `change`. */
export function getChangeType(change: Pick<Change, 'changedFields' | 'entity' | 'op'>): ChangeType {
  const { changedFields, entity, op } = change;
  if (op !== 'update') {
    return op;
  }
  if (entity !== 'visit') {
    return 'acknowledgedByVisitId' in changedFields ? 'acknowledge' : 'update';
  }
  switch (changedFields.status) {
    case 'done':
      return 'complete';
    case 'cancelled':
      return 'cancel';
    case 'planned':
      return 'undoStart';
    case 'inProgress':
      return 'undoneCompletedAt' in changedFields ? 'reopen' : 'start';
  }
  if ('practitionerId' in changedFields) {
    return 'reassign';
  }
  if ('time' in changedFields) {
    return 'reschedule';
  }
  return Object.keys(changedFields).every(field => field === 'order') ? 'reorder' : 'update';
}

function applyChange(record: Fields | null, change: Change): Fields | null {
  switch (change.op) {
    case 'create':
      // As on the server, creating a record that exists changes nothing.
      return record ?? change.changedFields;
    case 'delete':
      return null;
    case 'update': {
      const isMissedVisitMoved = record?.status === 'missed' && 'time' in change.changedFields;
      const status = isMissedVisitMoved ? { status: 'planned' } : null;
      return record && { ...record, ...status, ...change.changedFields };
    }
  }
}

/** Returns what the user sees of `serverRecord` after `changes`. Null means no record. */
export function applyChanges(
  serverRecord: Fields | null,
  changes: readonly Change[],
): Fields | null {
  return changes.reduce(applyChange, serverRecord);
}

/** Returns those of `candidates` that need the record that `root` creates, directly or not. */
export function findDependentChanges<Item extends Change>(
  root: Change,
  candidates: readonly Item[],
): Item[] {
  if (root.op !== 'create') {
    return [];
  }
  const createdIds = new Set<unknown>([root.entityId]);
  const dependants: Item[] = [];
  for (const change of candidates) {
    const references = [change.entityId, ...Object.values(change.changedFields).flat()];
    if (change.sequence > root.sequence && references.some(id => createdIds.has(id))) {
      dependants.push(change);
      if (change.op === 'create') {
        createdIds.add(change.entityId);
      }
    }
  }
  return dependants;
}
