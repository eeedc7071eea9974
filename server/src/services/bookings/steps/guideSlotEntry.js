import { createFieldError, createNotFoundError } from '../../../domain/errors.js';
import { findSlotAtLocalTime, insertOneOffSlot } from '../../../queries/schedule/oneOffSlots.js';
import { findSlot } from '../../../queries/schedule/slotAvailability.js';
import { getOwnPackage } from '../../catalog/packages.js';

const LOCAL_START_FIELDS = ['package_id', 'local_date', 'local_time'];

async function findOrInsertSlot(connection, user, input) {
  const missingField = LOCAL_START_FIELDS.find((field) => !input[field]);
  if (missingField) {
    throw createFieldError(missingField, 'required', `${missingField} is required without slot_id`);
  }
  const { id: packageId } = await getOwnPackage(connection, user, input.package_id);
  const localStart = { localDate: input.local_date, localTime: input.local_time };
  return (
    (await findSlotAtLocalTime(connection, packageId, localStart)) ??
    insertOneOffSlot(connection, packageId, { ...localStart, isOnSale: false })
  );
}

/** Returns the row of slot_availability that `input` names by its id or by its local start. */
export async function resolveSlot(connection, user, input, now) {
  const slotId = input.slot_id ?? (await findOrInsertSlot(connection, user, input)).id;
  const slot = await findSlot(connection, slotId, now);
  if (slot?.guide_id !== user.id) throw createNotFoundError('slot', slotId);
  return slot;
}

/** `resolveSlot` for a booking, whose own package and start fill in what `input` leaves out. */
export function resolveEditedSlot(connection, { user, input }, booking, now) {
  const hasLocalStart = LOCAL_START_FIELDS.some((field) => input[field]);
  const currentStart = hasLocalStart
    ? {
        package_id: booking.package_id,
        local_date: booking.local_date,
        local_time: booking.local_time,
      }
    : { slot_id: booking.slot_id };
  return resolveSlot(connection, user, { ...currentStart, ...input }, now);
}
