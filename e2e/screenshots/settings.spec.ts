import { fillField } from '../support/accounts';
import { goOffline } from '../support/device';
import { expect } from '../support/fixtures';
import { postJson } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';
import { captureRequestStates } from './steps';

test('settings', async ({ openScreen, capture, closeDetail, practice, strings }) => {
  const { common, devices, settings } = strings;
  await postJson('/auth/sign-in', { ...practice.coordinator, deviceName: 'iPad du cabinet' });
  const page = await openScreen(practice.coordinator);
  await openTab(page, common.tabs.settings);
  await capture(page, 'settings');

  for (const [rowName, fileName] of [
    ['Camille Durand', 'settings-profile'],
    ['^Cabinet des Lilas', 'settings-practice'],
    [settings.changePassword.title, 'settings-password'],
    [settings.deleteAccount.title, 'settings-delete-account'],
  ] as const) {
    await pressButton(page, new RegExp(rowName));
    await capture(page, fileName);
    await closeDetail(page);
  }

  const open = (): Promise<void> => pressButton(page, new RegExp(devices.description));
  await captureRequestStates(page, 'devices', { strings, capture, open, path: '/devices' });
  await expect(page.getByText(devices.lostTitle)).toBeVisible();
  await capture(page, 'devices');
  await pressButton(page, /iPad/);
  await capture(page, 'devices-revoke');
  await pressButton(page, common.cancel);
  await closeDetail(page);

  await goOffline(page);
  await pressButton(page, settings.signOut.action);
  await capture(page, 'settings-sign-out');
});

test('settings without the planning right', async ({ openScreen, capture, practice, strings }) => {
  const { common, settings } = strings;
  const page = await openScreen(practice.practitioners[0]);
  await openTab(page, common.tabs.team);
  await capture(page, 'team-empty');
  await openTab(page, common.tabs.settings);
  await capture(page, 'settings-nurse');

  await pressButton(page, /Léa Martin/);
  await fillField(page, settings.profile.phone, '06 12');
  await pressButton(page, common.save);
  await capture(page, 'settings-profile-invalid');
});
