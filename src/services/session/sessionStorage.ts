import { v4 as generateUuid } from 'uuid';
import type { Identity } from '../api/authApi';
import { Database } from '../database/database';
import { StoredValue } from '../database/keyValues';
import { DEVICE_MIGRATIONS } from '../database/migrations';
import type { Sqlite } from '../platform/sqlite';
import type { SignOutReason } from './sessionState';

export interface StoredSession {
  /** Identifies this installation. */
  deviceId: string;
  identity: Identity | null;
  signOutReason: SignOutReason | null;
  /** The workspace that may hold patient data. It is cleared only once that data is erased. */
  cachedWorkspaceName: string | null;
  /** When each workspace that still holds confirmed work was erased, in epoch milliseconds. */
  eraseTimesByWorkspace: Record<string, number>;
}

const storedSession = new StoredValue<StoredSession>('session', {
  deviceId: '',
  identity: null,
  signOutReason: null,
  cachedWorkspaceName: null,
  eraseTimesByWorkspace: {},
});

/**
 * Keeps the session in SQLite, not in the keychain. The app therefore opens offline and while the
 * keychain is locked, and a reinstall, which the keychain can outlive, starts signed out.
 */
export class SessionStorage {
  private constructor(
    readonly database: Database,
    public value: StoredSession,
  ) {}

  static async open(sqlite: Sqlite): Promise<SessionStorage> {
    const database = await Database.open(sqlite, 'device', DEVICE_MIGRATIONS);
    try {
      const value = await database.read(reader => storedSession.read(reader));
      const storage = new SessionStorage(database, value);
      if (!value.deviceId) {
        await storage.update({ deviceId: generateUuid() });
      }
      return storage;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  async update(fields: Partial<StoredSession>): Promise<void> {
    this.value = await this.database.write(transaction =>
      storedSession.update(transaction, fields),
    );
  }
}
