import { findCachedItem } from '../cache/findCachedItem';
import { listPageItems } from '../cache/pages';
import { expandGuestLists } from '../schedule/guestLists';

/** Returns the bookings in a paged list, a week of guest lists or a guide's slot. */
function listContainedBookings(data) {
  if (data?.pages) return listPageItems(data);
  if (data?.packages) return expandGuestLists(data).flatMap((slot) => slot.bookings);
  return data?.bookings;
}

/** `findCachedItem` for a booking in the cached lists. */
export function findListedBooking(queryClient, bookingId) {
  return findCachedItem(queryClient, bookingId, {
    resources: ['bookings', 'calendar', 'slots'],
    listItems: listContainedBookings,
  });
}
