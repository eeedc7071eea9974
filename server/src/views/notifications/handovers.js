import { formatMoney } from '../../domain/payments/currencies.js';
import { getHandoverUrl } from '../../domain/urls.js';
import { formatLocalTime, formatPartySize } from '../formats.js';
import { describeHandoverEnd } from '../handovers.js';
import { describeClientRefund, describeGuideRefund } from './payments.js';

// Each `data` starts with that of getNotificationData. The phrase `guide` is always the sender.

function formatStart(trip, createdAt) {
  return formatLocalTime(trip.starts_at, trip.time_zone, createdAt);
}

function describeTrip(trip, createdAt) {
  return `${trip.package_title} on ${formatStart(trip, createdAt)}`;
}

function formatTotal(trip) {
  return trip.amount_cents > 0 ? formatMoney(trip.amount_cents, trip.currency) : 'Free';
}

function formatDeadline({ data, createdAt }) {
  return formatLocalTime(data.expires_at, data.original_trip.time_zone, createdAt);
}

function describeEnd({ data, guide, receiver }, role) {
  return describeHandoverEnd(data.reason, { role, sender: guide, receiver });
}

function describePromisedRefund({ data, formatAmount, guide }) {
  const card = formatAmount(data.refund_cents - data.cash_cents);
  const cash = formatAmount(data.cash_cents);
  const refunds = [card && `${card} goes back to your card`, cash && `${guide} returns ${cash}`];
  const text = refunds.filter(Boolean).join(' and ');
  return `If you accept, it replaces your booking${text && `, and ${text}`}.`;
}

export function getHandoverTarget({ data }) {
  return { target: 'handover', target_params: { handover_id: data.handover_id } };
}

/** An email that lists the trip at `data[tripName]`, and whose button opens the handover. */
function createHandoverEmail(tripName, actionLabels) {
  return {
    getContent(config, { data, recipient_role: role, created_at: createdAt }) {
      const trip = data[tripName];
      return {
        details: [
          { label: 'Trip', value: trip.package_title },
          { label: 'When', value: formatStart(trip, createdAt) },
          { label: 'Party', value: formatPartySize(data.party_size) },
          { label: 'Total', value: formatTotal(trip) },
        ],
        action: { label: actionLabels[role], url: getHandoverUrl(config, data.handover_id) },
        footer: 'You get this email because a guide offered a booking to a colleague on Trailhand.',
      };
    },
  };
}

/** @type {Record<string, import('./index.js').NotificationType>} */
export const handoverNotifications = {
  // To the receiver. data: other_count, expires_at
  handover_offered: {
    guide: (phrases) => {
      const { data, guide, createdAt } = phrases;
      const bookingCount = data.other_count + 1;
      const party = formatPartySize(data.party_size);
      return [
        `${guide} asks you to take ${bookingCount > 1 ? `${bookingCount} bookings` : 'a booking'}`,
        `${describeTrip(data.original_trip, createdAt)}${bookingCount > 1 ? '' : `, for ${party}`}.`,
        `Choose your own trip, time and price by ${formatDeadline(phrases)}.`,
      ];
    },
    getTarget: getHandoverTarget,
    email: createHandoverEmail('original_trip', { guide: 'Answer the offer' }),
  },

  // data: expires_at, refund_cents, cash_cents
  handover_accepted: {
    client: (phrases) => [
      `${phrases.guide} suggests another guide`,
      `In place of ${phrases.trip}, ${phrases.receiver} can take you on ${describeTrip(phrases.data.proposed_trip, phrases.createdAt)}.`,
      describePromisedRefund(phrases),
      `Your seats are held until ${formatDeadline(phrases)}. Until you accept, your booking stands.`,
    ],
    guide: (phrases) => [
      `${phrases.receiver} can take ${phrases.client}`,
      `We’ve asked ${phrases.client} to answer by ${formatDeadline(phrases)}.`,
      `Until they accept, ${phrases.trip} is still your booking.`,
    ],
    getTarget: getHandoverTarget,
    email: createHandoverEmail('proposed_trip', {
      client: 'Accept or decline',
      guide: 'View the handover',
    }),
  },

  // data: reason, is_booking_confirmed
  handover_ended: {
    client: (phrases) => [
      `The offer from ${phrases.receiver} has ended`,
      describeEnd(phrases, 'client'),
      phrases.data.is_booking_confirmed &&
        `You are still booked with ${phrases.guide} for ${phrases.trip}.`,
    ],
    guide: (phrases) => [
      `${phrases.client} was not handed over`,
      describeEnd(phrases, 'sender'),
      phrases.data.is_booking_confirmed && `${phrases.trip} is still your booking.`,
    ],
    getTarget: getHandoverTarget,
  },

  // To the receiver. data: reason
  handover_offer_ended: {
    guide: (phrases) => [
      `The offer from ${phrases.guide} has ended`,
      `${describeTrip(phrases.data.original_trip, phrases.createdAt)}, for ${formatPartySize(phrases.data.party_size)}.`,
      describeEnd(phrases, 'receiver'),
      phrases.data.proposed_trip && 'The seats that you held are released.',
    ],
    getTarget: getHandoverTarget,
    email: createHandoverEmail('original_trip', { guide: 'View the offer' }),
  },

  // data: refund_cents, cash_cents
  booking_handed_over: {
    client: (phrases) => [
      `Your booking with ${phrases.guide} is replaced`,
      `You now go with ${phrases.receiver}, so ${phrases.trip} is cancelled.`,
      describeClientRefund(phrases),
    ],
    guide: (phrases) => [
      `${phrases.client} now goes with ${phrases.receiver}`,
      `Their booking for ${phrases.trip} is cancelled.`,
      describeGuideRefund(phrases),
      'If you can’t go, cancel that departure once no one is left on it.',
    ],
    email: { hasCalendarFile: true },
  },
};
