import { addMilliseconds, HOUR_MS } from '../time.js';

/** A client who cancels by this time gets a full refund. A guide's move extends it to the start. */
export function getFreeCancellationDeadline(booking) {
  const cutoffHours = booking.rescheduled_at ? 0 : booking.cancellation_cutoff_hours;
  return addMilliseconds(booking.starts_at, -cutoffHours * HOUR_MS);
}

/** Pending refunds count against the balance, since they may still succeed. */
export function getRefundableCents(booking) {
  return booking.paid_cents - booking.refunded_cents - booking.refund_pending_cents;
}
