import { ApiError } from '../errors.js';

export const NEW_CONVERSATION_LIMIT = {
  name: 'new_conversations',
  limit: 10,
  windowSeconds: 86_400,
};
export const MESSAGE_LIMIT = { name: 'messages', limit: 60, windowSeconds: 3600 };

/** A user who was blocked is told no more than one whose other party is suspended. */
export function getClosedReason(conversation) {
  if (conversation.is_open) return null;
  return conversation.has_blocked_other_party ? 'blocked' : 'unavailable';
}

export function assertConversationOpen(conversation) {
  if (!conversation.is_open) {
    const message = `user ${conversation.other_party_id} cannot be messaged`;
    throw new ApiError('conversation_closed', message);
  }
}
