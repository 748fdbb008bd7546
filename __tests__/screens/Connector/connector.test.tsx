import { screen } from '@testing-library/react-native';
import { openSettings } from '../../../dev/testing/accountForms';
import { buildConnectorState } from '../../../dev/testing/connector';
import { TEST_NOW } from '../../../dev/testing/factories';
import { press } from '../../../dev/testing/renderApp';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { ConnectorState } from '../../../src/services/api/connectorApi';

let practice: TestPractice;
let state: ConnectorState;

beforeEach(() => {
  practice = new TestPractice();
  state = buildConnectorState();
  practice.server.addJsonRoute('GET /connector', () => state);
  practice.server.addJsonRoute('POST /connector/key', () => {
    state = buildConnectorState({ mode: 'onPremise', keyCreatedAt: TEST_NOW });
    return { key: 'trn_secret' };
  });
  practice.server.addJsonRoute('DELETE /connector/key', () => (state = buildConnectorState()));
});

async function openConnector() {
  const device = await openSettings(practice, practice.coordinator);
  await press(/^Practice software/);
  return device;
}

test('Settings offers a nurse billing but not the connector', async () => {
  await openSettings(practice, practice.nurse);

  expect(screen.getByText('Acts for billing')).toBeOnTheScreen();
  expect(screen.queryByText('Practice software')).toBeNull();
});

test('shows the last import, the last export and the waiting items', async () => {
  state = buildConnectorState({
    mode: 'hosted',
    lastImportAt: '2027-01-11T18:20:00.000Z',
    lastExportAt: '2027-01-12T06:45:00.000Z',
    waitingCount: 3,
  });

  await openConnector();

  expect(await screen.findByText('Yesterday 19:20')).toBeOnTheScreen();
  expect(screen.getByText('Today 07:45')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting, 3')).toBeOnTheScreen();
});

test('names the patient and the cause of a failed export', async () => {
  const { id: patientId, firstName, lastName } = practice.patient;
  const failure = { exportId: '1', patientId, receivedAt: TEST_NOW, nextAttemptAt: null };
  state = buildConnectorState({
    mode: 'hosted',
    failedCount: 1,
    failedExports: [{ ...failure, entity: 'note', failureStatusCode: null }],
  });

  await openConnector();

  expect(await screen.findByText(`Note · ${firstName} ${lastName}`)).toBeOnTheScreen();
  expect(screen.getByText('The software is not answering.')).toBeOnTheScreen();
});

test('a new key is shown once', async () => {
  await openConnector();

  await press('Create a key');
  expect(await screen.findByText('trn_secret')).toBeOnTheScreen();
  await press('Close');

  expect(await screen.findByText(/Not used yet/)).toBeOnTheScreen();
  expect(screen.queryByText('trn_secret')).toBeNull();
});

test('the key is revoked only after a confirmation', async () => {
  state = buildConnectorState({ mode: 'onPremise', keyCreatedAt: TEST_NOW });
  const device = await openConnector();

  await press('Revoke');
  expect(device.network.listRequests('DELETE /connector/key')).toHaveLength(0);
  await press('Revoke the key');

  expect(await screen.findByText('Not linked')).toBeOnTheScreen();
});

test('offline, the screen offers to try again', async () => {
  const device = await openSettings(practice, practice.coordinator);
  device.network.goOffline();
  await press(/^Practice software/);
  await screen.findByRole('button', { name: 'Try again' });

  device.network.goOnline();
  await press('Try again');

  expect(await screen.findByText('Not linked')).toBeOnTheScreen();
});
