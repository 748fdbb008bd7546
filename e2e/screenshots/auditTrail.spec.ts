import { goOffline } from '../support/device';
import { expect } from '../support/fixtures';
import { createPatient, createVisits, pushChanges } from '../support/practice';
import { test } from '../support/screenshots';

test('visit history', async ({ practice, openScreen, capture, strings }) => {
  const [nurse] = practice.practitioners;
  const [visitId] = await createVisits(practice, [{ patientId: await createPatient(practice) }]);
  const changedFields = {
    practitionerId: nurse.practitionerId,
    date: practice.today,
    time: '09:15',
  };
  await pushChanges(practice.coordinator, [
    { entity: 'visit', entityId: visitId!, op: 'update', changedFields },
  ]);
  const page = await openScreen(nurse);
  await page
    .getByRole('button', { name: /Odette Marchand/ })
    .first()
    .click();
  await page.getByRole('button', { name: strings.visit.actions.startVisit }).click();

  async function openHistory(): Promise<void> {
    await page.getByRole('button', { name: strings.common.moreActions }).click();
    await page.getByRole('button', { name: strings.auditTrail.title }).click();
  }

  await openHistory();
  await expect(page.getByText(strings.auditTrail.status.inProgress, { exact: true })).toBeVisible();
  await capture(page, 'visit-history');

  await page.getByRole('button', { name: strings.common.back }).last().click();
  await goOffline(page);
  await openHistory();
  await expect(page.getByText(strings.errors.network_error)).toBeVisible();
  await capture(page, 'visit-history-offline');
});
