import { screen } from '@testing-library/react-native';
import { buildConflict } from '../../../dev/testing/factories';
import { press } from '../../../dev/testing/renderApp';
import { openSyncStatus } from '../../../dev/testing/syncStatus';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { Conflict, Visit } from '../../../src/domain/entities';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

/** Opens a conflict that the nurse lost to the coordinator, by default over a visit's time. */
async function openConflict(fields: Partial<Conflict> = {}, visitFields: Partial<Visit> = {}) {
  const visit = practice.addVisit({ time: '09:15', ...visitFields });
  const conflict = buildConflict({
    entityId: visit.id,
    recipientId: practice.nurse.id,
    losingAuthorId: practice.nurse.id,
    losingValues: { date: visit.date, time: '10:30' },
    winningAuthorId: practice.coordinator.id,
    winningValues: { date: visit.date, time: '09:15' },
    ...fields,
  });
  practice.server.records.save('conflict', conflict);
  await openSyncStatus(await createSignedInDevice(practice));
  return () => practice.server.records.get('visit', visit.id);
}

test('a conflict shows both values, who and when', async () => {
  await openConflict();

  for (const text of [
    'Odette Marchand · today',
    'Camille also changed the time.',
    'Yours, 06:52',
    '10:30',
    'Kept: Camille, 07:05',
    '09:15',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Use my time', '10:30'],
  ['Keep 09:15', '09:15'],
])('"%s" closes the conflict with the visit at %s', async (label, expectedTime) => {
  const getServerVisit = await openConflict();

  await press(label);

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(getServerVisit().time).toBe(expectedTime);
});

test('when the visit is done by now, the card explains and only closes', async () => {
  await openConflict({}, { status: 'done' });

  expect(screen.getByText('Done and cancelled visits cannot be moved.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Got it' })).toBeOnTheScreen();
  expect(screen.queryByText('Use my time')).toBeNull();
});

test('possible double care names both nurses and their times', async () => {
  const { nurse, colleague } = practice;
  await openConflict({
    type: 'doubleCare',
    losingValues: {
      practitionerId: nurse.id,
      time: '07:00',
      status: 'done',
      completedAt: '2027-01-12T06:20:00.000Z',
    },
    winningValues: {
      practitionerId: colleague.id,
      time: '07:00',
      status: 'done',
      completedAt: '2027-01-12T06:12:00.000Z',
    },
  });

  for (const text of [
    'Possible double care',
    'Léa Martin',
    'Done at 07:20',
    'Karim Diallo',
    'Done at 07:12',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
