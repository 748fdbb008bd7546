import type { Page } from '@playwright/test';
import { goOffline, goOnline } from '../support/device';
import { expect } from '../support/fixtures';
import {
  chooseFile,
  linkPracticeSoftware,
  PATIENTS_FILE_PATH,
  removeExportDelay,
} from '../support/practiceSoftware';
import { pressButton } from '../support/pressButton';
import { failRequests, holdRequests } from '../support/requests';
import { test } from '../support/screenshots';
import { captureRequestStates } from './steps';

async function openSettingsRow(page: Page, tabName: string, rowName: string): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).click();
}

test('practice key', async ({ practice, openScreen, capture, strings }) => {
  const { common, connector } = strings;
  const page = await openScreen(practice.coordinator);
  const open = (): Promise<void> => openSettingsRow(page, common.tabs.settings, connector.title);
  await captureRequestStates(page, 'connector', { strings, capture, open, path: '/connector' });
  await expect(page.getByText(connector.modes.none.title)).toBeVisible();
  await capture(page, 'connector-not-linked');

  await page.getByRole('button', { name: connector.key.create }).click();
  await expect(page.getByText(/^trn_/)).toBeVisible();
  await capture(page, 'connector-new-key');
});

test('exports', async ({ seededPractice, openScreen, capture, strings: { common, connector } }) => {
  const software = await linkPracticeSoftware(seededPractice);
  await removeExportDelay(seededPractice);
  const [takenBundle, refusedBundle] = await software.fetchExports();
  await software.confirmExport(takenBundle!);
  await software.refuseExport(refusedBundle!);
  const page = await openScreen(seededPractice.coordinator);
  await openSettingsRow(page, common.tabs.settings, connector.title);
  await expect(page.getByText(connector.failures.title)).toBeVisible();
  await capture(page, 'connector-exports');

  await pressButton(page, connector.key.revoke.label);
  await capture(page, 'connector-revoke-key');
});

test('import', async ({ practice, openScreen, capture, strings: { common, connector } }) => {
  const page = await openScreen(practice.coordinator);
  await openSettingsRow(page, common.tabs.settings, connector.title);
  await page.getByRole('button', { name: connector.import.title }).click();
  await capture(page, 'import-start');

  const buffer = Buffer.from('Nom;Prénom\nRoux;Marcel');
  await chooseFile(page, connector.import.pick, {
    name: 'liste.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(page.getByText(connector.import.refused)).toBeVisible();
  await capture(page, 'import-refused');

  const releaseRequests = await holdRequests(page, '/connector/imports');
  await chooseFile(page, connector.import.pickAnother, PATIENTS_FILE_PATH);
  await expect(page.getByText(connector.import.reading)).toBeVisible();
  await capture(page, 'import-loading');
  await goOffline(page);
  await expect(page.getByText(connector.import.notSent)).toBeVisible();
  await capture(page, 'import-offline');

  await releaseRequests();
  await goOnline(page);
  await pressButton(page, common.retry);
  await expect(page.getByText(connector.import.preview.message)).toBeVisible();
  await capture(page, 'import-preview');

  const confirmLabel = connector.import.confirm_other.replace('{{count}}', '3');
  await page.getByRole('button', { name: confirmLabel }).click();
  await expect(page.getByText(connector.import.result.message)).toBeVisible();
  await capture(page, 'import-complete');
});

test('billing', async ({ practice, openScreen, capture, strings: { common, connector } }) => {
  const page = await openScreen(practice.coordinator);
  await openSettingsRow(page, common.tabs.settings, connector.billing.title);
  await capture(page, 'billing');

  await failRequests(page, '/connector/billing');
  await pressButton(page, connector.billing.share);
  await page.getByRole('status').or(page.getByRole('alert')).waitFor();
  await capture(page, 'billing-error');

  await goOffline(page);
  await expect(page.getByText(connector.billing.offline)).toBeVisible();
  await capture(page, 'billing-offline');
});
