// The warnings of an import's preview. A `slot` is a row of listImportSlots.

import { getConflictReason } from '../schedule/slots.js';
import { getStartKey } from './importPlan.js';

/** Maps each of `slots`, which are in order of start, to another that it overlaps, if any. */
function findOverlaps(slots) {
  const overlaps = new Map();
  let longest;
  slots.forEach((slot, index) => {
    const next = slots[index + 1];
    if (longest?.busy_until > slot.starts_at) overlaps.set(slot, longest);
    else if (next?.starts_at < slot.busy_until) overlaps.set(slot, next);
    if (!longest || slot.busy_until > longest.busy_until) longest = slot;
  });
  return overlaps;
}

/**
 * Gives each row its `conflict`: what would need `ignore_conflicts` in an outside booking, with the
 * other ready rows counted as booked.
 */
export function addRowConflicts(rows, slots) {
  const overlaps = findOverlaps(slots);
  const slotsByStart = new Map(slots.map((slot) => [getStartKey(slot), slot]));
  const importedSlots = new Set();

  function findConflict(row) {
    const slot = row.status === 'ready' && slotsByStart.get(getStartKey(row));
    if (!slot) return null;
    const other = overlaps.get(slot);
    const isOccupied = slot.is_occupied || importedSlots.has(slot);
    importedSlots.add(slot);
    const bookedSlot = { ...slot, is_overlapped: Boolean(other), is_occupied: isOccupied };
    const reason = getConflictReason(bookedSlot, slot.pricing_unit);
    if (reason !== 'overlap') return reason && { reason };
    const { package_title, local_date, local_time } = other;
    return { reason, package_title, local_date, local_time };
  }

  // A key that follows a leading spread gives each object its own hidden class, of a few kB.
  return rows.map((row) => ({ conflict: findConflict(row), ...row }));
}
