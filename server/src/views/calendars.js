import { setImmediate } from 'node:timers/promises';
import ical from 'ical-generator';
import { formatMoney } from '../domain/payments/currencies.js';
import { getBookingUrl } from '../domain/urls.js';
import { formatPartySize } from './formats.js';

const PRODUCT_ID = { company: 'Trailhand', product: 'Bookings' };
const FEED_REFRESH_INTERVAL_SECONDS = 3600;
const FEED_BATCH_SIZE = 10;
const CALENDAR_END = 'END:VCALENDAR';

const EVENT_STATUSES = {
  pending: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  completed: 'CONFIRMED',
  declined: 'CANCELLED',
  cancelled: 'CANCELLED',
};

// ical-generator escapes \n and \r\n, but would leave a lone \r to end the property.
function normalizeLineBreaks(text) {
  return text.replaceAll(/\r\n?/g, '\n');
}

function createEvent(booking, { uid, summary, descriptionLines, url }) {
  const locationName = booking.meeting_point_name || `${booking.lat}, ${booking.lng}`;
  return {
    id: uid,
    start: booking.starts_at,
    end: booking.ends_at,
    status: EVENT_STATUSES[booking.lifecycle_status],
    summary: normalizeLineBreaks(summary),
    description: normalizeLineBreaks(descriptionLines.filter(Boolean).join('\n')),
    location: normalizeLineBreaks(locationName),
    url,
  };
}

export function createClientEvent(config, booking) {
  const event = createEvent(booking, {
    uid: `${booking.id}@trailhand`,
    summary: `${booking.package_title} with ${booking.guide_name}`,
    descriptionLines: [
      `Booking ${booking.reference}, ${formatPartySize(booking.party_size)}`,
      booking.meeting_point_directions,
      booking.equipment_notes && `What to bring: ${booking.equipment_notes}`,
    ],
    url: booking.client_id ? getBookingUrl(config, booking.id) : undefined,
  });
  // Calendars accept a cancellation only from the event's organizer. A deleted guide has no email.
  const organizer = {
    name: booking.guide_name.replaceAll(/\s+/g, ' '),
    email: booking.guide_email,
  };
  return booking.guide_email ? { ...event, organizer } : event;
}

/** The .ics file of one booking, for its client, as `{ method, content }`. */
export function renderClientCalendar(event) {
  const method = event.status === 'CANCELLED' ? 'CANCEL' : 'PUBLISH';
  return { method, content: ical({ prodId: PRODUCT_ID, method, events: [event] }).toString() };
}

export function createGuideEvent(booking) {
  const prefix = booking.lifecycle_status === 'pending' ? 'Request: ' : '';
  return createEvent(booking, {
    uid: `${booking.id}-guide@trailhand`,
    summary: `${prefix}${booking.client_name} (${booking.party_size}) · ${booking.package_title}`,
    descriptionLines: [
      `Booking ${booking.reference}, ${formatPartySize(booking.party_size)}`,
      booking.client_phone && `Phone: ${booking.client_phone}`,
      booking.due_cents > 0 && `Due: ${formatMoney(booking.due_cents, booking.currency)}`,
      booking.contact_note && `Note: ${booking.contact_note}`,
    ],
  });
}

function renderFeedEvents(events) {
  const text = ical({ events }).toString();
  return text.slice(text.indexOf('BEGIN:VEVENT'), text.lastIndexOf(CALENDAR_END));
}

/**
 * The guide's feed, with one event for each booking. ical-generator takes about 0.4 ms for an event,
 * so other requests run between its batches.
 */
export async function renderGuideCalendar(events) {
  let eventText = '';
  for (let index = 0; index < events.length; index += FEED_BATCH_SIZE) {
    eventText += renderFeedEvents(events.slice(index, index + FEED_BATCH_SIZE));
    await setImmediate();
  }
  const feed = {
    prodId: PRODUCT_ID,
    name: 'Trailhand bookings',
    ttl: FEED_REFRESH_INTERVAL_SECONDS,
  };
  return ical(feed)
    .toString()
    .replace(CALENDAR_END, () => eventText + CALENDAR_END);
}
