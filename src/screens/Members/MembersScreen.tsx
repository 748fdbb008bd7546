import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberList } from '../../components/account/useMemberList';
import { useOutcomeToast } from '../../components/account/useOutcomeToast';
import {
  BackHeader,
  Button,
  Card,
  DividedList,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  useOpenDetail,
} from '../../components/common';
import { useMembership } from '../../store/hooks';
import { type MemberSummary, useUpdatePracticeMutation } from '../../store/queries/memberQueries';
import { JoinRequestCard } from './JoinRequestCard';
import { MemberRow } from './MemberRow';
import { PracticeCodeCard } from './PracticeCodeCard';
import { FORMER_STATUSES } from './memberStatus';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberList, error, refetch } = useMemberList();
  // A server restore may have undone a deactivation.
  const { needsMemberReview } = useMembership().practice;
  const openDetail = useOpenDetail();
  const reportOutcome = useOutcomeToast();
  const [updatePractice] = useUpdatePracticeMutation();
  const header = <BackHeader title={t('members.title')} />;
  if (!memberList) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const selectMembers = (...statuses: MemberSummary['status'][]): MemberSummary[] =>
    memberList.members.filter(({ status }) => statuses.includes(status));
  const endReview = (): Promise<void> =>
    reportOutcome(updatePractice({ needsMemberReview: false }), t('members.review.done'));

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('members.invite.title')}
          icon={faUserPlus}
          onPress={() => openDetail({ name: 'InviteMember' })}
        />
      }
    >
      {needsMemberReview && (
        <Notice
          tone="warning"
          title={t('members.review.title')}
          message={t('members.review.instructions')}
          action={{ label: t('members.review.confirm'), onPress: endReview }}
        />
      )}
      {selectMembers('awaitingApproval').map(({ practitioner }) => (
        <JoinRequestCard key={practitioner.id} practitioner={practitioner} />
      ))}
      <MemberGroup
        title={t('members.team')}
        members={selectMembers('active', 'invited', 'notInvited')}
      />
      <PracticeCodeCard joinCode={memberList.joinCode} />
      <MemberGroup title={t('members.former')} members={selectMembers(...FORMER_STATUSES)} />
    </Screen>
  );
}

function MemberGroup({ title, members }: { title: string; members: MemberSummary[] }): ReactNode {
  if (members.length === 0) {
    return null;
  }
  return (
    <Card isList title={title}>
      <DividedList>
        {members.map(member => (
          <MemberRow key={member.practitioner.id} member={member} />
        ))}
      </DividedList>
    </Card>
  );
}
