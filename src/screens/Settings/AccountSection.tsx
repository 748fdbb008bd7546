import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faUserXmark } from '@fortawesome/free-solid-svg-icons/faUserXmark';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '../../components/common';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isList title={t('settings.account')}>
      <ListRow
        title={t('devices.title')}
        subtitle={t('devices.description')}
        icon={faMobileScreen}
        onPress={() => navigation.navigate('Devices')}
      />
      <Divider />
      <ListRow
        title={t('settings.changePassword.title')}
        icon={faKey}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Divider />
      <ListRow
        title={t('settings.deleteAccount.title')}
        icon={faUserXmark}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
