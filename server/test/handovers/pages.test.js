import { expect, test } from 'vitest';
import { createBrowser, readHiddenFields, readText } from '../support/browser.js';
import { createClient } from '../support/factories.js';
import {
  createAcceptedHandover,
  createHandover,
  listBookedTitles,
  readHandover,
} from '../support/handoverFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const getPath = ({ handover }) => `/handover/${handover.id}`;

test('a visitor signs in first', async () => {
  const page = await createBrowser(server).open(getPath(await createAcceptedHandover(server)));

  expect(page.path).toMatch(/^\/sign-in\?next=%2Fhandover/);
});

test('another account gets 404 and is asked for the right email', async () => {
  const browser = createBrowser(server, await createClient(server));

  const page = await browser.open(getPath(await createAcceptedHandover(server)));

  expect(page.status).toBe(404);
  expect(readText(page)).toContain('Use another email');
});

test("the client's booking links to the offer", async () => {
  const fixture = await createAcceptedHandover(server);

  const page = await createBrowser(server, fixture.client).open(`/trips/${fixture.booking.id}`);

  expect(page.text).toContain(`href="${getPath(fixture)}"`);
});

test('the client pays and ends with the new trip', async () => {
  const fixture = await createAcceptedHandover(server);
  const browser = createBrowser(server, fixture.client);
  const fields = readHiddenFields(await browser.open(getPath(fixture)));
  const { headers } = await browser.post(getPath(fixture), { ...fields, intent: 'pay' });
  await server.gateway.submitCard(headers.location.split('/').at(-1));
  const [checkout] = await server.queryRows(
    'SELECT id FROM checkouts WHERE handover_id IS NOT NULL',
  );

  const page = await browser.open(`${getPath(fixture)}/return/${checkout.id}`);

  expect(readText(page)).toContain('You’re booked!');
  expect(await listBookedTitles(fixture)).toEqual(['River float']);
});

test('the client declines', async () => {
  const fixture = await createAcceptedHandover(server);

  const page = await createBrowser(server, fixture.client).submit(getPath(fixture), {
    intent: 'decline',
  });

  expect(readText(page)).toContain('You declined the new trip. The original booking stands.');
});

test('the receiver accepts with a typed total', async () => {
  const fixture = await createHandover(server);
  const browser = createBrowser(server, fixture.receiver);
  const start = {
    package_id: fixture.receiverPackage.id,
    local_date: '2027-02-06',
    local_time: '10:00',
  };
  expect(readText(await browser.open(getPath(fixture)))).toContain('USD · River float');

  await browser.submit(getPath(fixture), { ...start, amount: '$95.50', intent: 'accept' });

  expect((await readHandover(fixture.client, fixture)).proposed_trip.amount_cents).toBe(9550);
});

test('the sender withdraws', async () => {
  const fixture = await createHandover(server);

  const page = await createBrowser(server, fixture.guide).submit(getPath(fixture), {
    intent: 'withdraw',
  });

  expect(readText(page)).toContain('You withdrew the offer.');
});
