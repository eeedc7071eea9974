import { createConflictError } from '../domain/errors.js';
import { getLocalDateTime } from '../domain/time.js';
import { findOverlappingSlot } from '../queries/oneOffSlots.js';

/** Warns with a 409 that another occupied slot overlaps `slot`, unless the guide has accepted it. */
export async function assertNoOverlap(connection, slot, allowOverlap) {
  if (allowOverlap) return;
  const otherSlot = await findOverlappingSlot(connection, slot);
  if (!otherSlot) return;

  const { local_date, local_time } = getLocalDateTime(otherSlot.starts_at, otherSlot.time_zone);
  const message = `slot ${otherSlot.id} is occupied at that time; set allow_overlap to proceed`;
  throw createConflictError('slot_overlap', message, {
    package_title: otherSlot.package_title,
    local_date,
    local_time,
  });
}
