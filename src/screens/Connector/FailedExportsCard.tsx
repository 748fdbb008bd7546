import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DividedList, Icon, ListRow } from '../../components/common';
import { getPatientName } from '../../domain/entities';
import { useFormatters } from '../../i18n/useFormatters';
import type { ConnectorState, FailedExport } from '../../services/api/connectorApi';
import { useGetPatientQuery } from '../../store/queries/patientQueries';

type ExportedEntity = 'visit' | 'note' | 'document' | 'medicalPhoto' | 'measurement';

function getCause(statusCode: number | null): 'unavailable' | 'unauthorized' | 'refused' {
  if (statusCode === 401 || statusCode === 403) {
    return 'unauthorized';
  }
  return statusCode === null || statusCode >= 500 ? 'unavailable' : 'refused';
}

function FailedExportRow({ item }: { item: FailedExport }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { data: patient } = useGetPatientQuery(item.patientId);
  const entityName = t(`connector.entities.${item.entity as ExportedEntity}`);
  const lines = [
    t(`connector.failures.${getCause(item.failureStatusCode)}`),
    item.nextAttemptAt &&
      t('connector.failures.nextAttempt', { time: formatRelativeDateTime(item.nextAttemptAt) }),
  ];
  return (
    <ListRow
      leading={<Icon icon={faCircleExclamation} color="danger" size={20} />}
      title={patient ? `${entityName} · ${getPatientName(patient)}` : entityName}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

export function FailedExportsCard({ state }: { state: ConnectorState }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = state.failedCount - state.failedExports.length;
  return (
    <Card isList title={t('connector.failures.title')}>
      <DividedList>
        {state.failedExports.map(item => (
          <FailedExportRow key={item.exportId} item={item} />
        ))}
      </DividedList>
      {unlistedCount > 0 && <ListRow title={t('connector.unlisted', { count: unlistedCount })} />}
    </Card>
  );
}
