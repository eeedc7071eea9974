import { createNotFoundError } from '../../domain/errors.js';
import { isListedBooking } from '../../domain/schedule/slotBookings.js';
import {
  listBookingPackages,
  listGuestListBookings,
  listSlotBookings,
  listSlotBookingSummaries,
} from '../../queries/bookings/slotBookings.js';
import {
  findGuideSlot,
  getSlotRevisions,
  listCapturingCheckouts,
  listGuideSlots,
} from '../../queries/schedule/guideSlots.js';
import { serializeBookingPackage } from '../../serializers/bookings/bookings.js';
import { serializeGuideSlot } from '../../serializers/schedule/guideSlots.js';

function listIds(rows) {
  return rows.map((row) => row.id);
}

function groupBySlotId(rows) {
  const rowsBySlotId = new Map();
  for (const row of rows) {
    if (!rowsBySlotId.has(row.slot_id)) rowsBySlotId.set(row.slot_id, []);
    rowsBySlotId.get(row.slot_id).push(row);
  }
  return rowsBySlotId;
}

/** Adds to each slot its listed `bookings` and its `capturingCheckouts`. */
async function addSlotParties(connection, slots, listBookings = listSlotBookings) {
  if (slots.length === 0) return [];
  const slotIds = listIds(slots);
  const hasHolds = slots.some((slot) => slot.seats_held > 0);
  const checkouts = hasHolds ? await listCapturingCheckouts(connection, slotIds) : [];
  const bookings = await listBookings(connection, slotIds);
  const checkoutsBySlotId = groupBySlotId(checkouts);
  const bookingsBySlotId = groupBySlotId(bookings.filter(isListedBooking));
  return slots.map((slot) => ({
    bookings: bookingsBySlotId.get(slot.id) ?? [],
    capturingCheckouts: checkoutsBySlotId.get(slot.id) ?? [],
    ...slot,
  }));
}

/**
 * Adds to each slot a summary of its listed `bookings`, and a `revision` if it may have parties. A
 * cancelled slot gets its parties in full instead, since its unpaid refunds are derived from them.
 */
export async function addBookingSummaries(connection, slots) {
  const cancelledRows = slots.filter((slot) => slot.status === 'cancelled');
  const occupiedRows = slots.filter((slot) => slot.status !== 'cancelled' && slot.is_occupied);
  const [cancelledSlots, summaries, revisions] = await Promise.all([
    addSlotParties(connection, cancelledRows),
    listSlotBookingSummaries(connection, listIds(occupiedRows)),
    getSlotRevisions(connection, listIds([...cancelledRows, ...occupiedRows])),
  ]);
  const cancelledSlotsById = new Map(cancelledSlots.map((slot) => [slot.id, slot]));
  const summariesBySlotId = groupBySlotId(summaries.filter(isListedBooking));
  return slots.map((slot) => ({
    revision: revisions.get(slot.id),
    bookings: summariesBySlotId.get(slot.id) ?? [],
    capturingCheckouts: [],
    ...(cancelledSlotsById.get(slot.id) ?? slot),
  }));
}

/** Returns the `slots` with their parties, and their serialized `packages`, which the parties omit. */
export async function readGuestLists({ config, database }, slotRows) {
  const packageIds = new Set(slotRows.map((slot) => slot.package_id));
  const [slots, packageRows] = await Promise.all([
    addSlotParties(database, slotRows, listGuestListBookings),
    listBookingPackages(database, [...packageIds]),
  ]);
  const packages = packageRows.map((row) => serializeBookingPackage(config, row, 'guide'));
  return { slots, packages };
}

/** Anyone else's slot is a 404 error. */
async function getOwnSlotRow(connection, user, slotId, now) {
  const slot = await findGuideSlot(connection, user.id, slotId, now);
  if (!slot) throw createNotFoundError('slot', slotId);
  return slot;
}

/** Returns the user's slot with its parties. */
export async function getOwnSlot(connection, user, slotId, now) {
  const slot = await getOwnSlotRow(connection, user, slotId, now);
  const [slotWithParties] = await addSlotParties(connection, [slot]);
  return slotWithParties;
}

/** Lists the user's slots that touch an inclusive range of local dates, with their parties. */
export async function listOwnSlots(connection, user, { from, to, now }) {
  return addSlotParties(connection, await listGuideSlots(connection, user.id, { from, to, now }));
}

export async function getGuideSlot(context, user, slotId) {
  const now = context.clock.now();
  const slotRow = await getOwnSlotRow(context.database, user, slotId, now);
  const { slots, packages } = await readGuestLists(context, [slotRow]);
  return serializeGuideSlot(context.config, slots[0], packages, now);
}
