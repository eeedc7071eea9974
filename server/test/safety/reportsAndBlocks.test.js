import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time.js';
import { listReports } from '../../src/services/safety/moderation.js';
import { postCheckout } from '../support/bookingFactories.js';
import { createBookableSlot, createClient, createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createTwoStarReview, postReport } from './support.js';

const server = useTestServer();

async function listOperatorEmails() {
  await server.runQueuedJobs();
  return server.mailbox.listMessages('operator@trailhand.test');
}

describe('POST /reports', () => {
  test('emails the content, the details and the command to the operator', async () => {
    const { guide, review } = await createTwoStarReview(server);

    await postReport(guide, 'review', review.id, { details: 'We own no boat.' }).expect(204);

    const [{ text }] = await listOperatorEmails();
    expect(text).toContain('2 stars: The boat leaked.');
    expect(text).toContain('We own no boat.');
    expect(text).toContain(`npm run moderate -- hide review ${review.id}`);
  });

  test('emails a repeated report once', async () => {
    const { tripPackage } = await createBookableSlot(server);
    const client = await createClient(server);

    await postReport(client, 'package', tripPackage.id).expect(204);
    await postReport(client, 'package', tripPackage.id).expect(204);

    expect(await listOperatorEmails()).toHaveLength(1);
  });

  test('keeps the first report when the reporter sends another', async () => {
    const { tripPackage } = await createBookableSlot(server);
    const client = await createClient(server);

    await postReport(client, 'package', tripPackage.id, { details: 'No life jackets.' });
    server.clock.advance(MINUTE_MS);
    await postReport(client, 'package', tripPackage.id, { details: 'Copied photos.' });

    expect(await listReports(server.context)).toMatchObject([
      { details: 'No life jackets.' },
      { details: 'Copied photos.' },
    ]);
  });

  test.each(['review', 'package', 'guide'])('returns 404 for an unknown %s', async (targetType) => {
    const client = await createClient(server);

    expect((await postReport(client, targetType, randomUUID())).status).toBe(404);
  });

  test('returns 409 for the reporter’s own content', async () => {
    const guide = await createGuide(server);

    const { body } = await postReport(guide, 'guide', guide.id).expect(409);

    expect(body.error.code).toBe('own_content');
  });

  test('returns 400 for details over 1,000 characters', async () => {
    const guide = await createGuide(server);
    const client = await createClient(server);

    const { status, body } = await postReport(client, 'guide', guide.id, {
      details: 'a'.repeat(1001),
    });

    expect(status).toBe(400);
    expect(body.error.fields.details).toMatchObject({ code: 'too_long', limit: 1000 });
  });

  test('returns 429 after 20 reports in a day', async () => {
    const guide = await createGuide(server);
    const client = await createClient(server);
    for (let count = 0; count < 20; count += 1) {
      await postReport(client, 'guide', guide.id).expect(204);
    }

    expect((await postReport(client, 'guide', guide.id)).status).toBe(429);
  });
});

describe('blocked users', () => {
  async function createBlockedGuide() {
    const fixture = await createBookableSlot(server);
    const client = await createClient(server);
    await client.api.put(`/me/blocked-users/${fixture.guide.id}`).expect(204);
    return { ...fixture, client };
  }

  test('pages the blocked users, newest first', async () => {
    const { client } = await createBlockedGuide();
    const otherUser = await createClient(server, { display_name: 'Tom Beck' });
    server.clock.advance(MINUTE_MS);
    await client.api.put(`/me/blocked-users/${otherUser.id}`);

    const { body: firstPage } = await client.api.get('/me/blocked-users', { limit: 1 });
    const { body: lastPage } = await client.api.get('/me/blocked-users', {
      cursor: firstPage.next_cursor,
    });

    const names = [...firstPage.items, ...lastPage.items].map((user) => user.display_name);
    expect(names).toEqual(['Tom B.', 'Nora Lind']);
  });

  test('shows a review’s author under the name that the review shows', async () => {
    const { review } = await createTwoStarReview(server);
    const reader = await createClient(server);

    await reader.api.put(`/me/blocked-users/${review.author_id}`).expect(204);

    const { body } = await reader.api.get('/me/blocked-users');
    expect(body.items).toMatchObject([{ display_name: 'Jo P.' }]);
  });

  test('shows a guide their own client’s full name', async () => {
    const { guide, review } = await createTwoStarReview(server);

    await guide.api.put(`/me/blocked-users/${review.author_id}`).expect(204);

    const { body } = await guide.api.get('/me/blocked-users');
    expect(body.items).toMatchObject([{ display_name: 'Jo Park' }]);
  });

  test('removes the guide’s packages from the client’s search', async () => {
    const { client } = await createBlockedGuide();

    expect((await client.api.get('/packages')).body.items).toEqual([]);
  });

  test('removes the guide’s packages from the search of a client whom the guide blocked', async () => {
    const { guide } = await createBookableSlot(server);
    const client = await createClient(server);

    await guide.api.put(`/me/blocked-users/${client.id}`).expect(204);

    expect((await client.api.get('/packages')).body.items).toEqual([]);
  });

  test('refuses a checkout by a client whom the guide blocked', async () => {
    const { guide, slot } = await createBookableSlot(server);
    const client = await createClient(server);
    await guide.api.put(`/me/blocked-users/${client.id}`).expect(204);

    expect((await postCheckout(server, { client, slot })).status).toBe(409);
  });

  test('allows a checkout after unblocking', async () => {
    const { client, guide, slot } = await createBlockedGuide();

    await client.api.delete(`/me/blocked-users/${guide.id}`).expect(204);

    expect((await postCheckout(server, { client, slot })).status).toBe(201);
  });

  test('returns 409 for the user’s own id', async () => {
    const client = await createClient(server);

    const { body } = await client.api.put(`/me/blocked-users/${client.id}`).expect(409);

    expect(body.error.code).toBe('self_block');
  });
});
