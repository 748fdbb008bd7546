import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import type { MapHandle, MapMarker, MapViewProps } from '../../../../src/services/platform/maps';
import { createMaps } from '../../../../src/services/platform/native/maps';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return <View testID="map" {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const region = { lat: 47.2, lng: -1.5, latSpan: 0.01, lngSpan: 0.02 };
const nativeRegion = { latitude: 47.2, longitude: -1.5, latitudeDelta: 0.01, longitudeDelta: 0.02 };
const marker: MapMarker = {
  id: 'pin',
  position: { lat: 47.2, lng: -1.5 },
  content: <Text>1</Text>,
  pinHeight: 48,
  zIndex: 1,
  accessibilityLabel: 'Visit 1',
  onPress: jest.fn(),
};

function renderMap(props: Partial<MapViewProps> = {}) {
  const MapView = createMaps('key').View!;
  render(<MapView initialRegion={region} markers={[marker]} isInteractive {...props} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('without a Google Maps key, a map on %s is available: %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createMaps('').View !== null).toBe(expected);
});

test('anchors a pin by its tip on both map providers', () => {
  renderMap();

  expect(screen.getByLabelText('Visit 1').props).toMatchObject({
    coordinate: { latitude: 47.2, longitude: -1.5 },
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -24 },
  });
});

test('forwards a press on a marker', () => {
  renderMap();

  fireEvent.press(screen.getByLabelText('Visit 1'));

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test('stops redrawing a marker once it is rendered', () => {
  renderMap();
  expect(screen.getByLabelText('Visit 1')).toHaveProp('tracksViewChanges', true);

  act(() => jest.runAllTimers());

  expect(screen.getByLabelText('Visit 1')).toHaveProp('tracksViewChanges', false);
});

test('defers a camera move until the map is ready', () => {
  const ref = createRef<MapHandle>();
  renderMap({ ref });

  ref.current?.showRegion(region);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(nativeRegion, expect.any(Number));
});

test('reports the region where the map comes to rest', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', nativeRegion);

  expect(onRegionChange).toHaveBeenCalledWith(region);
});
