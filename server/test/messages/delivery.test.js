import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { blockUser } from '../support/factories.js';
import {
  createConversation,
  listConversations,
  postMessage,
  QUESTION,
  readConversation,
} from '../support/messageFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function listEmailsAfter(minuteCount, user) {
  server.clock.advance(minuteCount * MINUTE_MS);
  await server.runDueJobs();
  return server.mailbox.listMessages(user.email);
}

test('pushes a message under its sender’s name', async () => {
  const { guide } = await createConversation(server);

  await server.runQueuedJobs();

  expect(server.notifier.messages).toEqual([
    { userId: guide.id, title: 'Jo Park', body: QUESTION },
  ]);
});

describe('the email of unread messages', () => {
  test('is not sent within 5 minutes', async () => {
    const { guide } = await createConversation(server);

    expect(await listEmailsAfter(4, guide)).toEqual([]);
  });

  test('carries every unread message and the link, once', async () => {
    const { client, guide, conversation } = await createConversation(server);
    server.clock.advance(4 * MINUTE_MS);
    await postMessage(client, conversation, 'She is six.');
    await listEmailsAfter(1, guide);

    const emails = await listEmailsAfter(10, guide);

    expect(emails).toMatchObject([{ subject: 'Jo Park sent you 2 messages' }]);
    expect(emails[0].text).toContain(`${QUESTION}\n\nShe is six.`);
    expect(emails[0].text).toContain(`https://trailhand.test/messages/${conversation.id}`);
  });

  test('is not sent for a message that was read', async () => {
    const { guide, conversation } = await createConversation(server);

    await readConversation(guide, conversation);

    expect(await listEmailsAfter(5, guide)).toEqual([]);
  });

  test('is not sent after the recipient blocks the sender', async () => {
    const { client, guide } = await createConversation(server);

    await guide.api.put(`/me/blocked-users/${client.id}`).expect(204);

    expect(await listEmailsAfter(5, guide)).toEqual([]);
  });
});

describe('a message to everyone on a slot', () => {
  const postSlotMessage = ({ guide, slot }) =>
    guide.api.post(`/slots/${slot.id}/messages`, { message: 'Bring a hat.' }).expect(200);

  test('lands once in the conversation of a client with two bookings', async () => {
    const fixture = await createConfirmedBooking(server);
    await createConfirmedBooking(server, { slot: fixture.slot, client: fixture.client });

    await postSlotMessage(fixture);

    expect(await listConversations(fixture.client)).toMatchObject([
      { unread_count: 1, last_message: { text: 'Bring a hat.' } },
    ]);
  });

  test('is emailed once', async () => {
    const fixture = await createConfirmedBooking(server);

    await postSlotMessage(fixture);

    const emails = await listEmailsAfter(5, fixture.client);
    expect(emails.filter(({ text }) => text.includes('Bring a hat.'))).toHaveLength(1);
  });

  test('adds one to the Inbox’s counts', async () => {
    const fixture = await createConfirmedBooking(server);
    await fixture.client.api.post('/me/notifications/read');

    await postSlotMessage(fixture);

    const { body } = await fixture.client.api.get('/me/inbox-counts');
    expect(body).toMatchObject({ unread_count: 0, unread_message_count: 1 });
  });

  test('lists a client who blocked the guide as not reached', async () => {
    const fixture = await createConfirmedBooking(server);
    await blockUser(server, fixture.client, fixture.guide);

    const { body } = await postSlotMessage(fixture);

    expect(body).toMatchObject({ reachable_count: 0, unreachable: [{ client_name: 'Jo Park' }] });
    expect(await listConversations(fixture.client)).toEqual([]);
  });
});
