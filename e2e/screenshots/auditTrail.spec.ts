import { goOffline } from '../support/device';
import { expect } from '../support/fixtures';
import { createPatient, createVisits, pushChanges } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { holdRequests } from '../support/requests';
import { test } from '../support/screenshots';
import { chooseMenuAction, openVisit } from './steps';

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
  const openHistory = () => chooseMenuAction(page, strings, strings.auditTrail.title);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, strings.visit.actions.startVisit);

  const restoreRequests = await holdRequests(page, '/visits');
  await openHistory();
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'visit-history-loading');
  await restoreRequests();
  await expect(page.getByText(strings.auditTrail.status.inProgress, { exact: true })).toBeVisible();
  await capture(page, 'visit-history');

  await pressButton(page, strings.common.back);
  await goOffline(page);
  await openHistory();
  await expect(page.getByText(strings.errors.network_error)).toBeVisible();
  await capture(page, 'visit-history-offline');
});
