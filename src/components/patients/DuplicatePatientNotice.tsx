import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPatientName, type Patient } from '../../domain/entities';
import type { PatientInput } from '../../domain/inputSchemas';
import { useSearchPatientsQuery } from '../../store/queries/patientQueries';
import { Notice } from '../common';

interface Props {
  control: Control<PatientInput>;
  onSelect(patient: Patient): void;
}

/** Warns before a second record splits one patient's notes and care plan. */
export function DuplicatePatientNotice({ control, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [lastName, birthDate] = useWatch({ control, name: ['lastName', 'birthDate'] });
  const { currentData: namesakes } = useSearchPatientsQuery(lastName, {
    skip: !lastName.trim() || !birthDate,
  });
  const duplicate = namesakes?.find(patient => patient.birthDate === birthDate);
  return (
    duplicate && (
      <Notice
        tone="warning"
        message={t('patientForm.duplicate', { name: getPatientName(duplicate) })}
        action={{ label: t('patientForm.useDuplicate'), onPress: () => onSelect(duplicate) }}
      />
    )
  );
}
