import type { Database } from 'sql.js';
import type { SqlConnection, SqlResult } from '../../src/services/platform/sqlite';

/** Adapts a sql.js database to the app's connection interface. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlResult['rows'] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlResult['rows'][number]);
        }
        return { rows, affectedRowCount: database.getRowsModified() };
      } finally {
        statement.free();
      }
    },
    async close() {
      database.close();
    },
  };
}
