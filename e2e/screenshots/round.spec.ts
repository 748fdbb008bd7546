import type { Page } from '@playwright/test';
import { addCivilDays } from '../../src/domain/civilDates';
import { goOffline, signIn } from '../support/device';
import { createPatient, createRecords, createVisits } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';

async function chooseDate(page: Page, labels: { chooseDate: string; done: string }, date: string) {
  await pressButton(page, labels.chooseDate);
  await page.getByTestId('date-time-picker').fill(date);
  await pressButton(page, labels.done);
}

test('My Round', async ({ seededPractice, openScreen, capture, strings }) => {
  const { common, round, visit } = strings;
  const dateLabels = { chooseDate: round.chooseDate, done: common.done };
  const page = await openScreen(seededPractice.coordinator);
  await capture(page, 'round');

  await pressButton(page, round.reorder.start);
  await capture(page, 'round-reorder');
  await pressButton(page, round.reorder.finish);

  await goOffline(page);
  await pressButton(page, visit.actions.start);
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'round-started-offline');

  await chooseDate(page, dateLabels, addCivilDays(seededPractice.today, 1));
  await capture(page, 'round-other-day');
  await chooseDate(page, dateLabels, addCivilDays(seededPractice.today, 60));
  await capture(page, 'round-empty');
  await chooseDate(page, dateLabels, addCivilDays(seededPractice.today, -100));
  await page.getByText(round.unavailable.title).waitFor();
  await capture(page, 'round-not-on-device');
});

test('My Round before and during a server failure', async ({
  practice,
  openScreen,
  capture,
  strings,
}) => {
  const { round, syncPill, visit } = strings;
  await createVisits(practice, [{ patientId: await createPatient(practice), time: '08:15' }]);
  const page = await openScreen();
  // A route without an answer keeps its request pending.
  await page.route(/\/sync\?/, () => {});
  await signIn(page, practice.coordinator);
  await page.getByText(round.firstSync).waitFor();
  await capture(page, 'round-first-sync');

  await page.unroute(/\/sync\?/);
  await page.route(/\/sync\/changes/, route => route.fulfill({ status: 503 }));
  await page.reload();
  await pressButton(page, visit.actions.start);
  await page.getByRole('button', { name: new RegExp(`^${syncPill.error}`) }).waitFor();
  await capture(page, 'round-sync-error');

  await page.route(/\/visits\b.*\?/, () => {});
  await chooseDate(
    page,
    { chooseDate: round.chooseDate, done: strings.common.done },
    addCivilDays(practice.today, -100),
  );
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'round-loading');
});

test('My Round with long text', async ({ practice, openScreen, capture, strings }) => {
  const patientId = await createPatient(practice, {
    firstName: 'Éléonore-Marie-Bernadette',
    lastName: 'de La Villemarqué-Kerouartz',
    address: 'Résidence des Hauts de Saint-Félix, bâtiment C, 148 boulevard Michelet, 44300 Nantes',
    accessInfo: 'Portail 2580B, puis la clé dans la boîte sous l’escalier, 4e étage sans ascenseur',
    alerts: 'Allergique à l’iode et au latex, sous anticoagulant, risque de chute',
  });
  const careItems = [
    'Pansement lourd et complexe d’ulcère avec pose de compression',
    'Préparation du pilulier hebdomadaire',
  ];
  await createVisits(
    practice,
    ['08:15', '09:00'].map(time => ({ patientId, time, careItems })),
  );
  await createRecords(practice.practitioners[0], 'note', [
    {
      patientId,
      createdAt: new Date().toISOString(),
      text: 'Surveiller la rougeur du mollet gauche et appeler le Dr Morel si elle s’étend. '.repeat(
        3,
      ),
      forNextVisit: true,
    },
  ]);
  const page = await openScreen(practice.coordinator);
  await capture(page, 'round-long-text');

  await page
    .getByTestId('current-visit')
    .getByRole('button', { name: strings.visit.actions.start })
    .click();
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'round-long-text-started');
});

test('Visit Detail', async ({ practice, openScreen, capture, strings, screenSize }) => {
  const { common, round, visit } = strings;
  const patientId = await createPatient(practice, {
    firstName: 'Marie-Bernadette',
    lastName: 'de La Villemarqué',
    phone: '+33261910001',
    accessInfo: 'Code 2580B, 2e étage',
    alerts: 'Allergique à l’iode',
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

  async function openMenuAction(label: string) {
    await pressButton(page, common.moreActions);
    await pressButton(page, label);
  }

  await pressButton(page, /Marie-Bernadette/);
  await capture(page, 'visit-planned');
  await pressButton(page, common.moreActions);
  await capture(page, 'visit-menu');
  await pressButton(page, visit.actions.changeTime);
  for (const [time, name] of [
    ['03:30', 'visit-time-error'],
    ['09:20', 'visit-time-overlap'],
  ] as const) {
    await pressButton(page, new RegExp(`^${visit.schedule.time}, `));
    await page.getByTestId('date-time-picker').fill(time);
    await pressButton(page, common.done);
    await capture(page, name);
  }
  await pressButton(page, common.close);

  await openMenuAction(visit.actions.changePractitioner);
  await page.getByRole('radio', { name: 'Léa Martin' }).click();
  await capture(page, 'visit-change-practitioner');
  await pressButton(page, common.close);

  await openMenuAction(visit.actions.cancel);
  await page.getByRole('radio', { name: visit.cancellation.reasons.absent }).click();
  await capture(page, 'visit-cancel');
  await pressButton(page, common.close);

  await pressButton(page, new RegExp(`^${visit.actions.addNote}`));
  await page.getByRole('textbox', { name: visit.notes.label }).fill('Glycémie à 1,12 g/L.');
  await capture(page, 'visit-add-note');
  await pressButton(page, common.close);
  await capture(page, 'visit-discard-note');
  await pressButton(page, common.discard.cancel);
  await pressButton(page, visit.notes.save);

  await pressButton(page, visit.actions.startVisit);
  await page.getByRole('checkbox', { name: careItems[1] }).last().click();
  await capture(page, 'visit-in-progress');
  await pressButton(page, visit.actions.completeVisit);
  await capture(page, 'visit-done');

  if (screenSize !== 'tablet') {
    await pressButton(page, common.back);
  }
  await chooseDate(
    page,
    { chooseDate: round.chooseDate, done: common.done },
    addCivilDays(practice.today, -1),
  );
  await pressButton(page, /Marcel Roux/);
  await capture(page, 'visit-missed');
  await pressButton(page, visit.actions.recordLateEntry);
  await capture(page, 'visit-late-entry');
});
