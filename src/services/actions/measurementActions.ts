import { getDeletionError } from '../../domain/deletion';
import type { Measurement } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import {
  getLateMeasurementTime,
  getMeasurementError,
  MEASUREMENT_RULES,
  type MeasurementType,
  type MeasurementValues,
} from '../../domain/measurements';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { createRecord, deleteRecord } from './edits';

export interface MeasurementInput extends MeasurementValues {
  visitId: string;
  type: MeasurementType;
}

export async function addMeasurement(
  context: ActionContext,
  { visitId, type, value, secondaryValue }: MeasurementInput,
): Promise<Measurement> {
  const { member, now, today, transaction } = context;
  const error = getMeasurementError(type, { value, secondaryValue });
  if (error) {
    throw new AppError('invalid_input', `The ${type} measurement is invalid: ${error}.`);
  }
  const visit = await getRecord(transaction, 'visit', visitId);
  return createRecord(context, 'measurement', {
    patientId: visit.patientId,
    visitId,
    authorId: member.practitioner.id,
    type,
    value,
    secondaryValue,
    unit: MEASUREMENT_RULES[type].unit,
    measuredAt: getLateMeasurementTime(visit, today, member.practice.timeZone) ?? now,
    exportState: 'pending',
  });
}

export async function deleteMeasurement(
  context: ActionContext,
  { measurementId }: { measurementId: string },
): Promise<void> {
  const measurement = await getRecord(context.transaction, 'measurement', measurementId);
  const errorCode = getDeletionError(measurement, context.member.practitioner.id);
  if (errorCode) {
    throw new AppError(errorCode, `Measurement ${measurementId} cannot be deleted: ${errorCode}.`);
  }
  await deleteRecord(context, 'measurement', measurementId);
}
