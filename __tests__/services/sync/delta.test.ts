import { flushPromises } from '../../../dev/testing/manualClock';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { Schemas } from '../../../src/domain/entities';
import { startVisit } from '../../../src/services/actions/visitStatusActions';
import type { ChangeEvent } from '../../../src/services/api/syncApi';
import { listRoundChanges } from '../../../src/services/database/repositories/roundChanges';

let practice: TestPractice;
let device: TestDevice;
let visitId: string;

beforeEach(async () => {
  practice = new TestPractice();
  visitId = practice.addVisit().id;
  device = await createSignedInDevice(practice);
  await device.workspace.engine.syncAll();
  device.network.requests.length = 0;
});

/** Runs `writeRecord` on the server, and returns the event that holds the record. */
function createEvent(entity: 'note' | 'visit', writeRecord: () => Schemas['DeltaItem']['record']) {
  const { records } = practice.server;
  const base = { baseRev: records.revision, baseCheckpoint: records.checkpoint };
  const items = [{ entity, record: writeRecord() }];
  return { rev: records.revision, delta: { ...base, checkpoint: records.checkpoint!, items } };
}

function createNoteEvent() {
  return createEvent('note', () => practice.addNote());
}

function createMoveEvent() {
  const fields = { time: '18:00', updatedBy: null };
  return createEvent('visit', () => practice.server.records.update('visit', visitId, fields));
}

async function receiveEvents(...events: ChangeEvent[]) {
  await Promise.all(events.map(event => device.workspace.engine.handleServerEvent(event)));
}

function countPulls() {
  return device.network.listRequests('GET /sync').length;
}

test('consecutive events are stored without a pull', async () => {
  await receiveEvents(createNoteEvent(), createNoteEvent());

  expect(await device.list('note')).toHaveLength(2);
  expect(countPulls()).toBe(0);
});

test('an event from the stream is stored without a pull', async () => {
  device.session.setForeground(true);
  await flushPromises();
  device.network.isStreamBuffered = true;
  const event = createNoteEvent();
  device.network.isStreamBuffered = false;
  device.network.requests.length = 0;

  device.network.sendEvent(event);
  await flushPromises();

  expect(await device.list('note')).toHaveLength(1);
  expect(countPulls()).toBe(0);
});

test('an event retries the changes that wait for a missing record', async () => {
  practice.server.checkChange = () => ({ statusCode: 424, errorCode: 'missing_reference' });
  await device.run(startVisit, { visitId });
  await flushPromises();
  practice.server.checkChange = () => null;

  await receiveEvents(createNoteEvent());

  expect(await device.listChanges('pending')).toEqual([]);
});

test('the event after a lost one leads to a pull of both', async () => {
  createNoteEvent();

  await receiveEvents(createNoteEvent());

  expect(await device.list('note')).toHaveLength(2);
});

test('an event with the same revision and another checkpoint leads to a pull', async () => {
  const event = createNoteEvent();

  await receiveEvents({ ...event, delta: { ...event.delta, baseCheckpoint: 'restored' } });

  expect(countPulls()).toBe(1);
});

test('an event that moves a visit of the user is listed as a round change', async () => {
  await receiveEvents(createMoveEvent());

  const changes = await device.workspace.database.read(reader => listRoundChanges(reader));
  expect(changes).toMatchObject([{ id: visitId, current: { time: '18:00' } }]);
});

test('a visit of the user is reported as received, even if another event follows', async () => {
  const events = [createMoveEvent(), createNoteEvent()];

  await receiveEvents(...events);

  expect(device.network.listRequests('GET /sync').at(-1)?.query.since).toBe(events[1]!.rev);
});

test('a tap on a device that is up to date takes one request', async () => {
  await device.run(startVisit, { visitId });
  await flushPromises();

  expect(device.network.requests).toMatchObject([{ path: '/sync/changes' }]);
  expect(device.banner).toBe('synced');
});

test('a tap on a device that missed a write also pulls it', async () => {
  const note = practice.addNote();

  await device.run(startVisit, { visitId });
  await flushPromises();

  expect(await device.list('note')).toEqual([note]);
});
