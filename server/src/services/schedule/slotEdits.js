import { withGuideLock } from '../../database/locks.js';
import { ApiError, createFieldError } from '../../domain/errors.js';
import {
  assertFutureStart,
  assertSlotNotEnded,
  createSlotExistsError,
} from '../../domain/schedule/guideSlots.js';
import { closeSlot } from '../../queries/schedule/closures.js';
import { findDuplicateSlot, updateSlotRow } from '../../queries/schedule/guideSlots.js';
import { insertOneOffSlot } from '../../queries/schedule/oneOffSlots.js';
import { keepSlotIfStale } from '../../queries/schedule/slotGeneration.js';
import { getOwnPackage } from '../catalog/packages.js';
import { getGuideSlot, getOwnSlot } from './guideSlots.js';
import { withSlotLimit } from './steps/slotGeneration.js';
import { assertNotInTimeBlock, moveSlot } from './steps/slotMoves.js';
import { syncPackageSlots } from './steps/slotSync.js';

export async function createSlot(context, user, packageId, input) {
  const slotId = await withGuideLock(context.database, user.id, async (connection) => {
    const now = context.clock.now();
    await getOwnPackage(connection, user, packageId);
    const slot = await withSlotLimit(connection, user.id, now, () =>
      insertOneOffSlot(connection, packageId, {
        localDate: input.local_date,
        localTime: input.local_time,
        capacity: input.capacity,
      }),
    );
    assertFutureStart(slot, now);
    if (await findDuplicateSlot(connection, slot)) throw createSlotExistsError(slot);
    if (!input.ignore_conflicts) await assertNotInTimeBlock(connection, slot);
    return slot.id;
  });
  return getGuideSlot(context, user, slotId);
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
    has_own_capacity: true,
    is_edited: true,
  });
}

/** Blocking does not set is_edited, so a slot that is unblocked again still follows its rule. */
async function setStatus(connection, slot, input, now) {
  const { status = slot.status, block_reason: blockReason } = input;
  if (status === 'blocked') {
    await closeSlot(connection, slot.id, { status, blockReason });
  } else if (slot.status === 'blocked') {
    await updateSlotRow(connection, slot.id, { status, block_reason: '', exempt_local_starts: [] });
    await keepSlotIfStale(connection, slot, now);
  }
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
    await setStatus(connection, slot, input, now);
    const { local_date: localDate = slot.local_date, local_time: localTime = slot.local_time } =
      input;
    if (localDate !== slot.local_date || localTime !== slot.local_time) {
      await moveSlot(context, connection, slot, {
        localDate,
        localTime,
        timeZone: guideProfile.time_zone,
        ignoreConflicts: input.ignore_conflicts,
        message: input.message,
      });
    }
    await syncPackageSlots(connection, user.id, [slot.package_id], now);
  });
  return getGuideSlot(context, user, slotId);
}
