import type { CivilDate } from '../../domain/civilDates';
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import type { ApiClient } from '../api/apiClient';
import { fetchVisitPage, type VisitFilter } from '../api/syncApi';
import type { Database } from '../database/database';
import { storeServerRecords } from '../database/recordStorage';

/** Stores the visits that match `filter` and are too old to sync. The next pruning drops them. */
export async function loadOlderVisits(
  { api, database, today }: { api: ApiClient; database: Database; today: CivilDate },
  filter: VisitFilter,
): Promise<void> {
  let cursor: string | null = null;
  do {
    const page = await fetchVisitPage(api, { ...filter, cursor });
    const visits = page.visits.filter(visit => visit.date < getOldestSyncedDate(today));
    await database.write(transaction => storeServerRecords(transaction, 'visit', visits));
    cursor = page.nextCursor;
  } while (cursor);
}
