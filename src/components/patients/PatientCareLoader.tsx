import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PatientCare, useGetPatientCareQuery } from '../../store/queries/patientCareQueries';
import { BackHeader, EmptyState, ErrorState, LoadingState, Screen } from '../common';

interface Props {
  patientId: string;
  /** The header's title until `renderScreen` takes over. */
  title: string;
  /** Keeps loading until it holds: a record that was just saved is not in the cached result. */
  isReady?(care: PatientCare): boolean;
  renderScreen(care: PatientCare): ReactNode;
}

/** Shows the loading, error and missing states of a screen about one patient. */
export function PatientCareLoader({ patientId, title, isReady, renderScreen }: Props): ReactNode {
  const { t } = useTranslation();
  const { currentData: care, error, refetch } = useGetPatientCareQuery(patientId);
  if (care && (isReady?.(care) ?? true)) {
    return renderScreen(care);
  }
  return (
    <Screen header={<BackHeader title={title} />}>
      {care === null && (
        <EmptyState
          icon={faUserSlash}
          title={t('patients.detail.missing')}
          message={t('patients.detail.missingHint')}
        />
      )}
      {care !== null && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
