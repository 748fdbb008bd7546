import type { CivilDate } from '../domain/civilDates';
import { getOldestSyncedDate } from '../domain/visitSchedule';
import { useSyncBanner, useSyncNow } from './hooks';
import { type Round, useGetRoundQuery } from './queries/roundQueries';
import { useLoadOlderVisitsQuery } from './queries/visitHistoryQueries';
import { useToday } from './useToday';

export interface RoundResult {
  round: Round | undefined;
  /** Only a `ready` round is complete, so only then does an empty one mean a day without visits. */
  availability: 'ready' | 'loading' | 'unavailable';
  /** Set when the database could not be read. */
  error: unknown;
  retry(): void;
}

/** Reads the user's round on `date`, and loads it from the server if it is too old to sync. */
export function useRound(date: CivilDate): RoundResult {
  const today = useToday();
  const banner = useSyncBanner();
  const syncNow = useSyncNow();
  const isOlder = date < getOldestSyncedDate(today);
  const history = useLoadOlderVisitsQuery(
    { startDate: date, endDate: date },
    { skip: !isOlder, refetchOnMountOrArgChange: true },
  );
  const query = useGetRoundQuery({ date, today });
  const round = query.currentData;

  const isReady = isOlder
    ? round &&
      history.isSuccess &&
      !history.isFetching &&
      (round.items.length > 0 || !query.isFetching)
    : round?.isAvailable;
  const isSourceFailing = isOlder
    ? history.isError && !history.isFetching
    : round && (banner.type === 'offline' || banner.type === 'error');
  const fallback = query.isError || isSourceFailing ? 'unavailable' : 'loading';

  return {
    round,
    availability: isReady ? 'ready' : fallback,
    error: query.error,
    retry() {
      void query.refetch();
      void (isOlder ? history.refetch() : syncNow());
    },
  };
}
