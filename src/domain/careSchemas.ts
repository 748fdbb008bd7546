import * as z from 'zod';
import type { CivilDate } from './civilDates';
import {
  careItemCountCheck,
  civilDateSchema,
  createTextSchema,
  durationSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  nameSchema,
  visitTimeSchema,
} from './inputSchemas';
import { listTimes, type SeriesRule, toRule } from './recurrence';

export const MAX_TIME_COUNT = 6;
const MAX_INTERVAL_DAYS = 365;

export const dateRangeSchema = z
  .object({ startDate: civilDateSchema, endDate: civilDateSchema.nullable() })
  .refine(({ startDate, endDate }) => startDate <= (endDate ?? startDate), {
    path: ['endDate'],
    error: 'end_before_start',
  });

export type DateRange = z.input<typeof dateRangeSchema>;

export const carePlanItemSchema = dateRangeSchema.safeExtend({
  label: nameSchema,
  actCode: createTextSchema(MAX_NAME_LENGTH),
  instructions: createTextSchema(MAX_NOTE_LENGTH),
  frequency: createTextSchema(MAX_NAME_LENGTH),
});

export type CarePlanItemInput = z.input<typeof carePlanItemSchema>;

/** One of `intervalDays` and `weekdays` is null. */
export const seriesSchema = dateRangeSchema
  .safeExtend({
    practitionerId: z.string().min(1, 'required'),
    times: z
      .array(visitTimeSchema)
      .min(1, 'required')
      .max(MAX_TIME_COUNT, 'too_many_times')
      .refine(times => new Set(times).size === times.length, 'duplicate_time'),
    durationMin: durationSchema,
    intervalDays: z
      .int('interval_out_of_range')
      .min(1, 'interval_out_of_range')
      .max(MAX_INTERVAL_DAYS, 'interval_out_of_range')
      .nullable(),
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'weekday_required').nullable(),
    carePlanItemIds: z.array(z.string()),
    freeTextCareItems: z.array(nameSchema),
  })
  .check(careItemCountCheck);

export type SeriesInput = z.input<typeof seriesSchema>;

/** Visits are planned from today on. */
export function createSeriesSchema(today: CivilDate): typeof seriesSchema {
  return seriesSchema.refine(({ startDate }) => startDate >= today, {
    path: ['startDate'],
    error: 'end_date_in_past',
  });
}

export function toSeriesInput(
  rule: SeriesRule,
  startDate: CivilDate,
  endDate: CivilDate | null,
): SeriesInput {
  const { careItems, ...fields } = toRule(rule);
  const freeTextCareItems = careItems.slice(rule.carePlanItemIds.length);
  return { ...fields, startDate, endDate, times: listTimes(rule), freeTextCareItems };
}
