import { describe, expect, test } from 'vitest';
import { listReports, setContentHidden } from '../../src/services/safety/moderation.js';
import { postReport } from '../safety/support.js';
import { blockUser, createClient } from '../support/factories.js';
import {
  createConversation,
  listConversations,
  postMessage,
  QUESTION,
  readConversation,
} from '../support/messageFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('a block', () => {
  test.each(['client', 'guide'])('returns 409 for a message from the %s', async (role) => {
    const fixture = await createConversation(server);
    await blockUser(server, fixture.guide, fixture.client);

    const { body } = await postMessage(fixture[role], fixture.conversation, 'Hello').expect(409);

    expect(body.error.code).toBe('conversation_closed');
  });

  test('is named to the blocker only', async () => {
    const { client, guide } = await createConversation(server);

    await blockUser(server, guide, client);

    expect(await listConversations(guide)).toMatchObject([{ closed_reason: 'blocked' }]);
    expect(await listConversations(client)).toMatchObject([{ closed_reason: 'unavailable' }]);
  });
});

describe('a report', () => {
  async function createAbusiveMessage() {
    const fixture = await createConversation(server);
    const { body } = await postMessage(fixture.client, fixture.conversation, 'Answer, you fool.');
    return { ...fixture, message: body };
  }

  test('shows the operator the message after the sender’s earlier ones', async () => {
    const { guide, client, message } = await createAbusiveMessage();

    await postReport(guide, 'message', message.id).expect(204);

    expect(await listReports(server.context)).toMatchObject([
      { content: `${QUESTION}\nAnswer, you fool.`, target_user_email: client.email },
    ]);
  });

  test('returns 404 to someone outside the conversation', async () => {
    const { message } = await createAbusiveMessage();

    await postReport(await createClient(server), 'message', message.id).expect(404);
  });

  test('lets the operator hide the message', async () => {
    const { guide, conversation, message } = await createAbusiveMessage();

    await setContentHidden(server.context, 'message', message.id, true);

    expect((await readConversation(guide, conversation)).items).toMatchObject([{ text: QUESTION }]);
  });
});

test.each(['client', 'guide'])(
  'deleting the %s’s account erases the conversation',
  async (role) => {
    const fixture = await createConversation(server);

    await fixture[role].api.delete('/me').expect(204);

    expect(
      await server.queryRows('SELECT id FROM messages UNION SELECT id FROM conversations'),
    ).toEqual([]);
  },
);
