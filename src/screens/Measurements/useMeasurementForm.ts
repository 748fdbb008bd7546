import { useState } from 'react';
import { formatDecimal } from '../../components/measurements/measurementFormats';
import { applyKey, type KeypadKey } from '../../domain/measurementInput';
import {
  getMeasurementError,
  MEASUREMENT_RULES,
  type MeasurementError,
  type MeasurementType,
  type MeasurementValues,
} from '../../domain/measurements';
import { i18n } from '../../i18n/i18n';

interface MeasurementForm {
  inputs: string[];
  activeIndex: number;
  /** Null until every input has a digit. */
  values: MeasurementValues | null;
  errorMessage: string | null;
  selectInput(index: number): void;
  pressKey(key: KeypadKey): void;
  /** Shows the error of `values`, if any, and returns whether they are valid. */
  validate(): boolean;
}

/** The inputs always start empty: a previous value, above all a dose, is never prefilled. */
export function useMeasurementForm(type: MeasurementType): MeasurementForm {
  const { fractionDigitCount, secondary } = MEASUREMENT_RULES[type];
  const [inputs, setInputs] = useState(secondary ? ['', ''] : ['']);
  const [activeIndex, setActiveIndex] = useState(0);
  const [error, setError] = useState<MeasurementError | null>(null);
  const values = inputs.every(Boolean)
    ? { value: Number(inputs[0]), secondaryValue: secondary ? Number(inputs[1]) : null }
    : null;

  function pressKey(key: KeypadKey): void {
    const index = key === 'backspace' && !inputs[activeIndex] ? 0 : activeIndex;
    const input = applyKey(inputs[index] ?? '', key, fractionDigitCount);
    setInputs(inputs.map((other, otherIndex) => (otherIndex === index ? input : other)));
    const isSystolicComplete = secondary && input.length === 3 && !inputs[1];
    setActiveIndex(isSystolicComplete ? 1 : index);
    setError(null);
  }

  function validate(): boolean {
    const newError = values && getMeasurementError(type, values);
    setError(newError);
    if (newError) {
      setActiveIndex(newError === 'valueOutOfRange' ? 0 : 1);
    }
    return newError === null;
  }

  const errorMessage = error && describeError(type, error);
  return {
    inputs,
    activeIndex,
    values,
    errorMessage,
    selectInput: setActiveIndex,
    pressKey,
    validate,
  };
}

function describeError(type: MeasurementType, error: MeasurementError): string {
  if (error === 'secondaryNotLower') {
    return i18n.t('measurements.errors.secondaryNotLower');
  }
  const rule = MEASUREMENT_RULES[type];
  const [min, max] = ((error === 'secondaryOutOfRange' && rule.secondary) || rule).validRange;
  const message = i18n.t('measurements.errors.outOfRange', {
    min: formatDecimal(min),
    max: formatDecimal(max),
    unit: type === 'pain' ? '' : ` ${i18n.t(`measurements.units.${type}`)}`,
  });
  const hasHint = type === 'bloodGlucose' || type === 'bloodPressure';
  return hasHint ? `${message} ${i18n.t(`measurements.unitHints.${type}`)}` : message;
}
