import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { AppError, getErrorCode } from '../../domain/errors';
import { Emitter } from '../emitter';
import type { SecureStorage } from '../platform/secureStorage';
import { ApiError, toApiError } from './apiError';
import { type Tokens, TokenStore } from './tokenStore';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  apiUrl: string;
  secureStorage: SecureStorage;
  httpAdapter?: AxiosAdapter;
}

/** Calls the API. Every request rejects with an AppError, which is an ApiError once it was sent. */
export class ApiClient {
  /** Emits the error code of each failed authenticated request. The session reacts to some. */
  readonly failures = new Emitter<string>();
  readonly apiUrl: string;
  private readonly http: AxiosInstance;
  private readonly tokenStore: TokenStore;
  private pendingRefresh: Promise<void> | null = null;
  /** Changes at sign-in and sign-out, so that no request continues under another account. */
  private sessionVersion = 0;

  constructor({ apiUrl, secureStorage, httpAdapter }: ApiClientOptions) {
    this.apiUrl = apiUrl;
    this.tokenStore = new TokenStore(secureStorage);
    this.http = axios.create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      adapter: httpAdapter,
      // A truncated or non-JSON body must fail instead of being returned as a string.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  /** Sends `config` without credentials. */
  async requestPublic<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await this.http.request<Body>(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** Sends `config` with the access token. If that has expired, refreshes it and sends again. */
  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { sessionVersion } = this;
    try {
      const tokens = await this.getTokens();
      try {
        return await this.requestPublic<Body>(addAccessToken(config, tokens));
      } catch (error) {
        if (getErrorCode(error) !== 'invalid_token') {
          throw error;
        }
      }
      await this.refreshTokens(tokens, sessionVersion);
      const newTokens = await this.getTokens();
      this.assertSameSession(sessionVersion);
      return await this.requestPublic<Body>(addAccessToken(config, newTokens));
    } catch (error) {
      if (sessionVersion === this.sessionVersion) {
        this.failures.emit(getErrorCode(error));
      }
      throw error;
    }
  }

  async getTokens(): Promise<Tokens> {
    const tokens = await this.tokenStore.read();
    if (!tokens) {
      throw new ApiError('invalid_refresh_token', 'The keychain holds no refresh token.');
    }
    return tokens;
  }

  /** Starts a session with `tokens`, or ends it if they are null. */
  replaceTokens(tokens: Tokens | null): Promise<void> {
    this.sessionVersion += 1;
    this.pendingRefresh = null;
    return this.tokenStore.write(tokens);
  }

  /** Requests that fail together share one refresh. One that fails after it needs none. */
  private async refreshTokens(expiredTokens: Tokens, sessionVersion: number): Promise<void> {
    const currentTokens = await this.getTokens();
    this.assertSameSession(sessionVersion);
    if (currentTokens === expiredTokens) {
      this.pendingRefresh ??= this.redeemRefreshToken(expiredTokens, sessionVersion).finally(() => {
        if (sessionVersion === this.sessionVersion) {
          this.pendingRefresh = null;
        }
      });
      await this.pendingRefresh;
    }
  }

  private async redeemRefreshToken(
    { refreshToken }: Tokens,
    sessionVersion: number,
  ): Promise<void> {
    const tokens = await this.requestPublic<Tokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    this.assertSameSession(sessionVersion);
    await this.tokenStore.write(tokens);
  }

  private assertSameSession(sessionVersion: number): void {
    if (sessionVersion !== this.sessionVersion) {
      throw new AppError('signed_out', 'The session ended while the request was in flight.');
    }
  }
}

export function addAccessToken(config: AxiosRequestConfig, tokens: Tokens): AxiosRequestConfig {
  return {
    ...config,
    headers: { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` },
  };
}
