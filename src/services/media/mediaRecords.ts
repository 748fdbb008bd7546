import { addCivilDays, type CivilDate } from '../../domain/civilDates';
import { groupBy } from '../../domain/collections';
import { type MediaRecord, selectLatestMedia } from '../../domain/media';
import type { Reader } from '../database/database';
import { parseRecords, toSqlList } from '../database/json';
import { listRecords } from '../database/repositories/records';

const PREFETCH_DAY_COUNT = 2;

export interface RoundOwner {
  practitionerId: string;
  today: CivilDate;
}

/** Returns the visible documents and photos among `ids`. */
export async function listMediaRecords(
  reader: Reader,
  ids: readonly string[],
): Promise<MediaRecord[]> {
  const documents = await listRecords(reader, 'document', ids);
  return [...documents, ...(await listRecords(reader, 'medicalPhoto', ids))];
}

export async function listPatientMediaRecords(
  { query }: Reader,
  patientIds: readonly string[],
): Promise<MediaRecord[]> {
  const records: MediaRecord[] = [];
  for (const table of ['documents', 'medicalPhotos'] as const) {
    const rows = await query
      .selectFrom(table)
      .select('record')
      .where('patientId', 'in', toSqlList(patientIds))
      .execute();
    records.push(...parseRecords<MediaRecord>(rows));
  }
  return records;
}

/** Returns the records to keep on the device for today's round and the next two, soonest first. */
export async function listPrefetchRecords(
  reader: Reader,
  { practitionerId, today }: RoundOwner,
): Promise<MediaRecord[]> {
  const visits = await reader.query
    .selectFrom('visits')
    .select('patientId')
    .where('practitionerId', '=', practitionerId)
    .where('date', '>=', today)
    .where('date', '<=', addCivilDays(today, PREFETCH_DAY_COUNT))
    .where('status', '!=', 'cancelled')
    .orderBy('date')
    .execute();
  const patientIds = [...new Set(visits.map(visit => visit.patientId))];
  const records = await listPatientMediaRecords(reader, patientIds);
  const recordsByPatient = groupBy(records, record => record.patientId);
  return patientIds.flatMap(patientId => selectLatestMedia(recordsByPatient.get(patientId) ?? []));
}
