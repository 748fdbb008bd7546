import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  EmptyState,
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
import { getRoundLayout } from './roundLayout';
import { RoundList } from './RoundList';
import { RoundPlaceholder } from './RoundPlaceholder';

/** What the user chose. A null field follows the calendar or the round's progress. */
interface Selection {
  date: CivilDate | null;
  period: DayPeriod | null;
  visitId: string | null;
}

export function RoundScreen({ navigation }: TabScreenProps<'Round'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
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
          onChangePeriod={period => setSelection({ ...selection, period, visitId: null })}
          onOpenVisit={openVisit}
        />
      ) : (
        <RoundPlaceholder {...roundResult} onOpenVisit={openVisit} />
      )}
      <FloatingButton
        label={t('round.newAppointment')}
        onPress={() => navigation.navigate('NewAppointment', { date })}
      />
    </Screen>
  );

  const detail = detailVisitId ? (
    <VisitDetailView visitId={detailVisitId} />
  ) : (
    <Screen header={<BackHeader title={t('visit.title')} />}>
      <EmptyState icon={faHandPointer} title={t('round.noSelection')} />
    </Screen>
  );

  return <TwoPaneLayout list={list} detail={detail} />;
}
