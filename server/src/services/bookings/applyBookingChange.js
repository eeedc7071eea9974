import { withGuideLock } from '../../database/locks.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { runIdempotently } from '../idempotency.js';
import { settleBookings } from '../payments/settlement.js';
import { getAuthorizedBooking } from './bookings.js';

/**
 * Each action takes a request: `{ user, bookingId, input, idempotency }`. This runs its change
 * under the guide's lock and at most once per key, and then makes the gateway calls that the change
 * needs. Returns the id that `change` returned, or else the booking's.
 */
export async function applyBookingChange(context, request, requiredRole, change) {
  const { database, clock } = context;
  const { user, bookingId, idempotency } = request;
  const authorized = await getAuthorizedBooking(database, user, bookingId, requiredRole);
  const { role } = authorized;

  const resourceId = await withGuideLock(database, authorized.booking.guide_id, (connection) =>
    runIdempotently(connection, idempotency, clock.now(), async () => {
      const booking = await findBooking(connection, bookingId);
      return (await change(connection, booking, role)) ?? bookingId;
    }),
  );
  await settleBookings(context, [bookingId]);
  return resourceId;
}
