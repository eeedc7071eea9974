import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { generateToken, hashToken } from '../../domain/tokens.js';
import {
  deleteBookingLinksEndedBefore,
  findBookingLink,
  insertBookingLink,
} from '../../queries/bookings/bookingLinks.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { serializeBooking } from '../../serializers/bookings/bookings.js';

const LINK_LIFETIME_AFTER_TRIP_MS = 30 * DAY_MS;

function hashLink(token, email) {
  return hashToken(`${email}:${token}`);
}

function getOldestLinkedEnd(clock) {
  return addMilliseconds(clock.now(), -LINK_LIFETIME_AFTER_TRIP_MS);
}

/** Returns a new secret URL for one email to the booking's client, or null once links expire. */
export async function createBookingLink({ config, database, clock }, bookingId, email) {
  const booking = await findBooking(database, bookingId);
  if (booking.ends_at <= getOldestLinkedEnd(clock)) return null;
  const token = generateToken();
  await insertBookingLink(database, bookingId, hashLink(token, email));
  // An installed app takes over `/b/`, and can show only the bookings of an account.
  return `${config.publicUrl}/${booking.client_id ? 'b' : 'trips'}/${bookingId}?key=${token}`;
}

/** Returns the booking as its client sees it, or null unless `token` is a live link to it. */
export async function findLinkedBooking({ config, database, clock }, bookingId, token) {
  const booking = await findBooking(database, bookingId);
  if (!booking || booking.ends_at <= getOldestLinkedEnd(clock)) return null;
  const link = await findBookingLink(database, bookingId, hashLink(token, booking.client_email));
  return link ? serializeBooking(config, booking, 'client', clock.now()) : null;
}

export function deleteExpiredBookingLinks({ database, clock }) {
  return deleteBookingLinksEndedBefore(database, getOldestLinkedEnd(clock));
}
