import type { Clock } from '../clock';
import { getBackoffDelayMs } from './backoff';

/** Runs one attempt at a time, and retries with backoff until an attempt resolves to true. */
export class RetryingTask {
  private readonly abortController = new AbortController();
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private failureCount = 0;
  private cancelRetry = (): void => {};

  constructor(
    private readonly runAttempt: (signal: AbortSignal) => Promise<boolean>,
    private readonly clock: Clock,
  ) {}

  /** Resolves once an attempt that started after this call has ended. It never rejects. */
  request(): Promise<void> {
    this.isRequested = true;
    // Deferred, so that `currentRun` is set before an attempt can request another.
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  /** Aborts the current attempt and waits for its end. The task never runs again. */
  async stop(): Promise<void> {
    this.abortController.abort();
    await this.currentRun;
    this.cancelRetry();
  }

  private async runWhileRequested(): Promise<void> {
    const { signal } = this.abortController;
    while (this.isRequested && !signal.aborted) {
      this.isRequested = false;
      this.cancelRetry();
      const isDone = await this.runAttempt(signal).catch(() => false);
      this.failureCount = isDone ? 0 : this.failureCount + 1;
      if (!isDone) {
        const delayMs = getBackoffDelayMs(this.failureCount);
        this.cancelRetry = this.clock.startTimer(() => this.request(), delayMs);
      }
    }
    this.currentRun = null;
  }
}
