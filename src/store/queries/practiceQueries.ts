import type { Practitioner } from '../../domain/entities';
import { storedPreferences } from '../../services/database/repositories/preferences';
import { listRecords } from '../../services/database/repositories/records';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

/** Returns the user, then her colleagues by name. Check `active` before offering one a visit. */
export async function readPractitioners({ reader, member }: QueryContext): Promise<Practitioner[]> {
  const practitioners = await listRecords(reader, 'practitioner');
  const user = practitioners.find(({ id }) => id === member.practitioner.id) ?? member.practitioner;
  const colleagues = practitioners
    .filter(({ id }) => id !== user.id)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return [user, ...colleagues];
}

export const { useGetPractitionersQuery, useGetPreferencesQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getPractitioners: build.query(defineQuery(['practitioners'], readPractitioners)),
    getPreferences: build.query(
      defineQuery(['keyValues'], ({ reader }) => storedPreferences.read(reader)),
    ),
  }),
});
