import { getChangeType } from '../../../domain/changes';
import type { CivilDate, Instant } from '../../../domain/civilDates';
import type { Visit } from '../../../domain/entities';
import type { Reader, Transaction } from '../database';
import { parseRecords, toSqlList } from '../json';
import { StoredValue } from '../keyValues';
import { listChanges } from './changes';

/** A hand-over that was made on this device. */
export interface HandOver {
  id: string;
  sourceId: string;
  recipientId: string;
  /** The days of its visits, in chronological order. */
  dates: CivilDate[];
  /** Each visit with its order in the source's round, for an Undo. */
  visits: Pick<Visit, 'id' | 'order'>[];
  createdAt: Instant;
  receivedAt: Instant | null;
}

export interface Delivery {
  /** The visits that are assigned to the recipient now. */
  assignedVisits: Visit[];
  /** The revision that the recipient's device must hold, or null until the server has them all. */
  requiredRev: number | null;
}

export const storedHandOvers = new StoredValue<{ handOvers: HandOver[] }>('handOvers', {
  handOvers: [],
});

export async function updateHandOvers(
  transaction: Transaction,
  update: (handOvers: HandOver[]) => HandOver[],
): Promise<void> {
  const { handOvers } = await storedHandOvers.read(transaction);
  await storedHandOvers.update(transaction, { handOvers: update(handOvers) });
}

/** A receipt from before a server restore says nothing about the restored records. */
export function clearReceipts(transaction: Transaction): Promise<void> {
  return updateHandOvers(transaction, handOvers =>
    handOvers.map(handOver => ({ ...handOver, receivedAt: null })),
  );
}

export async function readDelivery(reader: Reader, handOver: HandOver): Promise<Delivery> {
  const entityIds = handOver.visits.map(visit => visit.id);
  const rows = await reader.query
    .selectFrom('visits')
    .select(['rev', 'record'])
    .where('id', 'in', toSqlList(entityIds))
    .where('practitionerId', '=', handOver.recipientId)
    .execute();
  const pendingChanges = await listChanges(reader, { states: ['pending'], entityIds });
  const isOnServer =
    rows.length > 0 &&
    rows.every(row => row.rev !== null) &&
    !pendingChanges.some(change => getChangeType(change) === 'reassign');
  const assignedVisits: Visit[] = parseRecords(rows);
  // The recipient has a visit that she wrote last, and her device sends no receipt for it.
  const requiredRevs = assignedVisits
    .filter(visit => visit.updatedBy !== handOver.recipientId)
    .map(visit => Number(visit.rev));
  return { assignedVisits, requiredRev: isOnServer ? Math.max(0, ...requiredRevs) : null };
}
