import { useMemo, useState } from 'react';
import type { CivilDate } from '../../domain/civilDates';
import type { DayPeriod } from '../../domain/visitSchedule';
import type { RoundItem } from '../../store/queries/roundQueries';
import { type RoundResult, useRound } from '../../store/useRound';
import { useToday } from '../../store/useToday';
import { getCurrentPeriod, getRoundLayout, type RoundLayout } from './roundLayout';

const NO_ITEMS: RoundItem[] = [];

interface Selection {
  /** The day on which the user chose. The choice lapses at midnight. */
  selectedOn: CivilDate;
  date: CivilDate;
  /** Null follows the round's progress. */
  period: DayPeriod | null;
}

interface SelectedRound {
  date: CivilDate;
  isToday: boolean;
  roundResult: RoundResult;
  /** The day's visits, or none while the round is not ready. */
  items: RoundItem[];
  layout: RoundLayout;
  selectDate(date: CivilDate): void;
  selectPeriod(period: DayPeriod): void;
}

/** The day and period on screen, which default to today and to the period under way. */
export function useSelectedRound(): SelectedRound {
  const today = useToday();
  const [selection, setSelection] = useState<Selection | null>(null);
  const { date, period } =
    selection?.selectedOn === today ? selection : { date: today, period: null };
  const roundResult = useRound(date);
  const items = (roundResult.availability === 'ready' && roundResult.round?.items) || NO_ITEMS;
  const layout = useMemo(() => getRoundLayout(items, period), [items, period]);

  return {
    date,
    isToday: date === today,
    roundResult,
    items,
    layout,
    selectDate: newDate => setSelection({ selectedOn: today, date: newDate, period: null }),
    selectPeriod(newPeriod) {
      // Going back to the period under way follows the round's progress again.
      const isCurrentPeriod = newPeriod === getCurrentPeriod(items);
      setSelection({ selectedOn: today, date, period: isCurrentPeriod ? null : newPeriod });
    },
  };
}
