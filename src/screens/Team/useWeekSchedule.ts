import { useIsFocused } from '@react-navigation/native';
import { addCivilDays, type CivilDate } from '../../domain/civilDates';
import { WEEK_DAY_COUNT } from '../../domain/teamSchedule';
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import { useSyncBanner, useSyncNow } from '../../store/hooks';
import { type Schedule, useGetScheduleQuery } from '../../store/queries/teamQueries';
import { useLoadOlderVisitsQuery } from '../../store/queries/visitHistoryQueries';
import { useToday } from '../../store/useToday';

interface WeekSchedule {
  /** Set only when it is complete, so that an empty cell always means a day off. */
  schedule: Schedule | undefined;
  /** Why the database could not be read. */
  error: unknown;
  /** The week is not on the device, and cannot be loaded now. */
  isUnavailable: boolean;
  retry(): void;
}

/** Reads the week from `startDate`, and loads it from the server if it is too old to sync. */
export function useWeekSchedule(startDate: CivilDate): WeekSchedule {
  const bannerType = useSyncBanner().type;
  const syncNow = useSyncNow();
  const isFocused = useIsFocused();
  const oldestSyncedDate = getOldestSyncedDate(useToday());
  const isOlder = startDate < oldestSyncedDate;
  const history = useLoadOlderVisitsQuery(
    { startDate, endDate: addCivilDays(startDate, WEEK_DAY_COUNT - 1) },
    { skip: !isOlder, refetchOnMountOrArgChange: true },
  );
  const isStored = !isOlder || (history.isSuccess && !history.isFetching);
  // The tab stays mounted, and reading a whole week after each step of a round would slow it down.
  const query = useGetScheduleQuery(
    { startDate, dayCount: WEEK_DAY_COUNT },
    { skip: !isFocused || !isStored },
  );

  const { data } = query;
  const isComplete = isStored && data?.isFirstSyncComplete && !query.isError;
  const isSyncFailing = bannerType === 'offline' || bannerType === 'error';
  return {
    schedule: isComplete && data.startDate === startDate ? data : undefined,
    error: query.error,
    isUnavailable:
      (isOlder && history.isError && !history.isFetching) ||
      (data?.isFirstSyncComplete === false && isSyncFailing),
    retry() {
      void (isStored ? query.refetch() : history.refetch());
      void syncNow();
    },
  };
}
