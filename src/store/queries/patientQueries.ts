import type { CivilDate } from '../../domain/civilDates';
import {
  listActiveCarePlanItems,
  searchPatients,
} from '../../services/database/repositories/patients';
import { findRecord } from '../../services/database/repositories/records';
import { databaseApi, defineQuery } from '../databaseApi';

export const SEARCH_RESULT_LIMIT = 50;

export const { useSearchPatientsQuery, useGetPatientQuery, useGetCarePlanQuery } =
  databaseApi.injectEndpoints({
    endpoints: build => ({
      searchPatients: build.query(
        defineQuery(['patients'], ({ reader }, text: string) =>
          searchPatients(reader, { text, limit: SEARCH_RESULT_LIMIT }),
        ),
      ),
      getPatient: build.query(
        defineQuery(
          ['patients'],
          async ({ reader }, patientId: string) =>
            (await findRecord(reader, 'patient', patientId)) ?? null,
        ),
      ),
      getCarePlan: build.query(
        defineQuery(
          ['carePlanItems'],
          ({ reader }, { patientId, date }: { patientId: string; date: CivilDate }) =>
            listActiveCarePlanItems(reader, patientId, date),
        ),
      ),
    }),
  });
