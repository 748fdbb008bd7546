import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Notice } from '../../components/common';
import { DuplicatePatientNotice } from '../../components/patients/DuplicatePatientNotice';
import {
  EMPTY_PATIENT_INPUT,
  PatientForm,
  usePatientForm,
} from '../../components/patients/PatientForm';
import { useSubmission } from '../../components/useSubmission';
import type { Patient } from '../../domain/entities';
import type { PatientInput } from '../../domain/inputSchemas';
import { capitalize } from '../../i18n/formatters';
import { createPatient } from '../../services/actions/patientActions';
import { useRunAction } from '../../store/hooks';
import { PatientSearch } from './PatientSearch';

interface Props {
  onSelect(patient: Patient): void;
  onClose(): void;
}

/** Search and creation are two steps of one sheet, since iOS cannot swap two modals at once. */
export function PatientSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const form = usePatientForm();
  const { isDirty } = form.formState;
  const { submit, isSubmitting, errorMessage } = useSubmission();

  function startCreating(): void {
    form.reset({ ...EMPTY_PATIENT_INPUT, lastName: capitalize(searchText.trim()) });
    setIsCreating(true);
  }

  function savePatient(input: PatientInput): Promise<void> {
    return submit(async () => onSelect(await runAction(createPatient, input)));
  }

  if (!isCreating) {
    return (
      <BottomSheet
        title={t('patientForm.choosePatient')}
        onClose={onClose}
        footer={
          <Button
            label={t('patientForm.newPatient')}
            icon={faUserPlus}
            variant="secondary"
            onPress={startCreating}
          />
        }
      >
        <PatientSearch text={searchText} onChangeText={setSearchText} onSelect={onSelect} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t('patientForm.newPatient')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={
        <>
          <DuplicatePatientNotice control={form.control} onSelect={onSelect} />
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('patientForm.savePatient')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(savePatient)}
          />
        </>
      }
    >
      <PatientForm form={form} />
    </BottomSheet>
  );
}
