import { formatRequestDeadline, getWordingValues } from './bookingText';

function getWordingContext(booking) {
  if (booking.amount_cents === 0) return 'free';
  const hasCardRefund = booking.payments.some(
    ({ kind, method }) => kind === 'refund' && method === 'card',
  );
  return hasCardRefund && booking.refunded_cents > 0 ? 'refunded' : undefined;
}

function sumFailedRefunds(booking) {
  return booking.failed_refund_cents + booking.failed_tip_refund_cents;
}

/** Returns the interpolation values of the texts under `notices`. */
export function getNoticeValues(booking) {
  return {
    ...getWordingValues(booking),
    deadline: booking.expires_at && formatRequestDeadline(booking),
    pendingCents: booking.refund_pending_cents,
    failedCents: sumFailedRefunds(booking),
    refundedCents: booking.refunded_cents,
    context: getWordingContext(booking),
  };
}

function getStatusNotice(booking) {
  // The guide sees the progress of a capture in place of the request's buttons.
  if (booking.is_capturing) return booking.role === 'client' && { key: 'capturing', tone: 'info' };
  if (booking.lifecycle_status === 'pending') return { key: 'pending', tone: 'info' };
  if (booking.end_reason === 'slot_cancelled' && booking.lifecycle_status === 'declined') {
    return { key: 'request_slot_cancelled', tone: 'warning' };
  }
  if (booking.end_reason === 'handed_over') return { key: 'handed_over', tone: 'info' };
  return booking.end_reason && { key: booking.end_reason, tone: 'warning' };
}

/**
 * Lists what the viewer should know about the state of `booking`.
 *
 * @returns {{ key: string, tone: string }[]} Each `key` names a text under `notices.<role>`.
 */
export function listNotices(booking) {
  return [
    getStatusNotice(booking),
    booking.refund_pending_cents > 0 && { key: 'refundPending', tone: 'info' },
    sumFailedRefunds(booking) > 0 && { key: 'refundFailed', tone: 'error' },
    booking.role === 'guide' &&
      booking.is_email_withheld && { key: 'emailWithheld', tone: 'warning' },
  ].filter(Boolean);
}
