import { indexById } from '../../domain/collections';
import type { Measurement } from '../../domain/entities';
import { parseRecords } from '../../services/database/json';
import { listRecords } from '../../services/database/repositories/records';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export interface AuthoredMeasurement extends Measurement {
  authorName: string | null;
}

/** Returns a patient's measurements, newest first. */
async function readMeasurements(
  { reader }: QueryContext,
  patientId: string,
): Promise<AuthoredMeasurement[]> {
  const rows = await reader.query
    .selectFrom('measurements')
    .select('record')
    .where('patientId', '=', patientId)
    .orderBy('measuredAt', 'desc')
    .execute();
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  return parseRecords(rows).map(measurement => ({
    ...measurement,
    authorName: practitioners.get(measurement.authorId)?.displayName ?? null,
  }));
}

export const { useGetMeasurementsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getMeasurements: build.query(defineQuery(['measurements', 'practitioners'], readMeasurements)),
  }),
});
