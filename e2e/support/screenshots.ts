import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import * as en from '../../src/i18n/en';
import * as fr from '../../src/i18n/fr';
import { signIn, waitUntilSynced } from './device';
import { expect, test as base } from './fixtures';
import type { Login } from './practice';

const SCREEN_SIZES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const LAYOUT_DELAY_MS = 400;

export interface ScreenshotOptions {
  language: keyof typeof LOCALES;
  screenSize: keyof typeof SCREEN_SIZES;
}

interface ScreenshotFixtures {
  /** The app's strings in the language under test, for locators that work in both. */
  strings: typeof en;
  /** Like `openDevice`, with the language, screen size and safe areas under test. */
  openScreen(login?: Login): Promise<Page>;
  /** Saves the current screen, light and dark, and fails on a serious accessibility violation. */
  capture(page: Page, name: string): Promise<void>;
}

type ColorScheme = (typeof COLOR_SCHEMES)[number];

async function findSeriousViolations(page: Page, colorScheme: ColorScheme): Promise<string[]> {
  // The default mode opens a second page for each scan, which only cross-origin frames need.
  const scan = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (colorScheme === 'dark') {
    // The markup is that of the light scheme, which gets every rule.
    scan.withRules('color-contrast');
  }
  const { violations } = await scan.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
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
      if (login) {
        await signIn(page, login);
        await waitUntilSynced(page);
      }
      return page;
    }),

  capture: ({ language, screenSize }, provide) =>
    provide(async (page, name) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const fileName = `${screenSize}-${language}-${colorScheme}/${name}.png`;
        await page.screenshot({ path: join(ROOT_DIRECTORY, 'build/screenshots', fileName) });
        expect.soft(await findSeriousViolations(page, colorScheme), fileName).toEqual([]);
      }
      await page.emulateMedia({ colorScheme: 'light' });
    }),
});
