import type { JobSummary } from '../api/generated';
import { getItemJobId, isUnsent, type QueueItem } from './queueItem';

/** The fields that a job summary and a job detail share and that a queued step can change. */
export type SavedJob = Pick<
  JobSummary,
  | 'id'
  | 'status'
  | 'allowedActions'
  | 'hasUnsignedWaybill'
  | 'truckId'
  | 'truckUnitNumber'
  | 'trailerId'
  | 'trailerUnitNumber'
  | 'rejectReason'
  | 'attentionReasons'
>;

/** The worst state among a job's unsent items; null when there are none. */
type JobQueueState = 'queued' | 'failed' | 'rejected' | null;

export type JobWithQueue<Job> = Job & { queueState: JobQueueState };

/**
 * Leaves out the steps that the server has refused, and those that wait behind them. A refused
 * photo does not undo its waybill, which can be sent without it.
 */
export function selectEffectiveItems(items: readonly QueueItem[]): QueueItem[] {
  const refusedJobIds = new Set<string | null>();
  return items.filter((item) => {
    const jobId = getItemJobId(item);
    if (item.state === 'rejected' && item.lastError?.photoId === undefined) {
      refusedJobIds.add(jobId);
      return false;
    }
    return jobId === null || !refusedJobIds.has(jobId);
  });
}

// A step applies only where the server would allow it, so a cancellation is never hidden.
function applyQueuedItem<Job extends SavedJob>(job: Job, item: QueueItem): Job {
  if (item.kind === 'accept' && job.allowedActions.includes('accept')) {
    const { oversizeAcknowledged, trailerId = null, ...fields } = item.payload;
    return {
      ...job,
      ...fields,
      trailerId,
      truckUnitNumber: item.truckUnitNumber,
      trailerUnitNumber: item.trailerUnitNumber,
      status: 'in_progress',
      allowedActions: ['sign'],
    };
  }
  if (item.kind === 'waybill' && job.allowedActions.includes('sign')) {
    return { ...job, hasUnsignedWaybill: true };
  }
  if (item.kind === 'signature' && job.allowedActions.includes('sign')) {
    return {
      ...job,
      status: 'awaiting_approval',
      allowedActions: [],
      attentionReasons: [],
      hasUnsignedWaybill: false,
      rejectReason: null,
    };
  }
  return job;
}

function getJobQueueState(jobItems: readonly QueueItem[]): JobQueueState {
  const states = jobItems.filter(isUnsent).map((item) => item.state);
  if (states.includes('rejected')) {
    return 'rejected';
  }
  if (states.includes('failed')) {
    return 'failed';
  }
  return states.length > 0 ? 'queued' : null;
}

/** Returns `job` as it will be once `items` have reached the server. */
export function applyQueuedItems<Job extends SavedJob>(
  job: Job,
  items: readonly QueueItem[],
): JobWithQueue<Job> {
  const jobItems = items.filter((item) => getItemJobId(item) === job.id);
  return {
    ...selectEffectiveItems(jobItems).reduce<Job>(applyQueuedItem, job),
    queueState: getJobQueueState(jobItems),
  };
}
