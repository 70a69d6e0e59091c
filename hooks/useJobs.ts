import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getJobSuggestions,
  listJobs,
  viewJob,
  type JobDetail,
  type JobPage,
  type JobSuggestions,
  type JobSummary,
  type ListJobsParams,
} from '../services/api/generated';
import { createJobQuery, unfinishedJobsQuery } from '../services/queries/jobs';
import { cursorPagingOptions } from '../services/queries/paging';
import { transientQueryOptions } from '../services/queries/transientQueryOptions';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';

/** A change to a job can also release units, create permits and alter totals. */
const JOB_DEPENDENT_QUERY_ROOTS = ['jobs', 'assets', 'permits', 'drivers', 'analytics'];

export function useJob(jobId: string): UseQueryResult<JobDetail> {
  return useQuery(createJobQuery(jobId));
}

export function useUnfinishedJobs(): UseQueryResult<JobSummary[]> {
  return useQuery(unfinishedJobsQuery);
}

export function useJobHistory(
  filters: ListJobsParams,
): UseInfiniteQueryResult<InfiniteData<JobPage>> {
  return useInfiniteQuery({
    queryKey: ['jobs', 'history', filters],
    queryFn: ({ pageParam, signal }) => listJobs({ ...filters, cursor: pageParam }, { signal }),
    ...cursorPagingOptions,
    placeholderData: keepPreviousData,
    ...(filters.search && transientQueryOptions),
  });
}

export function useJobSuggestions(): UseQueryResult<JobSuggestions> {
  return useQuery({
    queryKey: ['jobs', 'suggestions'],
    queryFn: ({ signal }) => getJobSuggestions({ signal }),
  });
}

/** Wraps a request that returns the changed job. A failure also refetches, as it may be a conflict. */
export function useJobMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<JobDetail>,
): UseMutationResult<JobDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: (job) => {
      queryClient.setQueryData(createJobQuery(job.id).queryKey, job);
    },
    onSettled: () => {
      for (const root of JOB_DEPENDENT_QUERY_ROOTS) {
        void queryClient.invalidateQueries({ queryKey: [root] });
      }
    },
  });
}

/** Clears "Not seen yet" for dispatch when the job's driver has it on screen. */
export function useMarkJobViewed(job: JobDetail | undefined): void {
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const { mutate: markViewed } = useJobMutation<string>(viewJob);
  const isUnseen = job?.allowedActions.includes('accept') && job.firstViewedAt === null;
  const unseenJobId = isUnseen ? job?.id : undefined;

  useEffect(() => {
    if (unseenJobId && isOnline && isScreenActive) {
      markViewed(unseenJobId);
    }
  }, [unseenJobId, isOnline, isScreenActive, markViewed]);
}
