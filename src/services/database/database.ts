import { CompiledQuery, Kysely, type QueryCreator } from 'kysely';
import { AppError } from '../../domain/errors';
import { Emitter } from '../emitter';
import { Mutex } from '../mutex';
import type { SqlConnection, Sqlite } from '../platform/sqlite';
import { createDialect } from './dialect';
import type { TableName, Tables } from './tables';

/** The SQL statements of one schema version. */
export type Migration = readonly string[];

export interface Reader {
  query: QueryCreator<Tables>;
}

export interface Transaction extends Reader {
  /** A writer adds each table that it changes, so that queries on it run again after the commit. */
  changedTables: Set<TableName>;
}

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // Erased patient data must not remain in free pages.
  'PRAGMA secure_delete = ON',
];

/**
 * One SQLite connection behind a mutex. Without the mutex, a statement would join another caller's
 * open transaction and be lost in its rollback. A callback must not call `read` or `write`.
 */
export class Database {
  /** Emits the changed tables after each commit. */
  readonly commits = new Emitter<ReadonlySet<TableName>>();
  private readonly mutex = new Mutex();
  private readonly kysely: Kysely<Tables>;
  private isClosed = false;

  private constructor(private readonly connection: SqlConnection) {
    this.kysely = new Kysely({ dialect: createDialect(connection) });
  }

  static async open(
    sqlite: Sqlite,
    name: string,
    migrations: readonly Migration[],
  ): Promise<Database> {
    const database = new Database(await sqlite.open(name));
    try {
      await database.executeAll(PRAGMAS);
      await database.migrate(migrations);
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  /** Runs `callback` on one consistent state of the database. */
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() => callback({ query: this.kysely }));
  }

  /** Runs `callback` in one transaction, which is rolled back if it rejects. */
  async write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTables = new Set<TableName>();
    const result = await this.runExclusive(async () => {
      await this.execute('BEGIN IMMEDIATE');
      try {
        const callbackResult = await callback({ query: this.kysely, changedTables });
        await this.execute('COMMIT');
        return callbackResult;
      } catch (error) {
        // After SQLITE_FULL, SQLite may already have rolled back, and ROLLBACK then fails.
        await this.execute('ROLLBACK').catch(() => {});
        throw error;
      }
    });
    if (changedTables.size > 0) {
      this.commits.emit(changedTables);
    }
    return result;
  }

  /** Empties the write-ahead log, which holds earlier versions of erased rows. */
  async truncateLog(): Promise<void> {
    await this.runExclusive(() => this.execute('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  close(): Promise<void> {
    return this.runExclusive(() => {
      this.isClosed = true;
      return this.connection.close();
    });
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() =>
      this.isClosed ? Promise.reject(new AppError('signed_out', 'Database is closed.')) : task(),
    );
  }

  private async migrate(migrations: readonly Migration[]): Promise<void> {
    const [row] = await this.execute<{ user_version: number }>('PRAGMA user_version');
    for (const [index, statements] of migrations.entries()) {
      if (index >= (row?.user_version ?? 0)) {
        await this.write(() =>
          this.executeAll([...statements, `PRAGMA user_version = ${index + 1}`]),
        );
      }
    }
  }

  private async execute<Row>(statement: string): Promise<Row[]> {
    return (await this.kysely.executeQuery<Row>(CompiledQuery.raw(statement))).rows;
  }

  private async executeAll(statements: readonly string[]): Promise<void> {
    for (const statement of statements) {
      await this.execute(statement);
    }
  }
}
