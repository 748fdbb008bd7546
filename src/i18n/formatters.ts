import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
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

/** A `date` is civil (`yyyy-MM-dd`). An `instant` is ISO 8601, shown in the practice's time zone. */
export interface Formatters {
  formatDate(date: string, pattern?: keyof typeof DATE_PATTERNS): string;
  /** "Today", "Tomorrow", "Yesterday", "Tue 12 Jan", or "12 Jan 2025" in another year. */
  formatRelativeDate(date: string): string;
  /** "07:12" */
  formatTime(instant: string): string;
  /** For use inside a sentence: "yesterday 19:20", "Tue 12 Jan 19:20". */
  formatRelativeDateTime(instant: string): string;
  /** "84 years" */
  formatAge(birthDate: string): string;
  /** "15 min" */
  formatDuration(minutes: number): string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(language: string, timeZone: string, today: string): Formatters {
  const t = i18n.getFixedT(language);
  const locale = language === 'fr' ? fr : enGB;

  const formatDate: Formatters['formatDate'] = (date, pattern = 'short') =>
    format(parseISO(date), DATE_PATTERNS[pattern], { locale });

  const formatTime = (instant: string): string => format(new TZDate(instant, timeZone), 'HH:mm');

  function formatDayInSentence(date: string): string {
    const key = RELATIVE_DAY_KEYS.get(differenceInCalendarDays(parseISO(date), parseISO(today)));
    if (key) {
      return t(`common.${key}`).toLowerCase();
    }
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  }

  return {
    formatDate,
    formatTime,
    formatRelativeDate: date => capitalize(formatDayInSentence(date)),
    formatRelativeDateTime: instant => {
      const date = format(new TZDate(instant, timeZone), 'yyyy-MM-dd');
      return `${formatDayInSentence(date)} ${formatTime(instant)}`;
    },
    formatAge: birthDate =>
      t('common.age', { count: differenceInYears(parseISO(today), parseISO(birthDate)) }),
    formatDuration: minutes => t('common.minutes', { count: minutes }),
  };
}
