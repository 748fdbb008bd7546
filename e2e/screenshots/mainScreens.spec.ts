import { restartApp, signIn, waitUntilSynced } from '../support/device';
import { expect } from '../support/fixtures';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';

test('main screens', async ({ seededPractice, openScreen, capture, strings, closeDetail }) => {
  const { common, round, settings } = strings;
  const page = await openScreen();
  await expect(page.getByText(strings.auth.tagline)).toBeVisible();
  await capture(page, 'sign-in');

  await signIn(page, seededPractice.coordinator);
  await waitUntilSynced(page);
  await capture(page, 'round');
  await page.getByTestId('visit-row').first().click();
  await capture(page, 'visit');
  await closeDetail(page);

  await pressButton(page, round.newAppointment);
  await capture(page, 'new-appointment');
  await restartApp(page);
  await waitUntilSynced(page);
  await pressButton(page, new RegExp(strings.syncPill.synced));
  await capture(page, 'sync-status');
  await pressButton(page, common.back);

  await openTab(page, common.tabs.team);
  await capture(page, 'team');
  await openTab(page, common.tabs.map);
  await capture(page, 'map');

  await openTab(page, common.tabs.patients);
  await capture(page, 'patients');
  await page.getByTestId('patient-row').first().click();
  await capture(page, 'patient');
  await closeDetail(page);

  await openTab(page, common.tabs.settings);
  await capture(page, 'settings');
  await pressButton(page, new RegExp(settings.membersDescription));
  await pressButton(page, /Léa Martin/);
  await capture(page, 'member');
});
