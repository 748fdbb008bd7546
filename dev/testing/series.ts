import type { SeriesInput } from '../../src/domain/careSchemas';
import { addCivilDays, type CivilDate } from '../../src/domain/civilDates';
import type { Visit, VisitSeries } from '../../src/domain/entities';
import { getOccurrenceId, listOccurrences } from '../../src/domain/recurrence';
import { getRuleFields } from '../../src/domain/visitProjection';
import { TEST_NOW, TEST_TODAY } from './factories';
import type { TestDevice } from './testDevice';
import type { TestPractice } from './testPractice';

export const SERIES_ID = '5e21e500-0000-4000-8000-000000000001';

export function getDate(dayOffset: number): CivilDate {
  return addCivilDays(TEST_TODAY, dayOffset);
}

export function getVisitId(dayOffset: number, timeIndex = 0): string {
  return getOccurrenceId(SERIES_ID, getDate(dayOffset), timeIndex);
}

/** The nurse's insulin visits, daily at 08:00 and 18:00 from today. */
export function buildSeriesInput(
  practice: TestPractice,
  fields: Partial<SeriesInput> = {},
): SeriesInput {
  return {
    practitionerId: practice.nurse.id,
    startDate: TEST_TODAY,
    endDate: null,
    times: ['08:00', '18:00'],
    durationMin: 10,
    intervalDays: 1,
    weekdays: null,
    carePlanItemIds: [],
    freeTextCareItems: ['Insulin'],
    ...fields,
  };
}

/** Stores a 10-day series and its visits, as the real server would generate them. */
export function addSeries(practice: TestPractice, fields: Partial<VisitSeries> = {}): VisitSeries {
  const { freeTextCareItems: careItems, ...input } = buildSeriesInput(practice);
  const series = practice.server.records.save('visitSeries', {
    ...input,
    id: SERIES_ID,
    rev: '0',
    updatedAt: TEST_NOW,
    updatedBy: null,
    patientId: practice.patient.id,
    careItems,
    endDate: getDate(9),
    earlierRules: [],
    keptOrders: {},
    ...fields,
  });
  for (const occurrence of listOccurrences(series, TEST_TODAY, getDate(9))) {
    practice.addVisit({ ...getRuleFields(occurrence), id: occurrence.id, seriesId: series.id });
  }
  return series;
}

export async function listDayVisits(device: TestDevice, dayOffset: number): Promise<Visit[]> {
  const visits = await device.list('visit');
  return visits
    .filter(visit => visit.date === getDate(dayOffset))
    .sort((first, second) => first.time.localeCompare(second.time));
}

export async function listDayTimes(device: TestDevice, dayOffset: number): Promise<string[]> {
  return (await listDayVisits(device, dayOffset)).map(visit => visit.time);
}
