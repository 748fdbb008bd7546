import { useMemo } from 'react';
import { Linking, Platform } from 'react-native';
import { getLocationStatus, type PatientLocation } from '../domain/patientLocation';
import { useToast } from './common';

/** A pin that someone placed by hand is more exact than the address. A geocoded one is not. */
function getDirectionsUrl(location: PatientLocation): string {
  const { address, lat, lng } = location;
  const destination = encodeURIComponent(
    getLocationStatus(location) === 'manual' ? `${lat},${lng}` : address,
  );
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

interface ExternalLinks {
  callNumber(e164Number: string): void;
  openDirections(destination: PatientLocation): void;
}

/** Opens the device's phone and maps apps, and says so when there is none. */
export function useExternalLinks(): ExternalLinks {
  const { showError } = useToast();
  return useMemo(() => {
    function openUrl(url: string, errorCode: string): void {
      Linking.openURL(url).catch(() => showError(errorCode));
    }
    return {
      callNumber: e164Number => openUrl(`tel:${e164Number}`, 'phone_app_unavailable'),
      openDirections: destination => openUrl(getDirectionsUrl(destination), 'maps_app_unavailable'),
    };
  }, [showError]);
}
