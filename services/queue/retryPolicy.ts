import { ApiError } from '../api/apiError';
import type { QueueItem, QueueItemError, QueueItemProgress } from './queueItem';
import { PhotoUploadError } from './resumableUpload';

const MAX_SERVER_FAILURE_COUNT = 8;

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

// These describe the session or the moment, not the item: a deactivated driver's queue pauses.
const TRANSIENT_STATUSES = [401, 403, 408, 429];

/** Returns 5 s, 30 s and 2 min for a `failureCount` of 1 to 3, then 10 min. */
function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

function getDelayAfterErrorMs(error: unknown, failureCount: number): number | null {
  const apiError = error instanceof ApiError ? error : undefined;
  // A timeout has already taken longer than the first delay, and a weak link is up only briefly.
  if (apiError?.kind === 'timeout' && failureCount === 1) {
    return null;
  }
  return Math.max(getRetryDelayMs(failureCount), (apiError?.retryAfterSeconds ?? 0) * 1000);
}

function classifyError(error: unknown): QueueItemError {
  if (error instanceof PhotoUploadError) {
    return error.rejection
      ? { ...classifyError(error.rejection), photoId: error.photoId }
      : { kind: 'missing_file', photoId: error.photoId };
  }
  if (!(error instanceof ApiError)) {
    return { kind: 'unexpected' };
  }
  if (error.kind === 'server') {
    return { kind: 'server', status: error.status };
  }
  if (error.kind === 'rejection' && !TRANSIENT_STATUSES.includes(error.status ?? 0)) {
    return { kind: 'rejection', status: error.status, code: error.code };
  }
  return { kind: 'transient', status: error.status };
}

/** Returns the fields of `item` that change after a request for it threw `error`. */
export function getFailureProgress(item: QueueItem, error: unknown): Partial<QueueItemProgress> {
  const lastError = classifyError(error);
  if (lastError.kind === 'rejection') {
    return { state: 'rejected', lastError };
  }
  const attempts = lastError.kind === 'transient' ? item.attempts : item.attempts + 1;
  const hasReachedLimit = lastError.kind !== 'transient' && attempts >= MAX_SERVER_FAILURE_COUNT;
  if (hasReachedLimit || lastError.kind === 'missing_file') {
    return { state: 'failed', lastError, attempts };
  }
  const backoffCount = item.backoffCount + 1;
  const retryDelayMs = getDelayAfterErrorMs(error, backoffCount);
  return { state: 'queued', lastError, attempts, backoffCount, retryDelayMs };
}
