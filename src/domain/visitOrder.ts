import { toMinutesOfDay } from './civilDates';
import type { Visit } from './entities';

export type OrderedVisit = Pick<Visit, 'id' | 'order' | 'time'>;

/** The distance between the orders of visits that are one minute apart. */
const ORDER_STEP = 1024;

export function compareVisitOrder(first: OrderedVisit, second: OrderedVisit): number {
  return (
    first.order - second.order ||
    toMinutesOfDay(first.time) - toMinutesOfDay(second.time) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/**
 * Returns the order, by visit id, of each of `visits` once it is inserted by time into the sorted
 * `round`. The inserted visits keep their sequence, and the visits of `round` keep their orders.
 */
export function getInsertionOrders(
  round: readonly OrderedVisit[],
  visits: readonly Pick<Visit, 'id' | 'time'>[],
): Map<string, number> {
  const orders = new Map<string, number>();
  let index = 0;
  let lowerOrder = 0;
  visits.forEach((visit, visitIndex) => {
    const indexByTime = round.map(other => other.time <= visit.time).lastIndexOf(true) + 1;
    index = Math.max(index, indexByTime);
    lowerOrder = Math.max(lowerOrder, round[index - 1]?.order ?? 0);
    const upperOrder = round[index]?.order;
    const remainingCount = visits.length - visitIndex;
    lowerOrder =
      upperOrder === undefined
        ? Math.max(lowerOrder + ORDER_STEP, toMinutesOfDay(visit.time) * ORDER_STEP)
        : lowerOrder + Math.floor((upperOrder - lowerOrder) / (remainingCount + 1));
    orders.set(visit.id, lowerOrder);
  });
  return orders;
}

/**
 * Returns the orders, by visit id, that put `visitId` right after `previousVisitId` (first, if
 * null) in the sorted `round`. Only that visit changes, unless its neighbours leave no gap.
 */
export function getReorderedOrders(
  round: readonly OrderedVisit[],
  visitId: string,
  previousVisitId: string | null,
): Map<string, number> {
  const others = round.filter(visit => visit.id !== visitId);
  const index = others.findIndex(visit => visit.id === previousVisitId) + 1;
  const lowerOrder = others[index - 1]?.order ?? 0;
  const upperOrder = others[index]?.order ?? lowerOrder + 2 * ORDER_STEP;
  if (upperOrder - lowerOrder > 1) {
    return new Map([[visitId, Math.floor((lowerOrder + upperOrder) / 2)]]);
  }

  let order = lowerOrder + ORDER_STEP;
  const orders = new Map([[visitId, order]]);
  for (const visit of others.slice(index)) {
    if (visit.order > order) {
      break;
    }
    order += ORDER_STEP;
    orders.set(visit.id, order);
  }
  return orders;
}
