import type { CivilDate } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Practitioner, Schemas } from '../../domain/entities';
import { recordReceipts } from '../../services/actions/handOverActions';
import {
  type HandOver,
  readDelivery,
  storedHandOvers,
} from '../../services/database/repositories/handOvers';
import { listRecords } from '../../services/database/repositories/records';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';
import { defineRequest, serverApi } from '../serverApi';

/** `unassigned`: no visit is with the recipient, after a refusal, a conflict or a later move. */
export type HandOverStatus = 'waiting' | 'sent' | 'received' | 'unassigned';

export interface HandOverItem {
  id: string;
  handOver: HandOver;
  status: HandOverStatus;
  source: Practitioner | null;
  recipient: Practitioner | null;
  /** The number of visits that are not, or no longer, assigned to the recipient. */
  unassignedCount: number;
  /** The number of visits that an Undo would return. */
  plannedCount: number;
}

/** Returns the undismissed hand-overs that concern `today` or a later day, newest first. */
export async function readHandOvers(
  { reader }: QueryContext,
  today: CivilDate,
): Promise<HandOverItem[]> {
  const { handOvers } = await storedHandOvers.read(reader);
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  const items: HandOverItem[] = [];
  for (const handOver of handOvers.filter(({ dates }) => dates.some(date => date >= today))) {
    const { assignedVisits, requiredRev } = await readDelivery(reader, handOver);
    const unconfirmedStatus = requiredRev === null ? 'waiting' : 'sent';
    const deliveryStatus = handOver.receivedAt ? 'received' : unconfirmedStatus;
    items.push({
      id: handOver.id,
      handOver,
      status: assignedVisits.length === 0 ? 'unassigned' : deliveryStatus,
      source: practitioners.get(handOver.sourceId) ?? null,
      recipient: practitioners.get(handOver.recipientId) ?? null,
      unassignedCount: handOver.visits.length - assignedVisits.length,
      plannedCount: assignedVisits.filter(visit => visit.status === 'planned').length,
    });
  }
  return items;
}

export const { useGetHandOversQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getHandOvers: build.query(
      defineQuery(['keyValues', 'visits', 'changes', 'practitioners'], readHandOvers),
    ),
  }),
});

export const { useCheckReceiptsQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Stores the receipts of hand-overs, and returns how far each practitioner has synced. */
    checkReceipts: build.query<Schemas['SyncProgress'][], void>(
      defineRequest(async ({ api, session }) => {
        const workspace = session.getWorkspace();
        const progress = await api.request<Schemas['SyncProgress'][]>({ url: '/sync/progress' });
        await workspace.runAction(recordReceipts, progress);
        return progress;
      }),
    ),
  }),
});
