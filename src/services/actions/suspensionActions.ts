import { type DateRange, dateRangeSchema } from '../../domain/careSchemas';
import { addCivilDays } from '../../domain/civilDates';
import { parseInput } from '../../domain/inputSchemas';
import type { Suspension } from '../../domain/recurrence';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { updateRecord } from './edits';
import { editWithProjection } from './projectedVisits';

// Each action is one edit of the patient. Her visits follow from it, here and on the server.

interface PatientReference {
  patientId: string;
}

/** Also the Undo of the actions below. */
export async function setSuspension(
  context: ActionContext,
  { patientId, ...fields }: PatientReference & Partial<Suspension>,
): Promise<void> {
  await editWithProjection(context, patientId, () =>
    updateRecord(context, 'patient', patientId, fields),
  );
}

export async function pauseCare(
  context: ActionContext,
  { patientId, ...input }: PatientReference & DateRange,
): Promise<void> {
  const { startDate, endDate } = parseInput(dateRangeSchema, input);
  await setSuspension(context, { patientId, pauseStartDate: startDate, pauseEndDate: endDate });
}

/** Resumes care from today. The days that were already paused stay so. */
export async function resumeCare(
  context: ActionContext,
  { patientId }: PatientReference,
): Promise<void> {
  const { pauseStartDate } = await getRecord(context.transaction, 'patient', patientId);
  const pause =
    pauseStartDate && pauseStartDate < context.today
      ? { pauseStartDate, pauseEndDate: addCivilDays(context.today, -1) }
      : { pauseStartDate: null, pauseEndDate: null };
  await setSuspension(context, { patientId, ...pause });
}

export function archivePatient(
  context: ActionContext,
  { patientId }: PatientReference,
): Promise<void> {
  return setSuspension(context, { patientId, archivedAt: context.now });
}

export function restorePatient(
  context: ActionContext,
  { patientId }: PatientReference,
): Promise<void> {
  return setSuspension(context, { patientId, archivedAt: null });
}
