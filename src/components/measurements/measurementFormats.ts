import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faFaceFrown } from '@fortawesome/free-solid-svg-icons/faFaceFrown';
import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faLungs } from '@fortawesome/free-solid-svg-icons/faLungs';
import { faSyringe } from '@fortawesome/free-solid-svg-icons/faSyringe';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faWeightScale } from '@fortawesome/free-solid-svg-icons/faWeightScale';
import {
  MEASUREMENT_RULES,
  type MeasurementType,
  type MeasurementValues,
} from '../../domain/measurements';
import { i18n } from '../../i18n/i18n';
import type { IconDefinition } from '../common';

export const MEASUREMENT_ICONS: Record<MeasurementType, IconDefinition> = {
  bloodGlucose: faDroplet,
  insulinDose: faSyringe,
  bloodPressure: faGaugeHigh,
  pulse: faHeartPulse,
  temperature: faTemperatureHalf,
  oxygenSaturation: faLungs,
  weight: faWeightScale,
  pain: faFaceFrown,
};

/** Writes the decimal point of `value` in the user's language. */
export function formatDecimal(value: number | string): string {
  return String(value).replace('.', i18n.t('measurements.decimalSeparator'));
}

export function formatValue(type: MeasurementType, value: number): string {
  // A dose has no trailing zero: "4.0 units" is misread as 40.
  const isPadded = type !== 'insulinDose';
  return formatDecimal(
    isPadded ? value.toFixed(MEASUREMENT_RULES[type].fractionDigitCount) : value,
  );
}

/** "1,25 g/L", "130/80 mmHg" */
export function formatMeasurement({
  type,
  value,
  secondaryValue,
}: MeasurementValues & { type: MeasurementType }): string {
  const values = secondaryValue === null ? [value] : [value, secondaryValue];
  const text = values.map(item => formatValue(type, item)).join('/');
  return `${text} ${i18n.t(`measurements.units.${type}`)}`;
}
