import type { ApiClient } from '../api/apiClient';
import type { ChangeEvent } from '../api/syncApi';
import type { Clock } from '../clock';
import type { OpenEventStream } from '../platform/eventStream';
import { getBackoffDelayMs } from './backoff';
import type { SyncEngine } from './syncEngine';

export const POLL_INTERVAL_MS = 20_000;
/** The server sends a heartbeat every 15 s. A stream that is silent for longer is not trusted. */
export const SILENCE_TIMEOUT_MS = 20_000;
/** react-native-sse keeps the whole response in memory, so the stream is replaced regularly. */
export const STREAM_LIFETIME_MS = 300_000;

interface LiveUpdatesOptions {
  api: ApiClient;
  clock: Clock;
  engine: Pick<SyncEngine, 'sync' | 'handleServerEvent'>;
  openEventStream: OpenEventStream;
}

type TimerName = 'poll' | 'silence' | 'connect';

/** Hands each event to the engine, and has it sync every 20 s for as long as no event arrives. */
export class LiveUpdates {
  private readonly timers = new Map<TimerName, () => void>();
  /** Identifies the current connection, so that callbacks of an earlier one are ignored. */
  private connection: { close?: () => void } | null = null;
  private failureCount = 0;

  constructor(private readonly options: LiveUpdatesOptions) {}

  /** Opens the stream, or replaces the open one. */
  start(): void {
    this.failureCount = 0;
    this.schedulePoll();
    void this.connect();
  }

  stop(): void {
    this.disconnect();
    this.timers.forEach(cancelTimer => cancelTimer());
  }

  private async connect(): Promise<void> {
    this.disconnect();
    const connection: { close?: () => void } = {};
    this.connection = connection;
    this.setTimer('connect', STREAM_LIFETIME_MS, () => this.connect());
    this.setTimer('silence', SILENCE_TIMEOUT_MS, () => this.scheduleReconnect());

    const { api, engine, openEventStream } = this.options;
    // Without tokens the silence timer reconnects, and the next poll reports the cause.
    const tokens = await api.getTokens().catch(() => null);
    if (!tokens || this.connection !== connection) {
      return;
    }
    connection.close = openEventStream({
      url: `${api.apiUrl}/events`,
      accessToken: tokens.accessToken,
      onChange: data => {
        if (this.connection === connection) {
          this.handleEvent(data);
        }
      },
      onClose: statusCode => {
        if (this.connection !== connection) {
          return;
        }
        // A request refreshes an expired token, or reveals a lost network or a revoked access.
        if (this.failureCount === 0 || statusCode === 401) {
          void engine.sync();
        }
        this.scheduleReconnect();
      },
    });
  }

  private handleEvent(data: string): void {
    this.failureCount = 0;
    this.schedulePoll();
    this.setTimer('silence', SILENCE_TIMEOUT_MS, () => this.scheduleReconnect());
    void this.options.engine.handleServerEvent(JSON.parse(data) as ChangeEvent);
  }

  private schedulePoll(): void {
    this.setTimer('poll', POLL_INTERVAL_MS, () => {
      this.schedulePoll();
      void this.options.engine.sync();
    });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.setTimer('connect', getBackoffDelayMs(this.failureCount), () => this.connect());
  }

  private disconnect(): void {
    const { connection } = this;
    this.connection = null;
    connection?.close?.();
    this.timers.get('silence')?.();
  }

  private setTimer(name: TimerName, delayMs: number, callback: () => void): void {
    this.timers.get(name)?.();
    this.timers.set(name, this.options.clock.startTimer(callback, delayMs));
  }
}
