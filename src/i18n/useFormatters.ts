import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toCivilDate } from '../domain/civilDates';
import { useAppSelector } from '../store/hooks';
import { createFormatters, type Formatters } from './formatters';

/** Formats in the user's language and the practice's time zone, or in UTC without a practice. */
export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const timeZone = useAppSelector(state => state.session.member?.practice.timeZone) ?? 'UTC';
  const today = useAppSelector(state => state.session.today) ?? toCivilDate(Date.now(), timeZone);
  return useMemo(() => createFormatters(language, timeZone, today), [language, timeZone, today]);
}
