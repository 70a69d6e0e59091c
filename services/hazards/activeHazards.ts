import { getDistanceMiles, type Coordinates } from '../../utils/coordinates';
import { HAZARD_LIFETIMES_MS } from '../api/generated/rules';
import type { SavedHazard } from '../queries/hazards';
import { isUnsent, type QueueItem } from '../queue/queueItem';

export interface ActiveHazard extends Pick<
  SavedHazard,
  'clientId' | 'driverId' | 'kind' | 'lat' | 'lng' | 'note' | 'expiresAtMs'
> {
  /** Both are absent for an alert that is known only from this phone's queue. */
  id?: string;
  driverName?: string;
  isUnsent?: boolean;
}

function convertQueuedHazard(item: QueueItem<'hazard'>): ActiveHazard {
  return {
    ...item.payload,
    clientId: item.clientId,
    driverId: item.ownerId,
    expiresAtMs: item.createdAtMs + HAZARD_LIFETIMES_MS[item.payload.kind],
    isUnsent: isUnsent(item),
  };
}

/** Lays the queued alerts, notes and withdrawals over the saved alerts, and drops expired ones. */
export function listActiveHazards(
  savedHazards: readonly SavedHazard[],
  queuedItems: readonly QueueItem<'hazard'>[],
  nowMs: number,
): ActiveHazard[] {
  const liveItems = queuedItems.filter(({ state }) => state !== 'rejected');
  const queuedClientIds = new Set(liveItems.map(({ clientId }) => clientId));
  return [
    ...liveItems.filter(({ payload }) => !payload.isWithdrawn).map(convertQueuedHazard),
    ...savedHazards.filter(({ clientId }) => !queuedClientIds.has(clientId)),
  ].filter(({ expiresAtMs }) => expiresAtMs > nowMs);
}

export function sortByDistance(hazards: ActiveHazard[], origin: Coordinates): ActiveHazard[] {
  return [...hazards].sort(
    (first, second) => getDistanceMiles(origin, first) - getDistanceMiles(origin, second),
  );
}

export function getPostedAtMs({ kind, expiresAtMs }: ActiveHazard): number {
  return expiresAtMs - HAZARD_LIFETIMES_MS[kind];
}
