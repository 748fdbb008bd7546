import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPatientName, type Patient } from '../../domain/entities';
import type { PatientInput } from '../../domain/inputSchemas';
import { useFindDuplicatePatientQuery } from '../../store/queries/patientCareQueries';
import { Notice } from '../common';

interface Props {
  control: Control<PatientInput>;
  /** The patient who is being edited. */
  patientId?: string;
  actionLabel?: string;
  onSelect(patient: Patient): void;
}

/** Warns before a second record splits one patient's notes and care plan. */
export function DuplicatePatientNotice({
  control,
  patientId,
  actionLabel,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [lastName, birthDate] = useWatch({ control, name: ['lastName', 'birthDate'] });
  const { currentData: duplicate } = useFindDuplicatePatientQuery(
    { lastName, birthDate, patientId },
    {
      skip: !lastName.trim() || !birthDate,
    },
  );
  return (
    duplicate && (
      <Notice
        tone="warning"
        message={t('patientForm.duplicate', { name: getPatientName(duplicate) })}
        action={{
          label: actionLabel ?? t('patientForm.useDuplicate'),
          onPress: () => onSelect(duplicate),
        }}
      />
    )
  );
}
