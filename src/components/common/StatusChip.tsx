import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';

export const STATUS_TONES = {
  planned: 'neutral',
  inProgress: 'warning',
  done: 'success',
  missed: 'danger',
  cancelled: 'neutral',
} as const satisfies Record<string, Tone>;

export function StatusChip({ status }: { status: keyof typeof STATUS_TONES }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = STATUS_TONES[status];
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Fill`] }]}>
      <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {t(`common.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.chip, flexDirection: 'row', overflow: 'hidden' },
  edge: { width: spacing.xs },
  label: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
