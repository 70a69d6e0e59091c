import type { QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '../device/keyValueStorage';
import type { PushGateway, PushMessage } from '../device/pushGateway';
import { notificationsQuery } from '../queries/notifications';
import { createRecordStore } from '../queue/createRecordStore';

const STORAGE_KEY = 'push.history';
const RECORD_VERSION = 1;
// More than one page of notifications, which is all that is ever checked against them.
const MAX_SHOWN_ID_COUNT = 200;
const MAX_MISSED_MESSAGE_COUNT = 5;
const MAX_MISSED_HAZARD_COUNT = 3;

interface PushHistory {
  userId: string;
  shownIds: string[];
  /** The server time of the newest notification that predates the first sign-in on this phone. */
  baselineMs: number | null;
}

interface PushDependencies {
  gateway: PushGateway;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  getUserId(): string | null;
}

/** Neither function rejects: the Inbox is the record, and a push is only its announcement. */
export interface Push {
  /** Shows `message` unless one with its id has been shown. */
  deliver(message: PushMessage): Promise<void>;
  /** Fills the Inbox, and shows the newest unread notifications that no socket delivered. */
  fetchMissed(): Promise<void>;
}

export function createPush({ gateway, storage, queryClient, getUserId }: PushDependencies): Push {
  const histories = createRecordStore<PushHistory>(storage, STORAGE_KEY, RECORD_VERSION);

  function getHistory(userId: string): PushHistory {
    const history = histories.getAll().find((candidate) => candidate.userId === userId);
    return history ?? { userId, shownIds: [], baselineMs: null };
  }

  function saveHistory(history: PushHistory): void {
    const otherHistories = histories.getAll().filter(({ userId }) => userId !== history.userId);
    histories.saveIfPossible([...otherHistories, history]);
  }

  async function deliver({ id, title, body, deepLink }: PushMessage): Promise<void> {
    const userId = getUserId();
    const history = userId === null ? null : getHistory(userId);
    if (history && !history.shownIds.includes(id)) {
      saveHistory({ ...history, shownIds: [...history.shownIds, id].slice(-MAX_SHOWN_ID_COUNT) });
      await gateway.show({ id, title, body, deepLink }).catch(() => undefined);
    }
  }

  async function fetchMissed(): Promise<void> {
    const userId = getUserId();
    await queryClient.invalidateQueries({ ...notificationsQuery, refetchType: 'none' });
    const data = await queryClient.fetchInfiniteQuery(notificationsQuery).catch(() => undefined);
    const notifications = data?.pages[0]?.items;
    if (notifications === undefined || userId === null || userId !== getUserId()) {
      return;
    }
    const history = getHistory(userId);
    const { baselineMs } = history;
    if (baselineMs === null) {
      const newest = notifications[0];
      saveHistory({ ...history, baselineMs: newest ? Date.parse(newest.createdAt) : 0 });
      return;
    }
    const missedNotifications = notifications.filter(
      ({ readAt, createdAt }) => readAt === null && Date.parse(createdAt) > baselineMs,
    );
    // A shift's hazard alerts, many of them expired, must not displace a blocked permit.
    const messages = [
      ...missedNotifications
        .filter(({ type }) => type !== 'hazard')
        .slice(0, MAX_MISSED_MESSAGE_COUNT),
      ...missedNotifications
        .filter(({ type }) => type === 'hazard')
        .slice(0, MAX_MISSED_HAZARD_COUNT),
    ];
    await Promise.all(messages.reverse().map(deliver));
  }

  return { deliver, fetchMissed };
}
