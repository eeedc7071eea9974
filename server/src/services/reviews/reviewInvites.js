import { withGuideLock } from '../../database/locks.js';
import { normalizePhone } from '../../domain/accounts/contacts.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/errors.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import { assertInvitable, getInviteDelivery } from '../../domain/reviews/reviews.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { generateToken, hashToken } from '../../domain/tokens.js';
import { getReviewInviteUrl } from '../../domain/urls.js';
import {
  findReviewableBooking,
  findTripBookingByPhone,
  findUnreviewedBookingByPhone,
  listUnreviewedBookings,
} from '../../queries/reviews/reviewableBookings.js';
import { replaceInvite } from '../../queries/reviews/reviewInvites.js';
import { findSlotAtLocalTime } from '../../queries/schedule/oneOffSlots.js';
import { serializeUnreviewedBooking } from '../../serializers/reviews/reviews.js';
import { renderReviewInviteEmail } from '../../views/emails/reviewInvite.js';
import { insertOutsideBooking } from '../bookings/outsideBookings.js';
import { admitClientEmail } from '../notifications/clientEmails.js';
import { sendSecretEmail } from '../notifications/secretEmails.js';

const INVITE_LIFETIME_DAYS = 14;
const INVITE_LIMIT = { name: 'review_invites', limit: 100, windowSeconds: 86_400 };

export async function listInvitableBookings({ database, clock }, guide, { cursor, limit }) {
  assertGuide(guide);
  const bookings = await listUnreviewedBookings(database, guide.id, {
    now: clock.now(),
    after: decodeCursor(cursor, ['timestamp', 'uuid']),
    limit: limit + 1,
  });
  return createPage(bookings, limit, {
    getCursorValues: (booking) => [booking.starts_at, booking.id],
    serializeRow: (booking) => serializeUnreviewedBooking(booking, clock.now()),
  });
}

/** Returns the invite's `email_failure`: null once the email is sent. */
async function sendInviteEmail(context, guide, booking, url) {
  const isAdmitted = await withGuideLock(context.database, guide.id, (transaction) =>
    admitClientEmail(context, transaction, booking.id),
  );
  if (!isAdmitted) return 'limit_reached';

  const message = renderReviewInviteEmail({
    guideName: guide.display_name,
    packageTitle: booking.package_title,
    url,
    lifetimeDays: INVITE_LIFETIME_DAYS,
  });
  try {
    await sendSecretEmail(context, { to: booking.client_email, ...message });
    return null;
  } catch (error) {
    if (error.fields?.email) return 'undeliverable';
    throw error;
  }
}

async function issueInvite(context, guide, booking, delivery) {
  const token = generateToken();
  const url = getReviewInviteUrl(context.config, token);
  // The email goes first, so that an SMTP failure leaves the previous invite valid.
  const emailFailure =
    delivery.channel === 'email' ? await sendInviteEmail(context, guide, booking, url) : null;
  const { channel, sentTo } = emailFailure
    ? getInviteDelivery({ client_phone: booking.client_phone })
    : delivery;

  const now = context.clock.now();
  const invite = await withGuideLock(context.database, guide.id, (connection) =>
    replaceInvite(connection, {
      booking_id: booking.id,
      token_hash: hashToken(token),
      sent_to: sentTo,
      expires_at: addMilliseconds(now, INVITE_LIFETIME_DAYS * DAY_MS),
      created_at: now,
    }),
  );
  return {
    id: invite.id,
    booking_id: booking.id,
    client_name: booking.client_name,
    package_title: booking.package_title,
    url,
    channel,
    sent_to: sentTo,
    email_failure: emailFailure,
    expires_at: invite.expires_at,
  };
}

export async function inviteBookingClient(context, guide, bookingId) {
  const booking = await findReviewableBooking(context.database, bookingId);
  if (booking?.guide_id !== guide.id) throw createNotFoundError('booking', bookingId);
  assertInvitable(booking);
  return context.rateLimiter.runWithinLimit(INVITE_LIMIT, guide.id, () =>
    issueInvite(context, guide, booking, getInviteDelivery(booking)),
  );
}

/**
 * Records the request's `trip` as a completed outside booking with no amount. On a slot that had
 * bookings it takes no seat, since the guest came with one of those parties.
 */
async function insertPastBooking(context, connection, { guide, phone, trip }) {
  const localStart = { localDate: trip.local_date, localTime: trip.local_time };
  const slot = await findSlotAtLocalTime(connection, trip.package_id, localStart);
  const bookingId = await insertOutsideBooking(context, connection, {
    user: guide,
    columns: { is_review_only: Boolean(slot?.is_occupied) },
    input: {
      package_id: trip.package_id,
      local_date: trip.local_date,
      local_time: trip.local_time,
      client_name: trip.client_name,
      client_phone: phone,
      party_size: 1,
      amount_cents: 0,
      ignore_conflicts: true,
    },
  });
  const booking = await findReviewableBooking(connection, bookingId);
  if (booking.lifecycle_status !== 'completed') {
    const message = `a trip that starts on ${trip.local_date} at ${trip.local_time} has not ended`;
    throw createFieldError('trip.local_date', 'trip_not_ended', message);
  }
  return booking;
}

async function getUnreviewedBooking(connection, guide, phone) {
  const booking = await findUnreviewedBookingByPhone(connection, guide.id, phone);
  if (booking) return booking;
  const message = 'trip is required: no completed booking without a review has this phone';
  throw new ApiError('trip_required', message);
}

async function findOrInsertTripBooking(context, connection, { guide, phone, trip }) {
  const booking = await findTripBookingByPhone(connection, guide.id, {
    phone,
    packageId: trip.package_id,
    localDate: trip.local_date,
  });
  if (!booking) return insertPastBooking(context, connection, { guide, phone, trip });
  assertInvitable(booking);
  return booking;
}

export function inviteByPhone(context, guide, input, phoneRegion) {
  assertGuide(guide);
  const phone = normalizePhone('phone', input.phone, phoneRegion);
  const resolveBooking = (connection) =>
    input.trip
      ? findOrInsertTripBooking(context, connection, { guide, phone, trip: input.trip })
      : getUnreviewedBooking(connection, guide, phone);

  return context.rateLimiter.runWithinLimit(INVITE_LIMIT, guide.id, async () => {
    const booking = await withGuideLock(context.database, guide.id, resolveBooking);
    return issueInvite(context, guide, booking, { channel: 'sms', sentTo: phone });
  });
}
