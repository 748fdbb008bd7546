import { createMemorySecureStorage } from '../../../dev/platform/memorySecureStorage';
import { MINUTE_MS } from '../../../src/domain/civilDates';
import { AppLockController } from '../../../src/services/appLock/appLockController';

const prompt = { title: 'Unlock', cancelLabel: 'Cancel' };

/** Returns a device whose signed-in app has been in the background for `minuteCount`. */
async function createIdleDevice(minuteCount: number, timeoutMin?: number | null) {
  const clock = { time: Date.parse('2027-01-12T07:00:00Z'), now: () => clock.time };
  const platform = {
    appLock: { isAvailable: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    secureStorage: createMemorySecureStorage(),
  };
  const controller = new AppLockController(platform, clock);
  await controller.enterForeground();
  controller.reset();
  if (timeoutMin !== undefined) {
    controller.setTimeoutMin(timeoutMin);
  }
  controller.enterBackground();
  clock.time += minuteCount * MINUTE_MS;
  return { controller, platform, restartApp: () => new AppLockController(platform, clock) };
}

async function getStatusInForeground(controller: AppLockController) {
  await controller.enterForeground();
  return controller.getState().status;
}

const DEFAULT_TIMEOUT_CASES: [number, string][] = [
  [29, 'unlocked'],
  [30, 'locked'],
  [-60, 'locked'],
];

test.each(DEFAULT_TIMEOUT_CASES)(
  'after %d minutes in the background it is %s',
  async (minuteCount, expectedStatus) => {
    const { controller } = await createIdleDevice(minuteCount);

    expect(await getStatusInForeground(controller)).toBe(expectedStatus);
  },
);

test.each(DEFAULT_TIMEOUT_CASES)(
  'on a cold start %d minutes later it is %s',
  async (minuteCount, expectedStatus) => {
    const { restartApp } = await createIdleDevice(minuteCount);

    expect(await getStatusInForeground(restartApp())).toBe(expectedStatus);
  },
);

test('leaving and restarting a locked app does not unlock it', async () => {
  const { controller, restartApp } = await createIdleDevice(45);
  await controller.enterForeground();

  controller.enterBackground();

  expect(await getStatusInForeground(controller)).toBe('locked');
  expect(await getStatusInForeground(restartApp())).toBe('locked');
});

test.each([
  [true, 'unlocked'],
  [false, 'locked'],
])('when authentication resolves to %s it is %s', async (isAuthenticated, expectedStatus) => {
  const { controller, platform } = await createIdleDevice(45);
  platform.appLock.authenticate.mockResolvedValue(isAuthenticated);
  await controller.enterForeground();

  await controller.requestUnlock(prompt);

  expect(controller.getState().status).toBe(expectedStatus);
});

test('a lock that was turned off stays off after a restart', async () => {
  const { restartApp } = await createIdleDevice(600, null);

  expect(await getStatusInForeground(restartApp())).toBe('unlocked');
});

test('a reset turns the lock back on for the next account', async () => {
  const { controller } = await createIdleDevice(0, null);

  controller.reset();

  expect(controller.getState().timeoutMin).toBe(30);
});

test('it locks when the keychain cannot be read', async () => {
  const { platform, restartApp } = await createIdleDevice(1);
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValue(new Error('unavailable'));

  expect(await getStatusInForeground(restartApp())).toBe('locked');
});

test('it never locks on a device without a screen lock', async () => {
  const { controller, platform } = await createIdleDevice(45);
  platform.appLock.isAvailable.mockResolvedValue(false);

  expect(await getStatusInForeground(controller)).toBe('unlocked');
});

test('the timeout decides when the availability check fails', async () => {
  const { controller, platform } = await createIdleDevice(30);
  platform.appLock.isAvailable.mockRejectedValue(new Error('E_INTERNAL_ERROR'));

  expect(await getStatusInForeground(controller)).toBe('locked');
});
