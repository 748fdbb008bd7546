import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, STATUS_TONES, Touchable } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import { getDisplayedStatus, isOpenStatus } from '../../domain/visitStatus';
import type { ScheduleVisit } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { CELL_GAP } from './DayCell';
import { DraggableVisit, ignoreLongPress } from './DraggableVisit';
import type { DragControls } from './useVisitDrag';

const PREVIEW_COUNT = 3;

const STATUS_ICONS = {
  planned: null,
  inProgress: faPlay,
  done: faCheck,
  missed: faXmark,
  cancelled: faXmark,
};

interface Props {
  visits: readonly ScheduleVisit[];
  isExpanded: boolean;
  controls: DragControls;
  draggedVisitId: string | undefined;
  onChangeExpanded(isExpanded: boolean): void;
  onOpenVisit(visitId: string): void;
}

/** The visits inside a tablet's cell: the next few, or all of them. */
export const CellVisits = memo(function CellVisitsContent(props: Props): ReactNode {
  const { visits, isExpanded, controls, draggedVisitId, onChangeExpanded, onOpenVisit } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const nextIndex = visits.findIndex(visit => isOpenStatus(visit.status));
  const startIndex = Math.max(0, Math.min(nextIndex, visits.length - PREVIEW_COUNT));
  const shownVisits = isExpanded ? visits : visits.slice(startIndex, startIndex + PREVIEW_COUNT);

  function renderVisit(visit: ScheduleVisit): ReactNode {
    const status = getDisplayedStatus(visit, today);
    const tone = STATUS_TONES[status];
    const icon = STATUS_ICONS[status];
    const name = formatPatientName(visit.patient);
    return (
      <Touchable
        testID="cell-visit"
        aria-label={`${visit.time} ${name}, ${t(`common.status.${status}`)}`}
        onPress={() => onOpenVisit(visit.id)}
        onLongPress={ignoreLongPress}
        style={[
          styles.visit,
          { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] },
        ]}
      >
        <View style={styles.timeRow}>
          <AppText variant="captionStrong" color={tone}>
            {visit.time}
          </AppText>
          {icon && <Icon icon={icon} color={tone} size={12} />}
        </View>
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          style={status === 'cancelled' && styles.cancelled}
        >
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.list}>
      {shownVisits.map(visit => (
        <DraggableVisit
          key={visit.id}
          visitId={visit.id}
          controls={controls}
          isDragged={visit.id === draggedVisitId}
        >
          {renderVisit(visit)}
        </DraggableVisit>
      ))}
      {visits.length > PREVIEW_COUNT && (
        <Button
          variant="text"
          label={
            isExpanded
              ? t('team.showLess')
              : t('team.showMore', { count: visits.length - PREVIEW_COUNT })
          }
          onPress={() => onChangeExpanded(!isExpanded)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: CELL_GAP, paddingHorizontal: CELL_GAP / 2, paddingTop: CELL_GAP },
  visit: {
    borderLeftWidth: 3,
    borderRadius: radii.chip,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  timeRow: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  cancelled: { textDecorationLine: 'line-through' },
});
