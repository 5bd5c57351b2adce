import type { ErrorCode } from '@/types/api';

/** No usable response arrived: no connection, a timeout or a cancellation. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The server answered with an error. Callers branch on `code` and show their own text. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly remainingAttemptCount?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
