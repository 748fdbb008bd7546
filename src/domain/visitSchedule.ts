import { addCivilDays, type CivilDate, type CivilTime, toMinutesOfDay } from './civilDates';
import type { Visit } from './entities';

export type DayPeriod = 'morning' | 'evening';

export type TimeSlot = Pick<Visit, 'durationMin' | 'time'>;

/** The morning round runs through the midday visits. */
const EVENING_START_TIME = '14:00';

/** The server leaves older visits out of a sync, and the device prunes them. */
const VISIT_RETENTION_DAYS = 60;

export function getDayPeriod(time: CivilTime): DayPeriod {
  return time < EVENING_START_TIME ? 'morning' : 'evening';
}

export function getOldestSyncedDate(today: CivilDate): CivilDate {
  return addCivilDays(today, -VISIT_RETENTION_DAYS);
}

/** Returns the visits of one round that take up part of `slot`. Touching slots do not overlap. */
export function findOverlappingVisits<Item extends TimeSlot & Pick<Visit, 'status'>>(
  round: readonly Item[],
  slot: TimeSlot,
): Item[] {
  const slotStart = toMinutesOfDay(slot.time);
  return round.filter(visit => {
    const visitStart = toMinutesOfDay(visit.time);
    return (
      visit.status !== 'cancelled' &&
      visitStart < slotStart + slot.durationMin &&
      slotStart < visitStart + visit.durationMin
    );
  });
}
