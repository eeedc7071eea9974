import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/time.js';
import { cancelAsGuide, rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import {
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createClient } from '../support/factories.js';
import { listNotifications, receiveEmail } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { parseEvents } from './support.js';

const server = useTestServer();

function listPushes(user) {
  return server.notifier.messages.filter((message) => message.userId === user.id);
}

describe('channels', () => {
  test('pushes the title and body of the in-app notification', async () => {
    const { client } = await createConfirmedBooking(server);

    await server.runQueuedJobs();

    const [{ title, body }] = await listNotifications(client);
    expect(listPushes(client)).toEqual([{ userId: client.id, title, body }]);
  });

  test.each(['mailbox', 'notifier'])(
    'delivers once on each channel after an outage of the %s',
    async (channelName) => {
      server[channelName].isFailing = true;
      const { client } = await createConfirmedBooking(server);
      await server.runQueuedJobs();

      server[channelName].isFailing = false;
      await server.runQueuedJobs();

      expect(server.mailbox.listMessages(client.email)).toHaveLength(1);
      expect(listPushes(client)).toHaveLength(1);
    },
  );

  test('keeps the booking while both channels fail', async () => {
    server.mailbox.isFailing = true;
    server.notifier.isFailing = true;

    const fixture = await createConfirmedBooking(server);
    await server.runQueuedJobs();

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });

  test('emails without a notifier', async () => {
    server.context.notifier = null;
    const { client } = await createConfirmedBooking(server);

    await server.runQueuedJobs();

    expect(server.mailbox.listMessages(client.email)).toHaveLength(1);
  });

  test('leaves no job in the queue without a notifier', async () => {
    server.context.notifier = null;
    await createConfirmedBooking(server);

    await server.runQueuedJobs();

    expect(await server.queryRows('SELECT id FROM graphile_worker.jobs')).toEqual([]);
  });
});

describe('the client of an outside booking', () => {
  test('gets a link that the app does not take over', async () => {
    const fixture = await createOutsideFixture(server, { client_email: 'tom@example.com' });

    await cancelAsGuide(fixture, {});

    const email = await receiveEmail(server, 'tom@example.com');
    expect(email.subject).toBe('Your trip is cancelled · Emerald Lake by kayak');
    expect(email.text).toContain(`https://trailhand.test/trips/${fixture.booking.id}?key=`);
  });

  test('is given the guide’s email address and phone number', async () => {
    const { guide } = await createOutsideFixture(server, { client_email: 'tom@example.com' });

    const { replyTo, text } = await receiveEmail(server, 'tom@example.com');

    expect(replyTo).toEqual({ name: 'Nora Lind', address: guide.email });
    expect(text).toContain('Guide’s phone: +14065550100');
  });

  test('gets no push', async () => {
    const fixture = await createOutsideFixture(server, { client_email: 'tom@example.com' });
    await cancelAsGuide(fixture, {});

    await server.runQueuedJobs();

    expect(server.notifier.messages).toEqual([]);
  });

  test('gets nothing without an email address', async () => {
    await cancelAsGuide(await createOutsideFixture(server), {});

    await server.runQueuedJobs();

    expect(server.mailbox.messages).toEqual([]);
  });
});

describe('emails', () => {
  test('gives the meeting point in a confirmation', async () => {
    const packageOverrides = { meeting_point_name: 'City Beach boat ramp' };
    const { client } = await createConfirmedBooking(server, { packageOverrides });

    const { text } = await receiveEmail(server, client.email);

    expect(text).toContain('Meeting point: City Beach boat ramp');
  });

  test('gives the amount paid and the end of free cancellation in a confirmation', async () => {
    const { client } = await createConfirmedBooking(server);

    const { text } = await receiveEmail(server, client.email);

    expect(text).toContain('Paid: $100.00\nCancellation: Free until Fri, Feb 5 at 9:00 AM MST');
  });

  test('promises no free cancellation once it has ended', async () => {
    const packageOverrides = { cancellation_cutoff_hours: 720 };
    const { client } = await createConfirmedBooking(server, { packageOverrides });

    expect((await receiveEmail(server, client.email)).text).not.toContain('Free until');
  });

  test("gives the booking's link in a confirmation", async () => {
    const { client, booking } = await createConfirmedBooking(server);

    const { text } = await receiveEmail(server, client.email);

    expect(text).toContain(`View booking: https://trailhand.test/b/${booking.id}`);
  });

  test('attaches the booking to a confirmation as an .ics file', async () => {
    const { client } = await createConfirmedBooking(server);

    const { attachments } = await receiveEmail(server, client.email);

    expect(parseEvents(attachments[0].content)).toMatchObject([
      {
        summary: 'Emerald Lake by kayak with Nora Lind',
        startsAt: '2027-02-06T16:00:00Z',
        endsAt: '2027-02-06T19:00:00Z',
      },
    ]);
  });

  test('attaches a newer version of the same event to a reschedule', async () => {
    const fixture = await createConfirmedBooking(server);
    const confirmation = await receiveEmail(server, fixture.client.email);
    const [originalEvent] = parseEvents(confirmation.attachments[0].content);
    server.clock.advance(HOUR_MS);

    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    const { attachments } = await receiveEmail(server, fixture.client.email);
    const [event] = parseEvents(attachments[0].content);
    expect(event).toMatchObject({ uid: originalEvent.uid, startsAt: SUNDAY_AT_NINE });
    expect(event.sequence).toBeGreaterThan(originalEvent.sequence);
  });

  test('attaches the cancellation of the same event to a cancellation', async () => {
    const fixture = await createConfirmedBooking(server);
    const confirmation = await receiveEmail(server, fixture.client.email);
    const [{ uid }] = parseEvents(confirmation.attachments[0].content);

    await cancelAsGuide(fixture, { refund_cents: 0 });

    const [{ content }] = (await receiveEmail(server, fixture.client.email)).attachments;
    expect(String(content)).toContain('METHOD:CANCEL');
    expect(parseEvents(content)).toMatchObject([{ uid, status: 'CANCELLED', sequence: 1 }]);
  });

  test('cancels the event of a declined request that the client had downloaded', async () => {
    const { client, guide, booking } = await createPendingBooking(server);
    await client.api.get(`/bookings/${booking.id}/calendar.ics`).expect(200);
    await server.runQueuedJobs();

    await guide.api.post(`/bookings/${booking.id}/decline`, {}).expect(200);

    const [{ content }] = (await receiveEmail(server, client.email)).attachments;
    expect(parseEvents(content)).toMatchObject([{ status: 'CANCELLED' }]);
  });

  test('attaches nothing to the decline of a request that is in no calendar', async () => {
    const { client, guide, booking } = await createPendingBooking(server);
    await server.runQueuedJobs();

    await guide.api.post(`/bookings/${booking.id}/decline`, {}).expect(200);

    expect((await receiveEmail(server, client.email)).attachments).toEqual([]);
  });

  test('sends the guide’s reply to the client', async () => {
    const { client, guide } = await createConfirmedBooking(server);

    const { replyTo } = await receiveEmail(server, guide.email);

    expect(replyTo).toEqual({ name: 'Jo Park', address: client.email });
  });

  test('escapes markup in the HTML part', async () => {
    const client = await createClient(server, { display_name: '<img src=x onerror=alert(1)>' });
    const { guide } = await createConfirmedBooking(server, { client });

    const { html } = await receiveEmail(server, guide.email);

    expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
    expect(html).not.toContain('<img');
  });

  test('keeps a title with line breaks inside the Subject header', async () => {
    const packageOverrides = { title: 'Kayak\r\nBcc: eve@example.com' };
    const { client } = await createConfirmedBooking(server, { packageOverrides });

    const { subject } = await receiveEmail(server, client.email);

    expect(subject).toBe('Your trip is confirmed · Kayak Bcc: eve@example.com');
    expect(server.mailbox.listMessages('eve@example.com')).toEqual([]);
  });
});
