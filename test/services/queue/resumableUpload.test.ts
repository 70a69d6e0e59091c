import { getQueueItemProblem } from '../../../services/queue/describeQueueItem';
import { getPhotoFileName } from '../../../services/queue/photoFiles';
import { buildErrorResponse, FakeResponse } from '../../support/fakeApi';
import { getPhotoFiles } from '../../support/fakeUploadServer';
import {
  createQueueTestApp,
  dropConnection,
  enqueueSafetyReport,
  enqueueWaybill,
  flushPromises,
  getUnsentItems,
  interceptRoute,
  relaunchApp,
  SECOND_JOB,
  setOnline,
  waitForever,
  type QueueTestApp,
} from '../../support/queue';

function getFileCounts({ api }: QueueTestApp, route = 'POST /waybills') {
  return api.getRequests(route).map((request) => getPhotoFiles(request).length);
}

function getStoredContents({ server }: QueueTestApp) {
  return server.records.map((record) => Object.values(record.photos));
}

describe('a resumable upload', () => {
  it('posts a waybill without files, then one photo per request', async () => {
    const app = await createQueueTestApp();

    await enqueueWaybill(app, { photoCount: 3 });

    expect(getFileCounts(app)).toEqual([0, 1, 1, 1]);
  });

  it('posts a safety report before its photos', async () => {
    const app = await createQueueTestApp();

    await enqueueSafetyReport(app, 2);

    expect(getFileCounts(app, 'POST /safety-reports')).toEqual([0, 1, 1]);
  });

  it('deletes the local files once the server has every photo', async () => {
    const app = await createQueueTestApp();

    await enqueueWaybill(app);

    expect(app.device.files.listNames()).toEqual([]);
  });

  it('sends only the other 16 photos after the connection drops behind photo 4 of 20', async () => {
    const app = await createQueueTestApp();
    const restoreRoute = interceptRoute(app, 'POST /waybills', (request, forward) =>
      getStoredContents(app)[0]?.length === 4 ? dropConnection() : forward(request),
    );
    const { photos } = await enqueueWaybill(app, { photoCount: 20 });
    const earlierRequestCount = getFileCounts(app).length;

    restoreRoute();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getFileCounts(app).slice(earlierRequestCount)).toEqual([0, ...Array(16).fill(1)]);
    expect(app.server.records[0]?.photos).toEqual(
      Object.fromEntries(photos.map(({ id }, index) => [id, `page ${index + 1}`])),
    );
  });

  it('does not resend a photo whose reply was lost', async () => {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /waybills', async (request, forward) => {
      const reply = await forward(request);
      return getPhotoFiles(request).length > 0 ? dropConnection() : reply;
    });
    await enqueueWaybill(app, { photoCount: 1 });

    await jest.advanceTimersByTimeAsync(5_000);

    expect(getFileCounts(app)).toEqual([0, 1, 0]);
    expect(getUnsentItems(app)).toEqual([]);
  });

  it('resumes at launch with the same clientId after a kill in mid-upload', async () => {
    const app = await createQueueTestApp();
    const restoreRoute = interceptRoute(app, 'POST /waybills', (request, forward) =>
      getPhotoFiles(request).length > 0 ? waitForever() : forward(request),
    );
    await enqueueWaybill(app, { photoCount: 2 });
    restoreRoute();

    await relaunchApp(app);

    expect(getStoredContents(app)).toEqual([['page 1', 'page 2']]);
  });

  it('finishes a photo that takes 60 s in one request, as long as it makes progress', async () => {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /waybills', async (request, forward) => {
      const byteCount = getPhotoFiles(request).length * 600_000;
      for (let loaded = 10_000; loaded <= byteCount; loaded += 10_000) {
        await new Promise((resolve) => setTimeout(resolve, 1_000));
        request.config.onUploadProgress?.({ loaded, bytes: 10_000, lengthComputable: false });
      }
      return request.config.signal?.aborted ? dropConnection() : forward(request);
    });
    await enqueueWaybill(app, { photoCount: 1 });

    await jest.advanceTimersByTimeAsync(61_000);

    expect(getFileCounts(app)).toEqual([0, 1]);
    expect(getUnsentItems(app)).toEqual([]);
  });

  it.each([
    ['HTML', '<html>Sign in to the camp Wi-Fi</html>'],
    ['JSON', { captive: true }],
  ])('keeps the item and its files when a captive portal answers 200 with %s', async (_, body) => {
    const app = await createQueueTestApp({
      handlers: { 'POST /waybills': new FakeResponse(200, body) },
    });

    await enqueueWaybill(app, { photoCount: 3 });

    expect(getUnsentItems(app)).toMatchObject([{ state: 'queued', attempts: 0 }]);
    expect(app.device.files.listNames()).toHaveLength(3);
  });
});

describe('a photo that cannot be sent', () => {
  async function enqueueWithMissingPhoto({ photoCount }: { photoCount: number }) {
    const app = await createQueueTestApp({ isOnline: false });
    const { clientId, photos } = await enqueueWaybill(app, { photoCount });
    await app.device.files.remove(getPhotoFileName(photos[0]!.id));
    await setOnline(app, true);
    return { app, clientId };
  }

  async function enqueueWithRefusedPhoto(refusal: FakeResponse) {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /waybills', async (request, forward) =>
      (await getPhotoFiles(request)[0]?.text()) === 'page 2' ? refusal : forward(request),
    );
    return { app, ...(await enqueueWaybill(app, { photoCount: 3 })) };
  }

  it('fails its item by name when its file is missing', async () => {
    const { app } = await enqueueWithMissingPhoto({ photoCount: 3 });

    expect(getUnsentItems(app).map(getQueueItemProblem)).toEqual([
      'Photo 1 is no longer on this phone.',
    ]);
  });

  it('does not stop the uploads of another job', async () => {
    const { app, clientId } = await enqueueWithMissingPhoto({ photoCount: 3 });

    await enqueueWaybill(app, { job: SECOND_JOB });

    expect(getUnsentItems(app)).toMatchObject([{ clientId, state: 'failed' }]);
  });

  it('is not retried after a proxy answers 413 with HTML, and has a readable reason', async () => {
    const { app } = await enqueueWithRefusedPhoto(new FakeResponse(413, '<html>nginx</html>'));

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(getFileCounts(app)).toEqual([0, 1, 1]);
    expect(getUnsentItems(app).map(getQueueItemProblem)).toEqual([
      'Photo 2 was refused. That file is too large to send.',
    ]);
  });

  it('can be left out, which completes the waybill', async () => {
    const { app, clientId } = await enqueueWithRefusedPhoto(
      buildErrorResponse(422, 'invalid_photo'),
    );

    await app.services.queue.skipPhoto(clientId);
    await flushPromises();

    expect(getStoredContents(app)).toEqual([['page 1', 'page 3']]);
    expect(getUnsentItems(app)).toEqual([]);
  });

  it('cannot be left out when it is the only photo of a waybill', async () => {
    const { app, clientId } = await enqueueWithMissingPhoto({ photoCount: 1 });

    await app.services.queue.skipPhoto(clientId);

    expect(getUnsentItems(app)).toMatchObject([{ state: 'failed', photos: [expect.anything()] }]);
  });
});
