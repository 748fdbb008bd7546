import { v4 as generateUuid } from 'uuid';
import { indexById } from '../../domain/collections';
import type { Schemas } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import {
  type HandOver,
  readDelivery,
  storedHandOvers,
  updateHandOvers,
} from '../database/repositories/handOvers';
import { listRecords } from '../database/repositories/records';
import type { ActionContext } from './action';
import { moveVisits, placeVisits } from './visitScheduleActions';

export interface HandOverInput {
  sourceId: string;
  recipientId: string;
  visitIds: readonly string[];
}

/** Reassigns those of `visitIds` that are still planned for `sourceId`, and keeps their order. */
export async function handOverVisits(
  context: ActionContext,
  { sourceId, recipientId, visitIds }: HandOverInput,
): Promise<HandOver> {
  const visits = await listRecords(context.transaction, 'visit', visitIds);
  const placements = await moveVisits(context, {
    visitIds: visits
      .filter(visit => visit.status === 'planned' && visit.practitionerId === sourceId)
      .map(visit => visit.id),
    practitionerId: recipientId,
  });
  if (placements.length === 0) {
    throw new AppError('visit_not_movable', `No visit in visitIds is planned for ${sourceId}.`);
  }
  const handOver: HandOver = {
    id: generateUuid(),
    sourceId,
    recipientId,
    dates: [...new Set(placements.map(placement => placement.date))].sort(),
    visits: placements.map(({ id, order }) => ({ id, order })),
    createdAt: context.now,
    receivedAt: null,
  };
  // The user needs no receipt for visits that she takes herself.
  if (recipientId !== context.member.practitioner.id) {
    await updateHandOvers(context.transaction, handOvers => [
      handOver,
      ...handOvers.filter(({ dates }) => dates.some(date => date >= context.today)),
    ]);
  }
  return handOver;
}

/** Returns to the source the visits that are still planned for the recipient. */
export async function undoHandOver(context: ActionContext, handOver: HandOver): Promise<void> {
  const { assignedVisits } = await readDelivery(context.transaction, handOver);
  const previousVisits = indexById(handOver.visits);
  const placements = assignedVisits
    .filter(visit => visit.status === 'planned')
    .map(visit => ({
      ...visit,
      ...previousVisits.get(visit.id),
      practitionerId: handOver.sourceId,
    }));
  await placeVisits(context, placements);
  await dismissHandOver(context, handOver);
}

export function dismissHandOver(
  { transaction }: ActionContext,
  { id }: Pick<HandOver, 'id'>,
): Promise<void> {
  return updateHandOvers(transaction, handOvers => handOvers.filter(other => other.id !== id));
}

/** Marks as received each hand-over whose visits `progress` shows on a device of its recipient. */
export async function recordReceipts(
  { transaction }: ActionContext,
  progress: readonly Schemas['SyncProgress'][],
): Promise<void> {
  const { handOvers } = await storedHandOvers.read(transaction);
  for (const handOver of handOvers.filter(({ receivedAt }) => receivedAt === null)) {
    const { requiredRev } = await readDelivery(transaction, handOver);
    const entry = progress.find(({ practitionerId }) => practitionerId === handOver.recipientId);
    if (entry && requiredRev !== null && Number(entry.lastSyncedRev) >= requiredRev) {
      handOver.receivedAt = entry.lastSyncedAt;
      await storedHandOvers.update(transaction, { handOvers });
    }
  }
}
