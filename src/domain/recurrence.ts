import { v5 as generateNameUuid } from 'uuid';
import {
  addCivilDays,
  type CivilDate,
  type CivilTime,
  countDaysBetween,
  getIsoWeekday,
  listDates,
  toMinutesOfDay,
} from './civilDates';
import type { Patient, Schemas, VisitSeries } from './entities';

// The server has the same rules. `rule-cases/recurrence.json` tests both.

/** What a series plans from `startDate` until the start of its next rule. */
export type SeriesRule = Schemas['SeriesRule'];
export type Frequency = Pick<SeriesRule, 'intervalDays' | 'weekdays'>;
export type SeriesSchedule = SeriesRule & Pick<VisitSeries, 'id' | 'earlierRules' | 'endDate'>;
export type Suspension = Pick<Patient, 'pauseStartDate' | 'pauseEndDate' | 'archivedAt'>;

export interface Occurrence {
  id: string;
  seriesId: string;
  rule: SeriesRule;
  date: CivilDate;
  time: CivilTime;
}

const HORIZON_DAYS = 8 * 7;
/** How long after its original date a postponed visit still follows its series. */
const MAX_POSTPONEMENT_DAYS = 31;

/** Returns the last date for which visits are generated. */
function getHorizonDate(today: CivilDate): CivilDate {
  return addCivilDays(today, HORIZON_DAYS - 1);
}

export function getOccurrenceId(seriesId: string, date: CivilDate, timeIndex: number): string {
  return generateNameUuid(`${date}/${timeIndex}`, seriesId);
}

export function toRule(rule: SeriesRule): SeriesRule {
  const { startDate, practitionerId, careItems, carePlanItemIds } = rule;
  const { times, durationMin, intervalDays, weekdays } = rule;
  return {
    startDate,
    practitionerId,
    careItems,
    carePlanItemIds,
    times,
    durationMin,
    intervalDays,
    weekdays,
  };
}

/** Returns the rules of `series`, oldest first. */
export function listRules(series: SeriesSchedule): SeriesRule[] {
  return [...series.earlierRules, toRule(series)];
}

export function findRule(series: SeriesSchedule, date: CivilDate): SeriesRule | undefined {
  return listRules(series)
    .reverse()
    .find(rule => rule.startDate <= date);
}

/** Returns the times of `rule` in chronological order. */
export function listTimes(rule: Pick<SeriesRule, 'times'>): CivilTime[] {
  return rule.times.filter(time => time !== null).sort();
}

export function isRuleDate(rule: Frequency & { startDate: CivilDate }, date: CivilDate): boolean {
  return rule.weekdays
    ? rule.weekdays.includes(getIsoWeekday(date))
    : countDaysBetween(rule.startDate, date) % (rule.intervalDays ?? 1) === 0;
}

/** Returns the occurrences between both dates, inclusive, whether or not care is suspended. */
export function listOccurrences(
  series: SeriesSchedule,
  firstDate: CivilDate,
  lastDate: CivilDate,
): Occurrence[] {
  const endDate = series.endDate && series.endDate < lastDate ? series.endDate : lastDate;
  return listDates(firstDate, endDate).flatMap(date => {
    const rule = findRule(series, date);
    if (!rule || !isRuleDate(rule, date)) {
      return [];
    }
    return rule.times.flatMap((time, index) =>
      time
        ? { id: getOccurrenceId(series.id, date, index), seriesId: series.id, rule, date, time }
        : [],
    );
  });
}

/** Returns the occurrences that the visits from `today` on can stem from. */
export function listCurrentOccurrences(series: SeriesSchedule, today: CivilDate): Occurrence[] {
  const firstDate = addCivilDays(today, -MAX_POSTPONEMENT_DAYS);
  return listOccurrences(series, firstDate, getHorizonDate(today));
}

/** Returns the first date from `firstDate` on that has an occurrence, within one year. */
export function findNextDate(series: SeriesSchedule, firstDate: CivilDate): CivilDate | undefined {
  const seriesStartDate = (series.earlierRules[0] ?? series).startDate;
  const startDate = seriesStartDate > firstDate ? seriesStartDate : firstDate;
  for (let dayOffset = 0; dayOffset <= 365; dayOffset++) {
    const date = addCivilDays(startDate, dayOffset);
    const rule = findRule(series, date);
    if (date > (series.endDate ?? date)) {
      return undefined;
    }
    if (rule && isRuleDate(rule, date)) {
      return date;
    }
  }
  return undefined;
}

export function isCareSuspended(patient: Suspension, date: CivilDate): boolean {
  const { archivedAt, pauseStartDate, pauseEndDate } = patient;
  return (
    !!archivedAt || (!!pauseStartDate && pauseStartDate <= date && date <= (pauseEndDate ?? date))
  );
}

/** Tells whether an edit has paused `date`, or has archived the patient. */
export function isNewlySuspended(
  patient: Suspension,
  previousPatient: Suspension,
  date: CivilDate,
): boolean {
  return (
    (!!patient.archivedAt && !previousPatient.archivedAt) ||
    (isCareSuspended(patient, date) && !isCareSuspended(previousPatient, date))
  );
}

/** Tells whether a pause is under way or still to come. */
export function hasCurrentPause(patient: Suspension, today: CivilDate): boolean {
  return patient.pauseStartDate !== null && today <= (patient.pauseEndDate ?? today);
}

/**
 * Gives each of `newTimes` the index of the nearest of `previousTimes`, since that index is part of
 * a visit's id. Removing the morning time then leaves the evening visits what they were.
 */
export function assignTimeIndexes(
  previousTimes: SeriesRule['times'],
  newTimes: readonly CivilTime[],
): SeriesRule['times'] {
  const pairs = previousTimes.flatMap((previousTime, index) =>
    newTimes.map(time => ({
      index,
      time,
      distance: previousTime
        ? Math.abs(toMinutesOfDay(time) - toMinutesOfDay(previousTime))
        : Number.MAX_SAFE_INTEGER,
    })),
  );
  const times: SeriesRule['times'] = previousTimes.map(() => null);
  for (const { index, time } of pairs.sort((first, second) => first.distance - second.distance)) {
    if (times[index] === null && !times.includes(time)) {
      times[index] = time;
    }
  }
  return [...times, ...newTimes.filter(time => !times.includes(time))];
}
