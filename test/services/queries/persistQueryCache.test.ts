import { createJobQuery } from '../../../services/queries/jobs';
import { buildSession, buildUser } from '../../support/accounts';
import { createTestApp, restartTestApp, type TestApp } from '../../support/createTestApp';
import { buildJobDetail } from '../../support/jobs';

const SAVE_DELAY_MS = 2000;
const YEAR_MS = 365 * 24 * 3_600_000;
const job = buildJobDetail();
const jobQuery = { ...createJobQuery(job.id), staleTime: 0 };

async function createAppWithSavedJob() {
  const app = await createTestApp({
    user: { role: 'office' },
    handlers: { [`GET /jobs/${job.id}`]: job },
  });
  await app.services.queryClient.prefetchQuery(jobQuery);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return app;
}

async function readJobAfterRestart(app: TestApp) {
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  const { services } = restartTestApp(app);
  await services.restore();
  return services.queryClient.getQueryData(jobQuery.queryKey);
}

beforeEach(() => jest.useFakeTimers());

test('saved data is still there a year later', async () => {
  const app = await createAppWithSavedJob();

  jest.setSystemTime(Date.now() + YEAR_MS);

  expect(await readJobAfterRestart(app)).toEqual(job);
});

test('a failed refetch does not erase saved data', async () => {
  const app = await createAppWithSavedJob();
  app.device.network.setOnline(false);

  await app.services.queryClient.prefetchQuery(jobQuery);

  expect(await readJobAfterRestart(app)).toEqual(job);
});

test('a record that the server no longer shows is erased', async () => {
  const app = await createAppWithSavedJob();
  delete app.api.handlers[`GET /jobs/${job.id}`];

  await app.services.queryClient.prefetchQuery(jobQuery);

  expect(await readJobAfterRestart(app)).toBeUndefined();
});

test('an erased record does not come back when a later refetch fails offline', async () => {
  const app = await createAppWithSavedJob();
  delete app.api.handlers[`GET /jobs/${job.id}`];
  await app.services.queryClient.prefetchQuery(jobQuery);
  app.device.network.setOnline(false);

  await app.services.queryClient.prefetchQuery(jobQuery);

  expect(await readJobAfterRestart(app)).toBeUndefined();
});

test('signing out erases saved data from the phone', async () => {
  const { device, services } = await createAppWithSavedJob();
  expect(device.storage.getString('queryCache')).toContain(job.customer);

  await services.session.signOut();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(device.storage.getString('queryCache')).toBeNull();
});

test.each([
  ['another user', { id: 'user-2', role: 'office' }],
  ['the same user in another role', { role: 'driver' }],
  ['a deactivated user', { role: 'office', status: 'inactive' }],
] as const)('%s cannot read the saved data', async (_, user) => {
  const app = await createAppWithSavedJob();

  await app.services.session.adopt(buildSession(buildUser(user)));

  expect(app.services.queryClient.getQueryData(jobQuery.queryKey)).toBeUndefined();
  expect(await readJobAfterRestart(app)).toBeUndefined();
});
