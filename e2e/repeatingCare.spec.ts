import type { Page } from '@playwright/test';
import { addCivilDays } from '../src/domain/civilDates';
import { goOffline, goOnline, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createRecords, queryServer } from './support/practice';
import { pressButton } from './support/pressButton';
import { getCell, listVisitIds, openCell } from './support/team';

async function openPatientVisits(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Patients' }).click();
  await page.getByTestId('patient-row').click();
  await page.getByRole('tab', { name: 'Visits' }).click();
}

async function expectUpcomingCount(page: Page, count: number): Promise<void> {
  await expect(page.getByText(`Upcoming · ${count}`, { exact: true })).toBeVisible({
    timeout: 30_000,
  });
}

async function countVisits(practiceId: string): Promise<object | undefined> {
  const [counts] = await queryServer(
    `SELECT count(*)::int AS "visitCount", count(DISTINCT (date, time))::int AS "slotCount",
       (count(*) FILTER (WHERE status = 'done'))::int AS "doneCount"
     FROM visits WHERE practice_id = $1 AND deleted_at IS NULL`,
    [practiceId],
  );
  return counts;
}

test('insulin twice a day for 30 days, planned offline, then paused and resumed', async ({
  practice,
  openDevice,
}) => {
  test.slow();
  const nurse = await openDevice(practice.practitioners[0]);
  const colleague = await openDevice(practice.practitioners[1]);

  await test.step('the nurse plans the care offline and sees the first week', async () => {
    await goOffline(nurse);
    await nurse.getByRole('tab', { name: 'Patients' }).click();
    await pressButton(nurse, 'New patient');
    await nurse.getByLabel('Last name').fill('Marchand');
    await nurse.getByLabel('First name').fill('Odette');
    await nurse.getByLabel('Date of birth').fill('09031942');
    await nurse.getByLabel('Address').fill('14 rue des Lilas, 44000 Nantes');
    await pressButton(nurse, 'Save patient');
    await pressButton(nurse, 'Add care');
    await pressButton(nurse, 'Insulin injection');
    await nurse.getByRole('radio', { name: '30 days' }).click();
    await pressButton(nurse, 'Save');
    await pressButton(nurse, 'Add a time');
    await pressButton(nurse, 'Plan visits');
    await nurse.getByRole('tab', { name: 'Visits' }).click();
    await expectUpcomingCount(nurse, 14);
  });

  await test.step('after reconnecting, a colleague sees 60 visits, each once', async () => {
    await goOnline(nurse);
    await expectUpcomingCount(nurse, 60);
    await openPatientVisits(colleague);
    await expectUpcomingCount(colleague, 60);
    expect(await countVisits(practice.id)).toMatchObject({ visitCount: 60, slotCount: 60 });
  });

  await test.step('the colleague pauses care for a week, offline', async () => {
    await goOffline(colleague);
    await pressButton(colleague, 'More actions');
    await colleague.getByRole('button', { name: /^Pause care/ }).click();
    await colleague.getByRole('radio', { name: '7 days' }).click();
    await pressButton(colleague, 'Pause care');
    await expectUpcomingCount(colleague, 46);
    await goOnline(colleague);
    await expectUpcomingCount(nurse, 46);
  });

  await test.step('the nurse resumes it, offline', async () => {
    await goOffline(nurse);
    await pressButton(nurse, 'Resume care');
    await expectUpcomingCount(nurse, 60);
    await goOnline(nurse);
    await expectUpcomingCount(colleague, 60);
    expect(await countVisits(practice.id)).toMatchObject({ visitCount: 60, slotCount: 60 });
  });
});

test('a repeating appointment done offline survives the archiving of its patient', async ({
  practice,
  openDevice,
}) => {
  test.slow();
  await createPatient(practice);
  const nurse = await openDevice(practice.practitioners[0]);
  const coordinator = await openDevice(practice.coordinator);
  await goOffline(nurse);
  await pressButton(nurse, 'New appointment');
  await nurse.getByRole('button', { name: /^Patient, / }).click();
  await nurse.getByRole('button', { name: /Odette Marchand/ }).click();
  await nurse.getByRole('switch', { name: /Repeat this visit/ }).click();
  await pressButton(nurse, 'Add to round');
  await pressButton(nurse, 'Start');
  await pressButton(nurse, 'Complete');

  await openPatientVisits(coordinator);
  await pressButton(coordinator, 'More actions');
  await pressButton(coordinator, 'End care and archive');
  await pressButton(coordinator, 'End care and archive');
  await pressButton(coordinator, 'Back');
  await waitUntilSynced(coordinator);
  await goOnline(nurse);
  await waitUntilSynced(nurse);

  expect(await countVisits(practice.id)).toMatchObject({ visitCount: 1, doneCount: 1 });
});

test('undoing "This and following" offline keeps an earlier hand-over', async ({
  practice,
  openDevice,
}) => {
  const { coordinator, today } = practice;
  const [lea] = practice.practitioners;
  await createRecords(coordinator, 'visitSeries', [
    {
      patientId: await createPatient(practice),
      practitionerId: coordinator.practitionerId,
      careItems: ['Dressing'],
      times: ['10:00'],
      durationMin: 15,
      intervalDays: 1,
      startDate: today,
      endDate: addCivilDays(today, 2),
    },
  ]);
  const [firstId, handedOverId, lastId] = await listVisitIds(coordinator);
  const page = await openDevice(coordinator);
  await goOffline(page);
  await openCell(page, 'Camille (you), tomorrow');
  await pressButton(page, 'Hand over');
  await pressButton(page, /Léa Martin/);
  await getCell(page, 'Camille (you), today').click();
  await page.getByTestId('visit-row').last().click();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Change practitioner');
  await page.getByRole('radio', { name: 'This and following' }).click();
  await page.getByRole('radio', { name: 'Léa Martin' }).click();
  await pressButton(page, 'Assign visit');
  await expect(page.getByText('Repeating visits updated')).toBeVisible();
  await pressButton(page, 'Undo');
  await pressButton(page, 'Back');
  await goOnline(page);
  await waitUntilSynced(page);

  expect(await listVisitIds(coordinator)).toEqual([firstId, lastId]);
  expect(await listVisitIds(lea)).toEqual([handedOverId]);
});
