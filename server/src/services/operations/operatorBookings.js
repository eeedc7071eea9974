import { createNotFoundError } from '../../domain/errors.js';
import { listBookingsById } from '../../queries/bookings/bookings.js';
import {
  findGuideAccount,
  listBookedSlotIds,
  listBookingsByReference,
} from '../../queries/operations/operatorLookups.js';
import { getOwnSlot } from '../schedule/guideSlots.js';
import { commitSlotCancellations } from '../schedule/slotCancellations.js';

/** Accepts the reference in any case, with or without its prefix and punctuation. */
export async function lookUpBookings({ database }, referenceText) {
  const characters = referenceText.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const reference = `TH-${characters.replace(/^TH(?=.{6}$)/, '')}`;
  const bookings = await listBookingsByReference(database, reference);
  if (bookings.length === 0) throw createNotFoundError('booking', reference);
  return bookings;
}

/**
 * Cancels a suspended guide's booked slots that have not started, as the guide would, and returns
 * their bookings. The server's jobs then send the refunds, voids and notifications.
 */
export async function cancelUpcomingBookings(context, identifier) {
  const { database, clock } = context;
  const guide = await findGuideAccount(database, identifier.toLowerCase());
  if (!guide) throw createNotFoundError('guide', identifier);
  if (!guide.suspended_at) {
    throw new Error(`guide ${identifier} is not suspended, and could take new bookings`);
  }

  const bookingIds = await commitSlotCancellations(context, guide, '', async (connection) => {
    const slots = [];
    for (const slotId of await listBookedSlotIds(connection, guide.id, clock.now())) {
      slots.push(await getOwnSlot(connection, guide, slotId, clock.now()));
    }
    return slots;
  });
  return listBookingsById(database, bookingIds);
}
