import { withGuideLock } from '../../database/locks.js';
import { assertGuide, getDisplayName } from '../../domain/accounts/users.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { assertConversationOpen, MESSAGE_LIMIT } from '../../domain/messages/conversations.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { getBooking } from '../bookings/bookings.js';
import { insertOutsideBooking } from '../bookings/outsideBookings.js';
import { runIdempotently } from '../idempotency.js';
import { getOwnConversation } from './conversations.js';
import { appendAnnouncedMessage } from './steps/messages.js';

async function insertClientBooking(context, transaction, request) {
  const { user, conversationId } = request;
  const conversation = await getOwnConversation(transaction, user, conversationId);
  if (conversation.role !== 'guide') throw createNotFoundError('conversation', conversationId);
  assertConversationOpen(conversation);

  const bookingId = await insertOutsideBooking(context, transaction, {
    ...request,
    columns: {
      client_id: conversation.client_id,
      client_name: getDisplayName(conversation.other_party_name),
      client_email: null,
    },
  });
  // The client must be able to decline it, which they can until its start.
  const booking = await findBooking(transaction, bookingId);
  if (booking.starts_at <= context.clock.now()) {
    throw new ApiError('slot_started', `slot ${booking.slot_id} has started`);
  }
  await appendAnnouncedMessage(context, transaction, user, conversation, { booking_id: bookingId });
  return bookingId;
}

/**
 * Adds an outside booking that belongs to the account of the conversation's client.
 * @param {object} request That of createOutsideBooking, with `conversationId`.
 */
export async function addConversationBooking(context, request) {
  const { database, clock, rateLimiter } = context;
  const { user, idempotency } = request;
  assertGuide(user);
  const bookingId = await rateLimiter.runWithinLimit(MESSAGE_LIMIT, user.id, () =>
    withGuideLock(database, user.id, (transaction) =>
      runIdempotently(transaction, idempotency, clock.now(), () =>
        insertClientBooking(context, transaction, request),
      ),
    ),
  );
  return getBooking(context, user, bookingId);
}
