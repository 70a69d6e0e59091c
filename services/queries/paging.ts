import type { InfiniteData } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '../api/generated/rules';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into `infiniteQueryOptions` after `queryFn`, whose `pageParam` is then the cursor. */
export const cursorPagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <LastPage extends Page<unknown>>(page: LastPage) => page.nextCursor,
};

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** For a list that has to be complete offline. */
export async function fetchAllPages<Item>(
  fetchPage: (params: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
