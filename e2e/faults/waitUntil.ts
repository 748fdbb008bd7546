import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export async function waitUntil(
  description: string,
  checkCondition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms while waiting until ${description}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
