import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Card,
  DividedList,
  ErrorState,
  LoadingState,
  Screen,
} from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useGetAuditTrailQuery } from '../../store/queries/auditTrailQueries';
import { AuditEntryRow } from './AuditEntryRow';

export function VisitAuditTrailScreen({ route }: RootScreenProps<'VisitAuditTrail'>): ReactNode {
  const { t } = useTranslation();
  const { data: entries, error, refetch } = useGetAuditTrailQuery(route.params.visitId);
  return (
    <Screen header={<BackHeader title={t('auditTrail.title')} />}>
      {entries && (
        <Card isList>
          <DividedList>
            {entries.map(entry => (
              <AuditEntryRow key={entry.rev} entry={entry} />
            ))}
          </DividedList>
        </Card>
      )}
      {!entries && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
