import { QueryObserver } from '@tanstack/react-query';

import { SOCKET_CLOSE_CODES } from '../../../services/api/generated/rules';
import { unfinishedJobsQuery } from '../../../services/queries/jobs';
import { buildUser } from '../../support/accounts';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { createFakeSocketServer } from '../../support/fakeSocketServer';
import { buildJobSummary } from '../../support/jobs';
import { createQueueTestApp, flushPromises, setOnline } from '../../support/queue';

const JOB_EVENT = { type: 'job', id: 'job-1' } as const;

/** A connected driver whose job list is on screen. */
async function createConnectedApp() {
  const socketServer = createFakeSocketServer();
  const app = await createQueueTestApp({
    openSocket: socketServer.openSocket,
    handlers: { 'GET /jobs': buildPage([]) },
  });
  const jobList = new QueryObserver(app.services.queryClient, unfinishedJobsQuery);
  jobList.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(2_000);
  const initialFetchCount = app.api.getRequests('GET /jobs').length;
  const getRefetchCount = () => app.api.getRequests('GET /jobs').length - initialFetchCount;
  return { ...app, ...socketServer, jobList, getRefetchCount };
}

describe('the socket', () => {
  it('is the only one, and authenticates with its first message', async () => {
    const { services, sockets } = await createConnectedApp();

    const { accessToken } = services.session.getState();

    expect(sockets).toMatchObject([
      { url: 'wss://api.example.test/events', receivedMessages: [{ accessToken }] },
    ]);
  });

  it('answers a ping', async () => {
    const { sockets, sendMessage } = await createConnectedApp();

    sendMessage({ type: 'ping' });

    expect(sockets[0]?.receivedMessages.at(-1)).toEqual({ type: 'pong' });
  });

  it('stays open through a quiet hour, in which nothing polls', async () => {
    const { sockets, getRefetchCount } = await createConnectedApp();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(sockets).toHaveLength(1);
    expect(getRefetchCount()).toBe(0);
  });

  it('is replaced, with a refetch, when it drops frames without closing', async () => {
    const { sockets, getRefetchCount } = await createConnectedApp();
    sockets[0]!.isDroppingFrames = true;

    await jest.advanceTimersByTimeAsync(45_000);

    expect(sockets).toMatchObject([{ isOpen: false }, { isOpen: true }]);
    expect(getRefetchCount()).toBe(1);
  });

  it('backs off to between 15 and 30 s while the server refuses it', async () => {
    const attemptTimesMs: number[] = [];
    await createQueueTestApp({
      openSocket(_url, { onClose }) {
        attemptTimesMs.push(Date.now());
        void Promise.resolve(1006).then(onClose);
        return { send() {}, close() {} };
      },
    });

    await jest.advanceTimersByTimeAsync(600_000);

    const lastDelayMs = attemptTimesMs.at(-1)! - attemptTimesMs.at(-2)!;
    expect(lastDelayMs).toBeGreaterThanOrEqual(15_000);
    expect(lastDelayMs).toBeLessThanOrEqual(30_000);
  });

  it('is replaced, with a refetch, on return to the foreground', async () => {
    const { device, sockets, getRefetchCount } = await createConnectedApp();

    device.appState.setActive(false);
    device.appState.setActive(true);
    await flushPromises();

    expect(sockets).toMatchObject([{ isOpen: false }, { isOpen: true }]);
    expect(getRefetchCount()).toBe(1);
  });

  it('is live only while there is a network', async () => {
    const app = await createConnectedApp();
    const liveStates: boolean[] = [];
    app.services.realtime.subscribe(() => liveStates.push(app.services.realtime.isLive()));

    await setOnline(app, false);
    await setOnline(app, true);

    expect(liveStates).toEqual([false, true]);
  });

  it('reconnects with a new token after the server rejects the old one', async () => {
    const { sockets, closeSocket } = await createConnectedApp();

    closeSocket(SOCKET_CLOSE_CODES.UNAUTHORIZED);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(sockets[1]!.receivedMessages[0]).not.toEqual(sockets[0]!.receivedMessages[0]);
  });

  it('leads to the waiting screen when it is closed for deactivation', async () => {
    const { api, services, closeSocket } = await createConnectedApp();
    api.handlers['GET /me'] = buildUser({ status: 'inactive' });

    closeSocket(SOCKET_CLOSE_CODES.DEACTIVATED);
    await flushPromises();

    expect(services.session.getState().accessLevel).toBe('waiting');
  });

  it('closes for good at sign-out', async () => {
    const { services, sockets } = await createConnectedApp();

    await services.session.signOut();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets).toMatchObject([{ isOpen: false }]);
  });
});

describe('events', () => {
  it('refetch a visible query at once', async () => {
    const { sendMessage, getRefetchCount } = await createConnectedApp();

    sendMessage(JOB_EVENT);
    await flushPromises();

    expect(getRefetchCount()).toBe(1);
  });

  it.each([0, 80])('cause two refetches when 50 arrive %i ms apart', async (intervalMs) => {
    const { sendMessage, getRefetchCount } = await createConnectedApp();

    for (let eventCount = 0; eventCount < 50; eventCount++) {
      sendMessage(JOB_EVENT);
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getRefetchCount()).toBe(2);
  });

  it('are not lost behind a slow fetch that began before them', async () => {
    const { api, jobList, sendMessage } = await createConnectedApp();
    api.handlers['GET /jobs'] = () =>
      new Promise((resolve) => setTimeout(resolve, 3_000, buildPage([])));
    void jobList.refetch();
    await flushPromises();

    api.handlers['GET /jobs'] = buildPage([buildJobSummary()]);
    sendMessage(JOB_EVENT);
    await jest.advanceTimersByTimeAsync(4_000);

    expect(jobList.getCurrentResult().data).toHaveLength(1);
  });

  it('do not keep refetching a query that fails', async () => {
    const { api, sendMessage, getRefetchCount } = await createConnectedApp();
    api.handlers['GET /jobs'] = buildErrorResponse(503, 'service_unavailable');
    sendMessage(JOB_EVENT);
    await jest.advanceTimersByTimeAsync(10_000);
    const settledCount = getRefetchCount();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getRefetchCount()).toBe(settledCount);
  });
});
