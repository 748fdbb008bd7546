import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { BodySitePhotos } from '../../domain/media';
import { useGetPatientMediaQuery } from '../../store/queries/mediaQueries';
import { spacing } from '../../styles/tokens';
import { AppText, Button, Card, Touchable } from '../common';
import { Thumbnail } from './Thumbnail';
import { useMediaLabels } from './useMediaLabels';

const THUMBNAIL_SIZE = 88;

interface Props {
  patientId: string;
  isHiddenWhenEmpty?: boolean;
  /** Offers to take a photo that belongs to no visit. */
  hasAddButton?: boolean;
}

/** A card with a patient's photos: one row for each body site, newest first. */
export function PhotoGallery({ patientId, isHiddenWhenEmpty, hasAddButton }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sites = useGetPatientMediaQuery(patientId).currentData?.sites;

  if (!sites || (sites.length === 0 && isHiddenWhenEmpty)) {
    return null;
  }
  return (
    <Card
      title={t('media.photos')}
      action={
        hasAddButton && (
          <Button
            variant="text"
            icon={faCamera}
            label={t('common.add')}
            accessibilityLabel={t('media.tiles.photoLabel')}
            onPress={() => navigation.navigate('MedicalPhoto', { patientId })}
          />
        )
      }
    >
      {sites.length === 0 && <AppText color="textMuted">{t('media.noPhotos')}</AppText>}
      {sites.map(site => (
        <BodySiteRow key={site.bodySite} site={site} />
      ))}
    </Card>
  );
}

function BodySiteRow({ site: { bodySite, photos } }: { site: BodySitePhotos }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCaptureDate, formatPhoto } = useMediaLabels();
  const { patientId, id: latestId } = photos[0];
  return (
    <View style={styles.site}>
      <View style={styles.siteHeader}>
        <AppText variant="bodyMedium" style={styles.siteName}>
          {bodySite}
        </AppText>
        {photos.length > 1 && (
          <Button
            variant="text"
            label={t('media.viewer.compare')}
            accessibilityLabel={t('media.viewer.compareSite', { bodySite })}
            style={styles.compareButton}
            onPress={() => navigation.navigate('PhotoComparison', { patientId, photoId: latestId })}
          />
        )}
      </View>
      <FlatList
        horizontal
        data={photos}
        // Each rendered photo may download its thumbnail.
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.photos}
        renderItem={({ item }) => (
          <Touchable
            aria-label={formatPhoto(item)}
            onPress={() => navigation.navigate('PhotoViewer', { patientId, photoId: item.id })}
            style={styles.photo}
          >
            <Thumbnail entityId={item.id} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
            <AppText variant="caption" color="textMuted" isCentered>
              {formatCaptureDate(item)}
            </AppText>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  site: { gap: spacing.sm },
  siteHeader: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  siteName: { flex: 1 },
  compareButton: { marginVertical: -spacing.md },
  photos: { gap: spacing.sm },
  photo: { gap: spacing.xs, width: THUMBNAIL_SIZE },
});
