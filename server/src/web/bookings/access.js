import { createNotFoundError } from '../../domain/errors.js';
import { DAY_MS } from '../../domain/time.js';
import { readIdParameter } from '../../middleware/inputValidators.js';
import { findLinkedBooking } from '../../services/bookings/bookingLinks.js';
import { getBooking } from '../../services/bookings/bookings.js';
import { buildNoAccessPage } from '../../views/pages/bookings/bookingPage.js';
import { getBookingPath } from '../../views/pages/paths.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';
import { readCookie, requireUser, setCookie } from '../session.js';

const LINK_COOKIE = 'trailhand_booking_link';

async function findOwnBooking(context, user, bookingId) {
  try {
    return user && (await getBooking(context, user, bookingId));
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}

/** A cookie carries the link's token to the booking's other pages, and past the card page. */
async function findBookingByLink(context, req, res, bookingId) {
  const token = readQuery(req).key ?? readCookie(req, LINK_COOKIE);
  const booking = token && (await findLinkedBooking(context, bookingId, token));
  if (booking) setCookie(res, LINK_COOKIE, token, DAY_MS, getBookingPath(bookingId));
  return booking;
}

/**
 * For the pages that a secret link opens without sign-in: viewing, paying, tipping and the waiver.
 * Sets `req.booking` (the `Booking` schema) for the path's `:id`, and `req.isLinkHolder`.
 */
export function requireBookingAccess(context) {
  return async (req, res, next) => {
    const bookingId = readIdParameter(req);
    const ownBooking = await findOwnBooking(context, req.user, bookingId);
    req.booking = ownBooking ?? (await findBookingByLink(context, req, res, bookingId));
    req.isLinkHolder = !ownBooking;
    if (req.booking) return next();

    if (req.user) res.status(404);
    else if (req.method === 'POST') res.status(401);
    const hasLink = 'key' in req.query;
    sendPage(res, 'accounts/noAccess', buildNoAccessPage(bookingId, req.user, hasLink));
  };
}

/** For every other page of a booking. Sets `req.booking` for its signed-in client or guide. */
export function requireBookingRole(context, role) {
  async function loadBooking(req, res, next) {
    req.booking = await getBooking(context, req.user, readIdParameter(req));
    if (req.booking.role !== role) throw createNotFoundError('booking', req.booking.id);
    next();
  }
  return [requireUser, loadBooking];
}

/** The request argument of the booking actions in services/bookings. */
export function createActionRequest(req, input = {}) {
  return { user: req.user, bookingId: req.booking.id, input };
}
