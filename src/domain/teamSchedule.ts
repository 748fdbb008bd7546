import type { CivilDate } from './civilDates';
import type { Practitioner } from './entities';

export const WEEK_DAY_COUNT = 7;

/** One practitioner's day in the team schedule. */
export interface ScheduleCell {
  practitionerId: string;
  date: CivilDate;
}

export function isSameCell(first: ScheduleCell | null, second: ScheduleCell | null): boolean {
  return first?.practitionerId === second?.practitionerId && first?.date === second?.date;
}

/** A locum whose access ends before `date` would never see a visit of that day. */
export function canReceiveVisits(
  { active, accessEndDate }: Pick<Practitioner, 'accessEndDate' | 'active'>,
  date: CivilDate,
): boolean {
  return active && date <= (accessEndDate ?? date);
}
