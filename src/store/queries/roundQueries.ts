import { addCivilDays, type CivilDate } from '../../domain/civilDates';
import type { Visit } from '../../domain/entities';
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import { countUnreadNotes } from '../../services/database/repositories/notes';
import {
  loadRoundItems,
  ROUND_ITEM_TABLES,
  type RoundItem,
} from '../../services/database/repositories/roundItems';
import {
  countMissedVisits,
  findNextPlannedVisit,
  listRoundVisits,
  listUnfinishedVisits,
} from '../../services/database/repositories/visits';
import { storedSyncProgress } from '../../services/sync/syncProgress';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export type { RoundItem };

/** How many days back the date strip marks missed visits. */
const MISSED_VISIT_DAY_COUNT = 7;

export interface Round {
  items: RoundItem[];
  /** False before the first sync has finished, and for a date that is too old to sync. */
  isAvailable: boolean;
  unreadNoteCount: number;
  /** When the next round begins, after both this date and yesterday. */
  nextRound: Pick<Visit, 'date' | 'time'> | null;
  /** The visits of earlier days that are still in progress. */
  unfinishedItems: RoundItem[];
}

export async function readRound(
  { reader, member }: QueryContext,
  { date, today }: { date: CivilDate; today: CivilDate },
): Promise<Round> {
  const practitionerId = member.practitioner.id;
  const visits = await listRoundVisits(reader, practitionerId, date);
  const unfinishedVisits = await listUnfinishedVisits(reader, practitionerId, today);
  const nextDate = date < today ? today : addCivilDays(date, 1);
  const nextVisit = await findNextPlannedVisit(reader, practitionerId, nextDate);
  const { isFirstSyncComplete } = await storedSyncProgress.read(reader);
  return {
    items: await loadRoundItems(reader, visits, today),
    isAvailable: isFirstSyncComplete && date >= getOldestSyncedDate(today),
    unreadNoteCount: await countUnreadNotes(reader, practitionerId, today),
    nextRound: nextVisit ? { date: nextVisit.date, time: nextVisit.time } : null,
    unfinishedItems: await loadRoundItems(reader, unfinishedVisits, today),
  };
}

function readMissedCounts(
  { reader, member }: QueryContext,
  today: CivilDate,
): Promise<Record<CivilDate, number>> {
  const startDate = addCivilDays(today, -MISSED_VISIT_DAY_COUNT);
  return countMissedVisits(reader, member.practitioner.id, startDate, today);
}

export const { useGetRoundQuery, useGetMissedCountsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getRound: build.query(defineQuery([...ROUND_ITEM_TABLES, 'noteReadMarks'], readRound)),
    getMissedCounts: build.query(defineQuery(['visits'], readMissedCounts)),
  }),
});
