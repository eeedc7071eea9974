import { describe, expect, test } from 'vitest';
import { blockUser, readSlot } from '../support/factories.js';
import { createConversation, readConversation } from '../support/messageFactories.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function postBooking({ guide, conversation, slot }, overrides = {}) {
  return guide.api.post(`/conversations/${conversation.id}/bookings`, {
    slot_id: slot?.id,
    client_name: 'Jo',
    party_size: 2,
    amount_cents: 10000,
    ...overrides,
  });
}

async function createConversationBooking(overrides) {
  const fixture = await createConversation(server);
  const { body } = await postBooking(fixture, overrides).expect(201);
  return { ...fixture, booking: body };
}

describe('a booking from a conversation', () => {
  test('shows in the client’s My Trips', async () => {
    const { client, booking } = await createConversationBooking();

    const { body } = await client.api.get('/me/bookings').expect(200);

    expect(body.items).toMatchObject([{ id: booking.id, source: 'outside', due_cents: 10000 }]);
  });

  test('shows in the conversation with its current amounts', async () => {
    const { client, guide, conversation, booking } = await createConversationBooking();

    await guide.api.post(`/bookings/${booking.id}/payments`, { amount_cents: 3000 });

    const [message] = (await readConversation(client, conversation)).items;
    expect(message.booking).toMatchObject({ id: booking.id, paid_cents: 3000, due_cents: 7000 });
  });

  test('reminds a client who has paid before free cancellation ends', async () => {
    const { client } = await createConversationBooking({ paid: true });
    server.clock.set('2027-02-04T16:00:00Z');

    await server.runDueJobs();

    expect(await listNotificationsOfType(client, 'booking_reminder')).toMatchObject([
      { body: expect.stringContaining('You can cancel for free until Fri, Feb 5') },
    ]);
  });

  test.each([
    [false, true],
    [true, false],
  ])('with paid %s has is_declinable %s', async (paid, expectedIsDeclinable) => {
    const { booking } = await createConversationBooking({ paid });

    expect(booking.is_declinable).toBe(expectedIsDeclinable);
  });

  test('keeps the guide’s note from the client', async () => {
    const { client, booking } = await createConversationBooking({ contact_note: 'Haggles.' });

    const { body } = await client.api.get(`/bookings/${booking.id}`).expect(200);

    expect(body.contact_note).toBe('');
  });

  test('is confirmed by email to the client’s account', async () => {
    const { client } = await createConversationBooking();

    const { subject } = await receiveEmail(server, client.email);

    expect(subject).toBe('Your trip is confirmed · Emerald Lake by kayak');
  });

  test('is offered to the guide for a payment request', async () => {
    const { guide, conversation, booking } = await createConversationBooking();

    expect((await readConversation(guide, conversation)).payable_booking_id).toBe(booking.id);
  });

  test('frees its seats when the client declines it', async () => {
    const { client, slot, booking } = await createConversationBooking();

    await client.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

    expect((await readSlot(server, slot)).seats_left).toBe(4);
  });

  test('is cancelled by the client’s account deletion while unpaid', async () => {
    const { client, guide, booking } = await createConversationBooking();

    await client.api.delete('/me').expect(204);

    const { body } = await guide.api.get(`/bookings/${booking.id}`);
    expect(body).toMatchObject({ status: 'cancelled', client_name: 'Former guest' });
  });
});

describe('POST /conversations/:id/bookings', () => {
  test('returns 409 for a trip in the past', async () => {
    const { guide, conversation, tripPackage } = await createConversation(server);
    const start = { package_id: tripPackage.id, local_date: '2027-01-20', local_time: '09:00' };

    const { body } = await postBooking({ guide, conversation }, start).expect(409);

    expect(body.error.code).toBe('slot_started');
  });

  test('returns 409 when the client blocked the guide', async () => {
    const fixture = await createConversation(server);
    await blockUser(server, fixture.client, fixture.guide);

    const { body } = await postBooking(fixture).expect(409);

    expect(body.error.code).toBe('conversation_closed');
  });
});
