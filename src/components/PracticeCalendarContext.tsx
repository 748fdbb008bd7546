import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { createContext, type ReactNode, useContext, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 30_000;

export interface PracticeCalendar {
  timeZone: string;
  /** The civil date in `timeZone`. It advances at midnight. */
  today: string;
}

const PracticeCalendarContext = createContext<PracticeCalendar | null>(null);

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

interface Props {
  timeZone: string;
  children: ReactNode;
}

export function PracticeCalendarProvider({ timeZone, children }: Props): ReactNode {
  const today = useSyncExternalStore(subscribeToClock, () =>
    format(TZDate.tz(timeZone), 'yyyy-MM-dd'),
  );
  const calendar = useMemo(() => ({ timeZone, today }), [timeZone, today]);
  return <PracticeCalendarContext value={calendar}>{children}</PracticeCalendarContext>;
}

export function usePracticeCalendar(): PracticeCalendar {
  const calendar = useContext(PracticeCalendarContext);
  if (!calendar) {
    throw new Error('usePracticeCalendar requires a PracticeCalendarProvider ancestor.');
  }
  return calendar;
}
