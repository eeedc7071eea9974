import { withGuideLock } from '../../database/locks.js';
import { MESSAGE_LIMIT } from '../../domain/messages/conversations.js';
import { isCurrentBooking, isReachable } from '../../domain/schedule/slotBookings.js';
import { listConversationsWithClients } from '../../queries/messages/conversations.js';
import { serializeRecipients } from '../../serializers/schedule/recipients.js';
import { runIdempotently } from '../idempotency.js';
import { appendAnnouncedMessage } from '../messages/steps/messages.js';
import { queueNotification } from '../notifications/notifications.js';
import { getOwnSlot } from './guideSlots.js';

const SLOT_MESSAGE_LIMIT = { name: 'slot_messages', limit: 100, windowSeconds: 86_400 };

function queueMessageNotification(context, transaction, booking, message) {
  return queueNotification(context, transaction, {
    type: 'guide_message',
    bookingId: booking.id,
    recipient: 'client',
    data: { message },
    // The Inbox counts it in the conversation.
    isRead: true,
  });
}

/** Unlike a message to one client, it is emailed at once: it is about a trip that may be near. */
async function deliverMessage(context, transaction, { guide, bookings, conversations, message }) {
  for (const booking of bookings.filter(({ client_id: clientId }) => !clientId)) {
    await queueMessageNotification(context, transaction, booking, message);
  }
  for (const conversation of conversations) {
    const booking = bookings.find(({ client_id: clientId }) => clientId === conversation.client_id);
    await appendAnnouncedMessage(context, transaction, guide, conversation, { text: message });
    await queueMessageNotification(context, transaction, booking, message);
  }
}

export async function sendSlotMessage(context, guide, slotId, { message }, idempotency) {
  const { database, clock, rateLimiter } = context;
  await getOwnSlot(database, guide, slotId, clock.now());
  await rateLimiter.consume(MESSAGE_LIMIT, guide.id);
  await rateLimiter.consume(SLOT_MESSAGE_LIMIT, guide.id);

  return withGuideLock(database, guide.id, async (transaction) => {
    const listBookings = async () =>
      (await getOwnSlot(transaction, guide, slotId, clock.now())).bookings.filter(isCurrentBooking);
    const bookings = await listBookings();
    const clientIds = bookings.map((booking) => booking.client_id);
    const conversations = (
      await listConversationsWithClients(transaction, guide.id, clientIds)
    ).filter((conversation) => conversation.is_open);

    await runIdempotently(transaction, idempotency, clock.now(), async () => {
      await deliverMessage(context, transaction, { guide, bookings, conversations, message });
      return slotId;
    });

    const reachedClientIds = new Set(conversations.map((conversation) => conversation.client_id));
    // Read again, because delivery records whose email was withheld.
    return serializeRecipients(await listBookings(), (booking) =>
      booking.client_id ? reachedClientIds.has(booking.client_id) : isReachable(booking),
    );
  });
}
