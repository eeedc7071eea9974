import { isBooked } from '../../domain/bookings/bookingActions.js';
import { getExpectedCents } from '../../domain/payments/balances.js';
import { sumByCurrency } from '../../domain/payments/currencyTotals.js';
import { coversDate, listDates } from '../../domain/schedule/periods.js';
import { sumPartySizes } from '../../domain/schedule/slotBookings.js';
import { isStillToStart, isUnderWay } from '../../domain/schedule/slotCancellations.js';
import { getLocalDateTime } from '../../domain/time.js';
import { serializeSlotTime } from './slots.js';

/** The `TimeBlock` schema, in the guide's current time zone. */
export function serializeTimeBlock(timeBlock, timeZone) {
  const end = getLocalDateTime(timeBlock.ends_at, timeZone);
  return {
    id: timeBlock.id,
    reason: timeBlock.reason,
    ...serializeSlotTime({
      ...timeBlock,
      ...getLocalDateTime(timeBlock.starts_at, timeZone),
      local_end_date: end.local_date,
      local_end_time: end.local_time,
      time_zone: timeZone,
    }),
  };
}

function listBookedParties(slots) {
  return slots.flatMap((slot) => slot.bookings).filter(isBooked);
}

function serializeDay(date, slots, { timeBlocks, cancelledDates, now }) {
  const daySlots = slots.filter((slot) => coversDate(slot, date));
  const startingSlots = daySlots.filter((slot) => slot.local_date === date);
  return {
    date,
    slot_ids: daySlots.map((slot) => slot.id),
    time_block_ids: timeBlocks.filter((block) => coversDate(block, date)).map(({ id }) => id),
    guest_count: sumPartySizes(listBookedParties(daySlots)),
    booked_totals: sumByCurrency(listBookedParties(startingSlots), getExpectedCents),
    is_cancellable: startingSlots.some(
      (slot) => isStillToStart(slot, now) || isUnderWay(slot, now),
    ),
    is_cancelled: cancelledDates.includes(date),
  };
}

/**
 * The `Calendar` schema, with each of `slots` as `serializeSlot(slot, now)` returns it. The slots
 * have their `bookings`, and the schedule's `timeBlocks` are serialized.
 */
export function serializeCalendar(schedule, slots, serializeSlot) {
  const { range, timeZone, timeBlocks, now } = schedule;
  return {
    time_zone: timeZone,
    today: getLocalDateTime(now, timeZone).local_date,
    days: listDates(range).map((date) => serializeDay(date, slots, schedule)),
    slots: slots.map((slot) => serializeSlot(slot, now)),
    time_blocks: timeBlocks,
  };
}
