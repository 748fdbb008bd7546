import type { Page } from '@playwright/test';

/** Sets the date or time field labelled `label` to a civil `value`, in either language. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
  await page.getByTestId('date-time-picker').fill(value);
  await page.getByRole('button', { name: /^(Done|Valider)$/ }).click();
}
