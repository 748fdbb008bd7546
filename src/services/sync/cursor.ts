import type { PullPage } from '../api/syncApi';
import type { Transaction } from '../database/database';
import { deleteSettledProjections } from '../database/repositories/projections';
import { finishRestore } from './restore';
import type { SyncContext } from './syncContext';
import { storedSyncProgress, type SyncProgress } from './syncProgress';

type Position = Pick<PullPage, 'rev' | 'checkpoint' | 'hasMore' | 'serverTime'>;

/** Records that the device has stored everything up to `position`. */
export async function advanceCursor(
  transaction: Transaction,
  { serverClock }: SyncContext,
  previous: SyncProgress,
  position: Position,
): Promise<SyncProgress> {
  const progress = {
    ...previous,
    cursor: position.rev,
    checkpoint: position.checkpoint,
    clockMeasurement: serverClock.measurement,
    offlineSince: null,
  };
  if (position.hasMore) {
    return storedSyncProgress.write(transaction, progress);
  }

  await deleteSettledProjections(transaction);
  if (previous.isRestoring) {
    await finishRestore(transaction);
  }
  if (!previous.isFirstSyncComplete) {
    // From now on, a day without visits is known to be empty.
    transaction.changedTables.add('visits');
  }
  return storedSyncProgress.write(transaction, {
    ...progress,
    isFirstSyncComplete: true,
    isRestoring: false,
    lastSyncedAt: position.serverTime,
  });
}
