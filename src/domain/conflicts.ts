import type { CivilDate } from './civilDates';
import type { Conflict, Member, Visit } from './entities';
import { getVisitPermissionError } from './visitPermissions';
import { isOpenStatus } from './visitStatus';

export type ConflictSubject = 'deleted' | 'status' | 'practitioner' | 'date' | 'time' | 'other';

/** Returns the most significant aspect on which the two sides of an edit conflict differ. */
export function getConflictSubject({
  entity,
  losingValues,
  winningValues,
}: Conflict): ConflictSubject {
  const isDifferent = (field: string): boolean =>
    entity === 'visit' && field in losingValues && losingValues[field] !== winningValues[field];

  if (winningValues.isDeleted) {
    return 'deleted';
  }
  if (isDifferent('status')) {
    return 'status';
  }
  if (isDifferent('practitionerId')) {
    return 'practitioner';
  }
  if (isDifferent('date')) {
    return 'date';
  }
  return isDifferent('time') ? 'time' : 'other';
}

/**
 * Returns the reason why `member` cannot apply her losing edit again, or null when she can.
 * `visit` is the current record of a visit conflict, if it still exists.
 */
export function getReapplyError(
  { entity, losingValues, winningValues }: Conflict,
  visit: Visit | null,
  member: Member,
  today: CivilDate,
): string | null {
  if (winningValues.isDeleted || (entity === 'visit' && !visit)) {
    return 'record_deleted';
  }
  if (!visit) {
    return null;
  }
  // Care is started and completed on the visit itself, with its instructions on screen.
  if (
    'status' in losingValues &&
    !(losingValues.status === 'cancelled' && isOpenStatus(visit.status))
  ) {
    return 'invalid_transition';
  }
  return getVisitPermissionError('move', visit, member, today);
}
