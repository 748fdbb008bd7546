import type { Instant } from './civilDates';
import type { Note, Visit } from './entities';

/** A note stays highlighted until a visit acknowledges it, and from then on for that visit only. */
export function isHighlightedOnVisit(note: Note, visit: Pick<Visit, 'id' | 'patientId'>): boolean {
  return (
    note.forNextVisit &&
    note.patientId === visit.patientId &&
    (note.acknowledgedByVisitId ?? visit.id) === visit.id
  );
}

/** Tells whether a displayed `note` is acknowledged by completing `visitId` at `completedAt`. */
export function isAcknowledgedByCompletion(
  note: Note,
  visitId: string,
  completedAt: Instant,
): boolean {
  return (
    note.forNextVisit &&
    !note.acknowledgedByVisitId &&
    note.visitId !== visitId &&
    Date.parse(note.createdAt) <= Date.parse(completedAt)
  );
}
