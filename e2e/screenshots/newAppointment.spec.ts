import { expect } from '../support/fixtures';
import { pickDateTime } from '../support/pickDateTime';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { captureReadStates } from './steps';

test('new appointment', async ({ seededPractice, openScreen, capture, strings }) => {
  const { newAppointment, patientForm } = strings;
  const page = await openScreen(seededPractice.coordinator);
  const patientField = new RegExp(`^${patientForm.patient}, `);

  await pressButton(page, strings.round.newAppointment);
  await pickDateTime(page, newAppointment.time, '03:30');
  await pressButton(page, newAppointment.submit);
  await expect(page.getByText(strings.errors.time_out_of_range)).toBeVisible();
  await capture(page, 'new-appointment-errors');

  await captureReadStates(page, 'new-appointment-patient-search', {
    strings,
    capture,
    open: () => pressButton(page, patientField),
  });
  await expect(page.getByRole('dialog').getByText('Odette Marchand')).toBeAttached();
  await capture(page, 'new-appointment-patient-search');

  await page.getByRole('searchbox').fill('hoarau');
  await page.getByText(patientForm.createHint).waitFor();
  await capture(page, 'new-appointment-no-match');
  await pressButton(page, patientForm.newPatient);
  await page.getByLabel(patientForm.firstName, { exact: true }).fill('Marie');
  await page.getByLabel(patientForm.birthDate).fill('09031942');
  await page.getByLabel(patientForm.phone).fill('06 12');
  await pressButton(page, patientForm.savePatient);
  await capture(page, 'new-appointment-new-patient');

  await pressButton(page, strings.common.close);
  await pressButton(page, strings.common.discard.confirm);
  await pressButton(page, patientField);
  await page.getByRole('searchbox').fill('marchand');
  await pressButton(page, /^Odette Marchand/);
  await pickDateTime(page, newAppointment.time, '09:20');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('button', { name: patientField }).scrollIntoViewIfNeeded();
  await capture(page, 'new-appointment');

  await page.getByRole('textbox', { name: newAppointment.note }).scrollIntoViewIfNeeded();
  await capture(page, 'new-appointment-care');
});

test('new appointment without the planning right', async ({
  practice,
  openScreen,
  capture,
  strings,
}) => {
  const page = await openScreen(practice.practitioners[0]);
  await pressButton(page, strings.round.newAppointment);
  await page.getByText(strings.newAppointment.ownRoundOnly).waitFor();
  await capture(page, 'new-appointment-own-round');
});
