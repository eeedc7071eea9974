import { assertGuideLock } from '../../../database/locks.js';
import { movePackagePins } from '../../../queries/catalog/packages.js';
import { listUpcomingBookingIds } from '../../../queries/catalog/packageUsage.js';
import { queueNotification } from '../../notifications/notifications.js';

const PIN_FIELDS = ['lat', 'lng'];
const MEETING_POINT_FIELDS = [...PIN_FIELDS, 'meeting_point_name', 'meeting_point_directions'];

const hasChanged = (fields, previous, current) =>
  fields.some((field) => previous[field] !== current[field]);

async function notifyBookedClients(context, transaction, tripPackage) {
  assertGuideLock(transaction, tripPackage.guide_id);
  const event = {
    type: 'meeting_point_changed',
    recipient: 'client',
    data: { meeting_point_name: tripPackage.meeting_point_name },
  };
  const bookingIds = await listUpcomingBookingIds(transaction, tripPackage.id, context.clock.now());
  for (const bookingId of bookingIds) {
    await queueNotification(context, transaction, { ...event, bookingId });
  }
}

/** Takes the package's row before and after an edit. */
export async function announceMeetingPointChange(context, transaction, previous, current) {
  if (hasChanged(MEETING_POINT_FIELDS, previous, current)) {
    await notifyBookedClients(context, transaction, current);
  }
}

/** The packages that meet at the guide's area pin follow it. The others keep their own pin. */
export async function movePackagesWithAreaPin(context, transaction, previousProfile, pin) {
  if (!hasChanged(PIN_FIELDS, previousProfile, pin)) return;
  for (const tripPackage of await movePackagePins(transaction, previousProfile, pin)) {
    await notifyBookedClients(context, transaction, tripPackage);
  }
}
