import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, LoadingState } from '../../components/common';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import type { RoundResult } from '../../store/useRound';
import { sizes, spacing } from '../../styles/tokens';
import { RoundAlerts } from './RoundAlerts';

interface Props extends RoundResult {
  onOpenVisit(visitId: string): void;
}

/** Takes the place of the list for a day that is loading, unavailable or without visits. */
export function RoundPlaceholder({ onOpenVisit, ...roundResult }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RoundAlerts
        unfinishedItems={roundResult.round?.unfinishedItems ?? []}
        onOpenVisit={onOpenVisit}
      />
      <RoundState {...roundResult} />
    </ScrollView>
  );
}

export function RoundState({
  round,
  availability,
  retry,
  noNextRoundMessage,
}: RoundResult & { noNextRoundMessage?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const isFirstSyncComplete = useAppSelector(state => state.sync.isFirstSyncComplete);

  if (availability === 'loading') {
    return <LoadingState message={isFirstSyncComplete ? undefined : t('round.firstSync')} />;
  }
  if (availability === 'unavailable') {
    return (
      <EmptyState
        icon={faCloudArrowDown}
        title={t('round.unavailable.title')}
        message={t(
          isFirstSyncComplete ? 'round.unavailable.message' : 'round.unavailable.firstSyncMessage',
        )}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  const nextRound = round?.nextRound;
  return (
    <EmptyState
      icon={faMugHot}
      title={t('round.empty.title')}
      message={
        nextRound
          ? t('round.empty.nextRound', {
              day: formatDayInSentence(nextRound.date),
              time: nextRound.time,
            })
          : (noNextRoundMessage ?? t('round.empty.noNextRound'))
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: sizes.floatingButtonClearance,
  },
});
