import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';
import type { ServerClock } from './serverClock';

/** What one push or pull works with. */
export interface SyncContext {
  api: ApiClient;
  database: Database;
  serverClock: ServerClock;
  deviceId: string;
  practitionerId: string;
  signal: AbortSignal;
}
