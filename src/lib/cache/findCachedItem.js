/**
 * Finds the most recently fetched copy of the item `id` in the cached queries.
 *
 * @param {object} options
 * @param {string[]} options.resources The first key parts of the queries to search.
 * @param {(data: any) => object[] | undefined} options.listItems Maps a query's data to its items.
 * @returns {{ item: object, updatedAt: number } | undefined}
 */
export function findCachedItem(queryClient, id, { resources, listItems }) {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => resources.includes(queryKey[0]) })
    .map(({ state }) => ({
      item: listItems(state.data)?.find((item) => item.id === id),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ item }) => item)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
