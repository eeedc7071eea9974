// A cancellation commits every decline and refund in one transaction, and only then calls the
// gateway. Whatever that leaves unfinished, the recurring settlement jobs complete.

import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { isCapturing } from '../../domain/bookings/bookingActions.js';
import { getRefundableCents } from '../../domain/bookings/pricing.js';
import { assertSlotNotEnded } from '../../domain/schedule/guideSlots.js';
import { isCancellableWithDay } from '../../domain/schedule/slotCancellations.js';
import { updateSlotRow } from '../../queries/schedule/guideSlots.js';
import { serializeCancellation } from '../../serializers/schedule/cancellations.js';
import { cancelConfirmedBooking, endPendingBooking } from '../bookings/steps/bookingEndings.js';
import { settleBookings } from '../payments/settlement.js';
import { startRefund } from '../payments/steps/ledger.js';
import { getOwnSlot, listOwnSlots } from './guideSlots.js';

async function endBooking(context, connection, booking, message) {
  // Cash stays on record as paid until the guide records its refund.
  const refundCents = booking.source === 'app' ? getRefundableCents(booking) : 0;

  if (booking.lifecycle_status === 'pending') {
    await endPendingBooking(context, connection, booking, {
      transition: 'decline_with_slot',
      message,
    });
  } else if (booking.lifecycle_status === 'confirmed') {
    const cancellation = { transition: 'cancel_with_slot', refundCents, message };
    await cancelConfirmedBooking(context, connection, booking, cancellation);
  } else if (refundCents > 0) {
    // An earlier cancellation ended this booking, and its refund failed.
    await startRefund(context, connection, booking, { amountCents: refundCents });
  }
}

/** Cancels the slots that `listSlots(connection)` returns under the guide's lock. */
async function cancelSlots(context, user, message, listSlots) {
  const bookingIds = await withGuideLock(context.database, user.id, async (connection) => {
    const slots = await listSlots(connection);
    for (const slot of slots) {
      await updateSlotRow(connection, slot.id, { status: 'cancelled' });
    }
    // A capture in progress is refunded when it completes, because its slot is then cancelled.
    const bookings = slots.flatMap((slot) => slot.bookings).filter((row) => !isCapturing(row));
    for (const booking of bookings) {
      await endBooking(context, connection, booking, message);
    }
    return bookings.map((booking) => booking.id);
  });
  await settleBookings(context, bookingIds);
}

export async function cancelSlot(context, user, slotId, { message } = {}) {
  const { database, clock } = context;
  await cancelSlots(context, user, message, async (connection) => {
    const slot = await getOwnSlot(connection, user, slotId, clock.now());
    if (slot.status !== 'cancelled') assertSlotNotEnded(slot, clock.now());
    return [slot];
  });
  return serializeCancellation([await getOwnSlot(database, user, slotId, clock.now())]);
}

async function groupDaySlots(connection, user, date, now) {
  const slots = await listOwnSlots(connection, user, { from: date, to: date, now });
  return {
    cancellable: slots.filter((slot) => isCancellableWithDay(slot, date, now)),
    cancelled: slots.filter((slot) => slot.local_date === date && slot.status === 'cancelled'),
  };
}

export async function getDayCancellation({ database, clock }, user, date) {
  assertGuide(user);
  const { cancellable, cancelled } = await groupDaySlots(database, user, date, clock.now());
  return serializeCancellation(cancellable.length > 0 ? cancellable : cancelled);
}

export async function cancelDay(context, user, date, { message } = {}) {
  assertGuide(user);
  const { clock } = context;
  await cancelSlots(context, user, message, async (connection) => {
    const { cancellable, cancelled } = await groupDaySlots(connection, user, date, clock.now());
    return [...cancellable, ...cancelled];
  });
  return getDayCancellation(context, user, date);
}
