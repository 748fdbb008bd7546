import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow, Card, DateField, Notice, TimeField } from '../../components/common';
import { DurationField } from '../../components/visits/DurationField';
import { OverlapWarning } from '../../components/visits/OverlapWarning';
import { PractitionerField } from '../../components/visits/PractitionerField';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useMembership } from '../../store/hooks';
import { useToday } from '../../store/useToday';
import { PatientField } from './PatientField';
import type { AppointmentForm, AppointmentValues } from './useAppointmentForm';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** Who is visited, by whom and when. */
export function ScheduleCard({ form }: { form: AppointmentForm }): ReactNode {
  const { t } = useTranslation();
  const { canPlan } = useMembership().practitioner;
  const today = useToday();
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const [patientId, practitionerId, date, time, durationMin] = useWatch({
    control,
    name: ['patientId', 'practitionerId', 'date', 'time', 'durationMin'],
  });

  function getFieldError(name: keyof AppointmentValues): string | undefined {
    return errors[name] && getErrorMessage(errors[name].message);
  }

  return (
    <Card>
      <PatientField
        patientId={patientId}
        error={getFieldError('patientId')}
        onChange={value => setValue('patientId', value, USER_EDIT)}
      />
      <PractitionerField
        value={practitionerId}
        date={date}
        isDisabled={!canPlan}
        hint={canPlan ? undefined : t('newAppointment.ownRoundOnly')}
        onChange={value => setValue('practitionerId', value, USER_EDIT)}
      />
      <ButtonRow>
        <DateField
          label={t('newAppointment.date')}
          value={date}
          error={getFieldError('date')}
          onChange={value => setValue('date', value, USER_EDIT)}
        />
        <TimeField
          label={t('newAppointment.time')}
          value={time}
          error={getFieldError('time')}
          onChange={value => setValue('time', value, USER_EDIT)}
        />
      </ButtonRow>
      {date < today && <Notice message={t('newAppointment.pastDate')} />}
      <OverlapWarning slot={{ practitionerId, date, time, durationMin }} />
      <DurationField
        value={durationMin}
        error={getFieldError('durationMin')}
        // A partly typed number is not an error yet.
        onChange={value =>
          setValue('durationMin', value, { ...USER_EDIT, shouldValidate: !!errors.durationMin })
        }
        onBlur={() => form.trigger('durationMin')}
      />
    </Card>
  );
}
