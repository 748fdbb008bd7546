/** The device's time and timers. Tests and simulations pass their own. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch. The user can set the device to any time. */
  now(): number;
  /** Calls `callback` after `delayMs`, and returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
