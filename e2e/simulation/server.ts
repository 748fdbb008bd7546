import axios, { AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { Client } from 'pg';
import { queryDatabase } from '../../dev/stack/database';
import { createTemporaryStack, type TemporaryStack } from '../../dev/stack/temporaryStack';
import type { ChangeEvent } from '../../src/services/api/syncApi';
import type { TestPractice } from '../support/practice';

/** A row of the server's change log. */
export interface LogEntry {
  deviceId: string | null;
  entityId: string;
  newStatus: string | null;
  receivedAt: Date;
}

const sendOverHttp = axios.getAdapter('http');

/** The real API and PostgreSQL, started through `dev/simulation_api.py`. */
export class SimulationServer {
  private events: ChangeEvent[] = [];

  private constructor(
    private readonly stack: TemporaryStack,
    private readonly listener: Client,
    readonly url: string,
    readonly sampleJpeg: ArrayBuffer,
  ) {
    listener.on('notification', ({ payload }) => {
      const [, rev, deltaJson] = /^\S+ (\d+) (.*)$/s.exec(payload!)!;
      this.events.push({ rev: rev!, delta: deltaJson ? JSON.parse(deltaJson) : null });
    });
  }

  static async start(): Promise<SimulationServer> {
    const stack = await createTemporaryStack();
    const url = stack.environment.API_URL!;
    const command = `uvicorn dev.simulation_api:create_simulation_app --factory --port ${stack.ports.api} --log-level warning --timeout-keep-alive 600`;
    try {
      // No seed stops PostgreSQL, so a commit need not wait for the disk.
      await queryDatabase(
        stack.databaseUrl,
        `ALTER DATABASE ${stack.name} SET synchronous_commit = off`,
      );
      await stack.start([{ name: 'api', command }], [`${url}/health`]);
      const response = await fetch(`${url}/simulation/jpeg`);
      const listener = new Client(stack.databaseUrl);
      await listener.connect();
      await listener.query('LISTEN revisions');
      return new SimulationServer(stack, listener, url, await response.arrayBuffer());
    } catch (error) {
      await stack.destroy();
      throw error;
    }
  }

  async stop(): Promise<void> {
    await this.deleteAllData().finally(async () => {
      await this.listener.end();
      await this.stack.destroy();
    });
  }

  async deleteAllData(): Promise<void> {
    await axios.delete(`${this.url}/simulation/data`);
    await this.listEvents();
    this.events = [];
  }

  /** Returns the event of each commit so far. Unlike a stream, it does not depend on timing. */
  async listEvents(): Promise<readonly ChangeEvent[]> {
    // PostgreSQL sends the pending notifications before it answers.
    await this.listener.query('SELECT');
    return this.events;
  }

  async createPractice(timeZone: string, instant: string): Promise<TestPractice> {
    const { data } = await axios.post<TestPractice>(`${this.url}/simulation/practices`, null, {
      params: { time_zone: timeZone, has_rounds: false },
      headers: { 'Simulated-Time': instant },
    });
    return data;
  }

  /** Marks the missed visits and generates the visits of each series. */
  async runJobs(instant: string): Promise<void> {
    await axios.post(`${this.url}/simulation/jobs`, null, {
      headers: { 'Simulated-Time': instant },
    });
  }

  /** Has the server handle a device's request at `instant`. It resolves for any HTTP status. */
  handleRequest(config: InternalAxiosRequestConfig, instant: string): Promise<AxiosResponse> {
    return sendOverHttp({
      ...config,
      headers: AxiosHeaders.concat(config.headers, { 'Simulated-Time': instant }),
      onDownloadProgress: undefined,
      onUploadProgress: undefined,
      signal: undefined,
      timeout: 0,
      validateStatus: null,
    });
  }

  listLogEntries(): Promise<LogEntry[]> {
    return queryDatabase<LogEntry>(
      this.stack.databaseUrl,
      `SELECT device_id AS "deviceId", entity_id AS "entityId",
         new_values ->> 'status' AS "newStatus", received_at AS "receivedAt"
       FROM change_log`,
    );
  }
}
