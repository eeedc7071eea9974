const RESOURCES_WITH_BOOKINGS = ['bookings', 'calendar', 'slots'];

/** Returns the bookings in a paged list, a calendar or a guide's slot. */
function listContainedBookings(data) {
  const bookings =
    data?.pages?.flatMap((page) => page.items) ??
    data?.slots?.flatMap((slot) => slot.bookings ?? []) ??
    data?.bookings;
  return bookings ?? [];
}

/**
 * Finds the most recently fetched copy of a booking in the cached lists.
 *
 * @returns {{ booking: object, updatedAt: number } | undefined}
 */
export function findListedBooking(queryClient, bookingId) {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => RESOURCES_WITH_BOOKINGS.includes(queryKey[0]) })
    .map(({ state }) => ({
      booking: listContainedBookings(state.data).find(({ id }) => id === bookingId),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ booking }) => booking)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Returns the data of a paged list with `booking` in place of its older copy. */
export function replaceListedBooking(data, booking) {
  const replaceItem = (item) => (item.id === booking.id ? booking : item);
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(replaceItem) })),
  };
}
