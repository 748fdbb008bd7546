import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionHeader } from '../../components/common';
import { useGetUploadsQuery } from '../../store/queries/mediaQueries';
import type { SyncQueue } from '../../store/queries/syncQueries';
import { ConflictCard } from './ConflictCard';
import { DoubleCareCard } from './DoubleCareCard';
import { PendingChangesCard } from './PendingChangesCard';
import { UnappliedChangeCard } from './UnappliedChangeCard';

/** What awaits the user's decision, then what waits to be sent. */
export function QueueSections({ queue }: { queue: SyncQueue }): ReactNode {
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
