import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { StatusAppearance } from '../constants/theme';
import { declineJob, type DeclinedJob, type JobSummary } from '../services/api/generated';
import { unfinishedJobsQuery } from '../services/queries/jobs';
import type { AcceptContent } from '../services/queue/queueItem';
import { getPermitBadge } from '../utils/jobPermits';
import { useJob } from './useJobs';
import { useJobWithQueue } from './useQueue';
import { useServices } from './useServices';

type Acceptance = AcceptContent & { clientId: string };

/** A refusal means that the saved units or permits were out of date, so both are refetched. */
export function useAcceptJob(): UseMutationResult<'sent' | 'queued', Error, Acceptance> {
  const { queue, queryClient } = useServices();
  return useMutation({
    mutationFn: (acceptance: Acceptance) => queue.submit(acceptance),
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: ['assets'] });
      void queryClient.invalidateQueries({ queryKey: ['jobs'] });
    },
  });
}

export function useDeclineJob(jobId: string): UseMutationResult<DeclinedJob, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: string) => declineJob(jobId, { reason }),
    onSuccess: () => {
      const { queryKey } = unfinishedJobsQuery;
      // The list keeps its age, which decides the sent queue items that are still laid over it.
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
      queryClient.setQueryData(queryKey, (jobs) => jobs?.filter(({ id }) => id !== jobId), {
        updatedAt,
      });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: ['jobs'] }),
  });
}

export function usePermitBadge(job: JobSummary): StatusAppearance | null {
  const { data, dataUpdatedAt } = useJob(job.id);
  return getPermitBadge(job, useJobWithQueue(data, dataUpdatedAt));
}
