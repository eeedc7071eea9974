import { addMilliseconds, HOUR_MS } from '../time.js';

/** A client who cancels by this time gets a full refund. A guide's move extends it to the start. */
export function getFreeCancellationDeadline(booking) {
  const cutoffHours = booking.rescheduled_at ? 0 : booking.cancellation_cutoff_hours;
  return addMilliseconds(booking.starts_at, -cutoffHours * HOUR_MS);
}

export function isPastFreePeriod(booking, now) {
  return now > getFreeCancellationDeadline(booking);
}
