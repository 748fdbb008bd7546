import { faFileInvoice } from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider } from '../../components/common';
import { useMembership } from '../../store/hooks';

/** Every nurse bills her own acts; only coordinators link the software. */
export function ConnectorSection(): ReactNode {
  const { t } = useTranslation();
  const { canPlan } = useMembership().practitioner;
  return (
    <Card isList title={t('connector.sectionTitle')}>
      <DetailRow
        icon={faFileInvoice}
        title={t('connector.billing.title')}
        subtitle={t('connector.billing.settingsHint')}
        route={{ name: 'Billing' }}
      />
      {canPlan && (
        <>
          <Divider />
          <DetailRow
            icon={faRightLeft}
            title={t('connector.title')}
            subtitle={t('connector.settingsHint')}
            route={{ name: 'Connector' }}
          />
        </>
      )}
    </Card>
  );
}
