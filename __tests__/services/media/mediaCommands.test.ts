import { createBlobFileSystem } from '../../../dev/platform/blobFileSystem';
import {
  addPhoto,
  captureDocument,
  capturePhoto,
  createImage,
  getFileSystem,
  loadImage,
} from '../../../dev/testing/media';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { AppError } from '../../../src/domain/errors';
import { deleteMedia } from '../../../src/services/media/mediaCommands';

let practice: TestPractice;
let device: TestDevice;
let fileCapacity: number;
let storageRoot: string;

beforeEach(async () => {
  fileCapacity = Infinity;
  storageRoot = 'file:///container-1';
  const store = new Map<string, Blob>();
  const fileSystem = createBlobFileSystem({
    store,
    createUri: (_content, fileName) => `${storageRoot}/${fileName}`,
    isFull: () => store.size >= fileCapacity,
  });
  practice = new TestPractice();
  device = await createSignedInDevice(practice, practice.nurse, { fileSystem });
});

test('a document that fills the storage halfway is not saved at all', async () => {
  fileCapacity = 1;

  await expect(captureDocument(device, ['front', 'back'])).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(await device.list('document')).toEqual([]);
  expect(await getFileSystem(device).listFileNames()).toEqual([]);
});

test('a full database leaves no stored file and keeps the source image', async () => {
  const error = new AppError('storage_full', 'database or disk is full');
  jest.spyOn(device.workspace.database, 'write').mockRejectedValueOnce(error);

  await expect(capturePhoto(device)).rejects.toBe(error);

  expect(await getFileSystem(device).listFileNames()).toEqual([]);
  expect(getFileSystem(device).temporaryImages.size).toBe(1);
});

test('a document of eleven pages is refused', async () => {
  await expect(captureDocument(device, Array(11).fill('page'))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('an image opens offline after the storage root has moved', async () => {
  device.network.goOffline();
  const id = await capturePhoto(device);
  storageRoot = 'file:///container-2';

  await device.restart();

  expect(await loadImage(device, id)).toMatch(/^file:\/\/\/container-2\//);
});

test('a launch deletes the originals that a killed capture left', async () => {
  createImage(device, 'original');

  await device.restart();

  expect(getFileSystem(device).temporaryImages.size).toBe(0);
});

test('a photo deleted before its upload is never sent', async () => {
  device.network.goOffline();
  await deleteMedia(device.workspace, await capturePhoto(device));

  await device.reconnect();

  expect(device.network.listRequests('POST /media')).toEqual([]);
  expect(practice.server.records.list('medicalPhoto')).toEqual([]);
  expect(await getFileSystem(device).listFileNames()).toEqual([]);
});

test("a colleague's photo cannot be deleted", async () => {
  const { id } = addPhoto(practice);
  await device.sync();

  await expect(deleteMedia(device.workspace, id)).rejects.toMatchObject({ code: 'not_author' });
});

test('an exported photo cannot be deleted', async () => {
  const { id } = addPhoto(practice, { authorId: practice.nurse.id, uploadState: 'exported' });
  await device.sync();

  await expect(deleteMedia(device.workspace, id)).rejects.toMatchObject({
    code: 'already_exported',
  });
});
