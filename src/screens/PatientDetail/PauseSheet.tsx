import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, DateField, FormSheet, useToast } from '../../components/common';
import { EndDateField } from '../../components/series/EndDateField';
import { dateRangeSchema } from '../../domain/careSchemas';
import type { Patient } from '../../domain/entities';
import { hasCurrentPause } from '../../domain/recurrence';
import { getErrorMessage } from '../../i18n/errorMessages';
import { pauseCare, setSuspension } from '../../services/actions/suspensionActions';
import { useRunAction } from '../../store/hooks';
import { useToday } from '../../store/useToday';

export function PauseSheet({ patient, onClose }: { patient: Patient; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const today = useToday();
  const { id: patientId, pauseStartDate, pauseEndDate } = patient;
  const { formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: hasCurrentPause(patient, today)
      ? { startDate: pauseStartDate ?? today, endDate: pauseEndDate }
      : { startDate: today, endDate: null },
  });
  const { startDate, endDate } = watch();
  const endDateError = formState.errors.endDate;

  const savePause = handleSubmit(async range => {
    await runAction(pauseCare, { patientId, ...range });
    onClose();
    showToast({
      message: t(range.startDate > today ? 'patients.pause.upcomingTitle' : 'patients.pause.title'),
      onUndo: () => runAction(setSuspension, { patientId, pauseStartDate, pauseEndDate }),
    });
  });

  return (
    <FormSheet
      title={t('patients.pause.action')}
      submitLabel={t('patients.pause.action')}
      onSubmit={savePause}
      onClose={onClose}
    >
      <AppText color="textMuted">{t('patients.pause.message')}</AppText>
      <DateField
        label={t('patients.pause.startDate')}
        value={startDate}
        onChange={value => setValue('startDate', value)}
      />
      <EndDateField
        startDate={startDate}
        value={endDate}
        noEndLabel={t('patients.pause.untilResumed')}
        error={endDateError && getErrorMessage(endDateError.message)}
        onChange={value => setValue('endDate', value, { shouldValidate: true })}
      />
    </FormSheet>
  );
}
