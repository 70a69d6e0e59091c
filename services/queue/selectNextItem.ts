import { getItemJobId, isUnsent, needsAttention, type QueueItem } from './queueItem';

function isReady(item: QueueItem): boolean {
  return item.state === 'uploading' || (item.state === 'queued' && item.retryDelayMs === null);
}

/** True when `item` must wait for one of the unsent `earlierItems`. */
export function isHeldBack(item: QueueItem, earlierItems: readonly QueueItem[]): boolean {
  const jobId = getItemJobId(item);
  // A job that is assigned back is accepted again, and its rejected waybill depends on that accept.
  if (jobId === null || item.kind === 'accept') {
    return false;
  }
  return earlierItems.some((earlierItem) => getItemJobId(earlierItem) === jobId);
}

/** Selects a hazard first, then the oldest item that no earlier item of its own job holds back. */
export function selectNextItem(items: readonly QueueItem[]): QueueItem | undefined {
  const unsentItems = items.filter(isUnsent);
  const readyItems = unsentItems.filter(
    (item, index) => isReady(item) && !isHeldBack(item, unsentItems.slice(0, index)),
  );
  return readyItems.find((item) => item.kind === 'hazard') ?? readyItems[0];
}

/** True when a signature is on its way, with no failed or rejected item of its job to stop it. */
export function hasPendingSignature(items: readonly QueueItem[]): boolean {
  const blockedJobIds = items.filter(needsAttention).map(getItemJobId);
  return items.some(
    (item) => item.kind === 'signature' && isUnsent(item) && !blockedJobIds.includes(item.job.id),
  );
}
