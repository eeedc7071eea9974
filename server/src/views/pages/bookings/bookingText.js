import { formatMoney } from '../formats.js';

const STATUSES = {
  pending: { tone: 'warning', label: 'Requested' },
  confirmed: { tone: 'success', label: 'Confirmed' },
  completed: { tone: '', label: 'Completed' },
  declined: { tone: 'error', label: 'Declined' },
  cancelled: { tone: 'error', label: 'Cancelled' },
};

const LABELS_BY_END_REASON = {
  expired: 'Expired',
  withdrawn: 'Withdrawn',
  handed_over: 'Handed over',
  payment_failed: 'Payment failed',
};

/** The booking's badge: `{ tone, label }`. */
export function describeStatus(booking) {
  if (booking.is_capturing) return { tone: 'warning', label: 'Confirming payment' };
  const { tone, label } = STATUSES[booking.lifecycle_status];
  return { tone, label: LABELS_BY_END_REASON[booking.end_reason] ?? label };
}

const TEXT_BY_END_REASON = {
  declined: (guide) => `${guide} couldn’t take this request. You weren’t charged.`,
  expired: (guide) => `${guide} didn’t answer in time. You weren’t charged.`,
  withdrawn: () => 'You withdrew this request, and weren’t charged.',
  payment_failed: () => 'Your card couldn’t be charged, so this trip isn’t booked.',
  cancelled_by_client: () => 'You cancelled this trip.',
  cancelled_by_guide: (guide) => `${guide} cancelled this booking.`,
  handed_over: () => 'Your trip with another guide replaces this one. It’s in My trips.',
  slot_cancelled: (guide) => `${guide} called off this departure.`,
};

function describeFailedRefund(booking) {
  const failedCents = booking.failed_refund_cents + booking.failed_tip_refund_cents;
  const amount = formatMoney(failedCents, booking.currency);
  return failedCents > 0 && `A refund of ${amount} didn’t go through. We’ve told your guide.`;
}

function describeRefund(booking) {
  const formatAmount = (amountCents) => formatMoney(amountCents, booking.currency);
  if (booking.refund_pending_cents > 0) {
    return `A refund of ${formatAmount(booking.refund_pending_cents)} is on its way.`;
  }
  return booking.refunded_cents > 0 && `${formatAmount(booking.refunded_cents)} was refunded.`;
}

/** The client's banner for a booking that waits, has ended or is owed a refund, or else undefined. */
export function describeState(booking) {
  const guide = booking.guide.display_name;
  if (booking.is_capturing) {
    return { tone: 'warning', text: `${guide} approved your request. We’re charging your card.` };
  }
  if (booking.lifecycle_status === 'pending') {
    const hold = booking.amount_cents > 0 ? ' Your card is charged only if they approve.' : '';
    const text = `We’ll email you their answer within 48 hours, or before the trip starts.${hold}`;
    return { tone: 'warning', heading: `Waiting for ${guide}`, text };
  }
  const failedRefundText = describeFailedRefund(booking);
  if (!booking.end_reason) {
    return failedRefundText ? { tone: 'warning', text: failedRefundText } : undefined;
  }
  const cashOwed = formatMoney(booking.cash_owed_cents, booking.currency);
  const sentences = [
    TEXT_BY_END_REASON[booking.end_reason]?.(guide),
    failedRefundText || describeRefund(booking),
    booking.cash_owed_cents > 0 &&
      `${guide} will hand back the ${cashOwed} that you paid directly.`,
  ];
  const tone = booking.end_reason === 'handed_over' ? 'success' : 'error';
  return { tone, text: sentences.filter(Boolean).join(' ') || 'This trip is cancelled.' };
}

/** What a form has just done, by the `done` of the page's URL. It shows only while it is true. */
export function describeEvent(booking, eventName) {
  const guide = booking.guide.display_name;
  const isConfirmed = booking.lifecycle_status === 'confirmed';
  if (eventName === 'booked' && isConfirmed) {
    const text = `${guide} is expecting you. Your confirmation is on its way by email.`;
    return { tone: 'success', heading: 'You’re booked!', text };
  }
  if (eventName === 'changed' && isConfirmed) {
    return { tone: 'success', heading: 'Your booking is updated', text: `We’ve told ${guide}.` };
  }
  if (eventName === 'paid' && booking.paid_cents > 0 && !booking.end_reason) {
    return { tone: 'success', heading: 'Payment received', text: 'It’s on your receipt below.' };
  }
  if (eventName === 'tipped' && booking.tip_cents > 0) {
    return { tone: 'success', heading: 'Thank you!', text: `Your tip is on its way to ${guide}.` };
  }
  if (eventName === 'reviewed' && booking.review) {
    return { tone: 'success', heading: 'Thank you!', text: `Your review is on ${guide}’s page.` };
  }
  return undefined;
}

const METHOD_TEXT = { card: ' by card', cash: ' in cash', transfer: ' by transfer', other: '' };

/** A receipt's line for the `BookingPayment` schema, such as 'Paid by card'. */
export function describePayment({ kind, method, purpose, is_correction: isCorrection }) {
  if (isCorrection) return 'Correction';
  const verbs = purpose === 'tip' ? ['Tipped', 'Tip refunded'] : ['Paid', 'Refunded'];
  return verbs[kind === 'charge' ? 0 : 1] + METHOD_TEXT[method];
}
