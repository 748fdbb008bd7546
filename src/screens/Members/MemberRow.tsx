import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoleDescription } from '../../components/account/useRoleDescription';
import { Avatar, DetailRow } from '../../components/common';
import { useMembership } from '../../store/hooks';
import type { MemberSummary } from '../../store/queries/memberQueries';
import { MemberStatusTag } from './MemberStatusTag';
import { FORMER_STATUSES } from './memberStatus';

export function MemberRow({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const { practitioner, status, upcomingVisitCount: count } = member;
  const name = practitioner.displayName;
  const isSelf = useMembership().practitioner.id === practitioner.id;
  const roleDescription = useRoleDescription(practitioner);
  const hasUncoveredVisits = count > 0 && FORMER_STATUSES.includes(status);
  return (
    <DetailRow
      title={isSelf ? t('common.selfName', { name }) : name}
      subtitle={hasUncoveredVisits ? t('members.uncoveredVisits', { count }) : roleDescription}
      leading={<Avatar name={name} size={40} />}
      trailing={status === 'active' ? undefined : <MemberStatusTag status={status} />}
      route={{ name: 'MemberDetail', params: { practitionerId: practitioner.id } }}
    />
  );
}
