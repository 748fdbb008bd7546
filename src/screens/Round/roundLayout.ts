import { groupBy } from '../../domain/collections';
import { type DayPeriod, getDayPeriod } from '../../domain/visitSchedule';
import { isOpenStatus } from '../../domain/visitStatus';
import type { RoundItem } from '../../store/queries/roundQueries';

const DAY_PERIODS: readonly DayPeriod[] = ['morning', 'evening'];

export interface RoundLayout {
  period: DayPeriod;
  /** The periods that have visits. */
  periodCounts: { period: DayPeriod; count: number }[];
  periodItems: RoundItem[];
  /** The period's done, missed and cancelled visits. */
  finishedItems: RoundItem[];
  startedItems: RoundItem[];
  plannedItems: RoundItem[];
}

function getPeriod(item: RoundItem): DayPeriod {
  return getDayPeriod(item.visit.time);
}

/**
 * Returns the period that the nurse is working on. It follows her progress instead of the clock:
 * a late morning stays on screen, and a skipped morning visit does not hide a started evening.
 * A past day opens on its first missed visit.
 */
export function getCurrentPeriod(items: readonly RoundItem[]): DayPeriod {
  const eveningItems = items.filter(item => getPeriod(item) === 'evening');
  const hasEveningStarted = eveningItems.some(item => item.displayedStatus === 'done');
  const isPlanned = (item: RoundItem): boolean => item.displayedStatus === 'planned';
  const currentItem =
    items.find(item => item.displayedStatus === 'inProgress') ??
    (hasEveningStarted ? eveningItems.find(isPlanned) : undefined) ??
    items.find(isPlanned) ??
    items.find(item => item.displayedStatus === 'missed') ??
    items[0];
  return currentItem ? getPeriod(currentItem) : 'morning';
}

/** Splits a day's ordered `items`. `chosenPeriod` applies as long as it has visits. */
export function getRoundLayout(
  items: readonly RoundItem[],
  chosenPeriod: DayPeriod | null,
): RoundLayout {
  const groups = groupBy(items, getPeriod);
  const period = chosenPeriod && groups.has(chosenPeriod) ? chosenPeriod : getCurrentPeriod(items);
  const periodItems = groups.get(period) ?? [];
  return {
    period,
    periodCounts: DAY_PERIODS.flatMap(value => {
      const count = groups.get(value)?.length;
      return count ? { period: value, count } : [];
    }),
    periodItems,
    finishedItems: periodItems.filter(item => !isOpenStatus(item.displayedStatus)),
    startedItems: periodItems.filter(item => item.displayedStatus === 'inProgress'),
    plannedItems: periodItems.filter(item => item.displayedStatus === 'planned'),
  };
}
