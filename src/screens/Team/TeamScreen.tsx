import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  TabHeader,
  Touchable,
} from '../../components/common';
import { addCivilDays } from '../../domain/civilDates';
import { type ScheduleCell, WEEK_DAY_COUNT } from '../../domain/teamSchedule';
import { useFormatters } from '../../i18n/useFormatters';
import type { TabScreenProps } from '../../routes/types';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { ScheduleView } from './ScheduleView';
import { useWeekSchedule } from './useWeekSchedule';

export function TeamScreen({ navigation }: TabScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [weekOffset, setWeekOffset] = useState(0);
  const [selection, setSelection] = useState<ScheduleCell | null>(null);
  const startDate = addCivilDays(useToday(), weekOffset * WEEK_DAY_COUNT);
  const endDate = addCivilDays(startDate, WEEK_DAY_COUNT - 1);
  const { schedule, error, isUnavailable, retry } = useWeekSchedule(startDate);

  const header = (
    <TabHeader title={t('team.title')}>
      <View style={styles.toolbar}>
        <IconButton
          icon={faChevronLeft}
          iconSize={16}
          color="onHeader"
          label={t('team.previousWeek')}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <AppText
          variant="bodyMedium"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          aria-live="polite"
          style={styles.range}
        >
          {`${formatDate(startDate, 'dayAndMonth')} – ${formatDate(endDate, 'dayAndMonth')}`}
        </AppText>
        <IconButton
          icon={faChevronRight}
          iconSize={16}
          color="onHeader"
          label={t('team.nextWeek')}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
        <View style={styles.spacer} />
        {weekOffset !== 0 && (
          <Touchable onPress={() => setWeekOffset(0)} style={styles.todayButton}>
            <AppText
              variant="bodyStrong"
              color="onHeader"
              maxFontSizeMultiplier={1.3}
              style={styles.todayLabel}
            >
              {t('common.today')}
            </AppText>
          </Touchable>
        )}
        <IconButton
          icon={faComments}
          color="onHeader"
          label={t('notesFeed.title')}
          onPress={() => navigation.navigate('NotesFeed')}
        />
      </View>
    </TabHeader>
  );

  function renderPlaceholder(): ReactNode {
    if (isUnavailable) {
      return (
        <EmptyState
          icon={faCloudArrowDown}
          title={t('team.unavailable')}
          message={t('round.unavailable.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  }

  return (
    <Screen header={header} isScrollable={!schedule}>
      {schedule ? (
        <ScheduleView schedule={schedule} selection={selection} onSelect={setSelection} />
      ) : (
        renderPlaceholder()
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -spacing.sm,
    marginLeft: -spacing.lg,
    marginRight: -spacing.sm,
    marginTop: -spacing.xs,
  },
  range: { flexShrink: 1, minWidth: 112, textAlign: 'center' },
  spacer: { flex: 1 },
  todayButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  todayLabel: { textDecorationLine: 'underline' },
});
