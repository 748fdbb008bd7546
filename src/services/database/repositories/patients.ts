import { sql } from 'kysely';
import type { CivilDate } from '../../../domain/civilDates';
import type { CarePlanItem, Patient } from '../../../domain/entities';
import { getSearchTerms } from '../../../domain/searchText';
import type { Reader } from '../database';
import { parseRecords } from '../json';

interface PatientSearch {
  text: string;
  limit?: number;
  isArchived?: boolean;
}

/** Returns the patients whose name holds every term of `text`: names that begin with it first. */
export async function searchPatients(
  { query }: Reader,
  { text, limit = -1, isArchived = false }: PatientSearch,
): Promise<Patient[]> {
  const terms = getSearchTerms(text);
  let select = query
    .selectFrom('patients')
    .select('record')
    .where('archivedAt', isArchived ? 'is not' : 'is', null);
  for (const term of terms) {
    select = select.where(sql<boolean>`instr(replace(searchText, ' ', ''), ${term})`);
  }
  if (terms[0]) {
    select = select.orderBy(sql`instr(' ' || searchText, ${` ${terms[0]}`}) = 0`);
  }
  return parseRecords(await select.orderBy('searchText').limit(limit).execute());
}

/** Returns the items of a patient's care plan that apply on `date`, by label. */
export async function listActiveCarePlanItems(
  { query }: Reader,
  patientId: string,
  date: CivilDate,
): Promise<CarePlanItem[]> {
  const rows = await query
    .selectFrom('carePlanItems')
    .select('record')
    .where('patientId', '=', patientId)
    .execute();
  return parseRecords(rows)
    .filter(item => item.startDate <= date && date <= (item.endDate ?? date))
    .sort((first, second) => first.label.localeCompare(second.label));
}
