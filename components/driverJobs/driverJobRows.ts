import { JOB_STATUS_APPEARANCES } from '../../constants/jobs';
import type { StatusAppearance } from '../../constants/theme';
import type { JobStatus, JobSummary } from '../../services/api/generated';
import type { JobWithQueue } from '../../services/queue/applyQueuedItems';
import { getAttentionFlags } from '../../utils/jobLabels';

export type DriverJob = JobWithQueue<JobSummary>;

type JobRowType = 'featured' | 'card' | 'delivered';

export type DriverJobRow =
  { type: 'heading'; title: string } | { type: JobRowType; job: DriverJob };

export const NOT_SENT_APPEARANCE: StatusAppearance = {
  label: 'Not sent. See the upload queue.',
  tone: 'danger',
  icon: 'cloud-offline',
};

function buildSection(title: string, type: JobRowType, jobs: DriverJob[]): DriverJobRow[] {
  return jobs.length > 0 ? [{ type: 'heading', title }, ...jobs.map((job) => ({ type, job }))] : [];
}

/** Arranges `jobs`, which are sorted soonest first, as the rows of the Jobs tab. */
export function buildDriverJobRows(jobs: readonly DriverJob[]): DriverJobRow[] {
  const filterByStatus = (status: JobStatus): DriverJob[] =>
    jobs.filter((job) => job.status === status);
  const currentJobs = filterByStatus('in_progress');
  const assignedJobs = filterByStatus('assigned');
  const featuredJobs = currentJobs.length > 0 ? currentJobs : assignedJobs.slice(0, 1);
  const laterJobs = assignedJobs.filter((job) => !featuredJobs.includes(job));

  return [
    ...featuredJobs.map((job): DriverJobRow => ({ type: 'featured', job })),
    ...buildSection('Returned for correction', 'card', filterByStatus('rejected')),
    ...buildSection('Up next', 'card', laterJobs),
    ...buildSection('Delivered', 'delivered', filterByStatus('awaiting_approval').reverse()),
  ];
}

export function hasUploadProblem({ queueState }: DriverJob): boolean {
  return queueState === 'failed' || queueState === 'rejected';
}

export function getQueueFlags(job: DriverJob): StatusAppearance[] {
  return hasUploadProblem(job) ? [NOT_SENT_APPEARANCE] : [];
}

/** A returned ticket shows the office's reason in place of the generic attention reason. */
export function getDriverJobFlags(job: DriverJob): StatusAppearance[] {
  const statusFlags =
    job.status === 'rejected' && job.rejectReason
      ? [{ ...JOB_STATUS_APPEARANCES.returned, label: job.rejectReason }]
      : getAttentionFlags(job);
  return [...getQueueFlags(job), ...statusFlags];
}
