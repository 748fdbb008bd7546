import { useCallback } from 'react';
import type { CivilDate, Instant } from '../domain/civilDates';
import { useServices, useSignedInField } from './hooks';

/** Returns the practice's current date, which advances at midnight. For signed-in screens only. */
export function useToday(): CivilDate {
  return useSignedInField('today');
}

/** Returns a function that reads the current time, corrected for a wrong device clock. */
export function useGetNow(): () => Instant {
  const { clock, session } = useServices();
  return useCallback(
    () => new Date((session.workspace?.engine.serverClock ?? clock).now()).toISOString(),
    [clock, session],
  );
}
