import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { Sqlite } from '../../src/services/platform/sqlite';
import { createSqlJsConnection } from '../platform/sqlJsConnection';
import { isSimulating, subscribeToSimulation } from './simulations';

const READ_STATEMENT = /^\s*select\b/i;
const TRANSACTION_START = /^\s*begin\b/i;
const TRANSACTION_END = /^\s*(commit|rollback)\s*$/i;

/** Waits for as long as `databaseSlow` is on, and rejects while `databaseError` is on. */
async function simulateReadConditions(): Promise<void> {
  if (isSimulating('databaseSlow')) {
    await new Promise<void>(resolve => {
      const unsubscribe = subscribeToSimulation('databaseSlow', () => {
        unsubscribe();
        resolve();
      });
    });
  }
  if (isSimulating('databaseError')) {
    throw new Error('disk I/O error');
  }
}

/** sql.js, saved to IndexedDB before a commit resolves, so that a reload acts as an app restart. */
export const browserSqlite: Sqlite = {
  async open(name) {
    const storageKey = `sqlite:${name}`;
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    const database = new Database(await get<Uint8Array>(storageKey));
    const connection = createSqlJsConnection(database);
    let isInTransaction = false;
    let hasUnsavedWrites = false;

    return {
      async execute(sql, parameters) {
        if (READ_STATEMENT.test(sql)) {
          await simulateReadConditions();
        }
        const result = await connection.execute(sql, parameters);
        if (TRANSACTION_START.test(sql)) {
          isInTransaction = true;
        } else if (TRANSACTION_END.test(sql)) {
          isInTransaction = false;
        } else if (!READ_STATEMENT.test(sql)) {
          hasUnsavedWrites = true;
        }
        if (hasUnsavedWrites && !isInTransaction) {
          hasUnsavedWrites = false;
          await set(storageKey, database.export());
        }
        return result;
      },
      close: connection.close,
    };
  },
};
