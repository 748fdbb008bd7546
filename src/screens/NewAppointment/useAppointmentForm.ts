import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { type CivilTime, type Instant, MINUTE_MS, toCivilTime } from '../../domain/civilDates';
import {
  appointmentSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  visitTimeSchema,
} from '../../domain/inputSchemas';
import type { RootStackParamList } from '../../routes/types';
import { useMembership } from '../../store/hooks';
import { useGetNow, useToday } from '../../store/useToday';

const DEFAULT_DURATION_MIN = 15;
const DEFAULT_TIME = '08:00';
const TIME_STEP_MS = 5 * MINUTE_MS;

/** `typedCareItem` is the text in the care field. It is saved even if "+" was not pressed. */
const formSchema = appointmentSchema.safeExtend({
  typedCareItem: createTextSchema(MAX_NAME_LENGTH),
});

export type AppointmentValues = z.input<typeof formSchema>;
export type AppointmentForm = UseFormReturn<AppointmentValues>;

/** Returns the next multiple of five minutes, unless visits cannot start then. */
function getNextStartTime(now: Instant, timeZone: string): CivilTime {
  const time = toCivilTime(Math.ceil(Date.parse(now) / TIME_STEP_MS) * TIME_STEP_MS, timeZone);
  return visitTimeSchema.safeParse(time).success ? time : DEFAULT_TIME;
}

export function useAppointmentForm(
  parameters: RootStackParamList['NewAppointment'],
): AppointmentForm {
  const { practice, practitioner } = useMembership();
  const today = useToday();
  const getNow = useGetNow();

  const [defaultValues] = useState((): AppointmentValues => {
    const date = parameters?.date ?? today;
    return {
      patientId: parameters?.patientId ?? '',
      practitionerId: (practitioner.canPlan && parameters?.practitionerId) || practitioner.id,
      date,
      time: date === today ? getNextStartTime(getNow(), practice.timeZone) : DEFAULT_TIME,
      durationMin: DEFAULT_DURATION_MIN,
      carePlanItemIds: [],
      freeTextCareItems: [],
      typedCareItem: '',
      note: '',
    };
  });
  return useForm({ defaultValues, mode: 'onTouched', resolver: zodResolver(formSchema) });
}
