export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** The `infiniteQueryOptions` of a list route. Pass `pageParam ?? undefined` as its `cursor` parameter. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: { nextCursor?: string }) => lastPage.nextCursor,
};

const MAX_PAGE_SIZE = 500;

/** Fetches every page of a list that the app holds whole. */
export async function fetchAllPages<Item>(
  fetchPage: (params: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Joins loaded pages. An item that moved between two page requests appears once. */
export function flattenPages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}
