import { infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';

import { listNotifications } from '../api/generated';
import { cursorPagingOptions } from './paging';

export const notificationsQuery = infiniteQueryOptions({
  queryKey: ['notifications'],
  queryFn: ({ pageParam, signal }) => listNotifications({ cursor: pageParam }, { signal }),
  ...cursorPagingOptions,
});

/** A refetch repeats every loaded page, so a long scroll through the history is not kept. */
export function dropOlderNotificationPages(queryClient: QueryClient): void {
  const state = queryClient.getQueryState(notificationsQuery.queryKey);
  if (state?.data && state.data.pages.length > 1) {
    queryClient.setQueryData(
      notificationsQuery.queryKey,
      { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}
