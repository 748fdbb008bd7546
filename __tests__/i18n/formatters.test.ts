import { createFormatters } from '../../src/i18n/formatters';

const english = createFormatters('en', 'Europe/Paris', '2027-01-12');
const french = createFormatters('fr', 'America/Guadeloupe', '2027-01-12');

test.each([
  ['2027-01-11', 'Yesterday', 'Hier'],
  ['2027-01-12', 'Today', 'Aujourd’hui'],
  ['2027-01-14', 'Thu 14 Jan', 'Jeu. 14 janv.'],
  ['2026-12-30', '30 Dec 2026', '30 déc. 2026'],
])('%s is %s', (date, expectedEnglish, expectedFrench) => {
  expect(english.formatRelativeDate(date)).toBe(expectedEnglish);
  expect(french.formatRelativeDate(date)).toBe(expectedFrench);
});

test('an instant takes the day and time of the practice’s zone', () => {
  expect(english.formatRelativeDateTime('2027-01-12T01:30:00Z')).toBe('today 02:30');
  expect(french.formatRelativeDateTime('2027-01-12T01:30:00Z')).toBe('hier 21:30');
});

test('a recent time names its day unless that is today', () => {
  expect(english.formatRecentTime('2027-01-12T06:48:00Z')).toBe('07:48');
  expect(english.formatRecentTime('2027-01-11T06:48:00Z')).toBe('yesterday 07:48');
});

test('French counts zero as singular', () => {
  expect(french.formatAge('2026-12-01')).toBe('0 an');
});
