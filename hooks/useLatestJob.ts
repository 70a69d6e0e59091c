import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isUnavailableError } from '../services/api/apiError';
import type { JobDetail, JobSummary } from '../services/api/generated';
import { unfinishedJobsQuery } from '../services/queries/jobs';
import type { JobWithQueue } from '../services/queue/applyQueuedItems';
import { useJob } from './useJobs';
import { useJobWithQueue } from './useQueue';

interface LatestJob {
  query: UseQueryResult<JobDetail>;
  detail?: JobWithQueue<JobDetail>;
  /** The job's entry in the driver's list. The office has none. */
  summary?: JobWithQueue<JobSummary>;
}

/**
 * All that the phone knows of a job, with the queue applied. The connection can drop between the
 * requests for the driver's list and for the detail, so a newer list overrides the fields it has.
 */
export function useLatestJob(jobId: string): LatestJob {
  const query = useJob(jobId);
  const listQuery = useQuery({ ...unfinishedJobsQuery, enabled: false });
  const listedJob = listQuery.data?.find(({ id }) => id === jobId);
  const detail = useJobWithQueue(query.data, query.dataUpdatedAt);
  const summary = useJobWithQueue(listedJob, listQuery.dataUpdatedAt);

  if (isUnavailableError(query.error)) {
    return { query };
  }
  if (detail && summary && listQuery.dataUpdatedAt > query.dataUpdatedAt) {
    return { query, summary, detail: { ...detail, ...summary, permits: detail.permits } };
  }
  return { query, summary, detail };
}
