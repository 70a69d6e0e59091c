import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { MAX_HAZARD_AGE_MS } from '../../../services/api/generated/rules';
import { buildSession, buildUser } from '../../support/accounts';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  buildAcceptContent,
  buildSignatureContent,
  createQueueTestApp,
  dropConnection,
  enqueueHazard,
  enqueueSafetyReport,
  enqueueSignedWaybill,
  enqueueWaybill,
  FIRST_JOB,
  flushPromises,
  getUnsentItems,
  interceptRoute,
  relaunchApp,
  SECOND_JOB,
  setOnline,
  waitForever,
  type QueueTestApp,
} from '../../support/queue';

const JOB_STEP_ROUTES = ['POST /jobs/job-1/accept', 'POST /waybills', 'POST /signatures'];

function getStoredRoutes({ server }: QueueTestApp) {
  return server.records.map((record) => record.route);
}

function loseFirstReply(app: QueueTestApp, route: string) {
  const restoreRoute = interceptRoute(app, route, (request, forward) => {
    forward(request);
    restoreRoute();
    dropConnection();
  });
}

describe('order', () => {
  it('sends the steps of a job in order at a reconnect', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    await app.services.queue.submit(buildAcceptContent());
    await enqueueSignedWaybill(app);

    await setOnline(app, true);

    expect(getStoredRoutes(app)).toEqual(JOB_STEP_ROUTES);
  });

  it.each([
    ['in backoff', buildErrorResponse(500, 'internal_error')],
    ['rejected', buildErrorResponse(409, 'job_cancelled')],
  ])('holds back only the same job behind an item that is %s', async (_, response) => {
    const app = await createQueueTestApp({
      isOnline: false,
      handlers: { 'POST /jobs/job-1/accept': response },
    });
    await app.services.queue.submit(buildAcceptContent(FIRST_JOB));
    await enqueueWaybill(app, { job: FIRST_JOB });
    const { clientId } = await enqueueWaybill(app, { job: SECOND_JOB });

    await setOnline(app, true);

    expect(app.server.records).toMatchObject([{ clientId }]);
  });

  it('sends a hazard between two photos of a long upload', async () => {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /waybills', async (request, forward) => {
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      return forward(request);
    });
    await enqueueWaybill(app, { photoCount: 20 });
    await enqueueHazard(app);

    await jest.advanceTimersByTimeAsync(1_500);

    expect(getUnsentItems(app)).toMatchObject([{ kind: 'waybill' }]);
  });
});

describe('a job that is assigned back and accepted again', () => {
  it.each(['POST /jobs/job-1/accept', 'POST /waybills'])(
    'sends its signed waybill after %s was rejected',
    async (route) => {
      const app = await createQueueTestApp({ isOnline: false });
      await app.services.queue.submit(buildAcceptContent());
      await enqueueSignedWaybill(app);
      const restoreRoute = interceptRoute(app, route, () =>
        buildErrorResponse(409, 'job_reassigned'),
      );
      await setOnline(app, true);
      restoreRoute();

      await app.services.queue.submit(buildAcceptContent());
      await flushPromises();

      expect(getStoredRoutes(app).slice(-3)).toEqual(JOB_STEP_ROUTES);
      expect(getUnsentItems(app)).toEqual([]);
    },
  );
});

describe('persistence', () => {
  it('stores one record when Submit is tapped twice and the first reply is lost', async () => {
    const app = await createQueueTestApp();
    loseFirstReply(app, 'POST /signatures');
    const signature = { ...buildSignatureContent('waybill-1'), clientId: 'signature-1' };

    app.services.queue.enqueue(signature);
    app.services.queue.enqueue(signature);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(app.server.records).toHaveLength(1);
    expect(app.services.queue.getItems()).toMatchObject([{ state: 'sent' }]);
  });

  it('stores no file location, which a purged cache or an app update would invalidate', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    const { photos } = await enqueueWaybill(app, { photoCount: 1 });

    const [record] = JSON.parse(app.device.storage.getString('queue.items')!);

    expect(record.value.photos).toEqual([{ id: photos[0]?.id }]);
  });

  it('throws and queues nothing when the item cannot be written', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    app.device.storage.setString = () => {
      throw new Error('disk full');
    };

    await expect(enqueueHazard(app)).rejects.toThrow('disk full');
    expect(getUnsentItems(app)).toEqual([]);
  });

  it('leaves a record of another version in storage', async () => {
    const storage = createFakeStorage();
    const newerRecord = { version: 2, value: { kind: 'inspection' } };
    storage.setString('queue.items', JSON.stringify([newerRecord]));
    const app = await createQueueTestApp({ storage });

    await enqueueHazard(app);

    expect(JSON.parse(storage.getString('queue.items')!)).toMatchObject([
      newerRecord,
      { version: 1 },
    ]);
  });

  it('starts on unreadable storage and keeps a copy of it', async () => {
    const storage = createFakeStorage();
    storage.setString('queue.items', '[{"version":1,');

    await createQueueTestApp({ storage });

    expect(storage.getString('queue.items.unreadable')).toBe('[{"version":1,');
  });
});

describe('ownership', () => {
  async function switchDriverWithQueuedReport() {
    const app = await createQueueTestApp({ isOnline: false });
    await enqueueSafetyReport(app);
    await app.services.session.signOut();
    await app.services.session.adopt(buildSession(buildUser({ id: 'user-2' })));
    await setOnline(app, true);
    return relaunchApp(app);
  }

  it('neither shows nor sends the items of the previous driver', async () => {
    const app = await switchDriverWithQueuedReport();

    expect(app.services.queue.getItems()).toEqual([]);
    expect(app.server.records).toEqual([]);
  });

  it('sends the items when their driver returns', async () => {
    const app = await switchDriverWithQueuedReport();

    await app.services.session.adopt(buildSession(buildUser()));
    await flushPromises();

    expect(getStoredRoutes(app)).toEqual(['POST /safety-reports']);
  });

  it('erases sent items at sign-out', async () => {
    const app = await createQueueTestApp();
    await enqueueSignedWaybill(app);

    await app.services.session.signOut();

    expect(app.device.storage.getString('queue.items')).toBe('[]');
  });

  it('pauses while the driver is deactivated and sends after reactivation', async () => {
    const app = await createQueueTestApp({
      handlers: { 'GET /me': buildUser({ status: 'inactive' }) },
    });
    const restoreRoute = interceptRoute(app, 'POST /hazards', () =>
      buildErrorResponse(403, 'user_not_active'),
    );
    await enqueueHazard(app);
    await jest.advanceTimersByTimeAsync(600_000);
    restoreRoute();

    await app.services.session.updateUser(buildUser({ status: 'active' }));
    await flushPromises();

    expect(app.api.getRequests('POST /hazards')).toHaveLength(2);
    expect(getUnsentItems(app)).toEqual([]);
  });
});

describe('an accept', () => {
  it('is sent directly, without queuedAt, while online', async () => {
    const app = await createQueueTestApp();

    const outcome = await app.services.queue.submit(buildAcceptContent());

    expect(outcome).toBe('sent');
    expect(app.server.records[0]?.fields).not.toHaveProperty('queuedAt');
  });

  it('is not queued when the server refuses it', async () => {
    const app = await createQueueTestApp({
      handlers: { 'POST /jobs/job-1/accept': buildErrorResponse(409, 'asset_unavailable') },
    });

    const submission = app.services.queue.submit(buildAcceptContent());

    await expect(submission).rejects.toMatchObject({ code: 'asset_unavailable' });
    expect(app.services.queue.getItems()).toEqual([]);
  });

  it('is repeated with its clientId and the time of the tap when the reply is lost', async () => {
    const app = await createQueueTestApp();
    loseFirstReply(app, 'POST /jobs/job-1/accept');
    const content = buildAcceptContent();
    const queuedAt = new Date().toISOString();

    await app.services.queue.submit(content);
    await flushPromises();

    expect(app.api.getRequests('POST /jobs/job-1/accept')[1]?.body).toMatchObject({
      clientId: content.clientId,
      queuedAt,
    });
  });

  it('is repeated with its clientId at launch after a kill during the direct request', async () => {
    const app = await createQueueTestApp();
    const restoreRoute = interceptRoute(app, 'POST /jobs/job-1/accept', waitForever);
    const content = buildAcceptContent();
    void app.services.queue.submit(content);
    await flushPromises();
    restoreRoute();

    await relaunchApp(app);

    expect(app.server.records).toMatchObject([{ clientId: content.clientId }]);
  });

  it('is not also sent by the queue while the server can still refuse it', async () => {
    const app = await createQueueTestApp({ handlers: { 'POST /jobs/job-1/accept': waitForever } });
    void app.services.queue.submit(buildAcceptContent());

    await enqueueHazard(app);

    expect(app.api.getRequests('POST /jobs/job-1/accept')).toHaveLength(1);
  });

  it('is queued while the signature that frees its truck waits behind a missing photo', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    const { photos } = await enqueueSignedWaybill(app, { job: FIRST_JOB });
    await app.device.files.remove(`${photos[0]?.id}.jpg`);
    await setOnline(app, true);

    const outcome = await app.services.queue.submit(buildAcceptContent(SECOND_JOB));

    expect(outcome).toBe('queued');
  });

  it('is queued while the signature that frees its truck is still on its way', async () => {
    const app = await createQueueTestApp({ handlers: { 'POST /waybills': waitForever } });
    await enqueueSignedWaybill(app, { job: FIRST_JOB });

    const outcome = await app.services.queue.submit(buildAcceptContent(SECOND_JOB));

    expect(outcome).toBe('queued');
  });
});

describe('a hazard', () => {
  it('carries its age at the time it is sent', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    await enqueueHazard(app);
    await jest.advanceTimersByTimeAsync(1_800_000);

    await setOnline(app, true);

    expect(app.server.records[0]?.fields.ageMs).toBe(1_800_000);
  });

  it('is posted with a note that was added while it was queued', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    app.services.queue.updateHazardNote(await enqueueHazard(app), ' Pipe in the road ');

    await setOnline(app, true);

    expect(app.server.records[0]?.fields.note).toBe('Pipe in the road');
  });

  it.each([
    ['in flight', 1_000],
    ['already sent', 3_000],
  ])('is patched with a note that was added when it was %s', async (_, editDelayMs) => {
    const app = await createQueueTestApp();
    interceptRoute(app, 'POST /hazards', async (request, forward) => {
      await new Promise((resolve) => setTimeout(resolve, 2_000));
      return forward(request);
    });
    const clientId = await enqueueHazard(app);
    await jest.advanceTimersByTimeAsync(editDelayMs);

    app.services.queue.updateHazardNote(clientId, 'Pipe in the road');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(app.api.getRequests('PATCH /hazards/record-1')).toMatchObject([
      { body: { note: 'Pipe in the road' } },
    ]);
  });

  it('is never posted when it is undone before the first attempt', async () => {
    const app = await createQueueTestApp({ isOnline: false });
    app.services.queue.withdrawHazard(await enqueueHazard(app));

    await setOnline(app, true);

    expect(app.server.records).toEqual([]);
  });

  it('is deleted on the server when it is undone after a lost reply', async () => {
    const app = await createQueueTestApp();
    loseFirstReply(app, 'POST /hazards');

    app.services.queue.withdrawHazard(await enqueueHazard(app));
    await flushPromises();

    expect(app.api.getRequests('DELETE /hazards/record-1')).toHaveLength(1);
  });

  it('arrives expired when it is undone after an attempt that never reached the server', async () => {
    const app = await createQueueTestApp();
    const restoreRoute = interceptRoute(app, 'POST /hazards', dropConnection);
    const clientId = await enqueueHazard(app);
    restoreRoute();

    app.services.queue.withdrawHazard(clientId);
    await flushPromises();

    expect(app.server.records[0]?.fields.ageMs).toBe(MAX_HAZARD_AGE_MS);
  });
});
