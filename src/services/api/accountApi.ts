import type { Schemas } from '../../domain/entities';
import type { ApiClient } from './apiClient';
import type { Tokens } from './tokenStore';

export type CodePurpose = 'signUp' | 'passwordReset';

const CODE_URLS: Record<CodePurpose, string> = {
  signUp: '/auth/sign-up',
  passwordReset: '/auth/forgot-password',
};

/** Resolves whether or not the address has an account. */
export function requestCode(
  api: ApiClient,
  purpose: CodePurpose,
  data: Schemas['CodeRequest'],
): Promise<void> {
  return api.requestPublic({ method: 'POST', url: CODE_URLS[purpose], data });
}

export function verifyEmail(api: ApiClient, data: Schemas['VerifyEmailRequest']): Promise<Tokens> {
  return api.requestPublic({ method: 'POST', url: '/auth/verify-email', data });
}

export function resetPassword(
  api: ApiClient,
  data: Schemas['ResetPasswordRequest'],
): Promise<Tokens> {
  return api.requestPublic({ method: 'POST', url: '/auth/reset-password', data });
}

export function changePassword(
  api: ApiClient,
  data: Schemas['ChangePasswordRequest'],
): Promise<void> {
  return api.request({ method: 'POST', url: '/auth/change-password', data });
}

export function deleteAccount(
  api: ApiClient,
  data: Schemas['DeleteAccountRequest'],
): Promise<void> {
  return api.request({ method: 'POST', url: '/auth/delete-account', data });
}

export function createPractice(
  api: ApiClient,
  data: Schemas['CreatePracticeRequest'],
): Promise<Schemas['JoinedPractice']> {
  return api.request({ method: 'POST', url: '/practices', data });
}
