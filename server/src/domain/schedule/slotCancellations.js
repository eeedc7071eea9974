/** Cancelling a day skips a slot that has started, or that starts on another date. */
export function isCancellableWithDay(slot, date, now) {
  return slot.local_date === date && slot.status !== 'cancelled' && slot.starts_at > now;
}
