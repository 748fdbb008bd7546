import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import type { MapRegion } from '../../src/domain/mapRegion';
import type { Position } from '../../src/domain/patientLocation';
import type { MapMarker, MapViewProps } from '../../src/services/platform/maps';
import { StreetBackdrop } from './StreetBackdrop';

const MARKER_BOX_SIZE = 120;
const DRAG_THRESHOLD = 4;

/** Stands in for the native map: it projects the markers and can be dragged, but not zoomed. */
export function DrawnMapView({
  ref,
  initialRegion,
  markers,
  isInteractive,
  onRegionChange,
}: MapViewProps): ReactNode {
  const [region, setRegion] = useState(initialRegion);
  const [{ width, height }, setSize] = useState({ width: 390, height: 600 });
  const [drag, setDrag] = useState({ x: 0, y: 0 });
  const [backdropOffset, setBackdropOffset] = useState({ x: 0, y: 0 });
  const touchStart = useRef({ x: 0, y: 0 });

  const lngScale = Math.cos((initialRegion.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(height / region.latSpan, width / (region.lngSpan * lngScale));

  function showRegion(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }
  useImperativeHandle(ref, () => ({ showRegion }));

  function projectPosition({ lat, lng }: Position): { x: number; y: number } {
    return {
      x: width / 2 + (lng - region.lng) * lngScale * pixelsPerDegree + drag.x,
      y: height / 2 - (lat - region.lat) * pixelsPerDegree + drag.y,
    };
  }

  function getDrag({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
    const { x, y } = touchStart.current;
    return { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y };
  }

  function endDrag(): void {
    showRegion({
      ...region,
      lat: region.lat + drag.y / pixelsPerDegree,
      lng: region.lng - drag.x / (pixelsPerDegree * lngScale),
    });
    setBackdropOffset({ x: backdropOffset.x + drag.x, y: backdropOffset.y + drag.y });
    setDrag({ x: 0, y: 0 });
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        touchStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      }}
      onMoveShouldSetResponder={event => {
        const { x, y } = getDrag(event);
        return isInteractive && Math.hypot(x, y) > DRAG_THRESHOLD;
      }}
      onResponderMove={event => setDrag(getDrag(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={endDrag}
    >
      <StreetBackdrop
        width={width}
        height={height}
        offsetX={backdropOffset.x + drag.x}
        offsetY={backdropOffset.y + drag.y}
      />
      {markers.map(marker => (
        <DrawnMarker key={marker.id} marker={marker} {...projectPosition(marker.position)} />
      ))}
    </View>
  );
}

function DrawnMarker({ marker, x, y }: { marker: MapMarker; x: number; y: number }): ReactNode {
  const { accessibilityLabel, content, onPress, pinHeight = 0, zIndex } = marker;
  const left = x - MARKER_BOX_SIZE / 2;
  const top = y - (MARKER_BOX_SIZE + pinHeight) / 2;
  return (
    <View style={[styles.markerBox, { left, top, zIndex }]}>
      {onPress ? (
        <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  markerBox: {
    alignItems: 'center',
    height: MARKER_BOX_SIZE,
    justifyContent: 'center',
    pointerEvents: 'box-none',
    position: 'absolute',
    width: MARKER_BOX_SIZE,
  },
});
