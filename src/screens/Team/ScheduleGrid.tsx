import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Card } from '../../components/common';
import type { ScheduleCell } from '../../domain/teamSchedule';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schedule } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { useFontScale } from '../../styles/useFontScale';
import { PractitionerRow } from './PractitionerRow';
import { useRowNames } from './useRowNames';
import type { ActiveDrag, DragControls } from './useVisitDrag';

interface Props {
  schedule: Schedule;
  isWide: boolean;
  selectedCell: ScheduleCell;
  controls: DragControls;
  activeDrag: ActiveDrag | null;
  onSelect(cell: ScheduleCell): void;
  onOpenVisit(visitId: string): void;
}

function getDateInRow(cell: ScheduleCell | null | undefined, rowId: string): string | undefined {
  return cell?.practitionerId === rowId ? cell.date : undefined;
}

/** Practitioners against days. It scrolls sideways where a cell would be too small to press. */
export function ScheduleGrid(props: Props): ReactNode {
  const { schedule, isWide, selectedCell, controls, activeDrag } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const getRowName = useRowNames(schedule);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const insets = useSafeAreaInsets();
  const visibleWidth = width - insets.left - insets.right - 2 * (spacing.lg + spacing.sm);
  const minCellWidth = sizes.touchTarget * Math.max(fontScale, 1);
  const gridWidth = Math.max(visibleWidth, minCellWidth * schedule.dates.length);
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        listener: controls.surface.handleHorizontalScroll,
        useNativeDriver: true,
      }),
    [controls, scrollX],
  );

  return (
    <Card style={styles.card}>
      <Animated.ScrollView
        ref={controls.surface.horizontalScroll}
        testID="schedule-grid"
        horizontal
        scrollEnabled={gridWidth > visibleWidth}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        <View style={[styles.grid, { width: gridWidth }]}>
          {!isWide && (
            <View aria-hidden style={styles.dates}>
              {schedule.dates.map(date => (
                <AppText
                  key={date}
                  variant="captionStrong"
                  color={date === today ? 'primary' : 'textMuted'}
                  isCentered
                  style={styles.date}
                >
                  {date === today
                    ? t('team.todayColumn')
                    : `${capitalize(formatDate(date, 'weekday')).replace('.', '')} ${formatDate(date, 'dayOfMonth')}`}
                </AppText>
              ))}
            </View>
          )}
          {schedule.rows.map(row => (
            <PractitionerRow
              key={row.id}
              row={row}
              name={getRowName(row.practitioner)}
              headingWidth={visibleWidth}
              headingOffset={scrollX}
              isWide={isWide}
              selectedDate={getDateInRow(selectedCell, row.id)}
              dropTargetDate={getDateInRow(activeDrag?.target, row.id)}
              draggedVisitId={activeDrag?.visit.id}
              controls={controls}
              onSelect={props.onSelect}
              onOpenVisit={props.onOpenVisit}
            />
          ))}
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
  grid: { paddingBottom: spacing.md },
  dates: { flexDirection: 'row', paddingTop: spacing.md },
  date: { flex: 1, fontSize: 12 },
});
