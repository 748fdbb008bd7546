import { addCivilDays, DAY_MS } from '../../src/domain/civilDates';
import { goOffline, signIn } from '../support/device';
import { createPatient, createRecords, createVisits, pushChanges } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { failRequests, holdRequests } from '../support/requests';
import { test } from '../support/screenshots';
import { captureReadStates, chooseDate, dismissToast, startsWith } from './steps';

test('My Round', async ({ seededPractice, openScreen, capture, strings }) => {
  const { common, round, visit } = strings;
  const { coordinator, today } = seededPractice;
  const page = await openScreen(coordinator);
  await capture(page, 'round');

  await pressButton(page, round.reorder.start);
  await capture(page, 'round-reorder');
  await pressButton(page, round.reorder.finish);

  await goOffline(page);
  await pressButton(page, visit.actions.start);
  await page
    .getByRole('button', { name: visit.actions.complete, exact: true, disabled: false })
    .waitFor();
  await capture(page, 'round-started-offline');

  await pressButton(page, round.chooseDate);
  await capture(page, 'round-date-picker');
  await pressButton(page, common.close);

  await captureReadStates(page, 'round', {
    strings,
    capture,
    open: () => chooseDate(page, strings, addCivilDays(today, 1)),
  });
  await capture(page, 'round-other-day');
  await chooseDate(page, strings, addCivilDays(today, 100));
  await page.getByText(round.empty.title).waitFor();
  await capture(page, 'round-empty');
  await chooseDate(page, strings, addCivilDays(today, -100));
  await page.getByText(round.unavailable.title).waitFor();
  await capture(page, 'round-not-on-device');
});

test('My Round with failures and alerts', async ({ practice, openScreen, capture, strings }) => {
  const { round, syncPill, visit } = strings;
  const [nurse] = practice.practitioners;
  const { coordinator, today } = practice;
  const fields = { patientId: await createPatient(practice), practitionerId: nurse.practitionerId };
  const yesterday = addCivilDays(today, -1);
  const [visitId, unfinishedVisitId] = await createVisits(practice, [
    { ...fields, time: '08:15' },
    { ...fields, date: yesterday },
    { ...fields, date: yesterday, time: '18:00' },
  ]);
  const page = await openScreen();
  const restorePull = await holdRequests(page, '/sync');
  await signIn(page, nurse);
  await page.getByText(round.firstSync).waitFor();
  await capture(page, 'round-first-sync');

  await restorePull();
  await page.getByTestId('current-visit').waitFor();
  const start = {
    status: 'inProgress',
    startedAt: new Date(Date.now() - DAY_MS).toISOString(),
  } as const;
  await pushChanges(nurse, [
    { entity: 'visit', entityId: unfinishedVisitId!, op: 'update', changedFields: start },
  ]);
  await pushChanges(coordinator, [
    {
      entity: 'visit',
      entityId: visitId!,
      op: 'update',
      changedFields: { date: today, time: '08:45' },
    },
  ]);
  await page.getByText(round.changes.title).waitFor();
  await page.getByText(round.alerts.unfinishedTitle).waitFor();
  await capture(page, 'round-alerts');
  await pressButton(page, round.alerts.show);
  await capture(page, 'round-alerts-expanded');
  await pressButton(page, round.changes.acknowledge);

  await failRequests(page, '/sync/changes');
  await pressButton(page, visit.actions.start);
  await page.getByRole('button', { name: startsWith(syncPill.error) }).waitFor();
  await pressButton(page, visit.actions.complete);
  await dismissToast(page, /Odette Marchand/);
  await capture(page, 'round-finished-sync-error');

  await pressButton(page, new RegExp(round.missedVisits_one.replace('{{count}}', '1')));
  await page.getByText(round.summary.missed_one, { exact: true }).first().waitFor();
  await capture(page, 'round-past-day');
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
