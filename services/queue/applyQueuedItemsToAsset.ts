import type { AssetAssignmentResponse, AssetResponse } from '../api/generated';
import { selectEffectiveItems } from './applyQueuedItems';
import type { QueueItem } from './queueItem';

/** An assignment that only the queue knows has no more than these fields. */
type Assignment = Pick<
  AssetAssignmentResponse,
  'jobId' | 'ticketNumber' | 'driverId' | 'canRelease'
>;

export type AssetWithQueue = Omit<AssetResponse, 'currentAssignment'> & {
  currentAssignment: Assignment | null;
};

function applyQueuedItem(asset: AssetWithQueue, item: QueueItem): AssetWithQueue {
  const assignment = asset.currentAssignment;
  if (item.kind === 'accept' && [item.payload.truckId, item.payload.trailerId].includes(asset.id)) {
    const { id: jobId, ticketNumber } = item.job;
    const currentAssignment = { jobId, ticketNumber, driverId: item.ownerId, canRelease: false };
    return { ...asset, status: 'in_use', currentAssignment };
  }
  if (item.kind === 'signature' && assignment?.jobId === item.job.id) {
    return { ...asset, currentAssignment: { ...assignment, canRelease: true } };
  }
  if (item.kind === 'safety') {
    const { asset_id: assetId, is_safe_to_operate: isSafeToOperate } = item.payload.answers;
    return assetId === asset.id && isSafeToOperate === false
      ? { ...asset, isOutOfService: true }
      : asset;
  }
  return asset;
}

/**
 * A queued accept takes its units, a queued signature lets the next load take them over, and a
 * queued report of an unsafe defect puts its unit out of service.
 */
export function applyQueuedItemsToAsset(
  asset: AssetResponse,
  items: readonly QueueItem[],
): AssetWithQueue {
  return selectEffectiveItems(items).reduce<AssetWithQueue>(applyQueuedItem, asset);
}
