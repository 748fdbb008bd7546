import { getCareItems } from '../../../domain/careItems';
import type { CivilDate } from '../../../domain/civilDates';
import { findColleagueVisit } from '../../../domain/colleagueVisits';
import { indexById } from '../../../domain/collections';
import type {
  CareItem,
  Note,
  Patient,
  Practitioner,
  Visit,
  VisitStatus,
} from '../../../domain/entities';
import { isHighlightedOnVisit } from '../../../domain/notes';
import { getDisplayedStatus, isUnfinishedVisit } from '../../../domain/visitStatus';
import type { Reader } from '../database';
import type { TableName } from '../tables';
import { listNextVisitNotes } from './notes';
import { type CareMarks, loadCareMarks } from './patientCare';
import { listRecords } from './records';
import { listDoneVisits } from './visits';

export interface AuthoredNote extends Note {
  authorName: string | null;
}

/** A visit with everything that its row or card shows. */
export interface RoundItem extends CareMarks {
  id: string;
  visit: Visit;
  /** Null until the patient arrives: a first sync can deliver the visit one page earlier. */
  patient: Patient | null;
  practitionerName: string | null;
  displayedStatus: VisitStatus;
  isUnfinished: boolean;
  careItems: CareItem[];
  nextVisitNotes: AuthoredNote[];
  colleagueVisit: { practitionerName: string | null; completedAt: string | null } | null;
}

export const ROUND_ITEM_TABLES: readonly TableName[] = [
  'visits',
  'patients',
  'practitioners',
  'carePlanItems',
  'notes',
];

export function addAuthorName(note: Note, practitioners: Map<string, Practitioner>): AuthoredNote {
  return { ...note, authorName: practitioners.get(note.authorId ?? '')?.displayName ?? null };
}

/** Loads the related records of `visits` with a fixed number of statements. */
export async function loadRoundItems(
  reader: Reader,
  visits: readonly Visit[],
  today: CivilDate,
): Promise<RoundItem[]> {
  if (visits.length === 0) {
    return [];
  }
  const patientIds = new Set(visits.map(visit => visit.patientId));
  const carePlanItemIds = visits.flatMap(visit => visit.carePlanItemIds);
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  const carePlanItems = indexById(await listRecords(reader, 'carePlanItem', carePlanItemIds));
  const getCareMarks = await loadCareMarks(reader, visits, carePlanItems, today);
  const notes = await listNextVisitNotes(reader, visits);
  const doneVisits = await listDoneVisits(
    reader,
    patientIds,
    new Set(visits.map(({ date }) => date)),
  );
  const getPractitionerName = ({ practitionerId }: Visit): string | null =>
    practitioners.get(practitionerId)?.displayName ?? null;

  return visits.map(visit => {
    const colleagueVisit = findColleagueVisit(visit, doneVisits);
    return {
      id: visit.id,
      visit,
      patient: patients.get(visit.patientId) ?? null,
      practitionerName: getPractitionerName(visit),
      displayedStatus: getDisplayedStatus(visit, today),
      isUnfinished: isUnfinishedVisit(visit, today),
      careItems: getCareItems(visit, carePlanItems),
      ...getCareMarks(visit),
      nextVisitNotes: notes
        .filter(note => isHighlightedOnVisit(note, visit))
        .map(note => addAuthorName(note, practitioners)),
      colleagueVisit: colleagueVisit
        ? {
            practitionerName: getPractitionerName(colleagueVisit),
            completedAt: colleagueVisit.completedAt,
          }
        : null,
    };
  });
}
