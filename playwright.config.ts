import { defineConfig, type Project } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';
import type { ScreenshotOptions } from './e2e/support/screenshots';

const MAIN_SCREENS_SPEC = 'mainScreens.spec.ts';

function defineScreenshotProject(use: ScreenshotOptions): Project<ScreenshotOptions> {
  return {
    name: `screenshots-${use.screenSize}-${use.language}`,
    testDir: 'e2e/screenshots',
    timeout: 300_000,
    use,
  };
}

const screenshotProjects = [
  ...(['small', 'phone', 'tablet'] as const).flatMap(screenSize =>
    (['en', 'fr'] as const).map(language => ({
      ...defineScreenshotProject({ language, screenSize }),
      testIgnore: MAIN_SCREENS_SPEC,
    })),
  ),
  // French has the longer strings.
  ...(['portrait', 'largeText'] as const).map(screenSize => ({
    ...defineScreenshotProject({ language: 'fr', screenSize }),
    testMatch: MAIN_SCREENS_SPEC,
  })),
];

export default defineConfig<ScreenshotOptions>({
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  projects: [{ name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' }, ...screenshotProjects],
  reporter: 'list',
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  workers: process.env.CI ? 2 : 1,
});
