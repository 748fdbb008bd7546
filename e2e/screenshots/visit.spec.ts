import { addCivilDays } from '../../src/domain/civilDates';
import { pickDateTime } from '../support/pickDateTime';
import { createPatient, createRecords, createVisits, pushChanges } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';
import {
  captureReadStates,
  chooseDate,
  chooseMenuAction,
  closeVisit,
  dismissToast,
  openVisit,
  startsWith,
} from './steps';

test('Visit Detail', async ({ practice, openScreen, capture, strings }) => {
  const { common, visit } = strings;
  const patientId = await createPatient(practice, {
    firstName: 'Marie-Bernadette',
    lastName: 'de La Villemarqué',
    phone: '+33261910001',
    accessInfo: 'Code 2580B, 2e étage',
    alerts: 'Allergique à l’iode',
    contacts: [{ name: 'Dr Morel', role: 'doctor', phone: '+33261910002' }],
  });
  const otherPatientId = await createPatient(practice, { firstName: 'Marcel', lastName: 'Roux' });
  const careItems = ['Glycémie capillaire', 'Injection d’insuline'];
  const carePlanItemIds = await createRecords(
    practice.coordinator,
    'carePlanItem',
    careItems.map(label => ({
      patientId,
      label,
      actCode: 'AMI 1',
      instructions: 'Avant le repas, selon le protocole.',
      startDate: practice.today,
    })),
  );
  await createVisits(practice, [
    { patientId, time: '08:15', careItems, carePlanItemIds, origin: 'unplanned' },
    { patientId: otherPatientId, time: '09:15', durationMin: 30 },
    { patientId: otherPatientId, date: addCivilDays(practice.today, -1) },
  ]);
  const createdAt = new Date().toISOString();
  await createRecords(practice.practitioners[0], 'note', [
    { patientId, createdAt, text: 'A bien mangé. Sa fille passe vendredi.' },
    {
      patientId,
      createdAt,
      text: 'Pas d’insuline sous 0,90 g/L : appeler le Dr Morel.',
      forNextVisit: true,
    },
  ]);
  const page = await openScreen(practice.coordinator);

  await openVisit(page, 'Marie-Bernadette');
  await page.getByTestId('highlighted-note').waitFor();
  await capture(page, 'visit-planned');
  await pressButton(page, visit.actions.call);
  await capture(page, 'visit-call');
  await pressButton(page, common.close);

  await pressButton(page, common.moreActions);
  await capture(page, 'visit-menu');
  await pressButton(page, visit.actions.changeTime);
  await pickDateTime(page, visit.schedule.time, '03:30');
  await capture(page, 'visit-time-error');
  await pickDateTime(page, visit.schedule.time, '09:20');
  await capture(page, 'visit-time-overlap');
  await pressButton(page, common.close);

  await chooseMenuAction(page, strings, visit.actions.changePractitioner);
  await page.getByRole('radio', { name: 'Léa Martin' }).click();
  await capture(page, 'visit-change-practitioner');
  await pressButton(page, common.close);

  await pressButton(page, startsWith(visit.actions.addNote));
  await page.getByRole('textbox', { name: visit.notes.label }).fill('Glycémie à 1,12 g/L.');
  await capture(page, 'visit-add-note');
  await pressButton(page, common.close);
  await capture(page, 'visit-discard-note');
  await pressButton(page, common.discard.cancel);
  await pressButton(page, visit.notes.save);
  await dismissToast(page, visit.notes.saved);

  await pressButton(page, visit.actions.startVisit);
  await page.getByRole('checkbox', { name: careItems[1] }).last().click();
  await capture(page, 'visit-in-progress');
  await pressButton(page, visit.actions.completeVisit);
  await dismissToast(page, /Marie-Bernadette/);
  await closeVisit(page, strings);
  await pressButton(page, strings.round.finishedVisits_one.replace('{{count}}', '1'));
  await openVisit(page, 'Marie-Bernadette');
  await page.getByRole('button', { name: visit.actions.reopenVisit }).waitFor();
  await capture(page, 'visit-done');

  await closeVisit(page, strings);
  await openVisit(page, 'Marcel Roux');
  await chooseMenuAction(page, strings, visit.actions.cancel);
  await page.getByRole('radio', { name: visit.cancellation.reasons.absent }).click();
  await capture(page, 'visit-cancel');
  await pressButton(page, visit.actions.cancel);
  await dismissToast(page, visit.toasts.cancelled);
  await closeVisit(page, strings);
  await openVisit(page, 'Marcel Roux');
  await capture(page, 'visit-cancelled');

  await closeVisit(page, strings);
  await chooseDate(page, strings, addCivilDays(practice.today, -1));
  await page.getByTestId('visit-row').getByText(common.status.missed).waitFor();
  await captureReadStates(page, 'visit', {
    strings,
    capture,
    open: () => openVisit(page, 'Marcel Roux'),
  });
  await capture(page, 'visit-missed');
  await pressButton(page, visit.actions.recordLateEntry);
  await capture(page, 'visit-late-entry');
});

test('a colleague’s visit, without the planning right', async ({
  practice,
  openScreen,
  capture,
  strings,
}) => {
  const { common, visit } = strings;
  const [visitId] = await createVisits(practice, [
    { patientId: await createPatient(practice), careItems: ['Pansement'] },
  ]);
  const page = await openScreen(practice.practitioners[0]);
  await openTab(page, common.tabs.team);
  await page
    .getByRole('radio', { name: /^Camille/ })
    .first()
    .click();
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, common.moreActions);
  await page.getByText(strings.errors.planning_right_required).first().waitFor();
  await capture(page, 'visit-menu-refused');
  await pressButton(page, common.close);

  await pushChanges(practice.coordinator, [
    { entity: 'visit', entityId: visitId!, op: 'delete', changedFields: {} },
  ]);
  await page.getByText(visit.removed.title).waitFor();
  await capture(page, 'visit-removed');
});
