import { DEPENDENCY_REJECTED } from '../../domain/changes';
import { listChanges } from '../../services/database/repositories/changes';
import { databaseApi, defineQuery } from '../databaseApi';

export const { useGetRefusalsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    /** The changes that the server answered without applying them. */
    getRefusals: build.query(
      defineQuery(['changes'], async ({ reader }) => {
        const changes = await listChanges(reader, { states: ['rejected', 'conflict'] });
        return changes
          .filter(({ errorCode }) => errorCode !== DEPENDENCY_REJECTED)
          .map(({ id, errorCode }) => ({ id, errorCode }));
      }),
    ),
  }),
});
