import { capturePhoto, captureDocument, readServerPages } from '../../../dev/testing/media';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { addNote } from '../../../src/services/actions/noteActions';
import { STALL_TIMEOUT_MS } from '../../../src/services/media/mediaApi';

const UPLOAD_ROUTE = 'POST /media';

let practice: TestPractice;
let device: TestDevice;

beforeEach(async () => {
  practice = new TestPractice();
  device = await createSignedInDevice(practice);
});

function getPhotoState(id: string) {
  return practice.server.records.find('medicalPhoto', id)?.uploadState;
}

async function captureTwoPhotosOffline() {
  device.network.goOffline();
  const ids = [await capturePhoto(device), await capturePhoto(device)];
  device.network.goOnline();
  return ids;
}

test('a document captured offline counts as one pending item', async () => {
  device.network.goOffline();

  await captureDocument(device, ['front', 'back']);

  expect(device.syncState.pendingCount).toBe(1);
});

test('a document captured offline is uploaded after a restart and a reconnection', async () => {
  device.network.goOffline();
  const id = await captureDocument(device, ['front', 'back']);
  await device.restart();

  await device.reconnect();

  expect(await readServerPages(practice, id)).toEqual(['front', 'back']);
  expect(device.banner).toBe('synced');
});

test('the banner is pending while only an image is left to send', async () => {
  device.network.intercept(UPLOAD_ROUTE, () => 'disconnect');

  await capturePhoto(device);

  expect(device.banner).toBe('pending');
});

test('a page whose answer is lost is sent again', async () => {
  device.network.loseNextResponse(UPLOAD_ROUTE);
  await capturePhoto(device);

  await practice.clock.advance(1_000);

  expect(device.network.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
  expect(device.banner).toBe('synced');
});

test('an app that stops during the second page resumes at that page', async () => {
  device.network.intercept(UPLOAD_ROUTE, forward =>
    device.network.listRequests(UPLOAD_ROUTE).length === 2 ? 'stall' : forward(),
  );
  const id = await captureDocument(device, ['front', 'back']);

  await device.restart();
  await device.sync();

  expect(await readServerPages(practice, id)).toEqual(['front', 'back']);
  expect(device.network.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
});

test('a stalled image delays no record', async () => {
  device.network.intercept(UPLOAD_ROUTE, () => 'stall');
  await capturePhoto(device);

  await device.run(addNote, { patientId: practice.patient.id, text: 'Seen', forNextVisit: false });

  expect(practice.server.records.list('note')).toHaveLength(1);
});

test('a stalled image gives way to the next one', async () => {
  const ids = await captureTwoPhotosOffline();
  device.network.interceptOnce(UPLOAD_ROUTE, () => 'stall');
  await device.workspace.engine.sync();

  await practice.clock.advance(STALL_TIMEOUT_MS);

  expect(ids.map(getPhotoState)).toEqual(['local', 'uploaded']);
});

test('an image refused as truncated stays local while the next one is uploaded', async () => {
  const ids = await captureTwoPhotosOffline();
  const body = { errorCode: 'image_truncated', message: 'file is truncated' };
  device.network.interceptOnce(UPLOAD_ROUTE, () => ({ status: 422, body }));

  await device.sync();

  expect(ids.map(getPhotoState)).toEqual(['local', 'uploaded']);
  expect(device.syncState.pendingCount).toBe(1);
});

test('an image whose file is missing stays local while the next one is uploaded', async () => {
  const ids = await captureTwoPhotosOffline();
  const [firstFileName] = await device.platform.fileSystem.listFileNames();
  await device.platform.fileSystem.deleteFile(firstFileName!);

  await device.sync();

  expect(ids.map(getPhotoState)).toEqual(['local', 'uploaded']);
  expect(device.syncState.pendingCount).toBe(1);
});

test('an answer that does not name the record confirms nothing', async () => {
  device.network.intercept(UPLOAD_ROUTE, () => ({ status: 200, body: {} }));

  await capturePhoto(device);

  expect(device.syncState.pendingCount).toBe(1);
});

test('an image waits while its record is refused', async () => {
  practice.server.checkChange = () => ({ statusCode: 422, errorCode: 'invalid_input' });

  await capturePhoto(device);

  expect(device.network.listRequests(UPLOAD_ROUTE)).toEqual([]);
  expect(await device.platform.fileSystem.listFileNames()).toHaveLength(1);
});

test('an image whose record was deleted on another device leaves the queue', async () => {
  device.network.interceptOnce(UPLOAD_ROUTE, () => 'disconnect');
  practice.server.records.delete('medicalPhoto', await capturePhoto(device));

  await device.sync();

  expect(device.banner).toBe('synced');
});

test('uploaded images are sent again after a server restore', async () => {
  const backupRevision = practice.server.records.revision;
  const id = await capturePhoto(device);
  practice.server.restoreBackup(backupRevision);
  practice.server.media.pages.clear();
  await device.sync();

  await device.signIn();
  await device.sync();

  expect(await readServerPages(practice, id)).toEqual(['photo']);
  expect(getPhotoState(id)).toBe('uploaded');
});

test('an image is sent again when its upload is all that a restored server lost', async () => {
  device.network.interceptOnce(UPLOAD_ROUTE, () => 'disconnect');
  const id = await capturePhoto(device);
  const backupRevision = practice.server.records.revision;
  // No pull follows this upload, so the backup has the device's checkpoint.
  await device.sync();
  practice.server.restoreBackup(backupRevision);
  practice.server.media.pages.clear();
  await practice.clock.advance(60_000);
  await device.sync();

  await device.signIn();
  await device.sync();

  expect(await readServerPages(practice, id)).toEqual(['photo']);
});

test('another account does not send a pending image', async () => {
  device.network.goOffline();
  await capturePhoto(device);
  await device.session.signOut();
  device.network.goOnline();

  await device.signIn(practice.colleague);
  await device.sync();

  expect(device.network.listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a pending image survives another account and is sent when its author returns', async () => {
  device.network.goOffline();
  const id = await capturePhoto(device);
  await device.session.signOut();
  device.network.goOnline();
  await device.signIn(practice.colleague);
  await device.sync();
  await device.session.signOut();

  await device.signIn();
  await device.sync();

  expect(getPhotoState(id)).toBe('uploaded');
});
