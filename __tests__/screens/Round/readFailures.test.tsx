import { act, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { startVisit } from '../../../src/services/actions/visitStatusActions';

const STALE_MESSAGE = 'Some data could not be refreshed and may be out of date.';

let device: TestDevice;
let visitId: string;
let read: jest.SpyInstance;

beforeEach(async () => {
  const practice = new TestPractice();
  visitId = practice.addVisit().id;
  device = await createOfflineDevice(practice);
  await renderApp(device);
  read = jest.spyOn(device.workspace.database, 'read').mockRejectedValue(new Error('SQLITE_IOERR'));
});

test('a round that could not be read again is flagged as out of date', async () => {
  await act(() => device.run(startVisit, { visitId }));

  expect(await screen.findByText(STALE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Next · 08:15')).toBeOnTheScreen();
});

test('a retry brings the round up to date', async () => {
  await act(() => device.run(startVisit, { visitId }));
  read.mockRestore();

  await press('Try again');

  expect(await screen.findByText('Now · 08:15')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(STALE_MESSAGE)).not.toBeOnTheScreen());
});

test('a day that could not be read is an error, and is not blamed on the connection', async () => {
  await press('Wednesday 13 January 2027');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
