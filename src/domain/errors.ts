/** A failure with a stable `code`, which screens translate into the user's words. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** Returns the code of an AppError, and `unexpected` for any other thrown value. */
export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unexpected';
}
