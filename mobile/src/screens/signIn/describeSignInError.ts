import { ApiError, ConnectionError } from '@/services/errors';
import type { ErrorCode } from '@/types/api';
import { formatCount } from '@/utils/counts';

export const INVALID_EMAIL_MESSAGE = 'Enter an email like you@example.com.';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: INVALID_EMAIL_MESSAGE,
  invalid_code: 'That code isn’t right. Send a new code.',
  code_expired: 'That code has expired. Send a new code.',
  too_many_attempts: 'Too many wrong codes. Send a new code, or try again tomorrow.',
  account_deleted: 'This account was just deleted. Send a new code to start over.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
};

export function describeSignInError(error: Error): string {
  if (error instanceof ConnectionError) {
    return 'Needs a connection';
  }
  const apiError = error instanceof ApiError ? error : undefined;
  if (apiError?.remainingAttemptCount) {
    return `That code isn’t right. ${formatCount(apiError.remainingAttemptCount, 'try', 'tries')} left.`;
  }
  return (apiError && MESSAGES[apiError.code]) ?? 'Sign-in isn’t working right now. Try again.';
}
