import { assertGuide } from '../../domain/accounts/users.js';
import { assertCalendarSlotCount, MAX_CALENDAR_SLOT_COUNT } from '../../domain/schedule/limits.js';
import { assertDateRange, getLocalDateTime } from '../../domain/time.js';
import { getGuideTimeZone } from '../../queries/catalog/guideProfiles.js';
import { listCancelledDates } from '../../queries/schedule/closures.js';
import { listGuideSlots, listOccupiedDates } from '../../queries/schedule/guideSlots.js';
import { listTimeBlocks } from '../../queries/schedule/timeBlocks.js';
import { serializeDays, serializeTimeBlock } from '../../serializers/schedule/calendar.js';
import { serializeGuideSlot } from '../../serializers/schedule/guideSlots.js';
import { addSlotParties } from './guideSlots.js';

export async function getCalendar({ config, database, clock }, user, { from, to }) {
  assertGuide(user);
  assertDateRange(from, to);
  const now = clock.now();
  const timeZone = await getGuideTimeZone(database, user.id);
  const limit = MAX_CALENDAR_SLOT_COUNT + 1;
  const slotRows = await listGuideSlots(database, user.id, { from, to, now, limit });
  assertCalendarSlotCount(slotRows.length);
  const slots = await addSlotParties(database, slotRows);
  const cancelledDates = await listCancelledDates(database, user.id, { from, to });
  const timeBlockRows = await listTimeBlocks(database, user.id, { from, to, timeZone });
  const timeBlocks = timeBlockRows.map((timeBlock) => serializeTimeBlock(timeBlock, timeZone));

  return {
    time_zone: timeZone,
    today: getLocalDateTime(now, timeZone).local_date,
    days: serializeDays({ from, to }, { slots, timeBlocks, cancelledDates, now }),
    slots: slots.map((slot) => serializeGuideSlot(config, slot, now)),
    time_blocks: timeBlocks,
  };
}

export async function listBookedDates({ database }, user, { from, to }) {
  assertGuide(user);
  assertDateRange(from, to);
  return { items: await listOccupiedDates(database, user.id, { from, to }) };
}
