import { AppError, getErrorCode } from '../../domain/errors';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { fetchIdentity } from '../api/authApi';
import type { ChangeEvent } from '../api/syncApi';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { countChanges } from '../database/repositories/changes';
import type { TableName } from '../database/tables';
import { Emitter } from '../emitter';
import { storeDelta } from './delta';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { beginRestore } from './restore';
import { RetryingTask } from './retryingTask';
import { ServerClock } from './serverClock';
import type { SyncContext } from './syncContext';
import { storedSyncProgress, type SyncProgress } from './syncProgress';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';
import type { UploadQueue } from './uploadQueue';

export interface SyncEngineOptions {
  api: ApiClient;
  clock: Clock;
  database: Database;
  deviceId: string;
  practitionerId: string;
  /** A locum whose access has ended may still push for some days, but not pull. */
  isPushOnly?: boolean;
  uploadQueues?: readonly UploadQueue[];
}

/** Pushes the change queue, then pulls. One sync runs at a time, and a failed one is retried. */
export class SyncEngine {
  readonly states = new Emitter<SyncState>();
  readonly serverClock: ServerClock;
  state = INITIAL_SYNC_STATE;
  private readonly uploadQueues: readonly UploadQueue[];
  private readonly recordTask: RetryingTask;
  private readonly uploadTasks: RetryingTask[];
  private cursor: string;
  private serverRevision: string | null = null;
  /** Set when an event brought a visit whose receipt the next pull must give. */
  private isReceiptDue = false;
  /** Set while some changes wait for a record that the server did not have. */
  private isQueueBlocked = false;

  private constructor(
    private readonly options: SyncEngineOptions,
    progress: SyncProgress,
  ) {
    const { clock, database, uploadQueues = [] } = options;
    this.uploadQueues = uploadQueues;
    this.cursor = progress.cursor;
    this.serverClock = new ServerClock(clock, progress.clockMeasurement);
    this.recordTask = new RetryingTask(signal => this.runSync(signal), clock);
    this.uploadTasks = uploadQueues.map(
      queue => new RetryingTask(signal => queue.uploadPending(signal), clock),
    );
    this.setProgress(progress, false);
    database.commits.subscribe(tables => {
      if (this.isQueueChanged(tables)) {
        // This fails only once the database is closed.
        this.countQueues().catch(() => {});
      }
    });
  }

  static async open(options: SyncEngineOptions): Promise<SyncEngine> {
    const progress = await options.database.read(reader => storedSyncProgress.read(reader));
    const engine = new SyncEngine(options, progress);
    await engine.countQueues();
    return engine;
  }

  /** Syncs the records. It never rejects: `state` holds the outcome. */
  sync(): Promise<void> {
    return this.recordTask.request();
  }

  /** Syncs the records, then waits for the upload queues too. */
  async syncAll(): Promise<void> {
    await this.sync();
    await this.waitUntilIdle();
  }

  /** Syncs after time in the background, during which the data may have become stale. */
  resume(): Promise<void> {
    this.setState({ isCaughtUp: false });
    return this.sync();
  }

  async waitUntilIdle(): Promise<void> {
    await this.recordTask.waitUntilIdle();
    await Promise.all(this.uploadTasks.map(task => task.waitUntilIdle()));
  }

  /** Stores the event's records if they follow the cursor. Pulls if the device is still behind. */
  async handleServerEvent(event: ChangeEvent): Promise<void> {
    this.serverRevision = event.rev;
    await this.recordTask.waitUntilIdle();
    // After a failure the device is behind, and the pull then reports the cause.
    await this.applyDelta(event).catch(() => {});
    if (this.serverRevision === this.cursor && this.state.isCaughtUp) {
      this.setState({ lastSyncedAt: this.serverClock.getInstant() });
    } else if (this.serverRevision === event.rev) {
      await this.sync();
    }
  }

  isQueueChanged(tables: ReadonlySet<TableName>): boolean {
    return tables.has('changes') || this.uploadQueues.some(queue => tables.has(queue.table));
  }

  /** Aborts the requests in flight and waits for the last write. The engine never runs again. */
  async stop(): Promise<void> {
    await Promise.all([this.recordTask, ...this.uploadTasks].map(task => task.stop()));
  }

  /** Call it while no sync runs. Its transaction then precedes those of the next sync. */
  private async applyDelta({ rev, delta }: ChangeEvent): Promise<void> {
    if (!delta || rev === this.cursor || !this.state.isCaughtUp) {
      return;
    }
    const context = { ...this.options, serverClock: this.serverClock };
    const stored = await storeDelta(context, rev, delta);
    if (!stored) {
      return;
    }
    this.setProgress(stored.progress, this.state.isCaughtUp);
    this.isReceiptDue ||= stored.isReceiptDue;
    if (this.isReceiptDue || this.isQueueBlocked) {
      await this.sync();
    } else {
      this.uploadTasks.forEach(task => task.request());
    }
  }

  private async runSync(signal: AbortSignal): Promise<boolean> {
    const context = { ...this.options, serverClock: this.serverClock, signal };
    this.setState({ isSyncing: true });
    try {
      const isQueueSent = await this.exchangeChanges(context).catch(async (error: unknown) => {
        if (getErrorCode(error) !== 'checkpoint_unknown') {
          throw error;
        }
        await this.handleRestore(context);
        return this.exchangeChanges(context);
      });
      this.setState({ offlineSince: null, errorCode: null });
      this.uploadTasks.forEach(task => task.request());
      return isQueueSent;
    } catch (error) {
      if (!signal.aborted) {
        await this.recordFailure(getErrorCode(error));
      }
      return false;
    } finally {
      this.setState({ isSyncing: false });
    }
  }

  private async exchangeChanges(context: SyncContext): Promise<boolean> {
    const { isQueueSent, progress } = await pushChanges(context).catch(async (error: unknown) => {
      // A batch that the server keeps failing on must not also keep colleagues' changes out.
      if (error instanceof ApiError && error.statusCode === 500) {
        await this.pull(context);
      }
      throw error;
    });
    this.isQueueBlocked = !isQueueSent;
    // Only a pull gives a receipt, and a device that is not caught up may owe one too.
    if (progress && this.state.isCaughtUp && !this.isReceiptDue) {
      this.setProgress(progress, true);
    } else {
      await this.pull(context);
    }
    return isQueueSent;
  }

  private async pull(context: SyncContext): Promise<void> {
    if (!this.options.isPushOnly) {
      this.isReceiptDue = false;
      await pullChanges(context, (progress, hasMore) => this.setProgress(progress, !hasMore));
    }
  }

  private async handleRestore({ api, database, practitionerId }: SyncContext): Promise<void> {
    // Another practice does not know the checkpoint either, and must not receive this queue.
    const { membership } = await fetchIdentity(api);
    if (membership?.practitionerId !== practitionerId) {
      api.failures.emit('not_a_member');
      throw new AppError(
        'not_a_member',
        `The account is no longer practitioner ${practitionerId}.`,
      );
    }
    this.setState({ isCaughtUp: false });
    await database.write(async transaction => {
      await beginRestore(transaction);
      for (const queue of this.uploadQueues) {
        await queue.requeueAfterRestore(transaction);
      }
    });
  }

  private async recordFailure(errorCode: string): Promise<void> {
    const previousOfflineSince = this.state.offlineSince;
    const isOffline = errorCode === 'network_error';
    const offlineSince = isOffline ? (previousOfflineSince ?? this.serverClock.getInstant()) : null;
    this.setState({ isCaughtUp: false, offlineSince, errorCode: isOffline ? null : errorCode });
    if (offlineSince !== previousOfflineSince) {
      await this.options.database.write(transaction =>
        storedSyncProgress.update(transaction, { offlineSince }),
      );
    }
  }

  private async countQueues(): Promise<void> {
    const counts = await this.options.database.read(async reader => {
      let pendingCount = await countChanges(reader, ['pending']);
      for (const queue of this.uploadQueues) {
        pendingCount += await queue.countPending(reader);
      }
      return { pendingCount, reviewCount: await countChanges(reader, ['rejected', 'review']) };
    });
    this.setState(counts);
  }

  private setProgress(progress: SyncProgress, isCaughtUp: boolean): void {
    const { cursor, isFirstSyncComplete, lastSyncedAt, offlineSince } = progress;
    this.cursor = cursor;
    this.setState({
      isCaughtUp,
      isFirstSyncComplete,
      lastSyncedAt,
      offlineSince,
      isClockWrong: this.serverClock.isDeviceClockWrong(),
      clockOffsetMs: this.serverClock.getOffsetMs(),
    });
  }

  private setState(fields: Partial<SyncState>): void {
    this.state = { ...this.state, ...fields };
    this.states.emit(this.state);
  }
}
