import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';
import type { ServerClock } from './serverClock';

/** What storing the server's records works with. */
export interface StorageContext {
  database: Database;
  serverClock: ServerClock;
  practitionerId: string;
}

/** What one push or pull works with. */
export interface SyncContext extends StorageContext {
  api: ApiClient;
  deviceId: string;
  signal: AbortSignal;
}
