import { getDisplayName } from '../../domain/accounts/users.js';
import { getClosedReason } from '../../domain/messages/conversations.js';
import { getPhotoUrl } from '../../domain/urls.js';

/** The `Conversation` schema. */
export function serializeConversation(config, conversation) {
  return {
    id: conversation.id,
    role: conversation.role,
    other_party: {
      id: conversation.other_party_id,
      display_name: getDisplayName(conversation.other_party_name),
      slug: conversation.other_party_slug,
      photo_url: getPhotoUrl(config, conversation.other_party_photo_storage_key),
    },
    package_id: conversation.package_id,
    package_title: conversation.package_title,
    closed_reason: getClosedReason(conversation),
  };
}

export function serializeListedConversation(config, conversation) {
  const { last_message: lastMessage } = conversation;
  return {
    ...serializeConversation(config, conversation),
    unread_count: conversation.unread_count,
    last_message: { ...lastMessage, created_at: new Date(lastMessage.created_at) },
  };
}

function serializeMessageBooking(config, booking) {
  return {
    id: booking.id,
    package_title: booking.package_title,
    category: booking.category,
    cover_url: getPhotoUrl(config, booking.cover_storage_key),
    local_date: booking.local_date,
    local_time: booking.local_time,
    party_size: booking.party_size,
    lifecycle_status: booking.lifecycle_status,
    currency: booking.currency,
    amount_cents: booking.amount_cents,
    paid_cents: booking.paid_cents - booking.refunded_cents,
    due_cents: booking.due_cents,
  };
}

/** @param [booking] The row of findBooking for the message's `booking_id`. */
export function serializeMessage(config, viewer, message, booking) {
  const isOwn = message.sender_id === viewer.id;
  return {
    id: message.id,
    is_own: isOwn,
    text: message.text,
    booking: booking ? serializeMessageBooking(config, booking) : null,
    idempotency_key: isOwn ? message.idempotency_key : null,
    created_at: message.created_at,
  };
}
