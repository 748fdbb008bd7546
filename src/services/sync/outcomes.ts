import { type Change, DEPENDENCY_REJECTED, findDependentChanges } from '../../domain/changes';
import { DAY_MS, type Instant } from '../../domain/civilDates';
import { groupBy } from '../../domain/collections';
import type { ChangeResult } from '../api/syncApi';
import type { Transaction } from '../database/database';
import {
  deleteServerRecords,
  rebuildChangedRecords,
  storeServerRecords,
} from '../database/recordStorage';
import { listChanges, updateChanges } from '../database/repositories/changes';

const MISSING_REFERENCE_TIMEOUT_MS = 7 * DAY_MS;

/** A pushed change, the server's answer to it, and the state that it takes. */
export interface Outcome {
  change: Change;
  result: ChangeResult;
  state: Change['state'];
}

export function getOutcomes(
  changes: readonly Change[],
  results: ChangeResult[],
  now: Instant,
): Outcome[] {
  const resultsById = new Map(results.map(result => [result.changeId, result]));
  return changes.map(change => {
    const result = resultsById.get(change.id);
    if (!result) {
      throw new Error(`The push response has no result for change ${change.id}.`);
    }
    return { change, result, state: getNextState(change, result, now) };
  });
}

function getNextState(change: Change, { statusCode }: ChangeResult, now: Instant): Change['state'] {
  switch (statusCode) {
    case 200:
      return 'sent';
    case 409:
      return 'conflict';
    case 403:
    case 422:
      return 'rejected';
    case 424: {
      const blockedMs = Date.parse(now) - Date.parse(change.answeredAt ?? now);
      return blockedMs >= MISSING_REFERENCE_TIMEOUT_MS ? 'rejected' : 'pending';
    }
    default:
      return 'pending';
  }
}

export async function storeOutcomes(
  transaction: Transaction,
  outcomes: readonly Outcome[],
  now: Instant,
): Promise<void> {
  // A change that stays pending keeps the time of its first answer.
  const newOutcomes = outcomes.filter(
    ({ change, state }) => state !== 'pending' || !change.answeredAt,
  );
  for (const [state, stateOutcomes] of groupBy(newOutcomes, outcome => outcome.state)) {
    for (const [errorCode, group] of groupBy(stateOutcomes, ({ result }) => result.errorCode)) {
      const changes = group.map(outcome => outcome.change);
      await updateChanges(transaction, changes, { state, errorCode, answeredAt: now });
    }
  }

  const answered = outcomes.filter(outcome => outcome.state !== 'pending');
  const dependants = await rejectDependants(transaction, answered);
  for (const [entity, group] of groupBy(outcomes, ({ change }) => change.entity)) {
    const records = group.flatMap(({ result }) => result.record ?? []);
    // A refused or blocked change can lack its record for another reason than a deletion.
    const deleted = group.filter(
      ({ result, state }) => !result.record && (state === 'sent' || state === 'conflict'),
    );
    await storeServerRecords(transaction, entity, records);
    await deleteServerRecords(
      transaction,
      entity,
      deleted.map(({ change }) => change.entityId),
    );
  }
  // This comes last, so that a row which its result has replaced is written only once.
  await rebuildChangedRecords(transaction, [
    ...answered.map(({ change }) => change),
    ...dependants,
  ]);
}

/** Rejects the pending changes that need a refused create, and returns them. */
async function rejectDependants(
  transaction: Transaction,
  outcomes: readonly Outcome[],
): Promise<Change[]> {
  const refusals = outcomes.filter(outcome => outcome.state === 'rejected');
  if (refusals.length === 0) {
    return [];
  }
  const pendingChanges = await listChanges(transaction, { states: ['pending'] });
  const dependants = refusals.flatMap(({ change }) => findDependentChanges(change, pendingChanges));
  await updateChanges(transaction, dependants, {
    state: 'rejected',
    errorCode: DEPENDENCY_REJECTED,
  });
  return dependants;
}
