import { storedCareChoices } from '../database/repositories/careChoices';
import { listRecords } from '../database/repositories/records';
import type { ActionContext } from './action';

/** Ticks or unticks a care item of an open visit, and forgets the visits that no longer exist. */
export async function setCarePerformed(
  { transaction }: ActionContext,
  { visitId, key, isPerformed }: { visitId: string; key: string; isPerformed: boolean },
): Promise<void> {
  const { choicesByVisitId } = await storedCareChoices.read(transaction);
  const visits = await listRecords(transaction, 'visit', Object.keys(choicesByVisitId));
  await storedCareChoices.update(transaction, {
    choicesByVisitId: {
      ...Object.fromEntries(visits.map(({ id }) => [id, choicesByVisitId[id] ?? {}])),
      [visitId]: { ...choicesByVisitId[visitId], [key]: isPerformed },
    },
  });
}
