import { withGuideLock } from '../../database/locks.js';
import { ApiError, createFieldError } from '../../domain/errors.js';
import { assertSlotNotEnded } from '../../domain/schedule/guideSlots.js';
import { getLocalDateTime } from '../../domain/time.js';
import {
  findOverlappingSlot,
  hasDuplicateSlot,
  limitRequestDeadlines,
  moveSlotRow,
  updateSlotRow,
} from '../../queries/schedule/guideSlots.js';
import { insertOneOffSlot } from '../../queries/schedule/oneOffSlots.js';
import { refreshSlotConflicts } from '../../queries/schedule/slotAvailability.js';
import { rescheduleToSlot } from '../bookings/steps/bookingMoves.js';
import { getOwnPackage } from '../catalog/packages.js';
import { getGuideSlot, getOwnSlot } from './guideSlots.js';

/** Checks a slot that was just inserted or moved. An error rolls that change back. */
async function assertValidStart(connection, slot, now) {
  if (slot.starts_at <= now) {
    const message = `the start ${slot.starts_at.toISOString()} is not in the future`;
    throw createFieldError('local_time', 'start_in_past', message);
  }
  if (await hasDuplicateSlot(connection, slot)) {
    const message = `package ${slot.package_id} has a slot at ${slot.starts_at.toISOString()}`;
    throw new ApiError('slot_exists', message);
  }
}

async function assertNoOverlap(connection, slot) {
  const otherSlot = await findOverlappingSlot(connection, slot);
  if (!otherSlot) return;

  const { local_date, local_time } = getLocalDateTime(otherSlot.starts_at, otherSlot.time_zone);
  const message = `slot ${otherSlot.id} is occupied at that time; set ignore_conflicts to proceed`;
  const details = { reason: 'overlap', package_title: otherSlot.package_title };
  throw new ApiError('slot_conflict', message, { ...details, local_date, local_time });
}

export async function createSlot(context, user, packageId, input) {
  const slot = await withGuideLock(context.database, user.id, async (connection) => {
    await getOwnPackage(connection, user, packageId);
    const insertedSlot = await insertOneOffSlot(connection, packageId, {
      localDate: input.local_date,
      localTime: input.local_time,
      capacity: input.capacity,
    });
    await assertValidStart(connection, insertedSlot, context.clock.now());
    return insertedSlot;
  });
  return getGuideSlot(context, user, slot.id);
}

async function moveSlot(context, connection, slot, { input, timeZone }) {
  const { local_date: localDate = slot.local_date, local_time: localTime = slot.local_time } =
    input;
  if (localDate === slot.local_date && localTime === slot.local_time) return;
  if (slot.capturingCheckouts.length > 0) {
    const message = `slot ${slot.id} cannot move while a payment is being captured`;
    throw new ApiError('slot_payment_in_progress', message);
  }

  const movedSlot = await moveSlotRow(connection, slot.id, { localDate, localTime, timeZone });
  await assertValidStart(connection, movedSlot, context.clock.now());
  if (!input.ignore_conflicts) await assertNoOverlap(connection, movedSlot);

  await refreshSlotConflicts(connection, slot.guide_id, slot);
  await refreshSlotConflicts(connection, slot.guide_id, movedSlot);
  await limitRequestDeadlines(connection, movedSlot);
  for (const booking of slot.bookings) {
    await rescheduleToSlot(context, connection, booking, movedSlot, input.message);
  }
}

async function setCapacity(connection, slot, capacity = slot.capacity) {
  if (capacity === slot.capacity) return;
  const bookedSeatCount = slot.capacity - slot.seats_left;
  const takenSeatCount = bookedSeatCount + slot.seats_held;
  if (capacity < takenSeatCount) {
    const message = `capacity ${capacity} is below the ${takenSeatCount} booked and held seats`;
    throw createFieldError('capacity', 'capacity_below_booked', message, takenSeatCount);
  }
  await updateSlotRow(connection, slot.id, {
    capacity,
    seats_left: capacity - bookedSeatCount,
    is_edited: true,
  });
}

/** Blocking does not set is_edited, so a slot that is unblocked again still follows its rule. */
function setStatus(connection, slot, { status = slot.status, block_reason: blockReason }) {
  return updateSlotRow(connection, slot.id, {
    status,
    block_reason: status === 'blocked' ? blockReason : '',
  });
}

export async function updateSlot(context, user, slotId, input) {
  await withGuideLock(context.database, user.id, async (connection, guideProfile) => {
    const now = context.clock.now();
    const slot = await getOwnSlot(connection, user, slotId, now);
    if (slot.status === 'cancelled') {
      throw new ApiError('slot_cancelled', `slot ${slot.id} is cancelled`);
    }
    assertSlotNotEnded(slot, now);

    await setCapacity(connection, slot, input.capacity);
    await setStatus(connection, slot, input);
    await moveSlot(context, connection, slot, { input, timeZone: guideProfile.time_zone });
  });
  return getGuideSlot(context, user, slotId);
}
