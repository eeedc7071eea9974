import { withGuideLocks } from '../../database/locks.js';
import { ApiError, createFieldError } from '../../domain/errors.js';
import { findOfferRefusal, getAnswerDeadline } from '../../domain/handovers/handovers.js';
import {
  findHandover,
  insertHandover,
  listOpenBookingHandovers,
  listReceivers,
} from '../../queries/handovers/handovers.js';
import { serializeReceiver } from '../../serializers/handovers/handovers.js';
import { getAuthorizedBooking } from '../bookings/bookings.js';
import { getOwnSlot } from '../schedule/guideSlots.js';
import { endInvalidHandovers, serializeOpenHandovers } from './handovers.js';
import { notifyReceiver } from './steps/handoverEndings.js';

// Each offer, of any number of bookings, notifies another guide.
const OFFER_LIMIT = { name: 'handover_offers', limit: 50, windowSeconds: 86_400 };

async function listSubjectBookings(connection, user, query, now) {
  if (query.slot_id) return (await getOwnSlot(connection, user, query.slot_id, now)).bookings;
  if (!query.booking_id) {
    throw createFieldError('booking_id', 'required', 'booking_id is required without slot_id');
  }
  return [(await getAuthorizedBooking(connection, user, query.booking_id, 'guide')).booking];
}

/** Whom the guide can ask, and whether each upcoming booking of the subject can be offered. */
export async function getHandoverOptions(context, user, query) {
  const { config, database, clock } = context;
  const now = clock.now();
  const bookings = (await listSubjectBookings(database, user, query, now)).filter(
    (booking) => findOfferRefusal(booking, now) !== 'handover_not_upcoming',
  );
  const bookingIds = bookings.map((booking) => booking.id);
  const [receivers, rows] = await Promise.all([
    listReceivers(database, user.id),
    listOpenBookingHandovers(database, bookingIds),
  ]);
  const handovers = serializeOpenHandovers(context, user, rows);
  return {
    receivers: receivers.map((receiver) => serializeReceiver(config, receiver)),
    handovers,
    bookings: bookings
      .filter(({ id }) => !handovers.some((handover) => handover.booking_id === id))
      .map((booking) => ({
        id: booking.id,
        client_name: booking.client_name,
        party_size: booking.party_size,
        refusal_code: findOfferRefusal(booking, now),
      })),
  };
}

function createOfferError(code, booking) {
  const details = { booking_id: booking.id, client_name: booking.client_name };
  return new ApiError(code, `booking ${booking.id} cannot be offered (${code})`, details);
}

async function offerBooking(transaction, booking, receiverId, now) {
  const refusalCode = findOfferRefusal(booking, now);
  if (refusalCode) throw createOfferError(refusalCode, booking);
  const { package_id, package_title, starts_at, time_zone, amount_cents, currency, items } =
    booking;
  const { id } = await insertHandover(transaction, {
    booking_id: booking.id,
    sender_id: booking.guide_id,
    receiver_id: receiverId,
    party_size: booking.party_size,
    original_trip: {
      package_id,
      package_title,
      starts_at,
      time_zone,
      amount_cents,
      currency,
      items,
    },
    expires_at: getAnswerDeadline(now, [booking.starts_at]),
    created_at: now,
  });
  const handover = await findHandover(transaction, id);
  if (!handover.allows_contact) throw createOfferError('handover_receiver_unavailable', booking);
  return handover;
}

async function assertEndorsed(connection, user, receiverId) {
  const receivers = await listReceivers(connection, user.id);
  if (receivers.some((receiver) => receiver.id === receiverId)) return;
  const message = `receiver_id ${receiverId} is not a guide whom the user endorses`;
  throw new ApiError('handover_not_endorsed', message);
}

/** Leaves alone the bookings that the receiver has already been offered. */
async function saveOffers(context, transaction, user, { bookingIds, receiverId }) {
  const openHandovers = await listOpenBookingHandovers(transaction, bookingIds);
  const newHandovers = [];
  for (const bookingId of new Set(bookingIds)) {
    const { booking } = await getAuthorizedBooking(transaction, user, bookingId, 'guide');
    const openHandover = openHandovers.find((row) => row.booking_id === booking.id);
    if (openHandover?.receiver_id === receiverId) continue;
    if (openHandover) throw createOfferError('handover_exists', booking);
    newHandovers.push(await offerBooking(transaction, booking, receiverId, context.clock.now()));
  }
  if (newHandovers.length === 0) return;
  await notifyReceiver(context, transaction, newHandovers[0], {
    type: 'handover_offered',
    data: { other_count: newHandovers.length - 1, expires_at: newHandovers[0].expires_at },
  });
}

/** Offers all of the bookings or none. It is safe to repeat. */
export async function offerBookings(context, user, input) {
  const { database, rateLimiter } = context;
  const { booking_ids: bookingIds, receiver_id: receiverId } = input;
  for (const id of bookingIds) await getAuthorizedBooking(database, user, id, 'guide');
  await assertEndorsed(database, user, receiverId);
  await endInvalidHandovers(context, await listOpenBookingHandovers(database, bookingIds));

  await rateLimiter.runWithinLimit(OFFER_LIMIT, user.id, () =>
    withGuideLocks(database, [user.id, receiverId], (transaction) =>
      saveOffers(context, transaction, user, { bookingIds, receiverId }),
    ),
  );
  const handovers = await listOpenBookingHandovers(database, bookingIds);
  return { items: serializeOpenHandovers(context, user, handovers), next_cursor: null };
}
