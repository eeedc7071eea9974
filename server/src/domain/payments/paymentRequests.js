import { isBooked } from '../bookings/bookingActions.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { getPayableCents } from './balances.js';

const LINK_LIFETIME_MS = 30 * DAY_MS;

/** It is computed, so that it follows a booking that moves. */
export function getPaymentRequestExpiry(paymentRequest, booking) {
  const latest = new Date(Math.max(paymentRequest.created_at, booking.ends_at));
  return addMilliseconds(latest, LINK_LIFETIME_MS);
}

/** A request is paid once, and never asks for more than the booking has due. */
export function getRequestedCents(paymentRequest, booking) {
  if (paymentRequest.checkout_state || paymentRequest.currency !== booking.currency) return 0;
  return Math.min(paymentRequest.amount_cents, getPayableCents(booking));
}

/**
 * @returns {'expired' | 'cancelled' | 'processing' | 'paid' | 'settled' | 'unavailable' | 'open'}
 *   `settled` means that the booking was paid in another way.
 */
export function getPaymentRequestStatus(paymentRequest, booking, now) {
  if (now >= getPaymentRequestExpiry(paymentRequest, booking)) return 'expired';
  if (paymentRequest.currency !== booking.currency) return 'expired';
  if (!isBooked(booking)) return 'cancelled';
  if (paymentRequest.checkout_state === 'captured') return 'paid';
  if (booking.due_cents === 0) return 'settled';
  if (getRequestedCents(paymentRequest, booking) === 0) return 'processing';
  return booking.accepts_cards ? 'open' : 'unavailable';
}
