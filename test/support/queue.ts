import { v4 as createUuid } from 'uuid';

import { storePhoto } from '../../services/queue/photoFiles';
import { isUnsent, type AcceptContent } from '../../services/queue/queueItem';
import { createTestApp, restartTestApp, type TestApp, type TestAppOptions } from './createTestApp';
import type { FakeRequest } from './fakeApi';
import { createFakeUploadServer, type RequestHandler } from './fakeUploadServer';

export const FIRST_JOB = { id: 'job-1', ticketNumber: '1001' };
export const SECOND_JOB = { id: 'job-2', ticketNumber: '1002' };
export const THIRD_JOB = { id: 'job-3', ticketNumber: '1003' };

export interface QueueTestApp extends TestApp {
  server: ReturnType<typeof createFakeUploadServer>;
}

/** Runs everything that is not waiting for a timer. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** A signed-in driver, on fake timers, with a server that accepts every kind of queue item. */
export async function createQueueTestApp(options: TestAppOptions = {}): Promise<QueueTestApp> {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  const server = createFakeUploadServer([FIRST_JOB.id, SECOND_JOB.id, THIRD_JOB.id]);
  const app = await createTestApp({
    ...options,
    handlers: { ...server.handlers, ...options.handlers },
  });
  await flushPromises();
  return { ...app, server };
}

export async function relaunchApp<App extends TestApp>(app: App): Promise<App> {
  const nextApp = { ...app, ...restartTestApp(app) };
  await nextApp.services.restore();
  await flushPromises();
  return nextApp;
}

export async function setOnline({ device }: TestApp, isOnline: boolean) {
  device.network.setOnline(isOnline);
  await flushPromises();
}

/** Puts `interceptor` in front of the server for `route`. Returns a function that removes it. */
export function interceptRoute(
  { api, server }: QueueTestApp,
  route: string,
  interceptor: (request: FakeRequest, forward: RequestHandler) => unknown,
) {
  const forward = server.handlers[route]!;
  api.handlers[route] = (request: FakeRequest) => interceptor(request, forward);
  return () => {
    api.handlers[route] = forward;
  };
}

export function dropConnection(): never {
  throw new Error('connection dropped');
}

export async function stallUntilAborted({ config }: FakeRequest): Promise<never> {
  await new Promise((resolve) => config.signal?.addEventListener?.('abort', resolve));
  dropConnection();
}

/** A killed app never sees the response to its request. */
export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

export function getUnsentItems({ services }: TestApp) {
  return services.queue.getItems().filter(isUnsent);
}

/** The content of the stored files is "page 1", "page 2" and so on. */
export async function storePhotos({ device }: TestApp, count: number) {
  const sourceUris = Array.from({ length: count }, (_, index) => `page ${index + 1}`);
  return Promise.all(sourceUris.map(async (uri) => ({ id: await storePhoto(device.photos, uri) })));
}

export function buildAcceptContent(job = FIRST_JOB): AcceptContent & { clientId: string } {
  return {
    kind: 'accept',
    clientId: createUuid(),
    job,
    payload: {
      truckId: 'truck-1',
      measuredLengthFt: 64,
      measuredWidthFt: 8.5,
      measuredHeightFt: 13.5,
      measuredAxles: 6,
    },
    truckUnitNumber: 'T-410',
    trailerUnitNumber: null,
  };
}

export function buildSignatureContent(waybillClientId: string, job = FIRST_JOB) {
  const strokes = [[{ x: 10, y: 10 }], [{ x: 200, y: 90 }]];
  const payload = {
    waybillClientId,
    signerName: 'R. Dunlap',
    padWidth: 320,
    padHeight: 200,
    strokes,
  };
  return { kind: 'signature' as const, job, payload };
}

export async function enqueueWaybill(app: TestApp, { job = FIRST_JOB, photoCount = 3 } = {}) {
  const photos = await storePhotos(app, photoCount);
  const clientId = app.services.queue.enqueue({ kind: 'waybill', job, photos });
  await flushPromises();
  return { clientId, photos };
}

export async function enqueueSignedWaybill(app: TestApp, { job = FIRST_JOB, photoCount = 3 } = {}) {
  const waybill = await enqueueWaybill(app, { job, photoCount });
  app.services.queue.enqueue(buildSignatureContent(waybill.clientId, job));
  await flushPromises();
  return waybill;
}

export async function enqueueHazard({ services }: TestApp) {
  const payload = { kind: 'accident' as const, lat: 31.7, lng: -103.6, note: null };
  const clientId = services.queue.enqueue({ kind: 'hazard', payload });
  await flushPromises();
  return clientId;
}

export async function enqueueSafetyReport(app: TestApp, photoCount = 1) {
  const photos = await storePhotos(app, photoCount);
  const clientId = app.services.queue.enqueue({
    kind: 'safety',
    payload: {
      category: 'near_miss',
      catalogVersion: 1,
      submittedAt: new Date().toISOString(),
      answers: { description: 'Low line at the cattle guard' },
      jobId: null,
    },
    photos: photos.map(({ id }) => ({ id, lat: 31.7, lng: -103.6, takenAt: null })),
  });
  await flushPromises();
  return { clientId, photos };
}
