import { randomUUID } from 'node:crypto';
import { assertGuideLock } from '../../../database/locks.js';
import { waitForPipeline } from '../../../database/transactions.js';
import {
  assertTransitionAllowed,
  BOOKING_TRANSITIONS,
  isNewBooking,
} from '../../../domain/bookings/bookingTransitions.js';
import { getRepricedBalances } from '../../../domain/payments/balances.js';
import { countUnverifiedForms } from '../../../domain/waivers/guestForms.js';
import { insertBookings, updateBookings } from '../../../queries/bookings/bookings.js';
import { deleteWaitlistEntry } from '../../../queries/schedule/waitlists.js';
import { resolveBookingRecord } from '../../clients/steps/clientRecords.js';
import { notifyParties } from '../../notifications/notifications.js';
import { syncSlotSeats } from '../../schedule/steps/slotSeats.js';

/**
 * The one writer of a booking's status, slot, party and total. It saves the rows and recounts their
 * slots, and notifies no one.
 *
 * @param {import('../../../domain/rowTypes.js').BookingRow[]} bookings One guide's stored rows, or
 *   the columns of new ones, `id` among them.
 * @param {string} name A key of BOOKING_TRANSITIONS.
 * @param {object} [values] Other columns, which every booking gets.
 */
export async function saveBookingTransition(context, transaction, bookings, name, values = {}) {
  if (bookings.length === 0) return;
  for (const booking of bookings) {
    assertGuideLock(transaction, booking.guide_id);
    assertTransitionAllowed(booking, name);
  }
  const { to: status, endReason } = BOOKING_TRANSITIONS[name];
  const columns = { ...values, lifecycle_status: status, end_reason: endReason };
  if (isNewBooking(bookings[0])) {
    await insertBookings(transaction, bookings, columns);
  } else {
    const bookingIds = bookings.map((booking) => booking.id);
    await updateBookings(transaction, bookingIds, columns);
  }

  const slotIds = [...new Set(bookings.map((booking) => booking.slot_id))];
  await syncSlotSeats(context, transaction, slotIds);
  if (values.slot_id && !slotIds.includes(values.slot_id)) {
    await syncSlotSeats(context, transaction, [values.slot_id]);
  }
}

async function prepareNewBooking(context, transaction, booking) {
  const recordId = await resolveBookingRecord(context, transaction, booking);
  return { ...booking, id: randomUUID(), client_record_id: recordId };
}

/** The columns that follow from a stored booking's new total or party size. */
function getDerivedColumns(booking, values) {
  return {
    ...(values.amount_cents !== undefined && getRepricedBalances(booking, values.amount_cents)),
    ...(values.party_size !== undefined && {
      unverified_form_count: countUnverifiedForms(booking, values),
    }),
  };
}

/**
 * Saves one booking's transition, keeps its client's record and waitlist entry up to date, and
 * queues the notifications. Returns the booking's id.
 *
 * @param {import('../../../domain/rowTypes.js').BookingRow} booking A stored row, or the columns of
 *   a new one, without `id`.
 * @param {string} name A key of BOOKING_TRANSITIONS.
 * @param {object} [options]
 * @param {object} [options.values] Other columns that change.
 * @param {(booking: object) => Promise} [options.writeLedger] Records the money that the
 *   notifications describe. It gets `booking`, with an `id`.
 * @param {string | null} [options.notificationType] Replaces the transition's. Null notifies no one.
 * @param {object} [options.notificationData]
 */
export async function applyBookingTransition(context, transaction, booking, name, options = {}) {
  assertGuideLock(transaction, booking.guide_id);
  const transition = BOOKING_TRANSITIONS[name];
  const { values = {}, writeLedger, notificationType = transition.notificationType } = options;

  const isNew = isNewBooking(booking);
  const row = isNew ? await prepareNewBooking(context, transaction, booking) : booking;
  const slotId = values.slot_id ?? row.slot_id;
  const isClientNewToSlot = row.client_id && (isNew || slotId !== row.slot_id);
  const columns = isNew ? values : { ...values, ...getDerivedColumns(row, values) };
  await waitForPipeline([
    isClientNewToSlot && deleteWaitlistEntry(transaction, slotId, row.client_id),
    saveBookingTransition(context, transaction, [row], name, columns),
  ]);
  await writeLedger?.(row);

  if (notificationType) {
    await notifyParties(context, transaction, transition.recipients, {
      type: notificationType,
      bookingId: row.id,
      actorRole: transition.getActorRole?.(booking),
      data: options.notificationData,
    });
  }
  return row.id;
}
