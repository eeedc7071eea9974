import { createBookableSlot, createClient } from './factories.js';

export const QUESTION = 'Is the lake calm enough for a child?';

/** Sends POST /conversations with QUESTION. `overrides` replace fields of the body. */
export function postQuestion(client, guide, overrides = {}) {
  return client.api.post('/conversations', {
    guide_slug: guide.slug,
    text: QUESTION,
    ...overrides,
  });
}

/** A client's unread QUESTION to a guide, as `{ conversation, client, guide, tripPackage, slot }`. */
export async function createConversation(server) {
  const fixture = await createBookableSlot(server);
  const client = await createClient(server);
  const overrides = { package_id: fixture.tripPackage.id };
  const { body } = await postQuestion(client, fixture.guide, overrides).expect(201);
  return { ...fixture, client, conversation: body };
}

export function postMessage(user, conversation, text) {
  return user.api.post(`/conversations/${conversation.id}/messages`, { text });
}

/** Returns the first page, which marks its messages as read. */
export async function readConversation(user, conversation) {
  return (await user.api.get(`/conversations/${conversation.id}/messages`).expect(200)).body;
}

export async function listConversations(user, query) {
  return (await user.api.get('/me/conversations', query).expect(200)).body.items;
}
