import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CivilDate, getIsoWeekday } from '../../domain/civilDates';
import type { Frequency } from '../../domain/recurrence';
import { ChoiceChips, MultiChoiceChips, TextField } from '../common';
import { useSeriesLabels } from './useSeriesLabels';

const MODES = ['daily', 'interval', 'weekdays'] as const;
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_INTERVAL_DAYS = 2;

type Mode = (typeof MODES)[number];

interface Props {
  startDate: CivilDate;
  /** `intervalDays` is zero while its text field is empty. */
  value: Frequency;
  error?: string;
  onChange(value: Frequency): void;
}

function getMode({ intervalDays, weekdays }: Frequency): Mode {
  if (weekdays) {
    return 'weekdays';
  }
  return intervalDays === 1 ? 'daily' : 'interval';
}

export function FrequencyField({ startDate, value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useSeriesLabels();
  // Kept apart from `value`, so that typing the "1" of "14" does not select "Every day".
  const [mode, setMode] = useState(getMode(value));

  function selectMode(newMode: Mode): void {
    if (newMode !== mode) {
      setMode(newMode);
      onChange(
        newMode === 'weekdays'
          ? { intervalDays: null, weekdays: [getIsoWeekday(startDate)] }
          : { intervalDays: newMode === 'daily' ? 1 : DEFAULT_INTERVAL_DAYS, weekdays: null },
      );
    }
  }

  return (
    <>
      <ChoiceChips
        label={t('series.days')}
        options={MODES.map(item => ({ value: item, label: t(`series.frequencies.${item}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'interval' && (
        <TextField
          label={t('series.intervalDays')}
          error={error}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={value.intervalDays ? String(value.intervalDays) : ''}
          onChangeText={text =>
            onChange({ intervalDays: Number(text.replace(/\D/g, '')), weekdays: null })
          }
        />
      )}
      {mode === 'weekdays' && (
        <MultiChoiceChips
          label={t('series.weekdays')}
          error={error}
          options={ISO_WEEKDAYS.map(weekday => ({ value: weekday, label: formatWeekday(weekday) }))}
          values={value.weekdays ?? []}
          onChange={weekdays => onChange({ intervalDays: null, weekdays })}
        />
      )}
    </>
  );
}
