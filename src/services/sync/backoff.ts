const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. Jitter spreads the retries of devices that failed together. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
