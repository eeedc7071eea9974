import { expect, test } from 'vitest';
import {
  createCompletedBooking,
  createConfirmedBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function editAccount(createBooking, changes) {
  const client = await createClient(server, { phone: '+14065550142' });
  const fixture = await createBooking(server, { client });
  await client.api.patch('/me', changes).expect(200);
  return readBooking(fixture);
}

test.each([
  [{ phone: '(406) 555-0199' }, { client_name: 'Jo Park', client_phone: '+14065550199' }],
  [{ phone: '' }, { client_name: 'Jo Park', client_phone: null }],
  [{ display_name: 'Jo Parke' }, { client_name: 'Jo Parke', client_phone: '+14065550142' }],
])('an upcoming booking follows the account edit %j', async (changes, expectedContact) => {
  expect(await editAccount(createConfirmedBooking, changes)).toMatchObject(expectedContact);
});

test('a past booking keeps its phone number', async () => {
  const booking = await editAccount(createCompletedBooking, { phone: '(406) 555-0199' });

  expect(booking.client_phone).toBe('+14065550142');
});
