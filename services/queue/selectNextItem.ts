import { getItemJobId, isUnsent, type QueueItem } from './queueItem';

function isReady(item: QueueItem): boolean {
  return item.state === 'uploading' || (item.state === 'queued' && item.retryDelayMs === null);
}

/** True when `item` must wait for one of the unsent `earlierItems`. */
export function isHeldBack(item: QueueItem, earlierItems: readonly QueueItem[]): boolean {
  const jobId = getItemJobId(item);
  return jobId !== null && earlierItems.some((earlierItem) => getItemJobId(earlierItem) === jobId);
}

/** Selects a hazard first, then the oldest item that no earlier item of its own job holds back. */
export function selectNextItem(items: readonly QueueItem[]): QueueItem | undefined {
  const unsentItems = items.filter(isUnsent);
  const readyItems = unsentItems.filter(
    (item, index) => isReady(item) && !isHeldBack(item, unsentItems.slice(0, index)),
  );
  return readyItems.find((item) => item.kind === 'hazard') ?? readyItems[0];
}
