import * as z from 'zod';
import type { CivilDate } from './civilDates';
import { AppError } from './errors';
import { parsePhoneNumber } from './phoneNumbers';

// Forms and actions share these rules. Each issue's message is a code, which screens translate.

const EARLIEST_VISIT_TIME = '05:00';
const LATEST_VISIT_TIME = '23:00';
const MIN_DURATION_MIN = 5;
const MAX_DURATION_MIN = 240;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 500;
export const MAX_CARE_ITEM_COUNT = 50;
export const MAX_CONTACT_COUNT = 20;

const EARLIEST_DATE = '1880-01-01';
const LATEST_DATE = '2200-01-01';

/** Trimmed text. NUL characters are dropped, since PostgreSQL cannot store them. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite(text => text.replaceAll('\0', '').trim())
    .max(maxLength, 'too_long');
}

const idSchema = z.string('required').min(1, 'required');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'required');

export const civilDateSchema = z.iso
  .date('invalid_date')
  .refine(date => date >= EARLIEST_DATE && date <= LATEST_DATE, 'invalid_date');

export const civilTimeSchema = z.iso.time({ precision: -1, error: 'invalid_time' });

export const visitTimeSchema = civilTimeSchema.refine(
  time => time >= EARLIEST_VISIT_TIME && time <= LATEST_VISIT_TIME,
  'time_out_of_range',
);

export const durationSchema = z
  .int('duration_out_of_range')
  .min(MIN_DURATION_MIN, 'duration_out_of_range')
  .max(MAX_DURATION_MIN, 'duration_out_of_range');

export const noteTextSchema = createTextSchema(MAX_NOTE_LENGTH).min(1, 'required');

export const noteSchema = z.object({ text: noteTextSchema, forNextVisit: z.boolean() });

export const visitSlotSchema = z.object({ date: civilDateSchema, time: visitTimeSchema });

export const careItemCountCheck = z.refine<{
  carePlanItemIds: string[];
  freeTextCareItems: string[];
}>(care => care.carePlanItemIds.length + care.freeTextCareItems.length <= MAX_CARE_ITEM_COUNT, {
  path: ['freeTextCareItems'],
  error: 'too_many_care_items',
});

export const appointmentSchema = visitSlotSchema
  .extend({
    patientId: idSchema,
    practitionerId: idSchema,
    durationMin: durationSchema,
    carePlanItemIds: z.array(idSchema),
    freeTextCareItems: z.array(nameSchema),
    note: createTextSchema(MAX_NOTE_LENGTH),
  })
  .check(careItemCountCheck);

export type AppointmentInput = z.input<typeof appointmentSchema>;

/** An optional phone number: empty text stays empty, and any other becomes E.164. */
export function createPhoneSchema(phoneRegion: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => text === '' || parsePhoneNumber(text, phoneRegion) !== null, 'invalid_phone')
    .overwrite(text => parsePhoneNumber(text, phoneRegion) ?? text);
}

export interface ContactInput {
  role: string;
  name: string;
  phone: string;
}

export interface PatientInput {
  lastName: string;
  firstName: string;
  birthDate: CivilDate;
  phone: string;
  address: string;
  accessInfo: string;
  alerts?: string;
  contacts?: ContactInput[];
}

type PatientShape = Record<
  Exclude<keyof PatientInput, 'alerts' | 'contacts'>,
  z.ZodType<string, string>
> & {
  alerts: z.ZodOptional<z.ZodString>;
  contacts: z.ZodOptional<z.ZodType<ContactInput[], ContactInput[]>>;
};

export function createPatientSchema(
  phoneRegion: string,
  today: CivilDate,
): z.ZodObject<PatientShape> {
  const contactSchema = z.object({
    role: createTextSchema(MAX_NAME_LENGTH),
    name: nameSchema,
    phone: createPhoneSchema(phoneRegion),
  });
  return z.object({
    lastName: nameSchema,
    firstName: nameSchema,
    birthDate: civilDateSchema.refine(date => date <= today, 'date_in_future'),
    phone: createPhoneSchema(phoneRegion),
    address: createTextSchema(MAX_ADDRESS_LENGTH).min(1, 'required'),
    accessInfo: createTextSchema(MAX_NOTE_LENGTH),
    alerts: createTextSchema(MAX_NOTE_LENGTH).optional(),
    contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT, 'invalid_input').optional(),
  });
}

/** Returns the parsed `input`, or throws an AppError with the code of its first issue. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const code = issue?.message ?? 'invalid_input';
  throw new AppError(code, `Invalid input at "${issue?.path.join('.')}": ${code}.`);
}
