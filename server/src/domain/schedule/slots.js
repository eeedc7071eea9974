import { createConflictError } from '../errors.js';
import { getLocalDateTime } from '../time.js';

/** The `SlotTime` schema, from a row that has the time columns of slot_availability. */
export function serializeSlotTime(row) {
  return {
    starts_at: row.starts_at,
    ends_at: row.ends_at,
    local_date: row.local_date,
    local_time: row.local_time,
    local_end_date: row.local_end_date,
    local_end_time: row.local_end_time,
    time_zone: row.time_zone,
    time_zone_abbreviation: getLocalDateTime(row.starts_at, row.time_zone).time_zone_abbreviation,
  };
}

/** The `Slot` schema, from a row of slot_availability. */
export function serializeSlot(slot) {
  return {
    id: slot.id,
    package_id: slot.package_id,
    ...serializeSlotTime(slot),
    status: slot.status,
    capacity: slot.capacity,
    seats_left: slot.seats_left,
    seats_held: slot.seats_held,
    seats_available: slot.seats_available,
    unavailable_reason: slot.unavailable_reason,
  };
}

function getConflictReason(slot, pricingUnit) {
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
    throw createConflictError('slot_cancelled', `slot ${slot.id} is cancelled`);
  }
  const freeSeatCount = slot.seats_left - slot.seats_held;
  if (partySize > freeSeatCount) {
    const message = `party_size ${partySize} exceeds the ${freeSeatCount} free seats`;
    throw createConflictError('slot_full', message, { seats_available: freeSeatCount });
  }
  const reason = getConflictReason(slot, pricingUnit);
  if (reason && !ignoreConflicts) {
    const message = `slot ${slot.id} has a conflict (${reason}); ignore_conflicts overrides it`;
    throw createConflictError('slot_conflict', message, { reason });
  }
}
