import { createStore } from 'zustand/vanilla';

import type { Queue } from '../services/queue/createQueue';
import type { QueueItem } from '../services/queue/queueItem';
import type { Session } from '../services/session/createSession';
import type { ReadonlyStore } from '../utils/readonlyStore';

export type QueueItemsStore = ReadonlyStore<QueueItem[]>;

/** A view of the signed-in user's queue items, oldest first. */
export function createQueueItemsStore(queue: Queue, session: Session): QueueItemsStore {
  const store = createStore(() => queue.getItems());
  const updateItems = (): void => store.setState(queue.getItems(), true);
  queue.subscribe(updateItems);
  session.subscribe(updateItems);
  return store;
}
