import { TEST_TODAY } from '../../../dev/testing/factories';
import { flushPromises } from '../../../dev/testing/manualClock';
import {
  createOfflineDevice,
  createSignedInDevice,
  TestDevice,
} from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { DAY_MS } from '../../../src/domain/civilDates';
import { addNote } from '../../../src/services/actions/noteActions';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function createDeviceWithPendingNote() {
  const device = await createOfflineDevice(practice);
  await device.run(addNote, {
    patientId: practice.patient.id,
    text: 'Wound is clean.',
    forNextVisit: false,
  });
  return device;
}

/** Reads the storage directly, since a closed workspace cannot be queried through the app. */
async function countStoredPatients(device: TestDevice) {
  const { id, account } = practice.nurse;
  const connection = await device.platform.sqlite.open(`workspace-${account.id}-${id}`);
  return (await connection.execute('SELECT id FROM patients', [])).rows.length;
}

describe('sign-in and join', () => {
  test('a wrong password leaves the device signed out', async () => {
    const device = new TestDevice(practice);
    await device.session.start();

    await expect(
      device.session.signIn({ email: practice.nurse.email, password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(device.session.state.status).toBe('signedOut');
  });

  test.each([
    ['an invited account', true, 'signedIn'],
    ['any other account', false, 'awaitingApproval'],
  ])('%s that enters the join code gets its status', async (_name, active, expectedStatus) => {
    const device = new TestDevice(practice);
    await device.signIn(practice.addMember({ active }, null));
    expect(device.session.state.status).toBe('needsPractice');

    await device.session.joinPractice(practice.record.joinCode!);

    expect(device.session.state.status).toBe(expectedStatus);
  });

  test('an approval is noticed when the app resumes', async () => {
    const member = practice.addMember({}, 'awaitingApproval');
    const device = new TestDevice(practice);
    await device.signIn(member);
    member.account.status = 'active';

    device.session.setForeground(true);
    await flushPromises();

    expect(device.session.state.status).toBe('signedIn');
  });

  test('a granted planning right reaches the session', async () => {
    const device = await createSignedInDevice(practice);
    practice.server.records.update('practitioner', practice.nurse.id, { canPlan: true });

    await device.sync();

    expect(device.session.state.member?.practitioner.canPlan).toBe(true);
  });
});

describe('a launch', () => {
  test('opens the data without a network', async () => {
    const device = await createOfflineDevice(practice);

    await device.restart();

    expect(device.session.state.status).toBe('signedIn');
    expect(await device.list('patient')).toHaveLength(1);
  });

  test('after a reinstall clears the tokens that the keychain kept', async () => {
    const { secureStorage } = (await createSignedInDevice(practice)).platform;
    const device = new TestDevice(practice, { secureStorage });

    await device.session.start();

    expect(device.session.state.status).toBe('signedOut');
    expect(await secureStorage.getItem('tokens')).toBeNull();
  });

  test('with a locked keychain stays signed in, and syncs once it is unlocked', async () => {
    const device = await createSignedInDevice(practice);
    jest.spyOn(device.platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    await device.restart();
    await device.sync();
    expect(device.syncState.errorCode).toBe('keychain_unavailable');

    await practice.clock.advance(1000);

    expect(device.banner).toBe('synced');
  });

  test('that cannot open its storage can be retried', async () => {
    const device = new TestDevice(practice);
    jest.spyOn(device.platform.sqlite, 'open').mockRejectedValueOnce(new Error('I/O error'));
    await device.session.start();
    expect(device.session.state.status).toBe('failed');

    await device.session.start();

    expect(device.session.state.status).toBe('signedOut');
  });
});

describe('sign-out', () => {
  test('erases the cached patient data, even offline', async () => {
    const device = await createOfflineDevice(practice);

    await device.session.signOut();

    expect(await countStoredPatients(device)).toBe(0);
  });

  test('does not wait for a stalled sync', async () => {
    const device = await createSignedInDevice(practice);
    device.network.intercept('GET /sync', () => 'stall');
    device.workspace.engine.sync();
    await flushPromises();

    await device.session.signOut();

    expect(device.session.state.status).toBe('signedOut');
  });

  test('shows and sends nothing of the queue under the next account', async () => {
    const device = await createDeviceWithPendingNote();
    await device.session.signOut();
    device.network.goOnline();

    await device.signIn(practice.colleague);
    await device.sync();

    expect(await device.list('note')).toEqual([]);
    expect(practice.server.records.list('note')).toEqual([]);
  });

  test('keeps the queue until its account signs in again', async () => {
    const device = await createDeviceWithPendingNote();
    await device.session.signOut();
    device.network.goOnline();
    await device.signIn(practice.colleague);
    await device.session.signOut();

    await device.signIn(practice.nurse);
    await device.sync();

    expect(practice.server.records.list('note')).toMatchObject([{ updatedBy: practice.nurse.id }]);
    expect(await device.list('patient')).toHaveLength(1);
  });
});

describe('a rejected refresh token', () => {
  async function expireSession() {
    const device = await createDeviceWithPendingNote();
    practice.server.accounts.expireAllTokens();
    await device.reconnect();
    return device;
  }

  test('returns to Sign-in', async () => {
    const device = await expireSession();

    expect(device.session.state).toMatchObject({ status: 'signedOut', signOutReason: 'expired' });
  });

  test('erases the cached patient data', async () => {
    const device = await expireSession();

    expect(await countStoredPatients(device)).toBe(0);
  });

  test('keeps the queue for the same nurse', async () => {
    const device = await expireSession();

    await device.signIn();
    await device.sync();

    expect(practice.server.records.list('note')).toHaveLength(1);
  });
});

describe('loss of access', () => {
  test('a revoked device is erased and signed out', async () => {
    const device = await createSignedInDevice(practice);
    practice.server.accounts.revokeDevice(device.session.getDeviceDescription().deviceId);

    await device.sync();

    expect(device.session.state).toMatchObject({ status: 'signedOut', signOutReason: 'revoked' });
    expect(await countStoredPatients(device)).toBe(0);
  });

  test("a deactivated member's device is erased", async () => {
    const device = await createSignedInDevice(practice);
    practice.nurse.account.status = 'inactive';

    await device.sync();

    expect(device.session.state.status).toBe('inactive');
    expect(await countStoredPatients(device)).toBe(0);
  });

  test("a deactivated member's queue uploads when she is admitted again", async () => {
    const device = await createDeviceWithPendingNote();
    practice.nurse.account.status = 'inactive';
    await device.reconnect();
    practice.nurse.account.status = 'active';

    await device.session.refreshMembership();
    await device.sync();

    expect(practice.server.records.list('note')).toHaveLength(1);
  });

  test('a locum whose access ended still pushes her work, and is erased', async () => {
    const device = await createDeviceWithPendingNote();
    practice.nurse.account.status = 'pushOnly';

    await device.reconnect();

    expect(practice.server.records.list('note')).toHaveLength(1);
    expect(device.session.state.status).toBe('inactive');
    expect(await countStoredPatients(device)).toBe(0);
  });
});

describe("a locum's device, offline on her last day,", () => {
  const LAST_MINUTE = '2027-01-12T22:59:00Z';
  const NEXT_MORNING = '2027-01-13T07:00:00Z';
  let device: TestDevice;

  beforeEach(async () => {
    practice.server.records.update('practitioner', practice.nurse.id, {
      accessEndDate: TEST_TODAY,
    });
    device = await createDeviceWithPendingNote();
  });

  test("closes at the practice's midnight", async () => {
    practice.clock.setTime(LAST_MINUTE);
    device.session.setForeground(true);

    await practice.clock.advance(59_000);
    expect(device.session.state.status).toBe('signedIn');
    await practice.clock.advance(1000);
    expect(device.session.state.status).toBe('inactive');
  });

  test('is erased at a later launch, without showing the round', async () => {
    practice.clock.setTime(NEXT_MORNING);
    await device.session.stop();
    device.platform = { ...device.platform };
    const statuses = new Set<string>();
    device.session.states.subscribe(({ status }) => statuses.add(status));

    await device.session.start();

    expect([...statuses]).toEqual(['loading', 'inactive']);
    expect(await countStoredPatients(device)).toBe(0);
  });

  test('still pushes her work once it has closed', async () => {
    practice.clock.setTime(NEXT_MORNING);
    practice.nurse.account.status = 'pushOnly';
    await device.restart();

    await device.reconnect();

    expect(practice.server.records.list('note')).toHaveLength(1);
  });

  test('opens again if her access was extended meanwhile', async () => {
    practice.clock.setTime(NEXT_MORNING);
    await device.restart();
    practice.server.records.update('practitioner', practice.nurse.id, { accessEndDate: null });
    device.network.goOnline();

    await device.session.refreshMembership();
    await device.sync();

    expect(await device.list('patient')).toHaveLength(1);
  });

  test('opens again if only its own clock had passed that day', async () => {
    device.clockErrorMs = 3 * DAY_MS;
    await device.restart();
    expect(device.session.state.status).toBe('inactive');
    device.network.goOnline();

    await device.session.refreshMembership();
    await device.sync();

    expect(device.session.state).toMatchObject({ status: 'signedIn', today: TEST_TODAY });
  });
});

test("today advances at the practice's midnight while the app is open", async () => {
  practice = new TestPractice({ timeZone: 'America/Guadeloupe' });
  practice.clock.setTime('2027-01-13T03:58:30Z');
  const device = await createOfflineDevice(practice);
  device.session.setForeground(true);

  await practice.clock.advance(89_000);
  expect(device.session.state.today).toBe('2027-01-12');
  await practice.clock.advance(1000);
  expect(device.session.state.today).toBe('2027-01-13');
});
