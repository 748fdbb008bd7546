import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../../src/services/clock';

interface Timer {
  dueTimeMs: number;
  callback(): void;
}

/** Resolves once all work that waits on promises alone, such as the in-memory sync, has ended. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private timeMs: number) {}

  now(): number {
    return this.timeMs;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the timers that fall due within `durationMs`, and the work that each one starts. */
  async advance(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((first, second) => first.dueTimeMs - second.dueTimeMs);
      if (!timer || timer.dueTimeMs > endTimeMs) {
        this.timeMs = endTimeMs;
        return;
      }
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueTimeMs);
      timer.callback();
    }
  }

  /** Jumps to `instant` without running timers, as for an app that is suspended meanwhile. */
  setTime(instant: string): void {
    this.timeMs = Date.parse(instant);
  }
}
