import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps, Screen, SegmentedControl } from '../../components/common';
import { PatientPinCard } from '../../components/map/PatientPinCard';
import { PatientMeasurementsCard } from '../../components/measurements/PatientMeasurementsCard';
import { DocumentList } from '../../components/media/DocumentList';
import { PhotoGallery } from '../../components/media/PhotoGallery';
import { AddNoteSheet } from '../../components/notes/AddNoteSheet';
import { PatientCareLoader } from '../../components/patients/PatientCareLoader';
import { getPatientName } from '../../domain/entities';
import type { PatientCare } from '../../store/queries/patientCareQueries';
import { CarePlanCard, RenewalNotices } from './CarePlanCard';
import { ContactsCard } from './ContactsCard';
import { IdentityCard } from './IdentityCard';
import { NoteHistoryCard } from './NoteHistoryCard';
import { PatientHeader } from './PatientHeader';
import { SeriesCard } from './SeriesCard';
import { SuspensionNotice } from './SuspensionNotice';
import { VisitHistory } from './VisitHistory';

const SECTIONS = ['care', 'notes', 'files', 'visits'] as const;

type Section = (typeof SECTIONS)[number];

/** A patient's record, as a screen of its own or in the detail pane of a tablet. */
export function PatientDetailView({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PatientCareLoader
      patientId={patientId}
      title={t('patients.detail.title')}
      renderScreen={care => <PatientRecord care={care} />}
    />
  );
}

function PatientRecord({ care }: { care: PatientCare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<Section>('care');
  const [isAddingNote, setIsAddingNote] = useState(false);
  const { patient } = care;
  const patientId = patient.id;
  const primaryActions: Partial<Record<Section, ButtonProps>> = {
    notes: {
      label: t('patients.detail.addNote'),
      icon: faPenToSquare,
      onPress: () => setIsAddingNote(true),
    },
    ...(!patient.archivedAt && {
      care: {
        label: t('carePlan.add'),
        icon: faPlus,
        onPress: () => navigation.navigate('CarePlanItem', { patientId }),
      },
      visits: {
        label: t('round.newAppointment'),
        icon: faPlus,
        onPress: () => navigation.navigate('NewAppointment', { patientId }),
      },
    }),
  };
  const primaryAction = primaryActions[section];

  return (
    <Screen
      header={<PatientHeader patient={patient} />}
      footer={primaryAction && <Button {...primaryAction} />}
    >
      <SuspensionNotice patient={patient} />
      <IdentityCard patient={patient} />
      <SegmentedControl<Section>
        options={SECTIONS.map(value => ({ value, label: t(`patients.detail.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'care' && (
        <>
          {!patient.archivedAt && <RenewalNotices carePlan={care.carePlan} />}
          <CarePlanCard carePlan={care.carePlan} />
          {!patient.archivedAt && <SeriesCard care={care} />}
          <PatientMeasurementsCard patientId={patientId} />
          <ContactsCard patient={patient} />
          <PatientPinCard patient={patient} />
        </>
      )}
      {section === 'notes' && <NoteHistoryCard patientId={patientId} />}
      {section === 'files' && (
        <>
          <DocumentList patientId={patientId} />
          <PhotoGallery patientId={patientId} hasAddButton />
        </>
      )}
      {section === 'visits' && <VisitHistory patientId={patientId} />}
      {isAddingNote && (
        <AddNoteSheet
          patientId={patientId}
          patientName={getPatientName(patient)}
          onClose={() => setIsAddingNote(false)}
        />
      )}
    </Screen>
  );
}
