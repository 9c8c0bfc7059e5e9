import type { List } from '@paraph/domain/schemas/common';
import type { InfiniteData } from '@reduxjs/toolkit/query';

/** Null asks for the first page. */
export type Cursor = string | null;

/** How every endless list follows the server's cursors. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: List<unknown>): Cursor => page.nextCursor,
};

export function withoutRepeats<Item extends { id: string }>(
  items: Item[],
): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** A row that changed between two requests can be in both; it shows once. */
export function itemsOf<Item extends { id: string }>(
  data: InfiniteData<List<Item>, Cursor>,
): Item[] {
  return withoutRepeats(data.pages.flatMap(page => page.items));
}
