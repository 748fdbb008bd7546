import type { CivilDate } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Patient, Practitioner, Schemas } from '../../domain/entities';
import {
  getRoundChangeType,
  isChangeOnOrAfter,
  ROUND_CHANGE_TYPES,
  type RoundChange,
  type RoundChangeType,
  type RoundSlot,
} from '../../domain/roundChanges';
import { recordReceipts } from '../../services/actions/handOverActions';
import {
  type HandOver,
  readDelivery,
  storedHandOvers,
} from '../../services/database/repositories/handOvers';
import { listRecords } from '../../services/database/repositories/records';
import { storedRoundChanges } from '../../services/database/repositories/roundChanges';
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

export interface RoundChangeItem {
  id: string;
  change: RoundChange;
  type: RoundChangeType;
  /** Where the visit is in the user's round, or where it was if it has been removed. */
  slot: RoundSlot;
  patient: Patient | null;
  /** Who had the visit before it was added, or who has it since it was removed. */
  colleagueName: string | null;
}

/** Returns the changes that concern `today` or a later day, by type and then by time. */
export async function readRoundChanges(
  { reader, member }: QueryContext,
  today: CivilDate,
): Promise<RoundChangeItem[]> {
  const userId = member.practitioner.id;
  const { changes } = await storedRoundChanges.read(reader);
  const patientIds = changes.map(change => change.patientId);
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  const items = changes.flatMap(change => {
    const { id, previous, current } = change;
    const type = getRoundChangeType(change, userId);
    const [slot, otherSlot] = type === 'removed' ? [previous, current] : [current, previous];
    if (!type || !slot || !isChangeOnOrAfter(change, today)) {
      return [];
    }
    const colleague = practitioners.get(otherSlot?.practitionerId ?? userId);
    const colleagueName = colleague && colleague.id !== userId ? colleague.displayName : null;
    const patient = patients.get(change.patientId) ?? null;
    return [{ id, change, type, slot, patient, colleagueName }];
  });
  const getSortKey = ({ type, slot }: RoundChangeItem): string =>
    `${ROUND_CHANGE_TYPES.indexOf(type)} ${slot.date} ${slot.time}`;
  return items.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

export const { useGetHandOversQuery, useGetRoundChangesQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getHandOvers: build.query(
      defineQuery(['keyValues', 'visits', 'changes', 'practitioners'], readHandOvers),
    ),
    getRoundChanges: build.query(
      defineQuery(['keyValues', 'patients', 'practitioners'], readRoundChanges),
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
