import { z } from 'zod';
import type { ChangeType } from '../../domain/changes';
import type { CivilDate } from '../../domain/civilDates';
import {
  createPatientSchema,
  createTextSchema,
  durationSchema,
  MAX_NOTE_LENGTH,
  nameSchema,
  noteTextSchema,
  visitSlotSchema,
} from '../../domain/inputSchemas';
import type { QueueItem } from '../../store/queries/syncQueries';

/** A status change is left out: its date and practitioner record the care as it was given. */
const CORRECTABLE_TYPES: readonly ChangeType[] = ['create', 'update', 'reassign', 'reschedule'];

const CORRECTABLE_FIELDS = [
  'lastName',
  'firstName',
  'birthDate',
  'phone',
  'address',
  'accessInfo',
  'practitionerId',
  'date',
  'time',
  'durationMin',
  'label',
  'instructions',
  'text',
  'comment',
] as const;

export type CorrectableField = (typeof CORRECTABLE_FIELDS)[number];

export function getCorrectableFields({
  type,
  entity,
  changedFields,
}: QueueItem): CorrectableField[] {
  // Only the practice software writes a visit's comment.
  const isWritable = (name: CorrectableField): boolean => entity !== 'visit' || name !== 'comment';
  return CORRECTABLE_TYPES.includes(type)
    ? CORRECTABLE_FIELDS.filter(name => name in changedFields && isWritable(name))
    : [];
}

/** Returns the schema that turns the form's text for `fieldNames` into record fields. */
export function createCorrectionSchema(
  fieldNames: readonly CorrectableField[],
  phoneRegion: string,
  today: CivilDate,
): z.ZodObject<Record<string, z.ZodType<unknown, string>>> {
  const patientSchemas = createPatientSchema(phoneRegion, today).shape;
  const schemas: Record<CorrectableField, z.ZodType<unknown, string>> = {
    ...patientSchemas,
    ...visitSlotSchema.shape,
    phone: patientSchemas.phone.transform(phone => phone || null),
    practitionerId: z.string(),
    durationMin: z.string().transform(Number).pipe(durationSchema),
    label: nameSchema,
    instructions: createTextSchema(MAX_NOTE_LENGTH),
    text: noteTextSchema,
    comment: createTextSchema(MAX_NOTE_LENGTH),
  };
  return z.object(Object.fromEntries(fieldNames.map(name => [name, schemas[name]])));
}
