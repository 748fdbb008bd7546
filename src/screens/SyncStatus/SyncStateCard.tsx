import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, type IconDefinition } from '../../components/common';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useFormatters } from '../../i18n/useFormatters';
import {
  getSyncBannerType,
  type SyncBannerType,
  type SyncState,
} from '../../services/sync/syncState';
import { type Tone, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

const APPEARANCES: Record<SyncBannerType, { icon: IconDefinition; tone: Tone }> = {
  synced: { icon: faCircleCheck, tone: 'success' },
  syncing: { icon: faArrowsRotate, tone: 'primary' },
  pending: { icon: faCloudArrowUp, tone: 'primary' },
  offline: { icon: faTowerBroadcast, tone: 'primary' },
  error: { icon: faTriangleExclamation, tone: 'danger' },
};

export function SyncStateCard({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRecentTime, formatRelativeDateTime } = useFormatters();
  const { errorCode, lastSyncedAt, offlineSince, reviewCount } = state;
  const type = getSyncBannerType(state);
  const { icon, tone } = APPEARANCES[type];

  function getExplanation(): string {
    if (type === 'error' && errorCode === 'storage_full') {
      return getErrorMessage(errorCode);
    }
    if (type === 'error') {
      // An unexpected error arose on the device.
      const cause = errorCode === 'unexpected' ? '' : `${t('syncStatus.state.serverFailed')} `;
      return cause + t('syncStatus.state.retrying');
    }
    return type === 'synced' && reviewCount === 0
      ? t('syncStatus.state.savedOnServer')
      : t('syncStatus.state.savedOnDevice');
  }

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Fill`] }]}>
        <Icon icon={icon} color={tone} size={22} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">
          {t(`syncStatus.state.${type}`, {
            time: offlineSince ? formatRecentTime(offlineSince) : '',
          })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {getExplanation()}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {lastSyncedAt
            ? t('syncStatus.state.lastSynced', { time: formatRelativeDateTime(lastSyncedAt) })
            : t('syncStatus.state.neverSynced')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 48,
    justifyContent: 'center',
    width: 48,
  },
  text: { flex: 1, gap: spacing.xs / 2 },
});
