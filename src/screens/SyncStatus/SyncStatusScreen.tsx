import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  SectionHeader,
  useToast,
} from '../../components/common';
import { useServices, useSyncNow, useSyncState } from '../../store/hooks';
import { useGetUploadsQuery } from '../../store/queries/mediaQueries';
import { type SyncQueue, useGetSyncQueueQuery } from '../../store/queries/syncQueries';
import { ConflictCard } from './ConflictCard';
import { DoubleCareCard } from './DoubleCareCard';
import { PendingChangesCard } from './PendingChangesCard';
import { SyncStateCard } from './SyncStateCard';
import { UnappliedChangeCard } from './UnappliedChangeCard';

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

function QueueSections({ queue }: { queue: SyncQueue }): ReactNode {
  const { t } = useTranslation();
  const { data: uploads = [] } = useGetUploadsQuery();
  const { conflicts, rejected, review } = queue;
  // The row of a new document or photo is that of its upload.
  const pending = queue.pending.filter(
    ({ op, entityId }) => op !== 'create' || !uploads.some(({ id }) => id === entityId),
  );
  const pendingCount = pending.length + uploads.length;
  const reviewCount = conflicts.length + rejected.length + review.length;

  if (reviewCount + pendingCount === 0) {
    return (
      <EmptyState
        icon={faCloudArrowUp}
        title={t('syncStatus.empty.title')}
        message={t('syncStatus.empty.message')}
      />
    );
  }
  return (
    <>
      {reviewCount > 0 && (
        <SectionHeader title={t('syncStatus.reviewCount', { count: reviewCount })} />
      )}
      {conflicts.map(
        item => item.conflict.type === 'doubleCare' && <DoubleCareCard key={item.id} item={item} />,
      )}
      {rejected.map(item => (
        <UnappliedChangeCard key={item.id} item={item} dependants={item.dependants} />
      ))}
      {conflicts.map(
        item => item.conflict.type === 'edit' && <ConflictCard key={item.id} item={item} />,
      )}
      {review.map(item => (
        <UnappliedChangeCard key={item.id} item={item} />
      ))}
      {pendingCount > 0 && (
        <>
          <SectionHeader title={t('syncStatus.pendingCount', { count: pendingCount })} />
          <PendingChangesCard items={pending} uploads={uploads} />
        </>
      )}
    </>
  );
}
