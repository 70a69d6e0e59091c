import {
  buildDriverJobRows,
  getDriverJobFlags,
  type DriverJob,
} from '../../../components/driverJobs/driverJobRows';
import type { JobStatus } from '../../../services/api/generated';
import { buildJobSummary } from '../../support/jobs';

function buildDriverJob(overrides: Partial<DriverJob>): DriverJob {
  return { ...buildJobSummary(), queueState: null, ...overrides };
}

function describeRows(statuses: JobStatus[]): string[] {
  const jobs = statuses.map((status, index) => buildDriverJob({ id: `job-${index}`, status }));
  return buildDriverJobRows(jobs).map((row) =>
    row.type === 'heading' ? row.title : `${row.type} ${row.job.id}`,
  );
}

it('puts the current job first, then returned, upcoming and delivered jobs', () => {
  expect(describeRows(['awaiting_approval', 'assigned', 'rejected', 'in_progress'])).toEqual([
    'featured job-3',
    'Returned for correction',
    'card job-2',
    'Up next',
    'card job-1',
    'Delivered',
    'delivered job-0',
  ]);
});

it('features the soonest assigned job when none is in progress', () => {
  expect(describeRows(['assigned', 'assigned'])).toEqual([
    'featured job-0',
    'Up next',
    'card job-1',
  ]);
});

it('flags a returned ticket with the office’s reason', () => {
  const job = buildDriverJob({ status: 'rejected', rejectReason: 'Photo is blurry' });

  expect(getDriverJobFlags(job)).toEqual([expect.objectContaining({ label: 'Photo is blurry' })]);
});
