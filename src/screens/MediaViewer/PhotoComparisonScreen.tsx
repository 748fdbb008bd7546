import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, BackHeader, Screen } from '../../components/common';
import { useMediaLabels } from '../../components/media/useMediaLabels';
import { usePatientTitle } from '../../components/usePatientTitle';
import { countDaysBetween } from '../../domain/civilDates';
import type { MedicalPhoto } from '../../domain/entities';
import type { RootScreenProps } from '../../routes/types';
import { useTheme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PhotoPager } from './PhotoPager';
import { StoredImageView } from './StoredImageView';
import { useSitePhotos } from './useSitePhotos';

/** Two photos of one body site side by side, the older one first. */
export function PhotoComparisonScreen({ route }: RootScreenProps<'PhotoComparison'>): ReactNode {
  const { patientId, photoId } = route.params;
  const { t } = useTranslation();
  const { getCaptureDate } = useMediaLabels();
  const { photo, photos } = useSitePhotos(patientId, photoId);
  const title = usePatientTitle(photo?.bodySite ?? t('media.photos'), patientId);
  const [selectedIds, setSelectedIds] = useState<[string, string] | null>(null);

  // The oldest photo has no predecessor, so it is paired with its successor.
  const defaultIndex = Math.min(photo ? photos.indexOf(photo) : 0, photos.length - 2);
  const [older, newer] = selectedIds
    ? selectedIds.map(id => photos.find(candidate => candidate.id === id))
    : [photos[defaultIndex + 1], photos[defaultIndex]];
  if (!older || !newer) {
    return <MissingRecordScreen title={title} patientId={patientId} />;
  }

  const dayCount = countDaysBetween(getCaptureDate(older), getCaptureDate(newer));
  return (
    <Screen isScrollable={false} header={<BackHeader title={title} />}>
      <AppText variant="heading" isCentered style={styles.interval}>
        {dayCount > 0
          ? t('media.viewer.daysApart', { count: dayCount })
          : t('media.viewer.sameDay')}
      </AppText>
      <View style={styles.panes}>
        <Pane
          photo={older}
          photos={photos.slice(photos.indexOf(newer) + 1)}
          onSelect={id => setSelectedIds([id, newer.id])}
        />
        <Pane
          photo={newer}
          photos={photos.slice(0, photos.indexOf(older))}
          onSelect={id => setSelectedIds([older.id, id])}
        />
      </View>
    </Screen>
  );
}

interface PaneProps {
  photo: MedicalPhoto;
  photos: readonly MedicalPhoto[];
  onSelect(photoId: string): void;
}

function Pane(props: PaneProps): ReactNode {
  const { photo } = props;
  const { colors } = useTheme();
  const { formatPhoto } = useMediaLabels();
  return (
    <View style={[styles.pane, { backgroundColor: colors.surface }]}>
      <PhotoPager {...props} />
      <StoredImageView record={photo} label={formatPhoto(photo)} />
      <ScrollView tabIndex={0} style={styles.comment} contentContainerStyle={styles.commentContent}>
        <AppText variant="caption">{photo.comment}</AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  interval: { paddingTop: spacing.md },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xs, padding: spacing.sm },
  pane: { ...shadows.card, borderRadius: radii.card, flex: 1, overflow: 'hidden' },
  // A fixed height keeps both images at the same scale.
  comment: { flexGrow: 0, height: 88 },
  commentContent: { padding: spacing.sm },
});
