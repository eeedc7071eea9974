import { normalizeOptionalEmail, normalizePhone } from '../accounts/contacts.js';
import { ApiError, createFieldError } from '../errors.js';
import { getNetPaidCents } from '../payments/balances.js';
import { adjustItems, MAX_TOTAL_CENTS, priceSelection, sumItems } from './priceItems.js';

/**
 * The client's columns from a request body. An absent field stays undefined; an empty one is null.
 */
export function normalizeClientFields(input, phoneRegion) {
  return {
    client_name: input.client_name,
    client_phone: normalizePhone('client_phone', input.client_phone, phoneRegion),
    client_email: normalizeOptionalEmail('client_email', input.client_email),
    contact_note: input.contact_note,
  };
}

/** The columns that a booking copies from its package. */
export function getPackageTerms(tripPackage) {
  return {
    package_id: tripPackage.id,
    package_title: tripPackage.title,
    currency: tripPackage.currency,
    unit_price_cents: tripPackage.price_cents,
    pricing_unit: tripPackage.pricing_unit,
    cancellation_cutoff_hours: tripPackage.cancellation_cutoff_hours,
    deposit_percent: tripPackage.deposit_percent,
  };
}

/** An ended slot completes an outside booking at once. */
export function getRecordTransition(slot, now) {
  return slot.ends_at <= now ? 'record_past' : 'record_upcoming';
}

/** The party's columns. An `amount_cents` that differs from its price adds an adjustment. */
export function priceOutsideBooking(priceList, selection) {
  const items = priceSelection(priceList, selection);
  const amountCents = selection.amount_cents ?? sumItems(items);
  if (amountCents > MAX_TOTAL_CENTS) {
    const message = `the total ${amountCents} exceeds ${MAX_TOTAL_CENTS}`;
    throw createFieldError('amount_cents', 'too_large', message, MAX_TOTAL_CENTS);
  }
  return {
    party_size: selection.party_size,
    items: adjustItems(items, amountCents),
    amount_cents: amountCents,
  };
}

/** The payment that a new outside booking starts with: `paid_cents`, or all of it for `paid`. */
export function resolveFirstPayment(input, totalCents) {
  const amountCents = input.paid_cents ?? (input.paid ? totalCents : 0);
  if (amountCents > totalCents) {
    const message = `paid_cents ${amountCents} exceeds the total ${totalCents}`;
    throw createFieldError('paid_cents', 'paid_exceeds_total', message);
  }
  return { amountCents, method: input.method, paidOn: input.paid_on };
}

export function assertAmountCoversPayments(booking, amountCents) {
  const paidCents = getNetPaidCents(booking);
  if (amountCents < paidCents) {
    const message = `amount_cents ${amountCents} is below the ${paidCents} paid; refund first`;
    const details = { paid_cents: paidCents, currency: booking.currency };
    throw new ApiError('amount_below_paid', message, details);
  }
}

export function assertCurrencyMayChange(booking, currency) {
  if (currency !== booking.currency && booking.payments.length > 0) {
    const message = `booking ${booking.id} has payments in ${booking.currency}, not ${currency}`;
    throw new ApiError('currency_locked', message, { currency: booking.currency });
  }
}

/** The type of the notification that tells the client about an edit, or null when none is due. */
export function getEditNotificationType(booking, changes) {
  const hasChanged = (column) =>
    changes[column] !== undefined && changes[column] !== booking[column];
  if (hasChanged('client_email')) return 'booking_confirmed';
  if (hasChanged('slot_id')) return 'booking_rescheduled';
  return hasChanged('party_size') || hasChanged('amount_cents') ? 'booking_confirmed' : null;
}
