import { waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { pickDateTime } from './support/pickDateTime';
import { queryServer } from './support/practice';

test('acceptance 2: an appointment for a new patient appears on My Round as unplanned', async ({
  practice,
  openDevice,
}) => {
  const page = await openDevice(practice.practitioners[0]);

  await page.getByRole('button', { name: 'New appointment' }).click();
  await page.getByRole('button', { name: /^Patient, / }).click();
  await page.getByRole('button', { name: 'New patient' }).click();
  await page.getByLabel('Last name').fill('Benali');
  await page.getByLabel('First name').fill('Aïcha');
  await page.getByLabel('Date of birth').pressSequentially('02111951');
  await page.getByLabel('Address').fill('8 rue Crébillon, 44000 Nantes');
  await page.getByLabel('Phone (optional)').fill('06 39 98 12 34');
  await page.getByRole('button', { name: 'Save patient' }).click();
  await pickDateTime(page, 'Time', '10:00');
  await page.getByRole('textbox', { name: 'Care' }).fill('Blood test');
  await page.getByRole('button', { name: 'Add to round' }).click();

  const visitCard = page.getByTestId('current-visit');
  for (const text of ['Aïcha Benali', '10:00', 'Blood test', 'Unplanned']) {
    await expect(visitCard).toContainText(text);
  }
  await waitUntilSynced(page);
  const rows = await queryServer(
    `SELECT origin, date::text, time, birth_date::text, phone
     FROM visits JOIN patients ON patients.id = patient_id AND patients.practice_id = $1
     WHERE visits.practice_id = $1`,
    [practice.id],
  );
  expect(rows).toEqual([
    {
      origin: 'unplanned',
      date: practice.today,
      time: '10:00',
      birth_date: '1951-11-02',
      phone: '+33639981234',
    },
  ]);
});
