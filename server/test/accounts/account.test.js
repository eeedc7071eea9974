import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time.js';
import { authenticateToken, createSession } from '../../src/services/accounts/sessions.js';
import { createApiClient } from '../support/apiClient.js';
import { createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('sessions', () => {
  test('returns 401 without a token', async () => {
    const { body } = await server.api.get('/me').expect(401);

    expect(body.error.code).toBe('unauthenticated');
  });

  test('gives each of several simultaneous lookups the user of its own token', async () => {
    const clients = [await createClient(server), await createClient(server)];
    const tokens = [clients[1].token, 'unknown', clients[0].token];

    const results = await Promise.allSettled(
      tokens.map((token) => authenticateToken(server.context, token)),
    );

    expect(results).toMatchObject([
      { value: { id: clients[1].id } },
      { reason: { code: 'unauthenticated' } },
      { value: { id: clients[0].id } },
    ]);
  });

  test('refuses a token after sign-out', async () => {
    const client = await createClient(server);

    await client.api.delete('/auth/session').expect(204);

    expect((await client.api.get('/me')).status).toBe(401);
  });

  test('refuses a token that was unused for 90 days', async () => {
    const client = await createClient(server);

    server.clock.advance(90 * DAY_MS);

    expect((await client.api.get('/me')).status).toBe(401);
  });

  test('keeps a token that is in use beyond 90 days', async () => {
    const client = await createClient(server);
    server.clock.advance(60 * DAY_MS);
    await client.api.get('/me');

    server.clock.advance(60 * DAY_MS);

    expect((await client.api.get('/me')).status).toBe(200);
  });

  test('the maintenance job deletes expired sessions', async () => {
    await createClient(server);
    server.clock.advance(90 * DAY_MS);

    await server.runDueJobs();

    expect(await server.queryRows('SELECT FROM sessions')).toHaveLength(0);
  });
});

describe('PATCH /me', () => {
  test('saves the trimmed name and the roles', async () => {
    const client = await createClient(server);

    const { body } = await client.api.patch('/me', { display_name: ' Zoë ', roles: ['guide'] });

    expect(body).toMatchObject({ display_name: 'Zoë', roles: ['guide'] });
  });

  test('names display_name as required when it holds only spaces', async () => {
    const client = await createClient(server);

    const { body } = await client.api.patch('/me', { display_name: '  ' }).expect(400);

    expect(body.error.fields.display_name.code).toBe('required');
  });

  test.each([
    ['+61 491 570 156', 'en-US', '+61491570156'],
    ['0491 570 156', 'en-AU', '+61491570156'],
    ['(406) 555-0142', 'en-US', '+14065550142'],
    ['06.12.34.56.78', 'fr-FR', '+33612345678'],
    ['', 'en-US', null],
  ])('stores the phone %j from a %s device as %s', async (phone, locale, expectedPhone) => {
    const client = await createClient(server);

    const { body } = await client.api.patch('/me', { phone }).set('Accept-Language', locale);

    expect(body.phone).toBe(expectedPhone);
  });

  test('returns 400 for an incomplete phone number', async () => {
    const client = await createClient(server);

    const { body } = await client.api.patch('/me', { phone: '555' }).expect(400);

    expect(body.error.fields.phone.code).toBe('invalid_phone');
  });
});

describe('PUT /me/password', () => {
  test('sets a password that signs in, spaces included', async () => {
    const { api, email } = await createClient(server);

    await api.put('/me/password', { password: ' two words ' }).expect(204);

    const response = await server.api.post('/auth/password', { email, password: ' two words ' });
    expect(response.status).toBe(200);
  });

  test('ends the other sessions', async () => {
    const client = await createClient(server);
    const { token } = await createSession(server.context, client, 'code');

    await client.api.put('/me/password', { password: 'correct horse' });

    expect((await createApiClient(server.url, token).get('/me')).status).toBe(401);
  });

  test('requires verification more than 10 minutes after a code sign-in', async () => {
    const client = await createClient(server);
    server.clock.advance(11 * MINUTE_MS);

    const { body } = await client.api.put('/me/password', { password: 'correct horse' });

    expect(body.error.fields.current_password.code).toBe('verification_required');
  });

  test.each([
    ['correct horse', 204],
    ['wrong horse', 400],
  ])('answers current_password %j with %i', async (currentPassword, expectedStatus) => {
    const client = await createClient(server);
    await client.api.put('/me/password', { password: 'correct horse' });
    server.clock.advance(11 * MINUTE_MS);

    const response = await client.api.put('/me/password', {
      password: 'another horse',
      current_password: currentPassword,
    });

    expect(response.status).toBe(expectedStatus);
  });

  test('returns 400 for a wrong current_password just after a code sign-in', async () => {
    const client = await createClient(server);
    await client.api.put('/me/password', { password: 'correct horse' });

    const { body } = await client.api
      .put('/me/password', { password: 'another horse', current_password: 'wrong horse' })
      .expect(400);

    expect(body.error.fields.current_password.code).toBe('password_incorrect');
  });

  test('does not count a correct current_password against the 10 wrong passwords', async () => {
    const { api, email } = await createClient(server);
    const password = 'correct horse';
    await api.put('/me/password', { password });
    server.clock.advance(11 * MINUTE_MS);
    for (let count = 0; count < 9; count += 1) {
      await server.api.post('/auth/password', { email, password: 'wrong horse' }).expect(401);
    }

    await api.put('/me/password', { password, current_password: password }).expect(204);

    expect((await server.api.post('/auth/password', { email, password })).status).toBe(200);
  });

  test.each([
    ['7 characters', '1234567', { code: 'too_short', limit: 8 }],
    ['75 bytes', '山'.repeat(25), { code: 'too_long', limit: 72 }],
  ])('refuses a password of %s', async (description, password, expectedError) => {
    const client = await createClient(server);

    const { body } = await client.api.put('/me/password', { password }).expect(400);

    expect(body.error.fields.password).toMatchObject(expectedError);
  });
});
