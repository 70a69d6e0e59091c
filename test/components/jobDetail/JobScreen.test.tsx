import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { JobDetail } from '../../../services/api/generated';
import { buildDriver } from '../../support/drivers';
import { buildErrorResponse, buildPage, type FakeHandler } from '../../support/fakeApi';
import { buildJobDetail } from '../../support/jobs';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

const driverFields = { driverId: 'user-1', driverName: 'Marco Vega' };
const signedJob = buildJobDetail({
  ...driverFields,
  status: 'awaiting_approval',
  allowedActions: ['edit', 'approve', 'return_for_correction', 'reject_and_close', 'cancel'],
});
const returnedJob = buildJobDetail({
  ...driverFields,
  status: 'rejected',
  rejectReason: 'Page 2 is missing',
  allowedActions: ['edit', 'reject_and_close', 'cancel'],
});

async function renderJob(
  job: JobDetail,
  handlers: Record<string, FakeHandler> = {},
  role: 'office' | 'driver' = 'office',
) {
  const app = await renderApp({
    path: '/jobs/job-1',
    user: { role },
    handlers: { 'GET /jobs/job-1': job, ...handlers },
  });
  await screen.findByRole('heading', { name: 'Timeline' });
  return app;
}

async function refetchJob({ api, services }: RenderedApp, response: FakeHandler) {
  api.handlers['GET /jobs/job-1'] = response;
  await act(() => services.queryClient.invalidateQueries({ queryKey: ['jobs', 'detail'] }));
}

test('assigning sends the chosen driver', async () => {
  const { api } = await renderJob(buildJobDetail(), {
    'GET /drivers': buildPage([buildDriver({ id: 'driver-2', name: 'Dale Whitaker' })]),
    'POST /jobs/job-1/assign': buildJobDetail(),
  });
  await pressButton('Assign driver');
  await fireEvent.press(await screen.findByRole('radio', { name: /Dale Whitaker/ }));

  await pressButton('Assign to Dale Whitaker');

  await screen.findByText('#1001 assigned');
  expect(api.getRequests('POST /jobs/job-1/assign')[0]?.body).toEqual({ driverId: 'driver-2' });
});

test('drivers with the fewest jobs are offered first', async () => {
  await renderJob(buildJobDetail(), {
    'GET /drivers': buildPage([
      buildDriver({ job: null, assignedJobCount: 2 }),
      buildDriver({ id: 'driver-2', name: 'Dale Whitaker', job: null }),
    ]),
  });

  await pressButton('Assign driver');

  const [firstOption, secondOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveTextContent(/Dale Whitaker.*No jobs assigned/);
  expect(secondOption).toHaveTextContent(/Nora Pike.*2 jobs assigned/);
});

test('an approval is sent with the version that its sheet opened on', async () => {
  const app = await renderJob(signedJob, { 'POST /jobs/job-1/approve': signedJob });
  await pressButton('Approve ticket');
  await refetchJob(app, { ...signedJob, version: 2, rate: '9000.00' });
  await screen.findByText('Approve #1001 for $9,000?');

  await pressButton('Approve');

  await waitFor(() =>
    expect(app.api.getRequests('POST /jobs/job-1/approve')).toMatchObject([
      { params: { version: 1 } },
    ]),
  );
});

test('a rejection needs a reason', async () => {
  const { api } = await renderJob(signedJob);
  await pressButton('Reject');

  await pressButton('Return to driver');

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  expect(api.getRequests('POST /jobs/job-1/reject')).toEqual([]);
});

test('an open return does not become a close when someone else returns the job first', async () => {
  const app = await renderJob(signedJob);
  await pressButton('Reject');

  await refetchJob(app, returnedJob);

  await screen.findByText('Page 2 is missing');
  expect(screen.getByRole('button', { name: 'Return to driver' })).toBeOnTheScreen();
});

test('a refused approval is explained in its sheet', async () => {
  await renderJob(signedJob, {
    'POST /jobs/job-1/approve': buildErrorResponse(409, 'invalid_job_transition'),
  });
  await pressButton('Approve ticket');

  await pressButton('Approve');

  expect(await screen.findByText(/This job has changed/)).toBeOnTheScreen();
});

test('the menu of a finished job offers no changes to it', async () => {
  await renderJob(
    buildJobDetail({ status: 'approved', closedAt: '2027-01-12T12:00:00Z', allowedActions: [] }),
  );

  await pressButton('More actions');

  await screen.findByText('Job #1001');
  expect(screen.queryByRole('button', { name: /Edit|Cancel job|Assign/ })).toBeNull();
});

test('a driver who opens an unseen job marks it viewed', async () => {
  const job = buildJobDetail({
    ...driverFields,
    status: 'assigned',
    allowedActions: ['accept', 'decline'],
  });

  const { api } = await renderJob(job, {}, 'driver');

  await waitFor(() => expect(api.getRequests('POST /jobs/job-1/view')).toHaveLength(1));
});

test('saved data is hidden once the job is no longer visible to the user', async () => {
  const app = await renderJob(signedJob);

  await refetchJob(app, buildErrorResponse(404, 'not_found'));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Pecos Basin Drilling')).toBeNull();
});

test('saved data stays, with a warning, when a refresh fails', async () => {
  const app = await renderJob(signedJob);

  await refetchJob(app, buildErrorResponse(429, 'rate_limited'));

  expect(await screen.findByText('Couldn’t update. Showing saved data.')).toBeOnTheScreen();
  expect(screen.getByText('Generator house')).toBeOnTheScreen();
});
