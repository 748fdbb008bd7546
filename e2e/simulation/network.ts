import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { flushPromises, type ManualClock } from '../../dev/testing/manualClock';
import type { Schemas } from '../../src/domain/entities';
import type { Random } from './random';
import type { SimulationServer } from './server';

const FAULT_WEIGHTS = {
  none: 36,
  lostRequest: 2,
  lostResponse: 5,
  repeatedRequest: 3,
  lateRequest: 2,
  gatewayError: 1,
  captivePortal: 1,
};

type Fault = keyof typeof FAULT_WEIGHTS;

export interface Link {
  name: string;
  isOffline: boolean;
}

interface Request {
  link: Link;
  config: InternalAxiosRequestConfig;
}

/** A request that a device awaits. `outcome` is set while the answer is on its way back. */
interface Exchange extends Request {
  outcome?: AxiosResponse | AxiosError;
  settle(outcome: AxiosResponse | Error): void;
}

/** A push that the server handled, whether or not the device received the answer. */
export interface HandledPush {
  receivedAt: string;
  changes: Schemas['SyncChange'][];
  results: Schemas['ChangeResult'][];
}

interface NetworkOptions {
  clock: ManualClock;
  random: Random;
  server: SimulationServer;
  log(message: string): void;
}

/** Holds every request and answer until the simulation delivers it, so that a seed is repeatable. */
export class SimulatedNetwork {
  readonly pushes: HandledPush[] = [];
  hasFaults = false;
  requestCount = 0;
  private exchanges: Exchange[] = [];
  /** Requests that will still reach the server, although no device awaits their answer. */
  private readonly lateRequests: Request[] = [];

  constructor(private readonly options: NetworkOptions) {}

  createAdapter(link: Link): AxiosAdapter {
    return config =>
      new Promise((resolve, reject) => {
        const exchange: Exchange = {
          link,
          config,
          settle: outcome => {
            this.exchanges = this.exchanges.filter(other => other !== exchange);
            config.signal?.removeEventListener?.('abort', abort);
            return outcome instanceof Error ? reject(outcome) : resolve(outcome);
          },
        };
        const abort = (): void => {
          if (!exchange.outcome) {
            this.lateRequests.push(exchange);
          }
          exchange.settle(new CanceledError());
        };
        config.signal?.addEventListener?.('abort', abort);
        this.exchanges.push(exchange);
        if (link.isOffline) {
          exchange.settle(createNetworkError(config));
        }
      });
  }

  /** Delivers up to `maxCount` requests and answers of `link`, or of all links, in random order. */
  async deliverMessages(link?: Link, maxCount = Infinity): Promise<void> {
    for (let count = 0; count < maxCount; count++) {
      await flushPromises();
      const exchanges = this.exchanges.filter(exchange => !link || exchange.link === link);
      const exchange = this.options.random.findItem(exchanges);
      if (!exchange) {
        return;
      }
      if (exchange.link.isOffline) {
        exchange.settle(createNetworkError(exchange.config));
      } else if (exchange.outcome) {
        exchange.settle(exchange.outcome);
      } else {
        exchange.outcome = await this.deliverRequest(exchange);
      }
    }
    await flushPromises();
  }

  /** Delivers the messages of `link` without faults, and returns the result of `task`. */
  async deliverReliably<Result>(link: Link, task: Promise<Result>): Promise<Result> {
    const { hasFaults } = this;
    this.hasFaults = false;
    const [result] = await Promise.all([task, this.deliverMessages(link)]);
    this.hasFaults = hasFaults;
    return result;
  }

  async deliverLateRequests(): Promise<void> {
    for (const request of this.lateRequests.splice(0)) {
      await this.sendToServer(request, 'late');
    }
  }

  private async deliverRequest(request: Request): Promise<AxiosResponse | AxiosError> {
    const { config } = request;
    const fault: Fault = this.hasFaults ? this.options.random.pickKey(FAULT_WEIGHTS) : 'none';
    if (fault === 'lateRequest' || fault === 'repeatedRequest') {
      this.lateRequests.push(request);
    }
    if (fault === 'lostRequest' || fault === 'lateRequest' || fault === 'captivePortal') {
      this.options.log(`  ${describeRequest(request)} (${fault})`);
      return fault === 'captivePortal'
        ? createHtmlOutcome(config, 200)
        : new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    const response = await this.sendToServer(request, fault);
    if (fault === 'lostResponse') {
      return createNetworkError(config);
    }
    return fault === 'gatewayError' ? createHtmlOutcome(config, 502) : toOutcome(response);
  }

  private async sendToServer(request: Request, fault: Fault | 'late'): Promise<AxiosResponse> {
    const { clock, log, server } = this.options;
    const { config } = request;
    // Each request gets its own instant, which identifies its writes in the change log.
    const receivedAt = new Date(clock.now() + 1).toISOString();
    clock.setTime(receivedAt);
    const response = await server.handleRequest(config, receivedAt);
    this.requestCount += 1;

    const results: HandledPush['results'] | undefined =
      config.url === '/sync/changes' ? JSON.parse(response.data).results : undefined;
    if (results) {
      this.pushes.push({ receivedAt, changes: JSON.parse(config.data).changes, results });
    }
    const answer = results?.map(result => result.errorCode ?? 'ok').join() ?? response.status;
    log(`  ${describeRequest(request)} -> ${answer}${fault === 'none' ? '' : ` (${fault})`}`);
    if (response.status >= 500) {
      throw new Error(`${describeRequest(request)} answered ${response.status}.`);
    }
    return { ...response, config };
  }
}

function describeRequest({ link, config }: Request): string {
  const query = config.params?.since ? `?since=${config.params.since}` : '';
  return `${link.name} ${config.method?.toUpperCase()} ${config.url}${query}`;
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function createHtmlOutcome(
  config: InternalAxiosRequestConfig,
  status: number,
): AxiosResponse | AxiosError {
  const headers = { 'content-type': 'text/html' };
  return toOutcome({ config, data: '<html></html>', headers, status, statusText: '' });
}

function toOutcome(response: AxiosResponse): AxiosResponse | AxiosError {
  const { config, status } = response;
  return status < 400 ? response : new AxiosError(`HTTP ${status}`, '', config, null, response);
}
