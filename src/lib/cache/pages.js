// `data` is that of an infinite query whose pages are `{ items, next_cursor }`.

export function listPageItems(data) {
  return data.pages.flatMap((page) => page.items);
}

/** Returns undefined for a query that is not loaded, which makes `setQueryData` do nothing. */
export function mapPageItems(data, mapItem) {
  if (!data) return undefined;
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
  };
}

/** Returns `data` with `newItem` in place of the item that has its id. */
export function replacePageItem(data, newItem) {
  return mapPageItems(data, (item) => (item.id === newItem.id ? newItem : item));
}
