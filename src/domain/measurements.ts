import { type CivilDate, type Instant, toInstant } from './civilDates';
import type { Measurement, Visit } from './entities';

export type MeasurementType = Measurement['type'];
/** For a blood pressure, `value` is systolic and `secondaryValue` diastolic. */
export type MeasurementValues = Pick<Measurement, 'value' | 'secondaryValue'>;

type Range = readonly [min: number, max: number];

interface ValueRule {
  /** A value outside this range is a typing or unit error, and is refused. */
  validRange: Range;
  /** A value outside this range is saved only once the user has confirmed it. */
  plausibleRange: Range;
}

interface MeasurementRule extends ValueRule {
  /** The stored and exported unit. Screens show its translation. */
  unit: string;
  fractionDigitCount: number;
  secondary?: ValueRule;
}

/** The ranges catch input errors. They are not clinical thresholds. */
export const MEASUREMENT_RULES: Record<MeasurementType, MeasurementRule> = {
  bloodGlucose: {
    unit: 'g/L',
    fractionDigitCount: 2,
    validRange: [0.1, 9],
    plausibleRange: [0.5, 4],
  },
  insulinDose: { unit: 'IU', fractionDigitCount: 2, validRange: [0, 300], plausibleRange: [0, 60] },
  bloodPressure: {
    unit: 'mmHg',
    fractionDigitCount: 0,
    validRange: [40, 300],
    plausibleRange: [80, 210],
    secondary: { validRange: [20, 200], plausibleRange: [40, 120] },
  },
  pulse: { unit: 'bpm', fractionDigitCount: 0, validRange: [20, 300], plausibleRange: [40, 150] },
  temperature: {
    unit: 'Cel',
    fractionDigitCount: 1,
    validRange: [28, 44],
    plausibleRange: [35, 41],
  },
  oxygenSaturation: {
    unit: '%',
    fractionDigitCount: 0,
    validRange: [40, 100],
    plausibleRange: [85, 100],
  },
  weight: { unit: 'kg', fractionDigitCount: 1, validRange: [1, 400], plausibleRange: [30, 200] },
  pain: { unit: '/10', fractionDigitCount: 0, validRange: [0, 10], plausibleRange: [0, 10] },
};

export const MEASUREMENT_TYPES = Object.keys(MEASUREMENT_RULES) as MeasurementType[];

const MAX_PLAUSIBLE_WEIGHT_CHANGE_RATIO = 0.1;
/** A dose is questioned when it is both this many times and this many units above the last one. */
const DOSE_INCREASE = { factor: 3, unitCount: 20 };
/** An extra zero or a missed decimal separator is questioned however small the last dose was. */
const DECIMAL_SHIFT_FACTOR = 10;

export type MeasurementError = 'valueOutOfRange' | 'secondaryOutOfRange' | 'secondaryNotLower';
export type MeasurementWarning = 'low' | 'high' | 'farFromPrevious';

function isInRange(value: number | null, [min, max]: Range): boolean {
  return value !== null && value >= min && value <= max;
}

export function getMeasurementError(
  type: MeasurementType,
  { value, secondaryValue }: MeasurementValues,
): MeasurementError | null {
  const { secondary, validRange } = MEASUREMENT_RULES[type];
  if (!isInRange(value, validRange)) {
    return 'valueOutOfRange';
  }
  if (secondary ? !isInRange(secondaryValue, secondary.validRange) : secondaryValue !== null) {
    return 'secondaryOutOfRange';
  }
  return secondaryValue !== null && secondaryValue >= value ? 'secondaryNotLower' : null;
}

/** Returns why valid `values` should be confirmed before they are saved, or null. */
export function getMeasurementWarning(
  type: MeasurementType,
  { value, secondaryValue }: MeasurementValues,
  previous?: MeasurementValues,
): MeasurementWarning | null {
  const rule = MEASUREMENT_RULES[type];
  const rangeWarning =
    getRangeWarning(value, rule) ??
    (rule.secondary && secondaryValue !== null
      ? getRangeWarning(secondaryValue, rule.secondary)
      : null);
  if (rangeWarning) {
    return rangeWarning;
  }
  return previous && isFarFromPrevious(type, value, previous.value) ? 'farFromPrevious' : null;
}

function getRangeWarning(value: number, { plausibleRange }: ValueRule): MeasurementWarning | null {
  if (isInRange(value, plausibleRange)) {
    return null;
  }
  return value < plausibleRange[0] ? 'low' : 'high';
}

function isFarFromPrevious(type: MeasurementType, value: number, previousValue: number): boolean {
  const increase = value - previousValue;
  if (type === 'insulinDose') {
    return (
      (value >= previousValue * DOSE_INCREASE.factor && increase >= DOSE_INCREASE.unitCount) ||
      (previousValue > 0 && value >= previousValue * DECIMAL_SHIFT_FACTOR)
    );
  }
  return (
    type === 'weight' && Math.abs(increase) > previousValue * MAX_PLAUSIBLE_WEIGHT_CHANGE_RATIO
  );
}

export function canRecordMeasurement(
  visit: Pick<Visit, 'date' | 'status'>,
  today: CivilDate,
): boolean {
  return visit.status !== 'cancelled' && visit.date <= today;
}

/** Returns when care was given at a visit that is over, or null for one that is current. */
export function getLateMeasurementTime(
  visit: Pick<Visit, 'completedAt' | 'date' | 'startedAt' | 'time'>,
  today: CivilDate,
  timeZone: string,
): Instant | null {
  const isPast = visit.date < today;
  return (
    visit.completedAt ??
    (isPast ? (visit.startedAt ?? toInstant(visit.date, visit.time, timeZone)) : null)
  );
}
