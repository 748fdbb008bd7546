import { storedCareChoices } from '../../services/database/repositories/careChoices';
import { databaseApi, defineQuery } from '../databaseApi';

export const { useGetCareChoicesQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getCareChoices: build.query(
      defineQuery(
        ['keyValues'],
        async ({ reader }) => (await storedCareChoices.read(reader)).choicesByVisitId,
      ),
    ),
  }),
});
