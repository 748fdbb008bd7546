import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faDesktop } from '@fortawesome/free-solid-svg-icons/faDesktop';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faUpload } from '@fortawesome/free-solid-svg-icons/faUpload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, ListRow, Tag } from '../../components/common';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { ConnectorState } from '../../services/api/connectorApi';
import { useMembership } from '../../store/hooks';
import { CountColumns } from './CountColumns';

const MODE_ICONS = { hosted: faCloud, onPremise: faDesktop, none: faLinkSlash };

export function StateCard({ state }: { state: ConnectorState }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { practice } = useMembership();
  const mode = state.mode ?? 'none';
  const rejectionCount = state.lastImportRejectionCount;

  function formatLastTime(instant: string | null): string {
    return instant ? capitalize(formatRelativeDateTime(instant)) : t('connector.never');
  }

  return (
    <>
      <Card isList>
        <ListRow
          icon={MODE_ICONS[mode]}
          title={t(`connector.modes.${mode}.title`)}
          subtitle={t(`connector.modes.${mode}.message`)}
        />
        <Divider />
        <ListRow
          icon={faDownload}
          title={t('connector.lastImport')}
          subtitle={formatLastTime(state.lastImportAt)}
          trailing={
            rejectionCount > 0 && (
              <Tag tone="warning" label={t('connector.rejectedCount', { count: rejectionCount })} />
            )
          }
        />
        <Divider />
        <ListRow
          icon={faUpload}
          title={t('connector.lastExport')}
          subtitle={formatLastTime(state.lastExportAt)}
        />
      </Card>
      {state.mode && (
        <Card title={t('connector.queue.title')}>
          <CountColumns
            counts={[
              { label: t('connector.queue.waiting'), count: state.waitingCount, color: 'primary' },
              { label: t('connector.queue.failed'), count: state.failedCount, color: 'danger' },
            ]}
          />
          {practice.exportDelayMin > 0 && (
            <AppText variant="caption" color="textMuted">
              {t('connector.queue.hold', { count: practice.exportDelayMin })}
            </AppText>
          )}
        </Card>
      )}
    </>
  );
}
