import { canPlanSeries, findSeriesEndingWith } from '../../domain/carePlan';
import { type CarePlanItemInput, carePlanItemSchema } from '../../domain/careSchemas';
import { getChangedFields } from '../../domain/changedFields';
import type { CarePlanItem } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { parseInput } from '../../domain/inputSchemas';
import { findNextDate } from '../../domain/recurrence';
import { listPatientRecords } from '../database/repositories/patientCare';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';
import { createRecord, deleteRecord, updateRecord } from './edits';
import { setSeriesEndDate } from './seriesActions';

export async function createCarePlanItem(
  context: ActionContext,
  { patientId, ...input }: CarePlanItemInput & { patientId: string },
): Promise<CarePlanItem> {
  await getRecord(context.transaction, 'patient', patientId);
  const fields = parseInput(carePlanItemSchema, input);
  return createRecord(context, 'carePlanItem', {
    ...fields,
    patientId,
    instructionsChangedAt: null,
  });
}

/**
 * Saves the fields of `input` that differ from `item`, the record that the form showed. The series
 * that end with the item follow its end date, where the user may plan them.
 */
export async function updateCarePlanItem(
  context: ActionContext,
  { item, input }: { item: CarePlanItem; input: CarePlanItemInput },
): Promise<void> {
  const fields = parseInput(carePlanItemSchema, input);
  const changedFields = getChangedFields(item, fields);
  if (Object.keys(changedFields).length === 0) {
    return;
  }
  await updateRecord(context, 'carePlanItem', item.id, {
    ...changedFields,
    ...('instructions' in changedFields && { instructionsChangedAt: context.now }),
  });
  const allSeries = await listPatientRecords(context.transaction, 'visitSeries', [item.patientId]);
  for (const series of findSeriesEndingWith(item, fields.endDate, allSeries)) {
    if (canPlanSeries(series, context.member)) {
      await setSeriesEndDate(context, { seriesId: series.id, endDate: fields.endDate });
    }
  }
}

/** Refuses while upcoming visits give this care, since they would lose its instructions. */
export async function deleteCarePlanItem(
  context: ActionContext,
  { itemId }: { itemId: string },
): Promise<void> {
  const { transaction, today } = context;
  const { patientId } = await getRecord(transaction, 'carePlanItem', itemId);
  const series = await listPatientRecords(transaction, 'visitSeries', [patientId]);
  const visits = await listPatientRecords(transaction, 'visit', [patientId]);
  const upcomingCare = [
    ...series.filter(item => findNextDate(item, today)),
    ...visits.filter(
      ({ status, date }) => status === 'inProgress' || (status === 'planned' && date >= today),
    ),
  ];
  if (upcomingCare.some(care => care.carePlanItemIds.includes(itemId))) {
    throw new AppError('care_in_use', `Upcoming visits refer to care plan item ${itemId}.`);
  }
  await deleteRecord(context, 'carePlanItem', itemId);
}
