import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import type { CivilDate } from '../../domain/civilDates';
import { canReceiveVisits, type ScheduleCell } from '../../domain/teamSchedule';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScheduleRow } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { HandOverButton } from '../HandOver/HandOverButton';
import { listPlannedVisits } from '../HandOver/handOverScope';
import { CellVisits } from './CellVisits';
import { DayCell } from './DayCell';
import { NewAppointmentButton } from './NewAppointmentButton';
import type { DragControls } from './useVisitDrag';

interface Props {
  row: ScheduleRow;
  name: string;
  /** The visible width of the grid, which the heading does not exceed. */
  headingWidth: number;
  /** The grid's horizontal scroll offset, which keeps the heading in view. */
  headingOffset: Animated.Value;
  /** Lists the visits inside the cells. */
  isWide: boolean;
  selectedDate: CivilDate | undefined;
  dropTargetDate: CivilDate | undefined;
  draggedVisitId: string | undefined;
  controls: DragControls;
  onSelect(cell: ScheduleCell): void;
  onOpenVisit(visitId: string): void;
}

export const PractitionerRow = memo(function PractitionerRowContent(props: Props): ReactNode {
  const { row, name, isWide, selectedDate, controls } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const todayVisits = row.days.find(day => day.date === today)?.visits ?? [];
  const count = todayVisits.filter(visit => visit.status !== 'cancelled').length;
  const doneCount = todayVisits.filter(visit => visit.status === 'done').length;
  const selectedDay = row.days.find(day => day.date === selectedDate);
  const { active, accessEndDate } = row.practitioner;
  // A series keeps planning visits for a locum after her access ends, and she never sees them.
  const hasVisitsAfterAccess = row.days.some(
    day => !canReceiveVisits(row.practitioner, day.date) && listPlannedVisits(day).length > 0,
  );

  return (
    <View>
      <Animated.View
        style={{ transform: [{ translateX: props.headingOffset }], width: props.headingWidth }}
      >
        <View style={[styles.heading, isWide && styles.wideHeading]}>
          <AppText variant={isWide ? 'heading' : 'bodyStrong'} style={styles.name}>
            {name}
          </AppText>
          {!active && (
            <AppText variant="captionStrong" color="danger">
              {t('team.inactive')}
            </AppText>
          )}
          {count > 0 && (
            <AppText variant="caption" color="textMuted">
              {t('team.progress', { doneCount, count })}
            </AppText>
          )}
          {isWide && selectedDay && (
            <>
              <NewAppointmentButton practitioner={row.practitioner} date={selectedDay.date} />
              <HandOverButton practitioner={row.practitioner} day={selectedDay} />
            </>
          )}
        </View>
        {active && accessEndDate && hasVisitsAfterAccess ? (
          <AppText variant="captionStrong" color="danger" style={styles.warning}>
            {t('team.visitsAfterAccess', { date: formatDate(accessEndDate, 'dayAndMonth') })}
          </AppText>
        ) : null}
      </Animated.View>
      <View
        ref={view => controls.surface.setRow(row.id, view)}
        collapsable={false}
        style={styles.days}
      >
        {row.days.map(day => (
          <View key={day.date} style={styles.day}>
            <DayCell
              day={day}
              practitionerName={name}
              isSelected={day === selectedDay}
              isDropTarget={day.date === props.dropTargetDate}
              isWide={isWide}
              onSelect={props.onSelect}
            />
            {isWide && (
              <CellVisits
                visits={day.visits}
                isExpanded={isExpanded}
                controls={controls}
                draggedVisitId={props.draggedVisitId}
                onChangeExpanded={setIsExpanded}
                onOpenVisit={props.onOpenVisit}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  wideHeading: { minHeight: sizes.touchTarget + spacing.lg, paddingBottom: spacing.sm },
  name: { flex: 1 },
  warning: { paddingBottom: spacing.xs, paddingHorizontal: spacing.xs },
  days: { flexDirection: 'row' },
  day: { flex: 1, minWidth: 0 },
});
