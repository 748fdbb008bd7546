import type { Database, SqlJsStatic } from 'sql.js';
import type { BlobFileSystem } from '../../dev/platform/blobFileSystem';
import { createHeadlessPlatform } from '../../dev/platform/createHeadlessPlatform';
import { createSqlJsConnection } from '../../dev/platform/sqlJsConnection';
import type { Change } from '../../src/domain/changes';
import type { Entities, EntityName } from '../../src/domain/entities';
import type { Clock } from '../../src/services/clock';
import { listChanges } from '../../src/services/database/repositories/changes';
import { listRecords } from '../../src/services/database/repositories/records';
import type { Platform } from '../../src/services/platform/platform';
import type { SqlConnection } from '../../src/services/platform/sqlite';
import { getServices, type Services } from '../../src/services/services';
import type { Workspace } from '../../src/services/session/workspace';
import type { Member } from '../support/practice';
import type { Link, SimulatedNetwork } from './network';

export interface DeviceOptions {
  apiUrl: string;
  clock: Clock;
  network: SimulatedNetwork;
  sqlJs: SqlJsStatic;
}

/** A phone that runs the app's real services on real SQL. */
export class SimulatedDevice implements Link {
  isOffline = false;
  /** How far the device's clock is ahead of the server's. */
  clockErrorMs = 0;
  /** Once this many more SQL statements have run, none reaches the database until a restart. */
  statementCountUntilCrash = Infinity;
  /** How many of the server's events have reached the device or were lost. */
  pastEventCount = 0;
  private platform: Platform;
  private readonly databases = new Map<string, Database>();

  constructor(
    readonly name: string,
    readonly member: Member,
    private readonly options: DeviceOptions,
  ) {
    const { apiUrl, clock, network } = options;
    this.platform = createHeadlessPlatform({
      apiUrl,
      clock: {
        now: () => clock.now() + this.clockErrorMs,
        startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
      },
      httpAdapter: network.createAdapter(this),
      sqlite: { open: async databaseName => this.openDatabase(databaseName) },
    });
  }

  get services(): Services {
    return getServices(this.platform);
  }

  get workspace(): Workspace {
    return this.services.session.getWorkspace();
  }

  get fileSystem(): BlobFileSystem {
    return this.platform.fileSystem as BlobFileSystem;
  }

  async signIn(): Promise<void> {
    const { email, password } = this.member;
    const { session } = this.services;
    await session.start();
    await this.options.network.deliverReliably(this, session.signIn({ email, password }));
  }

  /** Ends the app and launches it again. Only what was committed, and the keychain, remain. */
  async restart(): Promise<void> {
    await this.stopSession();
    // This rolls back an interrupted transaction. Without one, the savepoint opens an empty one.
    this.databases.forEach(database => database.run('SAVEPOINT restart; ROLLBACK'));
    this.statementCountUntilCrash = Infinity;
    this.platform = { ...this.platform };
    await this.services.session.start();
  }

  async destroy(): Promise<void> {
    await this.stopSession();
    this.databases.forEach(database => database.close());
  }

  listRecords<Entity extends EntityName>(entity: Entity): Promise<Entities[Entity][]> {
    return this.workspace.database.read(reader => listRecords(reader, entity));
  }

  listChanges(...states: Change['state'][]): Promise<Change[]> {
    return this.workspace.database.read(reader => listChanges(reader, { states }));
  }

  /** A token refresh cannot be aborted, and the session waits for it: the connection drops. */
  private async stopSession(): Promise<void> {
    const { isOffline } = this;
    const stopped = this.services.session.stop();
    this.isOffline = true;
    await this.options.network.deliverReliably(this, stopped);
    this.isOffline = isOffline;
  }

  private openDatabase(name: string): SqlConnection {
    const database = this.databases.get(name) ?? new this.options.sqlJs.Database();
    this.databases.set(name, database);
    const connection = createSqlJsConnection(database);
    return {
      execute: async (sql, parameters) => {
        this.statementCountUntilCrash -= 1;
        if (this.statementCountUntilCrash < 0) {
          throw new Error(`The app of device ${this.name} has crashed.`);
        }
        return connection.execute(sql, parameters);
      },
      close: async () => {},
    };
  }
}
