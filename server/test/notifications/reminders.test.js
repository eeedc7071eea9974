import { describe, expect, test } from 'vitest';
import { queueBookingReminders } from '../../src/services/notifications/reminders.js';
import { cancelAsGuide, rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import { createConfirmedBooking, createPendingBooking } from '../support/bookingFactories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

// The default slot starts on Saturday at 16:00Z.
const DAY_BEFORE_SATURDAY = '2027-02-05T16:00:00Z';
const DAY_BEFORE_SUNDAY = '2027-02-06T16:00:00Z';

async function runJobsAt(instant) {
  server.clock.set(instant);
  await server.runDueJobs();
}

async function listReminders(client) {
  return (await listNotificationsOfType(client, 'booking_reminder')).map(({ body }) => body);
}

describe('the reminder before free cancellation ends', () => {
  test('is not sent earlier than 24 hours before', async () => {
    const { client } = await createConfirmedBooking(server);

    await runJobsAt('2027-02-04T15:59:00Z');

    expect(await listReminders(client)).toEqual([]);
  });

  test('names the deadline, and replaces the 24-hour reminder', async () => {
    const { client } = await createConfirmedBooking(server);

    await runJobsAt('2027-02-04T16:00:00Z');
    await runJobsAt('2027-02-04T16:05:00Z');
    await runJobsAt(DAY_BEFORE_SATURDAY);

    expect(await listReminders(client)).toEqual([
      'Emerald Lake by kayak with Nora Lind starts Sat, Feb 6 at 9:00 AM MST. You can cancel for free until Fri, Feb 5 at 9:00 AM MST.',
    ]);
  });

  test('is followed by the 24-hour reminder when the cutoff is 72 hours', async () => {
    const packageOverrides = { cancellation_cutoff_hours: 72 };
    const { client } = await createConfirmedBooking(server, { packageOverrides });

    await runJobsAt('2027-02-02T16:00:00Z');
    await runJobsAt(DAY_BEFORE_SATURDAY);

    expect(await listReminders(client)).toHaveLength(2);
  });
});

describe('the 24-hour reminder', () => {
  test('is not sent earlier for a free trip', async () => {
    const packageOverrides = { price_cents: 0 };
    const { client } = await createConfirmedBooking(server, { packageOverrides });

    await runJobsAt('2027-02-05T15:59:00Z');

    expect(await listReminders(client)).toEqual([]);
  });

  test('is sent once', async () => {
    const { client } = await createConfirmedBooking(server);

    await runJobsAt(DAY_BEFORE_SATURDAY);
    await runJobsAt('2027-02-06T10:00:00Z');

    expect(await listReminders(client)).toEqual([
      'Emerald Lake by kayak with Nora Lind starts Sat, Feb 6 at 9:00 AM MST.',
    ]);
  });

  test('is sent once by simultaneous scans', async () => {
    const { client } = await createConfirmedBooking(server);
    server.clock.set(DAY_BEFORE_SATURDAY);

    await Promise.all([1, 2, 3].map(() => queueBookingReminders(server.context)));

    expect(await listReminders(client)).toHaveLength(1);
  });

  test('announces only Sunday after a move from Saturday', async () => {
    const fixture = await createConfirmedBooking(server);
    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    await runJobsAt(DAY_BEFORE_SATURDAY);
    await runJobsAt(DAY_BEFORE_SUNDAY);

    expect(await listReminders(fixture.client)).toEqual([expect.stringContaining('Sun, Feb 7')]);
  });

  test('is sent again when the booking moves after its reminder', async () => {
    const fixture = await createConfirmedBooking(server);
    await runJobsAt(DAY_BEFORE_SATURDAY);
    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    await runJobsAt(DAY_BEFORE_SUNDAY);

    expect(await listReminders(fixture.client)).toHaveLength(2);
  });

  test('is not sent after a move and a cancellation', async () => {
    const fixture = await createConfirmedBooking(server);
    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);
    await cancelAsGuide(fixture);

    await runJobsAt(DAY_BEFORE_SUNDAY);

    expect(await listReminders(fixture.client)).toEqual([]);
  });

  test('is not sent for a booking made inside the 24 hours', async () => {
    server.clock.set('2027-02-05T20:00:00Z');
    const { client } = await createConfirmedBooking(server);

    await runJobsAt('2027-02-05T20:05:00Z');

    expect(await listReminders(client)).toEqual([]);
  });

  test('is not sent for a request approved inside the 24 hours', async () => {
    server.clock.set('2027-02-05T10:00:00Z');
    const { client, guide, booking } = await createPendingBooking(server);
    server.clock.set('2027-02-05T20:00:00Z');
    await guide.api.post(`/bookings/${booking.id}/approve`).expect(200);

    await runJobsAt('2027-02-05T20:05:00Z');

    expect(await listReminders(client)).toEqual([]);
  });

  test('is not emailed when the booking is cancelled during an SMTP outage', async () => {
    const fixture = await createConfirmedBooking(server);
    server.mailbox.isFailing = true;
    await runJobsAt(DAY_BEFORE_SATURDAY);
    await cancelAsGuide(fixture);

    server.mailbox.isFailing = false;
    await server.runQueuedJobs();

    const subjects = server.mailbox.messages.map(({ subject }) => subject);
    expect(subjects).toContain('Your trip is cancelled · Emerald Lake by kayak');
    expect(subjects).not.toContain('Your trip is coming up · Emerald Lake by kayak');
  });
});

describe('the warning before a request expires', () => {
  const TWELVE_HOURS_BEFORE_EXPIRY = '2027-02-03T00:00:00Z';

  test('is sent once, 12 hours ahead', async () => {
    const { guide } = await createPendingBooking(server);

    await runJobsAt(TWELVE_HOURS_BEFORE_EXPIRY);
    await runJobsAt('2027-02-03T06:00:00Z');

    expect(await listNotificationsOfType(guide, 'request_expiring')).toMatchObject([
      { title: 'Jo Park is waiting for your answer', created_at: '2027-02-03T00:00:00.000Z' },
    ]);
  });

  test('is not sent for an answered request', async () => {
    const { guide, booking } = await createPendingBooking(server);
    await guide.api.post(`/bookings/${booking.id}/approve`).expect(200);

    await runJobsAt(TWELVE_HOURS_BEFORE_EXPIRY);

    expect(await listNotificationsOfType(guide, 'request_expiring')).toEqual([]);
  });

  test('is not sent for a request that arrived with less time left', async () => {
    server.clock.set('2027-02-06T10:00:00Z');
    const { guide } = await createPendingBooking(server);

    await runJobsAt('2027-02-06T10:05:00Z');

    expect(await listNotificationsOfType(guide, 'request_expiring')).toEqual([]);
  });
});
