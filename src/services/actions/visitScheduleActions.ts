import { getChangeType } from '../../domain/changes';
import { type CivilDate, type CivilTime, MINUTE_MS } from '../../domain/civilDates';
import { groupBy } from '../../domain/collections';
import type { Visit } from '../../domain/entities';
import { civilDateSchema, parseInput, visitTimeSchema } from '../../domain/inputSchemas';
import { compareVisitOrder, getInsertionOrders, getReorderedOrders } from '../../domain/visitOrder';
import { listChanges } from '../database/repositories/changes';
import { getRecord } from '../database/repositories/records';
import { listRoundVisits } from '../database/repositories/visits';
import type { ActionContext } from './action';
import { updateRecord } from './edits';
import {
  assertAccessOnDate,
  assertActivePractitioner,
  assertVisitPermission,
  getPermittedVisit,
} from './visitGuards';

/** How long a practitioner without the planning right can take back a visit that she handed over. */
export const HAND_OVER_UNDO_WINDOW_MS = 10 * MINUTE_MS;

/** Where a visit stands in the schedule. */
export type Placement = Pick<Visit, 'id' | 'practitionerId' | 'date' | 'time' | 'order'>;

export interface MoveInput {
  visitIds: readonly string[];
  practitionerId?: string;
  date?: CivilDate;
  time?: CivilTime;
}

/**
 * Moves visits to another practitioner, date or time. They are inserted by time and keep their
 * sequence. Resolves to their previous placements, which `placeVisits` restores for an Undo.
 */
export async function moveVisits(context: ActionContext, input: MoveInput): Promise<Placement[]> {
  const date = parseInput(civilDateSchema.optional(), input.date);
  const time = parseInput(visitTimeSchema.optional(), input.time);
  const visits: Visit[] = [];
  for (const visitId of input.visitIds) {
    visits.push(await getPermittedVisit(context, 'move', visitId));
  }
  const moves = visits
    .sort(compareVisitOrder)
    .map(visit => ({
      visit,
      target: toPlacement({
        ...visit,
        practitionerId: input.practitionerId ?? visit.practitionerId,
        date: date ?? visit.date,
        time: time ?? visit.time,
      }),
    }))
    .filter(({ visit, target }) => isRescheduled(visit, target) || isReassigned(visit, target));

  const targets = moves.map(move => move.target);
  const movedIds = new Set(targets.map(target => target.id));
  for (const [practitionerId, ownTargets] of groupBy(targets, target => target.practitionerId)) {
    for (const [roundDate, arrivals] of groupBy(ownTargets, target => target.date)) {
      await assertAccessOnDate(context, { practitionerId, date: roundDate });
      const round = await listRoundVisits(context.transaction, practitionerId, roundDate);
      const orders = getInsertionOrders(
        round.filter(visit => !movedIds.has(visit.id)),
        arrivals,
      );
      await placeVisits(
        context,
        arrivals.map(target => ({ ...target, order: orders.get(target.id) ?? target.order })),
      );
    }
  }
  return moves.map(move => toPlacement(move.visit));
}

export async function placeVisits(
  context: ActionContext,
  placements: readonly Placement[],
): Promise<void> {
  for (const placement of placements) {
    const { id, practitionerId, date, time, order } = placement;
    const visit = await getRecord(context.transaction, 'visit', id);
    const isUndo = await isHandOverUndo(context, placement);
    assertVisitPermission(context, 'move', isUndo ? { ...visit, practitionerId } : visit);
    if (isReassigned(visit, placement)) {
      await assertActivePractitioner(context, practitionerId);
    }
    // Unchanged fields are left out, so that they do not compete with a colleague's edit.
    await updateRecord(context, 'visit', id, {
      ...(isReassigned(visit, placement) && { practitionerId }),
      ...(isRescheduled(visit, placement) && { date, time }),
      order,
    });
  }
}

export function changeVisitTime(
  context: ActionContext,
  { visitId, date, time }: { visitId: string; date?: CivilDate; time: CivilTime },
): Promise<Placement[]> {
  return moveVisits(context, { visitIds: [visitId], date, time });
}

export function reassignVisit(
  context: ActionContext,
  { visitId, practitionerId }: { visitId: string; practitionerId: string },
): Promise<Placement[]> {
  return moveVisits(context, { visitIds: [visitId], practitionerId });
}

export interface ReorderInput {
  visitId: string;
  /** The neighbours after the drop, in the list on screen, which may show part of the round. */
  previousVisitId: string | null;
  nextVisitId?: string | null;
}

/** Changes a visit's position in its round. Its time stays. */
export async function reorderVisit(context: ActionContext, input: ReorderInput): Promise<void> {
  const visit = await getPermittedVisit(context, 'move', input.visitId);
  const round = await listRoundVisits(context.transaction, visit.practitionerId, visit.date);
  const others = round.filter(other => other.id !== visit.id);
  const nextIndex = others.findIndex(other => other.id === input.nextVisitId);
  const previousVisitId = input.previousVisitId ?? others[nextIndex - 1]?.id ?? null;
  for (const [visitId, order] of getReorderedOrders(round, visit.id, previousVisitId)) {
    await updateRecord(context, 'visit', visitId, { order });
  }
}

async function isHandOverUndo(
  { transaction, member, now }: ActionContext,
  { id, practitionerId }: Placement,
): Promise<boolean> {
  if (member.practitioner.canPlan || practitionerId !== member.practitioner.id) {
    return false;
  }
  const changes = await listChanges(transaction, { states: ['pending', 'sent'], entityIds: [id] });
  return changes.some(
    change =>
      getChangeType(change) === 'reassign' &&
      Date.parse(now) - Date.parse(change.queuedAt) <= HAND_OVER_UNDO_WINDOW_MS,
  );
}

function toPlacement({ id, practitionerId, date, time, order }: Placement): Placement {
  return { id, practitionerId, date, time, order };
}

function isRescheduled(visit: Placement, target: Placement): boolean {
  return visit.date !== target.date || visit.time !== target.time;
}

function isReassigned(visit: Placement, target: Placement): boolean {
  return visit.practitionerId !== target.practitionerId;
}
