import { describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createClient, createGuide, createPackage } from '../support/factories.js';
import {
  createConversation,
  listConversations,
  postMessage,
  postQuestion,
  QUESTION,
  readConversation,
} from '../support/messageFactories.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function countUnreadMessages(user, role) {
  return (await user.api.get('/me/inbox-counts', { role })).body.unread_message_count;
}

describe('starting a conversation', () => {
  test('shows the guide the question and its package', async () => {
    const { guide } = await createConversation(server);

    expect(await listConversations(guide, { role: 'guide' })).toMatchObject([
      {
        role: 'guide',
        other_party: { display_name: 'Jo Park' },
        package_title: 'Emerald Lake by kayak',
        unread_count: 1,
        last_message: { text: QUESTION, is_own: false },
      },
    ]);
  });

  test('continues the conversation that the two already have', async () => {
    const { client, guide, conversation } = await createConversation(server);

    const { body } = await postQuestion(client, guide).expect(201);

    expect(body.id).toBe(conversation.id);
  });

  test('makes one conversation of simultaneous first messages', async () => {
    const guide = await createGuide(server);
    const client = await createClient(server);

    await Promise.all([1, 2, 3].map(() => postQuestion(client, guide).expect(201)));

    expect(await listConversations(guide)).toMatchObject([{ unread_count: 3 }]);
  });

  test('returns 201 while the guide has no payouts', async () => {
    const guide = await createGuide(server, { payouts_enabled: false });

    await postQuestion(await createClient(server), guide).expect(201);
  });

  test('ignores another guide’s package', async () => {
    const guide = await createGuide(server);
    const otherPackage = await createPackage(server, await createGuide(server));

    await postQuestion(await createClient(server), guide, { package_id: otherPackage.id });

    expect(await listConversations(guide)).toMatchObject([{ package_id: null }]);
  });

  test('returns 409 for the caller’s own slug', async () => {
    const guide = await createGuide(server);

    const { body } = await postQuestion(guide, guide).expect(409);

    expect(body.error.code).toBe('self_conversation');
  });

  test('lets a guide write to an account that booked them', async () => {
    const { guide, client, booking } = await createConfirmedBooking(server);

    await guide.api.post('/conversations', { booking_id: booking.id, text: 'Hello' }).expect(201);

    expect(await listConversations(client)).toMatchObject([{ role: 'client', unread_count: 1 }]);
  });

  test('returns 404 for a booking whose client has no account', async () => {
    const { guide, booking } = await createOutsideFixture(server);

    await guide.api.post('/conversations', { booking_id: booking.id, text: 'Hello' }).expect(404);
  });
});

describe('GET /conversations/lookup', () => {
  test('names the guide before the first message', async () => {
    const guide = await createGuide(server);
    const client = await createClient(server);

    const { body } = await client.api.get('/conversations/lookup', { guide_slug: guide.slug });

    expect(body).toMatchObject({
      conversation: { id: null, other_party: { display_name: 'Nora Lind' } },
      items: [],
    });
  });

  test('returns the earlier messages', async () => {
    const { client, guide } = await createConversation(server);

    const { body } = await client.api.get('/conversations/lookup', { guide_slug: guide.slug });

    expect(body.items).toMatchObject([{ text: QUESTION, is_own: true }]);
  });
});

describe('messages', () => {
  test('are paged newest first', async () => {
    const { client, guide, conversation } = await createConversation(server);
    await postMessage(guide, conversation, 'It is.').expect(201);
    const path = `/conversations/${conversation.id}/messages`;

    const { body: firstPage } = await client.api.get(path, { limit: 1 });
    const { body: lastPage } = await client.api.get(path, { cursor: firstPage.next_cursor });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { text: 'It is.', is_own: false },
      { text: QUESTION, is_own: true },
    ]);
  });

  test('count as unread in the recipient’s mode only', async () => {
    const { guide } = await createConversation(server);

    expect(await countUnreadMessages(guide, 'guide')).toBe(1);
    expect(await countUnreadMessages(guide, 'client')).toBe(0);
  });

  test('are read once the recipient lists them', async () => {
    const { guide, conversation } = await createConversation(server);

    await readConversation(guide, conversation);

    expect(await countUnreadMessages(guide)).toBe(0);
  });

  test('stay unread when the sender lists them', async () => {
    const { client, guide, conversation } = await createConversation(server);

    await readConversation(client, conversation);

    expect(await countUnreadMessages(guide)).toBe(1);
  });

  test('are stored once for a repeated Idempotency-Key', async () => {
    const { guide, conversation } = await createConversation(server);
    const sendAnswer = () =>
      postMessage(guide, conversation, 'It is.').set('Idempotency-Key', 'key-1').expect(201);

    await Promise.all([sendAnswer(), sendAnswer()]);

    expect((await readConversation(guide, conversation)).items).toMatchObject([
      { text: 'It is.', idempotency_key: 'key-1' },
      { text: QUESTION },
    ]);
  });

  test('move their conversation to the top of the list', async () => {
    const { client, guide, conversation } = await createConversation(server);
    await postQuestion(await createClient(server), guide);

    await postMessage(client, conversation, 'And for a dog?');

    expect((await listConversations(guide))[0].id).toBe(conversation.id);
  });
});

describe('limits', () => {
  test.each([
    ['only spaces', '   ', { code: 'required' }],
    ['2,001 characters', 'a'.repeat(2001), { code: 'too_long', limit: 2000 }],
  ])('returns 400 for a text of %s', async (description, text, expectedError) => {
    const { client, conversation } = await createConversation(server);

    const { body } = await postMessage(client, conversation, text).expect(400);

    expect(body.error.fields.text).toMatchObject(expectedError);
  });

  test('returns 429 for the 11th new conversation of a day', async () => {
    const client = await createClient(server);
    const createRecipient = () => createGuide(server, { payouts_enabled: false });
    for (let count = 0; count < 10; count += 1) {
      await postQuestion(client, await createRecipient()).expect(201);
    }

    const { body } = await postQuestion(client, await createRecipient()).expect(429);

    expect(body.error.details.limit).toBe(10);
  });

  test('returns 429 for the 61st message of an hour', async () => {
    const { client, conversation } = await createConversation(server);
    for (let count = 1; count < 60; count += 1) {
      await postMessage(client, conversation, 'Hello?').expect(201);
    }

    const { body } = await postMessage(client, conversation, 'Hello?').expect(429);

    expect(body.error.details.limit).toBe(60);
  });
});
