import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateField, USER_EDIT_OPTIONS } from '../../components/common';
import { EndDateField } from '../../components/series/EndDateField';
import { FrequencyField } from '../../components/series/FrequencyField';
import { TimesField } from '../../components/series/TimesField';
import { DurationField } from '../../components/visits/DurationField';
import { OverlapWarning } from '../../components/visits/OverlapWarning';
import { PractitionerField } from '../../components/visits/PractitionerField';
import { addCivilDays, listDates } from '../../domain/civilDates';
import { isRuleDate } from '../../domain/recurrence';
import { WEEK_DAY_COUNT } from '../../domain/teamSchedule';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useMembership } from '../../store/hooks';
import type { SeriesValues } from './useSeriesForm';

interface Props {
  form: UseFormReturn<SeriesValues>;
  values: SeriesValues;
  isNew: boolean;
}

export function ScheduleFields({ form, values, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, trigger } = form;
  const { errors } = useFormState({ control });
  const { startDate, practitionerId, durationMin } = values;
  const firstWeek = listDates(startDate, addCivilDays(startDate, WEEK_DAY_COUNT - 1));
  const firstDate = firstWeek.find(date => isRuleDate(values, date));
  // A practitioner can hand over her own series, but not plan one for a colleague.
  const isOwnRoundOnly = !useMembership().practitioner.canPlan && isNew;
  const getError = (name: keyof SeriesValues): string | undefined =>
    errors[name] && getErrorMessage(errors[name].message);

  return (
    <>
      <Card>
        <FrequencyField
          startDate={startDate}
          value={values}
          error={getError('intervalDays') ?? getError('weekdays')}
          onChange={({ intervalDays, weekdays }) => {
            setValue('intervalDays', intervalDays, USER_EDIT_OPTIONS);
            setValue('weekdays', weekdays, USER_EDIT_OPTIONS);
          }}
        />
        <TimesField
          value={values.times}
          onChange={times => setValue('times', times, USER_EDIT_OPTIONS)}
        />
        {isNew &&
          firstDate &&
          [...new Set(values.times)].map(time => (
            <OverlapWarning
              key={time}
              slot={{ practitionerId, date: firstDate, time, durationMin }}
            />
          ))}
        <DurationField
          value={durationMin}
          error={getError('durationMin')}
          onChange={value => setValue('durationMin', value, { shouldDirty: true })}
          onBlur={() => trigger('durationMin')}
        />
      </Card>
      <Card>
        <DateField
          label={t(isNew ? 'series.startDate' : 'series.applyFrom')}
          hint={isNew ? undefined : t('series.applyFromHint')}
          value={startDate}
          error={getError('startDate')}
          onChange={value => setValue('startDate', value, USER_EDIT_OPTIONS)}
        />
        <EndDateField
          startDate={startDate}
          value={values.endDate}
          error={getError('endDate')}
          onChange={value => setValue('endDate', value, USER_EDIT_OPTIONS)}
        />
        <PractitionerField
          value={practitionerId}
          date={startDate}
          isDisabled={isOwnRoundOnly}
          hint={isOwnRoundOnly ? t('newAppointment.ownRoundOnly') : undefined}
          onChange={value => setValue('practitionerId', value, USER_EDIT_OPTIONS)}
        />
      </Card>
    </>
  );
}
