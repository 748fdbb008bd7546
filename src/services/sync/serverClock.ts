import { DAY_MS, type Instant, MINUTE_MS } from '../../domain/civilDates';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import type { Clock } from '../clock';

export interface ClockMeasurement {
  /** The server's time minus the device's. */
  offsetMs: number;
  serverTimeMs: number;
}

const TOLERATED_OFFSET_MS = 5 * MINUTE_MS;
/** Longer than a device stays offline, so that a correction cannot be mistaken for elapsed time. */
const CORRECTION_THRESHOLD_MS = 60 * DAY_MS;

/** The device's clock plus the offset last measured from the server's. */
export class ServerClock {
  constructor(
    private readonly deviceClock: Clock,
    public measurement: ClockMeasurement | null,
  ) {}

  now(): number {
    return this.deviceClock.now() + this.getOffsetMs();
  }

  getInstant(): Instant {
    return new Date(this.now()).toISOString();
  }

  isDeviceClockWrong(): boolean {
    return Math.abs(this.getOffsetMs()) > TOLERATED_OFFSET_MS;
  }

  /** Runs `sendRequest` and measures the offset from its answer. */
  async measureOffset<Answer extends { serverTime: Instant }>(
    sendRequest: () => Promise<Answer>,
  ): Promise<Answer> {
    const sentAt = this.deviceClock.now();
    const answer = await sendRequest();
    const durationMs = this.deviceClock.now() - sentAt;
    // Any other duration means that the app was suspended or its clock was set meanwhile.
    if (durationMs >= 0 && durationMs <= REQUEST_TIMEOUT_MS) {
      const serverTimeMs = Date.parse(answer.serverTime);
      const offsetMs = Math.round(serverTimeMs - sentAt - durationMs / 2);
      this.measurement = { offsetMs, serverTimeMs };
    }
    return answer;
  }

  getOffsetMs(): number {
    if (!this.measurement) {
      return 0;
    }
    const { offsetMs, serverTimeMs } = this.measurement;
    const deviceTimeMs = this.deviceClock.now();
    // The user corrected a clock that was months off, and the device has not synced since.
    const isCorrected =
      Math.abs(offsetMs) > CORRECTION_THRESHOLD_MS &&
      Math.abs(deviceTimeMs - serverTimeMs) < CORRECTION_THRESHOLD_MS / 2;
    // A clock that was set back since, such as to 1970, cannot make it earlier than the last pull.
    return Math.max(isCorrected ? 0 : offsetMs, serverTimeMs - deviceTimeMs);
  }
}
