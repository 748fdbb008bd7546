import { Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Geolocation } from '../geolocation';

/** Android 12 and later need both in one request, and the user may grant the coarse one only. */
function getPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

function isAnyGranted(statuses: Record<string, string>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export const geolocation: Geolocation = {
  checkPermission: async () => isAnyGranted(await checkMultiple(getPermissions())),
  requestPermission: async () => isAnyGranted(await requestMultiple(getPermissions())),
  openSettings: () => openSettings('application'),
  watchPosition(listener) {
    const watchId = GeolocationService.watchPosition(
      ({ coords }) =>
        listener({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      () => listener(null),
      {
        accuracy: { android: 'high', ios: 'best' },
        // A stationary user still needs the later, more accurate fixes.
        distanceFilter: 0,
        interval: 3000,
        fastestInterval: 1000,
        // Android's dialog sends the app to the background, which would restart this watch.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
    return () => GeolocationService.clearWatch(watchId);
  },
};
