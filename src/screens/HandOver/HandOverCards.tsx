import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useCheckReceiptsQuery, useGetHandOversQuery } from '../../store/queries/handOverQueries';
import { useToday } from '../../store/useToday';
import { HandOverCard } from './HandOverCard';

const RECEIPT_POLLING_INTERVAL_MS = 2000;

/** The hand-overs that were made on this device, each with how far it has got. */
export function HandOverCards(): ReactNode {
  const isFocused = useIsFocused();
  // Before a pull has ended, the device may hold revisions from before a server restore.
  const isCaughtUp = useAppSelector(state => state.sync.isCaughtUp);
  const isFirstSyncComplete = useAppSelector(state => state.sync.isFirstSyncComplete);
  const { data: items = [] } = useGetHandOversQuery(useToday(), { skip: !isFirstSyncComplete });
  const { currentData: progress } = useCheckReceiptsQuery(undefined, {
    skip: !(isFocused && isCaughtUp && items.some(item => item.status === 'sent')),
    pollingInterval: RECEIPT_POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  return items.map((item, index) => (
    <HandOverCard
      key={item.id}
      item={item}
      isLatest={index === 0}
      lastSyncedAt={
        progress?.find(entry => entry.practitionerId === item.handOver.recipientId)?.lastSyncedAt
      }
    />
  ));
}
