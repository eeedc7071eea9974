const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const SEED_PASSWORD = 'trailhand-dev';

/** Returns `get`, `post`, `put`, `patch` and `delete`, which resolve to the body or throw. */
function createHttpClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        Accept: 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * The `api` fixture: a visitor's HTTP client and the dev endpoints. An account is the same client
 * with a session, plus `token` and `user`.
 */
function createApi(url, { onClockAdvance }) {
  const visitor = createHttpClient(url);
  const createAccount = (session) => ({ ...createHttpClient(url, session.token), ...session });

  async function listMail(email) {
    return (await visitor.get(`/dev/mailbox?to=${encodeURIComponent(email)}`)).items;
  }

  async function getSignInCode(email) {
    const findCode = async () =>
      (await listMail(email)).map((mail) => mail.subject.match(/\b\d{6}\b/)?.[0]).find(Boolean);
    await expect.poll(findCode).toBeDefined();
    return findCode();
  }

  async function createUser({
    name = 'Jo Rivera',
    roles = ['client'],
    email = createEmail(),
  } = {}) {
    await visitor.post('/auth/code/request', { email });
    const code = await getSignInCode(email);
    const account = createAccount(await visitor.post('/auth/code/verify', { email, code }));
    return { ...account, user: await account.patch('/me', { display_name: name, roles }) };
  }

  async function signIn(email, password = SEED_PASSWORD) {
    return createAccount(await visitor.post('/auth/password', { email, password }));
  }

  function advanceClock(seconds) {
    onClockAdvance();
    return visitor.post('/dev/clock', { advance_seconds: seconds });
  }

  async function listPayments() {
    return (await visitor.get('/dev/payments')).items;
  }

  return {
    ...visitor,
    url,
    listMail,
    getSignInCode,
    createUser,
    signIn,
    advanceClock,
    listPayments,
  };
}

module.exports = { createApi, createEmail };
