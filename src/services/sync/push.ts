import type { Change } from '../../domain/changes';
import { groupBy } from '../../domain/collections';
import { postChanges } from '../api/syncApi';
import { listChanges } from '../database/repositories/changes';
import { advanceCursor } from './cursor';
import { getOutcomes, type Outcome, storeOutcomes } from './outcomes';
import { trackRoundChanges } from './roundChangeTracking';
import type { SyncContext } from './syncContext';
import { storedSyncProgress, type SyncProgress } from './syncProgress';

/** Under the server's limit of 500, so that a batch also fits in the timeout on a weak signal. */
const BATCH_SIZE = 200;

interface StoredAnswer extends Pick<PushSummary, 'progress'> {
  outcomes: Outcome[];
}

export interface PushSummary {
  /** False if some changes still get a 424. */
  isQueueSent: boolean;
  /** Set if the last answer held everything that the device lacked, so that no pull is needed. */
  progress: SyncProgress | null;
}

/** Sends the pending changes in queue order. */
export async function pushChanges(context: SyncContext): Promise<PushSummary> {
  for (;;) {
    const { outcomes, progress } = await pushQueueOnce(context);
    const blockedCount = outcomes.filter(outcome => outcome.state === 'pending').length;
    // A change that got a 424 is worth sending again only if another one went through.
    if (blockedCount === 0 || blockedCount === outcomes.length) {
      return { isQueueSent: blockedCount === 0, progress };
    }
  }
}

async function pushQueueOnce(context: SyncContext): Promise<StoredAnswer> {
  const outcomes: Outcome[] = [];
  let progress: SyncProgress | null = null;
  for (;;) {
    const afterSequence = outcomes.at(-1)?.change.sequence;
    const changes = await context.database.read(reader =>
      listChanges(reader, { states: ['pending'], afterSequence, limit: BATCH_SIZE }),
    );
    if (changes.length === 0) {
      return { outcomes, progress };
    }
    const answer = await pushBatch(context, changes);
    outcomes.push(...answer.outcomes);
    progress = answer.progress;
  }
}

async function pushBatch(context: SyncContext, changes: Change[]): Promise<StoredAnswer> {
  const { api, database, deviceId, serverClock, signal } = context;
  const stored = await database.read(reader => storedSyncProgress.read(reader));
  const batch = { deviceId, since: stored.cursor, checkpoint: stored.checkpoint, changes };
  const { results, rev, checkpoint, serverTime } = await serverClock.measureOffset(() =>
    postChanges(api, batch, signal),
  );
  const now = serverClock.getInstant();
  const outcomes = getOutcomes(changes, results, now);
  const progress = await database.write(async transaction => {
    if (rev !== null) {
      await storeOutcomes(transaction, outcomes, now);
      return advanceCursor(transaction, context, { rev, checkpoint, serverTime, hasMore: false });
    }
    // Others have written since the cursor, and a result also holds what they did to its visit.
    await trackRoundChanges(transaction, context, listAcceptedVisitIds(outcomes), () =>
      storeOutcomes(transaction, outcomes, now),
    );
    await storedSyncProgress.update(transaction, { checkpoint });
    return null;
  });
  return { outcomes, progress };
}

/** Leaves out a visit with a refused change, since its rollback is nobody else's doing. */
function listAcceptedVisitIds(outcomes: readonly Outcome[]): string[] {
  return [...groupBy(outcomes, ({ change }) => change.entityId)]
    .filter(([, group]) =>
      group.every(({ change, state }) => change.entity === 'visit' && state !== 'rejected'),
    )
    .map(([visitId]) => visitId);
}
