import { findCachedItem } from './findCachedItem';

/** Returns the bookings in a paged list, a calendar or a guide's slot. */
function listContainedBookings(data) {
  return (
    data?.pages?.flatMap((page) => page.items) ??
    data?.slots?.flatMap((slot) => slot.bookings ?? []) ??
    data?.bookings
  );
}

/** `findCachedItem` for a booking in the cached lists. */
export function findListedBooking(queryClient, bookingId) {
  return findCachedItem(queryClient, bookingId, {
    resources: ['bookings', 'calendar', 'slots'],
    listItems: listContainedBookings,
  });
}

/** Returns the data of a paged list with `booking` in place of its older copy. */
export function replaceListedBooking(data, booking) {
  const replaceItem = (item) => (item.id === booking.id ? booking : item);
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(replaceItem) })),
  };
}
