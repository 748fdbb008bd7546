import { groupBy } from '../../domain/collections';
import type { Schemas, Visit } from '../../domain/entities';
import { storeServerRecords } from '../database/recordStorage';
import { ENTITY_NAMES } from '../database/tables';
import { isReceiptDue } from './receipts';
import { listVisitIdsChangedByOthers, trackRoundChanges } from './roundChangeTracking';
import type { StorageContext } from './syncContext';
import { storedSyncProgress, type SyncProgress } from './syncProgress';

interface StoredDelta {
  progress: SyncProgress;
  isReceiptDue: boolean;
}

/** Stores the commit that ends at `rev`. Resolves to null unless the device holds its base state. */
export function storeDelta(
  context: StorageContext,
  rev: string,
  delta: Schemas['Delta'],
): Promise<StoredDelta | null> {
  const { database, practitionerId, serverClock } = context;
  const itemsByEntity = groupBy(delta.items, item => item.entity);
  const visits = (itemsByEntity.get('visit') ?? []).map(item => item.record as Visit);
  return database.write(async transaction => {
    const previous = await storedSyncProgress.read(transaction);
    // A restored server reuses revision numbers, but never a checkpoint.
    if (previous.cursor !== delta.baseRev || previous.checkpoint !== delta.baseCheckpoint) {
      return null;
    }
    const visitIds = listVisitIdsChangedByOthers(visits, practitionerId);
    await trackRoundChanges(transaction, context, previous, visitIds, async () => {
      for (const entity of ENTITY_NAMES) {
        const records = (itemsByEntity.get(entity) ?? []).map(item => item.record);
        await storeServerRecords(transaction, entity, records);
      }
    });
    const progress = await storedSyncProgress.write(transaction, {
      ...previous,
      cursor: rev,
      checkpoint: delta.checkpoint,
      lastSyncedAt: serverClock.getInstant(),
    });
    return { progress, isReceiptDue: isReceiptDue(visits, practitionerId) };
  });
}
