import type { FileStorage } from '../device/fileStorage';
import type { QueueStore } from './createQueueStore';
import { removePhotoFiles } from './photoFiles';
import { getItemPhotos, INITIAL_RETRY_STATE, type QueueItem } from './queueItem';
import { getFailureProgress } from './retryPolicy';
import { selectNextItem } from './selectNextItem';
import { sendNextRequest } from './sendNextRequest';

export interface QueueListeners {
  onItemSent(item: QueueItem): void;
  onItemRejected(item: QueueItem): void;
}

interface QueueProcessorDependencies extends QueueListeners {
  store: QueueStore;
  files: FileStorage;
  /** The current owner's items, or none while nothing may be sent. */
  getSendableItems(): readonly QueueItem[];
}

export interface QueueProcessor {
  /** Resolves when no item is ready to be sent. Concurrent calls share one run. */
  run(): Promise<void>;
  endBackoff(clientId: string): void;
  cancelTimers(): void;
}

/** Sends one request at a time and selects again after each, so a hazard overtakes a long upload. */
export function createQueueProcessor({
  store,
  files,
  getSendableItems,
  onItemSent,
  onItemRejected,
}: QueueProcessorDependencies): QueueProcessor {
  // Timers, unlike stored deadlines, are not affected by a change of the phone's clock.
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isRunning = false;
  let currentRun = Promise.resolve();

  function endBackoff(clientId: string): void {
    clearTimeout(backoffTimers.get(clientId));
    backoffTimers.delete(clientId);
    store.update(clientId, { retryDelayMs: null });
  }

  function startBackoff(clientId: string, delayMs: number): void {
    const timer = setTimeout(() => {
      endBackoff(clientId);
      void run();
    }, delayMs);
    backoffTimers.set(clientId, timer);
  }

  function recordFailure(item: QueueItem, error: unknown): void {
    const progress = getFailureProgress(item, error);
    store.update(item.clientId, progress);
    if (progress.retryDelayMs) {
      startBackoff(item.clientId, progress.retryDelayMs);
    }
    if (progress.state === 'rejected') {
      onItemRejected({ ...item, ...progress });
    }
  }

  function recordProgress(item: QueueItem, missingPhotoIds: string[]): void {
    // A post without a file can succeed while every photo fails, so only a stored photo resets.
    const previousCount = (item.missingPhotoIds ?? getItemPhotos(item)).length;
    const hasStoredPhoto = missingPhotoIds.length < previousCount;
    store.update(item.clientId, { missingPhotoIds, ...(hasStoredPhoto && INITIAL_RETRY_STATE) });
  }

  async function recordCompletion(item: QueueItem): Promise<void> {
    await removePhotoFiles(files, getItemPhotos(item));
    const storedItem = store.find(item.clientId);
    const wasEditedInFlight =
      item.kind === 'hazard' &&
      storedItem?.kind === 'hazard' &&
      storedItem.payload !== item.payload;
    if (wasEditedInFlight) {
      return;
    }
    store.update(item.clientId, {
      ...INITIAL_RETRY_STATE,
      state: 'sent',
      missingPhotoIds: [],
      sentAtMs: Date.now(),
    });
    onItemSent(item);
  }

  async function advanceItem(item: QueueItem): Promise<void> {
    store.update(item.clientId, { state: 'uploading', hasStarted: true });
    try {
      const missingPhotoIds = await sendNextRequest(item, files);
      if (missingPhotoIds.length > 0) {
        recordProgress(item, missingPhotoIds);
      } else {
        await recordCompletion(item);
      }
    } catch (error) {
      recordFailure(item, error);
    }
  }

  /** An item is left in `uploading` by a kill, or by going offline between two of its photos. */
  function requeueInterruptedItems(): void {
    for (const item of store.getAll().filter(({ state }) => state === 'uploading')) {
      store.update(item.clientId, { state: 'queued' });
    }
  }

  async function sendReadyItems(): Promise<void> {
    isRunning = true;
    try {
      let item = selectNextItem(getSendableItems());
      while (item !== undefined) {
        await advanceItem(item);
        item = selectNextItem(getSendableItems());
      }
      requeueInterruptedItems();
    } finally {
      isRunning = false;
    }
  }

  function run(): Promise<void> {
    if (!isRunning) {
      currentRun = sendReadyItems();
    }
    return currentRun;
  }

  requeueInterruptedItems();
  return {
    run,
    endBackoff,
    cancelTimers: () => backoffTimers.forEach((timer) => clearTimeout(timer)),
  };
}
