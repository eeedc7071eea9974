// applyBookingTransition for many of one guide's bookings at once. These steps notify no one.

import { assertGuideLock } from '../../../database/locks.js';
import {
  BOOKING_TRANSITIONS,
  getBookingTransition,
} from '../../../domain/bookings/bookingTransitions.js';
import { getRecordTransition } from '../../../domain/bookings/outsideBookings.js';
import { insertBookings, setBookingStatuses } from '../../../queries/bookings/bulkBookings.js';
import { syncSeatsOfSlots } from '../../schedule/steps/slotSeats.js';

function syncBookingSlots(context, transaction, guideId, bookings) {
  const slotIds = [...new Set(bookings.map((booking) => booking.slot_id))];
  return syncSeatsOfSlots(context, transaction, guideId, slotIds);
}

/** Stores new outside bookings, each with its `id`, as confirmed or completed. */
export async function recordBookings(context, transaction, guideId, bookings) {
  assertGuideLock(transaction, guideId);
  const now = context.clock.now();
  const rows = bookings.map((booking) => ({
    ...booking,
    lifecycle_status: getBookingTransition(booking, getRecordTransition(booking, now)).to,
  }));
  await insertBookings(transaction, rows);
  await syncBookingSlots(context, transaction, guideId, bookings);
}

/** @param {string} name A key of BOOKING_TRANSITIONS. */
export async function applyTransitionToAll(context, transaction, guideId, bookings, name) {
  assertGuideLock(transaction, guideId);
  bookings.forEach((booking) => getBookingTransition(booking, name));
  const { to: status, endReason } = BOOKING_TRANSITIONS[name];
  const bookingIds = bookings.map((booking) => booking.id);
  await setBookingStatuses(transaction, bookingIds, { status, endReason });
  await syncBookingSlots(context, transaction, guideId, bookings);
}
