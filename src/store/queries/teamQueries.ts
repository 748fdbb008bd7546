import { addCivilDays, type CivilDate, listDates } from '../../domain/civilDates';
import { groupBy, indexById } from '../../domain/collections';
import { type Patient, type Practitioner, UNSENT_REV, type Visit } from '../../domain/entities';
import { isCareSuspended, listOccurrences } from '../../domain/recurrence';
import { canReceiveVisits, type ScheduleCell } from '../../domain/teamSchedule';
import { compareVisitOrder } from '../../domain/visitOrder';
import type { Reader } from '../../services/database/database';
import { parseRecords } from '../../services/database/json';
import { getRecord, listRecords } from '../../services/database/repositories/records';
import {
  loadRoundItems,
  ROUND_ITEM_TABLES,
  type RoundItem,
} from '../../services/database/repositories/roundItems';
import { listRoundVisits } from '../../services/database/repositories/visits';
import { storedSyncProgress } from '../../services/sync/syncProgress';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';
import { readPractitioners } from './practiceQueries';

export interface ScheduleVisit extends Visit {
  patient: Patient | null;
}

export interface ScheduleDay extends ScheduleCell {
  /** In the order of the round, with the cancelled ones. */
  visits: ScheduleVisit[];
}

export interface ScheduleRow {
  id: string;
  practitioner: Practitioner;
  days: ScheduleDay[];
}

export interface Schedule {
  startDate: CivilDate;
  dates: CivilDate[];
  /** The user, then the colleagues who have visits on `dates` or have joined and can take some. */
  rows: ScheduleRow[];
  isFirstSyncComplete: boolean;
  /** A series that the server has not received has visits on `dates` that are not listed. */
  isMissingRepeatingVisits: boolean;
}

/** The device plans only the first week of a new series. */
async function hasUnplannedOccurrence(
  reader: Reader,
  dates: readonly CivilDate[],
): Promise<boolean> {
  const unsentSeries = (await listRecords(reader, 'visitSeries')).filter(
    ({ rev }) => rev === UNSENT_REV,
  );
  for (const series of unsentSeries) {
    const patient = await getRecord(reader, 'patient', series.patientId);
    const visitIds = listOccurrences(series, dates[0]!, dates.at(-1)!)
      .filter(({ date }) => !isCareSuspended(patient, date))
      .map(({ id }) => id);
    if ((await listRecords(reader, 'visit', visitIds)).length < visitIds.length) {
      return true;
    }
  }
  return false;
}

export async function readSchedule(
  context: QueryContext,
  { startDate, dayCount }: { startDate: CivilDate; dayCount: number },
): Promise<Schedule> {
  const { reader, member } = context;
  const dates = listDates(startDate, addCivilDays(startDate, dayCount - 1));
  const visits = parseRecords(
    await reader.query.selectFrom('visits').select('record').where('date', 'in', dates).execute(),
  );
  const patientIds = new Set(visits.map(visit => visit.patientId));
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  const visitsByPractitioner = groupBy(
    visits.map(visit => ({ ...visit, patient: patients.get(visit.patientId) ?? null })),
    visit => visit.practitionerId,
  );
  const rows = (await readPractitioners(context))
    .filter(
      practitioner =>
        practitioner.id === member.practitioner.id ||
        visitsByPractitioner.has(practitioner.id) ||
        (practitioner.authSubject !== null && canReceiveVisits(practitioner, startDate)),
    )
    .map(practitioner => {
      const { id } = practitioner;
      const visitsByDate = groupBy(visitsByPractitioner.get(id) ?? [], visit => visit.date);
      const days = dates.map(date => ({
        practitionerId: id,
        date,
        visits: visitsByDate.get(date)?.sort(compareVisitOrder) ?? [],
      }));
      return { id, practitioner, days };
    });
  const { isFirstSyncComplete } = await storedSyncProgress.read(reader);
  const isMissingRepeatingVisits = await hasUnplannedOccurrence(reader, dates);
  return { startDate, dates, rows, isFirstSyncComplete, isMissingRepeatingVisits };
}

export async function readCellItems(
  { reader }: QueryContext,
  { practitionerId, date, today }: ScheduleCell & { today: CivilDate },
): Promise<RoundItem[]> {
  return loadRoundItems(reader, await listRoundVisits(reader, practitionerId, date), today);
}

export const { useGetScheduleQuery, useGetCellItemsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query(
      defineQuery(['visits', 'patients', 'practitioners', 'visitSeries'], readSchedule),
    ),
    getCellItems: build.query(defineQuery(ROUND_ITEM_TABLES, readCellItems)),
  }),
});
