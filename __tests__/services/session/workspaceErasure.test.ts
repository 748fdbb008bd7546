import { capturePhoto } from '../../../dev/testing/media';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { DAY_MS } from '../../../src/domain/civilDates';

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice(new TestPractice());
});

async function restartAfterDays(dayCount: number) {
  device.clockErrorMs = dayCount * DAY_MS;
  await device.restart();
}

test.each([
  [6, 1],
  [7, 0],
])('%s days after a sign-out, %s uploaded image is left', async (dayCount, expectedCount) => {
  await capturePhoto(device);
  await device.session.signOut();

  await restartAfterDays(dayCount);

  expect(await device.platform.fileSystem.listFileNames()).toHaveLength(expectedCount);
});

test('sent changes are deleted 7 days after a sign-out', async () => {
  await capturePhoto(device);
  await device.session.signOut();

  await restartAfterDays(7);

  await device.signIn();
  expect(await device.listChanges('sent')).toEqual([]);
});

test('uploaded images outlast an expired session, which a server restore may have caused', async () => {
  await capturePhoto(device);
  device.practice.server.accounts.expireAllTokens();
  await device.sync();

  await restartAfterDays(30);

  expect(await device.platform.fileSystem.listFileNames()).toHaveLength(1);
});

test('unsent work is uploaded however long ago its author signed out', async () => {
  device.network.goOffline();
  const id = await capturePhoto(device);
  await device.session.signOut();

  await restartAfterDays(30);
  device.clockErrorMs = 0;
  device.network.goOnline();
  await device.signIn();
  await device.sync();
  await device.sync();

  expect(await device.find('medicalPhoto', id)).toMatchObject({ uploadState: 'uploaded' });
});

test('a workspace that was opened again keeps its records', async () => {
  await device.session.signOut();
  await device.signIn();
  await device.sync();
  device.network.goOffline();

  await restartAfterDays(7);

  expect(await device.list('patient')).toHaveLength(1);
});
