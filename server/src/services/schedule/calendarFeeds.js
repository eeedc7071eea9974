import { assertGuide } from '../../domain/accounts/users.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { generateToken, hashToken } from '../../domain/tokens.js';
import { getCalendarFeedUrl } from '../../domain/urls.js';
import {
  findCalendarBooking,
  listFeedBookings,
} from '../../queries/notifications/calendarEvents.js';
import {
  deleteCalendarFeed,
  findCalendarFeed,
  recordCalendarFeedFetch,
  replaceCalendarFeed,
} from '../../queries/schedule/calendarFeeds.js';
import { getAuthorizedBooking } from '../bookings/bookings.js';
import { exportClientCalendar, exportGuideCalendar } from '../notifications/calendarEvents.js';

const FEED_PAST_MS = 30 * DAY_MS;
const FEED_FUTURE_MS = 366 * DAY_MS;
const MAX_FEED_EVENT_COUNT = 2000;

function serializeCalendarFeed(feed) {
  return {
    is_enabled: Boolean(feed),
    created_at: feed?.created_at ?? null,
    last_fetched_at: feed?.last_fetched_at ?? null,
  };
}

export async function getCalendarFeed({ database }, user) {
  assertGuide(user);
  return serializeCalendarFeed(await findCalendarFeed(database, user.id));
}

/** Revokes any former URL. Only the token's hash is stored, so the URL is returned once. */
export async function createCalendarFeed({ config, database, clock }, user) {
  assertGuide(user);
  const token = generateToken();
  const feed = await replaceCalendarFeed(database, user.id, hashToken(token), clock.now());
  return { ...serializeCalendarFeed(feed), url: getCalendarFeedUrl(config, token) };
}

export async function revokeCalendarFeed({ database }, user) {
  assertGuide(user);
  await deleteCalendarFeed(database, user.id);
}

export async function exportCalendarFeed(context, token) {
  const { database, clock } = context;
  const now = clock.now();
  const feed = await recordCalendarFeedFetch(database, hashToken(token), now);
  if (!feed) throw createNotFoundError('calendar feed', 'of this token');

  const bookings = await listFeedBookings(database, feed.guide_id, {
    startsAfter: addMilliseconds(now, -FEED_PAST_MS),
    startsBefore: addMilliseconds(now, FEED_FUTURE_MS),
    now,
    limit: MAX_FEED_EVENT_COUNT,
  });
  return exportGuideCalendar(context, bookings);
}

/** The client's calendar file. The caller has checked the right to see the booking. */
export async function exportAuthorizedBookingCalendar(context, bookingId) {
  const booking = await findCalendarBooking(context.database, bookingId);
  if (['declined', 'cancelled'].includes(booking.lifecycle_status)) {
    const message = `booking ${bookingId} is ${booking.lifecycle_status}`;
    throw new ApiError('booking_not_scheduled', message);
  }
  return (await exportClientCalendar(context, booking)).content;
}

export async function exportBookingCalendar(context, user, bookingId) {
  await getAuthorizedBooking(context.database, user, bookingId, 'client');
  return exportAuthorizedBookingCalendar(context, bookingId);
}
