import { formatMoney } from '../domain/payments/currencies.js';
import { isReachable } from '../domain/schedule/slotBookings.js';
import { formatLocalTime } from '../views/formats.js';

// Users wrote the names and titles. JSON quoting keeps control characters away from the terminal.
const quoteText = JSON.stringify;

function formatAmounts(booking, amountsByLabel) {
  return Object.entries(amountsByLabel)
    .map(([label, amountCents]) => `${label} ${formatMoney(amountCents, booking.currency)}`)
    .join(', ');
}

/** `booking` is a row of listBookingsByReference. */
export function formatBooking(booking) {
  const contacts = [booking.account_email ?? booking.client_email, booking.client_phone];
  const amounts = formatAmounts(booking, {
    total: booking.amount_cents,
    paid: booking.paid_cents,
    due: booking.due_cents,
    refunded: booking.refunded_cents,
    'refund pending': booking.refund_pending_cents,
    'refund owed': booking.refund_owed_cents + booking.tip_refund_owed_cents,
  });
  return [
    `${booking.reference}  ${booking.lifecycle_status}  ${booking.source} booking ${booking.id}`,
    `  ${quoteText(booking.package_title)}, ${booking.local_date} ${booking.local_time} ${booking.time_zone}, party of ${booking.party_size}`,
    `  client ${quoteText(booking.client_name)} ${contacts.filter(Boolean).join(' ')}`,
    `  guide ${quoteText(booking.guide_name)} ${booking.guide_email ?? 'deleted'}`,
    `  ${amounts}`,
    `  processor payments: ${booking.gateway_payment_ids.join(' ') || 'none'}`,
  ].join('\n');
}

function formatCancelledBooking(booking) {
  const amounts = formatAmounts(booking, {
    'card refund': booking.refund_pending_cents,
    'cash owed by the guide': booking.refund_owed_cents,
  });
  const startTime = formatLocalTime(booking.starts_at, booking.time_zone);
  const reminder = isReachable(booking)
    ? ''
    : `  NOT NOTIFIED, phone: ${booking.client_phone ?? 'none'}`;
  return `${booking.reference}  ${startTime}  ${quoteText(booking.client_name)}  ${amounts}${reminder}`;
}

export function formatCancellations(bookings) {
  if (bookings.length === 0) return 'The guide has no upcoming bookings.';
  return [
    ...bookings.map(formatCancelledBooking),
    `Bookings cancelled: ${bookings.length}. The running server sends the refunds within a minute.`,
  ].join('\n');
}
