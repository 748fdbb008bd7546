import { TEST_NOW } from '../../../dev/testing/factories';
import { flushPromises } from '../../../dev/testing/manualClock';
import {
  createOfflineDevice,
  createSignedInDevice,
  TestDevice,
} from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { DAY_MS } from '../../../src/domain/civilDates';
import { startVisit } from '../../../src/services/actions/visitStatusActions';
import { syncInBackground } from '../../../src/services/services';
import { SyncEngine } from '../../../src/services/sync/syncEngine';
import type { UploadQueue } from '../../../src/services/sync/uploadQueue';

const PULL = 'GET /sync';
const PUSH = 'POST /sync/changes';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

describe('the banner', () => {
  test('shows since when the device is offline, across a restart', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);
    await device.run(startVisit, { visitId });
    await practice.clock.advance(600_000);

    await device.restart();

    expect(device.syncState).toMatchObject({ offlineSince: TEST_NOW, pendingCount: 1 });
  });

  test('shows Pending while a push is unanswered, and Error after 15 s', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createSignedInDevice(practice);
    device.network.intercept(PUSH, () => 'stall');
    await device.run(startVisit, { visitId });

    await practice.clock.advance(14_999);
    expect(device.banner).toBe('pending');
    await practice.clock.advance(1);
    expect(device.banner).toBe('error');
  });

  test('shows Error for a truncated answer', async () => {
    const device = await createSignedInDevice(practice);
    device.network.intercept(PULL, () => ({ status: 200, body: '{"rev": "9", "visi' }));

    await device.sync();

    expect(device.banner).toBe('error');
  });

  test('does not say Synced after a launch until the server has answered', async () => {
    const device = await createSignedInDevice(practice);

    await device.restart();

    expect(device.banner).toBe('syncing');
  });

  test.each([
    ['answers', 'goOnline', 'synced'],
    ['is unreachable', 'goOffline', 'offline'],
  ] as const)(
    'follows a server that %s, whatever a connectivity event meant',
    async (_name, change, expectedBanner) => {
      const device = await createSignedInDevice(practice);
      await device.restart();
      device.network[change]();

      device.network.connectivity.emit();
      await flushPromises();

      expect(device.banner).toBe(expectedBanner);
    },
  );
});

describe('failures', () => {
  test.each([429, 500, 503])(
    'a %i leaves the change pending until a retry succeeds',
    async status => {
      const { id: visitId } = practice.addVisit();
      const device = await createSignedInDevice(practice);
      device.network.interceptOnce(PUSH, () => ({ status }));
      await device.run(startVisit, { visitId });
      expect(device.syncState.pendingCount).toBe(1);

      await practice.clock.advance(1000);

      expect(device.banner).toBe('synced');
    },
  );

  test('retries back off to one a minute', async () => {
    const device = await createOfflineDevice(practice);
    await device.sync();
    await practice.clock.advance(120_000);
    device.network.requests.length = 0;

    await practice.clock.advance(600_000);

    expect(device.network.requests.length).toBeGreaterThanOrEqual(10);
    expect(device.network.requests.length).toBeLessThanOrEqual(14);
  });
});

test('syncs that are requested during a sync run as one, after it', async () => {
  const device = await createSignedInDevice(practice);
  const { engine } = device.workspace;
  device.network.requests.length = 0;
  device.network.interceptOnce(PULL, forward => {
    [1, 2, 3].forEach(() => engine.sync());
    return forward();
  });

  await engine.sync();

  expect(device.network.requests).toHaveLength(2);
});

test('the background task sends the queue without a mounted app', async () => {
  const { id: visitId } = practice.addVisit();
  const device = await createOfflineDevice(practice);
  await device.run(startVisit, { visitId });
  await device.session.stop();
  device.network.goOnline();

  await syncInBackground({ ...device.platform });

  expect(practice.server.records.get('visit', visitId).status).toBe('inProgress');
});

describe.each([
  ['1970', -Date.parse(TEST_NOW)],
  ['a year ahead', 365 * DAY_MS],
])('a device whose clock is set to %s', (_name, clockErrorMs) => {
  async function createWrongClockDevice() {
    const device = new TestDevice(practice);
    device.clockErrorMs = clockErrorMs;
    await device.signIn();
    await device.sync();
    device.network.goOffline();
    await device.restart();
    return device;
  }

  test('warns the user', async () => {
    expect((await createWrongClockDevice()).syncState.isClockWrong).toBe(true);
  });

  test("stamps changes with the server's time", async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createWrongClockDevice();

    await device.run(startVisit, { visitId });

    expect(await device.listChanges('pending')).toMatchObject([{ queuedAt: TEST_NOW }]);
  });

  test('keeps the right time when its clock is corrected offline', async () => {
    const device = await createWrongClockDevice();

    device.clockErrorMs = 0;

    expect(device.workspace.engine.serverClock.getInstant()).toBe(TEST_NOW);
  });
});

describe('a device whose clock is reset to 1970 while it is offline', () => {
  async function createResetDevice() {
    const device = await createOfflineDevice(practice);
    device.clockErrorMs = -Date.parse(TEST_NOW);
    await device.restart();
    return device;
  }

  test('warns the user', async () => {
    expect((await createResetDevice()).syncState.isClockWrong).toBe(true);
  });

  test('stamps changes with the time of its last pull', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createResetDevice();

    await device.run(startVisit, { visitId });

    expect(await device.listChanges('pending')).toMatchObject([{ queuedAt: TEST_NOW }]);
  });

  test('keeps its sent changes for a server restore', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createResetDevice();
    await device.run(startVisit, { visitId });
    await device.reconnect();

    await device.restart();

    expect(await device.listChanges('sent')).toHaveLength(1);
  });
});

describe('an upload queue', () => {
  async function openEngine(uploadPending: UploadQueue['uploadPending']) {
    const device = await createSignedInDevice(practice);
    const { database, access } = device.workspace;
    const queue: UploadQueue = {
      table: 'documents',
      countPending: async () => 2,
      uploadPending,
      requeueAfterRestore: async () => {},
      eraseCache: async () => {},
    };
    const engine = await SyncEngine.open({
      ...device.services,
      ...access,
      database,
      uploadQueues: [queue],
    });
    return { device, engine };
  }

  test('counts towards Pending', async () => {
    const { engine } = await openEngine(async () => true);

    expect(engine.state.pendingCount).toBe(2);
  });

  test('does not block records while it stalls', async () => {
    const { device, engine } = await openEngine(() => new Promise(() => {}));
    await engine.sync();
    const note = practice.addNote();

    await engine.sync();

    expect(await device.list('note')).toEqual([note]);
  });

  test('is retried after a failure', async () => {
    const uploadPending = jest
      .fn()
      .mockRejectedValueOnce(new Error('Upload failed.'))
      .mockResolvedValue(true);
    const { engine } = await openEngine(uploadPending);
    await engine.syncAll();

    await practice.clock.advance(60_000);

    expect(uploadPending).toHaveBeenCalledTimes(2);
  });
});
