import { type CivilDate, DAY_MS } from '../../domain/civilDates';
import { isChangeOnOrAfter } from '../../domain/roundChanges';
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import type { Transaction } from './database';
import { rebuildChangedRecords } from './recordStorage';
import { listChanges } from './repositories/changes';
import { deleteProjectedChanges } from './repositories/projections';
import { deleteRoundChanges, listRoundChanges } from './repositories/roundChanges';
import { ENTITY_TABLES } from './tables';

/** An answered change is kept this long, so that it can be sent again after a server restore. */
export const ANSWERED_CHANGE_RETENTION_MS = 7 * DAY_MS;

/** Deletes what the device no longer needs, so that its database stops growing. */
export async function pruneDatabase(
  transaction: Transaction,
  now: number,
  today: CivilDate,
): Promise<void> {
  const { query } = transaction;
  const oldestDate = getOldestSyncedDate(today);
  await query
    .deleteFrom('visits')
    .where('date', '<', oldestDate)
    .where('localRecord', 'is', null)
    .execute();
  await query
    .deleteFrom('changes')
    .where('state', 'in', ['sent', 'conflict'])
    .where('answeredAt', '<', new Date(now - ANSWERED_CHANGE_RETENTION_MS).toISOString())
    .execute();
  await query
    .deleteFrom('noteReadMarks')
    .where(
      'noteId',
      'in',
      query.selectFrom('notes').select('id').where('createdAt', '<', oldestDate),
    )
    .execute();
  const roundChanges = await listRoundChanges(transaction);
  await deleteRoundChanges(
    transaction,
    roundChanges.filter(change => !isChangeOnOrAfter(change, today)),
  );
}

/** Deletes every record that came from the server. The change queue stays. */
export async function eraseServerRecords(transaction: Transaction): Promise<void> {
  await deleteProjectedChanges(transaction, () => true);
  for (const table of Object.values(ENTITY_TABLES)) {
    await transaction.query.deleteFrom(table).execute();
    transaction.changedTables.add(table);
  }
  await deleteRoundChanges(transaction, await listRoundChanges(transaction));
  await rebuildChangedRecords(transaction, await listChanges(transaction, { states: ['pending'] }));
}

/** Deletes the changes and the image rows that the server has confirmed. Unsent work stays. */
export async function deleteConfirmedWork({ query }: Transaction): Promise<void> {
  await query.deleteFrom('changes').where('state', 'in', ['sent', 'conflict']).execute();
  const unsentIds = query
    .selectFrom('mediaFiles')
    .select('entityId')
    .where('state', '=', 'pending');
  await query.deleteFrom('mediaFiles').where('entityId', 'not in', unsentIds).execute();
}
