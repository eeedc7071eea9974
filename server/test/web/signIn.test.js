import { describe, expect, test } from 'vitest';
import { createBrowser, readSignInCode, readText } from '../support/browser.js';
import { createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const EMAIL = 'jo@example.com';

async function requestCode(path = '/sign-in?next=/terms') {
  const browser = createBrowser(server);
  const { path: codePath } = await browser.submit(path, { email: EMAIL });
  return { browser, codePath };
}

describe('sign-in', () => {
  test('returns an existing account to the page that asked for it', async () => {
    await createClient(server, { email: EMAIL });
    const { browser, codePath } = await requestCode();

    const page = await browser.submit(codePath, { code: readSignInCode(server) });

    expect(page.path).toBe('/terms');
  });

  test('makes a new account a named client', async () => {
    const { browser, codePath } = await requestCode();
    const namePage = await browser.submit(codePath, { code: readSignInCode(server) });

    await browser.submit(namePage.path, { display_name: ' Jo Park ' });

    expect(await server.queryRows('SELECT email, display_name, roles FROM users')).toEqual([
      { email: EMAIL, display_name: 'Jo Park', roles: ['client'] },
    ]);
  });

  test('sets an HttpOnly, Secure, SameSite=Lax cookie', async () => {
    const { browser, codePath } = await requestCode();

    const { headers } = await browser.post(codePath, { code: readSignInCode(server) });

    expect(headers['set-cookie'][0]).toMatch(/^trailhand_session=.*HttpOnly; Secure; SameSite=Lax/);
  });

  test('returns 400 with the reason for a wrong code', async () => {
    const { browser, codePath } = await requestCode();

    const page = await browser.post(codePath, { code: '1' }).expect(400);

    expect(readText(page)).toContain('That code isn’t right');
  });

  test('returns 400 and keeps a malformed email', async () => {
    const page = await createBrowser(server).post('/sign-in', { email: 'jo@example' }).expect(400);

    expect(page.text).toMatch(/value="jo@example".*Enter an email like/s);
  });

  test("applies the API's length limit to a field", async () => {
    const email = `${'a'.repeat(250)}@example.com`;

    const page = await createBrowser(server).post('/sign-in', { email }).expect(400);

    expect(readText(page)).toContain('Use 254 characters or fewer');
  });

  test('emails a code whose text also fits the site', async () => {
    await requestCode();

    expect(server.mailbox.messages[0].text).toContain('in the app or on the website');
  });

  test('sends a new code on request', async () => {
    const { browser, codePath } = await requestCode();

    await browser.submit(codePath, { intent: 'resend' });

    expect(server.mailbox.messages).toHaveLength(2);
  });

  test.each(['https://other.test/', '//other.test', '/\\other.test', '/\t/other.test'])(
    'does not redirect to %j',
    async (next) => {
      const browser = createBrowser(server, await createClient(server));

      await browser.get(`/sign-in?${new URLSearchParams({ next })}`).expect('Location', '/trips');
    },
  );
});

describe('the session', () => {
  test('ends on sign-out', async () => {
    const client = await createClient(server);

    await createBrowser(server, client).post('/sign-out').expect(303);

    await client.api.get('/me').expect(401);
  });

  test('leaves a visitor once it has ended', async () => {
    await createBrowser(server, { token: 'ended' }).get('/sign-in').expect(200);
  });

  test('does not authenticate an API request', async () => {
    await createBrowser(server, await createClient(server))
      .get('/me')
      .expect(401);
  });
});

test.each(['https://other.test', 'null'])('returns 403 for a form from %s', async (origin) => {
  const client = await createClient(server);

  await createBrowser(server, client).post('/sign-out').set('Origin', origin).expect(403);

  await client.api.get('/me').expect(200);
});
