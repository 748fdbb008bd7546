import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailPlaceholder, Screen, TwoPaneLayout, useIsTwoPane } from '../../components/common';
import type { TabScreenProps } from '../../routes/types';
import { RoundHeader } from './RoundHeader';
import { RoundList } from './RoundList';
import { RoundPlaceholder } from './RoundPlaceholder';
import { useDetailVisit } from './useDetailVisit';
import { useSelectedRound } from './useSelectedRound';
import { VisitPane } from './VisitPane';

export function RoundScreen({ navigation }: TabScreenProps<'Round'>): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();
  const { date, isToday, roundResult, items, layout, selectDate, selectPeriod } =
    useSelectedRound();
  const { detailVisitId, selectVisit } = useDetailVisit(layout);

  // The detail pane returns to the current visit, so that no photo goes to another patient.
  const clearSelectedVisit = useCallback(() => selectVisit(null), [selectVisit]);
  useEffect(clearSelectedVisit, [clearSelectedVisit, date, layout.period]);

  const openVisit = useCallback(
    (visitId: string) =>
      isTwoPane ? selectVisit(visitId) : navigation.navigate('VisitDetail', { visitId }),
    [isTwoPane, navigation, selectVisit],
  );
  const addAppointment = (): void => navigation.navigate('NewAppointment', { date });

  const list = (
    <Screen
      isScrollable={false}
      header={<RoundHeader title={t('round.title')} date={date} onChange={selectDate} />}
    >
      {roundResult.round && items.length > 0 ? (
        <RoundList
          key={date}
          round={roundResult.round}
          layout={layout}
          isToday={isToday}
          selectedVisitId={isTwoPane ? detailVisitId : undefined}
          onChangePeriod={selectPeriod}
          onStep={clearSelectedVisit}
          onAddAppointment={addAppointment}
          onOpenVisit={openVisit}
        />
      ) : (
        <RoundPlaceholder
          roundResult={roundResult}
          onAddAppointment={addAppointment}
          onOpenVisit={openVisit}
        />
      )}
    </Screen>
  );

  const placeholder = (
    <DetailPlaceholder
      title={t('visit.title')}
      prompt={t('round.noSelection')}
      isListEmpty={items.length === 0}
    />
  );
  const detail = <VisitPane visitId={detailVisitId} placeholder={placeholder} />;

  return <TwoPaneLayout list={list} detail={detail} />;
}
