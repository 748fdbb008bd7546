import { addCivilDays, type CivilDate } from '../../../domain/civilDates';
import type { Note, Visit } from '../../../domain/entities';
import type { Reader } from '../database';
import { parseRecords, toSqlList } from '../json';

/** Older notes never count as unread, so that a new device does not flag the whole history. */
export const UNREAD_NOTE_DAYS = 14;

/** Returns the `forNextVisit` notes that may be highlighted on `visits`, newest first. */
export async function listNextVisitNotes(
  { query }: Reader,
  visits: readonly Pick<Visit, 'id' | 'patientId'>[],
): Promise<Note[]> {
  const rows = await query
    .selectFrom('notes')
    .select('record')
    .where('patientId', 'in', toSqlList(visits.map(visit => visit.patientId)))
    .where('forNextVisit', '=', 1)
    .where(where =>
      where('acknowledgedByVisitId', 'is', null).or(
        'acknowledgedByVisitId',
        'in',
        toSqlList(visits.map(visit => visit.id)),
      ),
    )
    .orderBy('createdAt', 'desc')
    .execute();
  return parseRecords(rows);
}

/** Returns a patient's notes, newest first. */
export async function listPatientNotes(
  { query }: Reader,
  patientId: string,
  limit = -1,
): Promise<Note[]> {
  const rows = await query
    .selectFrom('notes')
    .select('record')
    .where('patientId', '=', patientId)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return parseRecords(rows);
}

/** Counts the recent notes of others that `practitionerId` has not read on this device. */
export async function countUnreadNotes(
  { query }: Reader,
  practitionerId: string,
  today: CivilDate,
): Promise<number> {
  const { count } = await query
    .selectFrom('notes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('createdAt', '>=', addCivilDays(today, -UNREAD_NOTE_DAYS))
    .where('authorId', 'is not', practitionerId)
    .where('id', 'not in', query.selectFrom('noteReadMarks').select('noteId'))
    .executeTakeFirstOrThrow();
  return count;
}
