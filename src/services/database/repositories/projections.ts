import { sql } from 'kysely';
import type { Change } from '../../../domain/changes';
import type { Transaction } from '../database';
import { rebuildChangedRecords } from '../recordStorage';
import { deleteChanges, listChanges, updateChanges } from './changes';

// A `projected` change shows what the server will do to a visit once it receives a pending edit of
// a series or a patient. It is never sent, and it is dropped when the server's visits have arrived.

export async function insertProjectedChanges(
  transaction: Transaction,
  changes: readonly Omit<Change, 'sequence' | 'state'>[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const rows = changes.map(change => ({
    ...change,
    sequence: sql<number>`null`,
    state: 'projected' as const,
    changedFields: JSON.stringify(change.changedFields),
  }));
  await transaction.query.insertInto('changes').values(rows).execute();
  await rebuildChangedRecords(transaction, changes);
}

/** Deletes the projected changes that match `predicate`, and returns them. */
export async function deleteProjectedChanges(
  transaction: Transaction,
  predicate: (change: Change) => boolean,
): Promise<Change[]> {
  const changes = (await listChanges(transaction, { states: ['projected'] })).filter(predicate);
  if (changes.length > 0) {
    await deleteChanges(transaction, changes);
    await rebuildChangedRecords(transaction, changes);
  }
  return changes;
}

/** After a complete pull: drops the projections whose causes the server has answered. */
export async function deleteSettledProjections(transaction: Transaction): Promise<void> {
  const rows = await transaction.query
    .selectFrom('changes')
    .select('patientId')
    .where('state', '=', 'pending')
    .where('entity', 'in', ['patient', 'visitSeries'])
    .execute();
  const unsettledIds = new Set(rows.map(row => row.patientId));
  await deleteProjectedChanges(transaction, change => !unsettledIds.has(change.patientId));
}

/**
 * Queues the creation of `visitId` if it is only projected. The work that refers to it then reaches
 * the server even if a colleague's edit keeps the server from generating this visit.
 */
export async function queueProjectedVisit(
  transaction: Transaction,
  visitId: string,
): Promise<void> {
  const changes = await listChanges(transaction, { states: ['projected'], entityIds: [visitId] });
  const creations = changes.filter(change => change.op === 'create');
  await updateChanges(transaction, creations, { state: 'pending' });
}
