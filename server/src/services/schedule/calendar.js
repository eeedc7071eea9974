import { assertGuide } from '../../domain/accounts/users.js';
import { assertCalendarSlotCount, MAX_CALENDAR_SLOT_COUNT } from '../../domain/schedule/limits.js';
import { getMonthRange } from '../../domain/schedule/periods.js';
import { assertDateRange, getLocalDateTime } from '../../domain/time.js';
import { getGuideTimeZone } from '../../queries/catalog/guideProfiles.js';
import { listBookedSlotTotals } from '../../queries/schedule/calendarMonth.js';
import { listCancelledDates } from '../../queries/schedule/closures.js';
import { listGuideSlots, listOccupiedDates } from '../../queries/schedule/guideSlots.js';
import { listTimeBlocks } from '../../queries/schedule/timeBlocks.js';
import { serializeDays, serializeTimeBlock } from '../../serializers/schedule/calendar.js';
import { serializeCalendarMonth } from '../../serializers/schedule/calendarMonth.js';
import { serializeAgendaSlot, serializeGuideSlot } from '../../serializers/schedule/guideSlots.js';
import { addBookingSummaries, addSlotParties } from './guideSlots.js';

/** Returns the guide's `timeZone`, and the serialized `timeBlocks` and `cancelledDates` of a range. */
async function listClosures(database, guideId, { from, to }) {
  const timeZone = await getGuideTimeZone(database, guideId);
  const [timeBlocks, cancelledDates] = await Promise.all([
    listTimeBlocks(database, guideId, { from, to, timeZone }),
    listCancelledDates(database, guideId, { from, to }),
  ]);
  return {
    timeZone,
    timeBlocks: timeBlocks.map((row) => serializeTimeBlock(row, timeZone)),
    cancelledDates,
  };
}

async function readCalendar(
  { database, clock },
  user,
  { from, to },
  { addParties, serializeSlot },
) {
  assertGuide(user);
  assertDateRange(from, to);
  const now = clock.now();
  const [slotRows, { timeZone, timeBlocks, cancelledDates }] = await Promise.all([
    listGuideSlots(database, user.id, { from, to, now, limit: MAX_CALENDAR_SLOT_COUNT + 1 }),
    listClosures(database, user.id, { from, to }),
  ]);
  assertCalendarSlotCount(slotRows.length);
  const slots = await addParties(database, slotRows);

  return {
    time_zone: timeZone,
    today: getLocalDateTime(now, timeZone).local_date,
    days: serializeDays({ from, to }, { slots, timeBlocks, cancelledDates, now }),
    slots: slots.map((slot) => serializeSlot(slot, now)),
    time_blocks: timeBlocks,
  };
}

export function getCalendar(context, user, range) {
  return readCalendar(context, user, range, {
    addParties: addSlotParties,
    serializeSlot: (slot, now) => serializeGuideSlot(context.config, slot, now),
  });
}

/** The calendar with only what its day view shows of each slot and booking. */
export function getAgenda(context, user, range) {
  return readCalendar(context, user, range, {
    addParties: addBookingSummaries,
    serializeSlot: serializeAgendaSlot,
  });
}

export async function getCalendarMonth({ database }, user, { month }) {
  assertGuide(user);
  const range = getMonthRange(month);
  const [totals, closures] = await Promise.all([
    listBookedSlotTotals(database, user.id, range),
    listClosures(database, user.id, range),
  ]);
  return serializeCalendarMonth(range, totals, closures);
}

export async function listBookedDates({ database }, user, { from, to }) {
  assertGuide(user);
  assertDateRange(from, to);
  return { items: await listOccupiedDates(database, user.id, { from, to }) };
}
