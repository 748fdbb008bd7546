import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { AppLockController, type AppLockState } from '../../services/appLock/appLockController';
import { useAppSelector, useServices } from '../../store/hooks';
import { useTheme } from '../../styles/theme';
import { LockCover, LockCoverContext } from '../common/LockCover';
import { LockScreen } from './LockScreen';

const AppLockContext = createContext<AppLockController | null>(null);

export function useAppLock(): AppLockState & { setTimeoutMin(timeoutMin: number | null): void } {
  const controller = useContext(AppLockContext);
  if (!controller) {
    throw new Error('useAppLock requires an AppLockProvider ancestor.');
  }
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  return { ...state, setTimeoutMin: timeoutMin => controller.setTimeoutMin(timeoutMin) };
}

/** Covers `children` while a signed-in app is locked. Sync carries on underneath. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { platform, clock } = useServices();
  const [controller] = useState(() => new AppLockController(platform, clock));
  const { status } = useSyncExternalStore(controller.subscribe, controller.getState);
  const sessionStatus = useAppSelector(state => state.session.status);
  const isSignedIn = sessionStatus === 'signedIn';
  const isLocked = isSignedIn && status === 'locked';

  const requestUnlock = useCallback(
    () => controller.requestUnlock({ title: t('appLock.prompt'), cancelLabel: t('common.cancel') }),
    [controller, t],
  );

  useEffect(() => {
    // iOS is `inactive` under a system prompt, which is neither leaving nor returning.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        controller.enterBackground();
      } else if (appState === 'active') {
        void controller.enterForeground();
      }
    });
    // iOS also launches the app in the background, for a sync.
    if (AppState.currentState !== 'background') {
      void controller.enterForeground();
    }
    return () => subscription.remove();
  }, [controller]);

  useEffect(() => {
    if (sessionStatus === 'signedOut' && status !== 'undecided') {
      controller.reset();
    }
  }, [controller, sessionStatus, status]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      void requestUnlock();
    }
  }, [isLocked, requestUnlock]);

  const cover =
    isSignedIn && status !== 'unlocked' ? (
      <View style={[styles.cover, { backgroundColor: colors.header }]}>
        {isLocked && <LockScreen onUnlock={requestUnlock} />}
      </View>
    ) : null;

  return (
    <AppLockContext value={controller}>
      <LockCoverContext value={cover}>
        <LockCover>{children}</LockCover>
      </LockCoverContext>
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
});
