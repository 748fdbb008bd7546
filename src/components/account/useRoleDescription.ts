import { useTranslation } from 'react-i18next';
import type { Practitioner } from '../../domain/entities';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns text such as "Practitioner · until 31 January". */
export function useRoleDescription({ canPlan, accessEndDate }: Practitioner): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const role = t(canPlan ? 'members.coordinator' : 'members.practitioner');
  return accessEndDate ? t('members.roleUntil', { role, date: formatDate(accessEndDate) }) : role;
}
