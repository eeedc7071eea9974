import { isReachable } from '../../domain/schedule/slotBookings.js';

/** The `SlotRecipients` schema. */
export function serializeRecipients(bookings, isReached = isReachable) {
  const unreachableBookings = bookings.filter((booking) => !isReached(booking));
  return {
    reachable_count: bookings.length - unreachableBookings.length,
    unreachable: unreachableBookings.map((booking) => ({
      booking_id: booking.id,
      client_name: booking.client_name,
      client_phone: booking.client_phone,
    })),
  };
}
