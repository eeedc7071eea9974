import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { generateToken, hashToken } from '../../domain/tokens.js';
import { findUser } from '../../queries/accounts/users.js';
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

/** The address that the client's emails go to. A booking from a conversation stores none itself. */
async function findClientEmail(database, booking) {
  if (!booking.client_id) return booking.client_email;
  return (await findUser(database, booking.client_id))?.email;
}

/** Returns a new secret URL for one email, or null unless it goes to the client while links last. */
export async function createBookingLink({ config, database, clock }, booking, email) {
  if (booking.ends_at <= getOldestLinkedEnd(clock)) return null;
  if (email !== (await findClientEmail(database, booking))) return null;
  const token = generateToken();
  await insertBookingLink(database, booking.id, hashLink(token, email));
  // An installed app takes over `/b/`, and can show only the bookings of an account.
  return `${config.publicUrl}/${booking.client_id ? 'b' : 'trips'}/${booking.id}?key=${token}`;
}

/** Returns the booking as its client sees it, or null unless `token` is a live link to it. */
export async function findLinkedBooking({ config, database, clock }, bookingId, token) {
  const booking = await findBooking(database, bookingId);
  if (!booking || booking.ends_at <= getOldestLinkedEnd(clock)) return null;
  const tokenHash = hashLink(token, await findClientEmail(database, booking));
  const link = await findBookingLink(database, bookingId, tokenHash);
  return link ? serializeBooking(config, booking, 'client', clock.now()) : null;
}

export function deleteExpiredBookingLinks({ database, clock }) {
  return deleteBookingLinksEndedBefore(database, getOldestLinkedEnd(clock));
}
