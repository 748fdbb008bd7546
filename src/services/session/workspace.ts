import { type CivilDate, MINUTE_MS, toCivilDate } from '../../domain/civilDates';
import type { Member } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import type { Action } from '../actions/action';
import type { ApiClient } from '../api/apiClient';
import type { Identity } from '../api/authApi';
import type { Clock } from '../clock';
import { Database } from '../database/database';
import { WORKSPACE_MIGRATIONS } from '../database/migrations';
import { findRecord } from '../database/repositories/records';
import { pruneDatabase } from '../database/retention';
import { Emitter } from '../emitter';
import { PatientGeocoder } from '../geocoding/patientGeocoder';
import type { Platform } from '../platform/platform';
import { LiveUpdates } from '../sync/liveUpdates';
import { SyncEngine } from '../sync/syncEngine';
import type { UploadQueue } from '../sync/uploadQueue';

export interface WorkspaceDependencies {
  api: ApiClient;
  clock: Clock;
  platform: Platform;
  createUploadQueues(workspaceName: string, database: Database): UploadQueue[];
}

export interface WorkspaceAccess {
  /** One for each account and practice, so that no queue is shown or sent under another name. */
  name: string;
  deviceId: string;
  practitionerId: string;
  /** Null when the account may only push. */
  member: Member | null;
}

/** Returns what `identity` may open, or null if it may neither read nor push. */
export function getWorkspaceAccess(identity: Identity | null): WorkspaceAccess | null {
  const membership = identity?.membership;
  if (!identity || (membership?.status !== 'active' && membership?.status !== 'pushOnly')) {
    return null;
  }
  const { practice, practitioner, practitionerId, status } = membership;
  return {
    name: `workspace-${identity.account.id}-${practitionerId}`,
    deviceId: identity.deviceId,
    practitionerId,
    member: status === 'active' && practice && practitioner ? { practice, practitioner } : null,
  };
}

/** The database and the sync of one account in one practice. */
export class Workspace {
  /** Emits when `member` or `today` changes. */
  readonly updates = new Emitter<void>();
  member: Member | null;
  today: CivilDate | null = null;
  private readonly geocoder: PatientGeocoder;
  private readonly liveUpdates: LiveUpdates;
  private isForeground = false;
  private cancelDateTimer = (): void => {};

  private constructor(
    private readonly dependencies: WorkspaceDependencies,
    readonly access: WorkspaceAccess,
    readonly database: Database,
    readonly engine: SyncEngine,
    readonly uploadQueues: readonly UploadQueue[],
  ) {
    const { api, clock, platform } = dependencies;
    const { openEventStream } = platform;
    this.member = access.member;
    this.liveUpdates = new LiveUpdates({ api, clock, engine, openEventStream });
    this.geocoder = new PatientGeocoder({ api, clock, database, engine });
    // A sync can correct the clock offset, and with it the date.
    engine.states.subscribe(({ isSyncing }) => !isSyncing && this.updateToday());
    database.commits.subscribe(tables => {
      if (tables.has('practices') || tables.has('practitioners')) {
        // This fails only once the database is closed.
        this.loadMember().catch(() => {});
      }
    });
  }

  static async open(
    dependencies: WorkspaceDependencies,
    access: WorkspaceAccess,
  ): Promise<Workspace> {
    const { api, clock, platform } = dependencies;
    const database = await Database.open(platform.sqlite, access.name, WORKSPACE_MIGRATIONS);
    try {
      const uploadQueues = dependencies.createUploadQueues(access.name, database);
      const { deviceId, practitionerId } = access;
      const engine = await SyncEngine.open({
        api,
        clock,
        database,
        deviceId,
        practitionerId,
        isPushOnly: !access.member,
        uploadQueues,
      });
      const workspace = new Workspace(dependencies, access, database, engine, uploadQueues);
      await workspace.loadMember();
      return workspace;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  /** Runs `action` in one transaction. It resolves once that is on disk, and syncs afterwards. */
  async runAction<Input, Result>(action: Action<Input, Result>, input: Input): Promise<Result> {
    const member = this.getMember();
    return this.database.write(async transaction => {
      const now = this.engine.serverClock.getInstant();
      const today = toCivilDate(now, member.practice.timeZone);
      const result = await action({ transaction, member, now, today }, input);
      if (this.engine.isQueueChanged(transaction.changedTables)) {
        // The sync waits for the commit, and then reads its queue before the screens reload.
        void this.engine.sync();
      }
      return result;
    });
  }

  getMember(): Member {
    if (!this.member) {
      throw new AppError('access_ended', 'The account may only push to this workspace.');
    }
    return this.member;
  }

  getToday(): CivilDate {
    return toCivilDate(this.engine.serverClock.now(), this.getMember().practice.timeZone);
  }

  /**
   * Tells whether a locum's last day has passed. The first sync has to end before that, so that a
   * wrong device clock is corrected and cannot close a workspace that the server has just opened.
   */
  hasAccessEnded(): boolean {
    const endDate = this.member?.practitioner.accessEndDate;
    return !!endDate && endDate < this.getToday() && this.engine.state.isFirstSyncComplete;
  }

  /** The event stream and the date timer run in the foreground only. */
  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) {
      return;
    }
    this.isForeground = isForeground;
    if (isForeground) {
      void this.engine.resume();
      this.runDateTimer();
      this.restartLiveUpdates();
    } else {
      this.cancelDateTimer();
      this.liveUpdates.stop();
    }
  }

  handleNetworkChange(): void {
    void this.engine.sync();
    this.restartLiveUpdates();
  }

  async close(): Promise<void> {
    this.setForeground(false);
    await Promise.all([this.geocoder.stop(), this.engine.stop()]);
    await this.database.close();
  }

  private restartLiveUpdates(): void {
    if (this.isForeground && this.member) {
      this.liveUpdates.start();
    }
  }

  /** Fires at each full minute, which needs no knowledge of DST or of later clock changes. */
  private runDateTimer(): void {
    this.updateToday();
    const delayMs = MINUTE_MS - (this.engine.serverClock.now() % MINUTE_MS);
    this.cancelDateTimer = this.dependencies.clock.startTimer(() => this.runDateTimer(), delayMs);
  }

  private updateToday(): void {
    const today = this.member && this.getToday();
    if (today && today !== this.today) {
      this.today = today;
      this.updates.emit();
      this.prune(today);
    }
  }

  private prune(today: CivilDate): void {
    // The device's clock alone could be set a year ahead, and would then prune the current rounds.
    const serverTimeMs = this.engine.serverClock.measurement?.serverTimeMs;
    if (serverTimeMs !== undefined) {
      const lastServerDate = toCivilDate(serverTimeMs, this.getMember().practice.timeZone);
      const date = lastServerDate < today ? lastServerDate : today;
      // A failure only postpones the pruning to the next day or launch.
      this.database
        .write(transaction => pruneDatabase(transaction, serverTimeMs, date))
        .catch(() => {});
    }
  }

  /** Until the first sync delivers her records, the member is the one that sign-in returned. */
  private async loadMember(): Promise<void> {
    if (!this.member) {
      return;
    }
    const { practice, practitioner } = this.member;
    const member = await this.database.read(async reader => ({
      practice: (await findRecord(reader, 'practice', practice.id)) ?? practice,
      practitioner: (await findRecord(reader, 'practitioner', practitioner.id)) ?? practitioner,
    }));
    if (JSON.stringify(member) !== JSON.stringify(this.member)) {
      this.member = member;
      this.updates.emit();
    }
    this.updateToday();
  }
}
