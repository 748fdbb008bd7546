import { screen } from '@testing-library/react-native';
import { captureDocument, capturePhoto, getFileSystem } from '../../../dev/testing/media';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

test('Sync Status shows the progress of a document', async () => {
  const device = await createSignedInDevice(new TestPractice());
  device.network.intercept('POST /media', forward =>
    device.network.listRequests('POST /media').length === 1 ? forward() : 'stall',
  );
  await captureDocument(device, ['page 1', 'page 2']);
  await renderApp(device);

  await press(/Pending 1 change/);

  expect(await screen.findByText(/Uploading, 50%/)).toBeOnTheScreen();
});

test('an upload that has waited since an earlier day says which', async () => {
  const practice = new TestPractice();
  const device = await createOfflineDevice(practice);
  await capturePhoto(device);
  practice.clock.setTime('2027-01-13T07:00:00.000Z');
  await device.restart();
  await renderApp(device);

  await press(/^Offline since/);

  expect(await screen.findByText(/^Yesterday 08:00 · .* MB/)).toBeOnTheScreen();
});

test('a photo whose file is missing can be deleted from the queue', async () => {
  const device = await createOfflineDevice(new TestPractice());
  await capturePhoto(device);
  const [fileName] = await getFileSystem(device).listFileNames();
  await getFileSystem(device).deleteFile(fileName!);
  await device.reconnect();
  await renderApp(device);
  await press(/Pending 1 change/);

  await press('Delete');
  await press('Delete permanently');

  expect(device.banner).toBe('synced');
});
