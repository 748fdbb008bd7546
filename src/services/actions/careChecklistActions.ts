import { listRecords } from '../database/repositories/records';
import { storedSkippedCare } from '../database/repositories/skippedCare';
import type { ActionContext } from './action';

/** Ticks or unticks a care item of an open visit, and forgets the visits that no longer exist. */
export async function toggleCareItem(
  { transaction }: ActionContext,
  { visitId, key }: { visitId: string; key: string },
): Promise<void> {
  const { keysByVisitId } = await storedSkippedCare.read(transaction);
  const visits = await listRecords(transaction, 'visit', Object.keys(keysByVisitId));
  const keys = keysByVisitId[visitId] ?? [];
  await storedSkippedCare.update(transaction, {
    keysByVisitId: {
      ...Object.fromEntries(visits.map(({ id }) => [id, keysByVisitId[id] ?? []])),
      [visitId]: keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key],
    },
  });
}
