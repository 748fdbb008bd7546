import type { CivilDate } from '../../domain/civilDates';
import { type DayPeriod, getDayPeriod } from '../../domain/visitSchedule';
import type { ScheduleDay, ScheduleVisit } from '../../store/queries/teamQueries';

export interface HandOverScope {
  type: 'day' | DayPeriod | 'days' | 'selection';
  /** Applies to the type `days`. */
  dates: readonly CivilDate[];
  /** Applies to the type `selection`. */
  visitIds: readonly string[];
}

/** A started visit stays with whoever started it. */
export function listPlannedVisits(day: ScheduleDay | undefined): ScheduleVisit[] {
  return day?.visits.filter(visit => visit.status === 'planned') ?? [];
}

/** Returns the visits in `scope`. The hand-over was opened on the first of `days`. */
export function listVisitsInScope(
  days: readonly ScheduleDay[],
  { type, dates, visitIds }: HandOverScope,
): ScheduleVisit[] {
  const visits = listPlannedVisits(days[0]);
  switch (type) {
    case 'day':
      return visits;
    case 'days':
      return days.filter(day => dates.includes(day.date)).flatMap(listPlannedVisits);
    case 'selection':
      return visits.filter(visit => visitIds.includes(visit.id));
    default:
      return visits.filter(visit => getDayPeriod(visit.time) === type);
  }
}
