import { faArrowsUpDownLeftRight } from '@fortawesome/free-solid-svg-icons/faArrowsUpDownLeftRight';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import { VisitRow } from '../../components/visits/VisitRow';
import type { Practitioner } from '../../domain/entities';
import { getVisitPermissionError } from '../../domain/visitPermissions';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import type { RoundItem } from '../../store/queries/roundQueries';
import {
  type Schedule,
  type ScheduleDay,
  type ScheduleVisit,
  useGetCellItemsQuery,
} from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { HandOverButton } from '../HandOver/HandOverButton';
import { DraggableVisit, ignoreLongPress } from './DraggableVisit';
import { MoveVisitSheet } from './MoveVisitSheet';
import { NewAppointmentButton } from './NewAppointmentButton';
import { useRowNames } from './useRowNames';
import type { DragControls } from './useVisitDrag';

interface Props {
  schedule: Schedule;
  practitioner: Practitioner;
  day: ScheduleDay;
  controls: DragControls;
  draggedVisitId: string | undefined;
  onOpenVisit(visitId: string): void;
}

/** The visits of the selected cell, under the grid of a phone. */
export const DayVisitList = memo(function DayVisitListContent(props: Props): ReactNode {
  const { schedule, practitioner, day, controls } = props;
  const { practitionerId, date } = day;
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const member = useMembership();
  const today = useToday();
  const getRowName = useRowNames(schedule);
  const isFocused = useIsFocused();
  const { data: items = [] } = useGetCellItemsQuery(
    { practitionerId, date, today },
    { skip: !isFocused },
  );
  const [movedVisit, setMovedVisit] = useState<ScheduleVisit | null>(null);
  const canEditDay = member.practitioner.canPlan || practitionerId === member.practitioner.id;
  const isMovable = ({ visit }: RoundItem): boolean =>
    getVisitPermissionError('move', visit, member, today) === null;

  function renderMoveButton(item: RoundItem): ReactNode {
    return isMovable(item) ? (
      <IconButton
        icon={faArrowsUpDownLeftRight}
        iconSize={18}
        label={t('team.move.button', { name: formatPatientName(item.patient) })}
        onPress={() => setMovedVisit({ ...item.visit, patient: item.patient })}
      />
    ) : (
      <View style={styles.lock}>
        <Icon icon={faLock} color="outline" size={14} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.fill}>
          {`${getRowName(practitioner)} · ${formatDayInSentence(date)}`}
        </AppText>
        <HandOverButton practitioner={practitioner} day={day} />
      </View>
      {(day.visits.length === 0 || items.some(isMovable)) && (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t(day.visits.length === 0 ? 'team.emptyDay' : 'team.dragHint')}
        </AppText>
      )}
      {items.map(item => (
        <View key={item.id} style={[styles.row, canEditDay && styles.rowWithButton]}>
          <View style={styles.fill}>
            <DraggableVisit
              visitId={item.id}
              controls={controls}
              isDragged={item.id === props.draggedVisitId}
            >
              <VisitRow item={item} onPress={props.onOpenVisit} onLongPress={ignoreLongPress} />
            </DraggableVisit>
          </View>
          {canEditDay && renderMoveButton(item)}
        </View>
      ))}
      <NewAppointmentButton practitioner={practitioner} date={date} />
      {movedVisit && (
        <MoveVisitSheet
          visit={movedVisit}
          schedule={schedule}
          onClose={() => setMovedVisit(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  hint: { paddingHorizontal: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row' },
  rowWithButton: { marginRight: -spacing.md },
  lock: { alignItems: 'center', width: sizes.touchTarget },
});
