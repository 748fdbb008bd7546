import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import {
  type CivilDate,
  countDaysBetween,
  getAgeInYears,
  type Instant,
  toCivilDate,
  toCivilTime,
} from '../domain/civilDates';
import { i18n } from './i18n';

const DATE_PATTERNS = {
  /** Tue */
  weekday: 'EEE',
  /** Tuesday */
  longWeekday: 'EEEE',
  /** 12 */
  dayOfMonth: 'd',
  /** 12 Jan */
  dayAndMonth: 'd MMM',
  /** Tue 12 Jan */
  short: 'EEE d MMM',
  /** 12 Jan 2027 */
  medium: 'd MMM yyyy',
  /** Tuesday 12 January 2027 */
  long: 'EEEE d MMMM yyyy',
  /** January 2027 */
  month: 'MMMM yyyy',
};

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Instants are shown in the practice's time zone. */
export interface Formatters {
  formatDate(date: CivilDate, pattern?: keyof typeof DATE_PATTERNS): string;
  /** "Today", "Tomorrow", "Yesterday", "Tue 12 Jan", or "12 Jan 2025" in another year. */
  formatRelativeDate(date: CivilDate): string;
  /** The same for use inside a sentence: "tomorrow". */
  formatDayInSentence(date: CivilDate): string;
  /** "07:12" */
  formatTime(instant: Instant): string;
  /** For use inside a sentence: "today 07:12", "Tue 12 Jan 19:20". */
  formatRelativeDateTime(instant: Instant): string;
  /** "07:12" today, and like `formatRelativeDateTime` on any other day. */
  formatRecentTime(instant: Instant): string;
  /** "84 years" */
  formatAge(birthDate: CivilDate): string;
  /** "15 min" */
  formatDuration(minutes: number): string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(language: string, timeZone: string, today: CivilDate): Formatters {
  const t = i18n.getFixedT(language);
  const locale = language === 'fr' ? fr : enGB;

  const formatDate: Formatters['formatDate'] = (date, pattern = 'short') =>
    format(parseISO(date), DATE_PATTERNS[pattern], { locale });

  const formatTime = (instant: Instant): string => toCivilTime(instant, timeZone);

  function formatDayInSentence(date: CivilDate): string {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    if (key) {
      return t(`common.${key}`).toLowerCase();
    }
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  }

  const formatRelativeDateTime = (instant: Instant): string =>
    `${formatDayInSentence(toCivilDate(instant, timeZone))} ${formatTime(instant)}`;

  return {
    formatDate,
    formatDayInSentence,
    formatTime,
    formatRelativeDateTime,
    formatRelativeDate: date => capitalize(formatDayInSentence(date)),
    formatRecentTime: instant =>
      toCivilDate(instant, timeZone) === today
        ? formatTime(instant)
        : formatRelativeDateTime(instant),
    formatAge: birthDate => t('common.age', { count: getAgeInYears(birthDate, today) }),
    formatDuration: minutes => t('common.minutes', { count: minutes }),
  };
}
