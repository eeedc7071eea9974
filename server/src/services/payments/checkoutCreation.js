import { isDefiniteFailure } from '../../adapters/paymentGateway.js';
import { withTransaction } from '../../database/transactions.js';
import { normalizePhone } from '../../domain/accounts/contacts.js';
import { calculateTotal, MAX_TOTAL_CENTS } from '../../domain/bookings/pricing.js';
import { ApiError, createFieldError } from '../../domain/errors.js';
import { CHECKOUT_TIMEOUT_MS } from '../../domain/payments/checkouts.js';
import { addMilliseconds } from '../../domain/time.js';
import { getPaymentReturnUrl } from '../../domain/urls.js';
import { updateGuideProfile } from '../../queries/catalog/guideProfiles.js';
import {
  attachPaymentIfOpen,
  findCheckout,
  insertCheckout,
} from '../../queries/payments/checkouts.js';
import { getSlotOffer } from '../bookings/quotes.js';
import { runIdempotently } from '../idempotency.js';
import { createRefusalError, findRefusalReason } from './checkoutEligibility.js';
import { waitForGateway } from './settlement.js';

function calculatePartyTotal(offer, partySize) {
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
    amount_cents: calculatePartyTotal(offer, input.party_size),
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
    throw new ApiError('price_changed', message, { amount_cents: amountCents, currency });
  }
  return (await insertCheckout(connection, checkout)).id;
}

/**
 * The checkout's id is the idempotency key, so a retry after a timeout creates no second payment.
 */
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

/** Returns undefined when the gateway fails or is too slow. */
async function requestPayment(context, checkout) {
  try {
    return await waitForGateway(createGatewayPayment(context, checkout));
  } catch (error) {
    context.logger.warn({ err: error, checkout_id: checkout.id }, 'createPayment failed');
    if (error.kind !== 'account_restricted') return undefined;
    await updateGuideProfile(context.database, checkout.guide_id, { payouts_enabled: false });
    throw createRefusalError('payouts_disabled');
  }
}

async function attachPayment(context, checkout) {
  if (!context.paymentGateway) throw createRefusalError('payouts_disabled');

  const payment = await requestPayment(context, checkout);
  if (!payment) {
    const message = 'the payment gateway did not create the payment';
    throw new ApiError('gateway_unavailable', message);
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
