import { formatMoney } from '../../domain/payments/currencies.js';
import { getBookingUrl } from '../../domain/urls.js';
import { renderClientCalendar } from '../calendars.js';
import { formatLocalTime, formatPartySize } from '../formats.js';
import { renderNotificationText } from '../notificationText.js';
import { renderEmail } from './layout.js';
import { renderReviewReplyEmail } from './reviewReply.js';

const TYPES_WITH_CALENDAR_FILE = ['booking_confirmed', 'booking_rescheduled'];
const TYPES_WITH_MEETING_POINT = [...TYPES_WITH_CALENDAR_FILE, 'booking_reminder'];
const TYPES_WITH_CLIENT_NOTE = ['booking_confirmed', 'booking_requested', 'request_expiring'];
const TYPES_WITH_TOTAL = ['booking_confirmed', 'booking_requested', 'request_expiring'];

const ACTION_LABELS = {
  client: { review_prompt: 'Write a review' },
  guide: { booking_requested: 'Answer the request', request_expiring: 'Answer the request' },
};

function listMeetingDetails(notification) {
  const { lat, lng, booking_snapshot: booking } = notification;
  return [
    {
      label: 'Pay your guide',
      value: booking.due_cents > 0 ? formatMoney(booking.due_cents, booking.currency) : '',
    },
    {
      label: 'Meeting point',
      value: notification.meeting_point_name || 'Open in Maps',
      url: `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`,
    },
    { label: 'Directions', value: notification.meeting_point_directions },
    { label: 'What to bring', value: notification.equipment_notes },
  ];
}

function listDetails(notification) {
  const { type, booking_snapshot: booking } = notification;
  const isForClient = notification.recipient_role === 'client';
  const hasTotal = TYPES_WITH_TOTAL.includes(type) && booking.amount_cents > 0;
  const hasMeetingPoint = isForClient && TYPES_WITH_MEETING_POINT.includes(type);
  return [
    { label: 'Trip', value: booking.package_title },
    { label: 'When', value: formatLocalTime(booking.starts_at, booking.time_zone) },
    isForClient
      ? { label: 'Guide', value: notification.guide_name }
      : { label: 'Guest', value: notification.client_name },
    { label: 'Party', value: formatPartySize(booking.party_size) },
    { label: 'Total', value: hasTotal ? formatMoney(booking.amount_cents, booking.currency) : '' },
    ...(hasMeetingPoint ? listMeetingDetails(notification) : []),
    { label: 'Reference', value: notification.reference },
  ];
}

function getQuotedMessage({ type, recipient_role, data, contact_note, client_name, guide_name }) {
  if (recipient_role === 'client') {
    return data.message && { author: guide_name, text: data.message };
  }
  const text = TYPES_WITH_CLIENT_NOTE.includes(type) ? contact_note : data.message;
  return text && { author: client_name, text };
}

function listAttachments(config, notification) {
  const { type, recipient_role, booking_id, booking_snapshot } = notification;
  if (recipient_role !== 'client' || !TYPES_WITH_CALENDAR_FILE.includes(type)) return [];
  const content = renderClientCalendar(config, {
    ...notification,
    ...booking_snapshot,
    id: booking_id,
  });
  const contentType = 'text/calendar; charset=utf-8; method=PUBLISH';
  return [{ filename: 'trip.ics', contentType, content }];
}

/** @param notification A row of findNotificationForDelivery. */
export function renderNotificationEmail(config, notification) {
  if (notification.type === 'review_replied') return renderReviewReplyEmail(config, notification);

  const { title, summary } = renderNotificationText(notification);
  const hasAccount = notification.user_id !== null;
  const email = renderEmail({
    subject: `${title} · ${notification.booking_snapshot.package_title}`,
    heading: title,
    paragraphs: [summary],
    quote: getQuotedMessage(notification),
    details: listDetails(notification),
    action: hasAccount && {
      label: ACTION_LABELS[notification.recipient_role][notification.type] ?? 'View booking',
      url: getBookingUrl(config, notification.booking_id),
    },
    footer: hasAccount
      ? 'You get this email because of a booking on your Trailhand account.'
      : `${notification.guide_name} keeps bookings in Trailhand. Contact them directly with any questions.`,
  });
  return { ...email, attachments: listAttachments(config, notification) };
}
