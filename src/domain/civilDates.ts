/** `yyyy-MM-dd` in the practice's time zone. String order is chronological order. */
export type CivilDate = string;
/** `HH:mm` in the practice's time zone. */
export type CivilTime = string;
/** An ISO 8601 timestamp in UTC, with milliseconds. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Returns `yyyy-MM-ddTHH:mm`. Hermes supports these Intl options without a polyfill. */
function formatLocalDateTime(instant: Instant | number, timeZone: string): string {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  // Hermes on Android asks ICU for the hours 1 to 24, whatever the `hourCycle`.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  return Date.parse(`${formatLocalDateTime(timeMs, timeZone)}:00Z`) - timeMs;
}

export function toCivilDate(instant: Instant | number, timeZone: string): CivilDate {
  return formatLocalDateTime(instant, timeZone).slice(0, 10);
}

export function toCivilTime(instant: Instant | number, timeZone: string): CivilTime {
  return formatLocalDateTime(instant, timeZone).slice(11, 16);
}

export function toInstant(date: CivilDate, time: CivilTime, timeZone: string): Instant {
  const civilMs = Date.parse(`${date}T${time}:00Z`);
  // The second pass corrects an estimate that lies on the other side of a DST change.
  const estimateMs = civilMs - getUtcOffsetMs(civilMs, timeZone);
  return new Date(civilMs - getUtcOffsetMs(estimateMs, timeZone)).toISOString();
}

// Civil dates are computed at midnight UTC, where every day lasts 24 hours.
export function addCivilDays(date: CivilDate, dayCount: number): CivilDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: CivilDate, endDate: CivilDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the dates from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: CivilDate, lastDate: CivilDate): CivilDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, dayOffset) => addCivilDays(firstDate, dayOffset));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: CivilDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getAgeInYears(birthDate: CivilDate, today: CivilDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

export function toMinutesOfDay(time: CivilTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Wraps around at midnight. */
export function addCivilMinutes(time: CivilTime, minuteCount: number): CivilTime {
  return new Date((toMinutesOfDay(time) + minuteCount) * MINUTE_MS).toISOString().slice(11, 16);
}
