import { TEST_TODAY } from '../../../dev/testing/factories';
import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { dismissRoundChanges } from '../../../src/services/actions/roundChangeActions';
import { changeVisitTime } from '../../../src/services/actions/visitScheduleActions';
import { startVisit } from '../../../src/services/actions/visitStatusActions';
import { readRoundChanges } from '../../../src/store/queries/roundChangeQueries';

let practice: TestPractice;
let visit;

beforeEach(() => {
  practice = new TestPractice();
  visit = practice.addVisit();
});

function editOnServer({ id }, fields) {
  const { records } = practice.server;
  const updatedBy = practice.coordinator.id;
  records.save('visit', { ...records.get('visit', id), updatedBy, ...fields });
}

async function syncAndListChanges(device) {
  await device.sync();
  return device.query(readRoundChanges, TEST_TODAY);
}

test('a first sync reports no change', async () => {
  expect(await syncAndListChanges(await createSignedInDevice(practice))).toEqual([]);
});

test('a visit that comes from a colleague is added', async () => {
  const device = await createSignedInDevice(practice, practice.colleague);

  editOnServer(visit, { practitionerId: practice.colleague.id });

  expect(await syncAndListChanges(device)).toMatchObject([
    { type: 'added', colleagueName: 'Léa Martin' },
  ]);
});

test('a change keeps its author when somebody else then edits another field', async () => {
  const device = await createSignedInDevice(practice);
  editOnServer(visit, { practitionerId: practice.colleague.id });
  await device.sync();

  editOnServer(visit, { order: 1, updatedBy: practice.colleague.id });

  expect(await syncAndListChanges(device)).toMatchObject([{ authorName: 'Camille Robert' }]);
});

test.each([
  ['another time', () => ({ time: '09:00' }), ['moved']],
  ['another day', () => ({ date: '2027-01-13' }), ['moved']],
  ['another practitioner', () => ({ practitionerId: practice.colleague.id }), ['removed']],
  ['a cancellation', () => ({ status: 'cancelled' }), ['removed']],
  ['another order', () => ({ order: 1 }), []],
  ['her own edit on another device', () => ({ time: '09:00', updatedBy: practice.nurse.id }), []],
])('%s is reported by its effect on the round', async (_name, getFields, expectedTypes) => {
  const device = await createSignedInDevice(practice);

  editOnServer(visit, getFields());

  expect((await syncAndListChanges(device)).map(item => item.type)).toEqual(expectedTypes);
});

test('a deleted visit is removed', async () => {
  const device = await createSignedInDevice(practice);

  practice.server.records.save('visit', visit, { isDeleted: true });

  expect(await syncAndListChanges(device)).toMatchObject([{ type: 'removed' }]);
});

test('her own move is not reported', async () => {
  const device = await createSignedInDevice(practice);

  await device.run(changeVisitTime, { visitId: visit.id, time: '09:00' });

  expect(await syncAndListChanges(device)).toEqual([]);
});

test('a change that arrives in a push result is reported', async () => {
  const device = await createOfflineDevice(practice);
  await device.run(startVisit, { visitId: visit.id });
  editOnServer(visit, { time: '09:00' });

  await device.reconnect();

  expect(await syncAndListChanges(device)).toMatchObject([{ type: 'moved' }]);
});

test('a change that is undone disappears', async () => {
  const device = await createSignedInDevice(practice);
  editOnServer(visit, { practitionerId: practice.colleague.id });
  await device.sync();

  editOnServer(visit, { practitionerId: practice.nurse.id });

  expect(await syncAndListChanges(device)).toEqual([]);
});

test('a visit that is created weeks ahead is not reported', async () => {
  const device = await createSignedInDevice(practice);

  practice.addVisit({ date: '2027-02-12' });

  expect(await syncAndListChanges(device)).toEqual([]);
});

test('dismissing keeps a change that arrived after the others were displayed', async () => {
  const device = await createSignedInDevice(practice);
  editOnServer(visit, { time: '09:00' });
  const seenItems = await syncAndListChanges(device);
  practice.addVisit({ time: '11:00' });
  await device.sync();

  await device.run(
    dismissRoundChanges,
    seenItems.map(item => item.change),
  );

  expect(await syncAndListChanges(device)).toMatchObject([{ type: 'added' }]);
});
