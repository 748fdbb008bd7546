import { groupBy } from '../../domain/collections';
import { type Batch, postChanges } from '../api/syncApi';
import type { Reader } from '../database/database';
import { listChanges } from '../database/repositories/changes';
import { advanceCursor } from './cursor';
import { getOutcomes, type Outcome, storeOutcomes } from './outcomes';
import { trackRoundChanges } from './roundChangeTracking';
import type { SyncContext } from './syncContext';
import { storedSyncProgress, type SyncProgress } from './syncProgress';

/** Under the server's limit of 500, so that a batch also fits in the timeout on a weak signal. */
const BATCH_SIZE = 200;

interface StoredAnswers extends Pick<PushSummary, 'progress'> {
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

async function pushQueueOnce(context: SyncContext): Promise<StoredAnswers> {
  const outcomes: Outcome[] = [];
  let progress: SyncProgress | null = null;
  for (;;) {
    const afterSequence = outcomes.at(-1)?.change.sequence;
    const batch = await context.database.read(reader => readBatch(reader, afterSequence));
    if (!batch) {
      return { outcomes, progress };
    }
    const answer = await pushBatch(context, batch);
    outcomes.push(...answer.outcomes);
    progress = answer.progress;
  }
}

async function readBatch(reader: Reader, afterSequence?: number): Promise<Batch | null> {
  const changes = await listChanges(reader, {
    states: ['pending'],
    afterSequence,
    limit: BATCH_SIZE,
  });
  if (changes.length === 0) {
    return null;
  }
  const { cursor, checkpoint } = await storedSyncProgress.read(reader);
  return { changes, since: cursor, checkpoint };
}

async function pushBatch(context: SyncContext, batch: Batch): Promise<StoredAnswers> {
  const { api, database, deviceId, serverClock, signal } = context;
  const { results, rev, checkpoint, serverTime } = await serverClock.measureOffset(() =>
    postChanges(api, deviceId, batch, signal),
  );
  const now = serverClock.getInstant();
  const outcomes = getOutcomes(batch.changes, results, now);
  const progress = await database.write(async transaction => {
    const previous = await storedSyncProgress.read(transaction);
    if (rev !== null) {
      await storeOutcomes(transaction, outcomes, now);
      return advanceCursor(transaction, context, previous, {
        rev,
        checkpoint,
        serverTime,
        hasMore: false,
      });
    }
    // Others have written since the cursor, and a result also holds what they did to its visit.
    await trackRoundChanges(transaction, context, previous, listAcceptedVisitIds(outcomes), () =>
      storeOutcomes(transaction, outcomes, now),
    );
    await storedSyncProgress.write(transaction, { ...previous, checkpoint });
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
