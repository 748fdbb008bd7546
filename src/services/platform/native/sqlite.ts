import { open } from 'react-native-nitro-sqlite';

import type { Sqlite, SqlValue } from '../sqlite';

/** The native projects choose the directory, and exclude it from backups. */
export const sqlite: Sqlite = {
  async open(name) {
    const connection = open({ name });
    return {
      async execute(sql, parameters) {
        const result = await connection.executeAsync<Record<string, SqlValue>>(sql, [
          ...parameters,
        ]);
        return { rows: result.rows._array, affectedRowCount: result.rowsAffected };
      },
      async close() {
        connection.close();
      },
    };
  },
};
