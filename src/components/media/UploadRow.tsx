import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faFileMedical } from '@fortawesome/free-solid-svg-icons/faFileMedical';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { type ReactNode, useCallback, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCaptureTime, isDocument } from '../../domain/media';
import { getErrorMessage } from '../../i18n/errorMessages';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { getMediaUploadQueue } from '../../services/media/mediaQueues';
import { useServices } from '../../store/hooks';
import type { Upload } from '../../store/queries/mediaQueries';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText, IconButton, ListRow } from '../common';
import { DeleteMediaDialog } from './DeleteMediaDialog';
import { useMediaLabels } from './useMediaLabels';

/** No retry can succeed after these errors, so the user may delete the item. */
const PERMANENT_ERROR_CODES = [
  'file_missing',
  'image_not_jpeg',
  'image_too_large',
  'image_truncated',
];

/** Returns the bytes sent of the page in flight, or null if `entityId` is not being uploaded. */
function useSentByteCount(entityId: string): number | null {
  const { workspace } = useServices().session;
  const queue = workspace && getMediaUploadQueue(workspace);
  const subscribe = useCallback(
    (listener: () => void) => queue?.progressUpdates.subscribe(listener) ?? (() => {}),
    [queue],
  );
  return useSyncExternalStore(subscribe, () =>
    queue?.progress?.entityId === entityId ? queue.progress.sentByteCount : null,
  );
}

function sumByteCounts(pages: Upload['pages']): number {
  return pages.reduce((total, page) => total + page.byteCount, 0);
}

/** A document or photo of the upload queue, with its progress or the reason why it waits. */
export function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { id, record, patientName, pages } = upload;
  const { t, i18n } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { formatDocument } = useMediaLabels();
  const sentByteCount = useSentByteCount(id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const byteCount = sumByteCounts(pages);
  const uploadedByteCount = sumByteCounts(pages.filter(page => page.state === 'uploaded'));
  const percent = Math.floor((100 * (uploadedByteCount + (sentByteCount ?? 0))) / byteCount);
  const size = Math.max(byteCount / 1e6, 0.1).toLocaleString(i18n.language, {
    maximumFractionDigits: 1,
  });
  const errorCode = sentByteCount === null ? pages.find(page => page.errorCode)?.errorCode : null;
  const isPermanent = PERMANENT_ERROR_CODES.includes(errorCode ?? '');
  const hasExplanation = isPermanent || errorCode === 'media_storage_full';

  let name = t('media.uploads.orphan');
  if (record) {
    name = isDocument(record)
      ? formatDocument(record)
      : t('media.uploads.photo', { bodySite: record.bodySite });
  }
  const details = [
    record && capitalize(formatRecentTime(getCaptureTime(record))),
    t('media.uploads.size', { size }),
    sentByteCount !== null && t('media.uploads.progress', { percent }),
  ];

  return (
    <View>
      <ListRow
        icon={record && isDocument(record) ? faFileMedical : faCamera}
        title={[name, patientName].filter(Boolean).join(' · ')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          (isPermanent || errorCode === 'missing_reference') && (
            <IconButton
              icon={faTrash}
              label={t('common.delete')}
              color="danger"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
      />
      {(sentByteCount !== null || percent > 0) && <ProgressBar label={name} percent={percent} />}
      {errorCode ? (
        <AppText variant="caption" color={isPermanent ? 'danger' : 'warning'} style={styles.detail}>
          {hasExplanation ? getErrorMessage(errorCode) : t('media.uploads.retrying')}
        </AppText>
      ) : null}
      {isConfirmingDeletion && (
        <DeleteMediaDialog entityId={id} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </View>
  );
}

function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.detail, styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ backgroundColor: colors.primary, flex: 1, width: `${percent}%` }} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's text.
  detail: { marginBottom: spacing.md, marginLeft: spacing.xxl },
  track: { borderRadius: radii.pill, height: 6, overflow: 'hidden' },
});
