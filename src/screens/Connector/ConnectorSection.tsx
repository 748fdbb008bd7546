import { faFileInvoice } from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '../../components/common';
import { useMembership } from '../../store/hooks';

/** The rows of Settings. Every nurse bills her own acts; only coordinators link the software. */
export function ConnectorSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canPlan } = useMembership().practitioner;
  return (
    <Card isList title={t('connector.sectionTitle')}>
      <ListRow
        icon={faFileInvoice}
        title={t('connector.billing.title')}
        subtitle={t('connector.billing.settingsHint')}
        onPress={() => navigation.navigate('Billing')}
      />
      {canPlan && (
        <>
          <Divider />
          <ListRow
            icon={faRightLeft}
            title={t('connector.title')}
            subtitle={t('connector.settingsHint')}
            onPress={() => navigation.navigate('Connector')}
          />
        </>
      )}
    </Card>
  );
}
