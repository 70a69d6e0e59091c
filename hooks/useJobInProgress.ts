import type { JobSummary } from '../services/api/generated';
import { useUnfinishedJobs } from './useJobs';
import { useJobsWithQueue } from './useQueue';

const NO_JOBS: JobSummary[] = [];

/** Returns the load that the signed-in driver is hauling, even if its accept is still queued. */
export function useJobInProgress(): JobSummary | undefined {
  const { data = NO_JOBS, dataUpdatedAt } = useUnfinishedJobs();
  return useJobsWithQueue(data, dataUpdatedAt).find((job) => job.status === 'in_progress');
}
