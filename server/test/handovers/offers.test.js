import { describe, expect, test } from 'vitest';
import { createConfirmedBooking, createPendingBooking } from '../support/bookingFactories.js';
import { blockUser, createClient, createGuide, readSlot } from '../support/factories.js';
import {
  createAcceptedHandover,
  createHandover,
  createReceiver,
  postAcceptance,
  postAction,
  postOffer,
  readHandover,
} from '../support/handoverFactories.js';
import { listNotifications, listNotificationsOfType } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function readConflictCode(request) {
  return (await request.expect(409)).body.error.code;
}

describe('an offer', () => {
  test('has no receivers for a guide who endorses no one', async () => {
    const { guide, booking } = await createConfirmedBooking(server);

    const { body } = await guide.api.get('/me/handover-options', { booking_id: booking.id });

    expect(body.receivers).toEqual([]);
  });

  test('shows the receiver the time, the party and the price', async () => {
    const { receiver } = await createHandover(server);

    const { body } = await receiver.api.get('/me/handovers').expect(200);

    expect(body.items).toMatchObject([
      { party_size: 2, original_trip: { local_time: '09:00', amount_cents: 10000 } },
    ]);
  });

  test('never tells the receiver who the client is', async () => {
    const fixture = await createAcceptedHandover(server);
    const { receiver, client, booking } = fixture;
    await postAction(client, fixture, 'decline').expect(200);
    await server.runQueuedJobs();

    const text = JSON.stringify([
      await readHandover(receiver, fixture),
      await listNotifications(receiver),
      server.mailbox.listMessages(receiver.email),
    ]);

    const privateValues = [client.display_name, client.email, client.id, booking.id];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  test('returns 404 to the client until the receiver accepts', async () => {
    const { client, handover } = await createHandover(server);

    await client.api.get(`/handovers/${handover.id}`).expect(404);
  });

  test('of a departure makes a handover for each booking and one notification', async () => {
    const { guide, receiver, slot } = await createReceiver(server);
    await createConfirmedBooking(server, { slot });
    const { body: options } = await guide.api.get('/me/handover-options', { slot_id: slot.id });
    const input = { receiver_id: receiver.id, booking_ids: options.bookings.map(({ id }) => id) };

    const { body } = await guide.api.post('/handovers', input).expect(201);

    expect(body.items).toHaveLength(2);
    expect(await listNotificationsOfType(receiver, 'handover_offered')).toMatchObject([
      { title: 'Nora Lind asks you to take 2 bookings' },
    ]);
  });

  test('returns the same handover when it is repeated', async () => {
    const fixture = await createHandover(server);

    const { body } = await postOffer(fixture).expect(201);

    expect(body.items).toMatchObject([{ id: fixture.handover.id }]);
  });

  test("returns 429 after a guide's 50 in a day", async () => {
    const fixture = await createReceiver(server);
    for (let count = 0; count < 50; count += 1) {
      const { body } = await postOffer(fixture).expect(201);
      await postAction(fixture.guide, { handover: body.items[0] }, 'withdraw').expect(200);
    }

    const { body } = await postOffer(fixture).expect(429);

    expect(body.error.details).toMatchObject({ limit_name: 'handover_offers', limit: 50 });
  });

  test('can go to another guide as soon as the first offer has expired', async () => {
    const fixture = await createHandover(server);
    server.clock.set(fixture.handover.expires_at);

    await postOffer(await createReceiver(server, fixture)).expect(201);
  });

  test('returns 409 while another guide has the offer', async () => {
    const fixture = await createReceiver(server, await createHandover(server));

    expect(await readConflictCode(postOffer(fixture))).toBe('handover_exists');
  });

  test('returns 409 for a guide who is not endorsed', async () => {
    const fixture = { ...(await createReceiver(server)), receiver: await createGuide(server) };

    expect(await readConflictCode(postOffer(fixture))).toBe('handover_not_endorsed');
  });

  test('returns 409 for a request', async () => {
    const fixture = await createReceiver(server, await createPendingBooking(server));

    expect(await readConflictCode(postOffer(fixture))).toBe('handover_not_upcoming');
  });

  test('returns 409 for an outside booking without an email', async () => {
    const fixture = await createReceiver(server, await createOutsideFixture(server));

    expect(await readConflictCode(postOffer(fixture))).toBe('handover_client_unreachable');
  });

  test('returns 409 when the client has blocked the receiver', async () => {
    const fixture = await createReceiver(server);
    await blockUser(server, fixture.client, fixture.receiver);

    expect(await readConflictCode(postOffer(fixture))).toBe('handover_receiver_unavailable');
  });
});

describe('accepting', () => {
  test('holds the seats for 48 hours', async () => {
    const fixture = await createHandover(server);

    const { body } = await postAcceptance(fixture).expect(200);

    expect(body.expires_at).toBe('2027-02-03T12:00:00.000Z');
    expect(await readSlot(server, fixture.receiverSlot)).toMatchObject({ seats_available: 2 });
  });

  test('at any time holds the seats until the earlier start', async () => {
    const fixture = await createHandover(server);
    const start = { local_date: '2027-02-02', local_time: '08:00' };

    const { body } = await postAcceptance(fixture, {
      package_id: fixture.receiverPackage.id,
      ...start,
    });

    expect(body).toMatchObject({ state: 'accepted', expires_at: '2027-02-02T15:00:00.000Z' });
  });

  test('emails the client the new trip, the refund and a link to the site', async () => {
    const { client, handover } = await createAcceptedHandover(server);
    await server.runQueuedJobs();

    const email = server.mailbox
      .listMessages(client.email)
      .find(({ subject }) => subject === 'Nora Lind suggests another guide');

    expect(email.text).toContain('Sam Hale can take you on River float on Sat, Feb 6 at 10:00 AM');
    expect(email.text).toContain('$100.00 goes back to your card');
    expect(email.text).toContain(`https://trailhand.test/handover/${handover.id}`);
  });

  test("emails an outside booking's client who has no account", async () => {
    const outside = await createOutsideFixture(server, { client_email: 'eli@trailhand.test' });
    const { handover } = await createAcceptedHandover(server, outside);

    await server.runQueuedJobs();

    const texts = server.mailbox.listMessages('eli@trailhand.test').map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringContaining(`/handover/${handover.id}`));
  });

  test("reaches the Inbox of the account with an outside booking's email", async () => {
    const client = await createClient(server);
    const outside = await createOutsideFixture(server, { client_email: client.email });

    await createAcceptedHandover(server, outside);

    expect(await listNotifications(client)).toMatchObject([{ target: 'handover' }]);
  });

  test("that is withdrawn tells the account with an outside booking's email", async () => {
    const client = await createClient(server);
    const outside = await createOutsideFixture(server, { client_email: client.email });
    const fixture = await createAcceptedHandover(server, outside);

    await postAction(fixture.guide, fixture, 'withdraw').expect(200);

    expect(await listNotificationsOfType(client, 'handover_ended')).toMatchObject([
      { target: 'handover' },
    ]);
  });

  test('keeps the package from being deleted', async () => {
    const { receiver, receiverPackage } = await createAcceptedHandover(server);

    await receiver.api.delete(`/packages/${receiverPackage.id}`).expect(409);
  });

  test('returns 409 without payouts', async () => {
    const fixture = await createHandover(server);
    await server.queryRows('UPDATE guide_profiles SET payouts_enabled = false');

    expect(await readConflictCode(postAcceptance(fixture))).toBe('handover_needs_payouts');
  });

  test('returns 409 when the party does not fit', async () => {
    const fixture = await createHandover(server, undefined, { capacity: 1 });

    expect(await readConflictCode(postAcceptance(fixture))).toBe('slot_full');
  });
});
