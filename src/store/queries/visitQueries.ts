import type { CivilDate } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Patient, Practitioner, Visit } from '../../domain/entities';
import { findOverlappingVisits } from '../../domain/visitSchedule';
import { listPatientNotes } from '../../services/database/repositories/notes';
import {
  countPatientRecords,
  findRecord,
  listRecords,
} from '../../services/database/repositories/records';
import {
  addAuthorName,
  type AuthoredNote,
  loadRoundItems,
  ROUND_ITEM_TABLES,
  type RoundItem,
} from '../../services/database/repositories/roundItems';
import { listRoundVisits } from '../../services/database/repositories/visits';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export type { AuthoredNote };

const LATEST_NOTE_COUNT = 5;

/** The notes and the counts cover the patient, not only this visit. */
export interface VisitDetail extends RoundItem {
  practitioner: Practitioner | null;
  /** The last five notes that are not already among `nextVisitNotes`. */
  latestNotes: AuthoredNote[];
  noteCount: number;
  documentCount: number;
  photoCount: number;
}

/** Resolves to null once the visit is deleted. */
export async function readVisitDetail(
  { reader }: QueryContext,
  { visitId, today }: { visitId: string; today: CivilDate },
): Promise<VisitDetail | null> {
  const visit = await findRecord(reader, 'visit', visitId);
  const [item] = await loadRoundItems(reader, visit ? [visit] : [], today);
  if (!item) {
    return null;
  }
  const { patientId, practitionerId } = item.visit;
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  const highlightedIds = new Set(item.nextVisitNotes.map(note => note.id));
  const notes = await listPatientNotes(reader, patientId, LATEST_NOTE_COUNT + highlightedIds.size);
  return {
    ...item,
    practitioner: practitioners.get(practitionerId) ?? null,
    latestNotes: notes
      .filter(note => !highlightedIds.has(note.id))
      .slice(0, LATEST_NOTE_COUNT)
      .map(note => addAuthorName(note, practitioners)),
    noteCount: await countPatientRecords(reader, 'notes', patientId),
    documentCount: await countPatientRecords(reader, 'documents', patientId),
    photoCount: await countPatientRecords(reader, 'medicalPhotos', patientId),
  };
}

export interface OverlapRequest extends Pick<
  Visit,
  'practitionerId' | 'date' | 'time' | 'durationMin'
> {
  /** The visit that is being moved, which cannot overlap itself. */
  visitId?: string;
}

export interface Overlap {
  id: string;
  visit: Visit;
  patient: Patient | null;
}

export async function readOverlaps(
  { reader }: QueryContext,
  slot: OverlapRequest,
): Promise<Overlap[]> {
  const round = await listRoundVisits(reader, slot.practitionerId, slot.date);
  const visits = findOverlappingVisits(round, slot).filter(visit => visit.id !== slot.visitId);
  const patientIds = visits.map(visit => visit.patientId);
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  return visits.map(visit => ({
    id: visit.id,
    visit,
    patient: patients.get(visit.patientId) ?? null,
  }));
}

export const { useGetVisitDetailQuery, useGetOverlapsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getVisitDetail: build.query(
      defineQuery([...ROUND_ITEM_TABLES, 'documents', 'medicalPhotos'], readVisitDetail),
    ),
    getOverlaps: build.query(defineQuery(['visits', 'patients'], readOverlaps)),
  }),
});
