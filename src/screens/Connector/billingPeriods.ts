import {
  addCivilDays,
  type CivilDate,
  countDaysBetween,
  getIsoWeekday,
} from '../../domain/civilDates';
import { MAX_BILLING_DAY_COUNT } from '../../services/api/connectorApi';

export interface Period {
  startDate: CivilDate;
  endDate: CivilDate;
}

export const PERIOD_NAMES = ['thisWeek', 'thisMonth', 'lastMonth'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

function getFirstOfMonth(date: CivilDate): CivilDate {
  return `${date.slice(0, 7)}-01`;
}

export function getPeriod(name: PeriodName, today: CivilDate): Period {
  if (name === 'thisWeek') {
    return { startDate: addCivilDays(today, 1 - getIsoWeekday(today)), endDate: today };
  }
  const endDate = name === 'thisMonth' ? today : addCivilDays(getFirstOfMonth(today), -1);
  return { startDate: getFirstOfMonth(endDate), endDate };
}

export function getPeriodError({ startDate, endDate }: Period): 'reversed' | 'tooLong' | null {
  if (endDate < startDate) {
    return 'reversed';
  }
  return countDaysBetween(startDate, endDate) >= MAX_BILLING_DAY_COUNT ? 'tooLong' : null;
}
