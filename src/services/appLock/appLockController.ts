import { MINUTE_MS } from '../../domain/civilDates';
import type { Clock } from '../clock';
import { Emitter, type Unsubscribe } from '../emitter';
import type { AuthenticationPrompt } from '../platform/appLock';
import type { Platform } from '../platform/platform';

const STORAGE_KEY = 'appLock';
const DEFAULT_TIMEOUT_MIN = 30;

export interface AppLockState {
  /** `undecided` lasts from a launch or a move to the background until the app is in front. */
  status: 'undecided' | 'locked' | 'unlocked';
  isAvailable: boolean;
  /** Null when the user has turned the lock off. */
  timeoutMin: number | null;
}

interface StoredAppLock {
  timeoutMin: number | null;
  lastActiveAt: number;
}

/** Locks the app after it has been in the background, or closed, for longer than the timeout. */
export class AppLockController {
  private state: AppLockState = {
    status: 'undecided',
    isAvailable: false,
    timeoutMin: DEFAULT_TIMEOUT_MIN,
  };
  private lastActiveAt = 0;
  private isInForeground = false;
  private loading?: Promise<void>;
  private readonly changes = new Emitter<void>();

  constructor(
    private readonly platform: Pick<Platform, 'appLock' | 'secureStorage'>,
    private readonly clock: Pick<Clock, 'now'>,
  ) {}

  getState = (): AppLockState => this.state;

  subscribe = (listener: () => void): Unsubscribe => this.changes.subscribe(listener);

  async enterForeground(): Promise<void> {
    this.isInForeground = true;
    this.loading ??= this.loadStoredState();
    // If the check fails the lock still applies; otherwise `status` would stay `undecided`.
    const availability = this.platform.appLock.isAvailable().catch(() => true);
    const [isAvailable] = await Promise.all([availability, this.loading]);
    this.updateState({ isAvailable });

    if (!this.isInForeground) {
      return;
    }
    if (!isAvailable || (this.state.status === 'undecided' && !this.hasTimedOut())) {
      this.unlock();
    } else if (this.state.status === 'undecided') {
      this.updateState({ status: 'locked' });
    }
  }

  enterBackground(): void {
    this.isInForeground = false;
    const { status, isAvailable, timeoutMin } = this.state;
    if (status === 'unlocked' && isAvailable && timeoutMin !== null) {
      this.recordActivity();
      this.updateState({ status: 'undecided' });
    }
  }

  async requestUnlock(prompt: AuthenticationPrompt): Promise<void> {
    if (await this.platform.appLock.authenticate(prompt)) {
      this.unlock();
    }
  }

  setTimeoutMin(timeoutMin: number | null): void {
    this.updateState({ timeoutMin });
    this.recordActivity();
  }

  /** Call this while no one is signed in: the next account starts unlocked, with the default. */
  reset(): void {
    this.updateState({ timeoutMin: DEFAULT_TIMEOUT_MIN });
    this.unlock();
  }

  private hasTimedOut(): boolean {
    const { timeoutMin } = this.state;
    const elapsedMs = this.clock.now() - this.lastActiveAt;
    // A negative duration means that the clock was set back, so the real one is unknown.
    return timeoutMin !== null && (elapsedMs < 0 || elapsedMs >= timeoutMin * MINUTE_MS);
  }

  private unlock(): void {
    this.updateState({ status: 'unlocked' });
    this.recordActivity();
  }

  /** A missing or unreadable value leaves the defaults, under which the app locks. */
  private async loadStoredState(): Promise<void> {
    const json = await this.platform.secureStorage.getItem(STORAGE_KEY).catch(() => null);
    if (json) {
      const stored: StoredAppLock = JSON.parse(json);
      this.lastActiveAt = stored.lastActiveAt;
      this.updateState({ timeoutMin: stored.timeoutMin });
    }
  }

  private recordActivity(): void {
    this.lastActiveAt = this.clock.now();
    const stored: StoredAppLock = {
      timeoutMin: this.state.timeoutMin,
      lastActiveAt: this.lastActiveAt,
    };
    // After a failed write the next launch reads an older time, and at worst locks early.
    this.platform.secureStorage.setItem(STORAGE_KEY, JSON.stringify(stored)).catch(() => {});
  }

  private updateState(changes: Partial<AppLockState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }
}
