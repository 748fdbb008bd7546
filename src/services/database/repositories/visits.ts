import { sql } from 'kysely';
import type { CivilDate } from '../../../domain/civilDates';
import type { Visit } from '../../../domain/entities';
import { compareVisitOrder } from '../../../domain/visitOrder';
import type { Reader } from '../database';
import { parseRecords, toSqlList } from '../json';

/** Returns one practitioner's visits on `date`, in the order of her round. */
export async function listRoundVisits(
  { query }: Reader,
  practitionerId: string,
  date: CivilDate,
): Promise<Visit[]> {
  const rows = await query
    .selectFrom('visits')
    .select('record')
    .where('practitionerId', '=', practitionerId)
    .where('date', '=', date)
    .execute();
  return parseRecords(rows).sort(compareVisitOrder);
}

/** Returns the done visits of `patientIds` on `dates`, whoever made them. */
export async function listDoneVisits(
  { query }: Reader,
  patientIds: Iterable<string>,
  dates: Iterable<CivilDate>,
): Promise<Visit[]> {
  const rows = await query
    .selectFrom('visits')
    .select('record')
    .where('patientId', 'in', toSqlList(patientIds))
    .where('date', 'in', toSqlList(dates))
    .where('status', '=', 'done')
    .execute();
  return parseRecords(rows);
}

/** Returns the visits that a practitioner started before `today` and never completed. */
export async function listUnfinishedVisits(
  { query }: Reader,
  practitionerId: string,
  today: CivilDate,
): Promise<Visit[]> {
  const rows = await query
    .selectFrom('visits')
    .select('record')
    .where('practitionerId', '=', practitionerId)
    .where('date', '<', today)
    // A literal lets SQLite choose the partial index when it prepares the statement.
    .where('status', '=', sql.lit('inProgress'))
    .orderBy('date')
    .execute();
  return parseRecords(rows);
}

/** Counts a practitioner's missed visits by date, from `startDate` until the day before `today`. */
export async function countMissedVisits(
  { query }: Reader,
  practitionerId: string,
  startDate: CivilDate,
  today: CivilDate,
): Promise<Record<CivilDate, number>> {
  const rows = await query
    .selectFrom('visits')
    .select(({ fn }) => ['date', fn.countAll<number>().as('count')])
    .where('practitionerId', '=', practitionerId)
    .where('date', '>=', startDate)
    .where('date', '<', today)
    // A device that was offline at 23:59 still holds a missed visit as planned.
    .where('status', 'in', ['planned', 'missed'])
    .groupBy('date')
    .execute();
  return Object.fromEntries(rows.map(({ date, count }) => [date, count]));
}

/** Returns the first planned visit of the practitioner's first round on or after `startDate`. */
export async function findNextPlannedVisit(
  reader: Reader,
  practitionerId: string,
  startDate: CivilDate,
): Promise<Visit | undefined> {
  const row = await reader.query
    .selectFrom('visits')
    .select('date')
    .where('practitionerId', '=', practitionerId)
    .where('date', '>=', startDate)
    .where('status', '=', 'planned')
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  const round = row ? await listRoundVisits(reader, practitionerId, row.date) : [];
  return round.find(visit => visit.status === 'planned');
}
