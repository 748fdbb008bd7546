import type { CivilDate } from './civilDates';
import type { Visit, VisitStatus } from './entities';

/** The transitions that a user makes. Only the server sets `missed`. */
const NEXT_STATUSES: Record<VisitStatus, readonly VisitStatus[]> = {
  planned: ['inProgress', 'cancelled'],
  inProgress: ['planned', 'done', 'cancelled'],
  done: ['inProgress'],
  missed: [],
  cancelled: [],
};

// A device that was offline at 23:59 still holds a missed visit as planned.
const LATE_ENTRY_STATUSES: readonly VisitStatus[] = ['planned', 'inProgress', 'missed'];

export function isTransitionAllowed(
  fromStatus: VisitStatus,
  toStatus: VisitStatus,
  isLateEntry = false,
): boolean {
  return isLateEntry
    ? toStatus === 'done' && LATE_ENTRY_STATUSES.includes(fromStatus)
    : NEXT_STATUSES[fromStatus].includes(toStatus);
}

/** Shows a planned visit of an earlier day as missed, without waiting for the server. */
export function getDisplayedStatus(
  visit: Pick<Visit, 'date' | 'status'>,
  today: CivilDate,
): VisitStatus {
  return visit.status === 'planned' && visit.date < today ? 'missed' : visit.status;
}

export function isOpenStatus(status: VisitStatus): boolean {
  return status === 'planned' || status === 'inProgress';
}

/** Tells whether a visit of an earlier day was started and never completed. */
export function isUnfinishedVisit(
  visit: Pick<Visit, 'date' | 'status'>,
  today: CivilDate,
): boolean {
  return visit.status === 'inProgress' && visit.date < today;
}
