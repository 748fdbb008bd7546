import * as z from 'zod';
import { nameSchema } from './inputSchemas';

// Each issue's message is a code, which screens translate.

export const MIN_PASSWORD_LENGTH = 12;
const MAILED_CODE_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 200;
const JOIN_CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'invalid_email');

export const passwordSchema = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH, 'too_long');

export const newPasswordSchema = passwordSchema.refine(
  password => [...password].length >= MIN_PASSWORD_LENGTH,
  'password_too_short',
);

export const mailedCodeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE_LENGTH}}$`), 'incomplete_code');

export const joinCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
  .length(JOIN_CODE_LENGTH, 'incomplete_join_code');

/** Groups a join code in fours, to be read aloud. */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 4)} ${joinCode.slice(4)}`;
}

export const practiceSchema = z.object({
  name: nameSchema,
  postcode: z
    .string()
    .overwrite(postcode => postcode.replace(/\s/g, ''))
    .regex(/^(\d{5})?$/, 'invalid_postcode'),
  timeZone: z.string(),
  phoneRegion: z.string(),
});

export type PracticeInput = z.infer<typeof practiceSchema>;

export const professionSchema = z.enum([
  'nurse',
  'nursingAssistant',
  'physiotherapist',
  'midwife',
  'doctor',
  'other',
]);
