import {
  addDocument,
  addPhoto,
  captureDocument,
  capturePhoto,
  loadImage,
} from '../../../dev/testing/media';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { DAY_MS } from '../../../src/domain/civilDates';

let practice: TestPractice;
let device: TestDevice;

beforeEach(async () => {
  practice = new TestPractice();
  device = await createSignedInDevice(practice);
});

/** Returns the entity id of each stored file. */
async function listStoredIds() {
  return (await device.platform.fileSystem.listFileNames()).map(name => name.split('_')[1]);
}

async function syncAfterDays(dayCount: number) {
  practice.clock.setTime(new Date(practice.clock.now() + dayCount * DAY_MS).toISOString());
  await device.sync();
}

describe('download', () => {
  test("a colleague's image opens offline once it was downloaded", async () => {
    const { id } = addPhoto(practice);
    await device.sync();
    const uri = await loadImage(device, id);
    device.network.goOffline();

    expect(await loadImage(device, id)).toBe(uri);
  });

  test('an expired token is refreshed', async () => {
    const { id } = addPhoto(practice);
    const body = { errorCode: 'invalid_token', message: 'Expired' };
    device.network.interceptOnce(`GET /media/${id}/pages/1`, () => ({ status: 401, body }));

    await loadImage(device, id);

    expect(device.network.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('an answer that is not an image is not stored', async () => {
    const { id } = addPhoto(practice);
    device.network.intercept(`GET /media/${id}/pages/1`, () => ({ status: 200, body: {} }));

    await expect(loadImage(device, id)).rejects.toMatchObject({ code: 'server_error' });
    expect(await listStoredIds()).toEqual([]);
  });

  test('a stored original serves as its own thumbnail', async () => {
    device.network.goOffline();
    const id = await capturePhoto(device);

    expect(await loadImage(device, id, { variant: 'thumbnail' })).toBe(await loadImage(device, id));
  });
});

describe('prefetch', () => {
  test('fetches the latest photo of each site', async () => {
    practice.addVisit({ date: '2027-01-14' });
    addPhoto(practice, { bodySite: 'Left leg', takenAt: '2027-01-01T08:00:00Z' });
    const leg = addPhoto(practice, { bodySite: 'left leg', takenAt: '2027-01-08T08:00:00Z' });
    const heel = addPhoto(practice, { bodySite: 'Left heel', takenAt: '2027-01-02T08:00:00Z' });

    await device.sync();

    expect(await listStoredIds()).toEqual([leg.id, heel.id]);
  });

  test('fetches every page of the latest prescription', async () => {
    practice.addVisit();
    addDocument(practice, { createdAt: '2027-01-01T08:00:00Z' });
    const latest = addDocument(practice, { createdAt: '2027-01-08T08:00:00Z', pages: 2 });
    addDocument(practice, { type: 'other' });

    await device.sync();

    expect(await listStoredIds()).toEqual([latest.id, latest.id]);
  });

  test('leaves out a patient who is due in three days', async () => {
    practice.addVisit({ date: '2027-01-15' });
    addPhoto(practice);

    await device.sync();

    expect(await listStoredIds()).toEqual([]);
  });
});

describe('purge', () => {
  test.each([
    [6.9, 1],
    [7, 0],
  ])('%s days after the upload, %s file is left', async (dayCount, expectedCount) => {
    await capturePhoto(device);

    await syncAfterDays(dayCount);

    expect(await listStoredIds()).toHaveLength(expectedCount);
  });

  test('keeps every page of a document until all are uploaded', async () => {
    device.network.intercept('POST /media', forward =>
      device.network.listRequests('POST /media').length === 1 ? forward() : 'disconnect',
    );
    const id = await captureDocument(device, ['front', 'back']);

    await syncAfterDays(30);

    expect(await listStoredIds()).toEqual([id, id]);
  });

  test('ignores a device clock that is a year ahead', async () => {
    const id = await capturePhoto(device);
    device.clockErrorMs = 365 * DAY_MS;

    await device.sync();

    expect(await listStoredIds()).toEqual([id]);
  });

  test('keeps an image that the next rounds need', async () => {
    practice.addVisit({ date: '2027-01-21' });
    const id = await capturePhoto(device);
    device.network.intercept(`GET /media/${id}/pages/1`, () => 'disconnect');

    await syncAfterDays(8);

    expect(await listStoredIds()).toEqual([id]);
  });

  test('removes a prefetched image once its patient is no longer due', async () => {
    practice.addVisit();
    addPhoto(practice);
    await device.sync();

    await syncAfterDays(1);

    expect(await listStoredIds()).toEqual([]);
  });

  test('removes a prefetched photo once its site has a later one', async () => {
    practice.addVisit();
    addPhoto(practice, { takenAt: '2027-01-01T08:00:00Z' });
    await device.sync();
    const { id } = addPhoto(practice, { takenAt: '2027-01-08T08:00:00Z' });

    await device.sync();

    expect(await listStoredIds()).toEqual([id]);
  });

  test('removes the copy of a photo that its author has deleted', async () => {
    const { id } = addPhoto(practice);
    await loadImage(device, id);
    practice.server.records.delete('medicalPhoto', id);

    await device.sync();

    expect(await listStoredIds()).toEqual([]);
  });

  test('removes a file whose save was interrupted before the commit', async () => {
    const fileName = `${device.workspace.access.name}_interrupted_1_original.jpg`;
    await device.platform.fileSystem.writeFile(fileName, Uint8Array.of(1));

    await device.sync();

    expect(await listStoredIds()).toEqual([]);
  });
});

test('sign-out erases downloaded images and keeps pending ones', async () => {
  await loadImage(device, addPhoto(practice).id);
  device.network.goOffline();
  const pendingId = await capturePhoto(device);

  await device.session.signOut();

  expect(await listStoredIds()).toEqual([pendingId]);
});

test('sign-out erases prefetched images', async () => {
  practice.addVisit();
  addPhoto(practice);
  await device.sync();

  await device.session.signOut();

  expect(await listStoredIds()).toEqual([]);
});
