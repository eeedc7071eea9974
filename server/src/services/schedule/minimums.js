import { withGuideLock } from '../../database/locks.js';
import { withTransaction } from '../../database/transactions.js';
import { ApiError } from '../../domain/errors.js';
import { assertSlotNotEnded } from '../../domain/schedule/guideSlots.js';
import { getSlotNotificationData } from '../../domain/schedule/slotNotifications.js';
import { updateSlotRow } from '../../queries/schedule/guideSlots.js';
import { claimSlotsBelowMinimum } from '../../queries/schedule/minimums.js';
import { queueNotification } from '../notifications/notifications.js';
import { getGuideSlot, getOwnSlot } from './guideSlots.js';

const DECISION_LEAD_TIME_HOURS = 24;

/** Asks guides to run or cancel their slots that are short of guests. Nothing cancels by itself. */
export function queueMinimumDecisions(context) {
  return withTransaction(context.database, async (transaction) => {
    const scan = { now: context.clock.now(), leadTimeHours: DECISION_LEAD_TIME_HOURS };
    for (const slot of await claimSlotsBelowMinimum(transaction, scan)) {
      await queueNotification(context, transaction, {
        type: 'minimum_unmet',
        recipient: 'guide',
        guideId: slot.guide_id,
        data: {
          ...getSlotNotificationData(slot),
          guest_count: slot.capacity - slot.seats_left,
          min_guest_count: slot.min_guest_count,
        },
      });
    }
  });
}

/** Commits the guide to running a slot below its minimum, and tells its clients once. */
export async function runSlot(context, user, slotId) {
  await withGuideLock(context.database, user.id, async (transaction) => {
    const now = context.clock.now();
    const slot = await getOwnSlot(transaction, user, slotId, now);
    if (slot.status === 'cancelled') {
      throw new ApiError('slot_cancelled', `slot ${slot.id} is cancelled`);
    }
    assertSlotNotEnded(slot, now);
    await updateSlotRow(transaction, slot.id, { is_minimum_waived: true });
    if (slot.needed_guest_count === 0) return;

    for (const booking of slot.bookings.filter((row) => row.lifecycle_status === 'confirmed')) {
      const event = { type: 'slot_will_run', recipient: 'client', bookingId: booking.id };
      await queueNotification(context, transaction, event);
    }
  });
  return getGuideSlot(context, user, slotId);
}
