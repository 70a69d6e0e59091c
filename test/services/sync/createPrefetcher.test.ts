import { allAssetsQuery } from '../../../services/queries/assets';
import { companyQuery } from '../../../services/queries/company';
import { activeHazardsQuery } from '../../../services/queries/hazards';
import { createJobQuery, unfinishedJobsQuery } from '../../../services/queries/jobs';
import { notificationsQuery } from '../../../services/queries/notifications';
import { presetsQuery } from '../../../services/queries/presets';
import { buildPage, type FakeHandler } from '../../support/fakeApi';
import { createFakeSocketServer } from '../../support/fakeSocketServer';
import { buildJobDetail, buildJobSummary } from '../../support/jobs';
import { createQueueTestApp, relaunchApp, setOnline } from '../../support/queue';

const HANDLERS = {
  'GET /jobs': buildPage([buildJobSummary({ status: 'assigned' })]),
  'GET /jobs/job-1': buildJobDetail({ status: 'assigned' }),
  'GET /assets': buildPage([]),
  'GET /presets': buildPage([]),
  'GET /hazards': buildPage([]),
};

it.each([
  ['job list', unfinishedJobsQuery],
  ['job details', createJobQuery('job-1')],
  ['units', allAssetsQuery],
  ['presets', presetsQuery],
  ['blanket limits', companyQuery],
  ['hazards', activeHazardsQuery],
  ['Inbox', notificationsQuery],
])("has a driver's %s at an offline launch, though no screen was opened", async (_, query) => {
  const app = await createQueueTestApp({ handlers: HANDLERS });
  await jest.advanceTimersByTimeAsync(5_000);
  await setOnline(app, false);

  const { services } = await relaunchApp(app);

  expect(services.queryClient.getQueryData(query.queryKey)).toBeDefined();
});

describe('a saved job that is not on screen', () => {
  async function getSavedJobAfterEvent(changedHandlers: Record<string, FakeHandler>) {
    const { openSocket, sendMessage } = createFakeSocketServer();
    const { api, services } = await createQueueTestApp({ openSocket, handlers: HANDLERS });
    await jest.advanceTimersByTimeAsync(2_000);
    Object.assign(api.handlers, changedHandlers);
    sendMessage({ type: 'job', id: 'job-1' });
    await jest.advanceTimersByTimeAsync(2_000);
    return services.queryClient.getQueryData(createJobQuery('job-1').queryKey);
  }

  it('is updated after an edit', async () => {
    const savedJob = await getSavedJobAfterEvent({
      'GET /jobs/job-1': buildJobDetail({ notes: 'Gate code 4410' }),
    });

    expect(savedJob).toMatchObject({ notes: 'Gate code 4410' });
  });

  it('is updated once it is delivered', async () => {
    const savedJob = await getSavedJobAfterEvent({
      'GET /jobs': buildPage([buildJobSummary({ status: 'awaiting_approval' })]),
      'GET /jobs/job-1': buildJobDetail({ status: 'awaiting_approval' }),
    });

    expect(savedJob).toMatchObject({ status: 'awaiting_approval' });
  });

  it("is erased once it leaves the driver's list", async () => {
    const savedJob = await getSavedJobAfterEvent({ 'GET /jobs': buildPage([]) });

    expect(savedJob).toBeUndefined();
  });
});

it('prefetches no jobs for the office', async () => {
  const { api } = await createQueueTestApp({ user: { role: 'office' }, handlers: HANDLERS });

  expect(api.getRequests('GET /jobs')).toEqual([]);
});
