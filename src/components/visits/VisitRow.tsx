import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import type { RoundItem } from '../../store/queries/roundQueries';
import { useTheme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { AppText, StatusChip, Touchable } from '../common';
import { formatPatientName } from './names';
import { VisitTags } from './VisitTags';

interface Props {
  item: RoundItem;
  /** Marks the visit that the detail pane shows. */
  isSelected?: boolean;
  onPress(visitId: string): void;
  onLongPress?(): void;
}

export const VisitRow = memo(function VisitRowContent({
  item,
  isSelected = false,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const { visit, careItems } = item;
  return (
    <Touchable
      testID="visit-row"
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress}
      style={[
        styles.row,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      <View style={styles.schedule}>
        <AppText variant="bodyStrong">{visit.time}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatDuration(visit.durationMin)}
        </AppText>
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.name}>
            {formatPatientName(item.patient)}
          </AppText>
          <StatusChip status={item.displayedStatus} />
        </View>
        {careItems.length > 0 && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {careItems.map(careItem => careItem.label).join(', ')}
          </AppText>
        )}
        <VisitTags item={item} variant="row" />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...shadows.card,
    borderRadius: radii.card,
    borderWidth: 2,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
  },
  schedule: { gap: spacing.xs, minWidth: 44 },
  details: { flex: 1, gap: 2 },
  titleRow: {
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  // The chip wraps under the name once a large font leaves the name less than this width.
  name: { flexBasis: 120, flexGrow: 1 },
});
