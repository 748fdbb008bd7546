import type { Position } from '../../domain/patientLocation';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { updateRecord } from './edits';

export async function setPatientPin(
  context: ActionContext,
  { patientId, position }: { patientId: string; position: Position },
): Promise<void> {
  const { address } = await getRecord(context.transaction, 'patient', patientId);
  await updateRecord(context, 'patient', patientId, {
    lat: position.lat,
    lng: position.lng,
    locationSource: 'manual',
    locatedAddress: address,
  });
}

/** Removes the pin, so that the address is geocoded again after the next sync. */
export async function resetPatientPin(
  context: ActionContext,
  { patientId }: { patientId: string },
): Promise<void> {
  await updateRecord(context, 'patient', patientId, {
    lat: null,
    lng: null,
    locationSource: null,
    locatedAddress: null,
  });
}
