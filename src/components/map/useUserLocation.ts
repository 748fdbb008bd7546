import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { LocationFix } from '../../services/platform/geolocation';
import { useIsAppActive } from '../useIsAppActive';
import { usePlatform } from '../PlatformContext';

export interface UserLocation {
  status: 'searching' | 'located' | 'denied' | 'unavailable';
  fix: LocationFix | null;
}

const SEARCHING: UserLocation = { status: 'searching', fix: null };
const DENIED: UserLocation = { status: 'denied', fix: null };

/** Asks for the permission once, then follows the position only while the screen is visible. */
export function useUserLocation(): UserLocation {
  const { geolocation } = usePlatform();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [location, setLocation] = useState(SEARCHING);

  useEffect(() => {
    geolocation.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [geolocation]);

  useEffect(() => {
    if (isVisible && isGranted === false) {
      // The user may be returning from the system's settings.
      geolocation.checkPermission().then(setIsGranted, () => {});
    }
    if (!isVisible || !isGranted) {
      return undefined;
    }
    const stopWatch = geolocation.watchPosition(fix =>
      setLocation({ status: fix ? 'located' : 'unavailable', fix }),
    );
    return () => {
      stopWatch();
      // The user moves on, so the last fix must not be shown later as current.
      setLocation(SEARCHING);
    };
  }, [geolocation, isGranted, isVisible]);

  return isGranted === false ? DENIED : location;
}
