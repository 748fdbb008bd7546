import type { MedicalPhoto } from '../../domain/entities';
import { useGetPatientMediaQuery } from '../../store/queries/mediaQueries';

interface SitePhotos {
  photo: MedicalPhoto | undefined;
  /** The photos of the same body site, newest first, including `photo`. */
  photos: MedicalPhoto[];
}

export function useSitePhotos(patientId: string, photoId: string): SitePhotos {
  const { data } = useGetPatientMediaQuery(patientId);
  const isRequested = ({ id }: MedicalPhoto): boolean => id === photoId;
  const photos = data?.sites.find(site => site.photos.some(isRequested))?.photos ?? [];
  return { photo: photos.find(isRequested), photos };
}
