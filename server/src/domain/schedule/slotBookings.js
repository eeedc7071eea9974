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

/** True when the latest email to the client was stopped by the limit on new addresses. */
export function isEmailWithheld(booking) {
  return booking.is_email_withheld && !booking.client_id && Boolean(booking.client_email);
}

export function isReachable(booking) {
  return Boolean(booking.client_id ?? booking.client_email) && !isEmailWithheld(booking);
}
