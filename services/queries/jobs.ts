import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { getJob, listJobs, type JobDetail } from '../api/generated';
import { fetchAllPages } from './paging';

/** Every job of the signed-in driver that is not approved or closed, soonest first. */
export const unfinishedJobsQuery = queryOptions({
  queryKey: ['jobs', 'unfinished'],
  queryFn: ({ signal }) =>
    fetchAllPages((pageParams) => listJobs({ ...pageParams, isFinished: false }, { signal })),
});

export const JOB_DETAILS_KEY = ['jobs', 'detail'];

export function createJobQuery(jobId: string): UseQueryOptions<JobDetail> {
  return {
    queryKey: [...JOB_DETAILS_KEY, jobId],
    queryFn: ({ signal }) => getJob(jobId, { signal }),
  };
}
