import { createFakeAppState } from '../../../dev/standIns/fakeAppState';
import { createFakeLocation, DEFAULT_POSITION } from '../../../dev/standIns/fakeLocation';
import { unfinishedJobsQuery } from '../../../services/queries/jobs';
import { buildUser } from '../../support/accounts';
import { createTestApp, type TestApp, type TestAppOptions } from '../../support/createTestApp';
import { buildErrorResponse, buildPage, NO_CONTENT } from '../../support/fakeApi';
import { buildJobSummary } from '../../support/jobs';
import {
  buildAcceptContent,
  enqueueSignedWaybill,
  flushPromises,
  relaunchApp,
  setOnline,
} from '../../support/queue';

jest.useFakeTimers();

const ASSIGNED_JOB = buildJobSummary({ status: 'assigned', allowedActions: ['accept'] });
const CURRENT_JOB = buildJobSummary({ status: 'in_progress', allowedActions: ['sign'] });
const NEXT_POSITION = { lat: 31.8, lng: -103.3 };

async function startApp(job = CURRENT_JOB, options: TestAppOptions = {}) {
  const app = await createTestApp({
    ...options,
    handlers: { 'GET /jobs': buildPage([job]), 'PUT /me/position': NO_CONTENT },
  });
  await app.services.queryClient.fetchQuery(unfinishedJobsQuery);
  await flushPromises();
  return app;
}

async function movePhone({ device }: TestApp) {
  await device.location.setPosition(NEXT_POSITION);
  await flushPromises();
}

async function reopenApp({ device }: TestApp) {
  device.appState.setActive(false);
  device.appState.setActive(true);
  await flushPromises();
}

function getUploadedPositions({ api }: TestApp) {
  return api.getRequests('PUT /me/position').map(({ body }) => body);
}

test('a job in progress shares each position, in the background too', async () => {
  const app = await startApp();

  app.device.appState.setActive(false);
  await movePhone(app);

  expect(getUploadedPositions(app)).toEqual([DEFAULT_POSITION, NEXT_POSITION]);
});

test('an assigned job shares nothing', async () => {
  const app = await startApp(ASSIGNED_JOB);

  await movePhone(app);

  expect(getUploadedPositions(app)).toEqual([]);
});

test('an office user is not tracked', async () => {
  const { device } = await startApp(CURRENT_JOB, { user: { role: 'office' } });

  expect(device.location.isTracking()).toBe(false);
});

test('an accept with no signal starts the tracking', async () => {
  const app = await startApp(ASSIGNED_JOB);
  await setOnline(app, false);

  await app.services.queue.submit(buildAcceptContent());
  await flushPromises();

  expect(app.device.location.isTracking()).toBe(true);
});

test('a signature with no signal stops the tracking', async () => {
  const app = await startApp();
  await setOnline(app, false);

  await enqueueSignedWaybill(app);

  expect(app.device.location.isTracking()).toBe(false);
});

test('signing out stops the tracking', async () => {
  const { device, services } = await startApp();

  await services.session.signOut();
  await flushPromises();

  expect(device.location.isTracking()).toBe(false);
});

test('a cancellation that the app missed stops the tracking at the next position', async () => {
  const app = await startApp();
  app.api.handlers['GET /jobs'] = buildPage([]);
  app.api.handlers['PUT /me/position'] = buildErrorResponse(409, 'no_job_in_progress');

  await movePhone(app);

  expect(app.device.location.isTracking()).toBe(false);
});

test('a deactivation that the app missed stops the tracking at the next position', async () => {
  const app = await startApp();
  app.api.handlers['GET /me'] = buildUser({ status: 'inactive' });
  app.api.handlers['PUT /me/position'] = buildErrorResponse(403, 'user_not_active');

  await movePhone(app);

  expect(app.device.location.isTracking()).toBe(false);
});

test('a launch in the background keeps sharing from the saved jobs', async () => {
  const app = await startApp();
  await jest.advanceTimersByTimeAsync(2000);
  app.device.appState.setActive(false);

  await movePhone(await relaunchApp(app));

  expect(getUploadedPositions(app).at(-1)).toEqual(NEXT_POSITION);
});

test('tracking waits for the foreground, the only place where Android can start it', async () => {
  const app = await startApp(CURRENT_JOB, { appState: createFakeAppState({ isActive: false }) });
  expect(app.device.location.isTracking()).toBe(false);

  await reopenApp(app);

  expect(app.device.location.isTracking()).toBe(true);
});

test('sharing starts once a denied permission is granted in Settings', async () => {
  const app = await startApp(CURRENT_JOB, {
    location: createFakeLocation({ permission: 'denied' }),
  });
  expect(app.services.positionSharing.getState()).toBe('blocked');

  app.device.location.permission.setStatus('granted');
  await reopenApp(app);

  expect(app.services.positionSharing.getState()).toBe('sharing');
});

test('a driver who refused the prompt is not asked on every return to the app', async () => {
  const location = createFakeLocation({ permission: 'undetermined', promptAnswer: 'denied' });
  const requestPermission = jest.spyOn(location.permission, 'request');

  await reopenApp(await startApp(CURRENT_JOB, { location }));

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('each position upload fetches missed notifications', async () => {
  const app = await startApp();
  const requestCount = app.api.getRequests('GET /notifications').length;

  await movePhone(app);

  expect(app.api.getRequests('GET /notifications')).toHaveLength(requestCount + 1);
});
