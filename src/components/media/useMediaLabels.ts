import { useTranslation } from 'react-i18next';
import { toCivilDate } from '../../domain/civilDates';
import type { Document, MedicalPhoto } from '../../domain/entities';
import { getCaptureTime, type MediaRecord } from '../../domain/media';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { formatColleagueName } from '../visits/names';

interface MediaLabels {
  getCaptureDate(record: MediaRecord): string;
  /** "Yesterday" */
  formatCaptureDate(record: MediaRecord): string;
  /** "Yesterday 08:20 · Léa" */
  formatByline(record: MediaRecord): string;
  /** "Prescription, 2 pages" */
  formatDocument(record: Document): string;
  /** "Left leg, Yesterday" */
  formatPhoto(photo: MedicalPhoto): string;
}

export function useMediaLabels(): MediaLabels {
  const { t } = useTranslation();
  const { timeZone } = useMembership().practice;
  const { formatRelativeDate, formatRelativeDateTime } = useFormatters();
  const { data: practitioners } = useGetPractitionersQuery();

  const getCaptureDate = (record: MediaRecord): string =>
    toCivilDate(getCaptureTime(record), timeZone);
  const formatCaptureDate = (record: MediaRecord): string =>
    formatRelativeDate(getCaptureDate(record));

  return {
    getCaptureDate,
    formatCaptureDate,
    formatByline(record) {
      const author = practitioners?.find(({ id }) => id === record.authorId);
      const time = capitalize(formatRelativeDateTime(getCaptureTime(record)));
      return author ? `${time} · ${formatColleagueName(author.displayName)}` : time;
    },
    formatDocument: ({ type, pages }) =>
      `${t(`media.documentTypes.${type}`)}, ${t('media.pageCount', { count: pages })}`,
    formatPhoto: photo =>
      t('media.photoLabel', { bodySite: photo.bodySite, date: formatCaptureDate(photo) }),
  };
}
