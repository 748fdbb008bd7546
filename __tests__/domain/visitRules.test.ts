import { buildVisit, TEST_TODAY } from '../../dev/testing/factories';
import permissionCases from '../../rule-cases/visit-permissions.json';
import transitionCases from '../../rule-cases/visit-transitions.json';
import { findColleagueVisit } from '../../src/domain/colleagueVisits';
import type { VisitStatus } from '../../src/domain/entities';
import { getPermissionError, type PermissionRequest } from '../../src/domain/visitPermissions';
import { findOverlappingVisits, getDayPeriod } from '../../src/domain/visitSchedule';
import { getDisplayedStatus, isTransitionAllowed } from '../../src/domain/visitStatus';

test.each(transitionCases)(
  '$fromStatus to $toStatus (late entry: $isLateEntry) is allowed: $isAllowed',
  ({ fromStatus, toStatus, isLateEntry, isAllowed }) => {
    expect(
      isTransitionAllowed(fromStatus as VisitStatus, toStatus as VisitStatus, isLateEntry),
    ).toBe(isAllowed);
  },
);

test.each(permissionCases)('$name', ruleCase => {
  expect(getPermissionError(ruleCase as PermissionRequest)).toBe(ruleCase.expectedErrorCode);
});

test.each([
  ['planned', '2027-01-11', 'missed'],
  ['planned', TEST_TODAY, 'planned'],
  ['inProgress', '2027-01-11', 'inProgress'],
] as const)('a %s visit dated %s is displayed as %s', (status, date, expectedStatus) => {
  expect(getDisplayedStatus({ status, date }, TEST_TODAY)).toBe(expectedStatus);
});

test.each([
  ['13:59', 'morning'],
  ['14:00', 'evening'],
])('%s belongs to the %s round', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});

describe('overlap with a visit from 09:15 to 09:45', () => {
  const visit = buildVisit({ time: '09:15', durationMin: 30 });

  test.each([
    ['09:00', 0],
    ['09:01', 1],
    ['09:44', 1],
    ['09:45', 0],
  ])('15 minutes from %s overlap %i visits', (time, expectedCount) => {
    expect(findOverlappingVisits([visit], { time, durationMin: 15 })).toHaveLength(expectedCount);
  });

  test('a cancelled visit overlaps nothing', () => {
    expect(findOverlappingVisits([{ ...visit, status: 'cancelled' }], visit)).toEqual([]);
  });
});

describe('the colleague badge', () => {
  const visit = buildVisit();
  const doneVisit = buildVisit({
    patientId: visit.patientId,
    status: 'done',
    completedAt: '2027-01-12T06:12:00.000Z',
  });

  test('names the last completion of the day', () => {
    const laterVisit = { ...doneVisit, completedAt: '2027-01-12T11:00:00.000Z' };

    expect(findColleagueVisit(visit, [doneVisit, laterVisit])).toBe(laterVisit);
  });

  test.each([
    ['the same practitioner', { practitionerId: visit.practitionerId }],
    ['another day', { date: '2027-01-11' }],
    ['another patient', { patientId: 'other' }],
    ['a visit in progress', { status: 'inProgress' as const }],
  ])('ignores %s', (_name, fields) => {
    expect(findColleagueVisit(visit, [{ ...doneVisit, ...fields }])).toBeUndefined();
  });
});
