import { expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { createClient, createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const PATH = '/account/delete';

const listDeletedUsers = () =>
  server.queryRows('SELECT id FROM users WHERE deleted_at IS NOT NULL');

test('deletes the account', async () => {
  const client = await createClient(server);

  const page = await createBrowser(server, client).submit(PATH, { confirmed_user_id: client.id });

  expect(readText(page)).toContain('Your account is deleted');
  expect(await listDeletedUsers()).toEqual([{ id: client.id }]);
});

test('leads a visitor to sign-in', async () => {
  const page = await createBrowser(server).open(PATH);

  expect(page.path).toBe('/sign-in?next=%2Faccount%2Fdelete');
});

test('deletes nothing when the form was rendered for another account', async () => {
  const [client, otherClient] = [await createClient(server), await createClient(server)];

  await createBrowser(server, client).submit(PATH, { confirmed_user_id: otherClient.id });

  expect(await listDeletedUsers()).toEqual([]);
});

test('lists an upcoming trip in place of the form', async () => {
  const { client } = await createConfirmedBooking(server);

  const text = readText(await createBrowser(server, client).open(PATH));

  expect(text).toContain('Settle these first 1 upcoming trip');
  expect(text).not.toContain('Delete my account');
});

test('returns 409 when a trip was booked after the page was rendered', async () => {
  const { client } = await createConfirmedBooking(server);

  const page = await createBrowser(server, client)
    .post(PATH, { confirmed_user_id: client.id })
    .expect(409);

  expect(readText(page)).toContain('nothing was deleted');
});

test('warns a guide that their business is deleted too', async () => {
  const page = await createBrowser(server, await createGuide(server)).open(PATH);

  expect(readText(page)).toContain('Your guide business');
});
