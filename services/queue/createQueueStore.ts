import type { KeyValueStorage } from '../device/keyValueStorage';
import { createRecordStore, type RecordStore } from './createRecordStore';
import { getItemJobId, INITIAL_RETRY_STATE, isUnsent, type QueueItem } from './queueItem';

const STORAGE_KEY = 'queue.items';
const RECORD_VERSION = 1;
const MAX_SENT_ITEM_COUNT = 20;

export interface QueueStore extends Pick<RecordStore<QueueItem>, 'getAll' | 'subscribe'> {
  find(clientId: string): QueueItem | undefined;
  /** Throws when the item could not be persisted. */
  add(item: QueueItem): void;
  update(clientId: string, changes: Partial<QueueItem>): void;
  remove(clientIds: readonly string[]): void;
}

/**
 * A job that was assigned back is accepted again. That accept replaces a rejected one, and the
 * waybill and signature that were rejected meanwhile are sent again after it.
 */
function appendItem(items: readonly QueueItem[], newItem: QueueItem): QueueItem[] {
  if (newItem.kind !== 'accept') {
    return [...items, newItem];
  }
  const jobItems = items
    .filter(isUnsent)
    .filter((item) => item.ownerId === newItem.ownerId && getItemJobId(item) === newItem.job.id);
  const requeuedItems = jobItems
    .filter(({ kind }) => kind !== 'accept')
    .map((item): QueueItem => ({ ...item, ...INITIAL_RETRY_STATE, state: 'queued' }));
  return [...items.filter((item) => !jobItems.includes(item)), newItem, ...requeuedItems];
}

/** The items of every user of this phone, oldest first. */
export function createQueueStore(storage: KeyValueStorage): QueueStore {
  const records = createRecordStore<QueueItem>(storage, STORAGE_KEY, RECORD_VERSION);

  return {
    getAll: records.getAll,
    subscribe: records.subscribe,
    find: (clientId) => records.getAll().find((item) => item.clientId === clientId),
    add(newItem) {
      const items = records.getAll();
      const expiredItems = items.filter((item) => !isUnsent(item)).slice(0, -MAX_SENT_ITEM_COUNT);
      const keptItems = items.filter((item) => !expiredItems.includes(item));
      records.save(appendItem(keptItems, newItem));
    },
    // Every request is idempotent, so a full disk must not stop the uploads that would free it.
    update(clientId, changes) {
      records.saveIfPossible(
        records
          .getAll()
          .map((item) =>
            item.clientId === clientId ? ({ ...item, ...changes } as QueueItem) : item,
          ),
      );
    },
    remove(clientIds) {
      records.saveIfPossible(records.getAll().filter((item) => !clientIds.includes(item.clientId)));
    },
  };
}
