// A cancellation commits every decline and refund in one transaction, and only then calls the
// gateway. Whatever that leaves unfinished, the recurring settlement jobs complete.

import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { isCapturing } from '../../domain/bookings/bookingActions.js';
import { getRefundableCents } from '../../domain/payments/balances.js';
import { assertSlotNotEnded } from '../../domain/schedule/guideSlots.js';
import { sumPartySizes } from '../../domain/schedule/slotBookings.js';
import { isStillToStart, isUnderWay } from '../../domain/schedule/slotCancellations.js';
import { closeSlot, insertCancelledDay } from '../../queries/schedule/closures.js';
import { serializeCancellation } from '../../serializers/schedule/cancellations.js';
import { cancelConfirmedBooking, endPendingBooking } from '../bookings/steps/bookingEndings.js';
import { settleBookings } from '../payments/settlement.js';
import { resendFailedRefunds } from '../payments/steps/refunds.js';
import { getOwnSlot, listOwnSlots } from './guideSlots.js';

async function endBooking(context, connection, booking, message) {
  if (booking.lifecycle_status === 'pending') {
    await endPendingBooking(context, connection, booking, {
      transition: 'decline_with_slot',
      message,
    });
  } else if (booking.lifecycle_status === 'confirmed') {
    const refundCents = getRefundableCents(booking);
    const cancellation = { transition: 'cancel_with_slot', refundCents, message };
    await cancelConfirmedBooking(context, connection, booking, cancellation);
  } else {
    // An earlier cancellation ended this booking.
    await resendFailedRefunds(context, connection, booking);
  }
}

/**
 * Cancels the slots that `listSlots(connection)` returns under the guide's lock, and returns the ids
 * of the bookings to settle.
 */
export function commitSlotCancellations(context, user, message, listSlots) {
  return withGuideLock(context.database, user.id, async (connection) => {
    const slots = await listSlots(connection);
    for (const slot of slots) {
      await closeSlot(connection, slot.id, { status: 'cancelled' });
    }
    // A capture in progress is refunded when it completes, because its slot is then cancelled.
    const bookings = slots.flatMap((slot) => slot.bookings).filter((row) => !isCapturing(row));
    for (const booking of bookings) {
      await endBooking(context, connection, booking, message);
    }
    return bookings.map((booking) => booking.id);
  });
}

async function cancelSlots(context, user, message, listSlots) {
  await settleBookings(context, await commitSlotCancellations(context, user, message, listSlots));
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

/** Groups the slots that start on `date`. Those under way are cancellable only on request. */
async function groupDaySlots(connection, user, { date, includeUnderWay, now }) {
  const daySlots = await listOwnSlots(connection, user, { from: date, to: date, now });
  const slots = daySlots.filter((slot) => slot.local_date === date);
  const underWay = slots.filter((slot) => isUnderWay(slot, now));
  const stillToStart = slots.filter((slot) => isStillToStart(slot, now));
  return {
    underWay,
    cancellable: includeUnderWay ? [...underWay, ...stillToStart] : stillToStart,
    cancelled: slots.filter((slot) => slot.status === 'cancelled'),
  };
}

export async function getDayCancellation({ database, clock }, user, date, input = {}) {
  assertGuide(user);
  const day = { date, includeUnderWay: input.include_under_way, now: clock.now() };
  const { underWay, cancellable, cancelled } = await groupDaySlots(database, user, day);
  return {
    ...serializeCancellation(cancellable.length > 0 ? cancellable : cancelled),
    under_way_slot_count: underWay.length,
    under_way_people_count: sumPartySizes(underWay.flatMap((slot) => slot.bookings)),
  };
}

export async function cancelDay(context, user, date, input = {}) {
  assertGuide(user);
  await cancelSlots(context, user, input.message, async (connection) => {
    await insertCancelledDay(connection, user.id, date);
    const day = { date, includeUnderWay: input.include_under_way, now: context.clock.now() };
    const { cancellable, cancelled } = await groupDaySlots(connection, user, day);
    return [...cancellable, ...cancelled];
  });
  return getDayCancellation(context, user, date);
}
