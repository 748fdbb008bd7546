import { storedSkippedCare } from '../../services/database/repositories/skippedCare';
import { databaseApi, defineQuery } from '../databaseApi';

export const { useGetSkippedCareQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getSkippedCare: build.query(
      defineQuery(
        ['keyValues'],
        async ({ reader }) => (await storedSkippedCare.read(reader)).keysByVisitId,
      ),
    ),
  }),
});
