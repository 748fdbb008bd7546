import type { Visit } from '../../domain/entities';

/**
 * Whether storing `visits` calls for one more pull, whose `since` tells the server that a hand-over
 * has been received. A visit that the user wrote last needs no receipt.
 */
export function isReceiptDue(visits: readonly Visit[], practitionerId: string): boolean {
  return visits.some(
    visit => visit.practitionerId === practitionerId && visit.updatedBy !== practitionerId,
  );
}
