import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/common';
import { useMediaLabels } from '../../components/media/useMediaLabels';
import type { MedicalPhoto } from '../../domain/entities';

interface Props<Target> {
  label: string;
  previous: { label: string; target: Target | undefined };
  next: { label: string; target: Target | undefined };
  onSelect(target: Target): void;
}

/** A label between two arrows. An arrow without a target is disabled. */
export function Pager<Target>({ label, previous, next, onSelect }: Props<Target>): ReactNode {
  const [previousButton, nextButton] = [previous, next].map(arrow => (
    <IconButton
      icon={arrow === previous ? faChevronLeft : faChevronRight}
      label={arrow.label}
      iconSize={16}
      isDisabled={arrow.target === undefined}
      onPress={() => arrow.target !== undefined && onSelect(arrow.target)}
    />
  ));
  return (
    <View style={styles.pager}>
      {previousButton}
      <AppText aria-live="polite" variant="bodyStrong" isCentered style={styles.label}>
        {label}
      </AppText>
      {nextButton}
    </View>
  );
}

interface PhotoPagerProps {
  photo: MedicalPhoto;
  /** Newest first, including `photo`. */
  photos: readonly MedicalPhoto[];
  onSelect(photoId: string): void;
}

export function PhotoPager({ photo, photos, onSelect }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const { formatCaptureDate } = useMediaLabels();
  const index = photos.indexOf(photo);
  return (
    <Pager
      label={formatCaptureDate(photo)}
      previous={{ label: t('media.viewer.olderPhoto'), target: photos[index + 1]?.id }}
      next={{ label: t('media.viewer.newerPhoto'), target: photos[index - 1]?.id }}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', flexDirection: 'row' },
  label: { flex: 1 },
});
