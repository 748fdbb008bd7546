import { restartApp, setSimulation } from '../support/device';
import { expect } from '../support/fixtures';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { captureReadStates } from './steps';

test('app lock', async ({ practice, openScreen, capture, strings }) => {
  const { appLock } = strings;
  const page = await openScreen(practice.coordinator);
  await setSimulation(page, 'screenLock', true);

  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await restartApp(page);
  await expect(page.getByText(appLock.lockedTitle)).toBeVisible();
  await capture(page, 'app-lock');

  await pressButton(page, appLock.usePassword);
  await capture(page, 'app-lock-password');
  await pressButton(page, strings.common.cancel);

  page.once('dialog', prompt => prompt.accept());
  await pressButton(page, appLock.unlock);
  await page.getByRole('tab', { name: strings.common.tabs.settings }).click();
  await pressButton(page, new RegExp(`^${appLock.setting}`));
  await capture(page, 'app-lock-setting');
});

test('launch', async ({ openScreen, capture, strings }) => {
  const page = await openScreen();

  await captureReadStates(page, 'launch', { strings, capture, open: () => restartApp(page) });

  await expect(page.getByText(strings.auth.tagline)).toBeVisible();
});
