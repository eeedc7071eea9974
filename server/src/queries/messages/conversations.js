import { queryRow, queryRows } from '../../database/rows.js';
import { createBlockCondition } from '../safety/userBlocks.js';

/**
 * Selects the conversations of `source` as the user $1 sees them. `source` has the columns `id`,
 * `guide_id`, `client_id` and `package_id`.
 */
function selectConversations(source) {
  return `
    SELECT conversations.*, packages.title AS package_title,
      CASE WHEN conversations.guide_id = $1 THEN 'guide' ELSE 'client' END AS role,
      other_party.id AS other_party_id, other_party.display_name AS other_party_name,
      other_profile.photo_storage_key AS other_party_photo_storage_key,
      CASE WHEN other_profile.hidden_at IS NULL THEN other_profile.slug END AS other_party_slug,
      EXISTS (SELECT FROM user_blocks WHERE blocker_id = $1 AND blocked_id = other_party.id)
        AS has_blocked_other_party,
      other_party.deleted_at IS NULL AND other_party.suspended_at IS NULL
        AND NOT ${createBlockCondition('$1', 'other_party.id')} AS is_open
    FROM ${source} conversations
    JOIN users other_party ON other_party.id = CASE
      WHEN conversations.guide_id = $1 THEN conversations.client_id ELSE conversations.guide_id END
    LEFT JOIN guide_profiles other_profile
      ON other_profile.user_id = other_party.id AND other_party.id = conversations.guide_id
    LEFT JOIN packages ON packages.id = conversations.package_id`;
}

/** Returns undefined unless the user is a party to it. */
export function findConversation(connection, userId, conversationId) {
  return queryRow(connection, {
    name: 'find_conversation',
    text: `${selectConversations('conversations')}
      WHERE conversations.id = $2 AND $1 IN (conversations.guide_id, conversations.client_id)`,
    values: [userId, conversationId],
  });
}

/** The user is one of the two. The row's `id` is null while they have no conversation. */
export function findConversationBetween(connection, userId, { guideId, clientId, packageId }) {
  const source = `(
    SELECT id, guide_id, client_id, coalesce($4, package_id) AS package_id
    FROM (SELECT $2::uuid AS guide_id, $3::uuid AS client_id) parties
    LEFT JOIN conversations USING (guide_id, client_id))`;
  return queryRow(connection, selectConversations(source), [userId, guideId, clientId, packageId]);
}

/** Like findConversationBetween, for a guide and each distinct client. */
export function listConversationsWithClients(connection, guideId, clientIds) {
  const source = `(
    SELECT id, guide_id, client_id, package_id
    FROM (SELECT DISTINCT $1::uuid AS guide_id, unnest($2::uuid[]) AS client_id) parties
    LEFT JOIN conversations USING (guide_id, client_id))`;
  return queryRows(connection, selectConversations(source), [guideId, clientIds]);
}

/** Latest activity first, each with its newest message and the user's unread count. */
export function listUserConversations(connection, userId, { role, beforeSequenceNumber, limit }) {
  const selectPage = (pageRole) => `(
    SELECT * FROM conversations
    WHERE ${pageRole}_id = $1 AND coalesce($2, '${pageRole}') = '${pageRole}'
      AND ($3::bigint IS NULL OR last_sequence_number < $3)
      AND EXISTS (SELECT FROM messages WHERE conversation_id = conversations.id AND hidden_at IS NULL)
    ORDER BY last_sequence_number DESC LIMIT $4)`;
  return queryRows(
    connection,
    `SELECT listed.*, to_jsonb(last_message) AS last_message,
       (SELECT count(*) FROM messages
        WHERE recipient_id = $1 AND conversation_id = listed.id
          AND read_at IS NULL AND hidden_at IS NULL) AS unread_count
     FROM (${selectConversations(`(${selectPage('guide')} UNION ALL ${selectPage('client')})`)})
       listed
     CROSS JOIN LATERAL (
       SELECT text, sender_id = $1 AS is_own, created_at FROM messages
       WHERE conversation_id = listed.id AND hidden_at IS NULL
       ORDER BY sequence_number DESC LIMIT 1) last_message
     ORDER BY last_sequence_number DESC LIMIT $4`,
    [userId, role, beforeSequenceNumber, limit],
  );
}

/** Returns the conversation's id, and locks its row. A null `package_id` keeps the stored one. */
export async function upsertConversation(transaction, conversation, now) {
  const { id } = await queryRow(
    transaction,
    `INSERT INTO conversations (guide_id, client_id, package_id, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (client_id, guide_id)
     DO UPDATE SET package_id = coalesce($3, conversations.package_id)
     RETURNING id`,
    [conversation.guide_id, conversation.client_id, conversation.package_id, now],
  );
  return id;
}

/** The newest booking between the two that has an amount due, or undefined. */
export async function findDueBookingId(connection, { guide_id: guideId, client_id: clientId }) {
  const booking = await queryRow(
    connection,
    `SELECT id FROM bookings WHERE client_id = $1 AND guide_id = $2 AND due_cents > 0
     ORDER BY created_at DESC, id LIMIT 1`,
    [clientId, guideId],
  );
  return booking?.id;
}
