import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_TODAY } from '../../../dev/testing/factories';
import { pickDateTime, press, renderApp } from '../../../dev/testing/renderApp';
import { openSyncStatus } from '../../../dev/testing/syncStatus';
import {
  createOfflineDevice,
  createSignedInDevice,
  type TestDevice,
} from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { createAppointment } from '../../../src/services/actions/appointmentActions';
import { changeVisitTime } from '../../../src/services/actions/visitScheduleActions';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

/** Queues an appointment and its note for the colleague, whose visits the server then refuses. */
async function queueRefusedAppointment(): Promise<TestDevice> {
  const practitionerId = practice.colleague.id;
  practice.server.checkChange = ({ changedFields }) =>
    changedFields.practitionerId === practitionerId
      ? { statusCode: 403, errorCode: 'planning_right_required' }
      : null;
  const device = await createOfflineDevice(practice, practice.coordinator);
  await device.run(createAppointment, {
    patientId: practice.patient.id,
    practitionerId,
    date: TEST_TODAY,
    time: '10:00',
    durationMin: 15,
    carePlanItemIds: [],
    freeTextCareItems: ['Staple removal'],
    note: 'Bring the staple remover.',
  });
  return device;
}

async function openRefusedAppointment() {
  const device = await queueRefusedAppointment();
  await device.reconnect();
  await openSyncStatus(device);
  return device;
}

test('a refusal shows a toast with its reason', async () => {
  const device = await queueRefusedAppointment();
  await renderApp(device);

  await act(() => device.reconnect());

  expect(
    await screen.findByText('A change was not accepted: Planning right required'),
  ).toBeOnTheScreen();
});

test('an earlier refusal shows no toast at launch', async () => {
  await openRefusedAppointment();

  expect(screen.queryByText(/^A change was not accepted/)).toBeNull();
});

test('a refused change stays readable, with its reason and what depends on it', async () => {
  await openRefusedAppointment();

  for (const text of [
    'Visit added · Odette Marchand',
    'Planning right required',
    'Karim Diallo',
    'Staple removal',
    'Bring the staple remover.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a corrected change reaches the server with what depends on it', async () => {
  await openRefusedAppointment();

  await press('Correct');
  await press(/^Practitioner, /);
  await press('Camille Robert (you)', 'radio');
  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '20');
  await press('Send again');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(practice.server.records.list('visit')).toMatchObject([
    { practitionerId: practice.coordinator.id, durationMin: 20 },
  ]);
  expect(practice.server.records.list('note')).toHaveLength(1);
});

test('a correction does not offer the practice software’s comment', async () => {
  await openRefusedAppointment();

  await press('Correct');

  expect(screen.getByLabelText('Duration in minutes')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Comment')).not.toBeOnTheScreen();
});

test('an invalid correction is not queued', async () => {
  const device = await openRefusedAppointment();

  await press('Correct');
  await pickDateTime('Time', '03:30');
  await press('Send again');

  expect(screen.getByText('Choose a time between 05:00 and 23:00.')).toBeOnTheScreen();
  expect(await device.listChanges('rejected')).toHaveLength(2);
});

test('discarding asks first, and warns of what is discarded with the change', async () => {
  const device = await openRefusedAppointment();

  await press('Discard');
  expect(screen.getByText(/^The change that depends on it is discarded too/)).toBeOnTheScreen();
  await press('Discard for good');

  expect(await device.listChanges('rejected', 'pending')).toEqual([]);
});

test('an edit lost in a server restore is applied again', async () => {
  const { id: visitId } = practice.addVisit();
  const backupRevision = practice.server.records.revision;
  const device = await createSignedInDevice(practice);
  await device.run(changeVisitTime, { visitId, time: '10:00' });
  practice.server.restoreBackup(backupRevision);
  await device.sync();
  await device.signIn();
  await device.sync();
  await openSyncStatus(device);
  await screen.findByText('Missing after a server restore');

  await press('Apply again');

  expect(practice.server.records.get('visit', visitId).time).toBe('10:00');
});
