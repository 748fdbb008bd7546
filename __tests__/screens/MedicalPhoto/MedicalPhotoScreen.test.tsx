import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, Platform } from 'react-native';
import { flushPromises } from '../../../dev/testing/manualClock';
import { addPhoto, getFileSystem, readServerPages } from '../../../dev/testing/media';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;
let device: TestDevice;
let visitId: string;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  practice = new TestPractice();
  visitId = practice.addVisit().id;
  device = await createSignedInDevice(practice);
});

async function openCamera() {
  await device.sync();
  await renderApp(device);
  await press(/Odette Marchand/);
  await press(/^Take medical photo/);
}

async function takePicture() {
  await openCamera();
  await press('Take picture');
}

function denyCamera() {
  jest.spyOn(device.platform.cameraPermission, 'request').mockResolvedValue(false);
  return jest.spyOn(device.platform.cameraPermission, 'check').mockResolvedValue(false);
}

function setAppState(state: AppStateStatus) {
  return act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
    await flushPromises();
  });
}

test('saves the site and the comment to the patient and the visit', async () => {
  await takePicture();
  await press('Sacrum', 'radio');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Stage 2');

  await press('Save');

  expect(await device.list('medicalPhoto')).toMatchObject([
    { patientId: practice.patient.id, visitId, bodySite: 'Sacrum', comment: 'Stage 2' },
  ]);
});

test('deletes the temporary originals after the save', async () => {
  await takePicture();
  await press('Sacrum', 'radio');

  await press('Save');

  expect(getFileSystem(device).temporaryImages.size).toBe(0);
});

test('requires a body site', async () => {
  await takePicture();

  await press('Save');

  expect(await screen.findAllByText('Choose the body site.')).not.toHaveLength(0);
  expect(await device.list('medicalPhoto')).toEqual([]);
});

test('accepts a site that is not listed', async () => {
  await takePicture();
  await press('Other', 'radio');
  fireEvent.changeText(screen.getByLabelText('Name of the site'), 'Right hip');

  await press('Save');

  expect(await device.list('medicalPhoto')).toMatchObject([{ bodySite: 'Right hip' }]);
});

test('shows the previous photo of the selected site while shooting', async () => {
  addPhoto(practice, { bodySite: 'Sacrum', takenAt: '2027-01-11T08:00:00Z' });
  addPhoto(practice, { bodySite: 'Left heel', takenAt: '2027-01-05T08:00:00Z' });
  await openCamera();

  await press('Left heel', 'radio');

  expect(screen.getByText('Previous: Tue 5 Jan')).toBeOnTheScreen();
});

test('a follow-up lists the other body sites only on request', async () => {
  addPhoto(practice, { bodySite: 'Sacrum' });
  await takePicture();
  await screen.findByLabelText('Comment');
  expect(screen.queryByRole('radio', { name: 'Left heel' })).not.toBeOnTheScreen();

  await press('New site');

  expect(screen.getByRole('radio', { name: 'Left heel' })).toBeOnTheScreen();
});

test('Android’s back button leaves a retake, not the form', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await takePicture();
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Retake');
  os.restore();

  await act(async () => addListener.mock.lastCall![1]());

  expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
});

test('a retake keeps the comment', async () => {
  await takePicture();
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Stage 2');

  await press('Retake');
  await press('Take picture');

  expect(await screen.findByDisplayValue('Stage 2')).toBeOnTheScreen();
});

test('full storage blocks the save and keeps the comment', async () => {
  await takePicture();
  await press('Sacrum', 'radio');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Stage 2');
  jest.spyOn(getFileSystem(device), 'importFile').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(getFileSystem(device), 'getFreeByteCount').mockResolvedValue(0);

  await press('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Stage 2')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  test('the Settings button opens the settings', async () => {
    denyCamera();
    const openSettings = jest.spyOn(device.platform.cameraPermission, 'openSettings');
    await openCamera();

    await press('Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the camera opens on return from granting access', async () => {
    const check = denyCamera();
    await openCamera();
    await setAppState('background');
    check.mockResolvedValue(true);

    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take picture' })).toBeOnTheScreen();
  });

  test('a gallery image can still be saved', async () => {
    denyCamera();
    await openCamera();
    await press('Choose from gallery');
    await press('Sacrum', 'radio');

    await press('Save');

    const [photo] = await device.list('medicalPhoto');
    expect(await readServerPages(practice, photo!.id)).toEqual(['gallery 1']);
  });
});
