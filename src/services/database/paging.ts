export const PAGE_SIZE = 30;

/** `nextOffset` is null on the last page. */
export type Page<Item> = { items: Item[]; nextOffset: number | null };

/** `items` is the result of a query with `limit(PAGE_SIZE).offset(offset)`. */
export function createPage<Item>(items: Item[], offset: number): Page<Item> {
  return { items, nextOffset: items.length < PAGE_SIZE ? null : offset + PAGE_SIZE };
}
