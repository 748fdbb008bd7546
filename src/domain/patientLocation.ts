import type { Patient } from './entities';

export interface Position {
  lat: number;
  lng: number;
}

export type PatientLocation = Pick<
  Patient,
  'address' | 'lat' | 'lng' | 'locationSource' | 'locatedAddress'
>;

export type LocationStatus =
  | 'geocoded'
  | 'manual'
  /** A manual pin whose address has been edited since. Only a user replaces it. */
  | 'manualForPreviousAddress'
  | 'pending'
  | 'notLocated'
  | 'noAddress';

export function getLocationStatus(patient: PatientLocation): LocationStatus {
  const { address, lat, lng, locatedAddress, locationSource } = patient;
  const hasCoordinates = lat !== null && lng !== null;
  const isAddressEdited = typeof locatedAddress === 'string' && locatedAddress !== address;
  if (locationSource === 'manual' && hasCoordinates) {
    return isAddressEdited ? 'manualForPreviousAddress' : 'manual';
  }
  if (hasCoordinates && !isAddressEdited) {
    return 'geocoded';
  }
  if (!address.trim()) {
    return 'noAddress';
  }
  return locationSource === 'notLocated' && !isAddressEdited ? 'notLocated' : 'pending';
}

/** Returns the patient's pin, or null if there is none or it was geocoded from an old address. */
export function getPatientPosition(patient: PatientLocation): Position | null {
  const { lat, lng } = patient;
  const isValid = patient.locationSource === 'manual' || getLocationStatus(patient) === 'geocoded';
  return isValid && lat !== null && lng !== null ? { lat, lng } : null;
}
