import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addDocument, addPhoto } from '../../../dev/testing/media';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { getMediaCache } from '../../../src/services/media/mediaQueues';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
  practice.addVisit();
});

async function openFromVisit(buttonName: string | RegExp) {
  const device = await createSignedInDevice(practice);
  await renderApp(device);
  await press(/Odette Marchand/);
  await press(buttonName);
  return device;
}

async function findImageUri(label: string) {
  return (await screen.findByLabelText(label)).props.source.uri;
}

describe('document', () => {
  test('turns to the next page', async () => {
    addDocument(practice, { pages: 2 });
    await openFromVisit(/Prescription, 2 pages/);

    await press('Next page');

    expect(await findImageUri('Page 2 of 2')).toMatch(/_2_original\.jpg$/);
  });

  test('shows the black-and-white result', async () => {
    addDocument(practice);
    await openFromVisit(/Prescription/);

    await press('Black and white', 'tab');

    expect(await findImageUri('Page 1 of 1')).toMatch(/_1_scor\.png$/);
  });

  test('downloads a page again if it was purged since it was last shown', async () => {
    const { id } = addDocument(practice);
    const device = await openFromVisit(/Prescription/);
    await findImageUri('Page 1 of 1');
    await press('Back');
    await act(() => getMediaCache(device.workspace).eraseCache());

    await press(/Prescription/);

    await findImageUri('Page 1 of 1');
    expect(device.network.listRequests(`GET /media/${id}/pages/1`)).toHaveLength(2);
  });

  test('leaves a one-finger drag to its screen while it is not zoomed', async () => {
    addDocument(practice);
    await openFromVisit(/Prescription/);
    await findImageUri('Page 1 of 1');
    const stateManager = { fail: jest.fn() };

    getByGestureTestId('image-pan').handlers.onTouchesMove({ numberOfTouches: 1 }, stateManager);

    expect(stateManager.fail).toHaveBeenCalled();
  });

  test('explains an image that needs a signal', async () => {
    addDocument(practice);
    const device = await openFromVisit(/Prescription/);
    device.network.goOffline();

    await press('Black and white', 'tab');

    expect(await screen.findByText('Not on this device')).toBeOnTheScreen();
  });

  test('explains an image that its author has not uploaded', async () => {
    const { id } = addDocument(practice, { uploadState: 'local' });
    const body = { errorCode: 'media_not_ready', message: 'Not uploaded' };
    practice.server.addRoute(`GET /media/${id}/pages/1`, () => ({ status: 404, body }));

    await openFromVisit(/Prescription/);

    expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('the author deletes before export', async () => {
    addDocument(practice, { authorId: practice.nurse.id });
    await openFromVisit(/Prescription/);

    await press('Delete');
    await press('Delete permanently');

    expect(await screen.findByText('0 documents')).toBeOnTheScreen();
  });

  test('is disabled after export', async () => {
    addDocument(practice, { authorId: practice.nurse.id, uploadState: 'exported' });

    await openFromVisit(/Prescription/);

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test("is not offered for a colleague's photo", async () => {
    addPhoto(practice);

    await openFromVisit('Left leg, Today');

    await screen.findByRole('button', { name: 'Zoom in or out' });
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('comparison', () => {
  beforeEach(() => {
    addPhoto(practice, { takenAt: '2027-01-02T08:00:00Z' });
    addPhoto(practice, { takenAt: '2027-01-05T08:00:00Z' });
    addPhoto(practice, { takenAt: '2027-01-07T08:00:00Z', bodySite: 'Sacrum' });
    addPhoto(practice, { takenAt: '2027-01-09T08:00:00Z' });
  });

  test('starts with the two latest photos of the site, the older first', async () => {
    await openFromVisit('Compare photos: Left leg');

    const dates = await screen.findAllByText(/^\w+ \d Jan$/);
    expect(dates.map(date => date.props.children)).toEqual(['Tue 5 Jan', 'Sat 9 Jan']);
  });

  test('steps back to an older photo', async () => {
    await openFromVisit('Compare photos: Left leg');

    await press('Older photo');

    expect(screen.getByText('7 days apart')).toBeOnTheScreen();
  });
});
