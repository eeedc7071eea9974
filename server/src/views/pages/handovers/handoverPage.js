import { formatLocalTime } from '../../formats.js';
import { describeHandoverEnd } from '../../handovers.js';
import { formatMoney } from '../formats.js';
import { describeItems } from '../partials/party.js';
import { buildPath, getBookingPath } from '../paths.js';

// For each role and open or completed state: the page's title and its first paragraph.
const TEXT_BY_ROLE = {
  sender: ({ receiver, client }) => ({
    offered: [`Waiting for ${receiver}`, `We ask ${client} only once ${receiver} accepts.`],
    accepted: [`Waiting for ${client}`, 'Until they accept, this is still your booking.'],
    paying: [`${client} has accepted`, 'Their payment is going through.'],
    completed: [`${client} goes with ${receiver}`, 'Your booking is cancelled with a full refund.'],
  }),
  receiver: ({ sender }) => ({
    offered: [
      `${sender} asks you to take a booking`,
      'The guest pays you directly, with no commission. You see who they are once they accept.',
    ],
    accepted: ['Waiting for the guest', 'Their seats are held in your calendar.'],
    paying: ['The guest has accepted', 'Their payment is going through.'],
    completed: ['The guest is booked with you', 'You’ll find them in your calendar.'],
  }),
  client: ({ sender, receiver }) => ({
    accepted: [
      `${sender} suggests another guide`,
      `${receiver} can take you instead. Unless you accept, your booking with ${sender} stands.`,
    ],
    paying: ['Confirming your payment', 'We’ll email you as soon as it has gone through.'],
    completed: [`You go with ${receiver}`, `This replaces your booking with ${sender}.`],
  }),
};

function describeState(handover) {
  const { role, state } = handover;
  const names = {
    sender: handover.sender.display_name,
    receiver: handover.receiver.display_name,
    client: handover.client_name,
  };
  if (state !== 'ended') return TEXT_BY_ROLE[role](names)[state];
  const reason = describeHandoverEnd(handover.end_reason, { role, ...names });
  const isStanding = handover.is_booking_confirmed && role !== 'receiver';
  return ['This offer has ended', isStanding ? `${reason} The original booking stands.` : reason];
}

function describeRefund({ refund, sender }) {
  const formatAmount = (cents) => formatMoney(cents, refund.currency);
  const sentences = [
    'If you accept, that booking is cancelled.',
    refund.card_cents > 0 && `${formatAmount(refund.card_cents)} goes back to your card.`,
    refund.cash_cents > 0 && `${sender.display_name} returns ${formatAmount(refund.cash_cents)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function describePayment(handover) {
  const { selection, currency } = handover.quote;
  const amount = formatMoney(selection.deposit_cents, currency);
  return {
    quote: handover.quote,
    items: describeItems(selection.items, currency),
    refundText: describeRefund(handover),
    submitLabel: selection.amount_cents > 0 ? `Accept and pay ${amount}` : 'Accept the new trip',
  };
}

/** @param handover The `Handover` schema. */
export function buildHandoverPage(handover, now) {
  const [title, introduction] = describeState(handover);
  const bookingId = handover.new_booking_id ?? handover.booking_id;
  return {
    title,
    introduction,
    handover,
    deadline: formatLocalTime(handover.expires_at, handover.original_trip.time_zone, now),
    isAllowed: (action) => handover.allowed_actions.includes(action),
    bookingPath: bookingId && getBookingPath(bookingId),
    ...(handover.quote && describePayment(handover)),
  };
}

/** The same for a handover that does not exist, so it reveals nothing. */
export function buildNotFoundPage(user, path) {
  return {
    title: 'We can’t find this offer',
    description: `You’re signed in as ${user.email}. Use the address to which we sent the offer.`,
    signInPath: buildPath('/sign-in', { next: path }),
  };
}
