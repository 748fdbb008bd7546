import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import type { ScheduleCell } from '../../domain/teamSchedule';
import { getDisplayedStatus } from '../../domain/visitStatus';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScheduleDay } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';

export const CELL_GAP = 3;

interface Props {
  day: ScheduleDay;
  practitionerName: string;
  isSelected: boolean;
  isDropTarget: boolean;
  /** A wide row is tall and scrolls far from the top, so each of its cells names its day. */
  isWide: boolean;
  onSelect(cell: ScheduleCell): void;
}

/** One day's visit count, the times of its first and last visit, and how many were missed. */
export const DayCell = memo(function DayCellContent({
  day,
  practitionerName,
  isSelected,
  isDropTarget,
  isWide,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayInSentence, formatRelativeDate } = useFormatters();
  const { practitionerId, date } = day;
  const times = day.visits
    .filter(visit => visit.status !== 'cancelled')
    .map(visit => visit.time)
    .sort();
  const count = times.length;
  const today = useToday();
  const missedCount = day.visits.filter(
    visit => getDisplayedStatus(visit, today) === 'missed',
  ).length;
  const outerTimes = [...new Set([times[0], times.at(-1)])];
  const description =
    count === 0
      ? [t('team.noVisits')]
      : [
          t('team.visitCount', { count }),
          count > 1
            ? t('team.timeRange', { startTime: times[0], endTime: times.at(-1) })
            : times[0],
        ];
  if (missedCount > 0) {
    description.push(t('round.missedVisits', { count: missedCount }));
  }
  const isFilled = isSelected && !isDropTarget;
  const detailColor = isFilled ? 'onPrimary' : 'textMuted';

  return (
    <Touchable
      aria-label={[practitionerName, formatDayInSentence(date), ...description].join(', ')}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect({ practitionerId, date })}
      style={[styles.touchTarget, !isWide && styles.stretched]}
    >
      <View
        style={[
          styles.cell,
          isWide && styles.wideCell,
          count === 0
            ? [styles.empty, { borderColor: colors.border }]
            : { backgroundColor: colors.primaryFill },
          isFilled && { backgroundColor: colors.primary, borderColor: colors.primary },
          isDropTarget && [
            styles.dropTarget,
            { backgroundColor: colors.colleagueFill, borderColor: colors.colleague },
          ],
        ]}
      >
        {isWide && (
          <AppText variant="captionStrong" color={isFilled ? 'onPrimary' : 'primary'} isCentered>
            {formatRelativeDate(date)}
          </AppText>
        )}
        {count > 0 && (
          <AppText variant="heading" color={isFilled ? 'onPrimary' : 'text'}>
            {count}
          </AppText>
        )}
        <AppText variant="caption" color={detailColor} isCentered style={styles.detail}>
          {count > 0 ? outerTimes.join(isWide ? ' – ' : '\n') : t('team.off')}
        </AppText>
        {missedCount > 0 && (
          <View style={[styles.missed, { backgroundColor: colors.dangerFill }]}>
            <Icon icon={faXmark} color="danger" size={10} />
            <AppText variant="captionStrong" color="danger" style={styles.detail}>
              {missedCount}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchTarget: { paddingHorizontal: CELL_GAP / 2 },
  stretched: { flexGrow: 1 },
  cell: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radii.control,
    borderWidth: 1.5,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget + spacing.sm,
    paddingVertical: 2,
  },
  wideCell: { minHeight: sizes.touchTarget + spacing.xl },
  empty: { borderStyle: 'dashed' },
  dropTarget: { borderStyle: 'solid', transform: [{ scale: 1.03 }] },
  missed: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 2,
    marginVertical: 2,
    paddingHorizontal: spacing.xs,
  },
  detail: { fontSize: 12, lineHeight: 15 },
});
