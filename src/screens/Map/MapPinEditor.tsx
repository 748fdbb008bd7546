import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BackHeader,
  Button,
  Card,
  IconText,
  Notice,
  Screen,
} from '../../components/common';
import { LocationNotice } from '../../components/map/LocationNotice';
import { HomePin, PIN_SIZE } from '../../components/map/MapPin';
import { createUserMarker } from '../../components/map/userMarker';
import { useUserLocation } from '../../components/map/useUserLocation';
import { getPatientName } from '../../domain/entities';
import { fitRegion } from '../../domain/mapRegion';
import { getPatientPosition, type Position } from '../../domain/patientLocation';
import type { MapHandle, MapViewProps } from '../../services/platform/maps';
import { spacing } from '../../styles/tokens';
import { MAX_FIX_ERROR_METERS, type PinEditorProps } from './pinEditor';

/** About 3 km. From further out, the pin's tip covers several streets. */
const MAX_LAT_SPAN = 0.03;

interface Props extends PinEditorProps {
  MapView: ComponentType<MapViewProps>;
}

/** The pin stays in the middle, and the user moves the map under it. */
export function MapPinEditor({ MapView, patient, isSaving, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const { fix, status } = useUserLocation();
  const [region, setRegion] = useState(() => {
    const position = getPatientPosition(patient);
    return fitRegion(position ? [position] : []);
  });
  const isZoomedIn = region.latSpan <= MAX_LAT_SPAN;

  function showPosition(position: Position): void {
    const newRegion = fitRegion([position]);
    // Set at once, so that a save during the camera's animation stores the destination.
    setRegion(newRegion);
    mapRef.current?.showRegion(newRegion);
  }

  // A patient without a pin starts at the user's position, unless the user has already zoomed in.
  const hasReceivedFix = useRef(false);
  useEffect(() => {
    if (fix && !hasReceivedFix.current) {
      hasReceivedFix.current = true;
      if (!isZoomedIn) {
        showPosition(fix);
      }
    }
  });

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={getPatientName(patient)} />}
      footer={
        <>
          <LocationNotice status={status} />
          {fix && fix.accuracyMeters > MAX_FIX_ERROR_METERS && (
            <Notice
              tone="warning"
              message={t('map.pin.inaccurate', { meters: Math.round(fix.accuracyMeters) })}
            />
          )}
          {(fix || status === 'searching') && (
            <Button
              variant="secondary"
              icon={faLocationArrow}
              label={t(fix ? 'map.pin.useMyPosition' : 'map.pin.searching')}
              isLoading={!fix}
              onPress={() => fix && showPosition(fix)}
            />
          )}
          <Button
            label={t('map.pin.confirm')}
            isDisabled={!isZoomedIn}
            isLoading={isSaving}
            onPress={() => onSave(region)}
          />
        </>
      }
    >
      <Card style={styles.instructions}>
        <IconText
          icon={faLocationDot}
          iconColor="primary"
          variant="bodyMedium"
          text={patient.address || t('map.status.noAddress')}
        />
        <AppText variant="caption" color="textMuted">
          {t(isZoomedIn ? 'map.pin.moveHint' : 'map.pin.zoomHint')}
        </AppText>
      </Card>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialRegion={region}
          markers={fix ? [createUserMarker(fix)] : []}
          isInteractive
          onRegionChange={setRegion}
        />
        <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
          <HomePin />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { borderRadius: 0, gap: spacing.xs, paddingVertical: spacing.md },
  map: { flex: 1 },
  // The padding lifts the pin by half its height, which puts its tip on the map's centre.
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
