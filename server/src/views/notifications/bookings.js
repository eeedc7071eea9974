import { describeClientRefund, describeGuideRefund } from './payments.js';

const REQUEST_EMAIL = {
  hasTotal: true,
  hasClientNote: true,
  actionLabels: { guide: 'Answer the request' },
};

function describeNewParty({ booking, data, formatAmount, party, price }) {
  if (!data.is_party_changed) return [];
  return [
    `It is now for ${party}.`,
    price && `The total is ${price}.`,
    booking.due_cents > 0 && `${formatAmount(booking.due_cents)} is due by the start.`,
  ];
}

function describePreviousStart({ data, formatTime }) {
  return data.previous_starts_at && `It was ${formatTime(data.previous_starts_at)}.`;
}

const getChangerName = ({ data, guide }) => (data.changed_by === 'client' ? 'You' : guide);

/** @type {Record<string, import('./index.js').NotificationType>} */
export const bookingNotifications = {
  booking_confirmed: {
    client: ({ guide, trip, party }) => [
      'Your trip is confirmed',
      `${trip}, for ${party}, with ${guide}.`,
    ],
    guide: ({ booking, formatAmount, client, trip, party, paid }) => [
      `New booking from ${client}`,
      `${trip}, for ${party}.`,
      paid && `${paid} paid.`,
      booking.due_cents > 0 && `${formatAmount(booking.due_cents)} is due by the start.`,
    ],
    email: {
      hasTotal: true,
      hasPaymentTerms: true,
      hasMeetingPoint: true,
      hasCalendarFile: true,
      hasClientNote: true,
    },
  },

  // data: charge_cents
  booking_requested: {
    client: ({ data, formatAmount, guide, trip, deadline, price }) => [
      'Request sent',
      `You asked ${guide} for ${trip}.`,
      `Expect an answer by ${deadline}.`,
      price && `You pay ${formatAmount(data.charge_cents) || price} only if it is approved.`,
    ],
    guide: ({ client, trip, party, deadline }) => [
      `New request from ${client}`,
      `${trip}, for ${party}.`,
      `Answer by ${deadline}.`,
    ],
    email: REQUEST_EMAIL,
  },

  request_expiring: {
    guide: ({ client, trip, deadline }) => [
      `${client} is waiting for your answer`,
      `${trip}.`,
      `Answer by ${deadline}, or the request expires.`,
    ],
    isApplicable: (notification) => notification.current_lifecycle_status === 'pending',
    email: REQUEST_EMAIL,
  },

  // data: message
  request_declined: {
    client: ({ guide, trip, price }) => [
      'Request declined',
      `${guide} can’t take you on ${trip}.`,
      price && 'You were not charged.',
    ],
    email: { hasCalendarFile: true },
  },

  request_expired: {
    client: ({ guide, trip, price }) => [
      'Request expired',
      `${guide} did not answer your request for ${trip} in time.`,
      price && 'You were not charged.',
    ],
    guide: ({ client, trip }) => [
      'Request expired',
      `The request from ${client} for ${trip} was not answered in time, so it was declined.`,
    ],
    email: { hasCalendarFile: true },
  },

  request_withdrawn: {
    guide: ({ client, trip }) => [
      `${client} withdrew a request`,
      `The seats held for ${trip} are free again.`,
    ],
  },

  // data: previous_starts_at, message, and optionally that of booking_changed
  booking_rescheduled: {
    client: (phrases) => [
      'Your trip has a new time',
      `${getChangerName(phrases)} moved ${phrases.title} to ${phrases.startTime}.`,
      describePreviousStart(phrases),
      ...describeNewParty(phrases),
      describeClientRefund(phrases),
    ],
    guide: (phrases) => [
      `${phrases.client} moved to another time`,
      `${phrases.trip}.`,
      describePreviousStart(phrases),
      ...describeNewParty(phrases),
      describeGuideRefund(phrases),
    ],
    email: { hasMeetingPoint: true, hasCalendarFile: true },
  },

  // data: changed_by, is_party_changed, refund_cents, cash_cents, message
  booking_changed: {
    client: (phrases) => [
      'Your booking has changed',
      `${getChangerName(phrases)} changed ${phrases.trip}.`,
      ...describeNewParty(phrases),
      describeClientRefund(phrases),
    ],
    guide: (phrases) => [
      `${phrases.client} changed a booking`,
      `${phrases.trip}.`,
      ...describeNewParty(phrases),
      describeGuideRefund(phrases),
    ],
    email: { hasTotal: true, hasCalendarFile: true },
  },

  // data: refund_cents, cash_cents, message
  booking_cancelled: {
    client: (phrases) => [
      'Your trip is cancelled',
      `${phrases.booking.end_reason === 'cancelled_by_client' ? 'You' : phrases.guide} cancelled ${phrases.trip}.`,
      describeClientRefund(phrases) || (phrases.paid && 'No refund comes with this cancellation.'),
    ],
    guide: (phrases) => [
      `${phrases.client} cancelled`,
      `${phrases.trip}, for ${phrases.party}.`,
      describeGuideRefund(phrases) || (phrases.paid && 'No refund is due.'),
    ],
    email: { hasCalendarFile: true },
  },
};
