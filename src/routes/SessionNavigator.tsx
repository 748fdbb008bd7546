import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { LoadingState, Screen, ToastProvider } from '../components/common';
import { FailureScreen } from '../components/FailureScreen';
import { RefusalToaster } from '../components/RefusalToaster';
import { useServices, useSession } from '../store/hooks';
import { useTheme } from '../styles/theme';
import { AuthNavigator } from './AuthNavigator';
import { RootNavigator } from './RootNavigator';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, surface: card, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, text, border },
    };
  }, [isDark, colors]);
}

/** Chooses the navigator that fits the session. */
export function SessionNavigator(): ReactNode {
  const { session } = useServices();
  const { status, errorCode, member } = useSession();
  const theme = useNavigationTheme();

  if (status === 'loading') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (status === 'failed') {
    return <FailureScreen error={errorCode} onRetry={() => session.start()} />;
  }
  return (
    // The key keeps one member's screens and toasts from outliving her session.
    <ToastProvider key={member?.practitioner.id}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        {status === 'signedIn' ? <RootNavigator /> : <AuthNavigator />}
      </NavigationContainer>
      {status === 'signedIn' && <RefusalToaster />}
    </ToastProvider>
  );
}
