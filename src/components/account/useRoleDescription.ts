import { useTranslation } from 'react-i18next';
import type { Practitioner } from '../../domain/entities';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns text such as "Locum · until 31 January". */
export function useRoleDescription({ canPlan, accessEndDate }: Practitioner): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const memberRole = t(accessEndDate ? 'members.access.locum' : 'members.practitioner');
  const role = canPlan ? t('members.coordinator') : memberRole;
  return accessEndDate ? t('members.roleUntil', { role, date: formatDate(accessEndDate) }) : role;
}
