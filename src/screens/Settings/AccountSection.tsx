import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faUserXmark } from '@fortawesome/free-solid-svg-icons/faUserXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider } from '../../components/common';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isList title={t('settings.account')}>
      <DetailRow
        title={t('devices.title')}
        subtitle={t('devices.description')}
        icon={faMobileScreen}
        route={{ name: 'Devices' }}
      />
      <Divider />
      <DetailRow
        title={t('settings.changePassword.title')}
        icon={faKey}
        route={{ name: 'ChangePassword' }}
      />
      <Divider />
      <DetailRow
        title={t('settings.deleteAccount.title')}
        icon={faUserXmark}
        isDestructive
        route={{ name: 'DeleteAccount' }}
      />
    </Card>
  );
}
