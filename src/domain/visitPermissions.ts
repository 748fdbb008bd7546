import { type CivilDate, toCivilDate } from './civilDates';
import type { Member, Visit, VisitStatus } from './entities';

export type VisitAction = 'create' | 'start' | 'complete' | 'reopen' | 'cancel' | 'move';

export type PermissionErrorCode =
  'not_assigned' | 'planning_right_required' | 'reopen_expired' | 'visit_not_movable';

export interface PermissionRequest {
  action: VisitAction;
  status: VisitStatus;
  isOwnVisit: boolean;
  canPlan: boolean;
  /** Whether the action takes place on the day on which the visit was completed. */
  isSameDay: boolean;
}

const CARE_ACTIONS: readonly VisitAction[] = ['start', 'complete', 'reopen'];

/** Returns the reason why `request` is refused, or null when it is permitted. */
export function getPermissionError(request: PermissionRequest): PermissionErrorCode | null {
  const { action, status, isOwnVisit, canPlan, isSameDay } = request;
  if (!isOwnVisit && CARE_ACTIONS.includes(action)) {
    return 'not_assigned';
  }
  if (!isOwnVisit && !canPlan) {
    return 'planning_right_required';
  }
  if (action === 'reopen' && !isSameDay) {
    return 'reopen_expired';
  }
  if (action === 'move' && (status === 'done' || status === 'cancelled')) {
    return 'visit_not_movable';
  }
  return null;
}

/** Returns the reason why `member` may not apply `action` to `visit`, or null when she may. */
export function getVisitPermissionError(
  action: VisitAction,
  visit: Pick<Visit, 'completedAt' | 'practitionerId' | 'status'>,
  { practice, practitioner }: Member,
  today: CivilDate,
): PermissionErrorCode | null {
  return getPermissionError({
    action,
    status: visit.status,
    isOwnVisit: visit.practitionerId === practitioner.id,
    canPlan: practitioner.canPlan,
    isSameDay: !!visit.completedAt && toCivilDate(visit.completedAt, practice.timeZone) === today,
  });
}
