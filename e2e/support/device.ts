import { type BrowserContextOptions, expect, type Locator, type Page } from '@playwright/test';
import type { Simulation } from '../../dev/preview/simulations';
import type { Login } from './practice';

const LONG_PRESS_MS = 700;
const STABILITY_INTERVAL_MS = 300;
const DRAG_STEP_COUNT = 12;

export const PHONE_OPTIONS: BrowserContextOptions = {
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  viewport: { width: 390, height: 844 },
};

/** Signs in through the Sign-in screen, in either language. */
export async function signIn(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('textbox', { name: /^(Adresse )?e-mail$/i }).fill(email);
  await page.getByLabel(/^(Password|Mot de passe)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
}

export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /Synced|Synchronisé|À jour/ })).toBeVisible({
    timeout: 30_000,
  });
}

export async function setSimulation(
  page: Page,
  simulation: Simulation,
  isEnabled: boolean,
): Promise<void> {
  await page.evaluate(([name, value]) => window.setSimulation(name, value), [
    simulation,
    isEnabled,
  ] as const);
}

export async function goOffline(page: Page): Promise<void> {
  await setSimulation(page, 'airplaneMode', true);
}

export async function goOnline(page: Page): Promise<void> {
  await setSimulation(page, 'airplaneMode', false);
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible.`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** A finger that rests on an edge scrolls the list, so a target can still be moving. */
async function waitForStableCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const previousCenter = await getCenter(locator);
  await locator.page().waitForTimeout(STABILITY_INTERVAL_MS);
  const center = await getCenter(locator);
  const isStable = center.x === previousCenter.x && center.y === previousCenter.y;
  return isStable ? center : waitForStableCenter(locator);
}

export interface HeldTouch {
  /** Moves to a point of the page, or to the centre of an element. */
  moveTo(target: Locator | { x: number; y: number }): Promise<void>;
  release(): Promise<void>;
}

/** Long-presses `source` with a finger, which stays down. */
export async function holdTouch(source: Locator): Promise<HeldTouch> {
  const page = source.page();
  const session = await page.context().newCDPSession(page);
  await source.scrollIntoViewIfNeeded();
  let start = await getCenter(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(LONG_PRESS_MS);
  return {
    async moveTo(target) {
      const end = 'x' in target ? target : await waitForStableCenter(target);
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const progress = step / DRAG_STEP_COUNT;
        const point = {
          x: start.x + (end.x - start.x) * progress,
          y: start.y + (end.y - start.y) * progress,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await page.waitForTimeout(30);
      }
      start = end;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

/** Long-presses `source` with a finger, moves it to the centre of `target` and lifts it. */
export async function dragByTouch(source: Locator, target: Locator): Promise<void> {
  const touch = await holdTouch(source);
  await touch.moveTo(target);
  await touch.release();
}
