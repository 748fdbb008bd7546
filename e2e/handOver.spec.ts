import { addCivilDays } from '../src/domain/civilDates';
import { goOffline, goOnline, restartApp, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createVisits, queryServer } from './support/practice';
import { pressButton } from './support/pressButton';
import {
  completeNextVisit,
  createDay,
  getCell,
  listVisitIds,
  openCell,
  openTab,
} from './support/team';

test('a 40-visit day is handed over offline, then shown as sent and as received', async ({
  practice,
  openDevice,
}) => {
  const [lea, karim] = practice.practitioners;
  const visitIds = await createDay(practice, lea, 40);
  const karimPage = await openDevice(karim);
  const page = await openDevice(practice.coordinator);
  const card = page.getByTestId('hand-over');
  await Promise.all([goOffline(page), goOffline(karimPage)]);

  await openCell(page, 'Léa, today, 40 visits');
  await pressButton(page, 'Hand over');
  await pressButton(page, /Karim Diallo/);
  await expect(card).toContainText(/40 visits to Karim.*Waiting to send/);
  await restartApp(page);
  await openTab(page, 'Team');
  await goOnline(page);
  await expect(card).toContainText(/Sent, not received yet.*Last sync/, { timeout: 30_000 });
  await goOnline(karimPage);

  await expect(card.getByText('Received', { exact: true })).toBeVisible({ timeout: 30_000 });
  await expect(karimPage.getByTestId('round-changes')).toContainText('40 visits added');
  expect(await listVisitIds(karim)).toEqual(visitIds);
  await pressButton(karimPage, 'Got it');
  await expect(karimPage.getByTestId('round-changes')).toBeHidden();
});

test('several days, and then a selection, are handed over', async ({ practice, openDevice }) => {
  const [lea, karim] = practice.practitioners;
  const patientId = await createPatient(practice);
  const visitIds = await createVisits(
    practice,
    [0, 1, 2, 2].map((dayOffset, index) => ({
      patientId,
      date: addCivilDays(practice.today, dayOffset),
      time: `1${index}:00`,
    })),
  );
  const page = await openDevice(practice.coordinator);
  await openTab(page, 'Team');

  await pressButton(page, 'Hand over');
  await page.getByRole('radio', { name: 'Several days' }).click();
  await page.getByRole('checkbox', { name: 'Tomorrow · 1' }).click();
  await pressButton(page, /Karim Diallo/);
  await getCell(page, 'Camille (you)').nth(2).click();
  await pressButton(page, 'Hand over');
  await page.getByRole('radio', { name: 'Choose visits' }).click();
  await page.getByRole('checkbox', { name: /13:00/ }).click();
  await pressButton(page, 'Continue with 1 visit');
  await pressButton(page, /Léa Martin/);

  await expect.poll(() => listVisitIds(karim)).toEqual(visitIds.slice(0, 2));
  await expect.poll(() => listVisitIds(lea)).toEqual(visitIds.slice(3));
});

test('two nurses complete one visit offline: both records survive and both are warned', async ({
  practice,
  openDevice,
}) => {
  const [lea] = practice.practitioners;
  await createDay(practice, lea, 1);
  const leaPage = await openDevice(lea);
  const page = await openDevice(practice.coordinator);
  await Promise.all([goOffline(leaPage), goOffline(page)]);
  await openCell(page, 'Léa, today');
  await pressButton(page, 'Hand over');
  await pressButton(page, /Camille Durand/);
  await openTab(page, 'Round');

  await completeNextVisit(page);
  await completeNextVisit(leaPage);
  await goOnline(page);
  await waitUntilSynced(page);
  await goOnline(leaPage);

  await expect(leaPage.getByText('Possible double care')).toBeVisible();
  await expect(page.getByText('Possible double care')).toBeVisible();
  const doneVisits = await queryServer(
    "SELECT practitioner_id FROM visits WHERE practice_id = $1 AND status = 'done'",
    [practice.id],
  );
  expect(doneVisits.map(visit => visit.practitioner_id).sort()).toEqual(
    [lea.practitionerId, practice.coordinator.practitionerId].sort(),
  );
});
