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
  const formatAmount = (amountCents) => formatMoney(amountCents, booking.currency);
  if (refundCents > 0) {
    const cashCents = booking.cancellation_cash_cents;
    const sentences = [
      !booking.free_cancellation_until &&
        `Free cancellation has ended, so ${guide} keeps the deposit.`,
      refundCents > cashCents && `${formatAmount(refundCents - cashCents)} goes back to your card.`,
      cashCents > 0 && `${guide} hands back the ${formatAmount(cashCents)} that you paid directly.`,
    ];
    return {
      effect: sentences.filter(Boolean).join(' '),
      confirmLabel: `Cancel and get ${formatAmount(refundCents)} back`,
    };
  }
  if (booking.is_declinable) {
    return {
      title: 'Decline this booking?',
      effect: `${guide} added it for you. You owe nothing, and we’ll tell them.`,
      confirmLabel: 'Yes, decline it',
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
