import { useMemo, useSyncExternalStore } from 'react';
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
import type { WaybillDraft } from '../services/queue/createWaybillDrafts';
import {
  filterItemsByKind,
  isNewerThanData,
  isUnsent,
  type QueueItem,
  type QueueItemKind,
} from '../services/queue/queueItem';
import { useServices } from './useServices';
import { useSessionState } from './useSession';

function useFilteredItems(predicate: (item: QueueItem) => boolean): QueueItem[] {
  const { queue } = useServices();
  // The queue returns the signed-in user's items, so a change of user must render again.
  useSessionState((state) => state.user?.id);
  const getSnapshot = useShallow<void, QueueItem[]>(() => queue.getItems().filter(predicate));
  return useSyncExternalStore(queue.subscribe, getSnapshot);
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

export function useWaybillDraft(jobId: string): WaybillDraft | undefined {
  const { waybillDrafts } = useServices();
  return useSyncExternalStore(waybillDrafts.subscribe, () => waybillDrafts.find(jobId));
}
