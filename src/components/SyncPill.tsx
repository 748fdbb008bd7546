import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { useSyncBanner } from '../store/hooks';
import { useTheme } from '../styles/theme';
import { sizes, spacing } from '../styles/tokens';
import { AppText } from './common/AppText';
import { Icon } from './common/Icon';
import { Touchable } from './common/Touchable';

const ICONS = {
  synced: faCircleCheck,
  syncing: faArrowsRotate,
  pending: faCloudArrowUp,
  offline: faTowerBroadcast,
  error: faTriangleExclamation,
};

/** The sync banner of each tab's header. It opens Sync Status. */
export function SyncPill(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRecentTime } = useFormatters();
  const navigation = useNavigation();
  const { type, pendingCount, offlineSince } = useSyncBanner();

  const state = t(`syncPill.${type}`, {
    count: pendingCount,
    time: offlineSince && formatRecentTime(offlineSince),
  });
  const hasSuffix = pendingCount > 0 && type !== 'pending';
  const color = type === 'error' ? 'danger' : 'onHeader';
  return (
    <Touchable
      accessibilityHint={t('syncPill.hint')}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: type === 'error' ? colors.dangerFill : colors.headerFill },
        ]}
      >
        <Icon icon={ICONS[type]} color={color} size={14} />
        <AppText
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {hasSuffix ? `${state} · ${t('syncPill.pendingSuffix', { count: pendingCount })}` : state}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    marginLeft: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  pill: {
    alignItems: 'center',
    borderRadius: spacing.lg,
    flexDirection: 'row',
    gap: 6,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
