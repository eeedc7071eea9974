import { withTransaction } from '../../database/transactions.js';
import { isCurrentBooking, isReachable } from '../../domain/schedule/slotBookings.js';
import { serializeRecipients } from '../../serializers/schedule/recipients.js';
import { runIdempotently } from '../idempotency.js';
import { queueNotification } from '../notifications/notifications.js';
import { getOwnSlot } from './guideSlots.js';

const MESSAGE_LIMIT = { name: 'slot_messages', limit: 100, windowSeconds: 86_400 };

export async function sendSlotMessage(context, user, slotId, { message }, idempotency) {
  const { database, clock, rateLimiter } = context;
  const slot = await getOwnSlot(database, user, slotId, clock.now());
  const bookings = slot.bookings.filter(isCurrentBooking);
  await rateLimiter.consume(MESSAGE_LIMIT, user.id);

  await withTransaction(database, (connection) =>
    runIdempotently(connection, idempotency, clock.now(), async () => {
      for (const booking of bookings.filter(isReachable)) {
        await queueNotification(context, connection, {
          type: 'guide_message',
          bookingId: booking.id,
          recipient: 'client',
          data: { message },
        });
      }
      return slot.id;
    }),
  );
  return serializeRecipients(bookings);
}
