import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useMediaLabels } from '../../components/media/useMediaLabels';
import { useStoredImage } from '../../components/media/useStoredImage';
import type { MedicalPhoto } from '../../domain/entities';
import { darkColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

/** An inset of `photo`. A press lays it over the live image, to match its angle and distance. */
export function PreviousPhoto({ photo }: { photo: MedicalPhoto }): ReactNode {
  const { t } = useTranslation();
  const { formatCaptureDate } = useMediaLabels();
  const { uri } = useStoredImage({ entityId: photo.id, pageNumber: 1, variant: 'original' });
  const [isOverlaid, setIsOverlaid] = useState(false);
  return (
    <>
      {isOverlaid && uri ? (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Image resizeMode="contain" source={{ uri }} style={StyleSheet.absoluteFill} />
        </View>
      ) : null}
      <Touchable
        role="switch"
        aria-label={t('media.photo.showPrevious')}
        aria-checked={isOverlaid}
        onPress={() => setIsOverlaid(!isOverlaid)}
        style={[styles.inset, isOverlaid && styles.selectedInset]}
      >
        <Thumbnail entityId={photo.id} width={88} height={116} />
        <AppText variant="captionStrong" color="onHeader" isCentered style={styles.date}>
          {t('media.photo.previous', { date: formatCaptureDate(photo) })}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { opacity: 0.45, pointerEvents: 'none' },
  inset: {
    backgroundColor: darkColors.header,
    borderColor: darkColors.header,
    borderRadius: radii.control,
    borderWidth: 3,
    gap: 2,
    position: 'absolute',
    right: spacing.sm,
    top: spacing.sm,
  },
  selectedInset: { borderColor: darkColors.primary },
  date: { width: 88 },
});
