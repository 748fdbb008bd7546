import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStaleQueries } from '../store/useStaleQueries';
import { spacing } from '../styles/tokens';
import { Notice } from './common/Notice';

/** Says that the screen shows an earlier result, because the database could not be read again. */
export function StaleDataNotice(): ReactNode {
  const { t } = useTranslation();
  const { hasStaleQuery, refetchQueries } = useStaleQueries();
  // Covered screens stay mounted, and each would announce the alert.
  const isFocused = useIsFocused();
  return (
    hasStaleQuery &&
    isFocused && (
      <View style={styles.container}>
        <Notice
          tone="danger"
          message={t('common.staleData')}
          action={{ label: t('common.retry'), onPress: refetchQueries }}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
