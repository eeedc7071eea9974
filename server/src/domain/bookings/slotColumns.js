/** The columns that a booking copies from its slot. */
export function getSlotColumns(slot) {
  return { slot_id: slot.id, starts_at: slot.starts_at, ends_at: slot.ends_at };
}

/** The columns that change when `role` moves a booking to `slot`. */
export function getMoveColumns(slot, now, role = 'guide') {
  // rescheduled_at extends free cancellation to the start, which only a guide's move does.
  const rescheduledAt = role === 'guide' ? now : null;
  return { ...getSlotColumns(slot), rescheduled_at: rescheduledAt, attendance: null };
}
