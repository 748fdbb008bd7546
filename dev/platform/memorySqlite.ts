import initSqlJs from 'sql.js';
import type { SqlConnection, Sqlite } from '../../src/services/platform/sqlite';
import { createSqlJsConnection } from './sqlJsConnection';

/** Real SQLite in memory. A database keeps its content when it is closed and opened again. */
export function createMemorySqlite(): Sqlite {
  const connections = new Map<string, SqlConnection>();
  return {
    async open(name) {
      const { Database } = await initSqlJs();
      const connection = connections.get(name) ?? createSqlJsConnection(new Database());
      connections.set(name, connection);
      return { execute: connection.execute, close: async () => {} };
    },
  };
}
