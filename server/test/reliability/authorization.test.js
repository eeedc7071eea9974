import { describe, expect, test } from 'vitest';
import { createClient, createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createMarketplace } from './marketplace.js';
import {
  buildRequest,
  OPERATIONS,
  OWNED_REQUESTS,
  sendRequest,
  SHARED_REQUESTS,
} from './operations.js';

const server = useTestServer();

const ownedOperations = OPERATIONS.filter(({ operationId }) => operationId in OWNED_REQUESTS);
// In the order of SHARED_REQUESTS, which ends the caller's session last.
const sharedOperations = Object.keys(SHARED_REQUESTS).map((operationId) =>
  OPERATIONS.find((operation) => operation.operationId === operationId),
);

const UNRELATED_USERS = [
  ['another client', () => createClient(server, { display_name: 'Eve' })],
  ['another guide', () => createGuide(server, { display_name: 'Eve', phone: '+14065550199' })],
];

function listPrivateValues({ guide, client, confirmed, outside, feedToken }) {
  const contacts = [guide, client].flatMap((user) => [user.email, user.phone, user.token]);
  return [
    ...contacts,
    guide.payout_account_id,
    feedToken,
    confirmed.reference,
    outside.client_name,
  ];
}

/** Sends the operations in order, and returns `{ operationId, response }` for each. */
async function sendOperations(api, operations, marketplace) {
  const results = [];
  for (const operation of operations) {
    const response = await sendRequest(api, operation, buildRequest(operation, marketplace));
    results.push({ operationId: operation.operationId, response });
  }
  return results;
}

/** Lists the ids of the operations whose response matches. */
async function findOperations(api, operations, marketplace, isMatch) {
  const results = await sendOperations(api, operations, marketplace);
  return results.filter(({ response }) => isMatch(response)).map(({ operationId }) => operationId);
}

function findLeakingOperations(api, operations, marketplace) {
  const privateValues = listPrivateValues(marketplace);
  return findOperations(api, operations, marketplace, ({ text = '' }) =>
    privateValues.some((value) => text.includes(value)),
  );
}

function readBookingData() {
  return Promise.all(
    ['bookings', 'slots', 'packages', 'photos', 'reviews', 'payments', 'time_blocks'].map((table) =>
      server.queryRows(`SELECT * FROM ${table} ORDER BY id`),
    ),
  );
}

test('every operation of openapi.yaml has a request in this suite', () => {
  expect(Object.keys({ ...OWNED_REQUESTS, ...SHARED_REQUESTS }).sort()).toEqual(
    OPERATIONS.map(({ operationId }) => operationId).sort(),
  );
});

// Without this, a refusal below could come from a malformed request instead of authorization.
test.each(ownedOperations)('the owner may call $operationId', async (operation) => {
  const request = buildRequest(operation, await createMarketplace(server));

  const response = await sendRequest(request.owner.api, operation, request);

  expect([200, 201, 204]).toContain(response.status);
});

describe('a visitor', () => {
  test('gets 401 from every operation that is not public', async () => {
    const operations = OPERATIONS.filter(({ isPublic }) => !isPublic);
    const marketplace = await createMarketplace(server);

    const isAccepted = ({ status }) => status !== 401;

    expect(await findOperations(server.api, operations, marketplace, isAccepted)).toEqual([]);
  });

  test('reads no email, phone number, payout account or token from a public operation', async () => {
    const operations = OPERATIONS.filter(({ isPublic }) => isPublic);
    const marketplace = await createMarketplace(server);

    expect(await findLeakingOperations(server.api, operations, marketplace)).toEqual([]);
  });
});

describe.each(UNRELATED_USERS)('%s', (description, createUnrelatedUser) => {
  test("is refused every operation on someone else's resource", async () => {
    const marketplace = await createMarketplace(server);
    const { api } = await createUnrelatedUser();

    const isAccepted = ({ status }) => ![403, 404].includes(status);

    expect(await findOperations(api, ownedOperations, marketplace, isAccepted)).toEqual([]);
  });

  test("changes nothing by trying someone else's resources", async () => {
    const marketplace = await createMarketplace(server);
    const { api } = await createUnrelatedUser();
    const expectedData = await readBookingData();

    await sendOperations(api, ownedOperations, marketplace);

    expect(await readBookingData()).toEqual(expectedData);
  });

  test("reads no one else's private values from the other operations", async () => {
    const marketplace = await createMarketplace(server);
    const { api } = await createUnrelatedUser();

    expect(await findLeakingOperations(api, sharedOperations, marketplace)).toEqual([]);
  });
});

test('no log line holds a token, a password or a contact', async () => {
  const marketplace = await createMarketplace(server);
  await server.api.get(`/calendar-feeds/${marketplace.feedToken}/bookings.ics`).expect(200);
  await sendOperations(marketplace.guide.api, sharedOperations, marketplace);
  await server.runDueJobs();

  const log = server.logLines.join('');
  const secrets = [...listPrivateValues(marketplace), marketplace.inviteToken, 'horse'];

  expect(log).toContain('/calendar-feeds/:token');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
