import { useEffect } from 'react';
import { AppState } from 'react-native';
import { syncInBackground } from '../services/services';
import { useServices } from './hooks';

/** Restores the session, and keeps it informed of whether the app is in the foreground. */
export function useAppLifecycle(): void {
  const { platform, session } = useServices();

  useEffect(() => {
    // iOS reports `inactive` under a system dialog, which is no reason to close the stream.
    const handleAppState = (state: string): void => session.setForeground(state !== 'background');
    const subscription = AppState.addEventListener('change', handleAppState);
    void session.start().then(() => handleAppState(AppState.currentState));
    // The user can deny background refresh. The app then syncs in the foreground only.
    platform.backgroundTasks.schedule(() => syncInBackground(platform)).catch(() => {});
    return () => {
      subscription.remove();
      session.setForeground(false);
    };
  }, [platform, session]);
}
