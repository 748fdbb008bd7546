import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Card,
  Divider,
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
          {entries.map((entry, index) => (
            <Fragment key={entry.rev}>
              {index > 0 && <Divider />}
              <AuditEntryRow entry={entry} />
            </Fragment>
          ))}
        </Card>
      )}
      {!entries && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
