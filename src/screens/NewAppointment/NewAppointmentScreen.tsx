import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  Card,
  FormTextField,
  Notice,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/common';
import { RepeatCard, type Repetition } from '../../components/series/RepeatCard';
import { useSubmission } from '../../components/useSubmission';
import { CareFields, listFreeTextCare } from '../../components/visits/CareFields';
import type { Visit } from '../../domain/entities';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/types';
import { createAppointment } from '../../services/actions/appointmentActions';
import { createSeries } from '../../services/actions/seriesActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { useGetCarePlanQuery } from '../../store/queries/patientQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { ScheduleCard } from './ScheduleCard';
import { type AppointmentValues, useAppointmentForm } from './useAppointmentForm';

export function NewAppointmentScreen({
  navigation,
  route,
}: RootScreenProps<'NewAppointment'>): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const user = useMembership().practitioner;
  const { data: practitioners } = useGetPractitionersQuery();

  const form = useAppointmentForm(route.params);
  const { errors, isDirty, isSubmitted } = form.formState;
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [isSaved, setIsSaved] = useState(false);
  const [repetition, setRepetition] = useState<Repetition | null>(null);
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty || repetition !== null);
  const [patientId, date, time] = useWatch({
    control: form.control,
    name: ['patientId', 'date', 'time'],
  });
  const { currentData: carePlan = [] } = useGetCarePlanQuery(
    { patientId, date },
    { skip: !patientId },
  );

  function getConfirmation(visit: Visit): string {
    const slot = { date: formatDayInSentence(visit.date), time: visit.time };
    const practitioner = practitioners?.find(({ id }) => id === visit.practitionerId);
    return practitioner && practitioner.id !== user.id
      ? t('newAppointment.addedForColleague', { ...slot, name: practitioner.displayName })
      : t('newAppointment.added', slot);
  }

  async function saveAppointment(values: AppointmentValues): Promise<void> {
    const input = {
      ...values,
      // A choice made for another patient or date is no longer on screen, so it is not saved.
      carePlanItemIds: values.carePlanItemIds.filter(id => carePlan.some(item => item.id === id)),
      freeTextCareItems: listFreeTextCare(values),
    };
    if (repetition) {
      const times = [time, ...repetition.laterTimes];
      await runAction(createSeries, { ...input, ...repetition, startDate: date, times });
      showToast({ message: t('series.planned') });
    } else {
      showToast({ message: getConfirmation(await runAction(createAppointment, input)) });
    }
    // The button stays disabled while the screen slides away.
    setIsSaved(true);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<BackHeader title={t('newAppointment.title')} />}
      footer={
        <>
          {isSubmitted && Object.keys(errors).length > 0 && (
            <Notice tone="danger" message={t('newAppointment.checkFields')} />
          )}
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('newAppointment.submit')}
            isLoading={isSubmitting || isSaved}
            onPress={form.handleSubmit(values => submit(() => saveAppointment(values)))}
          />
        </>
      }
    >
      <ScheduleCard form={form} />
      <Card>
        <FormProvider {...form}>
          <CareFields carePlan={carePlan} />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="note"
          label={t('newAppointment.note')}
          placeholder={t('newAppointment.notePlaceholder')}
          multiline
        />
      </Card>
      <RepeatCard date={date} time={time} value={repetition} onChange={setRepetition} />
      {discardDialog}
    </Screen>
  );
}
