import { ERROR_MESSAGES } from '../../constants/errorMessages';
import {
  FALLBACK_ERROR_MESSAGES,
  STATUS_ERROR_MESSAGES,
} from '../../constants/errorMessages/common';
import { ApiError } from './apiError';

const SECONDS_PER_MINUTE = 60;

function getRateLimitMessage(retryAfterSeconds: number): string {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE));
  return `Too many tries. Wait ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`} and try again.`;
}

/** Returns the user's wording for a rejection that was stored as its `code` and `status`. */
export function getRejectionMessage(rejection: { code?: string; status?: number }): string {
  return (
    ERROR_MESSAGES[rejection.code ?? ''] ??
    STATUS_ERROR_MESSAGES[rejection.status ?? 0] ??
    FALLBACK_ERROR_MESSAGES.rejection
  );
}

/** Returns the user's wording for any thrown value. It never contains a code or technical detail. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_ERROR_MESSAGES.unknown;
  }
  if (error.kind !== 'rejection') {
    return FALLBACK_ERROR_MESSAGES[error.kind];
  }
  if (error.status === 429 && error.retryAfterSeconds !== undefined) {
    return getRateLimitMessage(error.retryAfterSeconds);
  }
  return getRejectionMessage(error);
}
