import type { Page } from '@playwright/test';
import type * as en from '../../src/i18n/en';
import { goOffline, goOnline, setSimulation } from './device';
import { expect } from './fixtures';
import { pressButton } from './pressButton';
import { failRequests, holdRequests } from './requests';

interface ScreenUnderTest {
  page: Page;
  strings: typeof en;
  capture(page: Page, name: string): Promise<void>;
  /** The start of each capture's name. */
  name: string;
  open(): Promise<void>;
}

async function expectLoading({ page, strings }: ScreenUnderTest): Promise<void> {
  await expect(
    page.getByRole('progressbar', { name: strings.common.loading }).last(),
  ).toBeVisible();
}

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name }).last()).toBeVisible();
}

/** Captures a screen that reads the database while it loads and fails, then lets it load. */
export async function captureDatabaseStates(screen: ScreenUnderTest): Promise<void> {
  const { page, strings, capture, name } = screen;
  await setSimulation(page, 'databaseSlow', true);
  await screen.open();
  await expectLoading(screen);
  await capture(page, `${name}-loading`);

  await setSimulation(page, 'databaseError', true);
  await setSimulation(page, 'databaseSlow', false);
  await expectHeading(page, strings.common.errorTitle);
  await capture(page, `${name}-error`);

  await setSimulation(page, 'databaseError', false);
  await pressButton(page, strings.common.retry);
}

/** Captures a screen that requests `path` while it loads, is offline and fails, then lets it load. */
export async function captureRequestStates(screen: ScreenUnderTest, path: string): Promise<void> {
  const { page, strings, capture, name } = screen;
  const releaseRequests = await holdRequests(page, path);
  await screen.open();
  await expectLoading(screen);
  await capture(page, `${name}-loading`);

  await goOffline(page);
  await expectHeading(page, strings.common.offlineTitle);
  await capture(page, `${name}-offline`);

  await releaseRequests();
  const restoreRequests = await failRequests(page, path);
  await goOnline(page);
  await pressButton(page, strings.common.retry);
  await expectHeading(page, strings.common.errorTitle);
  await capture(page, `${name}-error`);

  await restoreRequests();
  await pressButton(page, strings.common.retry);
}
