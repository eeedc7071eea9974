import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time.js';
import { createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const EMAIL = 'jo@trailhand.test';

async function requestCode(email = EMAIL) {
  await server.api.post('/auth/code/request', { email }).expect(204);
  return server.mailbox.messages[0].text.match(/\d{6}/)[0];
}

function verifyCode(code, email = EMAIL) {
  return server.api.post('/auth/code/verify', { email, code });
}

async function repeatRequest(requestCount, sendRequest) {
  for (let index = 0; index < requestCount; index += 1) await sendRequest();
}

async function createClientWithPassword(overrides) {
  const password_hash = await server.context.passwordHasher.hashPassword('correct horse');
  return createClient(server, { email: EMAIL, password_hash, ...overrides });
}

function signInWithPassword(password, email = EMAIL) {
  return server.api.post('/auth/password', { email, password });
}

describe('code sign-in', () => {
  test('creates an account without roles for a new email', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);

    expect(body.user).toMatchObject({ email: EMAIL, roles: [], has_guide_profile: false });
  });

  test('creates no account until the code is verified', async () => {
    await requestCode();

    expect(await server.queryRows('SELECT FROM users')).toHaveLength(0);
  });

  test('ignores case and surrounding spaces in the email', async () => {
    const client = await createClient(server, { email: EMAIL });

    const { body } = await verifyCode(await requestCode(' Jo@Trailhand.TEST '));

    expect(body.user.id).toBe(client.id);
  });

  test('accepts a code typed with a space in the middle', async () => {
    const code = await requestCode();

    const response = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  test.each(['jo', 'jo@trailhand', 'jo@a.test,eve@b.test', 'jo@a.test\r\nBcc: eve@b.test'])(
    'returns 400 for the email %j',
    async (email) => {
      const { body } = await server.api.post('/auth/code/request', { email }).expect(400);

      expect(body.error.fields.email.code).toBe('invalid_email');
    },
  );

  test('refuses a wrong code', async () => {
    await requestCode();

    const { body } = await verifyCode('1').expect(400);

    expect(body.error.code).toBe('code_incorrect');
  });

  test('refuses a used code', async () => {
    const code = await requestCode();
    await verifyCode(code);

    const { body } = await verifyCode(code).expect(400);

    expect(body.error.code).toBe('code_expired');
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advance(10 * MINUTE_MS);

    const { body } = await verifyCode(code).expect(400);

    expect(body.error.code).toBe('code_expired');
  });

  test('refuses the right code after 5 wrong attempts', async () => {
    const code = await requestCode();
    await repeatRequest(5, () => verifyCode('1'));

    const { body } = await verifyCode(code).expect(400);

    expect(body.error.code).toBe('code_expired');
  });

  test('returns 429 for the sixth code request of an email', async () => {
    await repeatRequest(5, requestCode);

    const { body } = await server.api.post('/auth/code/request', { email: EMAIL }).expect(429);

    expect(body.error.details.limit).toBe(5);
  });

  test('returns 429 for a new code after 20 failed attempts', async () => {
    await repeatRequest(20, () => verifyCode('1'));

    const { body } = await verifyCode(await requestCode()).expect(429);

    expect(body.error.details.limit).toBe(20);
  });

  test('returns 503 when the SMTP server refuses the message', async () => {
    server.mailbox.isFailing = true;

    const { body } = await server.api.post('/auth/code/request', { email: EMAIL }).expect(503);

    expect(body.error.code).toBe('mail_unavailable');
  });

  test('stores the code only as a hash', async () => {
    const code = await requestCode();

    expect(JSON.stringify(await server.queryRows('SELECT * FROM sign_in_codes'))).not.toContain(
      code,
    );
  });
});

describe('password sign-in', () => {
  test('returns a session for the right password', async () => {
    const client = await createClientWithPassword();

    const { body } = await signInWithPassword('correct horse').expect(200);

    expect(body.user.id).toBe(client.id);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    await createClientWithPassword();

    const wrongPassword = await signInWithPassword('wrong horse').expect(401);
    const unknownEmail = await signInWithPassword('wrong horse', 'eve@trailhand.test').expect(401);

    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  test('returns 429 after 10 wrong passwords', async () => {
    await createClientWithPassword();
    await repeatRequest(10, () => signInWithPassword('wrong horse'));

    const { body } = await signInWithPassword('correct horse').expect(429);

    expect(body.error.details.limit).toBe(10);
  });

  test('returns 403 for a suspended account', async () => {
    await createClientWithPassword();
    await server.queryRows('UPDATE users SET suspended_at = created_at');

    const { body } = await signInWithPassword('correct horse').expect(403);

    expect(body.error.code).toBe('account_suspended');
  });
});
