const CURRENT_STATUSES = ['pending', 'confirmed', 'completed'];

export function isCurrentBooking(booking) {
  return CURRENT_STATUSES.includes(booking.lifecycle_status);
}

/** Returns true for a booking that its slot lists: current, or ended by its cancellation. */
export function isListedBooking(booking) {
  if (booking.is_review_only) return false;
  return isCurrentBooking(booking) || booking.end_reason === 'slot_cancelled';
}

/** `parties` are bookings or checkouts. */
export function sumPartySizes(parties) {
  return parties.reduce((sum, party) => sum + party.party_size, 0);
}

export function isReachable(booking) {
  return Boolean(booking.client_id ?? booking.client_email);
}
