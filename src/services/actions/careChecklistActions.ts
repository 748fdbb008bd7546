import { listRecords } from '../database/repositories/records';
import { storedSkippedCare } from '../database/repositories/skippedCare';
import type { ActionContext } from './action';

/** Ticks or unticks a care item of an open visit, and forgets the visits that no longer exist. */
export async function toggleCareItem(
  { transaction }: ActionContext,
  { visitId, index }: { visitId: string; index: number },
): Promise<void> {
  const { indexesByVisitId } = await storedSkippedCare.read(transaction);
  const visits = await listRecords(transaction, 'visit', Object.keys(indexesByVisitId));
  const indexes = indexesByVisitId[visitId] ?? [];
  await storedSkippedCare.update(transaction, {
    indexesByVisitId: {
      ...Object.fromEntries(visits.map(({ id }) => [id, indexesByVisitId[id] ?? []])),
      [visitId]: indexes.includes(index)
        ? indexes.filter(other => other !== index)
        : [...indexes, index],
    },
  });
}
