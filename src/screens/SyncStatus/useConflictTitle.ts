import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import type { ConflictItem } from '../../store/queries/syncQueries';

/** Returns "Marcel Roux · today" for a visit, and the patient's name for another record. */
export function useConflictTitle({ patientName, visit }: ConflictItem): string {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const name = patientName ?? t('syncStatus.deletedRecord');
  return visit ? `${name} · ${formatDayInSentence(visit.date)}` : name;
}
