import type { Geolocation, LocationFix } from '../../src/services/platform/geolocation';

/** In Nantes, among the sample practice's patients. */
export const SAMPLE_FIX: LocationFix = { lat: 47.2262, lng: -1.5665, accuracyMeters: 8 };

interface Options {
  isGranted?(): boolean;
  fix?: LocationFix | null;
}

export function createMemoryGeolocation({
  isGranted = () => true,
  fix = SAMPLE_FIX,
}: Options = {}): Geolocation {
  return {
    checkPermission: async () => isGranted(),
    requestPermission: async () => isGranted(),
    openSettings: async () => {},
    watchPosition(listener) {
      listener(fix);
      return () => {};
    },
  };
}
