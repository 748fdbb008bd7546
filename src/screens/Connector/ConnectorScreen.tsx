import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, Button, ErrorState, LoadingState, Screen } from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useGetConnectorStateQuery } from '../../store/queries/connectorQueries';
import { FailedExportsCard } from './FailedExportsCard';
import { PracticeKeyCard } from './PracticeKeyCard';
import { PracticeKeySheet } from './PracticeKeySheet';
import { StateCard } from './StateCard';
import { usePracticeKey } from './usePracticeKey';

const POLLING_INTERVAL_MS = 20_000;

export function ConnectorScreen({ navigation }: RootScreenProps<'Connector'>): ReactNode {
  const { t } = useTranslation();
  const practiceKey = usePracticeKey();
  const query = useGetConnectorStateQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  const state = query.error ? undefined : query.data;

  return (
    <Screen
      header={<BackHeader title={t('connector.title')} />}
      footer={
        state && (
          <Button
            label={t('connector.import.title')}
            icon={faFileImport}
            onPress={() => navigation.navigate('ConnectorImport')}
          />
        )
      }
    >
      {query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      {!query.error && !state && <LoadingState />}
      {state && (
        <>
          <StateCard state={state} />
          {state.failedCount > 0 && <FailedExportsCard state={state} />}
          <PracticeKeyCard state={state} practiceKey={practiceKey} />
        </>
      )}
      {practiceKey.newKey && (
        <PracticeKeySheet practiceKey={practiceKey.newKey} onClose={practiceKey.forgetNewKey} />
      )}
    </Screen>
  );
}
