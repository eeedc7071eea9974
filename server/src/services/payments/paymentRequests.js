// "Request payment": a link through which anyone can pay a part of a booking by card, once.

import { assertActionAllowed } from '../../domain/bookings/bookingActions.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import {
  getPaymentRequestExpiry,
  getPaymentRequestStatus,
  getRequestedCents,
} from '../../domain/payments/paymentRequests.js';
import { hashToken } from '../../domain/tokens.js';
import { getPaymentLinkUrl } from '../../domain/urls.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import {
  findPaymentRequest,
  findPaymentRequestByToken,
  hasRequestNotification,
  insertPaymentRequest,
} from '../../queries/payments/paymentRequests.js';
import { serializePaymentLink } from '../../serializers/payments/paymentLinks.js';
import { applyBookingChange } from '../bookings/applyBookingChange.js';
import { queueNotification } from '../notifications/notifications.js';
import { createBookingCheckout } from './bookingCheckouts.js';
import { completeBookingCheckout } from './checkoutCompletion.js';
import { createRefusalError } from './checkoutEligibility.js';
import { assertAmountIsDue } from './guidePayments.js';
import { createPaymentLink } from './paymentLinks.js';

async function storePaymentRequest(context, transaction, booking, input) {
  const now = context.clock.now();
  if (!booking.accepts_cards) throw createRefusalError('payouts_disabled');
  assertAmountIsDue(booking, input.amount_cents);
  assertActionAllowed(booking, { role: 'guide', action: 'request_payment', now });

  const { id } = await insertPaymentRequest(transaction, {
    booking_id: booking.id,
    amount_cents: input.amount_cents,
    currency: booking.currency,
    created_at: now,
  });
  if (input.should_notify ?? true) {
    await queueNotification(context, transaction, {
      type: 'payment_requested',
      recipient: 'client',
      bookingId: booking.id,
      data: { payment_request_id: id, amount_cents: input.amount_cents },
    });
  }
  return id;
}

/** A repeat with the same Idempotency-Key gives another link to the same request. */
export async function createPaymentRequest(context, request) {
  const { database } = context;
  const paymentRequestId = await applyBookingChange(
    context,
    request,
    'guide',
    (transaction, booking) => storePaymentRequest(context, transaction, booking, request.input),
  );
  const paymentRequest = await findPaymentRequest(database, paymentRequestId);
  const booking = await findBooking(database, request.bookingId);
  return {
    url: await createPaymentLink(context, paymentRequestId),
    amount_cents: paymentRequest.amount_cents,
    currency: paymentRequest.currency,
    expires_at: getPaymentRequestExpiry(paymentRequest, booking),
    is_client_notified: await hasRequestNotification(database, paymentRequest),
  };
}

async function resolveToken({ database, clock }, token) {
  const paymentRequest = await findPaymentRequestByToken(database, hashToken(token));
  const booking = paymentRequest && (await findBooking(database, paymentRequest.booking_id));
  const status = booking && getPaymentRequestStatus(paymentRequest, booking, clock.now());
  if (!status || status === 'expired') throw createNotFoundError('payment link', '(secret)');
  return { paymentRequest, booking, status };
}

/** What the link's page shows. An unknown or expired token is a 404 error. */
export async function getPaymentLink(context, token) {
  return serializePaymentLink(context.config, await resolveToken(context, token));
}

/** @param {number} amountCents The amount that the payer saw. */
export async function createLinkCheckout(context, token, amountCents) {
  const { paymentRequest, booking } = await resolveToken(context, token);
  const requestedCents = getRequestedCents(paymentRequest, booking);
  if (amountCents !== requestedCents) {
    const message = `amount_cents ${amountCents} is not the requested ${requestedCents}`;
    const details = { due_cents: requestedCents, currency: booking.currency };
    throw new ApiError('payment_exceeds_due', message, details);
  }
  const subject = { bookingId: booking.id, paymentRequestId: paymentRequest.id };
  const getReturnUrl = (checkoutId) =>
    `${getPaymentLinkUrl(context.config, token)}?checkout=${checkoutId}`;
  return createBookingCheckout(context, subject, { amount_cents: amountCents }, { getReturnUrl });
}

/** Like completeBookingCheckout, for the holder of a link. */
export async function completeLinkCheckout(context, token, checkoutId) {
  const { booking } = await resolveToken(context, token);
  return completeBookingCheckout(context, booking.id, checkoutId);
}
