import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';

const IS_UNREAD = 'messages.read_at IS NULL AND messages.hidden_at IS NULL';

const SELECT_MESSAGES = `
  SELECT messages.*, senders.display_name AS sender_name, recipients.email AS recipient_email
  FROM messages
  JOIN users senders ON senders.id = sender_id
  JOIN users recipients ON recipients.id = recipient_id`;

/** Call it with the conversation's row locked, which keeps its messages in sequence. */
export async function insertMessage(transaction, values) {
  const message = await insertRow(transaction, 'messages', values);
  await updateRow(
    transaction,
    'conversations',
    { id: message.conversation_id },
    { last_sequence_number: message.sequence_number },
  );
  return message;
}

export function findMessage(connection, messageId) {
  return queryRow(connection, `${SELECT_MESSAGES} WHERE messages.id = $1`, [messageId]);
}

/** Newest first. */
export function listConversationMessages(connection, conversationId, page) {
  return queryRows(connection, {
    name: 'list_conversation_messages',
    text: `SELECT * FROM messages
      WHERE conversation_id = $1 AND hidden_at IS NULL
        AND ($2::bigint IS NULL OR sequence_number < $2)
      ORDER BY sequence_number DESC LIMIT $3`,
    values: [conversationId, page.beforeSequenceNumber, page.limit],
  });
}

/** Marks what the user received in the message's conversation, up to that message. */
export async function setMessagesReadThrough(connection, userId, messageId, now) {
  await connection.query(
    `UPDATE messages SET read_at = $3 FROM messages newest
     WHERE newest.id = $2 AND messages.conversation_id = newest.conversation_id
       AND messages.sequence_number <= newest.sequence_number
       AND messages.recipient_id = $1 AND ${IS_UNREAD}`,
    [userId, messageId, now],
  );
}

export async function setSenderMessagesRead(connection, { recipientId, senderId }, now) {
  await connection.query(
    `UPDATE messages SET read_at = $3 WHERE recipient_id = $1 AND sender_id = $2 AND ${IS_UNREAD}`,
    [recipientId, senderId, now],
  );
}

/** `role` is the user's side, or undefined for both. Stops at 100, where the app shows "99+". */
export async function countUnreadMessages(connection, userId, role) {
  const { count } = await queryRow(
    connection,
    `SELECT count(*) FROM (
       SELECT FROM messages JOIN conversations ON conversations.id = conversation_id
       WHERE recipient_id = $1 AND ${IS_UNREAD}
         AND ($2::text IS NULL OR ($2 = 'guide') = (guide_id = $1))
       LIMIT 100) unread_messages`,
    [userId, role],
  );
  return count;
}

/**
 * For each conversation and recipient with a message that is unread since `sentBefore`, marks all
 * their unread messages as emailed, and returns `{ conversation_id, recipient_id }`.
 */
export function claimMessagesToEmail(transaction, { sentBefore, now, limit }) {
  return queryRows(
    transaction,
    `WITH claimed AS (
       UPDATE messages SET emailed_at = $2
       WHERE ${IS_UNREAD} AND emailed_at IS NULL AND (conversation_id, recipient_id) IN (
         SELECT DISTINCT conversation_id, recipient_id FROM messages
         WHERE ${IS_UNREAD} AND emailed_at IS NULL AND created_at <= $1 LIMIT $3)
       RETURNING conversation_id, recipient_id)
     SELECT DISTINCT * FROM claimed`,
    [sentBefore, now, limit],
  );
}

/** The newest `limit` unread messages that have text, oldest first. */
export async function listUnreadMessages(connection, { conversationId, recipientId, limit }) {
  const messages = await queryRows(
    connection,
    `${SELECT_MESSAGES}
     WHERE recipient_id = $1 AND conversation_id = $2 AND ${IS_UNREAD} AND text <> ''
     ORDER BY sequence_number DESC LIMIT $3`,
    [recipientId, conversationId, limit],
  );
  return messages.reverse();
}
