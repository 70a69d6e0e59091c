import type { QueryClient } from '@tanstack/react-query';

import type { JobDetail, JobSummary } from '../api/generated';
import type { FileStorage } from '../device/fileStorage';
import { savePermitsOffline } from '../permits/savePermitsOffline';
import { allAssetsQuery } from '../queries/assets';
import { companyQuery } from '../queries/company';
import { activeHazardsQuery } from '../queries/hazards';
import { createJobQuery, JOB_DETAILS_KEY, unfinishedJobsQuery } from '../queries/jobs';
import { presetsQuery } from '../queries/presets';
import { allSafetyReportsQuery } from '../queries/safetyReports';

// Live events and reconnects invalidate what may have changed, so age alone is no reason to fetch.
const WHEN_INVALIDATED = { staleTime: Infinity };
// Far more than a shift's work, and well within the number of queries that are saved.
const MAX_JOB_DETAIL_COUNT = 100;

/** A job that was cancelled or reassigned must not open as still assigned once the signal is gone. */
function removeOutdatedJobDetails(queryClient: QueryClient): void {
  const list = queryClient.getQueryState(unfinishedJobsQuery.queryKey);
  queryClient.removeQueries({
    queryKey: JOB_DETAILS_KEY,
    type: 'inactive',
    predicate({ state }) {
      const job = state.data as JobDetail | undefined;
      const isListed = list?.data?.some(({ id }) => id === job?.id);
      const isOlderThanList = state.dataUpdatedAt < (list?.dataUpdatedAt ?? 0);
      return job?.closedAt === null && !isListed && isOlderThanList;
    },
  });
}

/** A delivered job can await approval for days, so its detail is fetched once in that status. */
function needsDetail(queryClient: QueryClient, { id, status }: JobSummary): boolean {
  const savedJob = queryClient.getQueryData<JobDetail>(createJobQuery(id).queryKey);
  return status !== 'awaiting_approval' || savedJob?.status !== status;
}

/**
 * Returns a function that saves what a driver needs with no signal. A call during a run makes it
 * run once more.
 */
export function createPrefetcher(
  queryClient: QueryClient,
  files: FileStorage,
  canFetch: () => boolean,
): () => void {
  let isRunning = false;
  let isRequested = false;

  async function prefetchJobs(): Promise<void> {
    await queryClient.prefetchQuery({ ...unfinishedJobsQuery, ...WHEN_INVALIDATED });
    removeOutdatedJobDetails(queryClient);
    const jobs = queryClient.getQueryData(unfinishedJobsQuery.queryKey) ?? [];
    const openJobs = jobs.filter((job) => job.status !== 'awaiting_approval');
    const deliveredJobs = jobs.filter((job) => job.status === 'awaiting_approval');
    // One at a time and soonest first, which leaves a weak connection to the screen and the queue.
    for (const job of [...openJobs, ...deliveredJobs].slice(0, MAX_JOB_DETAIL_COUNT)) {
      if (canFetch() && needsDetail(queryClient, job)) {
        await queryClient.prefetchQuery({ ...createJobQuery(job.id), ...WHEN_INVALIDATED });
      }
    }
  }

  async function prefetchDriverData(): Promise<void> {
    await Promise.all([
      prefetchJobs(),
      queryClient.prefetchQuery({ ...allAssetsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...presetsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...companyQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...activeHazardsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchInfiniteQuery({ ...allSafetyReportsQuery, ...WHEN_INVALIDATED }),
    ]);
    if (canFetch()) {
      await savePermitsOffline(queryClient, files);
    }
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && canFetch()) {
      isRequested = false;
      await prefetchDriverData();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) {
      void runWhileRequested();
    }
  };
}
