import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeaderOverlap, Notice, useIsTwoPane } from '../../components/common';
import type { ScheduleCell } from '../../domain/teamSchedule';
import type { Schedule } from '../../store/queries/teamQueries';
import { sizes, spacing } from '../../styles/tokens';
import { HandOverCards } from '../HandOver/HandOverCards';
import { DayVisitList } from './DayVisitList';
import { DragPreview } from './DragPreview';
import { InviteColleagueCard } from './InviteColleagueCard';
import { ScheduleGrid } from './ScheduleGrid';
import { useVisitDrag } from './useVisitDrag';

interface Props {
  schedule: Schedule;
  selection: ScheduleCell | null;
  onSelect(cell: ScheduleCell): void;
}

export function ScheduleView({ schedule, selection, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsTwoPane();
  const { controls, activeDrag } = useVisitDrag(schedule, !isWide);
  const { surface } = controls;
  // The first row is the user's, and the first day is today unless she has changed the week.
  const row = schedule.rows.find(({ id }) => id === selection?.practitionerId) ?? schedule.rows[0]!;
  const day = row.days.find(({ date }) => date === selection?.date) ?? row.days[0]!;

  const openVisit = useCallback(
    (visitId: string) => navigation.navigate('VisitDetail', { visitId }),
    [navigation],
  );

  return (
    <View ref={surface.viewport} collapsable={false} style={styles.fill}>
      <ScrollView
        ref={surface.verticalScroll}
        onScroll={surface.handleVerticalScroll}
        scrollEventThrottle={16}
        // Pulling past the top would separate the band behind the grid from the header.
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <HeaderOverlap>
          <View style={styles.sections}>
            {schedule.isMissingRepeatingVisits && (
              <Notice tone="warning" message={t('team.missingRepeatingVisits')} />
            )}
            {isWide && <HandOverCards />}
            <ScheduleGrid
              schedule={schedule}
              isWide={isWide}
              selectedCell={day}
              controls={controls}
              activeDrag={activeDrag}
              onSelect={onSelect}
              onOpenVisit={openVisit}
            />
            {!isWide && (
              <>
                <HandOverCards />
                <DayVisitList
                  // A new list for each cell never shows the visits of the previous one.
                  key={`${day.practitionerId}/${day.date}`}
                  schedule={schedule}
                  practitioner={row.practitioner}
                  day={day}
                  controls={controls}
                  draggedVisitId={activeDrag?.visit.id}
                  onOpenVisit={openVisit}
                />
              </>
            )}
            <InviteColleagueCard />
          </View>
        </HeaderOverlap>
      </ScrollView>
      {activeDrag?.viewport && (
        <DragPreview
          {...activeDrag}
          viewport={activeDrag.viewport}
          schedule={schedule}
          pointer={controls.pointer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The last row can scroll clear of a toast.
  content: { paddingBottom: sizes.floatingButtonClearance },
  sections: { gap: spacing.sm },
});
