import { addCivilDays, type CivilDate } from './civilDates';
import type { CarePlanItem, Member, VisitSeries } from './entities';
import { normalizeSearchText } from './searchText';

const RENEWAL_WARNING_DAYS = 7;

export type EndingItem = CarePlanItem & { endDate: CivilDate };

export function hasEnded(item: Pick<CarePlanItem, 'endDate'>, date: CivilDate): boolean {
  return item.endDate !== null && item.endDate < date;
}

/** Returns the items that end within 7 days and that no later item continues, soonest first. */
export function findItemsToRenew(items: readonly CarePlanItem[], today: CivilDate): EndingItem[] {
  const warningDate = addCivilDays(today, RENEWAL_WARNING_DAYS);
  return items
    .filter(
      (item): item is EndingItem =>
        item.endDate !== null && today <= item.endDate && item.endDate <= warningDate,
    )
    .filter(item => !items.some(other => isContinuation(other, item)))
    .sort((first, second) => first.endDate.localeCompare(second.endDate));
}

function isContinuation(other: CarePlanItem, item: EndingItem): boolean {
  return (
    other.patientId === item.patientId &&
    !hasEnded(other, addCivilDays(item.endDate, 1)) &&
    normalizeSearchText(other.label) === normalizeSearchText(item.label)
  );
}

export function canPlanSeries(
  series: Pick<VisitSeries, 'practitionerId'>,
  { practitioner }: Member,
): boolean {
  return practitioner.canPlan || series.practitionerId === practitioner.id;
}

/**
 * Returns the series whose end date moves when that of `item` becomes `endDate`. A renewal extends
 * those that ended with the item. An earlier end shortens those that give no other care.
 */
export function findSeriesEndingWith(
  item: CarePlanItem,
  endDate: CivilDate | null,
  allSeries: readonly VisitSeries[],
): VisitSeries[] {
  if (endDate === item.endDate) {
    return [];
  }
  const isShortened = endDate !== null && !hasEnded(item, endDate);
  return allSeries.filter(
    series =>
      series.carePlanItemIds.includes(item.id) &&
      (isShortened
        ? series.careItems.length === 1 && !hasEnded(series, addCivilDays(endDate, 1))
        : series.endDate === item.endDate),
  );
}
