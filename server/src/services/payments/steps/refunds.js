// The steps that start refunds. A card refund only reserves its amount here: call settleBookings
// after the commit.

import { randomUUID } from 'node:crypto';
import { assertGuideLock } from '../../../database/locks.js';
import { isBooked } from '../../../domain/bookings/bookingActions.js';
import {
  allocateToCharges,
  getOverpaymentRefund,
  splitRefundOwed,
} from '../../../domain/payments/balances.js';
import { divideRefund } from '../../../domain/payments/refunds.js';
import { findBooking } from '../../../queries/bookings/bookings.js';
import { adjustBookingTotals, listCharges } from '../../../queries/payments/payments.js';
import { insertRefund } from '../../../queries/payments/refunds.js';
import { appendLedgerRow, getDateColumns } from './ledger.js';

/** A refund first pays what is already owed. Only the rest is a new promise, which may waive. */
function getTotalChanges(booking, refund, { cardCents, handedBackCents }) {
  const { amountCents, reason, purpose } = refund;
  if (purpose === 'tip') {
    return { tipRefundOwedCents: -Math.min(amountCents, booking.tip_refund_owed_cents) };
  }
  const promisedCents = Math.max(amountCents - booking.refund_owed_cents, 0);
  return {
    refundOwedCents: promisedCents - cardCents - handedBackCents,
    refundPendingCents: cardCents,
    waivedCents: reason === 'goodwill' && isBooked(booking) ? promisedCents : 0,
  };
}

/**
 * Refunds the purpose's card charges, newest first, and then its recorded payments.
 *
 * @param {object} refund
 * @param {number} refund.amountCents
 * @param {'goodwill' | 'cancellation' | 'change'} refund.reason Only goodwill waives its amount.
 * @param {'trip' | 'tip'} [refund.purpose]
 * @param {boolean} [refund.isCashHandedBack] Without it, the cash stays owed to the client.
 * @param {'cash' | 'transfer' | 'other'} [refund.method] The guide paid all of it back this way.
 * @param {string} [refund.paidOn] The date on which the cash was handed back; today by default.
 * @returns {Promise<{ groupId: string, cardCents: number, cashCents: number }>}
 */
export async function startRefund(context, transaction, bookingId, refund) {
  const { reason, purpose = 'trip', method, paidOn, isCashHandedBack } = refund;
  const now = context.clock.now();
  const booking = await findBooking(transaction, bookingId);
  assertGuideLock(transaction, booking.guide_id);
  const charges = await listCharges(transaction, bookingId, purpose);
  const cardCharges = charges.filter((charge) => charge.method === 'card');
  const { cardCents, cashCents } = divideRefund(booking, charges, { ...refund, purpose });
  const handedBackCents = isCashHandedBack ? cashCents : 0;

  const changes = getTotalChanges(booking, refund, { cardCents, handedBackCents });
  await adjustBookingTotals(transaction, bookingId, changes);
  const groupId = randomUUID();
  for (const { charge, partCents } of allocateToCharges(cardCharges, cardCents)) {
    await insertRefund(transaction, {
      booking_id: bookingId,
      charge_id: charge.id,
      group_id: groupId,
      reason,
      amount_cents: partCents,
      created_at: now,
    });
  }
  if (handedBackCents > 0) {
    await appendLedgerRow(context, transaction, booking, {
      kind: 'refund',
      method: method ?? charges.find((charge) => charge.method !== 'card').method,
      purpose,
      amount_cents: handedBackCents,
      ...(await getDateColumns(context, transaction, booking, { paidOn, defaultInstant: now })),
    });
  }
  return { groupId, cardCents, cashCents };
}

/** Refunds what was paid above the booking's saved total, and waives nothing. Cash stays owed. */
export async function refundOverpayment(context, transaction, bookingId) {
  const amountCents = getOverpaymentRefund(await findBooking(transaction, bookingId));
  if (amountCents === 0) return;
  await startRefund(context, transaction, bookingId, { amountCents, reason: 'change' });
}

/** Sends a cancelled booking's failed card refunds again. */
export async function resendFailedRefunds(context, transaction, booking) {
  const { cardCents: amountCents } = splitRefundOwed(booking);
  if (amountCents === 0 || isBooked(booking)) return;
  await startRefund(context, transaction, booking.id, { amountCents, reason: 'cancellation' });
}
