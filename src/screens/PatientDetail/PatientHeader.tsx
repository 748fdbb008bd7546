import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  BackHeader,
  ConfirmDialog,
  IconButton,
  useToast,
} from '../../components/common';
import { getPatientName, type Patient } from '../../domain/entities';
import { hasCurrentPause } from '../../domain/recurrence';
import { archivePatient, restorePatient } from '../../services/actions/suspensionActions';
import { useRunAction } from '../../store/hooks';
import { useToday } from '../../store/useToday';
import { PauseSheet } from './PauseSheet';

export function PatientHeader({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showToast } = useToast();
  const runAction = useRunAction();
  const isPaused = hasCurrentPause(patient, useToday());
  const [openSheet, setOpenSheet] = useState<'menu' | 'pause' | 'archive' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const patientId = patient.id;
  const name = getPatientName(patient);

  async function endCare(): Promise<void> {
    closeSheet();
    await runAction(archivePatient, { patientId });
    showToast({
      message: t('patients.archive.done'),
      onUndo: () => runAction(restorePatient, { patientId }),
    });
  }

  return (
    <>
      <BackHeader
        title={name}
        actions={
          <>
            <IconButton
              icon={faPen}
              color="onHeader"
              label={t('patients.form.editTitle')}
              onPress={() => navigation.navigate('EditPatient', { patientId })}
            />
            {!patient.archivedAt && (
              <IconButton
                icon={faEllipsisVertical}
                color="onHeader"
                label={t('common.moreActions')}
                onPress={() => setOpenSheet('menu')}
              />
            )}
          </>
        }
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={name}
          onClose={closeSheet}
          actions={[
            {
              label: t(isPaused ? 'patients.pause.edit' : 'patients.pause.action'),
              description: isPaused ? undefined : t('patients.pause.actionHint'),
              icon: faPause,
              onPress: () => setOpenSheet('pause'),
            },
            {
              label: t('patients.archive.action'),
              icon: faBoxArchive,
              isDestructive: true,
              onPress: () => setOpenSheet('archive'),
            },
          ]}
        />
      )}
      {openSheet === 'pause' && <PauseSheet patient={patient} onClose={closeSheet} />}
      {openSheet === 'archive' && (
        <ConfirmDialog
          title={t('patients.archive.title', { name })}
          message={t('patients.archive.message')}
          confirmLabel={t('patients.archive.action')}
          isDestructive
          onCancel={closeSheet}
          onConfirm={() => endCare().catch(showError)}
        />
      )}
    </>
  );
}
