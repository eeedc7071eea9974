export function isStillToStart(slot, now) {
  return slot.status !== 'cancelled' && slot.starts_at > now;
}

/** A slot with `bookings` that has started and not ended. */
export function isUnderWay(slot, now) {
  const isRunning = slot.starts_at <= now && now < slot.ends_at;
  return slot.status !== 'cancelled' && isRunning && slot.bookings.length > 0;
}
