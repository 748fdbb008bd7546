import { addCivilDays } from '../../src/domain/civilDates';
import { createPatient, createRecords, createVisits, getAccessToken } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';

test('ended care, and visits after a locum’s access', async ({
  practice,
  openScreen,
  capture,
  strings,
}) => {
  const { coordinator, today } = practice;
  const locumId = practice.practitioners[1].practitionerId;
  const patientId = await createPatient(practice);
  const label = 'Injection d’anticoagulant';
  const dates = { startDate: addCivilDays(today, -9), endDate: addCivilDays(today, -1) };
  const carePlanItemIds = await createRecords(coordinator, 'carePlanItem', [
    { patientId, label, instructions: '4 000 UI', ...dates },
  ]);
  await createVisits(practice, [
    { patientId, carePlanItemIds, careItems: [label, 'Pansement'] },
    { patientId, practitionerId: locumId, date: addCivilDays(today, 3) },
  ]);
  await fetch(`${process.env.API_URL}/practices/members/${locumId}`, {
    method: 'PATCH',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${await getAccessToken(coordinator)}`,
    },
    body: JSON.stringify({ accessEndDate: addCivilDays(today, 1) }),
  });
  const page = await openScreen(coordinator);

  await pressButton(page, strings.visit.actions.start);
  const currentVisit = page.getByTestId('current-visit');
  await currentVisit.getByText(strings.carePlan.endedTag, { exact: true }).waitFor();
  await capture(page, 'round-ended-care');

  await openTab(page, strings.common.tabs.team);
  await page.getByText(strings.team.visitsAfterAccess.split('{{')[0]!).waitFor();
  await capture(page, 'team-locum-access');
});
