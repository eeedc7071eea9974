import { apiClient, createIdempotentConfig } from '../client';

/** @typedef {import('../types').components['schemas']['ConversationPage']} ConversationPage */
/** @typedef {import('../types').components['schemas']['MessagePage']} MessagePage */
/**
 * @typedef {{ conversationId: string } | { bookingId: string } |
 *   { guideSlug: string, packageId?: string }} ConversationSubject What identifies a conversation,
 *   which need not exist yet.
 */

const MESSAGE_PAGE_SIZE = 40;

function getSubjectFields({ guideSlug, packageId, bookingId }) {
  return { guide_slug: guideSlug, package_id: packageId, booking_id: bookingId };
}

/** @returns {Promise<ConversationPage>} */
export function listConversations(params) {
  return apiClient.get('/me/conversations', { params });
}

/**
 * The server marks the messages as read.
 * @param {ConversationSubject} subject
 * @returns {Promise<MessagePage>}
 */
export function listMessages(subject, cursor) {
  const params = { cursor, limit: MESSAGE_PAGE_SIZE };
  return subject.conversationId
    ? apiClient.get(`/conversations/${subject.conversationId}/messages`, { params })
    : apiClient.get('/conversations/lookup', {
        params: { ...params, ...getSubjectFields(subject) },
      });
}

/** @param {ConversationSubject} subject */
export function sendMessage(subject, text, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return subject.conversationId
    ? apiClient.post(`/conversations/${subject.conversationId}/messages`, { text }, config)
    : apiClient.post('/conversations', { ...getSubjectFields(subject), text }, config);
}

/** @returns {Promise<import('../types').components['schemas']['Booking']>} */
export function addConversationBooking(conversationId, input, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return apiClient.post(`/conversations/${conversationId}/bookings`, input, config);
}
