import type { Page } from '@playwright/test';

/** Presses the button called `name`. Where a sheet repeats a name, the sheet's button is last. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
