import type { Locator, Page } from '@playwright/test';
import { addCivilMinutes } from '../../src/domain/civilDates';
import { createPatient, createVisits, type Member, type TestPractice } from './practice';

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
