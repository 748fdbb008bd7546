import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, useToast } from '../../components/common';
import { getPatientName, type Patient } from '../../domain/entities';
import { hasCurrentPause } from '../../domain/recurrence';
import { useFormatters } from '../../i18n/useFormatters';
import {
  restorePatient,
  resumeCare,
  setSuspension,
} from '../../services/actions/suspensionActions';
import { useRunAction } from '../../store/hooks';
import { useToday } from '../../store/useToday';

/** Says that care is paused or ended, and offers the way back. */
export function SuspensionNotice({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDateTime } = useFormatters();
  const { showError, showToast } = useToast();
  const runAction = useRunAction();
  const today = useToday();
  const [isRestoring, setIsRestoring] = useState(false);
  const { id: patientId, archivedAt, pauseStartDate, pauseEndDate } = patient;

  async function resumeVisits(): Promise<void> {
    await runAction(resumeCare, { patientId });
    showToast({
      message: t('patients.pause.resumed'),
      onUndo: () => runAction(setSuspension, { patientId, pauseStartDate, pauseEndDate }),
    });
  }

  if (archivedAt) {
    return (
      <>
        <Notice
          tone="warning"
          icon={faBoxArchive}
          title={t('patients.archive.tag')}
          message={t('patients.archive.notice', { date: formatRelativeDateTime(archivedAt) })}
          action={{ label: t('patients.archive.restore'), onPress: () => setIsRestoring(true) }}
        />
        {isRestoring && (
          <ConfirmDialog
            title={t('patients.archive.restoreTitle', { name: getPatientName(patient) })}
            message={t('patients.archive.restoreMessage')}
            confirmLabel={t('patients.archive.restore')}
            onCancel={() => setIsRestoring(false)}
            onConfirm={() => {
              setIsRestoring(false);
              runAction(restorePatient, { patientId }).catch(showError);
            }}
          />
        )}
      </>
    );
  }
  if (!pauseStartDate || !hasCurrentPause(patient, today)) {
    return null;
  }
  const isUpcoming = pauseStartDate > today;
  const startDate = formatDate(pauseStartDate);
  return (
    <Notice
      tone="warning"
      icon={faPause}
      title={t(isUpcoming ? 'patients.pause.upcomingTitle' : 'patients.pause.title')}
      message={
        pauseEndDate
          ? t('patients.pause.range', { startDate, endDate: formatDate(pauseEndDate) })
          : t('patients.pause.openRange', { startDate })
      }
      action={{
        label: t(isUpcoming ? 'patients.pause.cancel' : 'patients.pause.resume'),
        onPress: () => resumeVisits().catch(showError),
      }}
    />
  );
}
