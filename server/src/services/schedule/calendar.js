import { assertGuide } from '../../domain/accounts/users.js';
import { assertDateRange, getLocalDateTime } from '../../domain/time.js';
import { getGuideTimeZone } from '../../queries/catalog/guideProfiles.js';
import { listOccupiedDates } from '../../queries/schedule/guideSlots.js';
import { listTimeBlocks } from '../../queries/schedule/timeBlocks.js';
import { serializeDays, serializeTimeBlock } from '../../serializers/schedule/calendar.js';
import { serializeGuideSlot } from '../../serializers/schedule/guideSlots.js';
import { listOwnSlots } from './guideSlots.js';

export async function getCalendar({ config, database, clock }, user, { from, to }) {
  assertGuide(user);
  assertDateRange(from, to);
  const now = clock.now();
  const timeZone = await getGuideTimeZone(database, user.id);
  const slots = await listOwnSlots(database, user, { from, to, now });
  const timeBlockRows = await listTimeBlocks(database, user.id, { from, to, timeZone });
  const timeBlocks = timeBlockRows.map((timeBlock) => serializeTimeBlock(timeBlock, timeZone));

  return {
    time_zone: timeZone,
    today: getLocalDateTime(now, timeZone).local_date,
    days: serializeDays({ from, to }, { slots, timeBlocks, now }),
    slots: slots.map((slot) => serializeGuideSlot(config, slot, now)),
    time_blocks: timeBlocks,
  };
}

export async function listBookedDates({ database }, user, { from, to }) {
  assertGuide(user);
  assertDateRange(from, to);
  return { items: await listOccupiedDates(database, user.id, { from, to }) };
}
