import { formatMoney } from '../../domain/payments/currencies.js';

const OPENS_PACKAGES = {
  getTarget: () => ({ target: 'packages' }),
  email: { getContent: () => ({ footer: 'You get this email because you guide with Trailhand.' }) },
};

function hasAmountDue(notification) {
  return notification.current_due_cents > 0;
}

function describeBalance({ booking, formatAmount }) {
  const due = formatAmount(booking.due_cents);
  return due ? `${due} is left to pay.` : 'Nothing is left to pay.';
}

/**
 * What a client is told about `data.refund_cents`, of which the guide hands back `data.cash_cents`.
 */
export function describeClientRefund({ booking, data, formatAmount, guide }) {
  // Older notifications have no cash_cents: an outside booking's refund was all cash.
  const cashCents = data.cash_cents ?? (booking.source === 'outside' ? data.refund_cents : 0);
  const card = formatAmount(data.refund_cents - cashCents);
  const cash = formatAmount(cashCents);
  return [card && `${card} is being refunded.`, cash && `${guide} is returning ${cash} to you.`]
    .filter(Boolean)
    .join(' ');
}

/** Like describeClientRefund, for the guide. */
export function describeGuideRefund({ data, formatAmount, client }) {
  const card = formatAmount(data.refund_cents - (data.cash_cents ?? 0));
  const cash = formatAmount(data.cash_cents);
  return [card && `${card} is being refunded.`, cash && `Hand ${cash} back to ${client}.`]
    .filter(Boolean)
    .join(' ');
}

/** @type {Record<string, import('./index.js').NotificationType>} */
export const paymentNotifications = {
  payment_failed: {
    client: ({ trip }) => [
      'Your payment did not go through',
      `${trip} is not booked, and you were not charged.`,
      'You can book again with another card.',
    ],
    guide: ({ client, trip }) => [
      'A payment did not go through',
      `${client} could not be charged for ${trip}, so the booking was not made.`,
    ],
  },

  // data: payment_request_id, amount_cents
  payment_requested: {
    client: ({ data, formatAmount, guide, trip }) => [
      `${guide} requests ${formatAmount(data.amount_cents)}`,
      `Pay ${formatAmount(data.amount_cents)} by card for ${trip}.`,
    ],
    isApplicable: hasAmountDue,
    getTarget: ({ data }) => ({
      target: 'booking_payment',
      target_params: { amount_cents: String(data.amount_cents) },
    }),
    email: { hasTotal: true, actionLabels: { client: 'Pay by card' } },
  },

  balance_reminder: {
    client: ({ booking, formatAmount, guide, trip }) => [
      `${formatAmount(booking.due_cents)} is left to pay`,
      `The balance for ${trip} is due by the start.`,
      `Pay it by card now, or settle it with ${guide}.`,
    ],
    isApplicable: hasAmountDue,
    email: { hasTotal: true, actionLabels: { client: 'Pay the balance' } },
  },

  // data: amount_cents
  payment_received: {
    actorRole: 'client',
    client: (phrases) => [
      `${phrases.formatAmount(phrases.data.amount_cents)} paid`,
      `Your card payment for ${phrases.trip} went through.`,
      describeBalance(phrases),
    ],
    guide: (phrases) => [
      `${phrases.client} paid ${phrases.formatAmount(phrases.data.amount_cents)}`,
      `By card, for ${phrases.trip}.`,
      describeBalance(phrases),
    ],
    email: { hasTotal: true },
  },

  // data: amount_cents
  payment_not_taken: {
    client: ({ data, formatAmount, trip }) => [
      'A card payment was not taken',
      `${formatAmount(data.amount_cents)} for ${trip} was not charged, and the hold on the card is released.`,
      'Your booking shows anything that is left to pay.',
    ],
  },

  // data: amount_cents
  tip_received: {
    actorRole: 'client',
    client: ({ data, formatAmount, guide, title }) => [
      'Thank you for your tip',
      `Your ${formatAmount(data.amount_cents)} tip for ${title} went to ${guide}.`,
    ],
    guide: ({ data, formatAmount, client, trip }) => [
      `${client} tipped ${formatAmount(data.amount_cents)}`,
      `For ${trip}.`,
    ],
  },

  // data: amount_cents, owed_cents
  refund_succeeded: {
    client: ({ data, formatAmount, guide, trip }) => [
      `${formatAmount(data.amount_cents)} refunded`,
      `${formatAmount(data.amount_cents)} for ${trip} is on its way back to your card.`,
      'Banks can take a few days.',
      data.owed_cents > 0 && `${guide} still owes you ${formatAmount(data.owed_cents)}.`,
    ],
  },

  // data: amount_cents, owed_cents
  refund_failed: {
    client: ({ data, formatAmount, guide, trip }) => [
      'Your refund did not go through',
      `${formatAmount(data.amount_cents)} for ${trip} could not be returned to your card.`,
      data.owed_cents > 0 && `${guide} still owes you ${formatAmount(data.owed_cents)}.`,
      'We have asked them to send it again.',
    ],
    guide: ({ data, formatAmount, client, trip }) => [
      'A refund did not go through',
      `${client} did not get ${formatAmount(data.amount_cents)} back for ${trip}.`,
      data.owed_cents > data.amount_cents && `You owe ${formatAmount(data.owed_cents)} in all.`,
      'Open the booking to try again.',
    ],
  },

  // data: amount_cents
  refund_duplicated: {
    client: ({ data, formatAmount, guide, trip }) => [
      'You were refunded twice',
      `A card refund for ${trip} went through after ${guide} had paid you back another way.`,
      `You got ${formatAmount(data.amount_cents)} too much. Please arrange with ${guide} to return it.`,
    ],
    guide: ({ data, formatAmount, client, trip }) => [
      `${client} was refunded twice`,
      `A card refund for ${trip} that had failed went through after you had settled it another way.`,
      `${client} got ${formatAmount(data.amount_cents)} too much, and we have asked them to return it to you.`,
    ],
  },

  // data: amount_cents
  duplicate_refund_returned: {
    client: ({ data, formatAmount, trip }) => [
      'Your second refund was taken back',
      `The bank took back the extra ${formatAmount(data.amount_cents)} for ${trip}, so you need not return it.`,
    ],
    guide: ({ data, formatAmount, client, trip }) => [
      'A second refund came back to you',
      `The bank returned the extra ${formatAmount(data.amount_cents)} for ${trip}, so ${client} need not pay it back.`,
    ],
  },

  // data: package_title, amount_cents, currency
  amount_rejected: {
    guide: ({ data }) => [
      'A card payment could not start',
      `The card processor would not take ${formatMoney(data.amount_cents, data.currency)} for ${data.package_title}.`,
      'The amount may be outside its limits, or in a currency that your payout account does not accept.',
      'Check the price, the deposit and the currency.',
    ],
    ...OPENS_PACKAGES,
  },

  payouts_enabled: {
    guide: () => [
      'Payouts are connected',
      'Your payout account is approved, so clients can now book and pay for your trips.',
    ],
    ...OPENS_PACKAGES,
  },
};
