import { getLocalDateTime } from '../../domain/time.js';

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
    status: slot.status,
    capacity: slot.capacity,
    seats_left: slot.seats_left,
    seats_held: slot.seats_held,
    seats_available: slot.seats_available,
    unavailable_reason: slot.unavailable_reason,
    minimum:
      slot.min_guest_count > 1
        ? { guest_count: slot.min_guest_count, needed_count: slot.needed_guest_count }
        : null,
    ...serializeSlotTime(slot),
  };
}

/** The `SlotChoice` schema, from a row of listSlotChoices. */
export function serializeSlotChoice(slot, seatCount, conflict) {
  return {
    id: slot.id,
    local_date: slot.local_date,
    local_time: slot.local_time,
    unavailable_reason: slot.unavailable_reason,
    seats_available: seatCount,
    conflict,
  };
}
