import type { Locator, Page } from '@playwright/test';
import { addCivilMinutes } from '../../src/domain/civilDates';
import {
  createPatient,
  createVisits,
  type Member,
  queryServer,
  type TestPractice,
} from './practice';
import { pressButton } from './pressButton';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Returns a cell of the team schedule by the start of its label, such as "Léa, today". */
export function getCell(page: Page, label: string): Locator {
  return page.getByRole('radio', { name: label });
}

/** Creates `visitCount` visits for `member` today, 20 minutes apart from 06:00. */
export async function createDay(
  practice: TestPractice,
  { practitionerId }: Member,
  visitCount: number,
): Promise<string[]> {
  const patientId = await createPatient(practice);
  return createVisits(
    practice,
    Array.from({ length: visitCount }, (_, index) => ({
      patientId,
      practitionerId,
      time: addCivilMinutes('06:00', index * 20),
    })),
  );
}

export async function completeNextVisit(page: Page): Promise<void> {
  await pressButton(page, /^Start/);
  await pressButton(page, /^Complete/);
}

export async function listVisitIds({ practitionerId }: Member): Promise<string[]> {
  const rows = await queryServer<{ id: string }>(
    'SELECT id FROM visits WHERE practitioner_id = $1 ORDER BY date, "order"',
    [practitionerId],
  );
  return rows.map(row => row.id);
}

export async function openCell(page: Page, label: string): Promise<void> {
  await openTab(page, 'Team');
  await getCell(page, label).click();
}
