import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Member } from '../domain/entities';
import type { Action } from '../services/actions/action';
import type { Services } from '../services/services';
import type { SessionState } from '../services/session/sessionState';
import type { SyncState } from '../services/sync/syncState';
import type { AppDispatch, RootState } from './store';
import { selectSyncBanner, type SyncBanner } from './syncSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, services) => services), [dispatch]);
}

export function useSession(): SessionState {
  return useAppSelector(state => state.session);
}

/** Selects a field that is set while signed in. It keeps its last value until the unmount. */
export function useSignedInField<Field extends 'member' | 'today'>(
  field: Field,
): NonNullable<SessionState[Field]> {
  const value = useAppSelector(
    state => state.session[field],
    (previous, next) => next === null || previous === next,
  );
  if (!value) {
    throw new Error(`session.${field} is set only while the status is signedIn.`);
  }
  return value;
}

/** Returns the signed-in practitioner and her practice. For signed-in screens only. */
export function useMembership(): Member {
  return useSignedInField('member');
}

export function useSyncState(): SyncState {
  return useAppSelector(state => state.sync);
}

/** Unlike `useSyncState`, this does not render again for a sync that changes nothing. */
export function useSyncBanner(): SyncBanner {
  return useAppSelector(selectSyncBanner);
}

/** Returns the "Sync now" function. It resolves when the sync has ended, whatever its outcome. */
export function useSyncNow(): () => Promise<void> {
  const { session } = useServices();
  return useCallback(async () => session.workspace?.engine.sync(), [session]);
}

export type RunAction = <Input, Result>(
  action: Action<Input, Result>,
  input: Input,
) => Promise<Result>;

/** Returns the function that saves. When it rejects, nothing was saved: keep the user's input. */
export function useRunAction(): RunAction {
  const { session } = useServices();
  return useCallback(
    async (action, input) => session.getWorkspace().runAction(action, input),
    [session],
  );
}
