import { dragByTouch, holdTouch, signIn, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createRecords, createVisits, type TestPractice } from './support/practice';
import { pressButton } from './support/pressButton';
import {
  completeNextVisit,
  createDay,
  getCell,
  listVisitIds,
  openCell,
  openTab,
} from './support/team';

const BADGE_TIMEOUT_MS = 30_000;

async function createVisitsToOnePatient(practice: TestPractice): Promise<void> {
  const patientId = await createPatient(practice);
  await createVisits(
    practice,
    practice.practitioners.map(({ practitionerId }) => ({ patientId, practitionerId })),
  );
}

test('acceptance 4: a colleague’s completed visit shows the badge within 30 seconds', async ({
  practice,
  openDevice,
}) => {
  await createVisitsToOnePatient(practice);
  const leaPage = await openDevice(practice.practitioners[0]);
  const karimPage = await openDevice(practice.practitioners[1]);

  await completeNextVisit(leaPage);

  await expect(karimPage.getByText(/^Visited by Léa, \d\d:\d\d$/)).toBeVisible({
    timeout: BADGE_TIMEOUT_MS,
  });
});

test('acceptance 4: the badge also appears within 30 seconds when the stream is blocked', async ({
  practice,
  openDevice,
}) => {
  await createVisitsToOnePatient(practice);
  const leaPage = await openDevice(practice.practitioners[0]);
  const karimPage = await openDevice();
  // The request is never answered, as behind a proxy that buffers the stream.
  await karimPage.route('**/events', () => {});
  const streamRequest = karimPage.waitForRequest('**/events', { timeout: 60_000 });
  await signIn(karimPage, practice.practitioners[1]);
  await waitUntilSynced(karimPage);
  await streamRequest;

  await completeNextVisit(leaPage);

  await expect(karimPage.getByText(/^Visited by Léa/)).toBeVisible({ timeout: BADGE_TIMEOUT_MS });
});

test('acceptance 5: a dragged visit leaves one round and appears on the other', async ({
  practice,
  openDevice,
}) => {
  const [lea, karim] = practice.practitioners;
  await createDay(practice, lea, 1);
  const leaPage = await openDevice(lea);
  const karimPage = await openDevice(karim);
  const page = await openDevice(practice.coordinator);
  await openCell(page, 'Léa, today');

  await dragByTouch(page.getByTestId('visit-row'), getCell(page, 'Karim, today'));

  await expect(karimPage.getByTestId('current-visit')).toContainText('Odette Marchand');
  await expect(karimPage.getByTestId('round-changes')).toContainText('added, from Léa');
  await expect(leaPage.getByText('No visits planned for this day.')).toBeVisible();
  await expect(leaPage.getByTestId('round-changes')).toContainText('now with Karim');
});

test('acceptance 6: a non-planner cannot move or hand over a colleague’s visit', async ({
  practice,
  openDevice,
}) => {
  const [lea, karim] = practice.practitioners;
  const visitIds = await createDay(practice, karim, 1);
  const page = await openDevice(lea);
  const refusal = page.getByText('Planning right required');
  await openCell(page, 'Karim, today');

  const touch = await holdTouch(page.getByTestId('visit-row'));
  await expect(refusal).toBeVisible();
  await touch.moveTo(getCell(page, 'Léa (you), today'));
  await touch.release();
  await expect(refusal).toBeHidden();
  await pressButton(page, 'Hand over');

  await expect(refusal).toBeVisible();
  await expect(getCell(page, 'Karim, today, 1 visit')).toBeVisible();
  expect(await listVisitIds(karim)).toEqual(visitIds);
});

test('a drag from the end of a long list reaches the grid, and Undo reverts it', async ({
  practice,
  openDevice,
}) => {
  await createDay(practice, practice.practitioners[0], 20);
  const page = await openDevice(practice.coordinator);
  await openCell(page, 'Léa, today');

  const touch = await holdTouch(page.getByTestId('visit-row').last());
  await expect(page.getByText('Today', { exact: true })).toBeInViewport({ ratio: 1 });
  await touch.moveTo(getCell(page, 'Karim, tomorrow'));
  await touch.release();
  await expect(getCell(page, 'Karim, tomorrow, 1 visit, 12:20')).toBeAttached();
  await pressButton(page, 'Undo');

  await expect(getCell(page, 'Léa, today, 20 visits')).toBeAttached();
});

test('a drag that rests on an edge scrolls to a day that is out of view', async ({
  practice,
  openDevice,
}) => {
  await createDay(practice, practice.coordinator, 1);
  const page = await openDevice(practice.coordinator, { viewport: { width: 280, height: 844 } });
  await openTab(page, 'Team');
  const lastCell = getCell(page, 'Karim').last();
  await expect(lastCell).not.toBeInViewport();

  const touch = await holdTouch(page.getByTestId('visit-row'));
  await touch.moveTo({ x: 275, y: 300 });
  await expect(lastCell).toBeInViewport({ ratio: 0.95 });
  await touch.moveTo(lastCell);
  await touch.release();

  await expect(lastCell).toHaveAccessibleName(/1 visit/);
});

test('on a tablet, a drag from inside a cell scrolls down to a colleague', async ({
  practice,
  openDevice,
}) => {
  await createDay(practice, practice.coordinator, 4);
  const page = await openDevice(practice.coordinator, { viewport: { width: 1024, height: 600 } });
  await openTab(page, 'Team');
  const cell = getCell(page, 'Léa, today');
  await expect(cell).not.toBeInViewport();

  const touch = await holdTouch(page.getByTestId('cell-visit').first());
  await touch.moveTo({ x: 100, y: 530 });
  await expect(cell).toBeInViewport({ ratio: 1 });
  await touch.moveTo(cell);
  await touch.release();

  await expect(cell).toHaveAccessibleName('Léa, today, 1 visit, 06:00');
});

test('a drop on an occupied time warns of the overlap', async ({ practice, openDevice }) => {
  await createVisitsToOnePatient(practice);
  const page = await openDevice(practice.coordinator);
  await openCell(page, 'Léa, today');

  await dragByTouch(page.getByTestId('visit-row'), getCell(page, 'Karim, today'));

  await expect(page.getByRole('status')).toContainText('Overlaps Odette Marchand, 10:00 to 10:15.');
});

test('the feed marks as read only the notes that were on screen', async ({
  practice,
  openDevice,
}) => {
  const patientId = await createPatient(practice);
  await createVisits(practice, [{ patientId }]);
  const createdAt = new Date().toISOString();
  const notes = Array.from({ length: 12 }, (_, index) => ({
    patientId,
    createdAt,
    text: `Note ${index}`,
    forNextVisit: false,
  }));
  await createRecords(practice.practitioners[0], 'note', notes);
  const page = await openDevice(practice.coordinator);
  const figure = page.getByRole('button', { name: /New notes/, includeHidden: true });

  await pressButton(page, /^12\s*New notes/);

  await expect(figure).toHaveText(/^[5-9]New notes/);
  await expect(page.getByText('New · 12')).toBeVisible();
});
