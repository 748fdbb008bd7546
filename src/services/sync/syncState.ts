import type { Instant } from '../../domain/civilDates';

export interface SyncState {
  isSyncing: boolean;
  /** Whether the last pull reached its last page, since the app started or resumed. */
  isCaughtUp: boolean;
  isFirstSyncComplete: boolean;
  /** The pending changes, plus the pending items of the upload queues. */
  pendingCount: number;
  /** The changes that were refused, or lost in a server restore, and await the user's decision. */
  reviewCount: number;
  lastSyncedAt: Instant | null;
  /** Set while the server cannot be reached. */
  offlineSince: Instant | null;
  /** Set when the last sync failed for another reason, such as `timeout` or `storage_full`. */
  errorCode: string | null;
  isClockWrong: boolean;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isSyncing: false,
  isCaughtUp: false,
  isFirstSyncComplete: false,
  pendingCount: 0,
  reviewCount: 0,
  lastSyncedAt: null,
  offlineSince: null,
  errorCode: null,
  isClockWrong: false,
  clockOffsetMs: 0,
};

export type SyncBannerType = 'offline' | 'error' | 'pending' | 'syncing' | 'synced';

export function getSyncBannerType(state: SyncState): SyncBannerType {
  if (state.offlineSince) {
    return 'offline';
  }
  if (state.errorCode) {
    return 'error';
  }
  if (state.pendingCount > 0) {
    return 'pending';
  }
  return state.isCaughtUp ? 'synced' : 'syncing';
}
