import type { QueryClient } from '@tanstack/react-query';

import { allAssetsQuery } from '../queries/assets';
import { companyQuery } from '../queries/company';
import { activeHazardsQuery } from '../queries/hazards';
import { createJobQuery, unfinishedJobsQuery } from '../queries/jobs';
import { presetsQuery } from '../queries/presets';

// Live events and reconnects invalidate what may have changed, so age alone is no reason to fetch.
const WHEN_INVALIDATED = { staleTime: Infinity };

/**
 * Returns a function that saves what a driver needs with no signal. A call during a run makes it
 * run once more.
 */
export function createPrefetcher(queryClient: QueryClient, canFetch: () => boolean): () => void {
  let isRunning = false;
  let isRequested = false;

  async function prefetchDriverData(): Promise<void> {
    await Promise.all([
      queryClient.prefetchQuery({ ...unfinishedJobsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...allAssetsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...presetsQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...companyQuery, ...WHEN_INVALIDATED }),
      queryClient.prefetchQuery({ ...activeHazardsQuery, ...WHEN_INVALIDATED }),
    ]);
    // One at a time and soonest first, which leaves a weak connection to the screen and the queue.
    for (const job of queryClient.getQueryData(unfinishedJobsQuery.queryKey) ?? []) {
      if (canFetch()) {
        await queryClient.prefetchQuery({ ...createJobQuery(job.id), ...WHEN_INVALIDATED });
      }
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
