import type { RoundChange } from '../../domain/roundChanges';
import { deleteRoundChanges, listRoundChanges } from '../database/repositories/roundChanges';
import type { ActionContext } from './action';

/** Dismisses `seenChanges` only: a change that arrived since they were displayed stays. */
export async function dismissRoundChanges(
  { transaction }: ActionContext,
  seenChanges: readonly RoundChange[],
): Promise<void> {
  const seenTexts = new Set(seenChanges.map(change => JSON.stringify(change)));
  const changes = await listRoundChanges(transaction);
  await deleteRoundChanges(
    transaction,
    changes.filter(change => seenTexts.has(JSON.stringify(change))),
  );
}
