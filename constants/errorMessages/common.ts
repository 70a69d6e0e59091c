/** Wording for error codes that any operation can return. */
export const COMMON_ERROR_MESSAGES: Record<string, string> = {
  user_not_active: 'Your account is not active. Ask your company’s admin.',
};

/** Wording for a rejection whose code has none, by HTTP status. */
export const STATUS_ERROR_MESSAGES: Record<number, string> = {
  401: 'Sign in again to continue.',
  403: 'Your role doesn’t allow that.',
  404: 'No longer available.',
  409: 'Someone else just changed this. Check it and try again.',
  413: 'That file is too large to send.',
  422: 'Some of the details aren’t right. Check them and try again.',
  429: 'Too many tries. Wait a few minutes and try again.',
};

/** Wording for a failure with no usable code or status, by its kind. */
export const FALLBACK_ERROR_MESSAGES = {
  network: 'Can’t reach Winchline. Check your signal and try again.',
  timeout: 'Winchline took too long to answer. Check your signal and try again.',
  server: 'Winchline is having trouble. Try again in a moment.',
  rejection: 'That wasn’t accepted. Check it and try again.',
  cancelled: 'That was interrupted. Try again.',
  unknown: 'Something went wrong. Try again.',
} as const;
