import { AxiosError, isAxiosError } from 'axios';
import { AppError } from '../../domain/errors';

/**
 * A failed request. `code` is the server's `errorCode`, or `network_error`, `timeout`,
 * `server_error` (an answer without an `errorCode`) or `cancelled`.
 */
export class ApiError extends AppError {
  constructor(
    code: string,
    message: string,
    readonly statusCode?: number,
    readonly body?: unknown,
  ) {
    super(code, message);
    this.name = 'ApiError';
  }
}

const TRANSPORT_ERROR_CODES: Record<string, string> = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

/** Converts an axios error, and returns any other value unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<{ errorCode?: string; message?: string } | null>(error)) {
    return error;
  }
  if (!error.response?.status) {
    return new ApiError(TRANSPORT_ERROR_CODES[error.code ?? ''] ?? 'network_error', error.message);
  }
  const { data, status } = error.response;
  return new ApiError(
    data?.errorCode ?? 'server_error',
    data?.message ?? error.message,
    status,
    data,
  );
}
