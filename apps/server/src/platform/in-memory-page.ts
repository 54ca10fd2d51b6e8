import type { Page, PageQuery } from '@fleet/domain';
import { badCursor, readCursor, writeCursor } from '../db/paging';

/** Pages by a unique sort key, so that deciding earlier items does not shift the later pages. */
export function pageBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  query: PageQuery,
): Page<Item> {
  const [after] = query.cursor ? readCursor(query.cursor, 1).after : [''];
  if (typeof after !== 'string') throw badCursor();
  const rest = items
    .map((item) => ({ item, key: keyOf(item) }))
    .filter(({ key }) => key > after)
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const last = rest.length > query.limit ? rest[query.limit - 1] : undefined;
  return {
    items: rest.slice(0, query.limit).map(({ item }) => item),
    next: last ? writeCursor({ asOf: 0, after: [last.key] }) : null,
  };
}

/** Parts of a sort key, which is compared as text. */
export const smallestFirst = (milliseconds: number): string => String(1e15 + milliseconds);
export const latestFirst = (instant: number): string => String(9e14 - instant);
