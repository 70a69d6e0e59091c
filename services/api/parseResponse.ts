import type { AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type { ErrorResponse } from './generated';

const NO_CONTENT_STATUS = 204;
const NETWORK_AUTHENTICATION_STATUS = 511;
/** Refusals that a reverse proxy makes on the API's behalf, without the API's error body. */
const PROXY_REJECTION_STATUSES = [413, 429];

function hasContentType(response: AxiosResponse, mediaType: string): boolean {
  return String(response.headers['content-type']).includes(mediaType);
}

function isApiSuccess(response: AxiosResponse): boolean {
  if (response.status === NO_CONTENT_STATUS) {
    return true;
  }
  if (response.status < 200 || response.status >= 300) {
    return false;
  }
  // axios leaves a body that is not valid JSON as a string.
  const isJsonExpected = response.config.responseType === undefined;
  return isJsonExpected
    ? typeof response.data === 'object'
    : !hasContentType(response, 'text/html');
}

function parseErrorBody(response: AxiosResponse): ErrorResponse | undefined {
  try {
    const body =
      response.config.responseType === 'arraybuffer'
        ? JSON.parse(new TextDecoder().decode(response.data))
        : response.data;
    return typeof body?.code === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the body of a successful response, and throws an `ApiError` for any other. */
export function parseResponse<ResponseBody>(response: AxiosResponse<ResponseBody>): ResponseBody {
  if (isApiSuccess(response)) {
    return response.data;
  }
  const { status, config, headers } = response;
  const errorBody = parseErrorBody(response);
  const message = `url=${config.url} returned status=${status}: ${errorBody?.detail ?? 'not an API response'}`;
  const details = {
    status,
    code: errorBody?.code,
    fields: errorBody?.fields ?? undefined,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_STATUS) {
    throw new ApiError('server', message, details);
  }
  if (errorBody !== undefined || PROXY_REJECTION_STATUSES.includes(status)) {
    throw new ApiError('rejection', message, details);
  }
  // A captive portal answered, so its status says nothing about the request.
  throw new ApiError('network', message);
}
