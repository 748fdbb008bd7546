import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '../../components/common';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import type { RoundResult } from '../../store/useRound';

interface Props {
  roundResult: RoundResult;
  /** Says what to do on an empty day that no round follows. */
  noNextRoundMessage: string;
}

/** Explains a day that is loading, unavailable or without visits. */
export function RoundState({ roundResult, noNextRoundMessage }: Props): ReactNode {
  const { round, availability, error, retry } = roundResult;
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const isFirstSyncComplete = useAppSelector(state => state.sync.isFirstSyncComplete);

  if (availability === 'loading') {
    return <LoadingState message={isFirstSyncComplete ? undefined : t('round.firstSync')} />;
  }
  if (!round && error) {
    return <ErrorState error={error} onRetry={retry} />;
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
          : noNextRoundMessage
      }
    />
  );
}
