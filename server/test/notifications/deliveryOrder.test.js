import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createHangingCall, listJobs, startTestWorkers } from '../operations/support/jobs.js';
import { cancelAsGuide } from '../support/bookingActions.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createAcceptedHandover, payHandover } from '../support/handoverFactories.js';
import { listNotifications } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { waitUntil } from '../support/polling.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const CANCELLATION = 'Your trip is cancelled';
const REFUND = '$100.00 refunded';

/** Oldest first. */
function listEmailTitles({ email }) {
  const subjects = server.mailbox.listMessages(email).map((message) => message.subject);
  return subjects.map((subject) => subject.split(' · ')[0]).reverse();
}

function listPushTitles({ id }) {
  return server.notifier.messages.filter(({ userId }) => userId === id).map(({ title }) => title);
}

/** Runs `intercept` with the arguments of each send, before the send. */
function interceptSends(adapter, intercept) {
  const { send } = adapter;
  const spy = vi.spyOn(adapter, 'send').mockImplementation(async (...parameters) => {
    await intercept(...parameters);
    return send(...parameters);
  });
  onTestFinished(() => spy.mockRestore());
  return spy;
}

function failEmails(shouldFail) {
  return interceptSends(server.context.mailer, (message) => {
    if (shouldFail(message)) throw new Error('the test fails this email');
  });
}

function failCancellationEmails() {
  return failEmails(({ subject }) => subject.startsWith(CANCELLATION));
}

/** Runs the queued deliveries, and clears the recorded messages. */
async function discardDeliveries() {
  await server.runQueuedJobs();
  server.mailbox.messages = [];
  server.notifier.messages = [];
}

async function createRefundedBooking() {
  const fixture = await createConfirmedBooking(server);
  await discardDeliveries();
  await cancelAsGuide(fixture);
  return fixture;
}

describe('a refund follows its cancellation', () => {
  test('when the first email is slow', async () => {
    const { client } = await createRefundedBooking();
    const slowSend = createHangingCall();
    interceptSends(
      server.context.mailer,
      ({ subject }) => subject.startsWith(CANCELLATION) && slowSend.run(),
    );
    const queuedJobs = await listJobs(server, 'send_notification_email');
    await startTestWorkers(server);
    onTestFinished(slowSend.finish);
    // Every other email's job has run once.
    await waitUntil(async () => {
      const jobIds = (await listJobs(server, 'send_notification_email')).map(({ id }) => id);
      expect(queuedJobs.filter(({ id }) => jobIds.includes(id))).toHaveLength(1);
    });

    slowSend.finish();

    await waitUntil(() => expect(listEmailTitles(client)).toHaveLength(2));
    expect(listEmailTitles(client)).toEqual([CANCELLATION, REFUND]);
  });

  test('when the first email is retried', async () => {
    const { client } = await createRefundedBooking();
    const failure = failCancellationEmails();
    await server.runQueuedJobs();

    failure.mockRestore();
    await server.runQueuedJobs();

    expect(listEmailTitles(client)).toEqual([CANCELLATION, REFUND]);
  });

  test('when the first push is retried', async () => {
    const { client } = await createRefundedBooking();
    const failure = interceptSends(server.notifier, (userId, title) => {
      if (title === CANCELLATION) throw new Error('the test fails this push');
    });
    await server.runQueuedJobs();

    failure.mockRestore();
    await server.runQueuedJobs();

    expect(listPushTitles(client)).toEqual([CANCELLATION, REFUND]);
  });
});

describe('an email that keeps failing', () => {
  test('delays no push', async () => {
    const { client } = await createRefundedBooking();
    failCancellationEmails();

    await server.runQueuedJobs();

    expect(listPushTitles(client)).toEqual([CANCELLATION, REFUND]);
  });

  test('delays no email to the other party', async () => {
    const { client, guide, booking } = await createConfirmedBooking(server);
    failEmails(({ to }) => to === guide.email);
    await client.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

    await server.runQueuedJobs();

    expect(listEmailTitles(client).slice(1)).toEqual([CANCELLATION, REFUND]);
  });

  test('stops delaying the next one after six attempts', async () => {
    const { client } = await createRefundedBooking();
    failCancellationEmails();
    await server.runQueuedJobs();
    await server.queryRows(`SELECT graphile_worker.reschedule_jobs(
      array(SELECT id FROM graphile_worker.jobs WHERE attempts > 0), attempts => 6)`);

    await server.runQueuedJobs();

    expect(listEmailTitles(client)).toEqual([REFUND]);
  });
});

test('a client without an account gets a booking’s emails in order', async () => {
  const client = { email: 'tom@example.com' };
  const fixture = await createOutsideFixture(server, { client_email: client.email });
  await cancelAsGuide(fixture, {});
  const failure = failEmails(({ subject }) => !subject.startsWith(CANCELLATION));
  await server.runQueuedJobs();

  failure.mockRestore();
  await server.runQueuedJobs();

  expect(listEmailTitles(client)).toEqual([expect.any(String), CANCELLATION]);
});

test('a handover’s emails about the new and the original booking arrive in order', async () => {
  const fixture = await createAcceptedHandover(server, await createConfirmedBooking(server));
  await discardDeliveries();
  await payHandover(server, fixture);
  const notifications = (await listNotifications(fixture.client)).slice(0, 3);
  const expectedTitles = notifications.map(({ title }) => title).reverse();
  const failure = failEmails(({ subject }) => subject.startsWith(expectedTitles[0]));
  await server.runQueuedJobs();

  failure.mockRestore();
  await server.runQueuedJobs();

  expect(listEmailTitles(fixture.client)).toEqual(expectedTitles);
});
