import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '../../components/common';
import { useMembership } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';

/** Shown to a coordinator who is the only member of her practice. */
export function InviteColleagueCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canPlan } = useMembership().practitioner;
  const { data: practitioners } = useGetPractitionersQuery();
  if (!canPlan || practitioners?.length !== 1) {
    return null;
  }
  return (
    <Card title={t('team.noColleagues.title')}>
      <AppText color="textMuted">{t('team.noColleagues.message')}</AppText>
      <Button
        variant="secondary"
        icon={faUserPlus}
        label={t('members.invite.title')}
        onPress={() => navigation.navigate('InviteMember')}
      />
    </Card>
  );
}
