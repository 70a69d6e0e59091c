import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AssetResponse } from '../services/api/generated';
import {
  applyQueuedItems,
  type JobWithQueue,
  type SavedJob,
} from '../services/queue/applyQueuedItems';
import {
  applyQueuedItemsToAsset,
  type AssetWithQueue,
} from '../services/queue/applyQueuedItemsToAsset';
import {
  filterItemsByKind,
  isNewerThanData,
  isUnsent,
  type QueueItem,
  type QueueItemKind,
} from '../services/queue/queueItem';
import type { WaybillDraft } from '../store/createWaybillDrafts';
import { useStores } from './useStores';

function useFilteredItems(predicate: (item: QueueItem) => boolean): QueueItem[] {
  return useStore(
    useStores().queueItems,
    useShallow((items) => items.filter(predicate)),
  );
}

/** The signed-in user's items that have not reached the server, oldest first. */
export function useUnsentItems(): QueueItem[] {
  return useFilteredItems(isUnsent);
}

/** The unsent items, plus those sent after a query's `dataUpdatedAt`, which its data lacks. */
export function useItemsNewerThanData(dataUpdatedAt: number): QueueItem[] {
  return useFilteredItems((item) => isNewerThanData(item, dataUpdatedAt));
}

/** The server may already list an item that is still uploading: deduplicate by clientId. */
export function useQueuedItems<Kind extends QueueItemKind>(
  kind: Kind,
  dataUpdatedAt: number,
): QueueItem<Kind>[] {
  const items = useItemsNewerThanData(dataUpdatedAt);
  return useMemo(() => filterItemsByKind(items, kind), [items, kind]);
}

export function useJobsWithQueue<Job extends SavedJob>(
  jobs: readonly Job[],
  dataUpdatedAt: number,
): JobWithQueue<Job>[] {
  const items = useItemsNewerThanData(dataUpdatedAt);
  return useMemo(() => jobs.map((job) => applyQueuedItems(job, items)), [jobs, items]);
}

export function useJobWithQueue<Job extends SavedJob>(
  job: Job | undefined,
  dataUpdatedAt: number,
): JobWithQueue<Job> | undefined {
  const items = useItemsNewerThanData(dataUpdatedAt);
  return useMemo(() => job && applyQueuedItems(job, items), [job, items]);
}

export function useAssetsWithQueue(
  assets: readonly AssetResponse[],
  dataUpdatedAt: number,
): AssetWithQueue[] {
  const items = useItemsNewerThanData(dataUpdatedAt);
  return useMemo(
    () => assets.map((asset) => applyQueuedItemsToAsset(asset, items)),
    [assets, items],
  );
}

export function useWaybillDrafts(): WaybillDraft[] {
  const { waybillDrafts } = useStores();
  return useSyncExternalStore(
    waybillDrafts.subscribe,
    useShallow<void, WaybillDraft[]>(waybillDrafts.list),
  );
}

export function useWaybillDraft(jobId: string): WaybillDraft | undefined {
  return useWaybillDrafts().find(({ job }) => job.id === jobId);
}
