import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { AppText, Card } from '../../components/common';
import { formatColleagueName, formatPatientName } from '../../components/visits/names';
import { OverlapWarning } from '../../components/visits/OverlapWarning';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schedule } from '../../store/queries/teamQueries';
import { useTheme } from '../../styles/theme';
import { shadows, spacing } from '../../styles/tokens';
import type { Frame } from './dragGeometry';
import type { ActiveDrag, Pointer } from './useVisitDrag';

const WIDTH = 260;
/** The preview floats this far from the finger, so that neither hides the target cell. */
const FINGER_CLEARANCE = 44;
/** Closer to the top than this, the preview goes under the finger. */
const MIN_SPACE_ABOVE = 150;

interface Props extends ActiveDrag {
  viewport: Frame;
  schedule: Schedule;
  pointer: SharedValue<Pointer>;
}

/** The dragged visit, which follows the finger on the UI thread and names its destination. */
export function DragPreview({ visit, target, viewport, schedule, pointer }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayInSentence } = useFormatters();
  const positionStyle = useAnimatedStyle(() => {
    const x = pointer.get().x - viewport.x - WIDTH / 2;
    const y = pointer.get().y - viewport.y;
    const isAbove = y >= MIN_SPACE_ABOVE;
    return {
      transform: [
        { translateX: Math.min(Math.max(x, spacing.sm), viewport.width - WIDTH - spacing.sm) },
        { translateY: isAbove ? y - FINGER_CLEARANCE : y + FINGER_CLEARANCE },
        { translateY: isAbove ? '-100%' : '0%' },
        { rotate: '-2deg' },
      ],
    };
  });
  const assignee = schedule.rows.find(row => row.id === target?.practitionerId)?.practitioner;
  const { id: visitId, time, durationMin } = visit;

  return (
    <Animated.View testID="drag-preview" style={[styles.preview, positionStyle]}>
      <Card style={[styles.card, { borderColor: colors.accent }]}>
        <AppText variant="bodyStrong">{`${time} · ${formatPatientName(visit.patient)}`}</AppText>
        <AppText variant="captionStrong" color={target ? 'primary' : 'textMuted'}>
          {target && assignee
            ? `${formatColleagueName(assignee.displayName)} · ${formatDayInSentence(target.date)}`
            : t('team.dropHint')}
        </AppText>
        {target && <OverlapWarning slot={{ ...target, visitId, time, durationMin }} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0, width: WIDTH },
  card: { ...shadows.floating, borderWidth: 1.5, gap: spacing.xs, padding: spacing.md },
});
