import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { hasEnded } from '../../domain/carePlan';
import { createSeriesSchema, type SeriesInput, toSeriesInput } from '../../domain/careSchemas';
import type { CivilDate } from '../../domain/civilDates';
import { createTextSchema, MAX_NAME_LENGTH } from '../../domain/inputSchemas';
import { findNextDate, findRule } from '../../domain/recurrence';
import type { RootStackParamList } from '../../routes/types';
import { useMembership } from '../../store/hooks';
import type { PatientCare } from '../../store/queries/patientCareQueries';
import { useToday } from '../../store/useToday';

type SeriesParameters = RootStackParamList['VisitSeries'];

export type SeriesValues = SeriesInput & { typedCareItem: string };

function getLatestDate(dates: readonly CivilDate[]): CivilDate {
  return [...dates].sort().at(-1)!;
}

function getInitialInput(
  { carePlan, series: allSeries }: PatientCare,
  { seriesId, itemId, date }: SeriesParameters,
  today: CivilDate,
  userId: string,
): SeriesInput {
  const series = allSeries.find(({ id }) => id === seriesId);
  if (series) {
    const addedItems = carePlan.filter(item => item.id === itemId);
    const firstDate =
      date ?? getLatestDate([today, series.startDate, ...addedItems.map(item => item.startDate)]);
    // Starting on a visit day keeps the rhythm of "every 2 days".
    const startDate = findNextDate(series, firstDate) ?? firstDate;
    const input = toSeriesInput(findRule(series, startDate) ?? series, startDate, series.endDate);
    return {
      ...input,
      carePlanItemIds: [...input.carePlanItemIds, ...addedItems.map(item => item.id)],
    };
  }
  const plannedIds = allSeries.flatMap(other =>
    findNextDate(other, today) ? other.carePlanItemIds : [],
  );
  const items = carePlan.filter(
    item => !hasEnded(item, today) && (itemId ? item.id === itemId : !plannedIds.includes(item.id)),
  );
  const endDates = items.flatMap(item => item.endDate ?? []);
  return {
    practitionerId: userId,
    startDate: getLatestDate([
      today,
      ...items
        .map(item => item.startDate)
        .sort()
        .slice(0, 1),
    ]),
    endDate: items.length > 0 && endDates.length === items.length ? getLatestDate(endDates) : null,
    times: ['08:00'],
    durationMin: 15,
    intervalDays: 1,
    weekdays: null,
    carePlanItemIds: items.map(item => item.id),
    freeTextCareItems: [],
  };
}

/** Starts from the series that is edited, or else from the care that has no visits yet. */
export function useSeriesForm(
  care: PatientCare,
  parameters: SeriesParameters,
): UseFormReturn<SeriesValues> {
  const today = useToday();
  const userId = useMembership().practitioner.id;
  const [defaultValues] = useState(() => ({
    ...getInitialInput(care, parameters, today, userId),
    typedCareItem: '',
  }));
  const schema = createSeriesSchema(today).safeExtend({
    typedCareItem: createTextSchema(MAX_NAME_LENGTH),
  });
  return useForm({ defaultValues, mode: 'onTouched', resolver: zodResolver(schema) });
}
