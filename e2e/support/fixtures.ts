import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import { PHONE_OPTIONS, signIn, waitUntilSynced } from './device';
import { createPractice, type Login, type TestPractice } from './practice';

interface Fixtures {
  /** A practice of this test alone, with its members and no patients. */
  practice: TestPractice;
  /** A practice of this test alone, with the patients and the week that `npm run dev` shows. */
  seededPractice: TestPractice;
  /** Opens a new install of the app. With `login`, also signs in and waits for the first sync. */
  openDevice(login?: Login, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // Playwright requires the destructuring pattern, even when it is empty.
  practice: async ({}, provide) => provide(await createPractice('empty')),
  seededPractice: async ({}, provide) => provide(await createPractice('seeded')),

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (login, options) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(process.env.PREVIEW_URL!);
      if (login) {
        await signIn(page, login);
        await waitUntilSynced(page);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
