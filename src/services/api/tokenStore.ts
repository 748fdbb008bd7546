import type { Schemas } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { Mutex } from '../mutex';
import type { SecureStorage } from '../platform/secureStorage';

export type Tokens = Schemas['TokenPair'];

const TOKENS_KEY = 'tokens';

/** The token pair in the keychain, cached in memory after the first successful read. */
export class TokenStore {
  private readonly mutex = new Mutex();
  private cachedTokens: Tokens | null | undefined;

  constructor(private readonly secureStorage: SecureStorage) {}

  /** Rejects with `keychain_unavailable` while the keychain is locked. */
  read(): Promise<Tokens | null> {
    return this.accessKeychain(async () => {
      if (this.cachedTokens === undefined) {
        this.cachedTokens = JSON.parse((await this.secureStorage.getItem(TOKENS_KEY)) ?? 'null');
      }
      return this.cachedTokens ?? null;
    });
  }

  /** `tokens` stay in use until the app stops, even if the keychain refuses the write. */
  write(tokens: Tokens | null): Promise<void> {
    return this.accessKeychain(() => {
      this.cachedTokens = tokens;
      return tokens
        ? this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))
        : this.secureStorage.removeItem(TOKENS_KEY);
    });
  }

  private accessKeychain<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task).catch((error: unknown) => {
      throw new AppError('keychain_unavailable', `Keychain access failed: ${String(error)}`);
    });
  }
}
