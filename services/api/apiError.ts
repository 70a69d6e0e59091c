/**
 * - `network`: no response, or a response that did not come from the API (a captive portal).
 * - `timeout`: no response in time, or no upload progress in time.
 * - `rejection`: a 4xx response.
 * - `server`: a 5xx response.
 * - `cancelled`: the caller aborted the request, or the signed-in user changed.
 */
export type ApiErrorKind = 'network' | 'timeout' | 'rejection' | 'server' | 'cancelled';

export interface ApiErrorDetails {
  status?: number;
  /** The API's error code. Absent when a proxy produced the response. */
  code?: string;
  /** Validation failures by field name. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the server was not reached, or its response was lost. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'network' || error.kind === 'timeout');
}

/** True when a read names a record that is missing or forbidden, or has a malformed id. */
export function isUnavailableError(error: unknown): boolean {
  return [403, 404, 422].some((status) => hasErrorStatus(error, status));
}
