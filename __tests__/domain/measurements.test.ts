import { applyKey, type KeypadKey } from '../../src/domain/measurementInput';
import {
  getLateMeasurementTime,
  getMeasurementError,
  getMeasurementWarning,
} from '../../src/domain/measurements';

const toValues = (value: number, secondaryValue: number | null = null) => ({
  value,
  secondaryValue,
});

test.each([
  ['1,25', 2, '1.25'],
  [',9', 2, '0.9'],
  ['1,,2', 2, '1.2'],
  ['1,256', 2, '1.25'],
  ['1,2<<5', 2, '15'],
  ['1200', 0, '1200'],
])('the keys %s with %i fraction digits give %s', (keys, fractionDigitCount, expectedInput) => {
  const names: Record<string, KeypadKey> = { ',': 'separator', '<': 'backspace' };
  const input = [...keys].reduce(
    (text, key) => applyKey(text, names[key] ?? (key as KeypadKey), fractionDigitCount),
    '',
  );

  expect(input).toBe(expectedInput);
});

test.each([
  ['bloodGlucose', toValues(1.25), null],
  ['bloodGlucose', toValues(125), 'valueOutOfRange'],
  ['bloodGlucose', toValues(NaN), 'valueOutOfRange'],
  ['bloodPressure', toValues(13, 8), 'valueOutOfRange'],
  ['bloodPressure', toValues(130), 'secondaryOutOfRange'],
  ['bloodPressure', toValues(80, 130), 'secondaryNotLower'],
  ['oxygenSaturation', toValues(101), 'valueOutOfRange'],
  ['pain', toValues(0), null],
] as const)('the error of %s %j is %s', (type, values, expectedError) => {
  expect(getMeasurementError(type, values)).toBe(expectedError);
});

test.each([
  ['bloodGlucose', toValues(1.25), toValues(3), null],
  ['bloodGlucose', toValues(0.3), undefined, 'low'],
  ['bloodPressure', toValues(170, 140), undefined, 'high'],
  ['insulinDose', toValues(120), undefined, 'high'],
  ['insulinDose', toValues(40), toValues(4), 'farFromPrevious'],
  ['insulinDose', toValues(20), toValues(2), 'farFromPrevious'],
  ['insulinDose', toValues(15), toValues(1.5), 'farFromPrevious'],
  ['insulinDose', toValues(8), toValues(2), null],
  ['insulinDose', toValues(4), toValues(0), null],
  ['weight', toValues(86), toValues(68), 'farFromPrevious'],
] as const)('the warning for %s %j after %j is %s', (type, values, previous, expectedWarning) => {
  expect(getMeasurementWarning(type, values, previous)).toBe(expectedWarning);
});

test("a measurement added to yesterday's missed visit takes the visit's time", () => {
  const visit = { date: '2027-01-11', time: '18:30', startedAt: null, completedAt: null };

  expect(getLateMeasurementTime(visit, '2027-01-12', 'Europe/Paris')).toBe(
    '2027-01-11T17:30:00.000Z',
  );
});
