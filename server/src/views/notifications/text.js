import { formatMoney } from '../../domain/payments/currencies.js';
import { formatLocalTime } from '../formats.js';
import { formatParty } from '../priceItems.js';
import { NOTIFICATION_TYPES } from './index.js';

/** `formatAmount` returns '' for 0, so that `amount && sentence` omits the sentence. */
function getBookingPhrases(notification) {
  const {
    booking_snapshot: booking,
    client_name: clientName,
    created_at: createdAt,
  } = notification;
  const formatTime = (instant) => instant && formatLocalTime(instant, booking.time_zone, createdAt);
  const formatAmount = (cents) => (cents > 0 ? formatMoney(cents, booking.currency) : '');
  return {
    booking,
    formatTime,
    formatAmount,
    client: clientName,
    title: booking.package_title,
    trip: `${booking.package_title} on ${formatTime(booking.starts_at)}`,
    party: formatParty(booking),
    startTime: formatTime(booking.starts_at),
    deadline: formatTime(booking.expires_at),
    price: formatAmount(booking.amount_cents),
    paid: formatAmount(booking.paid_cents),
  };
}

function getPhrases(notification) {
  return {
    data: notification.data,
    createdAt: notification.created_at,
    guide: notification.guide_name,
    receiver: notification.receiver_name,
    ...(notification.booking_id && getBookingPhrases(notification)),
  };
}

/** Returns the `title`, a `summary` of the event, and a `body` that adds the sender's message. */
export function renderNotificationText(notification) {
  const notificationType = NOTIFICATION_TYPES[notification.type];
  const getText = notificationType[notification.recipient_role];
  const [title, ...sentences] = getText(getPhrases(notification));
  const summary = sentences.filter(Boolean).join(' ');
  const { message } = notification.data;
  if (!message) return { title, summary, body: summary };

  const body = notificationType.isMessageFirst
    ? `“${message}”\n${summary}`
    : `${summary}\n“${message}”`;
  return { title, summary, body };
}
