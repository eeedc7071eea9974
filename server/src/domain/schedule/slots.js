import { ApiError } from '../errors.js';

export function countFreeSeats(slot) {
  return Math.max(slot.seats_left - slot.seats_held, 0);
}

export function getConflictReason(slot, pricingUnit) {
  if (slot.status === 'blocked' || slot.is_time_blocked) return 'blocked';
  if (slot.is_overlapped) return 'overlap';
  if (slot.is_private || (pricingUnit === 'group' && slot.is_occupied)) return 'private';
  return null;
}

/**
 * Checks a guide's own entry into a slot. Capacity is final; a block, an overlap or a private slot
 * is a warning that `ignoreConflicts` overrides.
 */
export function assertGuideMayUseSlot(slot, { partySize, pricingUnit, ignoreConflicts }) {
  if (slot.unavailable_reason === 'cancelled') {
    throw new ApiError('slot_cancelled', `slot ${slot.id} is cancelled`);
  }
  const freeSeatCount = countFreeSeats(slot);
  if (partySize > freeSeatCount) {
    const message = `party_size ${partySize} exceeds the ${freeSeatCount} free seats`;
    throw new ApiError('slot_full', message, { seats_available: freeSeatCount });
  }
  const reason = getConflictReason(slot, pricingUnit);
  if (reason && !ignoreConflicts) {
    const message = `slot ${slot.id} has a conflict (${reason}); ignore_conflicts overrides it`;
    throw new ApiError('slot_conflict', message, { reason });
  }
}
