// The warnings of an import's preview. A `departure` is a row of listImportDepartures.

import { getConflictReason } from '../schedule/slots.js';
import { getStartKey } from './importPlan.js';

/** Maps each of `departures`, which are in order of start, to another that it overlaps, if any. */
function findOverlaps(departures) {
  const overlaps = new Map();
  let longest;
  departures.forEach((departure, index) => {
    const next = departures[index + 1];
    if (longest?.busy_until > departure.starts_at) overlaps.set(departure, longest);
    else if (next?.starts_at < departure.busy_until) overlaps.set(departure, next);
    if (!longest || departure.busy_until > longest.busy_until) longest = departure;
  });
  return overlaps;
}

/**
 * Gives each row its `conflict`: what would need `ignore_conflicts` in an outside booking, with the
 * other ready rows counted as booked.
 */
export function addRowConflicts(rows, departures) {
  const overlaps = findOverlaps(departures);
  const departuresByStart = new Map(departures.map((entry) => [getStartKey(entry), entry]));
  const importedDepartures = new Set();

  function findConflict(row) {
    const departure = row.status === 'ready' && departuresByStart.get(getStartKey(row));
    if (!departure) return null;
    const other = overlaps.get(departure);
    const isOccupied = departure.is_occupied || importedDepartures.has(departure);
    importedDepartures.add(departure);
    const slot = { ...departure, is_overlapped: Boolean(other), is_occupied: isOccupied };
    const reason = getConflictReason(slot, departure.pricing_unit);
    if (reason !== 'overlap') return reason && { reason };
    const { package_title, local_date, local_time } = other;
    return { reason, package_title, local_date, local_time };
  }

  return rows.map((row) => ({ ...row, conflict: findConflict(row) }));
}
