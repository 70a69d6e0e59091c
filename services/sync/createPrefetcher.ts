import type { QueryClient } from '@tanstack/react-query';

import type { FileStorage } from '../device/fileStorage';
import { savePermitsOffline } from '../permits/savePermitsOffline';
import { allAssetsQuery } from '../queries/assets';
import { companyQuery } from '../queries/company';
import { activeHazardsQuery } from '../queries/hazards';
import { createJobQuery, unfinishedJobsQuery } from '../queries/jobs';
import { presetsQuery } from '../queries/presets';
import { allSafetyReportsQuery } from '../queries/safetyReports';

// Live events and reconnects invalidate what may have changed, so age alone is no reason to fetch.
const WHEN_INVALIDATED = { staleTime: Infinity };
const WHEN_MISSING = { staleTime: 'static' } as const;
// Far more than a shift's work, and well within the number of queries that are saved.
const MAX_JOB_DETAIL_COUNT = 100;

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

  // One at a time and soonest first, which leaves a weak connection to the screen and the queue.
  async function prefetchJobDetails(): Promise<void> {
    const jobs = queryClient.getQueryData(unfinishedJobsQuery.queryKey) ?? [];
    const openJobs = jobs.filter((job) => job.status !== 'awaiting_approval');
    const deliveredJobs = jobs.filter((job) => job.status === 'awaiting_approval');
    const queries = [
      ...openJobs.map((job) => ({ ...createJobQuery(job.id), ...WHEN_INVALIDATED })),
      ...deliveredJobs.map((job) => ({ ...createJobQuery(job.id), ...WHEN_MISSING })),
    ];
    for (const query of queries.slice(0, MAX_JOB_DETAIL_COUNT)) {
      if (canFetch()) {
        await queryClient.prefetchQuery(query);
      }
    }
  }

  async function prefetchDriverData(): Promise<void> {
    await Promise.all([
      queryClient.prefetchQuery({ ...unfinishedJobsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...allAssetsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...presetsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...companyQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...activeHazardsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchInfiniteQuery({ ...allSafetyReportsQuery, ...WHEN_INVALIDATED }),
    ]);
    await prefetchJobDetails();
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
