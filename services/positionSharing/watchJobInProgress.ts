import { hashKey, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../utils/readonlyStore';
import { unfinishedJobsQuery } from '../queries/jobs';
import { applyQueuedItems } from '../queue/applyQueuedItems';
import type { Queue } from '../queue/createQueue';
import { isNewerThanData } from '../queue/queueItem';
import type { Session } from '../session/createSession';

export interface JobSources {
  queryClient: QueryClient;
  queue: Queue;
  session: Session;
}

/** Returns null while the session or the driver's jobs have not been loaded. */
function hasJobInProgress({ queryClient, queue, session }: JobSources): boolean | null {
  const { status, user } = session.getState();
  if (status !== 'loading' && (user?.role !== 'driver' || user.status !== 'active')) {
    return false;
  }
  const jobsState = queryClient.getQueryState(unfinishedJobsQuery.queryKey);
  if (jobsState?.data === undefined) {
    return null;
  }
  const items = queue.getItems().filter((item) => isNewerThanData(item, jobsState.dataUpdatedAt));
  return jobsState.data.some((job) => applyQueuedItems(job, items).status === 'in_progress');
}

/** A queued accept or signature counts at once, so the value is right with no signal too. */
export function watchJobInProgress(sources: JobSources): ReadonlyStore<boolean | null> {
  const value = createStore<boolean | null>(() => null);
  const updateValue = (): void => value.setState(hasJobInProgress(sources));
  sources.session.subscribe(updateValue);
  sources.queue.subscribe(updateValue);
  sources.queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash === hashKey(unfinishedJobsQuery.queryKey)) {
      updateValue();
    }
  });
  return value;
}
