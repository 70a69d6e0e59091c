import type { AppServices } from '../services/createAppServices';
import type { SessionState } from '../services/session/createSession';
import type { ReadonlyStore } from '../utils/readonlyStore';
import { createAppearanceStore, type AppearanceStore } from './createAppearanceStore';
import { createQueueItemsStore, type QueueItemsStore } from './createQueueItemsStore';
import { createSafetyDrafts, type SafetyDrafts } from './createSafetyDrafts';
import { createWaybillDrafts, type WaybillDrafts } from './createWaybillDrafts';

/** State that only screens use, and their read-only views of state that the services own. */
export interface AppStores {
  appearance: AppearanceStore;
  queueItems: QueueItemsStore;
  safetyDrafts: SafetyDrafts;
  sessionState: ReadonlyStore<SessionState>;
  waybillDrafts: WaybillDrafts;
}

export function createAppStores({ device, queue, session }: AppServices): AppStores {
  const { files, storage } = device;
  const getOwnerId = (): string | null => session.getUserId() ?? null;
  return {
    appearance: createAppearanceStore(storage),
    queueItems: createQueueItemsStore(queue, session),
    safetyDrafts: createSafetyDrafts({ device, queue, getOwnerId }),
    sessionState: session,
    waybillDrafts: createWaybillDrafts({ storage, files, queue, getOwnerId }),
  };
}
