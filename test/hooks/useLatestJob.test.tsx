import { act, screen } from '@testing-library/react-native';

import type { JobDetail, JobSummary } from '../../services/api/generated';
import { buildErrorResponse, buildPage } from '../support/fakeApi';
import { createFakeSocketServer } from '../support/fakeSocketServer';
import { buildJobDetail, buildJobSummary } from '../support/jobs';
import {
  createQueueTestApp,
  dropConnection,
  enqueueSignedWaybill,
  getUnsentItems,
  setOnline,
} from '../support/queue';
import { renderTestApp } from '../support/renderApp';
import { drawSignature, fillFields, pressButton } from '../support/screenActions';

const SYNC_DURATION_MS = 5_000;
const ASSIGNED_JOB = buildJobSummary({ status: 'assigned', allowedActions: ['accept', 'decline'] });
const RETURNED_JOB = buildJobSummary({
  status: 'rejected',
  allowedActions: ['sign'],
  rejectReason: 'Page 2 is blurry',
});
const DELIVERED_JOB = buildJobDetail({ status: 'awaiting_approval', allowedActions: [] });

async function createSyncedApp(savedJob?: JobDetail) {
  const { openSocket, sendMessage } = createFakeSocketServer();
  const app = await createQueueTestApp({
    openSocket,
    handlers: savedJob
      ? { 'GET /jobs': buildPage([savedJob]), 'GET /jobs/job-1': savedJob }
      : { 'GET /jobs': buildPage([]) },
  });
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);

  /** The list arrives with `listedJob`, and the connection drops before the job's detail does. */
  async function receiveListOnly(listedJob: JobSummary) {
    app.api.handlers['GET /jobs'] = buildPage([listedJob]);
    app.api.handlers['GET /jobs/job-1'] = dropConnection;
    sendMessage({ type: 'job', id: listedJob.id });
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    await setOnline(app, false);
  }

  return { app, receiveListOnly };
}

describe('a returned ticket', () => {
  it.each([
    ['no saved detail', undefined],
    ['a detail saved before its return', DELIVERED_JOB],
  ])('can be redone offline with %s', async (_, savedJob) => {
    const { app, receiveListOnly } = await createSyncedApp(savedJob);
    await receiveListOnly(RETURNED_JOB);
    await renderTestApp(app, '/jobs/job-1');
    await screen.findByText('Page 2 is blurry');

    await pressButton('Redo waybill');
    await pressButton('Take photo');
    await pressButton('Save');
    await drawSignature();
    await fillFields({ 'Signer’s name': 'R. Dunlap' });
    await pressButton('Submit waybill');

    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
    expect(getUnsentItems(app)).toMatchObject([{ kind: 'waybill' }, { kind: 'signature' }]);
  });

  it('is not hidden by the signature that was sent before its return', async () => {
    const { app, receiveListOnly } = await createSyncedApp(
      buildJobDetail({ status: 'in_progress', allowedActions: ['sign'] }),
    );
    app.api.handlers['GET /jobs/job-1'] = dropConnection;
    await enqueueSignedWaybill(app);
    await receiveListOnly(RETURNED_JOB);

    await renderTestApp(app, '/jobs/job-1');

    expect(await screen.findByRole('button', { name: 'Redo waybill' })).toBeOnTheScreen();
  });

  it('stops being offered once the server refuses its detail', async () => {
    const { app, receiveListOnly } = await createSyncedApp();
    await receiveListOnly(RETURNED_JOB);
    await renderTestApp(app, '/jobs/job-1');
    await screen.findByRole('button', { name: 'Redo waybill' });
    app.api.handlers['GET /jobs/job-1'] = buildErrorResponse(404, 'not_found');

    await act(() => setOnline(app, true));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('an assigned job with no saved detail', () => {
  async function renderAssignedJob(path: string) {
    const { app, receiveListOnly } = await createSyncedApp();
    await receiveListOnly(ASSIGNED_JOB);
    return renderTestApp(app, path);
  }

  it.each(['/jobs/job-1', '/jobs/job-1/accept'])('says at %s what to do', async (path) => {
    await renderAssignedJob(path);

    expect(await screen.findByText(/Get back in signal to accept it/)).toBeOnTheScreen();
    expect(screen.getByText(ASSIGNED_JOB.pickup)).toBeOnTheScreen();
  });

  it('opens the wizard when the signal returns', async () => {
    const app = await renderAssignedJob('/jobs/job-1/accept');
    await screen.findByText('Only part of this job is saved');
    app.api.handlers['GET /jobs/job-1'] = buildJobDetail({ ...ASSIGNED_JOB, permits: [] });

    await act(() => setOnline(app, true));

    expect(await screen.findByText('Choose a truck')).toBeOnTheScreen();
  });
});

it('prefers a detail that is newer than the list', async () => {
  const { app, receiveListOnly } = await createSyncedApp();
  await receiveListOnly(RETURNED_JOB);
  app.api.handlers['GET /jobs'] = dropConnection;
  app.api.handlers['GET /jobs/job-1'] = buildJobDetail({ status: 'cancelled', allowedActions: [] });
  await setOnline(app, true);

  await renderTestApp(app, '/jobs/job-1');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
