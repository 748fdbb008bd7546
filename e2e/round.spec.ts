import type { Page } from '@playwright/test';
import { dragByTouch, goOffline, goOnline, restartApp, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createVisits, queryServer, type TestPractice } from './support/practice';
import { pressButton } from './support/pressButton';

const FIRST_NAMES = ['Odette', 'Henri', 'Paul', 'Simone'];

/** Creates the coordinator's visits at 09:00, 10:00, 11:00 and 12:00. */
async function createRound(practice: TestPractice) {
  const patientIds = await Promise.all(
    FIRST_NAMES.map(firstName => createPatient(practice, { firstName })),
  );
  return createVisits(
    practice,
    patientIds.map((patientId, index) => ({ patientId, time: `${9 + index}:00`.padStart(5, '0') })),
  );
}

async function addNote(page: Page, text: string, { forNextVisit = false } = {}) {
  await pressButton(page, /^Add note/);
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  if (forNextVisit) {
    await page.getByRole('checkbox', { name: 'For the next visit' }).click();
  }
  await pressButton(page, 'Save note');
  await expect(page.getByText('Note saved')).toBeVisible();
}

test('acceptance 3: Start then Complete marks the visit done and sets completedAt', async ({
  practice,
  openDevice,
}) => {
  const [visitId] = await createVisits(practice, [{ patientId: await createPatient(practice) }]);
  const page = await openDevice(practice.coordinator);

  await pressButton(page, /Odette Marchand/);
  await pressButton(page, 'Start visit');
  await pressButton(page, 'Complete visit');

  await expect(page.getByText('Done', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect
    .poll(() => queryServer('SELECT status, completed_at FROM visits WHERE id = $1', [visitId]))
    .toEqual([{ status: 'done', completed_at: expect.any(Date) }]);
});

test('acceptance 8: a time of 03:30 is rejected with the time range', async ({
  practice,
  openDevice,
}) => {
  await createVisits(practice, [{ patientId: await createPatient(practice) }]);
  const page = await openDevice(practice.coordinator);

  await pressButton(page, /Odette Marchand/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Change time');
  await pressButton(page, 'Time, 10:00');
  await page.getByTestId('date-time-picker').fill('03:30');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(page.getByText('Choose a time between 05:00 and 23:00.')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: /· 10:00$/ })).toBeVisible();
});

test('acceptance 10: the next practitioner sees a note for the next visit highlighted', async ({
  practice,
  openDevice,
}) => {
  const [colleague] = practice.practitioners;
  const patientId = await createPatient(practice);
  await createVisits(practice, [
    { patientId },
    { patientId, practitionerId: colleague.practitionerId, time: '18:00' },
  ]);
  const page = await openDevice(practice.coordinator);
  const colleaguePage = await openDevice(colleague);

  await pressButton(page, /Odette Marchand/);
  await addNote(page, 'Hold insulin under 0.90 g/L.', { forNextVisit: true });
  await pressButton(colleaguePage, /Odette Marchand/);

  await expect(colleaguePage.getByTestId('highlighted-note')).toContainText(
    /For this visit · Camille.*Hold insulin under 0.90 g\/L\./,
  );
});

test('on a small phone, Complete stays clear of the toast after a note', async ({
  practice,
  openDevice,
}) => {
  await createRound(practice);
  await createVisits(practice, [{ patientId: await createPatient(practice), time: '18:00' }]);
  const page = await openDevice(practice.coordinator, { viewport: { width: 360, height: 640 } });
  const completeButton = page.getByRole('button', { name: 'Complete', exact: true });
  await pressButton(page, 'Start');

  await addNote(page, 'Check the left heel.', { forNextVisit: true });

  await expect(page.getByTestId('current-visit')).toContainText('Check the left heel.');
  const toastBox = (await page.getByRole('status').boundingBox())!;
  await expect
    .poll(async () => {
      const { y, height } = (await completeButton.boundingBox())!;
      return y + height;
    })
    .toBeLessThan(toastBox.y);
});

test('dragging a visit changes the order of the round and no time', async ({
  practice,
  openDevice,
}) => {
  const [first, second, third, fourth] = await createRound(practice);
  const page = await openDevice(practice.coordinator);
  const rows = page.getByTestId('visit-row');

  await dragByTouch(rows.filter({ hasText: 'Simone' }), rows.filter({ hasText: 'Henri' }));

  await expect(rows).toHaveText([/12:00.*Simone/, /10:00.*Henri/, /11:00.*Paul/]);
  await expect
    .poll(() =>
      queryServer('SELECT id FROM visits WHERE practice_id = $1 ORDER BY "order"', [practice.id]),
    )
    .toEqual([first, fourth, second, third].map(id => ({ id })));
});

test('offline work survives a restart and reaches the server exactly once', async ({
  practice,
  openDevice,
}) => {
  const visitIds = await createRound(practice);
  const page = await openDevice(practice.coordinator);

  await goOffline(page);
  for (const time of ['09:00', '10:00', '11:00']) {
    await expect(page.getByText(`Next · ${time}`)).toBeVisible();
    await pressButton(page, 'Start');
    await pressButton(page, 'Complete');
  }
  await pressButton(page, /Simone Marchand/);
  await addNote(page, 'Daughter visits on Friday.');
  await restartApp(page);
  await expect(
    page.getByRole('button', { name: /^Offline since \d\d:\d\d · 7\spending$/ }),
  ).toBeVisible();
  await expect(page.getByText('3 finished visits')).toBeVisible();
  await goOnline(page);
  await waitUntilSynced(page);

  const visits = await queryServer(
    'SELECT status FROM visits WHERE practice_id = $1 ORDER BY time',
    [practice.id],
  );
  expect(visits.map(visit => visit.status)).toEqual(['done', 'done', 'done', 'planned']);
  expect(await queryServer('SELECT text FROM notes WHERE practice_id = $1', [practice.id])).toEqual(
    [{ text: 'Daughter visits on Friday.' }],
  );
  const writes = await queryServer(
    `SELECT new_values->>'status' AS status, count(*)::int FROM change_log
     WHERE entity_id = ANY($1) AND op = 'update' GROUP BY 1 ORDER BY 1`,
    [visitIds],
  );
  expect(writes).toEqual([
    { status: 'done', count: 3 },
    { status: 'inProgress', count: 3 },
  ]);
});

test('two nurses who complete one visit offline are both warned of double care', async ({
  practice,
  openDevice,
}) => {
  const [nurse] = practice.practitioners;
  const patientId = await createPatient(practice);
  await createVisits(practice, [{ patientId }]);
  const coordinatorPage = await openDevice(practice.coordinator);
  await goOffline(coordinatorPage);
  const planningPage = await openDevice(practice.coordinator);
  await pressButton(planningPage, /Odette Marchand/);
  await pressButton(planningPage, 'More actions');
  await pressButton(planningPage, 'Change practitioner');
  await planningPage.getByRole('radio', { name: 'Léa Martin' }).click();
  await pressButton(planningPage, 'Assign visit');
  const nursePage = await openDevice(nurse);
  await expect(nursePage.getByText('Next · 10:00')).toBeVisible();
  await goOffline(nursePage);

  for (const page of [nursePage, coordinatorPage]) {
    await pressButton(page, 'Start');
    await pressButton(page, 'Complete');
    await expect(page.getByText('Completed: Odette Marchand')).toBeVisible();
    await goOnline(page);
    await waitUntilSynced(page);
  }

  await expect(nursePage.getByText('Possible double care')).toBeVisible();
  await expect(coordinatorPage.getByText('Possible double care')).toBeVisible();
  expect(await queryServer('SELECT status FROM visits WHERE patient_id = $1', [patientId])).toEqual(
    [{ status: 'done' }, { status: 'done' }],
  );
});
