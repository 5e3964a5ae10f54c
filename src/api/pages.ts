import type { Page } from '@porchplate/contract';

/** An item whose sort key changes between two requests is on two pages. Its first index and its last value stay. */
export function listUniqueItems<Item>(pages: Page<Item>[], getKey: (item: Item) => string): Item[] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [getKey(item), item])).values()];
}

/** The items of an infinite query, each once. Empty until the query has data. */
export function listPageItems<Item extends { id: string }>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return listUniqueItems(data?.pages ?? [], item => item.id);
}
