import type { Page } from '@playwright/test';
import { addCivilDays } from '../../src/domain/civilDates';
import { fillField } from '../support/accounts';
import { goOffline, waitUntilSynced } from '../support/device';
import { expect } from '../support/fixtures';
import { createPatient, createRecords, type TestPractice } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { captureReadStates, dismissToast } from './steps';

/** Odette has insulin that ends in 5 days and whose dose was changed. Two others have no care. */
async function createPatients(practice: TestPractice): Promise<void> {
  const { coordinator, today } = practice;
  const patientId = await createPatient(practice, {
    phone: '+33612345678',
    accessInfo: 'Code 2580B, 2e étage',
    alerts: 'Allergie à l’iode',
    contacts: [
      { role: 'relative', name: 'Claire Marchand', phone: '+33698765432' },
      { role: 'doctor', name: 'Dr Morel', phone: '+33240123456' },
    ],
  });
  await createPatient(practice, {
    firstName: 'Henri',
    lastName: 'Lefèvre',
    birthDate: '1938-05-02',
    pauseStartDate: today,
  });
  await createPatient(practice, {
    firstName: 'Marie-Bernadette',
    lastName: 'de La Rochefoucauld-Montbel',
    birthDate: '1951-11-23',
  });
  const careItems = ['Injection d’insuline', 'Glycémie capillaire'];
  const item = { patientId, actCode: 'AMI 1', frequency: 'Matin et soir', startDate: today };
  const carePlanItemIds = await createRecords(coordinator, 'carePlanItem', [
    {
      ...item,
      label: careItems[0],
      instructions: '14 UI, dans l’abdomen.',
      instructionsChangedAt: new Date().toISOString(),
      endDate: addCivilDays(today, 5),
    },
    { ...item, label: careItems[1], instructions: 'Avant le repas, main gauche.' },
  ]);
  await createRecords(coordinator, 'visitSeries', [
    {
      patientId,
      practitionerId: coordinator.practitionerId,
      careItems,
      carePlanItemIds,
      times: ['09:00', '12:00'],
      durationMin: 15,
      intervalDays: 1,
      startDate: today,
      endDate: addCivilDays(today, 5),
    },
  ]);
  await createRecords(practice.practitioners[0], 'note', [
    {
      patientId,
      text: 'A bien mangé. Sa fille passe vendredi.',
      createdAt: new Date().toISOString(),
    },
  ]);
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

test('patient list and record', async ({ practice, openScreen, capture, closeDetail, strings }) => {
  const { common, patients, patientForm, series } = strings;
  await createPatients(practice);
  const page = await openScreen(practice.coordinator);
  await captureReadStates(page, 'patients', {
    strings,
    capture,
    open: () => openTab(page, common.tabs.patients),
  });
  await expect(page.getByTestId('patient-row')).toHaveCount(3);
  await waitUntilSynced(page);
  await capture(page, 'patients');

  await captureReadStates(page, 'patient', {
    strings,
    capture,
    open: () => page.getByTestId('patient-row').first().click(),
  });
  await closeDetail(page);

  await openTab(page, patients.filters.toRenew);
  await capture(page, 'patients-to-renew');
  await page.getByTestId('patient-row').click();
  await expect(page.getByText(strings.carePlan.renewalTitle)).toBeVisible();
  await capture(page, 'patient-care');
  await page.getByText('Dr Morel').scrollIntoViewIfNeeded();
  await capture(page, 'patient-contacts');
  for (const section of ['notes', 'files', 'visits'] as const) {
    await openTab(page, patients.detail.sections[section]);
    await capture(page, `patient-${section}`);
  }

  await pressButton(page, common.moreActions);
  await page.getByRole('button', { name: patients.pause.action }).click();
  await page.getByRole('radio', { name: series.dayCount.replace('{{count}}', '7') }).click();
  await capture(page, 'patient-pause');
  await pressButton(page, patients.pause.action);
  await dismissToast(page, patients.pause.title);
  await page.getByRole('button', { name: patients.pause.resume }).scrollIntoViewIfNeeded();
  await capture(page, 'patient-paused');

  await pressButton(page, common.moreActions);
  await capture(page, 'patient-menu');
  await pressButton(page, patients.archive.action);
  await capture(page, 'patient-archive');
  await pressButton(page, patients.archive.action);
  await dismissToast(page, patients.archive.done);
  await capture(page, 'patient-archived');

  await closeDetail(page);
  await openTab(page, patients.filters.archived);
  await capture(page, 'patients-archived');
  await page.getByRole('searchbox', { name: patientForm.searchByName }).fill('Dupont');
  await capture(page, 'patients-no-match');
});

test('patient, care and series forms', async ({ practice, openScreen, capture, strings }) => {
  const { carePlan, common, patients, series } = strings;
  await createPatients(practice);
  const page = await openScreen(practice.coordinator);
  await capture(page, 'round-care-marks');
  await openTab(page, common.tabs.patients);
  await page.getByTestId('patient-row').last().click();

  await pressButton(page, patients.form.editTitle);
  await page.getByLabel(patients.contacts.name, { exact: true }).first().scrollIntoViewIfNeeded();
  await capture(page, 'patient-edit');
  await pressButton(page, common.back);

  await pressButton(page, carePlan.renew);
  await capture(page, 'care-edit');
  await page.getByRole('radio', { name: series.dayCount.replace('{{count}}', '30') }).click();
  await page.getByRole('button', { name: carePlan.delete }).scrollIntoViewIfNeeded();
  await capture(page, 'care-renew');
  await pressButton(page, common.back);
  await capture(page, 'discard-input');
  await pressButton(page, common.discard.confirm);

  await pressButton(page, carePlan.add);
  await capture(page, 'care-new');
  await pressButton(page, common.back);

  await page.getByRole('button', { name: series.frequencies.daily }).click();
  await capture(page, 'series-edit');
  await page.getByRole('radio', { name: series.frequencies.weekdays }).click();
  await page.getByRole('button', { name: series.stop }).scrollIntoViewIfNeeded();
  await capture(page, 'series-edit-end');
});

test('new patient', async ({ practice, openScreen, capture, strings }) => {
  const { carePlan, common, patientForm, patients } = strings;
  await createPatient(practice);
  const page = await openScreen(practice.coordinator);
  await goOffline(page);
  await openTab(page, common.tabs.patients);
  await pressButton(page, patientForm.newPatient);
  await capture(page, 'patient-new');

  await fillField(page, patientForm.lastName, 'Marchand');
  await fillField(page, patientForm.birthDate, '09031942');
  await pressButton(page, patientForm.savePatient);
  await capture(page, 'patient-new-invalid');

  await fillField(page, patientForm.lastName, 'de La Rochefoucauld-Montbel');
  await fillField(page, patientForm.firstName, 'Marie-Bernadette');
  await fillField(
    page,
    patientForm.address,
    'Résidence des Glycines, bâtiment C, 128 boulevard des Anglais, 44100 Nantes',
  );
  await fillField(
    page,
    patients.form.alerts,
    'Allergie à la pénicilline et au latex. Sous anticoagulant. Chien dans la cour.',
  );
  await pressButton(page, patientForm.savePatient);
  await expect(page.getByText(carePlan.empty)).toBeAttached();
  await capture(page, 'patient-empty');

  await openTab(page, patients.detail.sections.visits);
  await pressButton(page, patients.visits.loadOlder);
  await page.getByText(strings.errors.network_error).scrollIntoViewIfNeeded();
  await capture(page, 'patient-visits-offline');

  await openTab(page, patients.detail.sections.care);
  await pressButton(page, common.add);
  await capture(page, 'patient-new-contact');
  await pressButton(page, common.back);
  await pressButton(page, carePlan.add);
  await pressButton(page, carePlan.suggestions.insulin);
  await pressButton(page, common.save);
  await expect(page.getByRole('button', { name: strings.series.addTime })).toBeAttached();
  await capture(page, 'series-new');
});

test('repeating visits in the round', async ({ practice, openScreen, capture, strings }) => {
  const { common, round, series, visit } = strings;
  await createPatients(practice);
  const page = await openScreen(practice.coordinator);
  await pressButton(page, round.reorder.start);
  await capture(page, 'round-keep-order');
  await pressButton(page, series.keepOrder);

  await page.getByTestId('visit-row').click();
  await pressButton(page, common.moreActions);
  await pressButton(page, visit.actions.changeTime);
  await page.getByRole('radio', { name: series.scope.following }).click();
  await capture(page, 'visit-change-following');
  await pressButton(page, common.save);

  await page.getByRole('heading', { name: 'Odette Marchand' }).last().click();
  await openTab(page, strings.patients.detail.sections.visits);
  await capture(page, 'patient-from-visit');
  await pressButton(page, round.newAppointment);
  await page.getByRole('switch', { name: series.repeat }).click();
  await page.getByRole('button', { name: series.addTime }).click();
  await capture(page, 'new-appointment-repeat');
});
