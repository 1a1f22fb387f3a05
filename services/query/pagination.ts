import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../shared/contract/common';

/** `useInfiniteQuery` options for the API's cursor pagination. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(page: Page<Item>): string | null => page.nextCursor,
};

/** Keeps one entry per id: an item whose sort key changes between requests can be on two pages. */
export function flattenPages<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}
