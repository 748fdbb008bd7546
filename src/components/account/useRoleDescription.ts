import { useTranslation } from 'react-i18next';
import type { Practitioner } from '../../domain/entities';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns text such as "Nurse · Coordinator" or "Nurse · Locum until Sun 31 Jan". */
export function useRoleDescription({ profession, canPlan, accessEndDate }: Practitioner): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return [
    t(`members.professions.${profession}`),
    canPlan && t('members.coordinator'),
    accessEndDate && t('members.locumUntil', { date: formatDate(accessEndDate) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
