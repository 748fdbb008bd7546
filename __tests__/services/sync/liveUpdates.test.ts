import { flushPromises } from '../../../dev/testing/manualClock';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;
let device: TestDevice;

beforeEach(async () => {
  practice = new TestPractice();
  device = await createSignedInDevice(practice);
  device.session.setForeground(true);
  await flushPromises();
  device.network.requests.length = 0;
});

async function advanceWithHeartbeats(heartbeatCount: number) {
  for (let index = 0; index < heartbeatCount; index += 1) {
    await practice.clock.advance(15_000);
    device.network.sendHeartbeat();
  }
  await flushPromises();
}

test('an event leads to a pull without any delay', async () => {
  const note = practice.addNote();

  await flushPromises();

  expect(await device.list('note')).toEqual([note]);
});

test('heartbeats that announce nothing new cause no request', async () => {
  await advanceWithHeartbeats(8);

  expect(device.network.requests).toEqual([]);
});

test('polling takes over within 20 s when a proxy buffers the stream', async () => {
  device.network.isStreamBuffered = true;
  await practice.clock.advance(100_000);
  const note = practice.addNote();

  await practice.clock.advance(20_000);

  expect(await device.list('note')).toEqual([note]);
});

test('a silent stream is replaced', async () => {
  await practice.clock.advance(21_000);

  expect(device.network.openedStreamCount).toBe(2);
  expect(device.network.openStreams.size).toBe(1);
});

test('a healthy stream is recycled after 5 minutes', async () => {
  await advanceWithHeartbeats(21);

  expect(device.network.openedStreamCount).toBe(2);
  expect(device.network.openStreams.size).toBe(1);
});

test('a dropped stream reveals at once that the device is offline', async () => {
  device.network.goOffline();

  await flushPromises();

  expect(device.banner).toBe('offline');
});

test('a stream refused with 401 reconnects with a refreshed token', async () => {
  const [expiredStream] = device.network.openStreams;
  practice.server.accounts.expireAccessTokens();

  device.network.closeStreams(401);
  await practice.clock.advance(1000);

  const [stream] = device.network.openStreams;
  expect(stream?.accessToken).toEqual(expect.any(String));
  expect(stream?.accessToken).not.toBe(expiredStream?.accessToken);
});

test('the background has no stream and no polling', async () => {
  device.session.setForeground(false);

  await practice.clock.advance(600_000);

  expect(device.network.openStreams.size).toBe(0);
  expect(device.network.requests).toEqual([]);
});

test('resuming syncs', async () => {
  device.session.setForeground(false);
  device.network.isStreamBuffered = true;
  const note = practice.addNote();

  device.session.setForeground(true);
  await flushPromises();

  expect(await device.list('note')).toEqual([note]);
});
