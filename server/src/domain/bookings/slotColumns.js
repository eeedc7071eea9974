/** The columns that a booking copies from its slot. */
export function getSlotColumns(slot) {
  return { slot_id: slot.id, starts_at: slot.starts_at, ends_at: slot.ends_at };
}

/** The columns that change when the guide moves a booking to `slot`. */
export function getMoveColumns(slot, now) {
  return { ...getSlotColumns(slot), rescheduled_at: now, attendance: null };
}
