import { assertGuide } from '../../domain/accounts/users.js';
import { assertCalendarSlotCount, MAX_CALENDAR_SLOT_COUNT } from '../../domain/schedule/limits.js';
import { getMonthRange } from '../../domain/schedule/periods.js';
import { assertDateRange } from '../../domain/time.js';
import { getGuideTimeZone } from '../../queries/catalog/guideProfiles.js';
import { listBookedSlotTotals } from '../../queries/schedule/calendarMonth.js';
import { listCancelledDates } from '../../queries/schedule/closures.js';
import { listGuideSlots, listOccupiedDates } from '../../queries/schedule/guideSlots.js';
import { listTimeBlocks } from '../../queries/schedule/timeBlocks.js';
import { serializeCalendar, serializeTimeBlock } from '../../serializers/schedule/calendar.js';
import { serializeCalendarMonth } from '../../serializers/schedule/calendarMonth.js';
import { serializeAgendaSlot, serializeGuideSlot } from '../../serializers/schedule/guideSlots.js';
import { addBookingSummaries, readGuestLists } from './guideSlots.js';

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

/** Returns the range's `slotRows`, its closures and the time `now`, for serializeCalendar. */
async function readSchedule({ database, clock }, user, { from, to }) {
  assertGuide(user);
  assertDateRange(from, to);
  const now = clock.now();
  const [slotRows, closures] = await Promise.all([
    listGuideSlots(database, user.id, { from, to, now, limit: MAX_CALENDAR_SLOT_COUNT + 1 }),
    listClosures(database, user.id, { from, to }),
  ]);
  assertCalendarSlotCount(slotRows.length);
  return { range: { from, to }, slotRows, now, ...closures };
}

export async function getCalendar(context, user, range) {
  const schedule = await readSchedule(context, user, range);
  const { slots, packages } = await readGuestLists(context, schedule.slotRows);
  return serializeCalendar(schedule, slots, (slot, now) =>
    serializeGuideSlot(context.config, slot, packages, now),
  );
}

/** The calendar with only what its day view shows of each slot and booking. */
export async function getAgenda(context, user, range) {
  const schedule = await readSchedule(context, user, range);
  const slots = await addBookingSummaries(context.database, schedule.slotRows);
  return serializeCalendar(schedule, slots, serializeAgendaSlot);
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
