import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice;
let visit;

beforeEach(() => {
  practice = new TestPractice();
  visit = practice.addVisit();
});

async function openHistory(device) {
  await renderApp(device);
  await press(new RegExp(practice.patient.lastName));
  await press('More actions');
  await press('Visit history');
}

async function showEntry(fields) {
  const time = '2027-01-12T06:10:00.000Z';
  const defaults = { rev: '9', op: 'update', updatedAt: time, receivedAt: time, oldValues: {} };
  practice.server.addJsonRoute(`GET /visits/${visit.id}/history`, () => [
    { ...defaults, authorId: practice.colleague.id, ...fields },
  ]);
  await openHistory(await createSignedInDevice(practice));
}

test('a move shows both times, its author and when it was made', async () => {
  await showEntry({ oldValues: { time: '08:00' }, newValues: { time: '09:15' } });

  expect(await screen.findByText('Moved from 08:00 to 09:15')).toBeOnTheScreen();
  expect(screen.getByText(`${practice.colleague.displayName} · today 07:10`)).toBeOnTheScreen();
});

test('a done visit that returns to in progress reads as reopened', async () => {
  await showEntry({ oldValues: { status: 'done' }, newValues: { status: 'inProgress' } });

  expect(await screen.findByText('Reopened')).toBeOnTheScreen();
});

test('a change made offline also shows when the server received it', async () => {
  await showEntry({ newValues: { status: 'done' }, receivedAt: '2027-01-12T06:50:00.000Z' });

  expect(await screen.findByText(/Received today 07:50/)).toBeOnTheScreen();
});

test('offline, the history says that the server cannot be reached', async () => {
  await openHistory(await createOfflineDevice(practice));

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});
