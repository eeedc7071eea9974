// The steps that write the ledger. Each also updates the booking's running totals.

import { assertGuideLock } from '../../../database/locks.js';
import { waitForPipeline } from '../../../database/transactions.js';
import { ApiError } from '../../../domain/errors.js';
import {
  allocateToCharges,
  getRecordedCents,
  splitRefundOwed,
} from '../../../domain/payments/balances.js';
import { resolvePaidOn } from '../../../domain/payments/paymentDates.js';
import { findBooking } from '../../../queries/bookings/bookings.js';
import { getGuideTimeZone } from '../../../queries/catalog/guideProfiles.js';
import {
  adjustBookingTotals,
  getLocalNoon,
  insertPayment,
  listCharges,
} from '../../../queries/payments/payments.js';

/** A correction is subtracted from the total that holds the row which it takes back. */
function getTotalChanges({
  kind,
  purpose,
  corrected_payment_id: correctedId,
  amount_cents: cents,
}) {
  const receivedCents = kind === 'charge' ? cents : -cents;
  if (purpose === 'tip') return { tipCents: receivedCents };
  const isAboutCharge = correctedId ? kind === 'refund' : kind === 'charge';
  return isAboutCharge ? { paidCents: receivedCents } : { refundedCents: -receivedCents };
}

/** @param {object} values Columns of `payments`. The money moved now, unless they have `paid_at`. */
export async function appendLedgerRow({ clock }, transaction, booking, values) {
  assertGuideLock(transaction, booking.guide_id);
  const now = clock.now();
  await waitForPipeline([
    insertPayment(transaction, booking, { paid_at: now, created_at: now, ...values }),
    adjustBookingTotals(transaction, booking.id, getTotalChanges(values)),
  ]);
}

/** Takes back `amountCents` of a ledger row, on that row's date. */
export function appendCorrection(context, transaction, booking, payment, amountCents) {
  return appendLedgerRow(context, transaction, booking, {
    kind: payment.kind === 'charge' ? 'refund' : 'charge',
    corrected_payment_id: payment.id,
    method: payment.method,
    purpose: payment.purpose,
    amount_cents: amountCents,
    paid_at: payment.paid_at,
    paid_on: payment.paid_on,
  });
}

/** Records a captured checkout. An amount of 0 writes nothing. */
export async function recordCardCharge(context, transaction, booking, checkout) {
  if (checkout.amount_cents === 0) return;
  await appendLedgerRow(context, transaction, booking, {
    kind: 'charge',
    method: 'card',
    purpose: checkout.purpose,
    amount_cents: checkout.amount_cents,
    checkout_id: checkout.id,
    external_id: checkout.gateway_payment_id,
  });
}

/** The date columns of a row that the guide records. resolvePaidOn has the rule. */
export async function getDateColumns({ clock }, transaction, booking, { paidOn, defaultInstant }) {
  const timeZone = await getGuideTimeZone(transaction, booking.guide_id);
  const localDate = resolvePaidOn(paidOn, { defaultInstant, timeZone, now: clock.now() });
  if (!localDate) return {};
  return { paid_on: localDate, paid_at: await getLocalNoon(transaction, localDate, timeZone) };
}

/**
 * Records money that the guide received outside the gateway. An amount of 0 writes nothing.
 * @param {{ amountCents: number, method?: 'cash' | 'transfer' | 'other', purpose?: 'trip' | 'tip',
 *   paidOn?: string }} payment `paidOn` defaults to the day of a past trip, and else to today.
 */
export async function recordCharge(context, transaction, booking, payment) {
  const { amountCents, method = 'cash', purpose = 'trip', paidOn } = payment;
  if (amountCents === 0) return;
  const date = { paidOn, defaultInstant: booking.starts_at };
  await appendLedgerRow(context, transaction, booking, {
    kind: 'charge',
    method,
    purpose,
    amount_cents: amountCents,
    ...(await getDateColumns(context, transaction, booking, date)),
  });
}

/**
 * Takes back recorded payments that never happened, newest first, so that they are due again.
 * @param {{ amountCents: number, purpose?: 'trip' | 'tip' }} correction
 */
export async function correctCharges(context, transaction, bookingId, correction) {
  const { amountCents, purpose = 'trip' } = correction;
  const booking = await findBooking(transaction, bookingId);
  const recordedCents = getRecordedCents(booking, purpose);
  if (amountCents > recordedCents) {
    const message = `amount_cents ${amountCents} exceeds the recorded payments ${recordedCents}`;
    const details = { recorded_cents: recordedCents, currency: booking.currency };
    throw new ApiError('correction_exceeds_recorded', message, details);
  }

  if (purpose === 'trip') {
    // Cash that was never received is not handed back.
    const refundOwedCents = -Math.min(amountCents, splitRefundOwed(booking).cashCents);
    await adjustBookingTotals(transaction, bookingId, { refundOwedCents });
  }
  const charges = await listCharges(transaction, bookingId, purpose);
  const recordedCharges = charges.filter((charge) => charge.method !== 'card');
  for (const { charge, partCents } of allocateToCharges(recordedCharges, amountCents)) {
    await appendCorrection(context, transaction, booking, charge, partCents);
  }
}
