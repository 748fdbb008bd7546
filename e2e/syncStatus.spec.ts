import type { Page } from '@playwright/test';
import { goOffline, goOnline, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { pickDateTime } from './support/pickDateTime';
import { createPatient, createVisits, queryServer } from './support/practice';
import { pressButton } from './support/pressButton';

async function changeVisitTime(page: Page, time: string): Promise<void> {
  await page
    .getByRole('button', { name: /Odette Marchand/ })
    .first()
    .click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Change time');
  await pickDateTime(page, 'Time', time);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

test('a conflict between two devices is resolved from Sync Status', async ({
  practice,
  openDevice,
}) => {
  await createVisits(practice, [{ patientId: await createPatient(practice) }]);
  const phone = await openDevice(practice.coordinator);
  const tablet = await openDevice(practice.coordinator);
  await goOffline(phone);
  await changeVisitTime(phone, '10:30');
  await changeVisitTime(tablet, '09:15');
  await waitUntilSynced(tablet);

  await goOnline(phone);
  await pressButton(phone, 'Show');
  await pressButton(phone, 'Review');
  await expect(phone.getByText('Your other device also changed the time.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Keep 09:15' })).toBeVisible();
  await pressButton(phone, 'Use my time');

  await expect(phone.getByText('Nothing is waiting')).toBeVisible();
  await expect(tablet.getByTestId('current-visit')).toContainText('10:30');
});

test('a refused appointment is corrected and reaches the server with its note', async ({
  practice,
  openDevice,
}) => {
  const { practitionerId } = practice.coordinator;
  await createPatient(practice);
  const page = await openDevice(practice.coordinator);
  await goOffline(page);
  await pressButton(page, 'New appointment');
  await pressButton(page, /^Patient, /);
  await pressButton(page, /^Odette Marchand/);
  await pressButton(page, /^Practitioner, /);
  await page.getByRole('radio', { name: 'Karim Diallo' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bring the staple remover.');
  await pressButton(page, 'Add to round');
  await queryServer('UPDATE practitioners SET can_plan = false WHERE id = $1', [practitionerId]);

  await goOnline(page);
  await expect(page.getByRole('status')).toContainText('Planning right required');
  await pressButton(page, 'Review');
  await pressButton(page, 'Correct');
  await pressButton(page, /^Practitioner, /);
  await page.getByRole('radio', { name: 'Camille Durand (you)' }).click();
  await pressButton(page, 'Send again');

  const sql = `SELECT practitioner_id, text FROM visits JOIN notes ON visit_id = visits.id
               WHERE visits.practice_id = $1`;
  await expect
    .poll(() => queryServer(sql, [practice.id]))
    .toEqual([{ practitioner_id: practitionerId, text: 'Bring the staple remover.' }]);
});
