import { withTransaction } from '../../database/transactions.js';
import { MESSAGE_LIMIT, NEW_CONVERSATION_LIMIT } from '../../domain/messages/conversations.js';
import { findMessage } from '../../queries/messages/messages.js';
import { enqueueJob } from '../../queries/operations/jobs.js';
import { serializeMessage } from '../../serializers/messages/conversations.js';
import { runIdempotently } from '../idempotency.js';
import { getOwnConversation, resolveConversation } from './conversations.js';
import { appendMessage } from './steps/messages.js';

/** Returns the message's row. A repeat with the same Idempotency-Key returns the first one. */
async function storeMessage(context, conversation, { user, input, idempotency }) {
  const { database, clock, notifier, rateLimiter } = context;
  const messageId = await rateLimiter.runWithinLimit(MESSAGE_LIMIT, user.id, () =>
    withTransaction(database, (transaction) =>
      runIdempotently(transaction, idempotency, clock.now(), async () => {
        const values = { text: input.text, idempotency_key: idempotency?.key };
        const { id } = await appendMessage(context, transaction, user, conversation, values);
        if (notifier) await enqueueJob(transaction, 'send_message_push', { message_id: id });
        return id;
      }),
    ),
  );
  return findMessage(database, messageId);
}

/**
 * Sends the message to the existing conversation, if there is one.
 * @param {{ user: object, input: object, idempotency?: object }} request
 */
export async function startConversation(context, request) {
  const conversation = await resolveConversation(context, request.user, request.input);
  const store = () => storeMessage(context, conversation, request);
  const message = conversation.id
    ? await store()
    : await context.rateLimiter.runWithinLimit(NEW_CONVERSATION_LIMIT, request.user.id, store);
  return { id: message.conversation_id };
}

/** @param {{ user: object, conversationId: string, input: object, idempotency?: object }} request */
export async function sendMessage(context, request) {
  const { user, conversationId } = request;
  const conversation = await getOwnConversation(context.database, user, conversationId);
  return serializeMessage(context.config, user, await storeMessage(context, conversation, request));
}
