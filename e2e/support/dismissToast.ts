import type { Page } from '@playwright/test';

export function dismissToast(page: Page): Promise<void> {
  return page.getByTestId('toast').click({ position: { x: 24, y: 24 } });
}
