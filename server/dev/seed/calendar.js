import { addDays, getLocalDateTime } from '../../src/domain/time.js';
import { findUserByEmail } from '../../src/queries/accounts/users.js';
import { getGuideTimeZone } from '../../src/queries/catalog/guideProfiles.js';
import { getCalendar } from '../../src/services/schedule/calendar.js';
import { updateSlot } from '../../src/services/schedule/slotEdits.js';
import { createTimeBlock } from '../../src/services/schedule/timeBlocks.js';
import { GUIDE_LOGIN_EMAIL } from './logins.js';

const SEARCH_DAY_COUNT = 14;

/**
 * Gives the featured guide a blocked evening tomorrow and a blocked slot, both clear of bookings.
 */
export async function seedCalendar(context) {
  const guide = await findUserByEmail(context.database, GUIDE_LOGIN_EMAIL);
  const timeZone = await getGuideTimeZone(context.database, guide.id);
  const tomorrow = addDays(getLocalDateTime(context.clock.now(), timeZone).local_date, 1);

  await createTimeBlock(context, guide, {
    start_date: tomorrow,
    start_time: '17:30',
    end_date: tomorrow,
    end_time: '20:00',
    reason: 'Trailer repair',
  });

  const range = { from: addDays(tomorrow, 1), to: addDays(tomorrow, SEARCH_DAY_COUNT) };
  const { slots } = await getCalendar(context, guide, range);
  const emptySlot = slots.find((slot) => slot.bookings.length === 0 && slot.seats_available > 0);
  const changes = { status: 'blocked', block_reason: 'First aid course' };
  await updateSlot(context, guide, emptySlot.id, changes);
}
