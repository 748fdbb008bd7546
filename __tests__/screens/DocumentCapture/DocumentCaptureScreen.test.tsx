import { screen } from '@testing-library/react-native';
import { createImage, getFileSystem, readServerPages } from '../../../dev/testing/media';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;
let device: TestDevice;
let visitId: string;

beforeEach(async () => {
  practice = new TestPractice();
  visitId = practice.addVisit().id;
  device = await createSignedInDevice(practice);
  await renderApp(device);
  await press(/Odette Marchand/);
});

function mockScanner() {
  return jest.spyOn(device.platform.documentScanner, 'scanPages');
}

function mockNextScan(...pageTexts: string[]) {
  mockScanner().mockResolvedValueOnce(pageTexts.map(text => createImage(device, text).uri));
}

function openCapture() {
  return press(/^Capture SCOR document/);
}

async function saveAndReadPages() {
  await press('It is legible');
  await press(/^Save \d+ page/);
  return readServerPages(practice, practice.server.records.list('document')[0]!.id);
}

test('saves the chosen type against the visit', async () => {
  await openCapture();
  await press('It is legible');
  await press('Care agreement', 'radio');

  await press('Save 1 page');

  expect(await device.list('document')).toMatchObject([{ visitId, type: 'careAgreement' }]);
  expect(await screen.findByText('1 document')).toBeOnTheScreen();
});

test('without the scanner, a page is photographed and cropped', async () => {
  mockScanner().mockRejectedValue(new Error('Play services are missing'));
  await openCapture();

  await press('Take picture');
  await press('Keep page');

  expect(await saveAndReadPages()).toEqual(['camera 1 cropped']);
});

test('full storage blocks the save and keeps the pages', async () => {
  mockNextScan('first');
  await openCapture();
  jest.spyOn(getFileSystem(device), 'importFile').mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(getFileSystem(device), 'getFreeByteCount').mockResolvedValue(0);
  await press('It is legible');

  await press('Save 1 page');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await press('Save 1 page');
  expect(await device.list('document')).toHaveLength(1);
});

test('leaving asks first, then deletes the temporary images', async () => {
  await openCapture();
  await screen.findByRole('button', { name: 'It is legible' });

  await press('Back');
  await press('Discard');

  expect(getFileSystem(device).temporaryImages.size).toBe(0);
});

test('with the camera denied, the scanner stays closed', async () => {
  jest.spyOn(device.platform.cameraPermission, 'request').mockResolvedValue(false);
  jest.spyOn(device.platform.cameraPermission, 'check').mockResolvedValue(false);
  const scanPages = mockScanner();

  await openCapture();

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(scanPages).not.toHaveBeenCalled();
});
