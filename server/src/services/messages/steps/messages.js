import { getDisplayName } from '../../../domain/accounts/users.js';
import { assertConversationOpen } from '../../../domain/messages/conversations.js';
import { lockAgainstDeletion, lockExistingUser } from '../../../queries/accounts/users.js';
import { upsertConversation } from '../../../queries/messages/conversations.js';
import { insertMessage } from '../../../queries/messages/messages.js';
import { resolveClientRecord } from '../../clients/steps/clientRecords.js';

/**
 * Adds a message from `sender`, starts the conversation if necessary, and returns the message's row.
 * @param {object} conversation A row of findConversationBetween.
 * @param {object} values The message's `text` or `booking_id`, and any other columns.
 */
export async function appendMessage(context, transaction, sender, conversation, values) {
  await lockAgainstDeletion(transaction, sender.id);
  const isRecipientPresent = await lockExistingUser(transaction, conversation.other_party_id);
  assertConversationOpen({ ...conversation, is_open: conversation.is_open && isRecipientPresent });
  if (!conversation.id && sender.id === conversation.client_id) {
    const name = getDisplayName(sender.display_name);
    const contact = { user_id: sender.id, name, email: null, phone: null };
    await resolveClientRecord(context, transaction, conversation.guide_id, contact);
  }
  const now = context.clock.now();
  return insertMessage(transaction, {
    ...values,
    conversation_id: await upsertConversation(transaction, conversation, now),
    sender_id: sender.id,
    recipient_id: conversation.other_party_id,
    created_at: now,
  });
}

/** Like appendMessage, for an event whose own notification is already emailed and pushed. */
export function appendAnnouncedMessage(context, transaction, sender, conversation, values) {
  const announcedValues = { ...values, emailed_at: context.clock.now() };
  return appendMessage(context, transaction, sender, conversation, announcedValues);
}
