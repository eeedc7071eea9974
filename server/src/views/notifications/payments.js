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

  // data: amount_cents
  refund_succeeded: {
    client: ({ data, formatAmount, trip }) => [
      `${formatAmount(data.amount_cents)} refunded`,
      `${formatAmount(data.amount_cents)} for ${trip} is on its way back to your card.`,
      'Banks can take a few days.',
    ],
  },

  // data: amount_cents
  refund_failed: {
    guide: ({ data, formatAmount, client, trip }) => [
      'A refund did not go through',
      `${client} did not get ${formatAmount(data.amount_cents)} back for ${trip}.`,
      'Open the booking to try again.',
    ],
  },
};
