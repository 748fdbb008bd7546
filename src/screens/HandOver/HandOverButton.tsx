import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, useToast } from '../../components/common';
import type { Practitioner } from '../../domain/entities';
import { getVisitPermissionError } from '../../domain/visitPermissions';
import { useMembership } from '../../store/hooks';
import type { ScheduleDay } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import { useTheme } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { listPlannedVisits } from './handOverScope';
import { HandOverSheet } from './HandOverSheet';

interface Props {
  practitioner: Practitioner;
  day: ScheduleDay;
}

/** Shown for a day that has visits left to do. */
export function HandOverButton({ practitioner, day }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError } = useToast();
  const member = useMembership();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [visit] = day.date >= today ? listPlannedVisits(day) : [];
  const errorCode = visit && getVisitPermissionError('move', visit, member, today);
  return (
    <>
      {visit && (
        <Button
          variant="secondary"
          icon={faRightLeft}
          label={t('handOver.action')}
          onPress={() => (errorCode ? showError(errorCode) : setIsSheetOpen(true))}
          style={[styles.button, { backgroundColor: colors.surface }]}
        />
      )}
      {isSheetOpen && (
        <HandOverSheet
          source={practitioner}
          date={day.date}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, minHeight: sizes.touchTarget },
});
