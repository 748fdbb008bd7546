import { type Change, type ChangeType, type Fields, getChangeType } from '../../domain/changes';
import { groupBy } from '../../domain/collections';
import type { Transaction } from '../database/database';
import { deleteServerRecords, rebuildChangedRecords } from '../database/recordStorage';
import { listChanges, updateChanges } from '../database/repositories/changes';
import { clearReceipts } from '../database/repositories/handOvers';
import { findRecord } from '../database/repositories/records';
import { ENTITY_NAMES, getRecordTable } from '../database/tables';
import { storedSyncProgress } from './syncProgress';

/** These are safe to send again. Any other edit could overwrite a colleague's later one. */
const REQUEUED_TYPES: readonly ChangeType[] = ['create', 'delete', 'complete', 'reopen'];

/** The user would have nothing to decide about these fields. */
const UNREVIEWED_FIELDS = [
  'order',
  'acknowledgedByVisitId',
  'dismissedAt',
  'keptOrders',
  'earlierRules',
  'instructionsChangedAt',
];

/** Prepares the device to sync with a server that was restored from a backup (410). */
export async function beginRestore(transaction: Transaction): Promise<void> {
  const { query } = transaction;
  const answered = await listChanges(transaction, { states: ['sent', 'conflict'] });
  const requeued = answered.filter(isRequeued);
  const unverified = answered.filter(change => change.state === 'sent' && !isRequeued(change));
  await updateChanges(transaction, requeued, {
    state: 'pending',
    errorCode: null,
    answeredAt: null,
  });
  await updateChanges(transaction, unverified, { state: 'unverified' });

  // The restored server gives the same revision numbers to other writes.
  await query.updateTable('changes').set({ rev: null }).execute();
  for (const entity of ENTITY_NAMES) {
    await query.updateTable(getRecordTable(entity)).set({ rev: null }).execute();
  }
  await rebuildChangedRecords(transaction, requeued);
  await clearReceipts(transaction);
  await storedSyncProgress.update(transaction, {
    cursor: '0',
    checkpoint: null,
    isRestoring: true,
  });
}

/** After the last page: drops what the server did not return, and lists the edits that it lost. */
export async function finishRestore(transaction: Transaction): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const rows = await transaction.query
      .selectFrom(getRecordTable(entity))
      .select('id')
      .where('rev', 'is', null)
      .execute();
    await deleteServerRecords(
      transaction,
      entity,
      rows.map(row => row.id),
    );
  }

  const changes = await listChanges(transaction, { states: ['pending', 'sent', 'unverified'] });
  for (const recordChanges of groupBy(changes, change => change.entityId).values()) {
    for (const [index, change] of recordChanges.entries()) {
      if (change.state === 'unverified') {
        const record = await findRecord(transaction, change.entity, change.entityId);
        const isLost = isEditLost(change, recordChanges.slice(index + 1), record ?? {});
        await updateChanges(transaction, [change], { state: isLost ? 'review' : 'sent' });
      }
    }
  }
}

function isRequeued(change: Change): boolean {
  const type = getChangeType(change);
  // A completion that lost a conflict was kept as a separate visit, which may be lost as well.
  return change.state === 'sent' ? REQUEUED_TYPES.includes(type) : type === 'complete';
}

/** An edit is lost if `record` lacks one of its values that no later change replaced. */
function isEditLost(change: Change, laterChanges: readonly Change[], record: Fields): boolean {
  return Object.entries(change.changedFields).some(
    ([field, value]) =>
      !UNREVIEWED_FIELDS.includes(field) &&
      !laterChanges.some(later => later.op === 'delete' || field in later.changedFields) &&
      JSON.stringify(record[field]) !== JSON.stringify(value),
  );
}
