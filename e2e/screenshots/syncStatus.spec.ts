import type { Page } from '@playwright/test';
import { goOffline, goOnline } from '../support/device';
import { expect } from '../support/fixtures';
import { pickDateTime } from '../support/pickDateTime';
import { createPatient, createVisits, pushChanges, queryServer } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { failRequests } from '../support/requests';
import { test } from '../support/screenshots';
import { captureReadStates, closeVisit, dismissToast } from './steps';

function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

test('sync status', async ({ practice, openScreen, capture, strings }) => {
  const { common, newAppointment, syncStatus, visit } = strings;
  const { coordinator, today: date } = practice;
  const [nurse] = practice.practitioners;
  const marcel = { firstName: 'Marcel', lastName: 'Roux' };
  const [firstVisitId, secondVisitId] = await createVisits(practice, [
    { patientId: await createPatient(practice), time: '08:00' },
    { patientId: await createPatient(practice, marcel), time: '09:00' },
  ]);
  const page = await openScreen(coordinator);
  const syncPill = new RegExp(
    `^(${strings.syncPill.synced}|${strings.syncPill.offline.split(' ')[0]})`,
  );

  await captureReadStates(page, 'sync-status', {
    strings,
    capture,
    open: () => pressButton(page, syncPill),
  });
  await pressButton(page, syncStatus.syncNow);
  await expect(page.getByText(syncStatus.state.savedOnServer)).toBeVisible();
  await capture(page, 'sync-status-synced');

  const restoreRequests = await failRequests(page, '/sync');
  await pressButton(page, syncStatus.syncNow);
  await page.getByText(syncStatus.state.error).waitFor();
  await capture(page, 'sync-status-server-error');
  await restoreRequests();

  await goOffline(page);
  await pressButton(page, common.back);
  await page
    .getByTestId('current-visit')
    .getByRole('button', { name: visit.actions.start, exact: true })
    .click();
  await page
    .getByTestId('current-visit')
    .getByRole('button', { name: visit.actions.complete, exact: true })
    .click();
  await pressButton(page, strings.round.newAppointment);
  await pressButton(page, new RegExp(`^${strings.patientForm.patient}, `));
  await pressButton(page, /^Odette Marchand/);
  await pressButton(page, new RegExp(`^${newAppointment.practitioner}, `));
  await page.getByRole('radio', { name: 'Karim Diallo' }).click();
  await page.getByRole('textbox', { name: newAppointment.note }).fill('Apporter l’ôte-agrafes.');
  await pressButton(page, newAppointment.submit);
  await page
    .getByTestId('current-visit')
    .getByRole('button', { name: /Marcel Roux/ })
    .click();
  await pressButton(page, common.moreActions);
  await pressButton(page, visit.actions.changeTime);
  await pickDateTime(page, visit.schedule.time, '10:30');
  await pressButton(page, common.save);
  await dismissToast(page, /10:30/);
  await closeVisit(page, strings);
  await pressButton(page, syncPill);
  await capture(page, 'sync-status-offline');

  // Meanwhile Léa takes the planning right over, does the first visit and moves the second.
  await queryServer('UPDATE practitioners SET can_plan = (id = $1) WHERE practice_id = $2', [
    nurse.practitionerId,
    practice.id,
  ]);
  const { practitionerId } = nurse;
  const completion = {
    status: 'done',
    completedAt: new Date().toISOString(),
    practitionerId,
    date,
    time: '08:00',
  } as const;
  await pushChanges(nurse, [
    { entity: 'visit', entityId: firstVisitId!, op: 'update', changedFields: { practitionerId } },
    { entity: 'visit', entityId: firstVisitId!, op: 'update', changedFields: completion },
    {
      entity: 'visit',
      entityId: secondVisitId!,
      op: 'update',
      changedFields: { date, time: '09:15' },
    },
  ]);
  await goOnline(page);
  await expect(page.getByText(syncStatus.doubleCare.summary)).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden({ timeout: 15_000 });
  await capture(page, 'sync-status-double-care');

  await scrollToText(page, 'Apporter l’ôte-agrafes.');
  await capture(page, 'sync-status-refused');

  await scrollToText(page, syncStatus.conflict.useMyTime);
  await capture(page, 'sync-status-conflict');

  await pressButton(page, syncStatus.refused.correct);
  await capture(page, 'sync-status-correction');

  await pressButton(page, common.close);
  await pressButton(page, common.back);
  await expect(page.getByText(strings.round.alerts.doubleCareTitle)).toBeVisible();
  await capture(page, 'round-double-care');
});
