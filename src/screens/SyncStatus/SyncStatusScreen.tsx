import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  useToast,
} from '../../components/common';
import { useServices, useSyncNow, useSyncState } from '../../store/hooks';
import { useGetSyncQueueQuery } from '../../store/queries/syncQueries';
import { QueueSections } from './QueueSections';
import { SyncStateCard } from './SyncStateCard';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { session } = useServices();
  const state = useSyncState();
  const syncNow = useSyncNow();
  const { data: queue, error, refetch } = useGetSyncQueueQuery();
  // `state.isSyncing` is also true during automatic syncs, which would make the button flicker.
  const [isSyncRequested, setIsSyncRequested] = useState(false);

  async function requestSync(): Promise<void> {
    setIsSyncRequested(true);
    await syncNow();
    setIsSyncRequested(false);
    // Without this, a press while offline would change nothing on screen.
    if (session.workspace?.engine.state.offlineSince) {
      showError('network_error');
    }
  }

  return (
    <Screen
      header={<BackHeader title={t('syncStatus.title')} />}
      footer={
        <Button
          label={t('syncStatus.syncNow')}
          icon={faArrowsRotate}
          isLoading={isSyncRequested}
          onPress={requestSync}
        />
      }
    >
      <SyncStateCard state={state} />
      {state.isClockWrong && (
        <Notice
          tone="warning"
          title={t('syncStatus.wrongClock.title')}
          message={t('syncStatus.wrongClock.message')}
        />
      )}
      {queue && <QueueSections queue={queue} />}
      {!queue && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
