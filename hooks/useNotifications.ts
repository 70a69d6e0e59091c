import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import {
  markNotificationsRead,
  type NotificationPage,
  type NotificationResponse,
} from '../services/api/generated';
import type { PushMessage } from '../services/device/pushGateway';
import { notificationsQuery } from '../services/queries/notifications';
import { getPagedItems } from '../services/queries/paging';

type NotificationPages = InfiniteData<NotificationPage, string | undefined>;

function selectUnreadCount({ pages }: NotificationPages): number {
  return pages[0]?.unreadCount ?? 0;
}

/** Marks the notification with `id` as read, or all of them when `id` is undefined. */
function markSavedRead(data: NotificationPages, id?: string): NotificationPages {
  const readAt = new Date().toISOString();
  const isTarget = (item: NotificationResponse): boolean =>
    item.readAt === null && (id === undefined || item.id === id);
  const unreadCount =
    id === undefined ? 0 : selectUnreadCount(data) - getPagedItems(data).filter(isTarget).length;
  const pages = data.pages.map((page) => ({
    ...page,
    unreadCount,
    items: page.items.map((item) => (isTarget(item) ? { ...item, readAt } : item)),
  }));
  return { ...data, pages };
}

export function useNotifications(): UseInfiniteQueryResult<NotificationResponse[]> {
  return useInfiniteQuery({ ...notificationsQuery, select: getPagedItems<NotificationResponse> });
}

export function useUnreadCount(): number {
  return useInfiniteQuery({ ...notificationsQuery, select: selectUnreadCount }).data ?? 0;
}

function useMarkSavedRead(): (id?: string) => void {
  const queryClient = useQueryClient();
  return (id) => {
    queryClient.setQueryData(
      notificationsQuery.queryKey,
      (data) => data && markSavedRead(data, id),
    );
  };
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  const markRead = useMarkSavedRead();
  return useMutation({ mutationFn: () => markNotificationsRead({}), onSuccess: () => markRead() });
}

/** Returns a function that marks a notification as read and opens its deep link. */
export function useOpenNotification(): (message: PushMessage) => void {
  const router = useRouter();
  const queryClient = useQueryClient();
  const markRead = useMarkSavedRead();
  const { mutate } = useMutation({
    mutationFn: (id: string) => markNotificationsRead({ ids: [id] }),
    // Offline, the marker clears at once and the request waits for a connection.
    networkMode: 'online',
    onMutate: (id) => markRead(id),
    // A tap that opens the app races the refetch that opening it starts.
    async onSuccess(_response, id) {
      markRead(id);
      if (queryClient.isFetching(notificationsQuery) > 0) {
        await queryClient.invalidateQueries(notificationsQuery);
      }
    },
  });

  return useCallback(
    ({ id, deepLink }) => {
      mutate(id);
      router.navigate(deepLink);
    },
    [mutate, router],
  );
}
