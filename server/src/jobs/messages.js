import {
  queueUnreadMessageEmails,
  sendMessagePush,
  sendUnreadMessagesEmail,
} from '../services/messages/delivery.js';

export const messageTasks = {
  send_message_push: { workerPool: 'push', run: sendMessagePush },
  send_unread_messages_email: { workerPool: 'mail', run: sendUnreadMessagesEmail },
  queue_unread_message_emails: { schedule: '* * * * *', run: queueUnreadMessageEmails },
};
