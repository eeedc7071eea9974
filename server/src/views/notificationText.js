import { formatMoney } from '../domain/payments/currencies.js';
import { formatLocalTime, formatPartySize } from './formats.js';

function getPhrases({ booking_snapshot: booking, data, client_name, guide_name }) {
  const formatTime = (instant) => instant && formatLocalTime(instant, booking.time_zone);
  const formatAmount = (cents) => (cents > 0 ? formatMoney(cents, booking.currency) : '');
  return {
    client: client_name,
    guide: guide_name,
    title: booking.package_title,
    trip: `${booking.package_title} on ${formatTime(booking.starts_at)}`,
    party: formatPartySize(booking.party_size),
    startTime: formatTime(booking.starts_at),
    previousStartTime: formatTime(data.previous_starts_at),
    deadline: formatTime(booking.expires_at),
    price: formatAmount(booking.amount_cents),
    paid: formatAmount(booking.paid_cents),
    refund: formatAmount(data.refund_cents ?? data.amount_cents),
    rating: data.rating,
    isOutside: booking.source === 'outside',
    isCancelledByClient: booking.end_reason === 'cancelled_by_client',
  };
}

function describeClientRefund({ guide, paid, refund, isOutside }) {
  if (!refund) return paid && 'No refund comes with this cancellation.';
  return isOutside ? `${guide} is returning ${refund} to you.` : `${refund} is being refunded.`;
}

// Each function takes the phrases, and returns the title followed by the body's sentences.
const CLIENT_TEXTS = {
  booking_confirmed: ({ guide, trip, party }) => [
    'Your trip is confirmed',
    `${trip}, for ${party}, with ${guide}.`,
  ],
  booking_requested: ({ guide, trip, deadline, price }) => [
    'Request sent',
    `You asked ${guide} for ${trip}.`,
    `Expect an answer by ${deadline}.`,
    price && `You pay ${price} only if it is approved.`,
  ],
  request_declined: ({ guide, trip, price }) => [
    'Request declined',
    `${guide} can’t take you on ${trip}.`,
    price && 'You were not charged.',
  ],
  request_expired: ({ guide, trip, price }) => [
    'Request expired',
    `${guide} did not answer your request for ${trip} in time.`,
    price && 'You were not charged.',
  ],
  payment_failed: ({ trip }) => [
    'Your payment did not go through',
    `${trip} is not booked, and you were not charged.`,
    'You can book again with another card.',
  ],
  booking_rescheduled: ({ guide, title, startTime, previousStartTime }) => [
    'Your trip has a new time',
    `${guide} moved ${title} to ${startTime}.`,
    previousStartTime && `It was ${previousStartTime}.`,
  ],
  booking_cancelled: (phrases) => [
    'Your trip is cancelled',
    `${phrases.isCancelledByClient ? 'You' : phrases.guide} cancelled ${phrases.trip}.`,
    describeClientRefund(phrases),
  ],
  refund_succeeded: ({ trip, refund }) => [
    `${refund} refunded`,
    `${refund} for ${trip} is on its way back to your card. Banks can take a few days.`,
  ],
  guide_message: ({ guide, trip }) => [`Message from ${guide}`, `About ${trip}.`],
  booking_reminder: ({ guide, title, startTime }) => [
    'Your trip is coming up',
    `${title} with ${guide} starts ${startTime}.`,
  ],
  review_prompt: ({ guide, title }) => [
    'How was your trip?',
    `Tell others about ${title} with ${guide}. It takes a minute.`,
  ],
  review_replied: ({ guide, title }) => [
    `${guide} replied to your review`,
    `See what they wrote about ${title}.`,
  ],
};

const GUIDE_TEXTS = {
  booking_confirmed: ({ client, trip, party, paid }) => [
    `New booking from ${client}`,
    `${trip}, for ${party}.`,
    paid && `${paid} paid.`,
  ],
  booking_requested: ({ client, trip, party, deadline }) => [
    `New request from ${client}`,
    `${trip}, for ${party}.`,
    `Answer by ${deadline}.`,
  ],
  request_expiring: ({ client, trip, deadline }) => [
    `${client} is waiting for your answer`,
    `${trip}.`,
    `Answer by ${deadline}, or the request expires.`,
  ],
  request_expired: ({ client, trip }) => [
    'Request expired',
    `The request from ${client} for ${trip} was not answered in time, so it was declined.`,
  ],
  request_withdrawn: ({ client, trip }) => [
    `${client} withdrew a request`,
    `The seats held for ${trip} are free again.`,
  ],
  payment_failed: ({ client, trip }) => [
    'A payment did not go through',
    `${client} could not be charged for ${trip}, so the booking was not made.`,
  ],
  booking_cancelled: ({ client, trip, party, paid, refund }) => [
    `${client} cancelled`,
    `${trip}, for ${party}.`,
    refund ? `${refund} is being refunded.` : paid && 'No refund is due.',
  ],
  refund_failed: ({ client, trip, refund }) => [
    'A refund did not go through',
    `${client} did not get ${refund} back for ${trip}.`,
    'Open the booking to try again.',
  ],
  review_received: ({ client, title, rating }) => [
    `New ${rating}-star review`,
    `${client} reviewed ${title}.`,
  ],
};

const TEXTS_BY_ROLE = { client: CLIENT_TEXTS, guide: GUIDE_TEXTS };

export function hasNotificationText(type, recipientRole) {
  return type in TEXTS_BY_ROLE[recipientRole];
}

/** Returns the `title`, a `summary` of the event, and a `body` that adds the sender's message. */
export function renderNotificationText(notification) {
  const getText = TEXTS_BY_ROLE[notification.recipient_role][notification.type];
  const [title, ...sentences] = getText(getPhrases(notification));
  const summary = sentences.filter(Boolean).join(' ');
  const { message } = notification.data;
  if (!message) return { title, summary, body: summary };

  // A push shows only its first lines, so a message that is the whole event comes first.
  const isMessageFirst = notification.type === 'guide_message';
  const body = isMessageFirst ? `“${message}”\n${summary}` : `${summary}\n“${message}”`;
  return { title, summary, body };
}
