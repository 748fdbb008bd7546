import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BackHeader, IconButton, Screen } from '../../components/common';
import { DeleteMediaDialog } from '../../components/media/DeleteMediaDialog';
import { UploadStateTag } from '../../components/media/UploadStateTag';
import { useMediaLabels } from '../../components/media/useMediaLabels';
import { usePatientTitle } from '../../components/usePatientTitle';
import { getMediaDeletionError, type MediaRecord } from '../../domain/media';
import { useMembership } from '../../store/hooks';
import { spacing } from '../../styles/tokens';

interface Props {
  title: string;
  record: MediaRecord;
  /** Shown under the image, after the date and the author. */
  controls: ReactNode;
  children: ReactNode;
}

/** The frame of a document or photo: its date, author and state, and deletion for its author. */
export function ViewerLayout({ title, record, controls, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatByline } = useMediaLabels();
  const deletionError = getMediaDeletionError(record, useMembership().practitioner.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={usePatientTitle(title, record.patientId)}
          actions={
            deletionError !== 'not_author' && (
              <IconButton
                icon={faTrash}
                label={t('common.delete')}
                color="onHeader"
                isDisabled={deletionError !== null}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <View style={styles.byline}>
            <AppText variant="caption" color="textMuted">
              {formatByline(record)}
            </AppText>
            <UploadStateTag record={record} />
          </View>
          {deletionError === 'already_exported' && (
            <AppText variant="caption" color="textMuted">
              {t('media.viewer.exportedHint')}
            </AppText>
          )}
          {controls}
        </>
      }
    >
      {children}
      {isConfirmingDeletion && (
        <DeleteMediaDialog
          entityId={record.id}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  byline: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
});
