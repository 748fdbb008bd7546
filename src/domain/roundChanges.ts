import type { Visit } from './entities';

/** The fields of a visit that decide whether and when it is in a round. */
export interface RoundSlot extends Pick<Visit, 'date' | 'practitionerId' | 'time'> {
  isCancelled: boolean;
}

/** What others did to one visit. A null slot is a visit that did not, or no longer does, exist. */
export interface RoundChange {
  /** The id of the visit. */
  id: string;
  patientId: string;
  previous: RoundSlot | null;
  current: RoundSlot | null;
  /** The visit's last editor when its slot changed. Null for a deletion or an automatic change. */
  authorId: string | null;
}

export const ROUND_CHANGE_TYPES = ['removed', 'moved', 'added'] as const;

export type RoundChangeType = (typeof ROUND_CHANGE_TYPES)[number];

export function toRoundSlot(visit: Visit | undefined): RoundSlot | null {
  if (!visit) {
    return null;
  }
  const { practitionerId, date, time, status } = visit;
  return { practitionerId, date, time, isCancelled: status === 'cancelled' };
}

export function isSameSlot(first: RoundSlot | null, second: RoundSlot | null): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function getOwnSlot(slot: RoundSlot | null, practitionerId: string): RoundSlot | null {
  return slot?.practitionerId === practitionerId && !slot.isCancelled ? slot : null;
}

/** Returns the effect of `change` on the rounds of `practitionerId`, or null if it has none. */
export function getRoundChangeType(
  change: RoundChange,
  practitionerId: string,
): RoundChangeType | null {
  const previous = getOwnSlot(change.previous, practitionerId);
  const current = getOwnSlot(change.current, practitionerId);
  if (previous && current) {
    return previous.date === current.date && previous.time === current.time ? null : 'moved';
  }
  if (current) {
    return 'added';
  }
  return previous ? 'removed' : null;
}

export function isChangeOnOrAfter({ previous, current }: RoundChange, date: string): boolean {
  return [previous, current].some(slot => slot !== null && slot.date >= date);
}
