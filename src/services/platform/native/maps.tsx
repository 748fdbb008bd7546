import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import type { MapRegion } from '../../../domain/mapRegion';
import type { MapMarker, Maps, MapViewProps } from '../maps';

const ANIMATION_DURATION_MS = 350;
const MARKER_RENDER_DURATION_MS = 1000;

function toNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { content, pinHeight, position } = marker;
  // Android redraws a tracked marker continuously, so tracking stops once it has been rendered.
  const [renderedContent, setRenderedContent] = useState<ReactNode>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setRenderedContent(content), MARKER_RENDER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: pinHeight ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: pinHeight ? -pinHeight / 2 : 0 }}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      identifier={marker.id}
      onPress={() => marker.onPress?.()}
      tracksViewChanges={renderedContent !== content}
      zIndex={marker.zIndex}
    >
      {content}
    </Marker>
  );
}

function NativeMapView({
  ref,
  initialRegion,
  markers,
  isInteractive,
  onRegionChange,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  // The native view ignores camera commands until it is ready.
  const readiness = useRef<{ isReady: boolean; deferredRegion?: MapRegion }>({ isReady: false });

  function showRegion(region: MapRegion): void {
    if (readiness.current.isReady) {
      mapRef.current?.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS);
    } else {
      readiness.current.deferredRegion = region;
    }
  }

  function handleMapReady(): void {
    const { deferredRegion } = readiness.current;
    readiness.current = { isReady: true };
    if (deferredRegion) {
      showRegion(deferredRegion);
    }
  }

  useImperativeHandle(ref, () => ({ showRegion }));

  return (
    <MapView
      ref={mapRef}
      initialRegion={toNativeRegion(initialRegion)}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange?.({
          lat: latitude,
          lng: longitude,
          latSpan: latitudeDelta,
          lngSpan: longitudeDelta,
        })
      }
      pitchEnabled={false}
      poiClickEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      showsPointsOfInterests={false}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      zoomEnabled={isInteractive}
    >
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

/** Google Maps, which Android uses, crashes when it is mounted without an API key. */
export function createMaps(googleMapsApiKey: string | undefined): Maps {
  return { View: Platform.OS === 'android' && !googleMapsApiKey ? null : NativeMapView };
}
