import type { AxiosAdapter, AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';

import { createHttpClient, REQUEST_TIMEOUT_MS } from '../../../services/api/createHttpClient';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import type { ApiRequest } from '../../../services/api/sendRequest';
import {
  buildErrorResponse,
  createFakeApi,
  FakeResponse,
  type FakeHandler,
} from '../../support/fakeApi';

const API_URL = 'https://api.example.test';

function sendTo(handler: FakeHandler, request: ApiRequest = {}) {
  const { httpAdapter } = createFakeApi({ 'GET /jobs': handler });
  return createHttpClient(API_URL, httpAdapter).send({ url: '/jobs', ...request });
}

function buildHtmlResponse(status: number) {
  return new FakeResponse(status, '<html>Guest Wi-Fi</html>', { 'content-type': 'text/html' });
}

/** Starts a request that the server never answers. */
async function startStalledRequest(request: ApiRequest) {
  let sentConfig: InternalAxiosRequestConfig | undefined;
  const adapter: AxiosAdapter = (config) =>
    new Promise((_, reject) => {
      sentConfig = config;
      config.signal?.addEventListener?.('abort', () => reject(new Error('aborted')));
    });
  const onError = jest.fn();
  createHttpClient(API_URL, adapter)
    .send({ url: '/waybills', method: 'POST', ...request })
    .catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  return {
    onError,
    reportProgress: (loaded = 0) =>
      sentConfig?.onUploadProgress?.({ loaded } as AxiosProgressEvent),
  };
}

beforeEach(() => jest.useFakeTimers());

test('a JSON response resolves with its body', async () => {
  await expect(sendTo({ items: [] })).resolves.toEqual({ items: [] });
});

test('an API error carries its status, code and fields', async () => {
  const response = buildErrorResponse(422, 'validation_error', { rate: 'too large' });

  await expect(sendTo(response)).rejects.toMatchObject({
    kind: 'rejection',
    status: 422,
    code: 'validation_error',
    fields: { rate: 'too large' },
  });
});

test.each([200, 302, 401, 404, 511])(
  'a captive portal’s %i page is a network error',
  async (status) => {
    await expect(sendTo(buildHtmlResponse(status))).rejects.toMatchObject({
      kind: 'network',
      status: undefined,
    });
  },
);

test('a captive portal’s page is not accepted as a downloaded file', async () => {
  await expect(
    sendTo(buildHtmlResponse(200), { responseType: 'arraybuffer' }),
  ).rejects.toMatchObject({ kind: 'network' });
});

test('a refused download carries the API’s code', async () => {
  const body = new TextEncoder().encode('{"code": "not_found", "detail": "no such key"}');

  await expect(
    sendTo(new FakeResponse(404, body), { responseType: 'arraybuffer' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a proxy’s 413 page is a rejection with a readable reason', async () => {
  const message = await sendTo(buildHtmlResponse(413)).catch(getErrorMessage);

  expect(message).toBe('That file is too large to send.');
});

test('a proxy’s 502 page is a server error', async () => {
  await expect(sendTo(buildHtmlResponse(502))).rejects.toMatchObject({ kind: 'server' });
});

test('a rate limit says how long to wait', async () => {
  const response = new FakeResponse(429, { code: 'rate_limited' }, { 'retry-after': '790' });

  expect(await sendTo(response).catch(getErrorMessage)).toBe(
    'Too many tries. Wait 14 minutes and try again.',
  );
});

test('a request with no response times out after 15 seconds', async () => {
  const { onError } = await startStalledRequest({ data: {} });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('an upload that keeps making progress does not time out', async () => {
  const { onError, reportProgress } = await startStalledRequest({ data: new FormData() });

  for (let eventIndex = 0; eventIndex < 6; eventIndex += 1) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    reportProgress();
  }

  expect(onError).not.toHaveBeenCalled();
});

test('a 600 kB photo in the send buffer has time to leave at 10 kB/s', async () => {
  const { onError, reportProgress } = await startStalledRequest({ data: new FormData() });
  reportProgress(600_000);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onError).not.toHaveBeenCalled();
});

test('an upload with steady progress times out soon after it stalls', async () => {
  const { onError, reportProgress } = await startStalledRequest({ data: new FormData() });
  for (let uploadedBytes = 10_000; uploadedBytes <= 400_000; uploadedBytes += 10_000) {
    reportProgress(uploadedBytes);
  }

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('an upload times out once its progress stops', async () => {
  const { onError, reportProgress } = await startStalledRequest({ data: new FormData() });
  reportProgress();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('a request that its caller aborts is cancelled, not timed out', async () => {
  const controller = new AbortController();
  const { onError } = await startStalledRequest({ signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'cancelled' }));
});
