import { Platform } from 'react-native';
import GeolocationService, { type GeoPosition } from 'react-native-geolocation-service';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { geolocation } from '../../../../src/services/platform/native/geolocation';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function startWatch() {
  const listener = jest.fn();
  const stopWatch = geolocation.watchPosition(listener);
  const [reportPosition, reportError] = jest.mocked(GeolocationService.watchPosition).mock
    .lastCall!;
  return { listener, reportError, reportPosition, stopWatch };
}

test.each([
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', [FINE, COARSE]],
] as const)('requests the foreground location permissions of %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(await geolocation.requestPermission()).toBe(true);
  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['granted', true],
  ['blocked', false],
])('without the fine permission, a coarse one that is %s gives %s', async (status, expected) => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({ [FINE]: 'denied', [COARSE]: status } as never);

  expect(await geolocation.checkPermission()).toBe(expected);
});

test('reports a position with its accuracy', () => {
  const { listener, reportPosition } = startWatch();

  reportPosition({ coords: { latitude: 47.2, longitude: -1.5, accuracy: 12 } } as GeoPosition);

  expect(listener).toHaveBeenCalledWith({ lat: 47.2, lng: -1.5, accuracyMeters: 12 });
});

test('reports null when no position is available', () => {
  const { listener, reportError } = startWatch();

  reportError?.({ code: 2, message: 'No location provider available.' });

  expect(listener).toHaveBeenCalledWith(null);
});

test('clears its own watch', () => {
  startWatch().stopWatch();

  expect(GeolocationService.clearWatch).toHaveBeenCalledWith(7);
});
