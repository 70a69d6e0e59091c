import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '../device/deviceServices';
import { createPush } from '../push/createPush';
import { dropOlderNotificationPages } from '../queries/notifications';
import { createQueue, type Queue } from '../queue/createQueue';
import { buildRejectionMessage } from '../queue/describeQueueItem';
import type { QueueItem, QueueItemKind } from '../queue/queueItem';
import { createQueryInvalidator } from '../realtime/createQueryInvalidator';
import { createRealtime, type Realtime } from '../realtime/createRealtime';
import { ALL_QUERY_ROOTS, QUERY_ROOTS_BY_EVENT_TYPE } from '../realtime/queryRoots';
import type { Session } from '../session/createSession';
import { createPrefetcher } from './createPrefetcher';

const QUERY_ROOTS_BY_ITEM_KIND: Record<QueueItemKind, readonly string[]> = {
  accept: ['jobs', 'assets'],
  waybill: ['jobs'],
  signature: ['jobs', 'assets'],
  hazard: ['hazards'],
  safety: ['safetyReports', 'assets'],
};

interface SyncDependencies {
  apiUrl: string;
  device: DeviceServices;
  queryClient: QueryClient;
  session: Session;
  waitForSavedQueries(): Promise<void>;
}

export interface SyncServices {
  queue: Queue;
  realtime: Pick<Realtime, 'isLive' | 'subscribe'>;
  sync: {
    /** Sends the queue and fetches missed notifications. For background tasks; it never rejects. */
    run(): Promise<void>;
    dispose(): void;
  };
}

/** Runs the queue, live events, push and prefetch as the session, network and app state change. */
export function createSync({
  apiUrl,
  device,
  queryClient,
  session,
  waitForSavedQueries,
}: SyncDependencies): SyncServices {
  const { appState, files, network, storage } = device;
  const getUserId = (): string | null => session.getState().user?.id ?? null;
  const canRequest = (): boolean =>
    network.isOnline() && session.getState().user?.status === 'active';
  const canRequestAsDriver = (): boolean =>
    canRequest() && session.getState().user?.role === 'driver';

  const prefetchDriverData = createPrefetcher(queryClient, files, canRequestAsDriver);
  const invalidator = createQueryInvalidator(queryClient, prefetchDriverData);
  const push = createPush({ gateway: device.push, storage, queryClient, getUserId });
  const queue = createQueue({
    storage,
    files,
    getOwnerId: getUserId,
    canSend: canRequestAsDriver,
    onItemSent: refetchAfterSend,
    onItemRejected: (item) => device.push.show(buildRejectionMessage(item)).catch(() => undefined),
  });
  const realtime = createRealtime({
    apiUrl,
    network,
    session,
    onReady() {
      invalidator.invalidate(ALL_QUERY_ROOTS);
      void run();
    },
    onEvent(event) {
      // A newer server can send a type that this release does not know.
      invalidator.invalidate(QUERY_ROOTS_BY_EVENT_TYPE[event.type] ?? []);
      if (event.type === 'notification') {
        void push.deliver(event);
      }
    },
  });

  function refetchAfterSend(item: QueueItem): void {
    const roots = QUERY_ROOTS_BY_ITEM_KIND[item.kind];
    // A fetch that began before the send would be stamped as newer than it, and undo the step.
    for (const root of roots) {
      void queryClient.cancelQueries({ queryKey: [root] });
    }
    invalidator.invalidate(roots);
  }

  async function run(): Promise<void> {
    await waitForSavedQueries();
    if (canRequest()) {
      prefetchDriverData();
      await Promise.all([queue.flush(), push.fetchMissed()]);
    }
  }

  function restartConnection(): void {
    if (getUserId() === null || !network.isOnline()) {
      realtime.disconnect();
      return;
    }
    realtime.connect();
    void run();
  }

  function handleConnectivityChange(): void {
    void queue.resume();
    restartConnection();
  }

  let previousUser = session.getState().user;
  function handleSessionChange(): void {
    const { user } = session.getState();
    const hasAccessChanged = (['id', 'companyId', 'role', 'status'] as const).some(
      (field) => user?.[field] !== previousUser?.[field],
    );
    if (previousUser !== null && previousUser.id !== user?.id) {
      queue.removeSentItems();
      device.push.dismissAll().catch(() => undefined);
    }
    previousUser = user;
    if (hasAccessChanged) {
      handleConnectivityChange();
    }
  }

  const unsubscribers = [
    session.subscribe(handleSessionChange),
    network.subscribe(handleConnectivityChange),
    // Timers pause in the background, so a socket that looks open on return may be long dead.
    appState.subscribe((isActive) =>
      isActive ? restartConnection() : dropOlderNotificationPages(queryClient),
    ),
  ];

  return {
    queue,
    realtime,
    sync: {
      run,
      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        realtime.disconnect();
        invalidator.dispose();
        queue.dispose();
      },
    },
  };
}
