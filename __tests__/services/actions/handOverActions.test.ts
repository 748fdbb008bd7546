import { TEST_TODAY } from '../../../dev/testing/factories';
import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import {
  handOverVisits,
  recordReceipts,
  undoHandOver,
} from '../../../src/services/actions/handOverActions';
import { readHandOvers } from '../../../src/store/queries/handOverQueries';
import { readCellItems } from '../../../src/store/queries/teamQueries';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

function handOverToColleague(device, visits) {
  return device.run(handOverVisits, {
    sourceId: practice.nurse.id,
    recipientId: practice.colleague.id,
    visitIds: visits.map(visit => visit.id),
  });
}

async function listTimes(device, { id: practitionerId }) {
  const cell = { practitionerId, date: TEST_TODAY, today: TEST_TODAY };
  return (await device.query(readCellItems, cell)).map(item => item.visit.time);
}

async function getStatus(device) {
  return (await device.query(readHandOvers, TEST_TODAY))[0]?.status;
}

function reportProgress(device, lastSyncedRev, practitionerId = practice.colleague.id) {
  const lastSyncedAt = '2027-01-12T07:01:00.000Z';
  return device.run(recordReceipts, [{ practitionerId, lastSyncedRev, lastSyncedAt }]);
}

function addReorderedRound() {
  return ['10:00', '08:00', '09:00'].map((time, index) =>
    practice.addVisit({ time, order: index + 1 }),
  );
}

test('a hand-over keeps the order of the round', async () => {
  const visits = addReorderedRound();
  const device = await createOfflineDevice(practice, practice.coordinator);

  await handOverToColleague(device, visits);

  expect(await listTimes(device, practice.colleague)).toEqual(['10:00', '08:00', '09:00']);
});

test('a visit that was started meanwhile stays with its practitioner', async () => {
  const visits = [
    practice.addVisit({ status: 'inProgress' }),
    practice.addVisit({ time: '09:00' }),
  ];
  const device = await createOfflineDevice(practice, practice.coordinator);

  await handOverToColleague(device, visits);

  expect(await listTimes(device, practice.nurse)).toEqual(['08:15']);
});

test('Undo restores the round and removes the hand-over', async () => {
  const visits = addReorderedRound();
  const device = await createOfflineDevice(practice);

  await device.run(undoHandOver, await handOverToColleague(device, visits));

  expect(await listTimes(device, practice.nurse)).toEqual(['10:00', '08:00', '09:00']);
  expect(await getStatus(device)).toBeUndefined();
});

test('Undo leaves a visit that the recipient has done', async () => {
  const visits = [practice.addVisit(), practice.addVisit({ time: '09:00' })];
  const device = await createSignedInDevice(practice, practice.coordinator);
  const result = await handOverToColleague(device, visits);
  const { records } = practice.server;
  records.save('visit', { ...records.get('visit', visits[0].id), status: 'done' });
  await device.sync();

  await device.run(undoHandOver, result);

  expect(await listTimes(device, practice.colleague)).toEqual(['08:15']);
});

test('a hand-over that is still queued is waiting, whatever the recipient holds', async () => {
  const visit = practice.addVisit();
  const device = await createOfflineDevice(practice, practice.coordinator);
  await handOverToColleague(device, [visit]);

  await reportProgress(device, '999');

  expect(await getStatus(device)).toBe('waiting');
});

describe('once it is on the server', () => {
  let device;
  let previousRevision;

  beforeEach(async () => {
    const visits = addReorderedRound();
    previousRevision = practice.server.records.revision;
    device = await createSignedInDevice(practice, practice.coordinator);
    await handOverToColleague(device, visits);
    await device.sync();
  });

  test('it is received when the recipient holds its last revision', async () => {
    await reportProgress(device, practice.server.records.revision);

    expect(await getStatus(device)).toBe('received');
  });

  test('it stays received when the recipient then starts one of its visits', async () => {
    const { records } = practice.server;
    const receivedRev = records.revision;
    const fields = { status: 'inProgress', updatedBy: practice.colleague.id } as const;
    records.update('visit', records.list('visit')[0]!.id, fields);
    await device.sync();

    await reportProgress(device, receivedRev);

    expect(await getStatus(device)).toBe('received');
  });

  test('it is only sent while the recipient lacks one visit', async () => {
    await reportProgress(device, String(Number(practice.server.records.revision) - 1));

    expect(await getStatus(device)).toBe('sent');
  });

  test('the progress of another practitioner does not count', async () => {
    await reportProgress(device, '999', practice.nurse.id);

    expect(await getStatus(device)).toBe('sent');
  });

  test('it survives a restart', async () => {
    await device.restart();

    expect(await getStatus(device)).toBe('sent');
  });

  test('a restore that loses it withdraws the receipt', async () => {
    await reportProgress(device, practice.server.records.revision);
    practice.server.restoreBackup(previousRevision);
    await device.sync();

    await device.signIn(practice.coordinator);
    await device.sync();

    expect(await device.query(readHandOvers, TEST_TODAY)).toMatchObject([
      { status: 'unassigned', handOver: { receivedAt: null } },
    ]);
  });
});
