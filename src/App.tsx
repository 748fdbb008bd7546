import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppLockProvider } from './components/appLock/AppLockProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { PlatformContext } from './components/PlatformContext';
import { i18n, selectLanguage } from './i18n/i18n';
import { SessionNavigator } from './routes/SessionNavigator';
import type { Platform } from './services/platform/platform';
import { getServices } from './services/services';
import { useAppSelector, useServices } from './store/hooks';
import { connectStore, createStore } from './store/store';
import { useAppLifecycle } from './store/useAppLifecycle';
import { ThemeContext, useSystemTheme } from './styles/theme';

export function App({ platform }: { platform: Platform }): ReactNode {
  const theme = useSystemTheme();
  const [store] = useState(() => {
    void i18n.changeLanguage(selectLanguage(platform.deviceInfo.languageTags));
    return createStore(getServices(platform));
  });
  // Android unmounts the app when it recreates the activity, while the services live on.
  useEffect(() => connectStore(store, getServices(platform)), [platform, store]);
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="light-content" />
            <ThemeContext value={theme}>
              <AppLockProvider>
                <AppContent />
              </AppLockProvider>
            </ThemeContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </PlatformContext>
  );
}

function AppContent(): ReactNode {
  useAppLifecycle();
  const { platform } = useServices();
  const isLoading = useAppSelector(state => state.session.status === 'loading');

  useEffect(() => {
    if (!isLoading) {
      void platform.display.hideLaunchScreen();
    }
  }, [isLoading, platform]);

  return (
    <ErrorBoundary
      renderFallback={(error, retry) => <FailureScreen error={error} onRetry={retry} />}
    >
      <SessionNavigator />
    </ErrorBoundary>
  );
}
