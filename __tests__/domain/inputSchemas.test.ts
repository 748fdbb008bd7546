import { TEST_TODAY } from '../../dev/testing/factories';
import {
  createPatientSchema,
  createPhoneSchema,
  durationSchema,
  noteTextSchema,
  visitTimeSchema,
} from '../../src/domain/inputSchemas';

function getFirstIssue(result: { error?: { issues: { message: string }[] } }) {
  return result.error?.issues[0]?.message;
}

test.each([
  ['03:30', 'time_out_of_range'],
  ['04:59', 'time_out_of_range'],
  ['05:00', undefined],
  ['23:00', undefined],
  ['23:01', 'time_out_of_range'],
  ['9:00', 'invalid_time'],
])('the visit time %s gives the issue %s', (time, expectedIssue) => {
  expect(getFirstIssue(visitTimeSchema.safeParse(time))).toBe(expectedIssue);
});

test.each([
  [4, false],
  [5, true],
  [240, true],
  [241, false],
  [7.5, false],
  [NaN, false],
])('a duration of %d minutes is valid: %s', (durationMin, isValid) => {
  expect(durationSchema.safeParse(durationMin).success).toBe(isValid);
});

test.each([
  ['a blank note', ' \n ', 'required'],
  ['a note of 2,000 characters', 'a'.repeat(2000), undefined],
  ['a note of 2,001 characters', 'a'.repeat(2001), 'too_long'],
])('%s gives its issue', (_name, text, expectedIssue) => {
  expect(getFirstIssue(noteTextSchema.safeParse(text))).toBe(expectedIssue);
});

test('pasted NUL characters are dropped', () => {
  expect(noteTextSchema.parse('Dose\0 given')).toBe('Dose given');
});

test.each([
  ['0692 12 34 56', 'RE', '+262692123456'],
  ['06.12.34.56.78', 'FR', '+33612345678'],
  ['+33 6 12 34 56 78', 'GP', '+33612345678'],
  [' ', 'FR', ''],
])('the phone number "%s" in %s is stored as "%s"', (input, region, expectedNumber) => {
  expect(createPhoneSchema(region).parse(input)).toBe(expectedNumber);
});

test('an incomplete phone number is refused', () => {
  expect(getFirstIssue(createPhoneSchema('FR').safeParse('06 12 34'))).toBe('invalid_phone');
});

test.each([
  ['2027-01-13', 'date_in_future'],
  ['1950-02-30', 'invalid_date'],
  ['0950-02-03', 'invalid_date'],
])('the birth date %s gives the issue %s', (birthDate, expectedIssue) => {
  const schema = createPatientSchema('FR', TEST_TODAY).shape.birthDate;

  expect(getFirstIssue(schema.safeParse(birthDate))).toBe(expectedIssue);
});
