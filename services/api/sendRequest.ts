import type { AxiosRequestConfig } from 'axios';

/** The last argument of every generated API function. */
export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'onUploadProgress' | 'responseType'
> {
  /** Sends no access token, and does not refresh the session after a 401. */
  isAnonymous?: boolean;
  /** Cancels the request unless this user is still the signed-in user when it is sent. */
  expectedUserId?: string;
}

export type ApiRequest = AxiosRequestConfig & RequestOptions;

export interface ApiClient {
  /** Resolves with the parsed response body, or rejects with an `ApiError`. */
  send<ResponseBody>(request: ApiRequest): Promise<ResponseBody>;
}

// The generated functions are module-level and take no client, so it is registered here.
let apiClient: ApiClient | undefined;

export function registerApiClient(client: ApiClient): void {
  apiClient = client;
}

/** The orval mutator: every generated API function sends its request through this. */
export function sendRequest<ResponseBody>(
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<ResponseBody> {
  if (apiClient === undefined) {
    throw new Error(`sendRequest was called for url=${config.url} before registerApiClient`);
  }
  return apiClient.send<ResponseBody>({ ...config, ...options });
}
