import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  DetailPlaceholder,
  FloatingButton,
  Screen,
  TwoPaneLayout,
  useIsTwoPane,
} from '../../components/common';
import type { CivilDate } from '../../domain/civilDates';
import type { DayPeriod } from '../../domain/visitSchedule';
import type { TabScreenProps } from '../../routes/types';
import { useRound } from '../../store/useRound';
import { useToday } from '../../store/useToday';
import { VisitDetailView } from '../Visit/VisitDetailView';
import { RoundHeader } from './RoundHeader';
import { getCurrentPeriod, getRoundLayout } from './roundLayout';
import { RoundList } from './RoundList';
import { RoundPlaceholder } from './RoundPlaceholder';

/** In a shorter window, a floating button would cover Start or Complete. */
const FLOATING_BUTTON_MIN_WINDOW_HEIGHT = 800;

/** What the user chose. A null field follows the calendar or the round's progress. */
interface Selection {
  date: CivilDate | null;
  period: DayPeriod | null;
  visitId: string | null;
}

export function RoundScreen({ navigation }: TabScreenProps<'Round'>): ReactNode {
  const today = useToday();
  // The key keeps last night's selection from opening the evening round in the morning.
  return <RoundView key={today} today={today} navigation={navigation} />;
}

interface RoundViewProps extends Pick<TabScreenProps<'Round'>, 'navigation'> {
  today: CivilDate;
}

function RoundView({ today, navigation }: RoundViewProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isTwoPane = useIsTwoPane();
  const [selection, setSelection] = useState<Selection>({
    date: null,
    period: null,
    visitId: null,
  });
  const date = selection.date ?? today;
  const roundResult = useRound(date);
  const { round, availability } = roundResult;
  const items = availability === 'ready' ? round?.items : undefined;
  const layout = useMemo(
    () => getRoundLayout(items ?? [], selection.period),
    [items, selection.period],
  );
  const detailVisitId = selection.visitId ?? (layout.startedItems[0] ?? layout.plannedItems[0])?.id;

  const openVisit = useCallback(
    (visitId: string) =>
      isTwoPane
        ? setSelection(current => ({ ...current, visitId }))
        : navigation.navigate('VisitDetail', { visitId }),
    [isTwoPane, navigation],
  );

  // The detail pane returns to the current visit, so that no photo goes to another patient.
  const clearSelectedVisit = useCallback(
    () => setSelection(current => (current.visitId ? { ...current, visitId: null } : current)),
    [],
  );

  function choosePeriod(period: DayPeriod): void {
    // Going back to the period under way lets the list follow the round's progress again.
    const isCurrentPeriod = period === getCurrentPeriod(items ?? []);
    setSelection({ ...selection, period: isCurrentPeriod ? null : period, visitId: null });
  }

  const addAppointment = (): void => navigation.navigate('NewAppointment', { date });
  const hasFloatingButton = !items?.length || height >= FLOATING_BUTTON_MIN_WINDOW_HEIGHT;

  const list = (
    <Screen
      isScrollable={false}
      header={
        <RoundHeader
          date={date}
          onChange={newDate =>
            setSelection({ date: newDate === today ? null : newDate, period: null, visitId: null })
          }
        />
      }
    >
      {round && items?.length ? (
        <RoundList
          key={date}
          round={round}
          layout={layout}
          isToday={date === today}
          selectedVisitId={isTwoPane ? detailVisitId : undefined}
          onChangePeriod={choosePeriod}
          onStep={clearSelectedVisit}
          onAddAppointment={hasFloatingButton ? undefined : addAppointment}
          onOpenVisit={openVisit}
        />
      ) : (
        <RoundPlaceholder {...roundResult} onOpenVisit={openVisit} />
      )}
      {hasFloatingButton && (
        <FloatingButton label={t('round.newAppointment')} onPress={addAppointment} />
      )}
    </Screen>
  );

  const detail = detailVisitId ? (
    <VisitDetailView visitId={detailVisitId} />
  ) : (
    <DetailPlaceholder
      title={t('visit.title')}
      prompt={t('round.noSelection')}
      isListEmpty={!items?.length}
    />
  );

  return <TwoPaneLayout list={list} detail={detail} />;
}
