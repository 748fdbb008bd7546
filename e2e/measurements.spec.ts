import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createVisits } from './support/practice';

test('a colleague sees a glucose that was entered offline', async ({ practice, openDevice }) => {
  const [colleague] = practice.practitioners;
  const patientId = await createPatient(practice);
  await createVisits(practice, [
    { patientId },
    { patientId, practitionerId: colleague.practitionerId, time: '18:00' },
  ]);
  const page = await openDevice(practice.coordinator);
  const colleaguePage = await openDevice(colleague);
  await goOffline(page);

  await page
    .getByRole('button', { name: /Odette Marchand/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Blood glucose', exact: true }).click();
  for (const key of ['1', 'Decimal separator', '2', '5', 'Save']) {
    await page.getByRole('button', { name: key, exact: true }).click();
  }
  await expect(page.getByText('1.25 g/L', { exact: true })).toBeVisible();
  await goOnline(page);

  await colleaguePage
    .getByRole('button', { name: /Odette Marchand/ })
    .first()
    .click();
  await colleaguePage.getByRole('button', { name: 'Blood glucose', exact: true }).click();
  await expect(colleaguePage.getByText('Previous: 1.25 g/L')).toBeVisible({ timeout: 30_000 });
  await expect(colleaguePage.getByText(/^Today \d\d:\d\d · Camille Durand$/)).toBeVisible();
});
