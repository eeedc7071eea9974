import { describe, expect, test } from 'vitest';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

/** Requests a code for a new email through a proxy that reports each address, in order. */
async function requestCodesFrom(production, forwardedAddresses) {
  const statuses = [];
  for (const [index, address] of forwardedAddresses.entries()) {
    const response = await production.api
      .post('/auth/code/request', { email: `user-${index}@trailhand.test` })
      .set('X-Forwarded-For', address);
    statuses.push(response.status);
  }
  return statuses;
}

test('two processes share the limit of 5 code requests per email', async () => {
  const processes = await Promise.all([
    startProductionServer(server),
    startProductionServer(server),
  ]);

  const responses = await Promise.all(
    [...processes, ...processes, ...processes].map(({ api }) =>
      api.post('/auth/code/request', { email: 'jo@trailhand.test' }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

describe('a limit of 1 sign-in per IP address', () => {
  const BEHIND_PROXY = { SIGN_IN_LIMIT_PER_IP: 1, TRUSTED_PROXY_COUNT: 1 };

  test('counts each client of a trusted proxy separately', async () => {
    const production = await startProductionServer(server, BEHIND_PROXY);

    const statuses = await requestCodesFrom(production, ['192.0.2.1', '192.0.2.2', '192.0.2.1']);

    expect(statuses).toEqual([204, 204, 429]);
  });

  test('counts only the address that the trusted proxy appended', async () => {
    const production = await startProductionServer(server, BEHIND_PROXY);

    const statuses = await requestCodesFrom(production, ['192.0.2.1', '192.0.2.2, 192.0.2.1']);

    expect(statuses).toEqual([204, 429]);
  });

  test('counts each client of a private proxy separately by default', async () => {
    const production = await startProductionServer(server, { SIGN_IN_LIMIT_PER_IP: 1 });

    const statuses = await requestCodesFrom(production, [
      '192.0.2.1, 10.0.0.5',
      '192.0.2.2, 10.0.0.5',
      '192.0.2.3, 192.0.2.1, 10.0.0.5',
    ]);

    expect(statuses).toEqual([204, 204, 429]);
  });

  test('ignores X-Forwarded-For when TRUSTED_PROXY_COUNT is 0', async () => {
    const environment = { SIGN_IN_LIMIT_PER_IP: 1, TRUSTED_PROXY_COUNT: 0 };
    const production = await startProductionServer(server, environment);

    const statuses = await requestCodesFrom(production, ['192.0.2.1', '192.0.2.2']);

    expect(statuses).toEqual([204, 429]);
  });
});
