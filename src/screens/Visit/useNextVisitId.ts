import { skipToken } from '@reduxjs/toolkit/query';
import type { Visit } from '../../domain/entities';
import { getDayPeriod } from '../../domain/visitSchedule';
import { useGetRoundQuery } from '../../store/queries/roundQueries';
import { useToday } from '../../store/useToday';
import { getRoundLayout } from '../Round/roundLayout';

/** Returns what My Round shows next, after `doneVisit` and within its period of today. */
export function useNextVisitId(doneVisit: Visit | undefined): string | undefined {
  const today = useToday();
  const { currentData: round } = useGetRoundQuery(
    doneVisit?.date === today ? { date: today, today } : skipToken,
  );
  if (!doneVisit || !round) {
    return undefined;
  }
  const { startedItems, plannedItems } = getRoundLayout(round.items, getDayPeriod(doneVisit.time));
  // The round can be one read behind the visit.
  return [...startedItems, ...plannedItems].find(item => item.id !== doneVisit.id)?.id;
}
