import { screen } from '@testing-library/react-native';
import { openSettings, recordRequests } from '../../../dev/testing/accountForms';
import { TEST_NOW } from '../../../dev/testing/factories';
import { press } from '../../../dev/testing/renderApp';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { DeviceSummary } from '../../../src/store/queries/deviceQueries';

let practice: TestPractice;
let lostDevice: DeviceSummary;

beforeEach(async () => {
  practice = new TestPractice();
  const fields = { isSignedIn: true, signedInAt: TEST_NOW, revokedAt: null };
  const current = { ...fields, id: 'a', name: 'Pixel 8', isCurrent: true, lastSyncedAt: null };
  lostDevice = { ...fields, id: 'b', name: 'iPhone', isCurrent: false, lastSyncedAt: TEST_NOW };
  recordRequests(practice, 'GET /devices', () => [current, lostDevice]);
  await openSettings(practice);
  await press(/^Devices/);
});

test('a device shows its last sync in the time zone of the practice', async () => {
  expect(await screen.findByText(/^Last synced today.*08:00/)).toBeOnTheScreen();
});

test('the current device cannot be revoked', async () => {
  await screen.findByRole('button', { name: 'Revoke iPhone' });

  expect(screen.queryByRole('button', { name: 'Revoke Pixel 8' })).toBeNull();
});

test('a lost device is shown as revoked after the confirmation', async () => {
  recordRequests(practice, 'POST /devices/b/revoke', () => {
    lostDevice = { ...lostDevice, revokedAt: TEST_NOW };
  });

  await press('Revoke iPhone');
  await press('Revoke access');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('a failed revocation is reported', async () => {
  practice.server.addRoute('POST /devices/b/revoke', () => ({ status: 502 }));

  await press('Revoke iPhone');
  await press('Revoke access');

  expect(screen.getByText(/server has a problem/)).toBeOnTheScreen();
});
