import { expect, test } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed/index.js';
import { GUIDE_LOGIN_EMAIL, LOGIN_PASSWORD } from '../../dev/seed/logins.js';
import { createApiClient } from '../support/apiClient.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test("the guide login's notifications are newest first", { timeout: 180_000 }, async () => {
  server.clock.set(Date.now());
  await seedEmptyDatabase(server.context);
  const credentials = { email: GUIDE_LOGIN_EMAIL, password: LOGIN_PASSWORD };
  const { body: session } = await server.api.post('/auth/password', credentials).expect(200);

  const api = createApiClient(server.url, session.token);
  const { body } = await api.get('/me/notifications', { limit: 100 }).expect(200);

  const creationTimes = body.items.map((notification) => notification.created_at);
  expect(body.items.map(({ type }) => type)).toContain('review_received');
  expect(creationTimes).toEqual(creationTimes.toSorted().reverse());
});
