import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Card,
  EmptyState,
  HeaderBand,
  IconButton,
  Notice,
  Screen,
  TwoPaneLayout,
  useIsTwoPane,
} from '../../components/common';
import { usePlatform } from '../../components/PlatformContext';
import type { TabScreenProps } from '../../routes/types';
import { spacing } from '../../styles/tokens';
import { PeriodControl } from '../Round/PeriodControl';
import { RoundHeader } from '../Round/RoundHeader';
import { RoundState } from '../Round/RoundState';
import { useSelectedRound } from '../Round/useSelectedRound';
import { findCurrentVisit, numberVisits } from './mapStops';
import { MapVisitList } from './MapVisitList';
import { type MapVisitActions, MapVisitRow } from './MapVisitRow';
import { RoundMap } from './RoundMap';

/** In a shorter window, the current visit's card would leave too little room for the map. */
const MIN_HEIGHT_FOR_VISIT_CARD = 700;

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();
  const { height } = useWindowDimensions();
  const MapView = usePlatform().maps.View;
  const [isListChosen, setIsListChosen] = useState(false);
  const { date, isToday, roundResult, layout, selectDate, selectPeriod } = useSelectedRound();
  const visits = useMemo(() => numberVisits(layout.periodItems), [layout.periodItems]);
  const actions = useMemo<MapVisitActions>(
    () => ({
      onOpenVisit: visitId => navigation.navigate('VisitDetail', { visitId }),
      onSetPin: patientId => navigation.navigate('PatientPin', { patientId }),
    }),
    [navigation],
  );

  const currentVisit =
    isToday && height >= MIN_HEIGHT_FOR_VISIT_CARD ? findCurrentVisit(visits) : undefined;
  const canToggleList = MapView !== null && !isTwoPane;
  const map = MapView && <RoundMap MapView={MapView} visits={visits} {...actions} />;

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.fill}>
        <PeriodControl layout={layout} onChange={selectPeriod} />
      </View>
      {canToggleList && (
        <IconButton
          icon={isListChosen ? faMap : faListOl}
          fill="surface"
          label={t(isListChosen ? 'map.showMap' : 'map.showList')}
          onPress={() => setIsListChosen(!isListChosen)}
        />
      )}
    </View>
  );

  const body =
    canToggleList && !isListChosen ? (
      <View style={[styles.fill, styles.content]}>
        {map}
        {currentVisit && (
          <Card isList style={styles.card}>
            <MapVisitRow item={currentVisit} isCurrent {...actions} />
          </Card>
        )}
      </View>
    ) : (
      <ScrollView contentContainerStyle={styles.content}>
        {!MapView && !isTwoPane && <Notice message={t('map.noMap')} />}
        <Card isList style={styles.card}>
          <MapVisitList visits={visits} {...actions} />
        </Card>
      </ScrollView>
    );

  const mainPane = (
    <Screen
      isScrollable={visits.length === 0}
      header={<RoundHeader title={t('map.title')} date={date} onChange={selectDate} />}
    >
      {visits.length > 0 ? (
        <>
          {toolbar}
          {body}
        </>
      ) : (
        <RoundState roundResult={roundResult} noNextRoundMessage={t('map.emptyMessage')} />
      )}
    </Screen>
  );

  const mapPane = (
    <Screen isScrollable={false} header={<HeaderBand>{null}</HeaderBand>}>
      <View style={[styles.fill, styles.mapPane]}>
        {map ?? <EmptyState icon={faMap} title={t('map.noMap')} />}
      </View>
    </Screen>
  );
  return <TwoPaneLayout list={mainPane} detail={mapPane} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  card: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
  mapPane: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
