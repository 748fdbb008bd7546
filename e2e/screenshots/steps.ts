import { expect, type Page } from '@playwright/test';
import type * as en from '../../src/i18n/en';
import { goOffline, goOnline, setSimulation } from '../support/device';
import { pressButton } from '../support/pressButton';
import { failRequests, holdRequests } from '../support/requests';

type Strings = typeof en;

export function startsWith(text: string): RegExp {
  return new RegExp(`^${text}`);
}

export async function chooseDate(page: Page, strings: Strings, date: string): Promise<void> {
  await pressButton(page, strings.round.chooseDate);
  await page.getByTestId('date-time-picker').fill(date);
  await pressButton(page, strings.common.done);
}

/** Opens a visit from My Round, on a screen of its own or in a tablet's detail pane. */
export function openVisit(page: Page, patientName: string): Promise<void> {
  return page.getByRole('button', { name: patientName }).first().click();
}

/** Returns to My Round. A tablet's detail pane has no Back button. */
export async function closeVisit(page: Page, strings: Strings): Promise<void> {
  if (!(await page.getByRole('heading', { name: strings.round.title }).isVisible())) {
    await pressButton(page, strings.common.back);
  }
}

export async function chooseMenuAction(page: Page, strings: Strings, label: string): Promise<void> {
  await pressButton(page, strings.common.moreActions);
  await pressButton(page, label);
}

interface ReadStateOptions {
  strings: Strings;
  capture(page: Page, name: string): Promise<void>;
  /** Opens a screen whose query has no cached result. */
  open(): Promise<void>;
}

/** Captures `name`-loading and `name`-read-error, and leaves the screen loaded. */
export async function captureReadStates(
  page: Page,
  name: string,
  { strings, capture, open }: ReadStateOptions,
): Promise<void> {
  await setSimulation(page, 'databaseSlow', true);
  await open();
  await page.getByRole('progressbar').waitFor();
  await capture(page, `${name}-loading`);

  await setSimulation(page, 'databaseError', true);
  await setSimulation(page, 'databaseSlow', false);
  await page.getByRole('heading', { name: strings.common.errorTitle }).waitFor();
  await capture(page, `${name}-read-error`);

  await restoreDatabase(page, strings);
}

/** Ends `databaseError` and retries every failed read, unless a sync has already done so. */
export async function restoreDatabase(page: Page, strings: Strings): Promise<void> {
  const retryButtons = page.getByText(strings.common.retry, { exact: true });
  await setSimulation(page, 'databaseError', false);
  await retryButtons.evaluateAll((buttons: HTMLElement[]) =>
    buttons.forEach(button => button.click()),
  );
  await expect(retryButtons).toHaveCount(0);
}

/** Captures a screen that requests `path` as `name`-loading, -offline and -error, then retries. */
export async function captureRequestStates(
  page: Page,
  name: string,
  { strings, capture, open, path }: ReadStateOptions & { path: string },
): Promise<void> {
  const releaseRequests = await holdRequests(page, path);
  await open();
  await page.getByRole('progressbar').waitFor();
  await capture(page, `${name}-loading`);

  await goOffline(page);
  await page.getByRole('heading', { name: strings.common.offlineTitle }).waitFor();
  await capture(page, `${name}-offline`);

  await releaseRequests();
  const restoreRequests = await failRequests(page, path);
  await goOnline(page);
  await pressButton(page, strings.common.retry);
  await page.getByRole('heading', { name: strings.common.errorTitle }).waitFor();
  await capture(page, `${name}-error`);

  await restoreRequests();
  await pressButton(page, strings.common.retry);
}

/** A toast would hide part of the next capture. */
export async function dismissToast(page: Page, message: string | RegExp): Promise<void> {
  await page.getByRole('status').getByText(message).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
}
