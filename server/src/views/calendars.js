import ical from 'ical-generator';
import { formatMoney } from '../domain/payments/currencies.js';
import { getBookingUrl } from '../domain/urls.js';
import { formatPartySize } from './formats.js';

const PRODUCT_ID = { company: 'Trailhand', product: 'Bookings' };
const FEED_REFRESH_INTERVAL_SECONDS = 3600;

// ical-generator escapes \n and \r\n, but would leave a lone \r to end the property.
function normalizeLineBreaks(text) {
  return text.replaceAll(/\r\n?/g, '\n');
}

function createEvent(booking, { uid, summary, descriptionLines, url }) {
  const changedAt = new Date(booking.rescheduled_at ?? booking.booked_at);
  const locationName = booking.meeting_point_name || `${booking.lat}, ${booking.lng}`;
  return {
    id: uid,
    // A calendar replaces its copy of an event when the sequence number is higher.
    sequence: Math.max(Math.ceil((changedAt - booking.booked_at) / 1000), 0),
    stamp: changedAt,
    start: new Date(booking.starts_at),
    end: new Date(booking.ends_at),
    status: booking.lifecycle_status === 'pending' ? 'TENTATIVE' : 'CONFIRMED',
    summary: normalizeLineBreaks(summary),
    description: normalizeLineBreaks(descriptionLines.filter(Boolean).join('\n')),
    location: normalizeLineBreaks(locationName),
    url,
  };
}

/** The .ics file of one booking, for its client. */
export function renderClientCalendar(config, booking) {
  const event = createEvent(booking, {
    uid: `${booking.id}@trailhand`,
    summary: `${booking.package_title} with ${booking.guide_name}`,
    descriptionLines: [
      `Booking ${booking.reference}, ${formatPartySize(booking.party_size)}`,
      booking.meeting_point_directions,
      booking.equipment_notes && `What to bring: ${booking.equipment_notes}`,
    ],
    url: booking.source === 'app' ? getBookingUrl(config, booking.id) : undefined,
  });
  return ical({ prodId: PRODUCT_ID, method: 'PUBLISH', events: [event] }).toString();
}

function createGuideEvent(booking) {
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

/** The guide's feed, with one event for each booking. */
export function renderGuideCalendar(bookings) {
  return ical({
    prodId: PRODUCT_ID,
    name: 'Trailhand bookings',
    ttl: FEED_REFRESH_INTERVAL_SECONDS,
    events: bookings.map(createGuideEvent),
  }).toString();
}
