import { faHouseMedical } from '@fortawesome/free-solid-svg-icons/faHouseMedical';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberList } from '../../components/account/useMemberList';
import { useRoleDescription } from '../../components/account/useRoleDescription';
import { Card, DetailRow, DividedList, ListRow, Tag } from '../../components/common';
import { useMembership } from '../../store/hooks';

export function PracticeSection(): ReactNode {
  const { t } = useTranslation();
  const { practice, practitioner } = useMembership();
  const roleDescription = useRoleDescription(practitioner);
  const practiceRow = { title: practice.name, subtitle: roleDescription, icon: faHouseMedical };
  return (
    <Card isList title={t('settings.practice')}>
      {practitioner.canPlan ? (
        <DividedList>
          <DetailRow {...practiceRow} route={{ name: 'EditPractice' }} />
          <MembersRow />
        </DividedList>
      ) : (
        <ListRow {...practiceRow} />
      )}
    </Card>
  );
}

function MembersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberList } = useMemberList();
  const count = memberList?.members.filter(({ status }) => status === 'awaitingApproval').length;
  return (
    <ListRow
      title={t('members.title')}
      subtitle={t('settings.membersDescription')}
      icon={faUserGroup}
      trailing={
        count ? <Tag tone="warning" label={t('members.requestCount', { count })} /> : undefined
      }
      onPress={() => navigation.navigate('Members')}
    />
  );
}
