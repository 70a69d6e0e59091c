import { create, type AxiosAdapter, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import { createSendBufferEstimator } from './createSendBufferEstimator';
import { parseResponse } from './parseResponse';
import type { ApiClient, ApiRequest } from './sendRequest';

export const REQUEST_TIMEOUT_MS = 15_000;

function isFileTransfer(request: ApiRequest): boolean {
  return request.data instanceof FormData || request.responseType === 'arraybuffer';
}

/**
 * Sends requests without authentication. A request times out after `REQUEST_TIMEOUT_MS`, and a file
 * transfer after that long without progress. axios's own `timeout` covers only the whole request.
 */
export function createHttpClient(apiUrl: string, adapter: AxiosAdapter): ApiClient {
  const axiosInstance = create({
    baseURL: apiUrl,
    adapter,
    validateStatus: null,
    // FastAPI reads a list as `status=a&status=b`, without brackets.
    paramsSerializer: { indexes: null },
  });

  async function fetchResponse<ResponseBody>(
    request: ApiRequest,
  ): Promise<AxiosResponse<ResponseBody>> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    const restartTimer = (extraDelayMs: number): void => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS + extraDelayMs);
    };
    const estimateDrainTimeMs = createSendBufferEstimator();
    const progressListeners: ApiRequest = {
      onDownloadProgress: () => restartTimer(0),
      onUploadProgress: (event) => {
        restartTimer(estimateDrainTimeMs(event.loaded));
        request.onUploadProgress?.(event);
      },
    };

    if (request.signal?.aborted) {
      abortRequest();
    }
    request.signal?.addEventListener?.('abort', abortRequest);
    try {
      return await axiosInstance.request<ResponseBody>({
        ...request,
        ...(isFileTransfer(request) && progressListeners),
        signal: controller.signal,
      });
    } catch (error) {
      if (request.signal?.aborted) {
        throw new ApiError('cancelled', `url=${request.url} was aborted by the caller`);
      }
      if (controller.signal.aborted) {
        throw new ApiError('timeout', `url=${request.url} stalled for ${REQUEST_TIMEOUT_MS} ms`);
      }
      throw new ApiError('network', `url=${request.url} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener?.('abort', abortRequest);
    }
  }

  return {
    send: async <ResponseBody>(request: ApiRequest) =>
      parseResponse(await fetchResponse<ResponseBody>(request)),
  };
}
