import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Button } from '../../components/common';
import { useMediaLabels } from '../../components/media/useMediaLabels';
import type { RootScreenProps } from '../../routes/types';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PhotoPager } from './PhotoPager';
import { StoredImageView } from './StoredImageView';
import { useSitePhotos } from './useSitePhotos';
import { ViewerLayout } from './ViewerLayout';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { formatPhoto } = useMediaLabels();
  const { photo, photos } = useSitePhotos(route.params.patientId, route.params.photoId);

  if (!photo) {
    return <MissingRecordScreen title={t('media.photos')} patientId={route.params.patientId} />;
  }
  return (
    <ViewerLayout
      title={photo.bodySite}
      record={photo}
      controls={
        <>
          {photo.comment !== '' && (
            <ScrollView tabIndex={0} style={styles.comment}>
              <AppText>{photo.comment}</AppText>
            </ScrollView>
          )}
          {photos.length > 1 && (
            <>
              <PhotoPager
                photo={photo}
                photos={photos}
                onSelect={photoId => navigation.setParams({ photoId })}
              />
              <Button
                variant="secondary"
                icon={faTableColumns}
                label={t('media.viewer.compare')}
                onPress={() => navigation.navigate('PhotoComparison', route.params)}
              />
            </>
          )}
        </>
      }
    >
      <StoredImageView record={photo} label={formatPhoto(photo)} />
    </ViewerLayout>
  );
}

const styles = StyleSheet.create({
  comment: { maxHeight: 100 },
});
