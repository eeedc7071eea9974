import { withTransaction } from '../../database/transactions.js';
import { normalizePhone } from '../../domain/accounts/contacts.js';
import { priceClientSelection, sumItems } from '../../domain/bookings/priceItems.js';
import { assertExpectedTotal, listChangedTerms } from '../../domain/bookings/terms.js';
import { createFieldError } from '../../domain/errors.js';
import { calculateDeposit } from '../../domain/payments/balances.js';
import { CHECKOUT_TIMEOUT_MS } from '../../domain/payments/checkouts.js';
import { addMilliseconds } from '../../domain/time.js';
import { resolveCheckoutAnswers } from '../../domain/waivers/questions.js';
import { insertCheckout } from '../../queries/payments/checkouts.js';
import { getSlotOffer } from '../bookings/quotes.js';
import { runIdempotently } from '../idempotency.js';
import { createRefusalError, findRefusalReason } from './checkoutEligibility.js';
import { openCardPayment } from './checkoutPayments.js';

export function assertTermsUnchanged(offer, termsVersion) {
  const changedTerms = listChangedTerms(offer, termsVersion);
  if (changedTerms.length > 0) {
    throw createRefusalError('terms_changed', { changed_terms: changedTerms });
  }
}

function priceParty(offer, selection) {
  if (selection.party_size > offer.capacity) {
    const message = `party_size ${selection.party_size} exceeds the capacity ${offer.capacity}`;
    throw createFieldError('party_size', 'too_large', message, offer.capacity);
  }
  return priceClientSelection(offer, selection);
}

/** The columns of the checkout in which `user` pays for `items` of a slot's `offer`. */
export function buildCheckout({ user, offer, items, input }, now) {
  const totalCents = sumItems(items);
  return {
    client_id: user.id,
    guide_id: offer.guide_id,
    slot_id: offer.id,
    slot_starts_at: offer.starts_at,
    party_size: input.party_size,
    items,
    terms_version: input.terms_version,
    total_cents: totalCents,
    deposit_percent: offer.deposit_percent,
    amount_cents: calculateDeposit(totalCents, offer.deposit_percent),
    currency: offer.currency,
    unit_price_cents: offer.price_cents,
    pricing_unit: offer.pricing_unit,
    package_title: offer.title,
    booking_mode: offer.booking_mode,
    cancellation_cutoff_hours: offer.cancellation_cutoff_hours,
    contact_note: input.contact_note,
    answers: resolveCheckoutAnswers(offer.questions, input.answers),
    client_phone: input.client_phone,
    payout_account_id: offer.payout_account_id,
    deadline_at: addMilliseconds(now, CHECKOUT_TIMEOUT_MS),
    created_at: now,
  };
}

async function openCheckout(connection, user, input, now) {
  const offer = await getSlotOffer(connection, input.slot_id, now, user.id);
  assertTermsUnchanged(offer, input.terms_version);
  const checkout = buildCheckout({ user, offer, items: priceParty(offer, input), input }, now);

  const refusalReason = await findRefusalReason(connection, offer, checkout);
  if (refusalReason) {
    throw createRefusalError(refusalReason, { seats_available: offer.seats_available });
  }
  assertExpectedTotal(input, checkout.total_cents, checkout.currency);
  return (await insertCheckout(connection, checkout)).id;
}

/** @param {{ idempotency?: object, phoneRegion?: string, getReturnUrl?: Function }} [options] */
export async function createCheckout(context, user, input, options = {}) {
  const { idempotency, phoneRegion, getReturnUrl } = options;
  const now = context.clock.now();
  const clientPhone = normalizePhone('client_phone', input.client_phone ?? user.phone, phoneRegion);

  // An open checkout holds no seats, so it does not need the guide's lock. It takes no money until
  // openCardPayment has committed, which also writes this commit to disk.
  const checkoutId = await withTransaction(
    context.database,
    (connection) =>
      runIdempotently(connection, idempotency, now, () =>
        openCheckout(connection, user, { ...input, client_phone: clientPhone }, now),
      ),
    { isCommitSynchronous: false },
  );

  return openCardPayment(context, checkoutId, getReturnUrl);
}
