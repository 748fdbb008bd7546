import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getSyncBannerType,
  INITIAL_SYNC_STATE,
  type SyncBannerType,
  type SyncState,
} from '../services/sync/syncState';

export interface SyncBanner extends Pick<
  SyncState,
  'pendingCount' | 'reviewCount' | 'offlineSince'
> {
  type: SyncBannerType;
}

/** Mirrors `SyncEngine.state`. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    syncStateChanged: (_state, action: PayloadAction<SyncState>) => action.payload,
  },
  selectors: {
    selectSyncBanner: createSelector(
      [
        getSyncBannerType,
        (state: SyncState) => state.pendingCount,
        (state: SyncState) => state.reviewCount,
        (state: SyncState) => state.offlineSince,
      ],
      (type, pendingCount, reviewCount, offlineSince): SyncBanner => ({
        type,
        pendingCount,
        reviewCount,
        offlineSince,
      }),
    ),
  },
});

export const { syncStateChanged } = syncSlice.actions;
export const { selectSyncBanner } = syncSlice.selectors;
