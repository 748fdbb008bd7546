import { useTranslation } from 'react-i18next';
import type { EndingItem } from '../../domain/carePlan';
import type { DateRange } from '../../domain/careSchemas';
import { addCivilDays, listDates } from '../../domain/civilDates';
import { type Frequency, isRuleDate, listTimes, type SeriesRule } from '../../domain/recurrence';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';

/** Adding an ISO weekday to this Sunday gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

interface SeriesLabels {
  /** "Mon" */
  formatWeekday(isoWeekday: number): string;
  /** "Every 2 days · 08:00", "Mon, Thu · 08:00, 18:00" */
  formatSchedule(rule: SeriesRule): string;
  /** "from 14 Jan", "until 10 Feb", both or neither. */
  listPeriodLabels(range: DateRange): string[];
  /** "Insulin ends tomorrow" */
  formatEnding(item: EndingItem): string;
  /** "60 visits, from Tue 12 Jan to Wed 10 Feb." */
  formatSummary(schedule: Frequency & DateRange & { times: readonly string[] }): string;
}

export function useSeriesLabels(): SeriesLabels {
  const { t } = useTranslation();
  const { formatDate, formatDayInSentence } = useFormatters();
  const today = useToday();
  const formatWeekday = (isoWeekday: number): string =>
    capitalize(formatDate(addCivilDays(REFERENCE_SUNDAY, isoWeekday), 'weekday'));
  const formatDay = (date: string): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'medium');

  function formatFrequency({ intervalDays, weekdays }: Frequency): string {
    if (weekdays) {
      return weekdays.map(formatWeekday).join(', ');
    }
    return intervalDays && intervalDays > 1
      ? t('series.everyDays', { count: intervalDays })
      : t('series.frequencies.daily');
  }

  return {
    formatWeekday,
    formatSchedule: rule => `${formatFrequency(rule)} · ${listTimes(rule).join(', ')}`,
    listPeriodLabels: ({ startDate, endDate }) => [
      ...(startDate > today ? [t('carePlan.since', { date: formatDay(startDate) })] : []),
      ...(endDate ? [t('carePlan.until', { date: formatDay(endDate) })] : []),
    ],
    formatEnding: ({ label, endDate }) =>
      t(endDate < today ? 'carePlan.ended' : 'carePlan.ends', {
        label,
        date: formatDayInSentence(endDate),
      }),
    formatSummary: schedule => {
      const { startDate, endDate, times } = schedule;
      if (!endDate) {
        return t('series.openSummary', { startDate: formatDay(startDate) });
      }
      const dates = listDates(startDate, endDate).filter(date => isRuleDate(schedule, date));
      const [firstDate] = dates;
      return firstDate
        ? t(dates.length === 1 ? 'series.daySummary' : 'series.summary', {
            count: dates.length * times.length,
            startDate: formatDay(firstDate),
            endDate: formatDay(dates.at(-1)!),
          })
        : t('series.emptySummary');
    },
  };
}
