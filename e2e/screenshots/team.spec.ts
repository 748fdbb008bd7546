import type { Locator, Page } from '@playwright/test';
import { addCivilDays } from '../../src/domain/civilDates';
import { goOffline, goOnline, holdTouch } from '../support/device';
import { expect } from '../support/fixtures';
import { createPatient, createVisits } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { createDay, openTab } from '../support/team';
import { captureReadStates, dismissToast } from './steps';

function getCell(page: Page, name: string, dayIndex: number): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) }).nth(dayIndex);
}

test('team schedule', async ({ seededPractice, openScreen, capture, strings, screenSize }) => {
  const page = await openScreen(seededPractice.coordinator);
  await openTab(page, strings.common.tabs.team);
  await getCell(page, 'Léa', 0).click();
  await capture(page, 'team');

  const visits = page.getByTestId(screenSize === 'tablet' ? 'cell-visit' : 'visit-row');
  const plannedVisit = page.getByRole('button', { name: strings.common.status.planned });
  const touch = await holdTouch(visits.and(plannedVisit).filter({ visible: true }).first());
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await expect(getCell(page, 'Camille', 1)).toBeInViewport({ ratio: 1 });
  await touch.moveTo(getCell(page, 'Karim', 1));
  await capture(page, 'team-drag');
  await touch.release();
  await dismissToast(page, /Karim/);

  if (screenSize !== 'tablet') {
    await pressButton(page, /^(Move|Déplacer) /);
    await capture(page, 'team-move-visit');
    await pressButton(page, strings.common.close);
  }

  await goOffline(page);
  for (let weekCount = 0; weekCount < 9; weekCount++) {
    await pressButton(page, strings.team.previousWeek);
  }
  await expect(page.getByText(strings.team.unavailable)).toBeVisible();
  await capture(page, 'team-week-unavailable');
});

test('hand-over', async ({ seededPractice, openScreen, capture, strings }) => {
  const { handOver } = strings;
  const recipientPage = await openScreen(seededPractice.practitioners[1]);
  const page = await openScreen(seededPractice.coordinator);
  await openTab(page, strings.common.tabs.team);
  await goOffline(page);
  await getCell(page, 'Léa', 0).click();
  await pressButton(page, handOver.action);
  await page.getByRole('radio', { name: handOver.scopes.selection }).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'hand-over-selection');
  await page.getByRole('radio', { name: handOver.scopes.days }).click();
  await capture(page, 'hand-over-days');
  await page.getByRole('radio', { name: handOver.scopes.day }).click();
  await capture(page, 'hand-over');

  await pressButton(page, /Karim Diallo/);
  await dismissToast(page, /Karim/);
  await page.getByTestId('hand-over').scrollIntoViewIfNeeded();
  await capture(page, 'hand-over-waiting');
  await goOnline(page);
  await expect(page.getByText(handOver.statuses.received, { exact: true })).toBeVisible({
    timeout: 30_000,
  });
  await capture(page, 'hand-over-received');
  await page.getByTestId('hand-over').getByRole('button', { expanded: true }).click();
  await capture(page, 'hand-over-collapsed');
  await capture(recipientPage, 'round-changes');
});

test('team schedule without the planning right', async ({
  practice,
  openScreen,
  capture,
  strings,
}) => {
  await createDay(practice, practice.coordinator, 3);
  await createVisits(practice, [
    { patientId: await createPatient(practice), date: addCivilDays(practice.today, -1) },
  ]);
  const page = await openScreen(practice.practitioners[0]);
  const open = (): Promise<void> => openTab(page, strings.common.tabs.team);
  await captureReadStates(page, 'team', { strings, capture, open });

  await pressButton(page, strings.team.previousWeek);
  await getCell(page, 'Camille', 6).click();
  await expect(page.getByText('Camille', { exact: true })).toBeInViewport({ ratio: 1 });
  await capture(page, 'team-missed');

  await pressButton(page, strings.team.nextWeek);
  await getCell(page, 'Camille', 0).click();
  await pressButton(page, strings.handOver.action);
  await expect(page.getByText(strings.errors.planning_right_required)).toBeVisible();
  await capture(page, 'team-planning-right-required');
});
