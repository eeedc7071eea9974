import { formatMoney } from '../formats.js';

function describeWithdrawal(booking) {
  return {
    title: 'Withdraw your request?',
    effect:
      booking.amount_cents > 0
        ? 'The hold on your card is released, and you won’t be charged.'
        : `We’ll tell ${booking.guide.display_name}, and your seats go to someone else.`,
    confirmLabel: 'Yes, withdraw it',
    keepLabel: 'Keep waiting',
  };
}

function describeCancellation(booking) {
  const guide = booking.guide.display_name;
  const refundCents = booking.cancellation_refund_cents;
  if (refundCents > 0) {
    return {
      effect: `The refund goes back the way you paid, and we’ll tell ${guide}.`,
      confirmLabel: `Cancel and get ${formatMoney(refundCents, booking.currency)} back`,
    };
  }
  if (booking.refundable_cents > 0) {
    return {
      effect: `Free cancellation has ended, so you won’t get a refund. To ask about another day, contact ${guide} first.`,
      confirmLabel: 'Cancel without a refund',
    };
  }
  return {
    effect: `We’ll tell ${guide}, and your seats go to someone else.`,
    confirmLabel: 'Yes, cancel the trip',
  };
}

/** @param {'cancel' | 'withdraw'} action */
export function buildCancellationPage(booking, action) {
  const text = action === 'withdraw' ? describeWithdrawal(booking) : describeCancellation(booking);
  return { title: 'Cancel this trip?', keepLabel: 'Keep my trip', ...text, booking, action };
}
