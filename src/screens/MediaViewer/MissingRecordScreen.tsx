import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, EmptyState, ErrorState, LoadingState, Screen } from '../../components/common';
import { useGetPatientMediaQuery } from '../../store/queries/mediaQueries';

interface Props {
  title: string;
  patientId: string;
}

/** Replaces a viewer whose record is loading, could not be read or has been deleted. */
export function MissingRecordScreen({ title, patientId }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: media, error, refetch } = useGetPatientMediaQuery(patientId);
  return (
    <Screen header={<BackHeader title={title} />}>
      {media && (
        <EmptyState
          icon={faImage}
          title={t('media.viewer.missingTitle')}
          message={t('media.viewer.missingMessage')}
        />
      )}
      {!media && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
