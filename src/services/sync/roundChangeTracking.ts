import { addCivilDays } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Visit } from '../../domain/entities';
import {
  getRoundChangeType,
  isChangeOnOrAfter,
  isSameSlot,
  type RoundChange,
  toRoundSlot,
} from '../../domain/roundChanges';
import { WEEK_DAY_COUNT } from '../../domain/teamSchedule';
import type { Transaction } from '../database/database';
import { listRecords } from '../database/repositories/records';
import {
  deleteRoundChanges,
  listRoundChanges,
  storeRoundChanges,
} from '../database/repositories/roundChanges';
import type { StorageContext } from './syncContext';
import type { SyncProgress } from './syncProgress';

export function listVisitIdsChangedByOthers(
  visits: readonly Visit[],
  practitionerId: string,
): string[] {
  return visits.filter(visit => visit.updatedBy !== practitionerId).map(visit => visit.id);
}

/**
 * Runs `storeRecords`, and records what it changed in the user's rounds among `visitIds`. The
 * visible records are compared, so her own pending edits make no difference.
 */
export async function trackRoundChanges(
  transaction: Transaction,
  { practitionerId, serverClock }: StorageContext,
  { isFirstSyncComplete }: SyncProgress,
  visitIds: readonly string[],
  storeRecords: () => Promise<void>,
): Promise<void> {
  if (visitIds.length === 0 || !isFirstSyncComplete) {
    return storeRecords();
  }
  const previousVisits = indexById(await listRecords(transaction, 'visit', visitIds));
  await storeRecords();
  const currentVisits = indexById(await listRecords(transaction, 'visit', visitIds));

  // The practice's date is within one day of the UTC date. Readers apply the exact one.
  const utcDate = serverClock.getInstant().slice(0, 10);
  const lastDateForNewVisits = addCivilDays(utcDate, WEEK_DAY_COUNT);
  const undismissedChanges = indexById(await listRoundChanges(transaction, visitIds));
  const changes: RoundChange[] = [];
  for (const id of visitIds) {
    const previousVisit = previousVisits.get(id);
    const visit = currentVisits.get(id) ?? previousVisit;
    // A visit that is created far ahead, as by a series, is ordinary planning.
    const isDistantNewVisit = !previousVisit && visit && visit.date > lastDateForNewVisits;
    const undismissedChange = undismissedChanges.get(id);
    const current = toRoundSlot(currentVisits.get(id));
    const isRecorded = undismissedChange && isSameSlot(undismissedChange.current, current);
    if (visit && !isDistantNewVisit && !isRecorded && previousVisit?.status !== 'done') {
      changes.push({
        id,
        patientId: visit.patientId,
        previous: undismissedChange ? undismissedChange.previous : toRoundSlot(previousVisit),
        current,
        authorId: currentVisits.get(id)?.updatedBy ?? null,
      });
    }
  }
  const firstDate = addCivilDays(utcDate, -1);
  const isRelevant = (change: RoundChange): boolean =>
    getRoundChangeType(change, practitionerId) !== null && isChangeOnOrAfter(change, firstDate);
  await storeRoundChanges(transaction, changes.filter(isRelevant));
  await deleteRoundChanges(
    transaction,
    changes.filter(change => !isRelevant(change) && undismissedChanges.has(change.id)),
  );
}
