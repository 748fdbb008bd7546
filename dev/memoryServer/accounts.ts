import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/domain/entities';
import { HttpError } from './http';

type Tokens = Schemas['TokenPair'];

export interface Account {
  id: string;
  email: string;
  password: string;
  practitionerId: string;
  /** Null until the account joins the practice. */
  status: Schemas['MembershipStatus'] | null;
}

export interface DeviceSession {
  account: Account;
  deviceId: string;
  isRevoked: boolean;
}

/** Accounts and their tokens. A refresh token stays redeemable until its successor is used. */
export class Accounts {
  private readonly accounts: Account[] = [];
  private readonly accessTokens = new Map<string, DeviceSession>();
  private readonly refreshTokens = new Map<string, { session: DeviceSession; parent?: string }>();

  add(fields: Omit<Account, 'id'>): Account {
    const account = { ...fields, id: randomUUID() };
    this.accounts.push(account);
    return account;
  }

  signIn({ email, password, deviceId }: Schemas['SignInRequest']): Tokens {
    const account = this.accounts.find(other => other.email === email);
    if (account?.password !== password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return this.issueTokens({ account, deviceId: deviceId ?? randomUUID(), isRevoked: false });
  }

  refresh(refreshToken: string): Tokens {
    const grant = this.refreshTokens.get(refreshToken);
    if (!grant || grant.session.isRevoked) {
      throw new HttpError(401, grant ? 'device_revoked' : 'invalid_refresh_token');
    }
    this.refreshTokens.delete(grant.parent ?? '');
    return this.issueTokens(grant.session, refreshToken);
  }

  signOut(refreshToken: string): void {
    this.refreshTokens.delete(refreshToken);
  }

  authenticate(accessToken = ''): DeviceSession {
    const session = this.accessTokens.get(accessToken);
    if (!session || session.isRevoked) {
      throw new HttpError(401, session ? 'device_revoked' : 'invalid_token');
    }
    return session;
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  expireAllTokens(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  revokeDevice(deviceId: string): void {
    for (const { session } of this.refreshTokens.values()) {
      session.isRevoked ||= session.deviceId === deviceId;
    }
  }

  private issueTokens(session: DeviceSession, parent?: string): Tokens {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.accessTokens.set(tokens.accessToken, session);
    this.refreshTokens.set(tokens.refreshToken, { session, parent });
    return tokens;
  }
}
