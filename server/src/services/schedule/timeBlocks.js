import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { createFieldError, createNotFoundError } from '../../domain/errors.js';
import { refreshSlotConflicts } from '../../queries/schedule/slotAvailability.js';
import {
  convertLocalPeriod,
  deleteTimeBlockRow,
  findTimeBlockByPeriod,
  insertTimeBlock,
  listTimeBlockBookings,
  updateTimeBlockRow,
} from '../../queries/schedule/timeBlocks.js';
import { serializeBooking } from '../../serializers/bookings/bookings.js';
import { serializeTimeBlock } from '../../serializers/schedule/calendar.js';
import { queueWaitlistCheck } from './steps/waitlistChecks.js';

async function resolvePeriod(connection, input, timeZone) {
  const localPeriod = {
    startDate: input.start_date,
    startTime: input.start_time ?? '00:00',
    endDate: input.end_date,
    endTime: input.end_time ?? '24:00',
  };
  const period = await convertLocalPeriod(connection, localPeriod, timeZone);
  if (period.ends_at <= period.starts_at) {
    const field = input.end_date < input.start_date ? 'end_date' : 'end_time';
    throw createFieldError(field, 'end_before_start', `${field} is not after the block's start`);
  }
  return period;
}

/** A period is blocked once, so repeating a request returns the same time block. */
async function saveTimeBlock(connection, guideId, { period, reason, now }) {
  const timeBlock = await findTimeBlockByPeriod(connection, guideId, period);
  return timeBlock
    ? updateTimeBlockRow(connection, timeBlock.id, { reason: reason || undefined })
    : insertTimeBlock(connection, { guide_id: guideId, ...period, reason, created_at: now });
}

export function createTimeBlock({ config, database, clock }, user, input) {
  assertGuide(user);
  return withGuideLock(database, user.id, async (connection, { time_zone: timeZone }) => {
    const now = clock.now();
    const period = await resolvePeriod(connection, input, timeZone);
    const timeBlock = await saveTimeBlock(connection, user.id, {
      period,
      reason: input.reason,
      now,
    });
    await refreshSlotConflicts(connection, user.id, timeBlock);

    const bookings = await listTimeBlockBookings(connection, timeBlock);
    return {
      ...serializeTimeBlock(timeBlock, timeZone),
      bookings: bookings.map((booking) => serializeBooking(config, booking, 'guide', now)),
    };
  });
}

export function deleteTimeBlock({ database }, user, timeBlockId) {
  return withGuideLock(database, user.id, async (connection) => {
    const timeBlock = await deleteTimeBlockRow(connection, user.id, timeBlockId);
    if (!timeBlock) throw createNotFoundError('time block', timeBlockId);
    await refreshSlotConflicts(connection, user.id, timeBlock);
    await queueWaitlistCheck(connection, user.id);
  });
}
