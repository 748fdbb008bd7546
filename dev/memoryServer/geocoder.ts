import type { Schemas } from '../../src/domain/entities';
import type { Position } from '../../src/domain/patientLocation';
import { HttpError } from './http';
import type { RecordStore } from './recordStore';

/** Locates the addresses that are keys of `positions`, and stores the outcome as the API does. */
export function geocodeAddress(
  records: RecordStore,
  positions: ReadonlyMap<string, Position>,
  { address, patientId }: Schemas['GeocodeRequest'],
): Position {
  const position = positions.get(address);
  const patient = records.find('patient', patientId ?? '');
  if (patient?.address === address && patient.locationSource !== 'manual') {
    records.update('patient', patient.id, {
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      locationSource: position ? 'geocoded' : 'notLocated',
      locatedAddress: address,
    });
  }
  if (!position) {
    throw new HttpError(404, 'address_not_located');
  }
  return position;
}
