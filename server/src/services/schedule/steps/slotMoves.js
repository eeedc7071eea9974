import { ApiError } from '../../../domain/errors.js';
import { assertFutureStart, createSlotExistsError } from '../../../domain/schedule/guideSlots.js';
import { getLocalDateTime } from '../../../domain/time.js';
import { closeSlot } from '../../../queries/schedule/closures.js';
import {
  findDuplicateSlot,
  findOverlappingSlot,
  limitRequestDeadlines,
  moveSlotRow,
  updateSlotRow,
} from '../../../queries/schedule/guideSlots.js';
import { refreshSlotConflicts } from '../../../queries/schedule/slotAvailability.js';
import { findOverlappingTimeBlock } from '../../../queries/schedule/timeBlocks.js';
import { rescheduleToSlot } from '../../bookings/steps/bookingMoves.js';

function createBlockedError(blockReason) {
  const message = 'the guide has blocked that time; set ignore_conflicts to proceed';
  return new ApiError('slot_conflict', message, { reason: 'blocked', block_reason: blockReason });
}

export async function assertNotInTimeBlock(transaction, slot) {
  const timeBlock = await findOverlappingTimeBlock(transaction, slot.guide_id, slot);
  if (timeBlock) throw createBlockedError(timeBlock.reason);
}

async function assertNoOverlap(transaction, slot) {
  const otherSlot = await findOverlappingSlot(transaction, slot.id);
  if (!otherSlot) return;

  const { local_date, local_time } = getLocalDateTime(otherSlot.starts_at, otherSlot.time_zone);
  const message = `slot ${otherSlot.id} is occupied at that time; set ignore_conflicts to proceed`;
  const details = { reason: 'overlap', package_title: otherSlot.package_title };
  throw new ApiError('slot_conflict', message, { ...details, local_date, local_time });
}

/**
 * An occupied slot replaces the empty slot of its package at the new start, and keeps what the
 * guide closed there: a block, or a lower capacity.
 */
async function replaceDuplicateSlot(transaction, slot, { ignoreConflicts }) {
  const duplicate = await findDuplicateSlot(transaction, slot);
  if (!duplicate) return;
  if (duplicate.is_occupied || !slot.is_occupied) throw createSlotExistsError(slot);

  if (duplicate.status === 'blocked') {
    if (!ignoreConflicts) throw createBlockedError(duplicate.block_reason);
    const closure = { status: 'blocked', blockReason: duplicate.block_reason };
    await closeSlot(transaction, slot.id, closure);
  }
  if (duplicate.has_own_capacity && duplicate.capacity < slot.capacity) {
    const bookedSeatCount = slot.capacity - slot.seats_left;
    const capacity = Math.max(duplicate.capacity, bookedSeatCount + slot.seats_held);
    const seats = { capacity, seats_left: capacity - bookedSeatCount, has_own_capacity: true };
    await updateSlotRow(transaction, slot.id, seats);
  }
  await updateSlotRow(transaction, duplicate.id, { status: 'retired' });
}

/**
 * Moves a slot with its `bookings` and `capturingCheckouts` to a local start, and tells the clients.
 * @param {{ localDate: string, localTime: string, timeZone: string, ignoreConflicts?: boolean,
 *   message?: string }} move
 */
export async function moveSlot(context, transaction, slot, move) {
  if (slot.capturingCheckouts.length > 0) {
    const message = `slot ${slot.id} cannot move while a payment is being captured`;
    throw new ApiError('slot_payment_in_progress', message);
  }

  const movedSlot = await moveSlotRow(transaction, slot.id, move);
  assertFutureStart(movedSlot, context.clock.now());
  // A blocked slot must not close the slots that are already scheduled around its new start.
  if (movedSlot.status === 'blocked') await closeSlot(transaction, slot.id, { status: 'blocked' });
  await replaceDuplicateSlot(transaction, movedSlot, move);
  if (!move.ignoreConflicts) {
    await assertNoOverlap(transaction, movedSlot);
    await assertNotInTimeBlock(transaction, movedSlot);
  }

  await refreshSlotConflicts(transaction, slot.guide_id, slot);
  await refreshSlotConflicts(transaction, slot.guide_id, movedSlot);
  await limitRequestDeadlines(transaction, movedSlot);
  for (const booking of slot.bookings) {
    await rescheduleToSlot(context, transaction, booking, movedSlot, move.message);
  }
}
