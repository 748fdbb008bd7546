import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Screen, TabHeader } from '../../components/common';
import { AccountSection } from './AccountSection';
import { ConnectorSection } from './ConnectorSection';
import { DeviceSection } from './DeviceSection';
import { PracticeSection } from './PracticeSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <ProfileSection />
      <PracticeSection />
      <ConnectorSection />
      <DeviceSection />
      <AccountSection />
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
