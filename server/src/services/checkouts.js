import { isDefiniteFailure } from '../adapters/paymentGateway.js';
import { serializeFreeCancellation } from '../domain/bookings.js';
import { CHECKOUT_TIMEOUT_MS } from '../domain/checkouts.js';
import { normalizePhone } from '../domain/contacts.js';
import {
  ApiError,
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '../domain/errors.js';
import { calculateTotal, MAX_TOTAL_CENTS } from '../domain/pricing.js';
import { serializeSlot } from '../domain/slots.js';
import { addMilliseconds } from '../domain/time.js';
import { getPaymentReturnUrl, getPhotoUrl } from '../domain/urls.js';
import { findBookingByCheckout } from '../queries/bookings.js';
import {
  attachPaymentIfOpen,
  findCheckout,
  findSlotOffer,
  insertCheckout,
} from '../queries/checkouts.js';
import { updateGuideProfile } from '../queries/guideProfiles.js';
import { withTransaction } from '../queries/transactions.js';
import { getBooking } from './bookings.js';
import { createRefusalError, findRefusalReason } from './checkoutEligibility.js';
import { reconcileCheckout } from './checkoutReconciliation.js';
import { runIdempotently } from './idempotency.js';
import { settleBookings, waitForGateway } from './settlement.js';

async function getSlotOffer(connection, slotId, now) {
  const offer = await findSlotOffer(connection, slotId, now);
  if (!offer || offer.is_hidden) throw createNotFoundError('slot', slotId);
  return offer;
}

/** Everything that Checkout shows before payment, with the total for each possible party size. */
export async function getQuote({ config, database, clock }, slotId) {
  const offer = await getSlotOffer(database, slotId, clock.now());
  const partySizes = Array.from({ length: offer.seats_available }, (value, index) => index + 1);
  return {
    slot: serializeSlot({ ...offer, status: offer.status.replace('retired', 'cancelled') }),
    package_title: offer.title,
    category: offer.category,
    cover_url: getPhotoUrl(config, offer.cover_storage_key),
    guide_id: offer.guide_id,
    guide_name: offer.guide_name,
    booking_mode: offer.booking_mode,
    pricing_unit: offer.pricing_unit,
    unit_price_cents: offer.price_cents,
    currency: offer.currency,
    free_cancellation_until: serializeFreeCancellation(offer, clock.now()),
    totals: partySizes
      .map((partySize) => ({
        party_size: partySize,
        amount_cents: calculateTotal(offer, partySize),
      }))
      .filter((total) => total.amount_cents <= MAX_TOTAL_CENTS),
  };
}

function priceParty(offer, partySize) {
  if (partySize > offer.capacity) {
    const message = `party_size ${partySize} exceeds the capacity ${offer.capacity}`;
    throw createFieldError('party_size', 'too_large', message, offer.capacity);
  }
  const amountCents = calculateTotal(offer, partySize);
  if (amountCents > MAX_TOTAL_CENTS) {
    const message = `the total ${amountCents} exceeds ${MAX_TOTAL_CENTS} minor units`;
    throw createFieldError('party_size', 'total_too_large', message, MAX_TOTAL_CENTS);
  }
  return amountCents;
}

async function openCheckout(connection, user, input, now) {
  const offer = await getSlotOffer(connection, input.slot_id, now);
  const checkout = {
    client_id: user.id,
    guide_id: offer.guide_id,
    slot_id: offer.id,
    slot_starts_at: offer.starts_at,
    party_size: input.party_size,
    amount_cents: priceParty(offer, input.party_size),
    currency: offer.currency,
    unit_price_cents: offer.price_cents,
    pricing_unit: offer.pricing_unit,
    package_title: offer.title,
    booking_mode: offer.booking_mode,
    cancellation_cutoff_hours: offer.cancellation_cutoff_hours,
    contact_note: input.contact_note,
    client_phone: input.client_phone,
    payout_account_id: offer.payout_account_id,
    deadline_at: addMilliseconds(now, CHECKOUT_TIMEOUT_MS),
    created_at: now,
  };

  const refusalReason = await findRefusalReason(connection, offer, checkout);
  if (refusalReason) {
    throw createRefusalError(refusalReason, { seats_available: offer.seats_available });
  }
  const { amount_cents: amountCents, currency } = checkout;
  const hasCurrencyChanged = (input.expected_currency ?? currency) !== currency;
  if (input.expected_amount_cents !== amountCents || hasCurrencyChanged) {
    const message = `expected_amount_cents ${input.expected_amount_cents} is not the total ${amountCents} ${currency}`;
    throw createConflictError('price_changed', message, { amount_cents: amountCents, currency });
  }
  return (await insertCheckout(connection, checkout)).id;
}

/** The checkout's id is the idempotency key, so a retry after a timeout creates no second payment. */
async function createGatewayPayment({ config, paymentGateway }, checkout) {
  const input = {
    idempotencyKey: checkout.id,
    accountId: checkout.payout_account_id,
    amountCents: checkout.amount_cents,
    currency: checkout.currency,
    description: checkout.package_title,
    returnUrl: getPaymentReturnUrl(config),
  };
  try {
    return await paymentGateway.createPayment(input);
  } catch (error) {
    if (isDefiniteFailure(error)) throw error;
    return paymentGateway.createPayment(input);
  }
}

async function attachPayment(context, checkout) {
  if (!context.paymentGateway) throw createRefusalError('payouts_disabled');

  const payment = await waitForGateway(createGatewayPayment(context, checkout)).catch(
    async (error) => {
      context.logger.warn({ err: error, checkout_id: checkout.id }, 'createPayment failed');
      if (error.kind !== 'account_restricted') return;
      await updateGuideProfile(context.database, checkout.guide_id, { payouts_enabled: false });
      throw createRefusalError('payouts_disabled');
    },
  );
  if (!payment) {
    throw new ApiError(
      503,
      'gateway_unavailable',
      'the payment gateway did not create the payment',
    );
  }
  // A retry can outlast its checkout. Nothing would void a card that was authorized after that.
  const updatedCheckout = await attachPaymentIfOpen(context.database, checkout.id, payment);
  if (!updatedCheckout) throw createRefusalError('checkout_expired');
  return updatedCheckout;
}

export async function createCheckout(context, user, input, { idempotency, phoneRegion } = {}) {
  const now = context.clock.now();
  const clientPhone = normalizePhone('client_phone', input.client_phone ?? user.phone, phoneRegion);

  // An open checkout holds no seats, so it does not need the guide's lock.
  const checkoutId = await withTransaction(context.database, (connection) =>
    runIdempotently(connection, idempotency, now, () =>
      openCheckout(connection, user, { ...input, client_phone: clientPhone }, now),
    ),
  );

  let checkout = await findCheckout(context.database, checkoutId);
  if (checkout.amount_cents > 0 && !checkout.gateway_payment_id) {
    checkout = await attachPayment(context, checkout);
  }
  return {
    id: checkout.id,
    checkout_url: checkout.checkout_url,
    return_url: getPaymentReturnUrl(context.config),
    amount_cents: checkout.amount_cents,
    currency: checkout.currency,
  };
}

function assertCheckoutInProgress(checkout, payment) {
  if (checkout.close_reason === 'payment_failed') {
    throw new ApiError(402, 'payment_failed', `the payment of checkout ${checkout.id} failed`);
  }
  if (checkout.close_reason) throw createRefusalError(checkout.close_reason);
  if (checkout.state !== 'open' || payment?.status !== 'open') return;

  const reason = payment.declineReason;
  if (reason) throw new ApiError(402, 'card_declined', reason, { details: { reason } });
  throw new ApiError(402, 'payment_incomplete', `checkout ${checkout.id} has no authorized card`);
}

/** Returns the checkout's booking, or null while the outcome is unknown. It is safe to repeat. */
export async function completeCheckout(context, user, checkoutId) {
  const storedCheckout = await findCheckout(context.database, checkoutId);
  if (storedCheckout?.client_id !== user.id) throw createNotFoundError('checkout', checkoutId);

  const result = await waitForGateway(reconcileCheckout(context, checkoutId));
  const booking = await findBookingByCheckout(context.database, checkoutId);
  if (!booking) {
    if (result) assertCheckoutInProgress(result.checkout, result.payment);
    return null;
  }
  // The slot was cancelled during the capture.
  if (booking.refund_pending_cents > 0) await settleBookings(context, [booking.id]);
  return getBooking(context, user, booking.id);
}
