import type { Schemas } from '../../domain/entities';
import { addAccessToken, type ApiClient } from './apiClient';
import type { Tokens } from './tokenStore';

/** Who is signed in, and where she stands with a practice. */
export type Identity = Schemas['Identity'];

/** What every request that starts a session says about the installation. */
export interface DeviceDescription {
  deviceId: string;
  deviceName: string;
}

export type Credentials = Pick<Schemas['SignInRequest'], 'email' | 'password' | 'language'>;

export function postSignIn(api: ApiClient, data: Credentials & DeviceDescription): Promise<Tokens> {
  return api.requestPublic({ method: 'POST', url: '/auth/sign-in', data });
}

export function postSignOut(api: ApiClient, { refreshToken }: Tokens): Promise<void> {
  return api.requestPublic({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
}

export function postJoinCode(api: ApiClient, joinCode: string): Promise<unknown> {
  return api.request({ method: 'POST', url: '/practices/join', data: { joinCode } });
}

/** Returns the identity of the session, or that of `tokens` that the client does not hold yet. */
export function fetchIdentity(api: ApiClient, tokens?: Tokens): Promise<Identity> {
  const config = { url: '/auth/me' };
  return tokens ? api.requestPublic(addAccessToken(config, tokens)) : api.request(config);
}
