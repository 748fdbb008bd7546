import { TEST_TODAY } from '../../../dev/testing/factories';
import {
  createOfflineDevice,
  createSignedInDevice,
  TestDevice,
} from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { startVisit } from '../../../src/services/actions/visitStatusActions';
import { storeServerRecords } from '../../../src/services/database/recordStorage';
import { loadOlderVisits } from '../../../src/services/sync/visitHistory';
import { readRound } from '../../../src/store/queries/roundQueries';

const PULL = 'GET /sync';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

describe('a first sync that is interrupted halfway', () => {
  async function interruptFirstSync() {
    Array.from({ length: 10 }, () => practice.addVisit());
    practice.server.maxPageSize = 4;
    const device = new TestDevice(practice);
    await device.signIn();
    const stopIntercepting = device.network.intercept(PULL, (forward, { query }) =>
      Number(query.since) < 8 ? forward() : 'disconnect',
    );
    await device.sync();
    stopIntercepting();
    await device.restart();
    device.network.requests.length = 0;
    return device;
  }

  test('does not present the round as complete', async () => {
    const device = await interruptFirstSync();

    const round = await device.query(readRound, { date: TEST_TODAY, today: TEST_TODAY });

    expect(round.items).toHaveLength(3);
    expect(round.isAvailable).toBe(false);
  });

  test('resumes after its last stored page', async () => {
    const device = await interruptFirstSync();

    await device.sync();

    expect(device.network.listRequests(PULL)[0]?.query.since).toBe('8');
    expect(await device.list('visit')).toHaveLength(10);
  });

  test('says Synced only after its last page', async () => {
    const device = await interruptFirstSync();
    const banners: string[] = [];
    device.network.intercept(PULL, (forward, { query }) => {
      banners.push(`${query.since}: ${device.banner}`);
      return forward();
    });

    await device.sync();

    expect(banners).toEqual(['8: offline', '12: offline', '15: synced']);
  });
});

test('a pulled record keeps the pending changes on top', async () => {
  const { id: visitId } = practice.addVisit();
  const device = await createSignedInDevice(practice);
  practice.server.records.update('visit', visitId, { durationMin: 45 });
  device.network.interceptOnce(PULL, async forward => {
    await device.workspace.runAction(startVisit, { visitId });
    device.network.goOffline();
    return forward();
  });

  await device.sync();

  expect(await device.find('visit', visitId)).toMatchObject({
    durationMin: 45,
    status: 'inProgress',
  });
});

test('a deletion removes the record', async () => {
  const note = practice.addNote();
  const device = await createSignedInDevice(practice);
  practice.server.records.delete('note', note.id);

  await device.sync();

  expect(await device.list('note')).toEqual([]);
});

test('a record older than the stored one is ignored', async () => {
  const visit = practice.addVisit();
  Array.from({ length: 10 }, () =>
    practice.server.records.update('visit', visit.id, { time: '10:00' }),
  );
  const device = await createSignedInDevice(practice);

  await device.workspace.database.write(transaction =>
    storeServerRecords(transaction, 'visit', [visit]),
  );

  expect((await device.find('visit', visit.id))?.time).toBe('10:00');
});

test('entities that the device does not know are ignored', async () => {
  const device = await createSignedInDevice(practice);
  device.network.intercept(PULL, forward => ({
    status: 200,
    body: {
      ...(forward().body as object),
      invoices: [{ id: 'a' }],
      deletions: [{ entity: 'invoice', entityId: 'b' }],
    },
  }));

  await device.sync();

  expect(device.banner).toBe('synced');
});

test('a device reports that it has stored a visit that was handed to its user', async () => {
  const device = await createSignedInDevice(practice);
  const visit = practice.addVisit();

  await device.sync();

  expect(device.network.listRequests(PULL).at(-1)?.query.since).toBe(visit.rev);
});

describe('visits older than 60 days', () => {
  test('are loaded on demand', async () => {
    const visit = practice.addVisit({ date: '2026-06-01' });
    const device = await createSignedInDevice(practice);
    const { database } = device.workspace;

    await loadOlderVisits(
      { api: device.services.api, database, today: TEST_TODAY },
      { patientId: visit.patientId },
    );

    expect(await device.list('visit')).toEqual([visit]);
  });

  test('are pruned', async () => {
    practice.addVisit({ date: '2026-11-13' });
    const keptVisit = practice.addVisit({ date: '2026-11-14' });
    const device = await createSignedInDevice(practice);
    practice.clock.setTime('2027-01-13T07:00:00Z');

    await device.sync();

    expect(await device.list('visit')).toEqual([keptVisit]);
  });

  test('are kept while they have a pending change', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createSignedInDevice(practice);
    device.network.intercept('POST /sync/changes', () => ({ status: 500 }));
    await device.run(startVisit, { visitId });
    practice.clock.setTime('2027-06-01T07:00:00Z');

    await device.sync();

    expect(await device.list('visit')).toHaveLength(1);
  });

  test('are not determined by a device clock that jumps a year ahead', async () => {
    practice.addVisit();
    const device = await createOfflineDevice(practice);
    device.clockErrorMs = 365 * 86_400_000;

    await device.restart();

    expect(await device.list('visit')).toHaveLength(1);
  });
});
