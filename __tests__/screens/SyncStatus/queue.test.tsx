import { act, screen } from '@testing-library/react-native';
import { captureDocument } from '../../../dev/testing/media';
import { press } from '../../../dev/testing/renderApp';
import { openSyncStatus } from '../../../dev/testing/syncStatus';
import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { DAY_MS } from '../../../src/domain/civilDates';
import { addNote } from '../../../src/services/actions/noteActions';
import { completeVisit, startVisit } from '../../../src/services/actions/visitStatusActions';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

const buildNoteInput = () => ({
  patientId: practice.patient.id,
  text: 'Ate well.',
  forNextVisit: false,
});

test('a synced device says so, with the time of its last sync', async () => {
  await openSyncStatus(await createSignedInDevice(practice));

  expect(screen.getByText('Last synced today 08:00.')).toBeOnTheScreen();
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('pending changes are listed in order, in plain words', async () => {
  const { id: visitId } = practice.addVisit();
  const device = await createOfflineDevice(practice);
  await device.run(startVisit, { visitId });
  await device.run(completeVisit, { visitId });
  await device.run(addNote, buildNoteInput());

  await openSyncStatus(device);

  expect(screen.getByText('3 changes pending')).toBeOnTheScreen();
  expect(screen.getAllByText(/ · Odette Marchand$/).map(row => row.props.children)).toEqual([
    'Visit started · Odette Marchand',
    'Visit completed · Odette Marchand',
    'Note · Odette Marchand',
  ]);
});

test('a document is one pending change, as on the sync pill', async () => {
  const device = await createOfflineDevice(practice);
  await captureDocument(device, ['front', 'back']);

  await openSyncStatus(device);

  expect(await screen.findByText(/^Prescription, 2 pages/)).toBeOnTheScreen();
  expect(screen.getByText('1 change pending')).toBeOnTheScreen();
  expect(device.syncState.pendingCount).toBe(1);
});

test('a long queue is shown 30 changes at a time', async () => {
  const device = await createOfflineDevice(practice);
  for (let index = 0; index < 35; index++) {
    await device.run(addNote, buildNoteInput());
  }
  await openSyncStatus(device);
  expect(screen.getAllByText('Note · Odette Marchand')).toHaveLength(30);

  await press('Show more');

  expect(screen.getAllByText('Note · Odette Marchand')).toHaveLength(35);
});

test('after a server error, Sync now sends the queue', async () => {
  const device = await createSignedInDevice(practice);
  const restoreServer = device.network.intercept('POST /sync/changes', () => ({
    status: 503,
    body: null,
  }));
  await device.run(addNote, buildNoteInput());
  await openSyncStatus(device);
  await screen.findByText('Sync failed');

  restoreServer();
  await press('Sync now');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(practice.server.records.list('note')).toHaveLength(1);
});

test('a failure of the device’s database is not blamed on the server', async () => {
  const device = await createSignedInDevice(practice);
  await openSyncStatus(device);
  jest.spyOn(device.workspace.database, 'read').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await press('Sync now');

  expect(await screen.findByText(/^Your work is saved on this device, and/)).toBeOnTheScreen();
});

test('Sync now says when the server cannot be reached', async () => {
  await openSyncStatus(await createOfflineDevice(practice));

  await press('Sync now');

  expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
});

test('a wrong clock is explained', async () => {
  const device = await createSignedInDevice(practice);
  await openSyncStatus(device);

  device.clockErrorMs = 365 * DAY_MS;
  await act(() => device.sync());

  expect(await screen.findByText('This device’s clock is wrong')).toBeOnTheScreen();
});
