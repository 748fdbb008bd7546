import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createPatientSchema, type PatientInput } from '../../domain/inputSchemas';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useMembership } from '../../store/hooks';
import { useToday } from '../../store/useToday';
import { ButtonRow, FormTextField, getNextFieldProps } from '../common';
import { BirthDateField } from './BirthDateField';

export const EMPTY_PATIENT_INPUT: PatientInput = {
  lastName: '',
  firstName: '',
  birthDate: '',
  address: '',
  phone: '',
  accessInfo: '',
};

/** Keeps the system from offering the user's own details, or correcting a name. */
const NO_SUGGESTIONS = { autoComplete: 'off', autoCorrect: false } as const;

/** Its submit handler receives trimmed values, with the phone number in E.164. */
export function usePatientForm(defaultValues = EMPTY_PATIENT_INPUT): UseFormReturn<PatientInput> {
  const { phoneRegion } = useMembership().practice;
  const today = useToday();
  return useForm<PatientInput>({
    defaultValues,
    resolver: zodResolver(createPatientSchema(phoneRegion, today)),
  });
}

export function PatientForm({ form }: { form: UseFormReturn<PatientInput> }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <ButtonRow>
        <FormTextField
          {...NO_SUGGESTIONS}
          {...getNextFieldProps(form, 'firstName')}
          control={control}
          name="lastName"
          label={t('patientForm.lastName')}
          autoCapitalize="words"
        />
        <FormTextField
          {...NO_SUGGESTIONS}
          {...getNextFieldProps(form, 'birthDate')}
          control={control}
          name="firstName"
          label={t('patientForm.firstName')}
          autoCapitalize="words"
        />
      </ButtonRow>
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState: { error } }) => (
          <BirthDateField
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
            error={error && getErrorMessage(error.message)}
          />
        )}
      />
      <FormTextField
        {...NO_SUGGESTIONS}
        {...getNextFieldProps(form, 'phone')}
        control={control}
        name="address"
        label={t('patientForm.address')}
        placeholder={t('patientForm.addressPlaceholder')}
      />
      <FormTextField
        {...NO_SUGGESTIONS}
        control={control}
        name="phone"
        label={t('patientForm.phone')}
        inputMode="tel"
      />
      <FormTextField
        {...NO_SUGGESTIONS}
        control={control}
        name="accessInfo"
        label={t('patientForm.accessInfo')}
        placeholder={t('patientForm.accessInfoPlaceholder')}
      />
    </>
  );
}
