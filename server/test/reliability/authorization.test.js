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

const STRANGERS = [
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

/** Sends each operation in turn, and lists the ids of those whose response matches. */
async function findOperations(api, operations, marketplace, isMatch) {
  const operationIds = [];
  for (const operation of operations) {
    const response = await sendRequest(api, operation, buildRequest(operation, marketplace));
    if (isMatch(response)) operationIds.push(operation.operationId);
  }
  return operationIds;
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

describe.each(STRANGERS)('%s', (description, createStranger) => {
  test("is refused every operation on someone else's resource", async () => {
    const marketplace = await createMarketplace(server);
    const { api } = await createStranger();

    const isAccepted = ({ status }) => ![403, 404].includes(status);

    expect(await findOperations(api, ownedOperations, marketplace, isAccepted)).toEqual([]);
  });

  test("changes nothing by trying someone else's resources", async () => {
    const marketplace = await createMarketplace(server);
    const { api } = await createStranger();
    const expectedData = await readBookingData();

    await findOperations(api, ownedOperations, marketplace, () => false);

    expect(await readBookingData()).toEqual(expectedData);
  });

  test("reads no one else's private values from the other operations", async () => {
    const marketplace = await createMarketplace(server);
    const { api } = await createStranger();

    expect(await findLeakingOperations(api, sharedOperations, marketplace)).toEqual([]);
  });
});

test('no log line holds a token, a password or a contact', async () => {
  const marketplace = await createMarketplace(server);
  await server.api.get(`/calendar-feeds/${marketplace.feedToken}/bookings.ics`).expect(200);
  await findOperations(marketplace.guide.api, sharedOperations, marketplace, () => false);
  await server.runDueJobs();

  const log = server.logLines.join('');
  const secrets = [...listPrivateValues(marketplace), marketplace.inviteToken, 'horse'];

  expect(log).toContain('/calendar-feeds/:token');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
