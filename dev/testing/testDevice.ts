import type { Change, ChangeState } from '../../src/domain/changes';
import type { Entities, EntityName } from '../../src/domain/entities';
import type { Action } from '../../src/services/actions/action';
import { listChanges } from '../../src/services/database/repositories/changes';
import { findRecord, listRecords } from '../../src/services/database/repositories/records';
import type { Platform } from '../../src/services/platform/platform';
import { getServices, type Services } from '../../src/services/services';
import type { Session } from '../../src/services/session/session';
import type { Workspace } from '../../src/services/session/workspace';
import {
  getSyncBannerType,
  type SyncBannerType,
  type SyncState,
} from '../../src/services/sync/syncState';
import type { QueryContext } from '../../src/store/databaseApi';
import { MemoryNetwork } from '../memoryServer/memoryNetwork';
import { createMemoryPlatform } from '../platform/createMemoryPlatform';
import { flushPromises } from './manualClock';
import type { TestMember, TestPractice } from './testPractice';

/** A phone that runs the app's real services, on real SQL, against a TestPractice's server. */
export class TestDevice {
  readonly network: MemoryNetwork;
  /** Pass it to `<App>`. `restart` replaces it. */
  platform: Platform;
  /** How far the device's clock is ahead of the server's. */
  clockErrorMs = 0;

  constructor(
    readonly practice: TestPractice,
    overrides: Partial<Platform> = {},
  ) {
    const { clock, server } = practice;
    this.network = new MemoryNetwork(server, clock);
    this.platform = createMemoryPlatform({
      clock: {
        now: () => clock.now() + this.clockErrorMs,
        startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
      },
      connectivity: this.network.connectivity,
      httpAdapter: this.network.httpAdapter,
      openEventStream: this.network.openEventStream,
      ...overrides,
    });
  }

  get services(): Services {
    return getServices(this.platform);
  }

  get session(): Session {
    return this.services.session;
  }

  get workspace(): Workspace {
    return this.session.getWorkspace();
  }

  get syncState(): SyncState {
    return this.workspace.engine.state;
  }

  get banner(): SyncBannerType {
    return getSyncBannerType(this.syncState);
  }

  async signIn({ account }: TestMember = this.practice.nurse): Promise<void> {
    await this.session.start();
    await this.session.signIn({ email: account.email, password: account.password });
  }

  /** Ends the app and launches it again. Only the databases and the keychain remain. */
  async restart(): Promise<void> {
    await this.session.stop();
    this.platform = { ...this.platform };
    await this.session.start();
  }

  /** Runs `action`, and lets the sync that it triggers end. */
  async run<Input, Result>(action: Action<Input, Result>, input: Input): Promise<Result> {
    const result = await this.workspace.runAction(action, input);
    await flushPromises();
    return result;
  }

  /** Syncs, and lets the session react to the outcome. */
  async sync(): Promise<void> {
    await this.workspace.engine.syncAll();
    await flushPromises();
  }

  async reconnect(): Promise<void> {
    this.network.goOnline();
    await this.sync();
  }

  /** Runs the read function of a query, such as `readRound`. */
  query<Result, Argument = void>(
    read: (context: QueryContext, argument: Argument) => Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const member = this.workspace.getMember();
    return this.workspace.database.read(reader => read({ reader, member }, argument as Argument));
  }

  find<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): Promise<Entities[Entity] | undefined> {
    return this.workspace.database.read(reader => findRecord(reader, entity, id));
  }

  list<Entity extends EntityName>(entity: Entity): Promise<Entities[Entity][]> {
    return this.workspace.database.read(reader => listRecords(reader, entity));
  }

  listChanges(...states: ChangeState[]): Promise<Change[]> {
    return this.workspace.database.read(reader => listChanges(reader, { states }));
  }
}

/** Returns a device on which `member` is signed in, and which has finished its first sync. */
export async function createSignedInDevice(
  practice: TestPractice,
  member: TestMember = practice.nurse,
  overrides: Partial<Platform> = {},
): Promise<TestDevice> {
  const device = new TestDevice(practice, overrides);
  await device.signIn(member);
  await device.sync();
  return device;
}

/** Like `createSignedInDevice`, and then without a network, so that its changes stay pending. */
export async function createOfflineDevice(
  practice: TestPractice,
  member: TestMember = practice.nurse,
): Promise<TestDevice> {
  const device = await createSignedInDevice(practice, member);
  device.network.goOffline();
  return device;
}
