import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common';
import type { DayPeriod } from '../../domain/visitSchedule';
import type { RoundLayout } from './roundLayout';

interface Props {
  layout: RoundLayout;
  onChange(period: DayPeriod): void;
}

export function PeriodControl({ layout, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl<DayPeriod>
      options={layout.periodCounts.map(({ period, count }) => ({
        value: period,
        label: t(`round.periods.${period}`, { count }),
      }))}
      value={layout.period}
      onChange={onChange}
    />
  );
}
