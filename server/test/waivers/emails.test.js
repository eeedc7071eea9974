import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/domain/time.js';
import { createBrowser } from '../support/browser.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { createWaiverBooking, signWaiver } from './support.js';

const server = useTestServer();

async function runJobsBeforeStart({ booking }, leadTimeMs) {
  server.clock.set(Date.parse(booking.starts_at) - leadTimeMs);
  await server.runDueJobs();
}

const listReminders = ({ client }) => listNotificationsOfType(client, 'guest_form_reminder');

test('the confirmation links to the guest form', async () => {
  const { client, booking } = await createWaiverBooking(server);

  const email = await receiveEmail(server, client.email);

  expect(email.text).toContain(booking.guest_form.url);
});

test("the site's booking page links to the guest form", async () => {
  const { client, booking } = await createWaiverBooking(server);

  const { text } = await createBrowser(server, client).get(`/trips/${booking.id}`);

  expect(text).toContain(`href="${booking.guest_form.url}"`);
});

test('an unsigned party is reminded once, from 3 days ahead', async () => {
  const fixture = await createWaiverBooking(server);
  const reminderCounts = [];

  for (const leadTimeMs of [3 * DAY_MS + HOUR_MS, 3 * DAY_MS, 3 * DAY_MS - HOUR_MS]) {
    await runJobsBeforeStart(fixture, leadTimeMs);
    reminderCounts.push((await listReminders(fixture)).length);
  }

  expect(reminderCounts).toEqual([0, 1, 1]);
});

test('the reminder is safe to forward: it links to the form and not to the booking', async () => {
  const fixture = await createWaiverBooking(server);
  await server.runQueuedJobs();
  await runJobsBeforeStart(fixture, 3 * DAY_MS);

  const { text } = await receiveEmail(server, fixture.client.email);

  expect(text.match(/http\S+/g)).toEqual([fixture.booking.guest_form.url]);
});

test('a party that has signed is not reminded', async () => {
  const fixture = await createWaiverBooking(server);
  await signWaiver(server, fixture, 'Ana Diaz');
  await signWaiver(server, fixture, 'Ben Diaz');

  await runJobsBeforeStart(fixture, 3 * DAY_MS);

  expect(await listReminders(fixture)).toEqual([]);
});
