import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { StatusAppearance } from '../constants/theme';
import {
  declineJob,
  type DeclinedJob,
  type JobDetail,
  type JobSummary,
} from '../services/api/generated';
import { unfinishedJobsQuery } from '../services/queries/jobs';
import type { AcceptOutcome } from '../services/queue/createQueue';
import type { AcceptContent } from '../services/queue/queueItem';
import { getPermitBadge } from '../utils/jobPermits';
import { useCompanyDate } from './useCompany';
import { useLatestJob } from './useLatestJob';
import { useServices } from './useServices';

type Acceptance = AcceptContent & { clientId: string };

/** A refusal means that the saved units or permits were out of date, so both are refetched. */
export function useAcceptJob(): UseMutationResult<AcceptOutcome, Error, Acceptance> {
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

/** Moves a past `tripDate` to today, since a blanket permit can expire while the phone is offline. */
export function useJobAsOfToday(job: JobDetail | undefined): JobDetail | undefined {
  const today = useCompanyDate();
  return job && job.tripDate < today ? { ...job, tripDate: today } : job;
}

export function usePermitBadge(job: JobSummary): StatusAppearance | null {
  return getPermitBadge(job, useJobAsOfToday(useLatestJob(job.id).detail));
}
