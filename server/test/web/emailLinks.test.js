import { expect, test } from 'vitest';
import { withTransaction } from '../../src/database/transactions.js';
import { queueNotification } from '../../src/services/notifications/notifications.js';
import { handoverNotifications } from '../../src/views/notifications/handovers.js';
import { NOTIFICATION_TYPES } from '../../src/views/notifications/index.js';
import { createBrowser, readText } from '../support/browser.js';
import { useTestServer } from '../support/server.js';
import { createWaiverBooking } from '../waivers/support.js';

const server = useTestServer();

// A handover's emails need a handover, and are opened by its own tests.
const CLIENT_TYPES = Object.keys(NOTIFICATION_TYPES).filter(
  (type) => NOTIFICATION_TYPES[type].client && !(type in handoverNotifications),
);

/** Queues one notification of each type, and returns the emails that they become. */
async function sendEachType({ client, booking }) {
  await server.runQueuedJobs();
  server.mailbox.messages = [];
  const { slot_id, package_id, package_title, starts_at, local_date, time_zone } = booking;
  const slotData = { slot_id, package_id, package_title, starts_at, local_date, time_zone };
  const data = { ...slotData, party_size: 2, amount_cents: 1000, refund_cents: 0, currency: 'USD' };
  await withTransaction(server.database, async (transaction) => {
    for (const type of CLIENT_TYPES) {
      const event = { type, recipient: 'client', bookingId: booking.id, data };
      await queueNotification(server.context, transaction, event);
    }
  });
  await server.runQueuedJobs();
  return server.mailbox.listMessages(client.email);
}

test('the button of each email to a client opens the trip without the app or sign-in', async () => {
  const emails = await sendEachType(await createWaiverBooking(server, { deposit_percent: 30 }));

  expect(emails).toHaveLength(CLIENT_TYPES.length);
  for (const { subject, text } of emails) {
    const buttonUrl = text.match(/https:\/\/trailhand\.test\S+/g).at(-1);
    const page = await createBrowser(server).open(buttonUrl);
    expect(page.status, subject).toBe(200);
    expect(readText(page), subject).toContain('Emerald Lake by kayak');
  }
});
