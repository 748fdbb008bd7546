import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, ErrorState, LoadingState } from '../../components/common';
import { useStoredImage } from '../../components/media/useStoredImage';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import type { MediaRecord } from '../../domain/media';
import type { ImageKey } from '../../services/media/mediaFiles';

interface Props {
  record: MediaRecord;
  label: string;
  pageNumber?: number;
  variant?: ImageKey['variant'];
}

/** A zoomable page or photo, or the reason why it cannot be shown yet. */
export function StoredImageView(props: Props): ReactNode {
  const { record, label, pageNumber = 1, variant = 'original' } = props;
  const { t } = useTranslation();
  const { uri, errorCode, retry } = useStoredImage({ entityId: record.id, pageNumber, variant });

  function renderUnavailableState(): ReactNode {
    if (record.uploadState === 'local' || errorCode === 'media_not_ready') {
      const reason = variant === 'scor' ? 'scorPending' : 'notUploaded';
      return (
        <EmptyState
          icon={faClock}
          title={t(`media.viewer.${reason}Title`)}
          message={t(`media.viewer.${reason}Message`)}
        />
      );
    }
    if (errorCode === 'network_error') {
      return (
        <EmptyState
          icon={faCloudArrowDown}
          title={t('media.viewer.offlineTitle')}
          message={t('media.viewer.offlineMessage')}
        />
      );
    }
    return <ErrorState error={errorCode} onRetry={retry} />;
  }

  if (uri) {
    return <ZoomableImage key={uri} uri={uri} label={label} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.state}>
      {errorCode ? renderUnavailableState() : <LoadingState />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
