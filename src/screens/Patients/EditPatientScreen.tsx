import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, useIsTwoPane, useToast } from '../../components/common';
import { CareFormScreen } from '../../components/patients/CareFormScreen';
import { DuplicatePatientNotice } from '../../components/patients/DuplicatePatientNotice';
import { PatientCareLoader } from '../../components/patients/PatientCareLoader';
import {
  EMPTY_PATIENT_INPUT,
  PatientForm,
  usePatientForm,
} from '../../components/patients/PatientForm';
import type { Patient } from '../../domain/entities';
import type { PatientInput } from '../../domain/inputSchemas';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import type { RootScreenProps } from '../../routes/types';
import { createPatient, updatePatient } from '../../services/actions/patientActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { ContactFields, NEW_CONTACT } from './ContactFields';

type Props = RootScreenProps<'EditPatient'>;

export function EditPatientScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  const { params } = props.route;
  return params ? (
    <PatientCareLoader
      patientId={params.patientId}
      title={t('patients.form.editTitle')}
      renderScreen={({ patient }) => <PatientEditor {...props} patient={patient} />}
    />
  ) : (
    <PatientEditor {...props} />
  );
}

function toPatientInput(
  patient: Patient,
  phoneRegion: string,
  isContactsOnly: boolean,
): PatientInput {
  const { lastName, firstName, birthDate, address, accessInfo, alerts } = patient;
  const formatPhone = (phone: string | null): string => formatPhoneNumber(phone ?? '', phoneRegion);
  const contacts = patient.contacts.map(contact => ({
    ...contact,
    phone: formatPhone(contact.phone),
  }));
  return {
    lastName,
    firstName,
    birthDate,
    address,
    accessInfo,
    alerts,
    contacts: isContactsOnly && contacts.length === 0 ? [NEW_CONTACT] : contacts,
    phone: formatPhone(patient.phone),
  };
}

function PatientEditor(props: Props & { patient?: Patient }): ReactNode {
  const { t } = useTranslation();
  const { navigation, route } = props;
  const isContactsOnly = route.params?.isContactsOnly ?? false;
  const { showToast } = useToast();
  const isTwoPane = useIsTwoPane();
  const runAction = useRunAction();
  const { phoneRegion } = useMembership().practice;
  // The record as the form opened: a colleague's edit that arrives meanwhile is not overwritten.
  const [patient] = useState(props.patient);
  const form = usePatientForm(
    patient
      ? toPatientInput(patient, phoneRegion, isContactsOnly)
      : { ...EMPTY_PATIENT_INPUT, alerts: '', contacts: [] },
  );

  async function savePatient(input: PatientInput): Promise<() => void> {
    if (!patient) {
      const { id: patientId } = await runAction(createPatient, input);
      return () =>
        isTwoPane
          ? navigation.popTo('Tabs', { screen: 'Patients', params: { patientId } })
          : navigation.replace('PatientDetail', { patientId });
    }
    await runAction(updatePatient, { patient, input });
    showToast({ message: t('patients.form.saved') });
    return navigation.goBack;
  }

  return (
    <CareFormScreen
      title={t(patient ? 'patients.form.editTitle' : 'patientForm.newPatient')}
      submitLabel={t('patientForm.savePatient')}
      form={form}
      onSave={savePatient}
      renderNotices={() => (
        <DuplicatePatientNotice
          control={form.control}
          patientId={patient?.id}
          actionLabel={t('patients.form.openDuplicate')}
          onSelect={({ id }) => navigation.push('PatientDetail', { patientId: id })}
        />
      )}
    >
      {!isContactsOnly && (
        <Card>
          <PatientForm form={form} />
          <FormTextField
            control={form.control}
            name="alerts"
            label={t('patients.form.alerts')}
            placeholder={t('patients.form.alertsPlaceholder')}
            hint={t('patients.form.alertsHint')}
            multiline
          />
        </Card>
      )}
      <ContactFields control={form.control} />
    </CareFormScreen>
  );
}
