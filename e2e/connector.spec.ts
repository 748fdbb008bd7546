import type { Page } from '@playwright/test';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createVisits, queryServer, type TestPractice } from './support/practice';
import {
  chooseFile,
  linkPracticeSoftware,
  PATIENTS_FILE_PATH,
  removeExportDelay,
} from './support/practiceSoftware';

async function createVisit(practice: TestPractice): Promise<void> {
  await createVisits(practice, [{ patientId: await createPatient(practice) }]);
}

async function openVisit(page: Page, patientName: RegExp = /Odette Marchand/): Promise<void> {
  await page.getByRole('button', { name: patientName }).first().click();
}

async function addNote(page: Page, practice: TestPractice, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Add note' }).last().click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect.poll(() => listServerNotes(practice)).toContain(text);
}

async function deleteNote(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete note' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}

async function listServerNotes(practice: TestPractice): Promise<string[]> {
  const sql = 'SELECT text FROM notes WHERE practice_id = $1 AND deleted_at IS NULL';
  return (await queryServer<{ text: string }>(sql, [practice.id])).map(note => note.text);
}

test('acceptance 11: a note can be deleted before export, and not after', async ({
  practice,
  openDevice,
}) => {
  await createVisit(practice);
  const software = await linkPracticeSoftware(practice);
  const page = await openDevice(practice.coordinator);
  await openVisit(page);

  await addNote(page, practice, 'Wrong patient.');
  await deleteNote(page);
  await expect(page.getByText('Wrong patient.')).toHaveCount(0);

  await addNote(page, practice, 'Wound is healing.');
  expect(await software.fetchExports()).toEqual([]);
  await removeExportDelay(practice);
  const bundles = await software.fetchExports();
  expect(bundles.map(bundle => bundle.entry[0].resource.status)).toEqual(['current']);
  await expect(page.getByRole('button', { name: 'Delete note' })).toBeEnabled();

  await software.confirmExport(bundles[0]!);
  await expect(page.getByRole('button', { name: 'Delete note' })).toBeDisabled();
});

test('a note deleted offline reappears if the software confirmed it meanwhile', async ({
  practice,
  openDevice,
}) => {
  await createVisit(practice);
  const software = await linkPracticeSoftware(practice);
  await removeExportDelay(practice);
  const page = await openDevice(practice.coordinator);
  await openVisit(page);
  await addNote(page, practice, 'Wound is healing.');
  await goOffline(page);
  await deleteNote(page);
  await expect(page.getByText('Wound is healing.')).toHaveCount(0);

  await software.confirmExport((await software.fetchExports())[0]!);
  await goOnline(page);

  await expect(page.getByText('Wound is healing.').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete note' })).toBeDisabled();
});

test('an imported visit is done on the phone and returns to the software', async ({
  practice,
  openDevice,
}) => {
  const software = await linkPracticeSoftware(practice);
  await removeExportDelay(practice);
  await software.importFile(
    'Dossier;Nom;Prénom;Né le;Date;Heure;Infirmière;Soins\n' +
      `7;Roux;Marcel;02/11/1938;${practice.today};8h30;DURAND Camille;Pansement`,
  );
  const page = await openDevice(practice.coordinator);
  await openVisit(page, /Marcel Roux/);

  await page.getByRole('button', { name: 'Start visit' }).click();
  await page.waitForTimeout(1500);
  await page.getByRole('button', { name: 'Complete visit' }).click();

  await expect
    .poll(async () => (await software.fetchExports())[0]?.entry[0].resource)
    .toMatchObject({
      resourceType: 'Encounter',
      subject: { identifier: { value: '7' } },
      type: [{ text: 'Pansement' }],
    });
});

test('a coordinator previews a file, then imports it', async ({ practice, openDevice }) => {
  const listPatients = (): Promise<object[]> =>
    queryServer('SELECT id FROM patients WHERE practice_id = $1', [practice.id]);
  const page = await openDevice(practice.coordinator);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Practice software/ }).click();
  await page.getByRole('button', { name: 'Import a file' }).click();

  await chooseFile(page, 'Choose a file', PATIENTS_FILE_PATH);
  await expect(page.getByText('write the year of “03/04/24” with 4 digits')).toBeVisible();
  expect(await listPatients()).toHaveLength(0);
  await page.getByRole('button', { name: 'Import 3 items' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('1 rejected')).toBeVisible();
  expect(await listPatients()).toHaveLength(3);
});

test('a nurse shares the spreadsheet of her acts', async ({ seededPractice, openDevice }) => {
  const page = await openDevice(seededPractice.coordinator);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Acts for billing/ }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the spreadsheet' }).click();

  expect((await download).suggestedFilename()).toMatch(/^acts_.*\.xlsx$/);
});
