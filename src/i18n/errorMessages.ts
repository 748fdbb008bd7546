import { errors } from './en/errors';
import { i18n } from './i18n';

export type ErrorCode = keyof typeof errors;

function isKnownErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(errors, value);
}

/** Accepts an error code, or any error that has a `code`. Returns `unknown` for other values. */
export function toKnownErrorCode(error: unknown): ErrorCode {
  const errorCode =
    typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return isKnownErrorCode(errorCode) ? errorCode : 'unknown';
}

/** Returns the user's words for an error code, or for any error that has a `code`. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${toKnownErrorCode(error)}`);
}
