import { hasEnded } from './carePlan';
import type { CareItem, CarePlanItem, Visit } from './entities';

/**
 * Returns what a completed visit froze, or else the visit's items with the plan's current
 * instructions. `careItems` begins with the labels of `carePlanItemIds`; free text follows. Care
 * that ended before the visit counts as performed only once the user ticks it.
 */
export function getCareItems(
  visit: Pick<Visit, 'careItems' | 'carePlanItemIds' | 'date' | 'performedCare'>,
  carePlanItems: ReadonlyMap<string, CarePlanItem>,
): CareItem[] {
  return (
    visit.performedCare ??
    visit.careItems.map((label, index) => {
      const planItem = carePlanItems.get(visit.carePlanItemIds[index] ?? '');
      return {
        label: planItem?.label ?? label,
        actCode: planItem?.actCode || null,
        instructions: planItem?.instructions || null,
        isPerformed: !planItem || !hasEnded(planItem, visit.date),
      };
    })
  );
}

/** Identifies a visit's care item in a way that survives an edit of the other items. */
export function getCareItemKey(
  visit: Pick<Visit, 'careItems' | 'carePlanItemIds'>,
  index: number,
): string {
  return visit.carePlanItemIds[index] ?? visit.careItems[index] ?? '';
}
