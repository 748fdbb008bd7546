import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePracticeCalendar } from '../components/PracticeCalendarContext';
import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const { timeZone, today } = usePracticeCalendar();
  return useMemo(() => createFormatters(language, timeZone, today), [language, timeZone, today]);
}
