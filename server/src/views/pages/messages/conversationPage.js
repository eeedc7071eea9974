import { formatMoney } from '../formats.js';

function describeBookingStatus(booking) {
  if (booking.lifecycle_status === 'cancelled') return { tone: 'error', label: 'Cancelled' };
  if (booking.paid_cents > 0) {
    return { tone: 'success', label: `${formatMoney(booking.paid_cents, booking.currency)} paid` };
  }
  return booking.due_cents > 0
    ? { tone: 'warning', label: 'Not paid yet' }
    : { tone: 'success', label: 'Booked' };
}

/** @param messagePage The `MessagePage` schema. */
export function buildConversationPage(messagePage, options) {
  const { conversation, items, next_cursor: nextCursor } = messagePage;
  return {
    ...options,
    title: `Messages with ${conversation.other_party.display_name}`,
    conversation,
    messages: items.toReversed(),
    nextCursor,
    describeBookingStatus,
  };
}
