import { formatMoney } from '../formats.js';
import { getBookingPath, getCoverUrl, getWaitlistPath } from '../paths.js';
import { describeStatus } from './bookingText.js';

function describeBooking(booking) {
  const due = formatMoney(booking.due_cents, booking.currency);
  return {
    url: getBookingPath(booking.id),
    imageUrl: getCoverUrl(booking),
    title: booking.package_title,
    start: booking,
    partySize: booking.party_size,
    badges: [
      describeStatus(booking),
      booking.due_cents > 0 && { tone: 'warning', label: `${due} due` },
      booking.allowed_actions.includes('review') && { tone: 'warning', label: 'Not reviewed yet' },
    ].filter(Boolean),
  };
}

function describeWaitlistEntry(entry) {
  const badge = entry.has_seats
    ? { tone: 'success', label: 'Seats freed up' }
    : { tone: 'warning', label: 'On the waitlist' };
  return {
    url: getWaitlistPath(entry.slot.id),
    imageUrl: getCoverUrl(entry),
    title: entry.package_title,
    start: entry.slot,
    partySize: entry.party_size,
    badges: [badge],
  };
}

/** @param bookingPage The `BookingPage` schema. */
export function buildTripsPage(bookingPage, waitlistEntries) {
  const upcomingBookings = bookingPage.items.filter((booking) => booking.is_upcoming);
  const pastBookings = bookingPage.items.filter((booking) => !booking.is_upcoming);
  return {
    title: 'My trips',
    sections: [
      { heading: 'Waiting for seats', rows: waitlistEntries.map(describeWaitlistEntry) },
      { heading: 'Upcoming', rows: upcomingBookings.map(describeBooking) },
      { heading: 'Past', rows: pastBookings.map(describeBooking) },
    ].filter(({ rows }) => rows.length > 0),
    nextCursor: bookingPage.next_cursor,
  };
}
