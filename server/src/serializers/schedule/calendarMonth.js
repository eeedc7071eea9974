import { sumByCurrency } from '../../domain/payments/currencyTotals.js';
import { coversDate, coversWholeDate, listDates } from '../../domain/schedule/periods.js';

const sumColumn = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

/** Merges the rows of listBookedSlotTotals, which has one for each slot and currency. */
function serializeSlots(totals) {
  const rowsBySlotId = new Map();
  for (const row of totals) {
    rowsBySlotId.set(row.slot_id, [...(rowsBySlotId.get(row.slot_id) ?? []), row]);
  }
  return [...rowsBySlotId.values()].map((rows) => {
    const [slot] = rows;
    return {
      slot_id: slot.slot_id,
      package_title: slot.package_title,
      local_date: slot.local_date,
      local_time: slot.local_time,
      client_name: sumColumn(rows, 'booking_count') === 1 ? slot.client_name : null,
      seats_taken: sumColumn(rows, 'seats_taken'),
      capacity: slot.capacity,
      is_settled: rows.every((row) => row.due_cents === 0 && !row.has_request),
    };
  });
}

function getClosure(date, { timeBlocks, cancelledDates }) {
  if (cancelledDates.includes(date)) return 'cancelled';
  if (timeBlocks.some((timeBlock) => coversWholeDate(timeBlock, date))) return 'blocked';
  return timeBlocks.some((timeBlock) => coversDate(timeBlock, date)) ? 'partly_blocked' : null;
}

/** The `CalendarMonth` schema. `closures` has serialized `timeBlocks`, and `cancelledDates`. */
export function serializeCalendarMonth(range, totals, closures) {
  const startingTotals = totals.filter((row) => row.local_date >= range.from);
  return {
    trip_count: new Set(startingTotals.map((row) => row.slot_id)).size,
    guest_count: sumColumn(startingTotals, 'guest_count'),
    booked_totals: sumByCurrency(startingTotals, (row) => row.booked_cents),
    due_totals: sumByCurrency(startingTotals, (row) => row.due_cents),
    days: listDates(range).map((date) => ({
      date,
      closure: getClosure(date, closures),
      trips: serializeSlots(
        totals.filter((row) => row.local_date <= date && date <= row.last_date),
      ),
    })),
  };
}
