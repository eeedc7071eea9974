import { ApiError } from '../errors.js';

export const MAX_PACKAGE_COUNT = 100;
export const MAX_FUTURE_SLOT_COUNT = 20_000;
export const MAX_CALENDAR_SLOT_COUNT = 5000;

/** `packageCount` excludes the package that is about to be created. */
export function assertRoomForPackage(packageCount) {
  if (packageCount < MAX_PACKAGE_COUNT) return;
  const message = `a guide may have at most ${MAX_PACKAGE_COUNT} packages`;
  throw new ApiError('package_limit_reached', message, { limit: MAX_PACKAGE_COUNT });
}

/** A guide who is over the limit may still make a change that adds no slots. */
export function assertFutureSlotCount(slotCount, previousSlotCount) {
  if (slotCount <= Math.max(MAX_FUTURE_SLOT_COUNT, previousSlotCount)) return;
  const message = `${slotCount} future slots exceed a guide's limit of ${MAX_FUTURE_SLOT_COUNT}`;
  throw new ApiError('slot_limit_reached', message, { limit: MAX_FUTURE_SLOT_COUNT });
}

export function assertCalendarSlotCount(slotCount) {
  if (slotCount <= MAX_CALENDAR_SLOT_COUNT) return;
  const message = `the range from..to has more than ${MAX_CALENDAR_SLOT_COUNT} slots`;
  throw new ApiError('calendar_too_large', message, { limit: MAX_CALENDAR_SLOT_COUNT });
}
