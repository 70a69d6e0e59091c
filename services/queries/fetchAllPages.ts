import { MAX_PAGE_SIZE } from '../api/generated/rules';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** For lists that are bounded by the size of a company and needed whole, such as its drivers. */
export async function fetchAllPages<Item>(
  fetchPage: (params: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
