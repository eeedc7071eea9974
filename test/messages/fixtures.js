const CONVERSATION = {
  id: 'conversation-1',
  role: 'client',
  other_party: { id: 'user-1', display_name: 'Nora Lind', slug: 'nora-lind', photo_url: null },
  package_id: 'package-1',
  package_title: 'Morning float',
  closed_reason: null,
};

export const MESSAGE = {
  id: 'message-1',
  is_own: false,
  text: 'The lake is calm before ten.',
  booking: null,
  idempotency_key: null,
  created_at: '2027-02-01T12:00:00.000Z',
};

export const LISTED_CONVERSATION = {
  ...CONVERSATION,
  unread_count: 2,
  last_message: { text: MESSAGE.text, is_own: false, created_at: MESSAGE.created_at },
};

export function createMessagePage(items, conversationOverrides) {
  return {
    conversation: { ...CONVERSATION, ...conversationOverrides },
    payable_booking_id: null,
    items,
    next_cursor: null,
  };
}
