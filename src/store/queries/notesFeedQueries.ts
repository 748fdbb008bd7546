import { addCivilDays, type CivilDate } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Patient } from '../../domain/entities';
import { parseRecords, toSqlList } from '../../services/database/json';
import { UNREAD_NOTE_DAYS } from '../../services/database/repositories/notes';
import { listRecords } from '../../services/database/repositories/records';
import { addAuthorName, type AuthoredNote } from '../../services/database/repositories/roundItems';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export interface FeedItem {
  id: string;
  note: AuthoredNote;
  patient: Patient | null;
  isUnread: boolean;
}

export interface NotesFeed {
  /** Newest first. */
  items: FeedItem[];
  hasMore: boolean;
}

interface FeedRequest {
  /** Without it, the feed covers the whole practice. */
  patientId?: string;
  today: CivilDate;
  /** The number of notes to return besides those that are recent enough to be unread. */
  olderNoteLimit: number;
}

export async function readNotesFeed(
  { reader, member }: QueryContext,
  { patientId, today, olderNoteLimit }: FeedRequest,
): Promise<NotesFeed> {
  const oldestUnreadDate = addCivilDays(today, -UNREAD_NOTE_DAYS);
  const allNotes = reader.query
    .selectFrom('notes')
    .select('record')
    .$if(patientId !== undefined, select => select.where('patientId', '=', patientId!))
    .orderBy('createdAt', 'desc');
  const recentNotes = parseRecords(
    await allNotes.where('createdAt', '>=', oldestUnreadDate).execute(),
  );
  const olderNotes = parseRecords(
    await allNotes.where('createdAt', '<', oldestUnreadDate).limit(olderNoteLimit).execute(),
  );
  const readMarks = await reader.query
    .selectFrom('noteReadMarks')
    .select('noteId')
    .where('noteId', 'in', toSqlList(recentNotes.map(note => note.id)))
    .execute();
  const readIds = new Set(readMarks.map(mark => mark.noteId));
  const notes = [...recentNotes, ...olderNotes];
  const patientIds = new Set(notes.map(note => note.patientId));
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  return {
    items: notes.map(note => ({
      id: note.id,
      note: addAuthorName(note, practitioners),
      patient: patients.get(note.patientId) ?? null,
      isUnread:
        note.createdAt >= oldestUnreadDate &&
        note.authorId !== member.practitioner.id &&
        !readIds.has(note.id),
    })),
    hasMore: olderNotes.length === olderNoteLimit,
  };
}

export const { useGetNotesFeedQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getNotesFeed: build.query(
      defineQuery(['notes', 'noteReadMarks', 'patients', 'practitioners'], readNotesFeed),
    ),
  }),
});
