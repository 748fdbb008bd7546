import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutButton } from '../../components/account/SignOutButton';
import { AppText, Button } from '../../components/common';
import type { AuthScreenProps } from '../../routes/authTypes';
import { useSession } from '../../store/hooks';
import { JoinCodeCard } from './JoinCodeCard';
import { MembershipCard } from './MembershipCard';
import { WelcomeLayout } from './WelcomeLayout';

/** The home of an account that has no practice, or no access to the one that it has. */
export function JoinScreen({ navigation }: AuthScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const { identity } = useSession();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  if (!identity) {
    return null;
  }
  const { account, membership } = identity;

  return (
    <WelcomeLayout title={account.displayName} subtitle={account.email}>
      {membership && membership.status !== 'active' && (
        <MembershipCard status={membership.status} practiceName={membership.practiceName} />
      )}
      {membership && !isEnteringCode ? (
        <Button
          label={t('auth.join.another')}
          variant="secondary"
          onPress={() => setIsEnteringCode(true)}
        />
      ) : (
        <>
          <JoinCodeCard onJoined={() => setIsEnteringCode(false)} />
          <AppText color="textMuted" isCentered>
            {t('auth.join.noCode')}
          </AppText>
          <Button
            label={t('auth.createPractice.title')}
            variant="secondary"
            onPress={() => navigation.navigate('CreatePractice')}
          />
        </>
      )}
      <View>
        <SignOutButton variant="text" />
        <Button
          label={t('settings.deleteAccount.title')}
          variant="dangerText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </WelcomeLayout>
  );
}
