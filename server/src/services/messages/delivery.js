import { withTransaction } from '../../database/transactions.js';
import { getDisplayName } from '../../domain/accounts/users.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import {
  claimMessagesToEmail,
  findMessage,
  listUnreadMessages,
} from '../../queries/messages/messages.js';
import { enqueueJob } from '../../queries/operations/jobs.js';
import { renderUnreadMessagesEmail } from '../../views/emails/unreadMessages.js';

const EMAIL_DELAY_MS = 5 * MINUTE_MS;
const BATCH_SIZE = 100;
const MAX_EMAILED_MESSAGE_COUNT = 100;

export async function sendMessagePush({ database, notifier }, payload) {
  const message = await findMessage(database, payload.message_id);
  if (!message || message.hidden_at || !notifier) return;
  await notifier.send(message.recipient_id, getDisplayName(message.sender_name), message.text);
}

export async function queueUnreadMessageEmails({ database, clock }) {
  let emailCount;
  do {
    emailCount = await withTransaction(database, async (transaction) => {
      const now = clock.now();
      const sentBefore = addMilliseconds(now, -EMAIL_DELAY_MS);
      const payloads = await claimMessagesToEmail(transaction, {
        sentBefore,
        now,
        limit: BATCH_SIZE,
      });
      for (const payload of payloads) {
        await enqueueJob(transaction, 'send_unread_messages_email', payload);
      }
      return payloads.length;
    });
  } while (emailCount === BATCH_SIZE);
}

export async function sendUnreadMessagesEmail({ config, database, mailer }, payload) {
  const messages = await listUnreadMessages(database, {
    conversationId: payload.conversation_id,
    recipientId: payload.recipient_id,
    limit: MAX_EMAILED_MESSAGE_COUNT,
  });
  if (messages.length === 0) return;
  const email = renderUnreadMessagesEmail(config, messages);
  await mailer.send({ to: messages[0].recipient_email, ...email });
}
