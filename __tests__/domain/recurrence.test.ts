import cases from '../../rule-cases/recurrence.json';
import {
  assignTimeIndexes,
  getOccurrenceId,
  isCareSuspended,
  listOccurrences,
} from '../../src/domain/recurrence';

const NO_SUSPENSION = { pauseStartDate: null, pauseEndDate: null, archivedAt: null };

test.each(cases.occurrences)(
  'occurrences: $name',
  ({ series, earlierRules = [], range, expected }) => {
    const schedule = {
      ...cases.defaultRule,
      id: cases.ids[0]!.seriesId,
      endDate: null,
      ...series,
      earlierRules: earlierRules.map(rule => ({ ...cases.defaultRule, ...rule })),
    };

    const occurrences = listOccurrences(schedule, range[0]!, range[1]!);

    expect(occurrences.map(({ date, time }) => `${date} ${time}`)).toEqual(expected);
  },
);

test.each(cases.ids)('id of $date, time $timeIndex', ({ seriesId, date, timeIndex, expected }) => {
  expect(getOccurrenceId(seriesId, date, timeIndex)).toBe(expected);
});

test.each(cases.suspensions)('suspension: $name', ({ patient, date, expected }) => {
  expect(isCareSuspended({ ...NO_SUSPENSION, ...patient }, date)).toBe(expected);
});

test.each([
  [['08:00', '18:00'], ['18:00'], [null, '18:00']],
  [['08:00', '18:00'], ['19:00'], [null, '19:00']],
  [['18:00'], ['08:00', '18:00'], ['18:00', '08:00']],
  [
    [null, '18:00'],
    ['07:00', '18:30'],
    ['07:00', '18:30'],
  ],
])('times %j edited to %j are stored as %j', (previousTimes, newTimes, expected) => {
  expect(assignTimeIndexes(previousTimes, newTimes)).toEqual(expected);
});
