import { v4 as createUuid } from 'uuid';

import { ApiError, isConnectionError } from '../api/apiError';
import { acceptJob } from '../api/generated';
import type { FileStorage } from '../device/fileStorage';
import type { KeyValueStorage } from '../device/keyValueStorage';
import type { Unsubscribe } from '../device/subscription';
import { selectEffectiveItems } from './applyQueuedItems';
import { createQueueProcessor, type QueueListeners } from './createQueueProcessor';
import { createQueueStore } from './createQueueStore';
import { removePhotoFiles } from './photoFiles';
import {
  createQueueItem,
  filterItemsByKind,
  getItemJobId,
  getItemPhotos,
  getSkippablePhotoId,
  INITIAL_RETRY_STATE,
  isDismissible,
  isUnsent,
  isWaitingForNetwork,
  needsAttention,
  type AcceptContent,
  type QueueItem,
  type QueueItemContent,
} from './queueItem';

// What a proxy answers when the API behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export interface QueueDependencies extends QueueListeners {
  storage: KeyValueStorage;
  files: FileStorage;
  /** The signed-in user, or null. */
  getOwnerId(): string | null;
  /** False while offline, and while the owner is not an active driver. */
  canSend(): boolean;
}

export type AcceptOutcome = 'sent' | 'queued';

export interface Queue {
  /** Returns the current owner's items, oldest first, recently sent ones included. */
  getItems(): QueueItem[];
  subscribe(listener: () => void): Unsubscribe;
  /**
   * Persists an item, starts sending it and returns its clientId. Throws when it could not be
   * persisted. A `clientId` that is already in the queue adds nothing.
   */
  enqueue(content: QueueItemContent & { clientId?: string }): string;
  /** Sends an accept directly and rejects if it is refused. Queues it when it cannot be sent now. */
  submit(content: AcceptContent & { clientId: string }): Promise<AcceptOutcome>;
  /** Works whether the alert is queued, in flight or recently sent, as does `withdrawHazard`. */
  updateHazardNote(clientId: string, note: string | null): void;
  withdrawHazard(clientId: string): void;
  retry(clientId: string): void;
  /** Drops the photo that `getSkippablePhotoId` names, and retries. */
  skipPhoto(clientId: string): Promise<void>;
  /** Removes an item that `isDismissible`, with its files and the signature that depends on it. */
  dismiss(clientId: string): Promise<void>;
  /** Retries after network errors at once, and resolves when nothing more can be sent for now. */
  flush(): Promise<void>;
  /** For launch and reconnect: ends every backoff and gives each failed item one more attempt. */
  resume(): Promise<void>;
  /** For sign-out, which erases the saved data that sent items are laid over. */
  removeSentItems(): void;
  dispose(): void;
}

function isServerUnreachable(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    (error instanceof ApiError && GATEWAY_STATUSES.includes(error.status ?? 0))
  );
}

function hasPendingSignature(items: readonly QueueItem[]): boolean {
  return filterItemsByKind(selectEffectiveItems(items), 'signature').some(isUnsent);
}

export function createQueue(dependencies: QueueDependencies): Queue {
  const { storage, files, getOwnerId, canSend, onItemSent } = dependencies;
  const store = createQueueStore(storage);
  // While a direct accept can still be refused, its job's items are neither shown nor sent.
  const acceptingJobIds = new Set<string | null>();
  let isDisposed = false;
  const processor = createQueueProcessor({
    ...dependencies,
    store,
    getSendableItems: () => (canSend() && !isDisposed ? getItems() : []),
  });

  function getItems(): QueueItem[] {
    const ownerId = getOwnerId();
    return store
      .getAll()
      .filter((item) => item.ownerId === ownerId && !acceptingJobIds.has(getItemJobId(item)));
  }

  function findItem(clientId: string): QueueItem | undefined {
    return getItems().find((item) => item.clientId === clientId);
  }

  function createOwnedItem(content: QueueItemContent, clientId: string): QueueItem {
    const ownerId = getOwnerId();
    if (ownerId === null) {
      throw new Error(`Cannot queue an item of kind=${content.kind} without a signed-in user`);
    }
    return createQueueItem(content, clientId, ownerId);
  }

  function addItem(item: QueueItem): void {
    if (store.find(item.clientId) === undefined) {
      store.add(item);
      void processor.run();
    }
  }

  /** The item is stored first, so a kill during the request leaves it queued with its clientId. */
  async function sendDirectly(
    item: QueueItem,
    { job, payload }: AcceptContent,
  ): Promise<AcceptOutcome> {
    const { clientId, ownerId } = item;
    acceptingJobIds.add(job.id);
    try {
      addItem(item);
      await acceptJob(job.id, { ...payload, clientId }, { expectedUserId: ownerId });
    } catch (error) {
      acceptingJobIds.delete(job.id);
      if (isServerUnreachable(error)) {
        requeueItem(clientId);
        return 'queued';
      }
      store.remove([clientId]);
      void processor.run();
      throw error;
    }
    acceptingJobIds.delete(job.id);
    store.update(clientId, { state: 'sent', sentAtMs: Date.now() });
    onItemSent(item);
    void processor.run();
    return 'sent';
  }

  function requeueItem(clientId: string, changes: Partial<QueueItem> = {}): void {
    processor.endBackoff(clientId);
    store.update(clientId, { ...changes, ...INITIAL_RETRY_STATE, state: 'queued', sentAtMs: null });
    void processor.run();
  }

  function sendWithoutBackoff(items: readonly QueueItem[]): Promise<void> {
    for (const item of items.filter(({ retryDelayMs }) => retryDelayMs !== null)) {
      processor.endBackoff(item.clientId);
    }
    return processor.run();
  }

  return {
    getItems,
    subscribe: store.subscribe,
    flush: () => sendWithoutBackoff(getItems().filter(isWaitingForNetwork)),
    enqueue({ clientId = createUuid(), ...content }) {
      addItem(createOwnedItem(content, clientId));
      return clientId;
    },
    async submit({ clientId, ...content }) {
      const item = createOwnedItem(content, clientId);
      // Until the previous load's signature arrives, the server would refuse its truck as in use.
      if (!canSend() || hasPendingSignature(getItems())) {
        addItem(item);
        return 'queued';
      }
      return sendDirectly(item, content);
    },
    updateHazardNote(clientId, note) {
      const item = findItem(clientId);
      if (item?.kind === 'hazard') {
        requeueItem(clientId, { payload: { ...item.payload, note: note?.trim() || null } });
      }
    },
    withdrawHazard(clientId) {
      const item = findItem(clientId);
      if (item?.kind === 'hazard' && item.hasStarted) {
        requeueItem(clientId, { payload: { ...item.payload, isWithdrawn: true } });
      } else if (item?.kind === 'hazard') {
        store.remove([clientId]);
      }
    },
    retry(clientId) {
      const item = findItem(clientId);
      if (item && needsAttention(item)) {
        requeueItem(clientId);
      }
    },
    async skipPhoto(clientId) {
      const item = findItem(clientId);
      const photoId = item && getSkippablePhotoId(item);
      if (item && photoId) {
        requeueItem(clientId, { photos: getItemPhotos(item).filter(({ id }) => id !== photoId) });
        await removePhotoFiles(files, [{ id: photoId }]);
      }
    },
    async dismiss(clientId) {
      const item = findItem(clientId);
      if (item && isDismissible(item)) {
        const signatureIds = filterItemsByKind(getItems(), 'signature')
          .filter((signature) => signature.payload.waybillClientId === clientId)
          .map((signature) => signature.clientId);
        store.remove([clientId, ...signatureIds]);
        void processor.run();
        await removePhotoFiles(files, getItemPhotos(item));
      }
    },
    resume() {
      for (const item of getItems().filter(({ state }) => state === 'failed' && canSend())) {
        store.update(item.clientId, { state: 'queued' });
      }
      return sendWithoutBackoff(getItems());
    },
    removeSentItems() {
      const sentItems = store.getAll().filter(({ state }) => state === 'sent');
      store.remove(sentItems.map(({ clientId }) => clientId));
    },
    dispose() {
      isDisposed = true;
      processor.cancelTimers();
    },
  };
}
