import { createNotFoundError } from '../../domain/errors.js';
import { isListedBooking } from '../../domain/schedule/slotBookings.js';
import { listSlotBookings } from '../../queries/bookings/bookings.js';
import {
  findGuideSlot,
  listCapturingCheckouts,
  listGuideSlots,
} from '../../queries/schedule/guideSlots.js';
import { serializeGuideSlot } from '../../serializers/schedule/guideSlots.js';

/** Adds to each slot its listed `bookings` and its `capturingCheckouts`. */
export async function addSlotParties(connection, slots) {
  const slotsById = new Map(
    slots.map((slot) => [slot.id, { bookings: [], capturingCheckouts: [], ...slot }]),
  );
  const slotIds = [...slotsById.keys()];
  const hasHolds = slots.some((slot) => slot.seats_held > 0);
  for (const checkout of hasHolds ? await listCapturingCheckouts(connection, slotIds) : []) {
    slotsById.get(checkout.slot_id).capturingCheckouts.push(checkout);
  }
  for (const booking of (await listSlotBookings(connection, slotIds)).filter(isListedBooking)) {
    slotsById.get(booking.slot_id).bookings.push(booking);
  }
  return [...slotsById.values()];
}

/** Returns the user's slot with its parties. Anyone else's is a 404 error. */
export async function getOwnSlot(connection, user, slotId, now) {
  const slot = await findGuideSlot(connection, user.id, slotId, now);
  if (!slot) throw createNotFoundError('slot', slotId);
  const [slotWithParties] = await addSlotParties(connection, [slot]);
  return slotWithParties;
}

/** Lists the user's slots that touch an inclusive range of local dates, with their parties. */
export async function listOwnSlots(connection, user, { from, to, now }) {
  return addSlotParties(connection, await listGuideSlots(connection, user.id, { from, to, now }));
}

export async function getGuideSlot({ config, database, clock }, user, slotId) {
  const now = clock.now();
  return serializeGuideSlot(config, await getOwnSlot(database, user, slotId, now), now);
}
