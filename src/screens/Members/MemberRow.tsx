import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoleDescription } from '../../components/account/useRoleDescription';
import { Avatar, ListRow } from '../../components/common';
import { useMembership } from '../../store/hooks';
import type { MemberSummary } from '../../store/queries/memberQueries';
import { MemberStatusTag } from './MemberStatusTag';
import { FORMER_STATUSES } from './memberStatus';

export function MemberRow({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practitioner, status, upcomingVisitCount: count } = member;
  const name = practitioner.displayName;
  const isSelf = useMembership().practitioner.id === practitioner.id;
  const roleDescription = useRoleDescription(practitioner);
  const hasUncoveredVisits = count > 0 && FORMER_STATUSES.includes(status);
  return (
    <ListRow
      title={isSelf ? t('common.selfName', { name }) : name}
      subtitle={hasUncoveredVisits ? t('members.uncoveredVisits', { count }) : roleDescription}
      leading={<Avatar name={name} size={40} />}
      trailing={status === 'active' ? undefined : <MemberStatusTag status={status} />}
      onPress={() => navigation.navigate('MemberDetail', { practitionerId: practitioner.id })}
    />
  );
}
