import {
  calculateDeposit,
  getClientCancellationRefund,
  getDepositDueCents,
  getRecordedCents,
  getRefundableCents,
  splitRefund,
  splitRefundOwed,
} from '../../domain/payments/balances.js';

/** The `BookingBalances` schema, from a row of findBooking. */
export function serializeBalances(booking, now) {
  const refundOwed = splitRefundOwed(booking);
  const cancellationRefundCents = getClientCancellationRefund(booking, now);
  return {
    deposit_percent: booking.deposit_percent,
    deposit_cents: calculateDeposit(booking.amount_cents, booking.deposit_percent),
    deposit_due_cents: getDepositDueCents(booking),
    paid_cents: booking.paid_cents,
    payment_pending_cents: booking.payment_pending_cents,
    due_cents: booking.due_cents,
    waived_cents: booking.waived_cents,
    written_off_cents: booking.written_off_cents,
    tip_cents: booking.tip_cents,
    refunded_cents: booking.refunded_cents,
    refund_pending_cents: booking.refund_pending_cents,
    failed_refund_cents: refundOwed.cardCents,
    failed_tip_refund_cents: booking.tip_refund_owed_cents,
    cash_owed_cents: refundOwed.cashCents,
    refundable_cents: getRefundableCents(booking),
    recorded_cents: getRecordedCents(booking),
    recorded_tip_cents: getRecordedCents(booking, 'tip'),
    cancellation_refund_cents: cancellationRefundCents,
    cancellation_cash_cents: splitRefund(booking, cancellationRefundCents).cashCents,
    payments: booking.payments,
  };
}
