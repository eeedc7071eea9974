import { findCachedItem } from '../cache/findCachedItem';
import { listPageItems } from '../cache/pages';

/** Returns the bookings in a paged list or a guide's slot. */
function listContainedBookings(data) {
  return data?.pages ? listPageItems(data) : data?.bookings;
}

/** `findCachedItem` for a booking in the cached lists. */
export function findListedBooking(queryClient, bookingId) {
  return findCachedItem(queryClient, bookingId, {
    resources: ['bookings', 'guestLists', 'slots'],
    listItems: listContainedBookings,
  });
}
