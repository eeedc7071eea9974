import { getDisplayName } from '../../domain/accounts/users.js';
import { getConversationUrl } from '../../domain/urls.js';
import { renderEmail } from './layout.js';

/** @param messages One sender's rows of listUnreadMessages. */
export function renderUnreadMessagesEmail(config, messages) {
  const sender = getDisplayName(messages[0].sender_name);
  const summary = messages.length === 1 ? 'a message' : `${messages.length} messages`;
  const heading = `${sender} sent you ${summary}`;
  return renderEmail({
    subject: heading,
    heading,
    paragraphs: ['Answer on the Trailhand site, or in the app’s Inbox.'],
    quote: { author: sender, text: messages.map((message) => message.text).join('\n\n') },
    action: { label: 'Answer', url: getConversationUrl(config, messages[0].conversation_id) },
    footer: `You get this email because you have not read this on Trailhand yet. A reply to it does not reach ${sender}.`,
  });
}
