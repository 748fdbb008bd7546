import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import * as en from '../../src/i18n/en';
import * as fr from '../../src/i18n/fr';
import { findSeriousViolations } from './accessibility';
import { setSimulation, signIn, waitUntilSynced } from './device';
import { expect, test as base } from './fixtures';
import type { Login } from './practice';
import { pressButton } from './pressButton';

const SCREEN_SIZES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
  portrait: { viewport: { width: 768, height: 1024 }, insets: { top: 24, bottom: 20 } },
  largeText: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const TWO_PANE_MIN_WIDTH = 768;
const STABLE_FRAME_COUNT = 6;

export interface ScreenshotOptions {
  language: keyof typeof LOCALES;
  screenSize: keyof typeof SCREEN_SIZES;
}

interface ScreenshotFixtures {
  /** The app's strings in the language under test, for locators that work in both. */
  strings: typeof en;
  /** Like `openDevice`, with the language, screen size and safe areas under test. */
  openScreen(login?: Login): Promise<Page>;
  /** Returns to the list from a detail screen, unless the list is beside it. */
  closeDetail(page: Page): Promise<void>;
  /**
   * Saves the current screen, light and dark, and fails on a serious accessibility violation.
   * For a loading or error state, first call `holdRequests` or `failRequests`, or switch on the
   * `databaseSlow` or `databaseError` simulation.
   */
  capture(page: Page, name: string): Promise<void>;
}

/** Resolves once the document has not changed for `STABLE_FRAME_COUNT` frames. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async stableFrameCount => {
    let remainingFrameCount = stableFrameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = stableFrameCount));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (remainingFrameCount-- > 0) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  language: ['en', { option: true }],
  screenSize: ['phone', { option: true }],
  strings: ({ language }, provide) => provide({ en, fr }[language]),

  openScreen: ({ openDevice, language, screenSize }, provide) =>
    provide(async login => {
      const { viewport, insets } = SCREEN_SIZES[screenSize];
      const page = await openDevice(undefined, { locale: LOCALES[language], viewport });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      if (screenSize === 'largeText') {
        await Promise.all([page.waitForEvent('load'), setSimulation(page, 'largeText', true)]);
      }
      if (login) {
        await signIn(page, login);
        await waitUntilSynced(page);
      }
      return page;
    }),

  closeDetail: ({ screenSize, strings }, provide) =>
    provide(async page => {
      if (SCREEN_SIZES[screenSize].viewport.width < TWO_PANE_MIN_WIDTH) {
        await pressButton(page, strings.common.back);
      }
    }),

  capture: ({ language, screenSize }, provide) =>
    provide(async (page, name) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        const fileName = `${screenSize}-${language}-${colorScheme}/${name}.png`;
        await page.screenshot({ path: join(ROOT_DIRECTORY, 'build/screenshots', fileName) });
        // The markup is the same in both schemes, and the colours in both languages.
        if (colorScheme === 'light') {
          expect.soft(await findSeriousViolations(page, 'markup'), fileName).toEqual([]);
        }
        if (language === 'fr') {
          expect.soft(await findSeriousViolations(page, 'contrast'), fileName).toEqual([]);
        }
      }
      await page.emulateMedia({ colorScheme: 'light' });
      // A component that renders before the change is delivered would keep the dark theme.
      await waitForStableLayout(page);
    }),
});
