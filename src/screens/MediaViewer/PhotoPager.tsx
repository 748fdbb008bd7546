import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaLabels } from '../../components/media/useMediaLabels';
import type { MedicalPhoto } from '../../domain/entities';
import { Pager } from './Pager';

interface Props {
  photo: MedicalPhoto;
  /** Newest first, including `photo`. */
  photos: readonly MedicalPhoto[];
  onSelect(photoId: string): void;
}

export function PhotoPager({ photo, photos, onSelect }: Props): ReactNode {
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
