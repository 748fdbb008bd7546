import { fetchPage, type PullPage } from '../api/syncApi';
import type { Transaction } from '../database/database';
import { deleteServerRecords, storeServerRecords } from '../database/recordStorage';
import { ENTITY_NAMES, ENTITY_TABLES } from '../database/tables';
import { advanceCursor } from './cursor';
import { isReceiptDue } from './receipts';
import { listVisitIdsChangedByOthers, trackRoundChanges } from './roundChangeTracking';
import type { SyncContext } from './syncContext';
import { storedSyncProgress, type SyncProgress } from './syncProgress';

/** Small enough that parsing and storing a page does not hold up the JavaScript thread. */
const PAGE_SIZE = 1000;

/** Stores every page since the cursor. A page and its cursor commit together. */
export async function pullChanges(
  context: SyncContext,
  onPageStored: (progress: SyncProgress, hasMore: boolean) => void,
): Promise<void> {
  const { api, database, practitionerId, serverClock, signal } = context;
  const requestPage = (since: string, checkpoint: string | null): Promise<PullPage> =>
    serverClock.measureOffset(() =>
      fetchPage(api, { since, checkpoint, limit: PAGE_SIZE }, signal),
    );

  const { cursor, checkpoint } = await database.read(reader => storedSyncProgress.read(reader));
  let page = await requestPage(cursor, checkpoint);
  let needsReceipt = false;
  for (;;) {
    // The server builds the next page while this one is stored.
    const nextPage = page.hasMore ? requestPage(page.rev, page.checkpoint) : null;
    // If storing fails, nothing awaits `nextPage`, and its failure would be an unhandled rejection.
    nextPage?.catch(() => {});
    onPageStored(await storePage(context, page), page.hasMore);
    needsReceipt ||= isReceiptDue(page.visits, practitionerId);
    if (nextPage) {
      page = await nextPage;
    } else if (needsReceipt) {
      needsReceipt = false;
      page = await requestPage(page.rev, page.checkpoint);
    } else {
      return;
    }
  }
}

function storePage(context: SyncContext, page: PullPage): Promise<SyncProgress> {
  const { database, practitionerId } = context;
  const visitIds = [
    ...listVisitIdsChangedByOthers(page.visits, practitionerId),
    ...page.deletions.filter(({ entity }) => entity === 'visit').map(({ entityId }) => entityId),
  ];
  return database.write(async transaction => {
    const previous = await storedSyncProgress.read(transaction);
    await trackRoundChanges(transaction, context, previous, visitIds, () =>
      storeRecords(transaction, page),
    );
    return advanceCursor(transaction, context, previous, page);
  });
}

async function storeRecords(transaction: Transaction, page: PullPage): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const deletions = page.deletions.filter(deletion => deletion.entity === entity);
    await storeServerRecords(transaction, entity, page[ENTITY_TABLES[entity]]);
    await deleteServerRecords(
      transaction,
      entity,
      deletions.map(({ entityId }) => entityId),
    );
  }
}
