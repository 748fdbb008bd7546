import { v4 as generateUuid } from 'uuid';
import {
  type Change,
  DEPENDENCY_REJECTED,
  type Fields,
  findDependentChanges,
} from '../../domain/changes';
import { AppError } from '../../domain/errors';
import { rebuildChangedRecords } from '../database/recordStorage';
import { deleteChanges, listChanges, updateChanges } from '../database/repositories/changes';
import type { ActionContext } from './action';
import { updateRecord } from './edits';

export async function dismissConflict(
  context: ActionContext,
  { conflictId }: { conflictId: string },
): Promise<void> {
  await updateRecord(context, 'conflict', conflictId, { dismissedAt: context.now });
}

/** Queues a `rejected` or `review` change again, with the changes that were rejected with it. */
export async function resendChange(
  context: ActionContext,
  { changeId, correctedFields }: { changeId: string; correctedFields?: Fields },
): Promise<void> {
  const { transaction } = context;
  const { change, dependants } = await getReviewedChange(context, changeId);
  const changes = [change, ...dependants];
  await updateChanges(transaction, changes, {
    state: 'pending',
    errorCode: null,
    answeredAt: null,
  });
  // The server remembers its refusal by change id. It remembers no 424, so dependants keep theirs.
  await updateChanges(transaction, [change], {
    id: generateUuid(),
    changedFields: JSON.stringify({ ...change.changedFields, ...correctedFields }),
  });
  await rebuildChangedRecords(transaction, changes);
}

/** Deletes a `rejected` or `review` change for good, with the changes that were rejected with it. */
export async function discardChange(
  context: ActionContext,
  { changeId }: { changeId: string },
): Promise<void> {
  const { change, dependants } = await getReviewedChange(context, changeId);
  await deleteChanges(context.transaction, [change, ...dependants]);
}

async function getReviewedChange(
  { transaction }: ActionContext,
  changeId: string,
): Promise<{ change: Change; dependants: Change[] }> {
  const changes = await listChanges(transaction, { states: ['rejected', 'review'] });
  const change = changes.find(({ id }) => id === changeId);
  if (!change) {
    throw new AppError('not_found', `No change awaiting review has id ${changeId}.`);
  }
  const candidates = changes.filter(({ errorCode }) => errorCode === DEPENDENCY_REJECTED);
  return { change, dependants: findDependentChanges(change, candidates) };
}
