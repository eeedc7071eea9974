import { queryRows } from '../../database/rows.js';

/**
 * Marks and returns the booked slots that are short of their minimum, and whose free cancellation
 * ends within `leadTimeHours`. A moved slot is returned again.
 */
export function claimSlotsBelowMinimum(connection, { now, leadTimeHours }) {
  return queryRows(
    connection,
    `UPDATE slots SET minimum_asked_starts_at = slots.starts_at
     FROM packages JOIN slot_availability($1) due ON due.package_id = packages.id
     WHERE slots.id = due.id AND packages.min_guest_count > 1
       AND due.starts_at > $1
       AND due.starts_at <= $1::timestamptz + make_interval(hours => cancellation_cutoff_hours + $2)
       AND due.status IN ('open', 'blocked') AND due.seats_left < due.capacity
       AND due.needed_guest_count > 0
       AND slots.minimum_asked_starts_at IS DISTINCT FROM slots.starts_at
     RETURNING due.*, packages.title AS package_title`,
    [now, leadTimeHours],
  );
}
