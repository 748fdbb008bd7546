import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  DummyDriver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { AppError } from '../../domain/errors';
import type { SqlConnection, SqlValue } from '../platform/sqlite';

// Native SQLite bindings report SQLITE_FULL and ENOSPC in the message only.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|no space left/i;

class ConnectionDriver extends DummyDriver implements DatabaseConnection {
  constructor(private readonly connection: SqlConnection) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    try {
      const result = await this.connection.execute(sql, parameters as SqlValue[]);
      return { rows: result.rows as Row[], numAffectedRows: BigInt(result.affectedRowCount) };
    } catch (error) {
      throw STORAGE_FULL_PATTERN.test(String(error))
        ? new AppError('storage_full', 'SQLite cannot write: the storage is full.')
        : error;
    }
  }

  streamQuery(): never {
    throw new Error('SqlConnection does not support streaming.');
  }
}

/** Runs Kysely's statements on `connection`. Locking and transactions belong to `Database`. */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new ConnectionDriver(connection),
    createIntrospector: kysely => new SqliteIntrospector(kysely),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
