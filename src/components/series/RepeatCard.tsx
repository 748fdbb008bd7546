import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CivilDate, CivilTime } from '../../domain/civilDates';
import type { Frequency } from '../../domain/recurrence';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Card, Notice, SwitchRow } from '../common';
import { EndDateField } from './EndDateField';
import { FrequencyField } from './FrequencyField';
import { TimesField } from './TimesField';
import { useSeriesLabels } from './useSeriesLabels';

export interface Repetition extends Frequency {
  laterTimes: CivilTime[];
  endDate: CivilDate | null;
}

const DAILY: Repetition = { intervalDays: 1, weekdays: null, laterTimes: [], endDate: null };

interface Props {
  date: CivilDate;
  time: CivilTime;
  /** Null for a single visit. */
  value: Repetition | null;
  onChange(value: Repetition | null): void;
}

/** Turns the visit of a form, on `date` at `time`, into the first of a series. */
export function RepeatCard({ date, time, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSummary } = useSeriesLabels();
  const times = [time, ...(value?.laterTimes ?? [])];
  return (
    <Card isList={!value}>
      <SwitchRow
        icon={faRepeat}
        label={t('series.repeat')}
        description={t('series.repeatHint')}
        isOn={value !== null}
        onChange={isOn => onChange(isOn ? DAILY : null)}
      />
      {value && (
        <>
          <FrequencyField
            startDate={date}
            value={value}
            onChange={frequency => onChange({ ...value, ...frequency })}
          />
          <TimesField
            isFirstHidden
            value={times}
            onChange={([, ...laterTimes]) => onChange({ ...value, laterTimes })}
          />
          <EndDateField
            startDate={date}
            value={value.endDate}
            error={(value.endDate ?? date) < date ? getErrorMessage('end_before_start') : undefined}
            onChange={endDate => onChange({ ...value, endDate })}
          />
          <Notice tone="primary" message={formatSummary({ ...value, startDate: date, times })} />
        </>
      )}
    </Card>
  );
}
