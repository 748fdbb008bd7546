import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addCivilDays, type CivilDate, countDaysBetween } from '../../domain/civilDates';
import { ChoiceChips, DateField } from '../common';

const NO_END = 0;
const PRESET_DAY_COUNTS = [7, 15, 30];

interface Props {
  /** The label of the choices. */
  label?: string;
  startDate: CivilDate;
  value: CivilDate | null;
  onChange(endDate: CivilDate | null): void;
  /** The label of the choice that leaves `value` null. */
  noEndLabel?: string;
  error?: string;
  hint?: string;
}

/** A last day, chosen as a number of days from `startDate` or in the calendar. */
export function EndDateField({ label, startDate, noEndLabel, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = fieldProps;
  const presets = PRESET_DAY_COUNTS.map(count => ({
    value: count,
    label: t('series.dayCount', { count }),
  }));
  return (
    <>
      <ChoiceChips
        label={label ?? t('series.period')}
        options={[...presets, { value: NO_END, label: noEndLabel ?? t('series.noEnd') }]}
        value={value === null ? NO_END : countDaysBetween(startDate, value) + 1 || null}
        onChange={count => onChange(count === NO_END ? null : addCivilDays(startDate, count - 1))}
      />
      <DateField {...fieldProps} label={t('series.endDate')} initialValue={startDate} />
    </>
  );
}
