import { formatMoney } from '../../domain/payments/currencies.js';
import { getHandoverUrl, getPackageUrl } from '../../domain/urls.js';
import { formatLocalTime } from '../formats.js';
import { getHandoverTarget } from './handovers.js';

const VOID_REASONS = {
  slot_unavailable: 'That time filled up or closed while you were paying.',
  terms_changed: 'The trip changed while you were paying.',
  payment_failed: 'Your card could not be charged.',
  checkout_expired: 'The payment took too long.',
  payouts_disabled: 'The guide can’t take bookings right now.',
  handover_changed: 'That offer had already ended, or been paid for.',
  request_duplicate: 'You had already asked for that time, and that request stands.',
  request_limit: 'You already have as many requests waiting with this guide as you can.',
};

/** @type {Record<string, import('./index.js').NotificationType>} */
export const checkoutNotifications = {
  // data: reason, handover_id, package_id, package_title, starts_at, time_zone, amount_cents, currency
  checkout_voided: {
    client: ({ data, createdAt }) => [
      'Your trip was not booked',
      `${data.package_title} on ${formatLocalTime(data.starts_at, data.time_zone, createdAt)}.`,
      VOID_REASONS[data.reason],
      data.amount_cents > 0 &&
        `You were not charged, and the ${formatMoney(data.amount_cents, data.currency)} hold on your card is released.`,
    ],
    getTarget: ({ data }) =>
      data.handover_id
        ? getHandoverTarget({ data })
        : { target: 'package', target_params: { package_id: data.package_id } },
    email: {
      getContent: (config, { data }) => ({
        subject: `Your trip was not booked · ${data.package_title}`,
        action: data.handover_id
          ? { label: 'View the offer', url: getHandoverUrl(config, data.handover_id) }
          : { label: 'See open times', url: getPackageUrl(config, data.package_id) },
        footer: 'You get this email because you started a booking on Trailhand.',
      }),
    },
  },
};
