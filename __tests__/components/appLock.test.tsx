import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createMemoryAppLock } from '../../dev/platform/memoryAppLock';
import { flushPromises } from '../../dev/testing/manualClock';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createSignedInDevice } from '../../dev/testing/testDevice';
import { TestPractice } from '../../dev/testing/testPractice';
import { MINUTE_MS } from '../../src/domain/civilDates';

const isOwnerRecognised = jest.fn();

/** Launches a signed-in app without a network, and answers its first prompt. */
async function launchApp() {
  jest.mocked(AppState.addEventListener).mockClear();
  isOwnerRecognised.mockReturnValue(false).mockReturnValueOnce(true);
  const practice = new TestPractice();
  practice.addVisit({ status: 'inProgress' });
  const appLock = createMemoryAppLock({ hasScreenLock: () => true, isOwnerRecognised });
  const device = await createSignedInDevice(practice, practice.nurse, { appLock });
  device.network.goOffline();
  await renderApp(device);
  await screen.findByText('Odette Marchand');
  return device;
}

async function emitAppState(state: AppStateStatus) {
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
    await flushPromises();
  });
}

async function leaveApp(device: { clockErrorMs: number }, minuteCount: number) {
  await emitAppState('background');
  device.clockErrorMs += minuteCount * MINUTE_MS;
  await emitAppState('active');
}

test('the lock hides an open sheet, and unlocking brings its text back', async () => {
  const device = await launchApp();
  await press('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Wound is clean.');

  await leaveApp(device, 30);
  expect(screen.queryByText('Odette Marchand')).toBeNull();
  // One lock screen covers the root view, and one the sheet's own window.
  expect(screen.getAllByText('Unlock', { includeHiddenElements: true })).toHaveLength(2);

  isOwnerRecognised.mockReturnValue(true);
  fireEvent.press(screen.getByText('Unlock'));
  expect(await screen.findByDisplayValue('Wound is clean.')).toBeOnTheScreen();
});

test('the timeout chosen in Settings applies', async () => {
  const device = await launchApp();
  await press('Settings', 'tab');
  await press(/^App lock/);
  await press('After 5 minutes away', 'radio');

  await leaveApp(device, 5);

  expect(screen.getByText('Tournelle is locked')).toBeOnTheScreen();
});

test('a user who cannot unlock signs out and reaches Sign-in', async () => {
  await leaveApp(await launchApp(), 30);

  await press('Sign in with my password');
  await press('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
