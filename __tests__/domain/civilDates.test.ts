import {
  addCivilDays,
  getAgeInYears,
  toCivilDate,
  toCivilTime,
  toInstant,
} from '../../src/domain/civilDates';

describe.each([
  [
    'before the spring DST change',
    'Europe/Paris',
    '2027-03-28',
    '01:30',
    '2027-03-28T00:30:00.000Z',
  ],
  [
    'after the spring DST change',
    'Europe/Paris',
    '2027-03-28',
    '05:00',
    '2027-03-28T03:00:00.000Z',
  ],
  [
    'before the autumn DST change',
    'Europe/Paris',
    '2027-10-31',
    '01:30',
    '2027-10-30T23:30:00.000Z',
  ],
  [
    'after the autumn DST change',
    'Europe/Paris',
    '2027-10-31',
    '05:00',
    '2027-10-31T04:00:00.000Z',
  ],
  ['west of UTC', 'America/Guadeloupe', '2027-01-12', '23:00', '2027-01-13T03:00:00.000Z'],
  ['at midnight east of UTC', 'Indian/Reunion', '2027-01-13', '00:00', '2027-01-12T20:00:00.000Z'],
])('%s', (_name, timeZone, date, time, instant) => {
  test('a civil date and time give the instant', () => {
    expect(toInstant(date, time, timeZone)).toBe(instant);
  });

  test('the instant gives the civil date and time', () => {
    expect([toCivilDate(instant, timeZone), toCivilTime(instant, timeZone)]).toEqual([date, time]);
  });
});

test('an engine that numbers the first hour of the day 24 gives the same civil time', () => {
  const formatter = { format: () => '01/13/2027, 24:30' } as Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(formatter);

  expect(toCivilTime('2027-01-12T21:30:00.000Z', 'Indian/Mayotte')).toBe('00:30');
});

test.each([
  ['2027-03-28', 1, '2027-03-29'],
  ['2027-10-31', 1, '2027-11-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addCivilDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-03-07', 84],
  ['2027-03-08', 85],
])('a patient born on 1942-03-08 is, on %s, %i years old', (today, expectedAge) => {
  expect(getAgeInYears('1942-03-08', today)).toBe(expectedAge);
});
