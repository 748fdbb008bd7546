import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberList } from '../../components/account/useMemberList';
import {
  Avatar,
  BackHeader,
  Card,
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  Screen,
  useToast,
} from '../../components/common';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import type { RootScreenProps } from '../../routes/types';
import { useMembership } from '../../store/hooks';
import type { MemberSummary } from '../../store/queries/memberQueries';
import { DeactivationSheet, type DeactivationType } from './DeactivationSheet';
import { MemberAccess } from './MemberAccess';
import { MemberActionsCard } from './MemberActionsCard';
import { MemberStatusTag } from './MemberStatusTag';
import { DEACTIVATED_STATUSES } from './memberStatus';

export function MemberDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { memberList, error, refetch } = useMemberList();
  const [deactivationType, setDeactivationType] = useState<DeactivationType>();
  const members = memberList?.members ?? [];
  const member = members.find(
    ({ practitioner }) => practitioner.id === route.params.practitionerId,
  );

  function renderFallback(): ReactNode {
    if (memberList) {
      return <EmptyState icon={faUserSlash} title={t('members.notListed')} />;
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <Screen header={<BackHeader title={t('members.detailTitle')} />}>
      {member ? (
        <>
          <IdentityCard member={member} />
          {!DEACTIVATED_STATUSES.includes(member.status) && <MemberAccess member={member} />}
          <MemberActionsCard member={member} onDeactivate={setDeactivationType} />
        </>
      ) : (
        renderFallback()
      )}
      {member && deactivationType && (
        <DeactivationSheet
          type={deactivationType}
          member={member}
          colleagues={members.filter(other => other !== member && other.status === 'active')}
          onClose={() => setDeactivationType(undefined)}
          onDone={() => {
            const name = member.practitioner.displayName;
            showToast({ message: t(`members.${deactivationType}.done`, { name }) });
            setDeactivationType(undefined);
            if (navigation.isFocused()) {
              navigation.goBack();
            }
          }}
        />
      )}
    </Screen>
  );
}

function IdentityCard({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const { phoneRegion } = useMembership().practice;
  const { displayName, profession, email, phone } = member.practitioner;
  const details = [
    t(`members.professions.${profession}`),
    email,
    phone && formatPhoneNumber(phone, phoneRegion),
  ];
  return (
    <Card isList>
      <ListRow
        title={displayName}
        subtitle={details.filter(Boolean).join('\n')}
        leading={<Avatar name={displayName} size={52} />}
        trailing={<MemberStatusTag status={member.status} />}
      />
    </Card>
  );
}
