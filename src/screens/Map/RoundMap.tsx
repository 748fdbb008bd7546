import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { type ComponentType, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, IconButton, Notice } from '../../components/common';
import { LocationNotice } from '../../components/map/LocationNotice';
import { PIN_SIZE, VisitPin } from '../../components/map/MapPin';
import { createUserMarker } from '../../components/map/userMarker';
import { useUserLocation } from '../../components/map/useUserLocation';
import { fitRegion } from '../../domain/mapRegion';
import { isOpenStatus } from '../../domain/visitStatus';
import type { MapHandle, MapMarker, MapViewProps } from '../../services/platform/maps';
import { radii, shadows, spacing } from '../../styles/tokens';
import { describeVisit, groupStops, type NumberedVisit } from './mapStops';
import { MapVisitList } from './MapVisitList';
import type { MapVisitActions } from './MapVisitRow';

const UNLOCATED_SHEET_ID = 'unlocated';

interface Props extends MapVisitActions {
  MapView: ComponentType<MapViewProps>;
  visits: readonly NumberedVisit[];
}

export function RoundMap({ MapView, visits, onOpenVisit, onSetPin }: Props): ReactNode {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const { fix, status } = useUserLocation();
  // A stop's id, or UNLOCATED_SHEET_ID.
  const [sheetId, setSheetId] = useState<string | null>(null);
  const stops = useMemo(() => groupStops(visits), [visits]);
  const unlocatedVisits = visits.filter(({ position }) => !position);
  const region = fitRegion(stops.length > 0 || !fix ? stops.map(stop => stop.position) : [fix]);

  const markers = useMemo(
    () =>
      stops.map(({ id, position, leadVisit, visits: stopVisits }): MapMarker => {
        const { displayedStatus, number } = leadVisit;
        const otherVisitCount = stopVisits.length - 1;
        return {
          id,
          position,
          content: (
            <VisitPin number={number} status={displayedStatus} otherVisitCount={otherVisitCount} />
          ),
          pinHeight: PIN_SIZE,
          // Where pins overlap, the earliest visit that remains is on top.
          zIndex: visits.length * (isOpenStatus(displayedStatus) ? 2 : 1) - number + 1,
          accessibilityLabel: stopVisits.map(describeVisit).join('; '),
          onPress: () => (otherVisitCount > 0 ? setSheetId(id) : onOpenVisit(leadVisit.id)),
        };
      }),
    [onOpenVisit, stops, visits.length],
  );

  // The camera follows the set of positions only. A status change or a new fix leaves it alone.
  const positionsKey =
    stops
      .map(stop => stop.id)
      .sort()
      .join(' ') || String(fix !== null);
  const shownPositionsKey = useRef(positionsKey);
  useEffect(() => {
    if (shownPositionsKey.current !== positionsKey) {
      shownPositionsKey.current = positionsKey;
      mapRef.current?.showRegion(region);
    }
  });

  const isUnlocatedSheet = sheetId === UNLOCATED_SHEET_ID;
  const sheetVisits = isUnlocatedSheet
    ? unlocatedVisits
    : (stops.find(stop => stop.id === sheetId)?.visits ?? []);

  return (
    <View style={styles.fill}>
      <LocationNotice status={status} />
      {unlocatedVisits.length > 0 && (
        <Notice
          tone="warning"
          message={t('map.unlocatedVisits', { count: unlocatedVisits.length })}
          action={{ label: t('map.see'), onPress: () => setSheetId(UNLOCATED_SHEET_ID) }}
        />
      )}
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialRegion={region}
          markers={fix ? [...markers, createUserMarker(fix)] : markers}
          isInteractive
        />
        <View style={styles.controls}>
          <View style={styles.control}>
            <IconButton
              icon={faExpand}
              fill="surface"
              label={t('map.showAllVisits')}
              onPress={() => mapRef.current?.showRegion(region)}
            />
          </View>
          {fix && (
            <View style={styles.control}>
              <IconButton
                icon={faLocationArrow}
                fill="surface"
                label={t('map.showMyPosition')}
                onPress={() => mapRef.current?.showRegion(fitRegion([fix]))}
              />
            </View>
          )}
        </View>
      </View>
      {sheetVisits.length > 0 && (
        <BottomSheet
          title={
            isUnlocatedSheet
              ? t('map.status.notLocated')
              : t('map.visitsAtAddress', { count: sheetVisits.length })
          }
          onClose={() => setSheetId(null)}
        >
          <MapVisitList
            visits={sheetVisits}
            onOpenVisit={visitId => {
              setSheetId(null);
              onOpenVisit(visitId);
            }}
            onSetPin={patientId => {
              setSheetId(null);
              onSetPin(patientId);
            }}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: spacing.xs },
  map: { borderRadius: radii.card, flex: 1, overflow: 'hidden' },
  // The bottom left corner stays free for the map provider's required attribution.
  controls: { bottom: spacing.xl, gap: spacing.sm, position: 'absolute', right: spacing.sm },
  control: { ...shadows.floating, borderRadius: radii.pill },
});
