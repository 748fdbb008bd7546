import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage, toKnownErrorCode } from '../../i18n/errorMessages';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconDefinition } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} color="accent" fill="surface" />
      <AppText role="heading" variant="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" isCentered style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} size="large" />
      {message ? (
        <AppText color="textMuted" isCentered style={styles.text}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const errorCode = toKnownErrorCode(error);
  const isOffline = errorCode === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? faTowerBroadcast : faTriangleExclamation}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={errorCode === 'unknown' ? t('common.loadFailed') : getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: { maxWidth: 360 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
