import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

type ScanType = 'markup' | 'contrast';

const SCAN_OPTIONS: Record<ScanType, Axe.RunOptions> = {
  markup: { rules: { 'color-contrast': { enabled: false } } },
  contrast: { runOnly: 'color-contrast' },
};
/** A tab or a screen that stays mounted behind the current one. */
const COVERED_SCREEN_SELECTOR = '[aria-hidden="true"]:has([role="heading"])';

/** Loads axe once for each document, since compiling it takes several times as long as a scan. */
async function loadAxe(page: Page): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
}

/** Returns the serious and critical violations of the rules of `scanType`. */
export async function findSeriousViolations(page: Page, scanType: ScanType): Promise<string[]> {
  await loadAxe(page);
  return page.evaluate(
    async ([exclude, options]) => {
      const { violations } = await axe.run(
        { exclude },
        { ...options, resultTypes: ['violations'] },
      );
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
    },
    [COVERED_SCREEN_SELECTOR, SCAN_OPTIONS[scanType]] as const,
  );
}
