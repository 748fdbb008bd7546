import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { PracticeSoftware } from '../../dev/practiceSoftware/practiceSoftware';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import { getAccessToken, postJson, queryServer, type TestPractice } from './practice';

export const PATIENTS_FILE_PATH = join(ROOT_DIRECTORY, 'dev/practiceSoftware/samples/patients.csv');

export async function linkPracticeSoftware(practice: TestPractice): Promise<PracticeSoftware> {
  const accessToken = await getAccessToken(practice.coordinator);
  const { key } = await postJson<{ key: string }>('/connector/key', {}, accessToken);
  return new PracticeSoftware(process.env.API_URL!, key);
}

/** Makes the practice's items due at once, instead of after 30 minutes. */
export async function removeExportDelay(practice: TestPractice): Promise<void> {
  await queryServer('UPDATE practices SET export_delay_min = 0 WHERE id = $1', [practice.id]);
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(file);
}
