import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { ChangeEvent } from '../../src/services/api/syncApi';
import type { Clock } from '../../src/services/clock';
import { Emitter } from '../../src/services/emitter';
import type { EventStreamOptions, OpenEventStream } from '../../src/services/platform/eventStream';
import type { MemoryRequest, MemoryResponse } from './http';
import type { MemoryServer } from './memoryServer';

/** What a request can end in: an answer, a broken connection, or no answer until its timeout. */
export type NetworkResult = MemoryResponse | 'disconnect' | 'stall';

/** Decides the result of a request. Calling `forward` lets the server handle it. */
export type Interceptor = (
  forward: () => MemoryResponse,
  request: MemoryRequest,
) => NetworkResult | Promise<NetworkResult>;

/** One device's link to a MemoryServer, with the faults of a mobile network. */
export class MemoryNetwork {
  /** The device's connectivity events. Going offline or online does not emit one by itself. */
  readonly connectivity = new Emitter<void>();
  readonly requests: MemoryRequest[] = [];
  readonly openStreams = new Set<EventStreamOptions>();
  openedStreamCount = 0;
  /** As behind a buffering proxy: streams open, and deliver nothing. */
  isStreamBuffered = false;
  private isOffline = false;
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(
    private readonly server: MemoryServer,
    private readonly clock: Clock,
  ) {
    server.records.revisions.subscribe(() => this.sendHeartbeat());
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const request = toMemoryRequest(config);
    const route = `${request.method} ${request.path}`;
    const forward = (): MemoryResponse => this.server.handleRequest(request);
    this.requests.push(request);
    const result = this.isOffline
      ? 'disconnect'
      : await (this.interceptors.get(route) ?? forward)(forward, request);
    if (result === 'disconnect') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (result === 'stall') {
      await new Promise<void>(resolve => {
        this.clock.startTimer(resolve, config.timeout || Infinity);
        config.signal?.addEventListener?.('abort', () => resolve());
      });
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    const body = await encodeBody(result.body, config);
    const response = { status: result.status, statusText: '', config, ...body };
    if (result.status >= 400) {
      throw new AxiosError(`HTTP ${result.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  readonly openEventStream: OpenEventStream = stream => {
    this.openedStreamCount += 1;
    this.openStreams.add(stream);
    void Promise.resolve().then(() =>
      this.isOffline ? this.closeStreams() : this.sendHeartbeat(),
    );
    return () => this.openStreams.delete(stream);
  };

  goOffline(): void {
    this.isOffline = true;
    this.closeStreams();
  }

  goOnline(): void {
    this.isOffline = false;
  }

  /** Intercepts every request to `route`, such as `GET /sync`, and returns the function that stops. */
  intercept(route: string, interceptor: Interceptor): () => void {
    this.interceptors.set(route, interceptor);
    return () => this.interceptors.delete(route);
  }

  interceptOnce(route: string, interceptor: Interceptor): void {
    const stopIntercepting = this.intercept(route, (forward, request) => {
      stopIntercepting();
      return interceptor(forward, request);
    });
  }

  /** The server handles the next request to `route`, and its answer never arrives. */
  loseNextResponse(route: string): void {
    this.interceptOnce(route, forward => {
      forward();
      return 'disconnect';
    });
  }

  listRequests(route: string): MemoryRequest[] {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  sendHeartbeat(): void {
    this.sendEvent({ rev: this.server.records.revision, delta: null });
  }

  sendEvent(event: ChangeEvent): void {
    if (!this.isOffline && !this.isStreamBuffered) {
      this.openStreams.forEach(stream => stream.onChange(JSON.stringify(event)));
    }
  }

  closeStreams(statusCode?: number): void {
    const streams = [...this.openStreams];
    this.openStreams.clear();
    streams.forEach(stream => stream.onClose(statusCode));
  }
}

async function encodeBody(body: unknown, config: InternalAxiosRequestConfig) {
  if (body instanceof Blob) {
    return { data: await body.arrayBuffer(), headers: { 'content-type': 'image/jpeg' } };
  }
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;
  return { data, headers: { 'content-type': 'application/json' } };
}

function toMemoryRequest(config: InternalAxiosRequestConfig): MemoryRequest {
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    path: config.url ?? '',
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
  };
}
