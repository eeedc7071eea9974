import { getFreeCancellationDeadline } from '../../domain/bookings/freeCancellation.js';
import { formatMoney } from '../../domain/payments/currencies.js';
import { getMapUrl } from '../../domain/urls.js';
import { formatLocalTime, formatPartySize } from '../formats.js';
import { NOTIFICATION_TYPES } from '../notifications/index.js';
import { renderNotificationText } from '../notifications/text.js';
import { formatParty, listItemLines } from '../priceItems.js';
import { renderEmail } from './layout.js';

function describeGuestForm(guestForm) {
  const isWaiver = guestForm?.kind === 'waiver';
  const request = isWaiver ? 'Each guest signs here' : 'Fill in the guest form';
  return { label: 'Before you go', value: guestForm ? request : '', url: guestForm?.url };
}

/** What the client has paid, and until when they can have all of it back. */
function listPaymentTerms(notification) {
  const { booking_snapshot: booking, created_at: createdAt } = notification;
  if (!booking.paid_cents) return [];
  const deadline = getFreeCancellationDeadline({
    starts_at: new Date(booking.starts_at),
    rescheduled_at: booking.rescheduled_at,
    cancellation_cutoff_hours: notification.cancellation_cutoff_hours,
  });
  const canCancel = notification.user_id !== null && deadline > createdAt;
  return [
    { label: 'Paid', value: formatMoney(booking.paid_cents, booking.currency) },
    {
      label: 'Cancellation',
      value: canCancel && `Free until ${formatLocalTime(deadline, booking.time_zone, createdAt)}`,
    },
  ];
}

function listMeetingDetails(notification) {
  const booking = notification.booking_snapshot;
  return [
    {
      label: 'Left to pay',
      value: booking.due_cents > 0 ? formatMoney(booking.due_cents, booking.currency) : '',
    },
    describeGuestForm(notification.guest_form),
    {
      label: 'Meeting point',
      value: notification.meeting_point_name || 'Open in Maps',
      url: getMapUrl(notification),
    },
    { label: 'Directions', value: notification.meeting_point_directions },
    { label: 'What to bring', value: notification.equipment_notes },
    { label: 'Guide’s phone', value: notification.guide_phone },
  ];
}

function listDetails(notification, options) {
  const booking = notification.booking_snapshot;
  const isForClient = notification.recipient_role === 'client';
  const hasTotal = options.hasTotal && booking.amount_cents > 0;
  return [
    { label: 'Trip', value: booking.package_title },
    {
      label: 'When',
      value: formatLocalTime(booking.starts_at, booking.time_zone, notification.created_at),
    },
    isForClient
      ? { label: 'Guide', value: notification.guide_name }
      : { label: 'Guest', value: notification.client_name },
    {
      label: 'Party',
      value: hasTotal ? formatPartySize(booking.party_size) : formatParty(booking),
    },
    ...(hasTotal ? listItemLines(booking) : []),
    { label: 'Total', value: hasTotal ? formatMoney(booking.amount_cents, booking.currency) : '' },
    ...(isForClient && options.hasPaymentTerms ? listPaymentTerms(notification) : []),
    ...(isForClient && options.hasMeetingPoint ? listMeetingDetails(notification) : []),
    { label: 'Reference', value: notification.reference },
  ];
}

function getQuotedMessage(notification, options) {
  const { recipient_role, data, contact_note, client_name, guide_name } = notification;
  if (recipient_role === 'client') {
    return data.message && { author: guide_name, text: data.message };
  }
  const text = options.hasClientNote ? contact_note : data.message;
  return text && { author: client_name, text };
}

/** The booking's other party, or undefined when they have no email address. */
function getReplyAddress(notification) {
  const [name, address] =
    notification.recipient_role === 'client'
      ? [notification.guide_name, notification.guide_email]
      : [notification.client_name, notification.client_email];
  return address ? { name, address } : undefined;
}

function renderBookingEmail(notification, options) {
  const { title, summary } = renderNotificationText(notification);
  const hasAccount = notification.user_id !== null;
  const replyTo = getReplyAddress(notification);
  const reason = hasAccount
    ? 'You get this email because of a booking on your Trailhand account.'
    : `${notification.guide_name} keeps bookings in Trailhand.`;
  const email = renderEmail({
    subject: `${title} · ${notification.booking_snapshot.package_title}`,
    heading: title,
    paragraphs: [summary],
    quote: getQuotedMessage(notification, options),
    details: listDetails(notification, options),
    action: notification.action_url && {
      label: options.actionLabels?.[notification.recipient_role] ?? 'View booking',
      url: notification.action_url,
    },
    footer: replyTo ? `${reason} Reply to this email to reach ${replyTo.name}.` : reason,
  });
  return { ...email, replyTo };
}

/** @param notification A row of findNotificationForDelivery, with its `action_url`. */
export function renderNotificationEmail(config, notification) {
  const options = NOTIFICATION_TYPES[notification.type].email ?? {};
  if (!options.getContent) return renderBookingEmail(notification, options);

  const { title, summary } = renderNotificationText(notification);
  return renderEmail({
    subject: title,
    heading: title,
    paragraphs: [summary],
    ...options.getContent(config, notification),
  });
}
