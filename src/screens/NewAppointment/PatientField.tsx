import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, PickerField } from '../../components/common';
import { getPatientName } from '../../domain/entities';
import { useGetPatientQuery } from '../../store/queries/patientQueries';
import { PatientSheet } from './PatientSheet';

interface Props {
  /** Empty until a patient is chosen. */
  patientId: string;
  error?: string;
  onChange(patientId: string): void;
}

export function PatientField({ patientId, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { currentData: patient } = useGetPatientQuery(patientId, { skip: !patientId });
  const name = patient ? getPatientName(patient) : undefined;
  return (
    <>
      <PickerField
        label={t('patientForm.patient')}
        placeholder={t('patientForm.choosePatient')}
        text={name}
        hint={patient?.address}
        error={error}
        leading={name && <Avatar name={name} />}
        trailingIcon={faMagnifyingGlass}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PatientSheet
          onClose={() => setIsOpen(false)}
          onSelect={({ id }) => {
            setIsOpen(false);
            onChange(id);
          }}
        />
      )}
    </>
  );
}
