import { describe, expect, test } from 'vitest';
import { listReports } from '../../src/services/safety/moderation.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBrowser, readHiddenFields, readText } from '../support/browser.js';
import { createBookableSlot, createClient, createGuide } from '../support/factories.js';
import {
  createConversation,
  listConversations,
  postMessage,
  QUESTION,
} from '../support/messageFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('Ask the guide', () => {
  test('is offered while the guide takes no bookings', async () => {
    const guide = await createGuide(server, { payouts_enabled: false });

    const { text } = await createBrowser(server).open(`/g/${guide.slug}`);

    expect(text).toContain(`href="/ask/${guide.slug}"`);
  });

  test('sends a visitor through sign-in', async () => {
    const { path } = await createBrowser(server).open('/ask/nora-lind');

    expect(path).toBe('/sign-in?next=%2Fask%2Fnora-lind');
  });

  test('sends a question once when its form is submitted twice', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);
    const browser = createBrowser(server, await createClient(server));
    const path = `/ask/${guide.slug}?package_id=${tripPackage.id}`;
    const fields = { ...readHiddenFields(await browser.open(path)), text: QUESTION };

    await browser.submit(path, fields);
    await browser.submit(path, fields);

    expect(await listConversations(guide)).toMatchObject([
      { package_id: tripPackage.id, unread_count: 1 },
    ]);
  });
});

test('a client writes to the guide from a booking', async () => {
  const { client, guide, booking } = await createConfirmedBooking(server);

  await createBrowser(server, client).submit(`/trips/${booking.id}/message`, { text: QUESTION });

  expect(await listConversations(guide)).toMatchObject([{ last_message: { text: QUESTION } }]);
});

describe('a conversation’s page', () => {
  test('shows markup in a message as text', async () => {
    const { client, guide, conversation } = await createConversation(server);
    await postMessage(client, conversation, '<b>Hello</b>');

    const page = await createBrowser(server, guide).open(`/messages/${conversation.id}`);

    expect(readText(page)).toContain('Jo Park: <b>Hello</b>');
  });

  test.each(['', '/report'])('stays unread after GET /messages/:id%s', async (suffix) => {
    const { guide, conversation } = await createConversation(server);

    await createBrowser(server, guide).get(`/messages/${conversation.id}${suffix}`).expect(200);

    expect(await listConversations(guide)).toMatchObject([{ unread_count: 1 }]);
  });

  test.each([{ intent: 'read' }, { intent: 'close' }, { text: 'Yes.' }])(
    'is read after posting %o',
    async (fields) => {
      const { guide, conversation } = await createConversation(server);

      await createBrowser(server, guide).post(`/messages/${conversation.id}`, fields).expect(303);

      expect(await listConversations(guide)).toMatchObject([{ unread_count: 0 }]);
    },
  );

  test('returns 400 and keeps a text that is too long', async () => {
    const { guide, conversation } = await createConversation(server);
    const text = 'a'.repeat(2001);

    const page = await createBrowser(server, guide).submit(`/messages/${conversation.id}`, {
      text,
    });

    expect(page.status).toBe(400);
    expect(readText(page)).toContain(`${text} Use 2000 characters or fewer.`);
  });

  test('returns 404 to another account', async () => {
    const { conversation } = await createConversation(server);
    const browser = createBrowser(server, await createClient(server));

    expect((await browser.open(`/messages/${conversation.id}`)).status).toBe(404);
  });

  test('reports and blocks with one form', async () => {
    const { guide, conversation } = await createConversation(server);

    const page = await createBrowser(server, guide).submit(`/messages/${conversation.id}/report`, {
      intent: 'block',
      reason: 'spam',
    });

    expect(readText(page)).toContain('You blocked Jo Park.');
    expect(await listReports(server.context)).toMatchObject([{ content: QUESTION }]);
  });
});

test('the list shows each conversation’s unread count', async () => {
  const { guide } = await createConversation(server);

  const page = await createBrowser(server, guide).open('/messages');

  expect(readText(page)).toContain(`Jo Park ${QUESTION} Just now 1 new`);
});
