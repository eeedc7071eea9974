import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { cancelAsGuide } from '../support/bookingActions.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import {
  blockUser,
  createBookableSlot,
  createClient,
  createSlot,
  readSlot,
} from '../support/factories.js';
import {
  listNotifications,
  listNotificationsOfType,
  receiveEmail,
} from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { createTimeBlock, SATURDAY } from './support.js';

const server = useTestServer();

const joinWaitlist = (client, slot, party_size) =>
  client.api.put(`/slots/${slot.id}/waitlist`, { party_size });

/** A slot of 4 seats that two bookings of 2 fill. `booking` is the first. */
async function createFullSlot() {
  const fixture = await createConfirmedBooking(server);
  await createConfirmedBooking(server, { slot: fixture.slot });
  return fixture;
}

async function createWaitingParty(partySize = 2) {
  const fixture = await createFullSlot();
  const waitingClient = await createClient(server);
  await joinWaitlist(waitingClient, fixture.slot, partySize).expect(204);
  return { ...fixture, waitingClient };
}

async function countNotices({ waitingClient }) {
  await server.runQueuedJobs();
  return (await listNotificationsOfType(waitingClient, 'waitlist_seats_free')).length;
}

async function listEntries({ waitingClient }) {
  return (await waitingClient.api.get('/me/waitlist').expect(200)).body.items;
}

describe('PUT /slots/:id/waitlist', () => {
  test('shows the guide the party once, with its latest size', async () => {
    const { guide, slot, waitingClient } = await createWaitingParty();

    await joinWaitlist(waitingClient, slot, 3).expect(204);

    expect((await guide.api.get(`/slots/${slot.id}`)).body.waitlist_party_sizes).toEqual([3]);
  });

  test('returns 409 when the party fits', async () => {
    const { slot } = await createConfirmedBooking(server);

    const { body } = await joinWaitlist(await createClient(server), slot, 2).expect(409);

    expect(body.error.code).toBe('seats_available');
  });

  test('returns 400 for a party above the capacity', async () => {
    const { slot } = await createFullSlot();

    const { body } = await joinWaitlist(await createClient(server), slot, 5).expect(400);

    expect(body.error.fields.party_size).toMatchObject({ code: 'too_large', limit: 4 });
  });

  test('returns 409 for a slot in blocked time', async () => {
    const { guide, slot } = await createBookableSlot(server);
    await createTimeBlock(guide);

    const { body } = await joinWaitlist(await createClient(server), slot, 2).expect(409);

    expect(body.error.code).toBe('slot_unavailable');
  });

  test('returns 400 for the 21st waitlist', async () => {
    const { tripPackage, slot } = await createFullSlot();
    const client = await createClient(server);
    for (let day = 10; day < 30; day += 1) {
      const overrides = { starts_at: `2027-03-${day}T16:00:00Z`, seats_left: 0 };
      await joinWaitlist(client, await createSlot(server, tripPackage, overrides), 2).expect(204);
    }

    const { body } = await joinWaitlist(client, slot, 2).expect(400);

    expect(body.error.code).toBe('waitlist_limit_reached');
  });
});

describe('a waiting party', () => {
  test('is emailed a link to the day when a cancellation makes room', async () => {
    const fixture = await createWaitingParty();

    await cancelAsGuide(fixture);

    await server.runQueuedJobs();
    const { text } = await receiveEmail(server, fixture.waitingClient.email);
    expect(text).toContain(`/p/${fixture.tripPackage.id}?date=${SATURDAY}&party_size=2`);
  });

  test('holds no seat', async () => {
    const fixture = await createWaitingParty();

    await cancelAsGuide(fixture);

    expect((await readSlot(server, fixture.slot)).seats_available).toBe(2);
  });

  test('is not told of too few seats', async () => {
    const fixture = await createWaitingParty(3);

    await cancelAsGuide(fixture);

    expect(await countNotices(fixture)).toBe(0);
  });

  test.each([
    ['slot', ({ slot }) => `/slots/${slot.id}`],
    ['package', ({ tripPackage }) => `/packages/${tripPackage.id}`],
  ])("is told when the %s's capacity grows", async (name, getPath) => {
    const fixture = await createWaitingParty();

    await fixture.guide.api.patch(getPath(fixture), { capacity: 6 }).expect(200);

    expect(await countNotices(fixture)).toBe(1);
  });

  test('is told of seats in blocked time only when it is unblocked', async () => {
    const fixture = await createWaitingParty();
    const timeBlock = await createTimeBlock(fixture.guide);
    await cancelAsGuide(fixture);
    const countWhileBlocked = await countNotices(fixture);

    await fixture.guide.api.delete(`/time-blocks/${timeBlock.id}`).expect(204);

    expect([countWhileBlocked, await countNotices(fixture)]).toEqual([0, 1]);
  });

  test('is not told again of seats that stay free', async () => {
    const fixture = await createWaitingParty();
    await cancelAsGuide(fixture);
    await server.runDueJobs();
    server.clock.advance(2 * DAY_MS);

    await server.runDueJobs();

    expect(await countNotices(fixture)).toBe(1);
  });

  test('is told of a second opening only a day after the first', async () => {
    const fixture = await createWaitingParty();
    const { guide, slot } = fixture;
    await cancelAsGuide(fixture);
    await server.runDueJobs();
    const { booking } = await createConfirmedBooking(server, { slot });
    await server.runDueJobs();
    await cancelAsGuide({ guide, booking });
    const countOnFirstDay = await countNotices(fixture);
    server.clock.advance(DAY_MS);

    await server.runDueJobs();

    expect([countOnFirstDay, await countNotices(fixture)]).toEqual([1, 2]);
  });

  test('is not told after the guide blocks the client', async () => {
    const fixture = await createWaitingParty();
    await blockUser(server, fixture.guide, fixture.waitingClient);

    await cancelAsGuide(fixture);

    expect(await countNotices(fixture)).toBe(0);
  });

  test('is told once that the slot is cancelled, and not of its freed seats', async () => {
    const { guide, slot, waitingClient } = await createWaitingParty();

    await guide.api.post(`/slots/${slot.id}/cancel`).expect(200);

    await server.runDueJobs();
    await server.runDueJobs();
    expect(await listNotifications(waitingClient)).toMatchObject([
      { type: 'waitlist_slot_cancelled', body: expect.stringContaining('Sat, Feb 6 at 9:00 AM') },
    ]);
  });

  test('leaves the waitlist by booking', async () => {
    const fixture = await createWaitingParty();
    await cancelAsGuide(fixture);

    await createConfirmedBooking(server, { slot: fixture.slot, client: fixture.waitingClient });

    expect(await listEntries(fixture)).toEqual([]);
  });

  test('leaves the waitlist on request', async () => {
    const fixture = await createWaitingParty();

    await fixture.waitingClient.api.delete(`/slots/${fixture.slot.id}/waitlist`).expect(204);

    expect(await listEntries(fixture)).toEqual([]);
  });

  test('leaves the waitlist by deleting the account', async () => {
    const { guide, slot, waitingClient } = await createWaitingParty();

    await waitingClient.api.delete('/me').expect(204);

    expect((await guide.api.get(`/slots/${slot.id}`)).body.waitlist_party_sizes).toEqual([]);
  });
});

test("GET /packages/:id/alternatives with a date lists only that day's trips", async () => {
  const { guide, tripPackage } = await createFullSlot();
  const colleague = await createBookableSlot(server);
  await guide.api.put(`/guides/${colleague.guide.slug}/endorsement`);
  const countAlternatives = async (date) =>
    (await server.api.get(`/packages/${tripPackage.id}/alternatives`, { date })).body.items.length;

  expect([await countAlternatives(SATURDAY), await countAlternatives('2027-02-07')]).toEqual([
    1, 0,
  ]);
});
