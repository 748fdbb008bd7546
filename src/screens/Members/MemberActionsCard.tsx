import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPeopleArrows } from '@fortawesome/free-solid-svg-icons/faPeopleArrows';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcomeToast } from '../../components/account/useOutcomeToast';
import { Card, DividedList, ListRow } from '../../components/common';
import { type MemberSummary, useActivateMemberMutation } from '../../store/queries/memberQueries';
import type { DeactivationType } from './DeactivationSheet';
import { DEACTIVATED_STATUSES, FORMER_STATUSES } from './memberStatus';

interface Props {
  member: MemberSummary;
  onDeactivate(type: DeactivationType): void;
}

export function MemberActionsCard({ member, onDeactivate }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportOutcome = useOutcomeToast();
  const [activateMember, { isLoading }] = useActivateMemberMutation();
  const { practitioner, status, upcomingVisitCount: count } = member;
  const { id: practitionerId, displayName: name } = practitioner;
  const hasInvitation =
    status === 'invited' || (status === 'accessEnded' && !practitioner.authSubject);
  const rows: ComponentProps<typeof ListRow>[] = [];

  if (practitioner.authSubject) {
    rows.push({
      title: t('devices.title'),
      subtitle: t('devices.description'),
      icon: faMobileScreen,
      onPress: () => navigation.navigate('Devices', { practitionerId }),
    });
  } else if (status !== 'accountDeleted') {
    rows.push({
      title: t(hasInvitation ? 'members.invite.again' : 'members.invite.listed'),
      icon: faPaperPlane,
      onPress: () => navigation.navigate('InviteMember', { practitionerId }),
    });
  }
  if (count > 0 && FORMER_STATUSES.includes(status)) {
    rows.push({
      title: t('members.handOver.action'),
      subtitle: t('members.uncoveredVisits', { count }),
      icon: faPeopleArrows,
      onPress: () => onDeactivate('handOver'),
    });
  }
  if (!DEACTIVATED_STATUSES.includes(status)) {
    const type = hasInvitation ? 'cancelInvitation' : 'deactivate';
    rows.push({
      title: t(`members.${type}.action`),
      icon: faUserSlash,
      isDestructive: true,
      trailing: null,
      onPress: () => onDeactivate(type),
    });
  } else if (practitioner.authSubject) {
    rows.push({
      title: t('members.reactivate'),
      icon: faUserCheck,
      isDisabled: isLoading,
      trailing: null,
      onPress: () =>
        reportOutcome(activateMember({ practitionerId }), t('members.reactivated', { name })),
    });
  }

  return (
    <Card isList>
      <DividedList>
        {rows.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
      </DividedList>
    </Card>
  );
}
