import type { Instant } from '../../domain/civilDates';
import { StoredValue } from '../database/keyValues';
import type { ClockMeasurement } from './serverClock';

export interface SyncProgress {
  /** The `since` of the next pull. */
  cursor: string;
  checkpoint: string | null;
  isFirstSyncComplete: boolean;
  /** True from a 410 until the pull that follows it has reached its last page. */
  isRestoring: boolean;
  lastSyncedAt: Instant | null;
  offlineSince: Instant | null;
  clockMeasurement: ClockMeasurement | null;
}

export const storedSyncProgress = new StoredValue<SyncProgress>('syncProgress', {
  cursor: '0',
  checkpoint: null,
  isFirstSyncComplete: false,
  isRestoring: false,
  lastSyncedAt: null,
  offlineSince: null,
  clockMeasurement: null,
});
