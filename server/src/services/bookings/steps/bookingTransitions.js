import { assertGuideLock } from '../../../database/locks.js';
import { getBookingTransition } from '../../../domain/bookings/bookingTransitions.js';
import { getRepricedBalances } from '../../../domain/payments/balances.js';
import { countUnverifiedForms } from '../../../domain/waivers/guestForms.js';
import { insertBooking, updateBooking } from '../../../queries/bookings/bookings.js';
import { deleteWaitlistEntry } from '../../../queries/schedule/waitlists.js';
import { resolveBookingRecord } from '../../clients/steps/clientRecords.js';
import { notifyParties } from '../../notifications/notifications.js';
import { syncSlotSeats } from '../../schedule/steps/slotSeats.js';

async function insertClientBooking(context, transaction, booking) {
  const recordId = await resolveBookingRecord(context, transaction, booking);
  return insertBooking(transaction, { ...booking, client_record_id: recordId });
}

/**
 * The one writer of a booking's status, slot, party and total. It saves the row, recounts the slots
 * and queues the notifications, and returns the saved row.
 *
 * @param {import('../../../domain/rowTypes.js').BookingRow} booking A stored row, or the columns of
 *   a new one, without `id`.
 * @param {string} name A key of BOOKING_TRANSITIONS.
 * @param {object} [options]
 * @param {object} [options.values] Other columns that change.
 * @param {(savedBooking: object) => Promise} [options.writeLedger] Records the money that the
 *   notifications describe.
 * @param {string | null} [options.notificationType] Replaces the transition's. Null notifies no one.
 * @param {object} [options.notificationData]
 */
export async function applyBookingTransition(context, transaction, booking, name, options = {}) {
  assertGuideLock(transaction, booking.guide_id);
  const transition = getBookingTransition(booking, name);
  const { values, writeLedger, notificationType = transition.notificationType } = options;

  const isRepriced = booking.id && values?.amount_cents !== undefined;
  const isResized = booking.id && values?.party_size !== undefined;
  const columns = {
    ...values,
    ...(isRepriced && getRepricedBalances(booking, values.amount_cents)),
    ...(isResized && { unverified_form_count: countUnverifiedForms(booking, values) }),
    lifecycle_status: transition.to,
    end_reason: transition.endReason,
  };
  const savedBooking = booking.id
    ? await updateBooking(transaction, booking.id, columns)
    : await insertClientBooking(context, transaction, { ...booking, ...columns });
  await writeLedger?.(savedBooking);

  const hasJoinedSlot = !booking.id || savedBooking.slot_id !== booking.slot_id;
  if (hasJoinedSlot && savedBooking.client_id) {
    await deleteWaitlistEntry(transaction, savedBooking.slot_id, savedBooking.client_id);
  }
  for (const slotId of new Set([booking.slot_id, savedBooking.slot_id])) {
    await syncSlotSeats(context, transaction, slotId);
  }
  if (notificationType) {
    await notifyParties(context, transaction, transition.recipients, {
      type: notificationType,
      bookingId: savedBooking.id,
      data: options.notificationData,
    });
  }
  return savedBooking;
}
