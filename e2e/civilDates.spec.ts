import { expect, test } from './support/fixtures';
import { createPatient, createVisits } from './support/practice';

test('a device west of UTC shifts neither a visit time nor a birth date', async ({
  practice,
  openDevice,
}) => {
  const patientId = await createPatient(practice, { birthDate: '1942-03-09' });
  await createVisits(practice, [{ patientId, time: '10:00' }]);

  const page = await openDevice(practice.coordinator, { timezoneId: 'America/Guadeloupe' });

  await expect(page.getByTestId('current-visit')).toContainText('10:00');
  await page.getByRole('tab', { name: 'Patients' }).click();
  await page.getByRole('button', { name: /Marchand.*\d+ years/i }).click();
  await expect(page.getByText('9 Mar 1942')).toBeVisible();
});
