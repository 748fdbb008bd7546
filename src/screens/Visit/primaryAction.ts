import type { CivilDate } from '../../domain/civilDates';
import type { Member } from '../../domain/entities';
import { getVisitPermissionError } from '../../domain/visitPermissions';
import type { VisitDetail } from '../../store/queries/visitQueries';

export type PrimaryAction = 'start' | 'complete' | 'recordLateEntry' | 'reopen';

/** Returns the step that `member` can take next on the visit, if there is one. */
export function getPrimaryAction(
  { visit, displayedStatus, isUnfinished }: VisitDetail,
  member: Member,
  today: CivilDate,
): PrimaryAction | null {
  const requiredPermission = displayedStatus === 'done' ? 'reopen' : 'complete';
  if (getVisitPermissionError(requiredPermission, visit, member, today)) {
    return null;
  }
  switch (displayedStatus) {
    case 'planned':
      return visit.date === today ? 'start' : null;
    case 'inProgress':
      return isUnfinished ? 'recordLateEntry' : 'complete';
    case 'missed':
      return 'recordLateEntry';
    case 'done':
      return 'reopen';
    case 'cancelled':
      return null;
  }
}
