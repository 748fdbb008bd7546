import { type EndingItem, findItemsToRenew, hasEnded } from '../../domain/carePlan';
import type { CivilDate } from '../../domain/civilDates';
import { groupBy, indexById } from '../../domain/collections';
import type { CarePlanItem, Patient, Visit, VisitSeries } from '../../domain/entities';
import { listPatientNotes } from '../../services/database/repositories/notes';
import { listPatientRecords } from '../../services/database/repositories/patientCare';
import { searchPatients } from '../../services/database/repositories/patients';
import { findRecord, listRecords } from '../../services/database/repositories/records';
import { addAuthorName } from '../../services/database/repositories/roundItems';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export type PatientFilter = 'active' | 'toRenew' | 'archived';

export interface PatientListItem {
  id: string;
  patient: Patient;
  careLabels: string[];
  /** The care plan item that needs renewing soonest. */
  itemToRenew: EndingItem | null;
}

export async function readPatientLists(
  { reader }: QueryContext,
  { text, today }: { text: string; today: CivilDate },
): Promise<Record<PatientFilter, PatientListItem[]>> {
  const activePatients = await searchPatients(reader, { text });
  const archivedPatients = await searchPatients(reader, { text, isArchived: true });
  const items = await listPatientRecords(
    reader,
    'carePlanItem',
    activePatients.map(({ id }) => id),
  );
  const plans = groupBy(items, item => item.patientId);
  function toListItem(patient: Patient): PatientListItem {
    const plan = plans.get(patient.id) ?? [];
    return {
      id: patient.id,
      patient,
      careLabels: plan.flatMap(item => (hasEnded(item, today) ? [] : item.label)).sort(),
      itemToRenew: findItemsToRenew(plan, today)[0] ?? null,
    };
  }
  const active = activePatients.map(toListItem);
  return {
    active,
    toRenew: active.filter(item => item.itemToRenew),
    archived: archivedPatients.map(toListItem),
  };
}

export interface PatientCare {
  patient: Patient;
  /** Ended items included, by label. */
  carePlan: CarePlanItem[];
  /** Ended series included. */
  series: VisitSeries[];
}

async function readPatientCare(
  { reader }: QueryContext,
  patientId: string,
): Promise<PatientCare | null> {
  const patient = await findRecord(reader, 'patient', patientId);
  if (!patient) {
    return null;
  }
  const carePlan = await listPatientRecords(reader, 'carePlanItem', [patientId]);
  const series = await listPatientRecords(reader, 'visitSeries', [patientId]);
  return {
    patient,
    carePlan: carePlan.sort((first, second) => first.label.localeCompare(second.label)),
    series: series.sort((first, second) => first.id.localeCompare(second.id)),
  };
}

/** Returns the visits that the device holds, in chronological order. */
async function readPatientVisits({ reader }: QueryContext, patientId: string): Promise<Visit[]> {
  const visits = await listPatientRecords(reader, 'visit', [patientId]);
  const getSortKey = ({ date, time }: Visit): string => date + time;
  return visits.sort(
    (first, second) =>
      Number(getSortKey(first) > getSortKey(second)) -
      Number(getSortKey(first) < getSortKey(second)),
  );
}

/** Finds another patient, archived or not, with this last name and birth date. */
async function findDuplicatePatient(
  { reader }: QueryContext,
  { lastName, birthDate, patientId }: { lastName: string; birthDate: string; patientId?: string },
): Promise<Patient | null> {
  const namesakes = [
    ...(await searchPatients(reader, { text: lastName })),
    ...(await searchPatients(reader, { text: lastName, isArchived: true })),
  ];
  return namesakes.find(other => other.birthDate === birthDate && other.id !== patientId) ?? null;
}

export const {
  useGetPatientListsQuery,
  useGetPatientCareQuery,
  useGetPatientVisitsQuery,
  useGetPatientNoteHistoryQuery,
  useFindDuplicatePatientQuery,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    getPatientLists: build.query({
      ...defineQuery(['patients', 'carePlanItems'], readPatientLists),
      // Each keystroke of a search is a new result.
      keepUnusedDataFor: 0,
    }),
    getPatientCare: build.query(
      defineQuery(['patients', 'carePlanItems', 'visitSeries'], readPatientCare),
    ),
    getPatientVisits: build.query(defineQuery(['visits'], readPatientVisits)),
    getPatientNoteHistory: build.query(
      defineQuery(
        ['notes', 'practitioners'],
        async ({ reader }, { patientId, limit }: { patientId: string; limit: number }) => {
          const practitioners = indexById(await listRecords(reader, 'practitioner'));
          const notes = await listPatientNotes(reader, patientId, limit);
          return notes.map(note => addAuthorName(note, practitioners));
        },
      ),
    ),
    findDuplicatePatient: build.query(defineQuery(['patients'], findDuplicatePatient)),
  }),
});
