import { findCachedItem } from '../cache/findCachedItem';
import { listPageItems } from '../cache/pages';

/** Returns the bookings in a paged list, a calendar or a guide's slot. */
function listContainedBookings(data) {
  if (data?.pages) return listPageItems(data);
  return data?.slots?.flatMap((slot) => slot.bookings ?? []) ?? data?.bookings;
}

/** `findCachedItem` for a booking in the cached lists. */
export function findListedBooking(queryClient, bookingId) {
  return findCachedItem(queryClient, bookingId, {
    resources: ['bookings', 'calendar', 'slots'],
    listItems: listContainedBookings,
  });
}
