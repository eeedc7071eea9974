// Checkouts for an existing booking: its balance, a requested part of it, or a tip.

import { withTransaction } from '../../database/transactions.js';
import { CHECKOUT_TIMEOUT_MS } from '../../domain/payments/checkouts.js';
import { addMilliseconds } from '../../domain/time.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { insertCheckout } from '../../queries/payments/checkouts.js';
import { getAuthorizedBooking } from '../bookings/bookings.js';
import { runIdempotently } from '../idempotency.js';
import { createRefusalError } from './checkoutEligibility.js';
import { openCardPayment } from './checkoutPayments.js';
import { findPaymentRefusalReason, getChargeLimit } from './steps/bookingPayments.js';

const LINK_CHECKOUT_LIMIT = { name: 'link_checkouts', limit: 10, windowSeconds: 24 * 60 * 60 };

/** The error for a refused payment, with what can be paid instead. */
export async function createPaymentRefusalError(connection, checkout, reason) {
  const booking = await findBooking(connection, checkout.booking_id);
  const dueCents = await getChargeLimit(connection, booking, checkout);
  return createRefusalError(reason, { due_cents: dueCents, currency: booking.currency });
}

async function openCheckout(connection, { bookingId, payerId, paymentRequestId }, input, now) {
  const booking = await findBooking(connection, bookingId);
  const checkout = {
    booking_id: bookingId,
    payment_request_id: paymentRequestId,
    client_id: payerId,
    guide_id: booking.guide_id,
    purpose: input.purpose ?? 'trip',
    amount_cents: input.amount_cents,
    currency: booking.currency,
    package_title: booking.package_title,
    payout_account_id: booking.payout_account_id,
    deadline_at: addMilliseconds(now, CHECKOUT_TIMEOUT_MS),
    created_at: now,
  };
  const refusalReason = await findPaymentRefusalReason(connection, booking, checkout, now);
  if (refusalReason) throw await createPaymentRefusalError(connection, checkout, refusalReason);
  return (await insertCheckout(connection, checkout)).id;
}

/**
 * Opens a checkout for a booking that the caller has authorized, and returns the `Checkout` schema.
 * An open checkout reserves nothing, so a duplicate is harmless and no lock is needed.
 *
 * @param {{ bookingId: string, payerId?: string, paymentRequestId?: string }} subject Without
 *   `payerId`, the payer holds a link, which allows 10 checkouts a day.
 * @param {{ amount_cents: number, purpose?: 'trip' | 'tip' }} input
 * @param {{ idempotency?: object, getReturnUrl?: (checkoutId: string) => string }} [options]
 */
export async function createBookingCheckout(context, subject, input, options = {}) {
  const { database, clock, rateLimiter } = context;
  const now = clock.now();
  const storeCheckout = () =>
    withTransaction(database, (transaction) =>
      runIdempotently(transaction, options.idempotency, now, () =>
        openCheckout(transaction, subject, input, now),
      ),
    );
  const linkKey = subject.paymentRequestId ?? subject.bookingId;
  const checkoutId = subject.payerId
    ? await storeCheckout()
    : await rateLimiter.runWithinLimit(LINK_CHECKOUT_LIMIT, linkKey, storeCheckout);
  return openCardPayment(context, checkoutId, options.getReturnUrl);
}

/** @param {{ user: object, bookingId: string, input: object, idempotency?: object }} request */
export async function createClientCheckout(context, { user, bookingId, input, ...options }) {
  await getAuthorizedBooking(context.database, user, bookingId, 'client');
  return createBookingCheckout(context, { bookingId, payerId: user.id }, input, options);
}
