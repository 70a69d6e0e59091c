import type { JobSummary } from '../../../services/api/generated';
import type { JobWithQueue } from '../../../services/queue/applyQueuedItems';
import { getNextDriverAction } from '../../../components/driverJobs/driverActions';
import { buildJobSummary } from '../../support/jobs';

it.each<[string, string, Partial<JobWithQueue<JobSummary>>]>([
  ['Accept job', '/jobs/job-1/accept', { status: 'assigned', allowedActions: ['accept'] }],
  ['Capture waybill', '/jobs/job-1/waybill', { status: 'in_progress', allowedActions: ['sign'] }],
  ['Redo waybill', '/jobs/job-1/waybill', { status: 'rejected', allowedActions: ['sign'] }],
  [
    'Finish signature',
    '/jobs/job-1/signature',
    { allowedActions: ['sign'], hasUnsignedWaybill: true },
  ],
  ['Open upload queue', '/queue', { allowedActions: ['sign'], queueState: 'rejected' }],
])('leads from "%s" to %s', (label, path, overrides) => {
  const job = { ...buildJobSummary(), queueState: null, ...overrides };

  expect(getNextDriverAction(job)).toMatchObject({ label, path });
});

it('has no action for a job that awaits approval', () => {
  const job = buildJobSummary({ status: 'awaiting_approval', allowedActions: [] });

  expect(getNextDriverAction({ ...job, queueState: null })).toBeNull();
});
