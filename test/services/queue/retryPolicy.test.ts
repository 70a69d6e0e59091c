import { REQUEST_TIMEOUT_MS } from '../../../services/api/createHttpClient';
import { buildErrorResponse, FakeResponse } from '../../support/fakeApi';
import { createFakeSocketServer } from '../../support/fakeSocketServer';
import { getPhotoFiles } from '../../support/fakeUploadServer';
import {
  createQueueTestApp,
  dropConnection,
  enqueueSignedWaybill,
  enqueueWaybill,
  flushPromises,
  getUnsentItems,
  interceptRoute,
  relaunchApp,
  setOnline,
  stallUntilAborted,
} from '../../support/queue';

const HOUR_MS = 3_600_000;
const SERVER_ERROR = buildErrorResponse(500, 'internal_error');

describe('server errors', () => {
  async function failWaybill() {
    const app = await createQueueTestApp();
    const requestTimesMs: number[] = [];
    const restoreRoute = interceptRoute(app, 'POST /waybills', () => {
      requestTimesMs.push(Date.now());
      return SERVER_ERROR;
    });
    const { clientId } = await enqueueWaybill(app);
    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
    return { app, clientId, requestTimesMs, restoreRoute };
  }

  it('are retried after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const { requestTimesMs } = await failWaybill();

    const delaysSeconds = requestTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - requestTimesMs[index]!) / 1000);

    expect(delaysSeconds).toEqual([5, 30, 120, 600, 600, 600, 600]);
  });

  it('mark the item failed after 8 attempts', async () => {
    const { app } = await failWaybill();

    expect(getUnsentItems(app)).toMatchObject([{ state: 'failed', attempts: 8 }]);
  });

  it('reach the limit even when the post without a file succeeds each time', async () => {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /waybills', (request, forward) =>
      getPhotoFiles(request).length > 0 ? SERVER_ERROR : forward(request),
    );
    await enqueueWaybill(app);

    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(getUnsentItems(app)).toMatchObject([{ state: 'failed', attempts: 8 }]);
  });

  it('give a failed item one more attempt at a reconnect', async () => {
    const { app, requestTimesMs } = await failWaybill();

    await setOnline(app, false);
    await setOnline(app, true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(requestTimesMs).toHaveLength(9);
  });

  it('give a failed item one more attempt at launch', async () => {
    const { app, requestTimesMs } = await failWaybill();

    await relaunchApp(app);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(requestTimesMs).toHaveLength(9);
  });

  it('end with Retry once the server has recovered', async () => {
    const { app, clientId, restoreRoute } = await failWaybill();
    restoreRoute();

    app.services.queue.retry(clientId);
    await flushPromises();

    expect(getUnsentItems(app)).toEqual([]);
  });

  it('never allow the item to be dismissed', async () => {
    const { app, clientId } = await failWaybill();

    await app.services.queue.dismiss(clientId);

    expect(getUnsentItems(app)).toHaveLength(1);
  });
});

describe('errors that do not count', () => {
  it('upload with no tap after the server was unreachable for 18 hours', async () => {
    const app = await createQueueTestApp();
    const restoreRoute = interceptRoute(app, 'POST /waybills', dropConnection);
    await enqueueSignedWaybill(app);
    await jest.advanceTimersByTimeAsync(18 * HOUR_MS);

    restoreRoute();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(getUnsentItems(app)).toEqual([]);
  });

  it('are retried at once after a first timeout, and with backoff after a second', async () => {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /waybills', stallUntilAborted);
    await enqueueWaybill(app);

    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

    expect(getUnsentItems(app)).toMatchObject([{ backoffCount: 2, retryDelayMs: 30_000 }]);
  });

  it('stop waiting as soon as the socket reconnects', async () => {
    const { openSocket, closeSocket } = createFakeSocketServer();
    const app = await createQueueTestApp({ openSocket });
    const restoreRoute = interceptRoute(app, 'POST /waybills', dropConnection);
    await enqueueWaybill(app);
    restoreRoute();

    closeSocket(1006);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(app.server.records).toHaveLength(1);
  });

  it('wait for Retry-After on a 429', async () => {
    const app = await createQueueTestApp({
      handlers: { 'POST /waybills': new FakeResponse(429, '', { 'retry-after': '90' }) },
    });

    await enqueueWaybill(app);

    expect(getUnsentItems(app)).toMatchObject([{ attempts: 0, retryDelayMs: 90_000 }]);
  });
});

describe('a rejection', () => {
  async function rejectWaybill() {
    const app = await createQueueTestApp();
    const restoreRoute = interceptRoute(app, 'POST /waybills', () =>
      buildErrorResponse(409, 'job_cancelled'),
    );
    return { app, restoreRoute, ...(await enqueueSignedWaybill(app, { photoCount: 3 })) };
  }

  it('shows its reason in a notification', async () => {
    const { app } = await rejectWaybill();

    expect(app.device.push.shownMessages.getState()).toMatchObject([
      {
        title: 'Waybill for #1001 was not sent',
        body: 'Dispatch cancelled this job.',
        deepLink: '/queue',
      },
    ]);
  });

  it('keeps the local files', async () => {
    const { app } = await rejectWaybill();

    expect(app.device.files.listNames()).toHaveLength(3);
  });

  it('is not retried at launch', async () => {
    const { app } = await rejectWaybill();

    await relaunchApp(app);

    expect(app.api.getRequests('POST /waybills')).toHaveLength(1);
  });

  it('is sent with its signature on Retry once the server accepts it', async () => {
    const { app, clientId, restoreRoute } = await rejectWaybill();
    restoreRoute();

    app.services.queue.retry(clientId);
    await flushPromises();

    expect(app.server.records.map(({ route }) => route)).toEqual([
      'POST /waybills',
      'POST /signatures',
    ]);
  });

  it('is removed with its files and its signature on Dismiss', async () => {
    const { app, clientId } = await rejectWaybill();

    await app.services.queue.dismiss(clientId);

    expect(getUnsentItems(app)).toEqual([]);
    expect(app.device.files.listNames()).toEqual([]);
  });
});
