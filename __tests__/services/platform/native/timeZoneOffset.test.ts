import { tzOffset } from '@date-fns/tz';

// Covers patches/@date-fns+tz, which replaces the library's offset calculation for Hermes.
test.each([
  ['Europe/Paris', '2027-03-28T00:59:59.999Z', 60],
  ['Europe/Paris', '2027-03-28T01:00:00.000Z', 120],
  ['Indian/Reunion', '2027-12-31T20:00:00.000Z', 240],
  ['America/Guadeloupe', '2027-01-01T02:00:00.500Z', -240],
  ['Pacific/Marquesas', '2027-01-12T12:00:00.000Z', -570],
])('the offset of %s at %s is %d minutes', (timeZone, instant, expectedOffset) => {
  expect(tzOffset(timeZone, new Date(instant))).toBe(expectedOffset);
});
