import { describe, expect, test } from 'vitest';
import { listDeviceTokens } from '../../src/queries/notifications/deviceTokens.js';
import { DAY_MS } from '../../src/domain/time.js';
import { createDepositBooking, payByCard } from '../payments/support.js';
import { cancelAsGuide } from '../support/bookingActions.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
} from '../support/bookingFactories.js';
import { createClient } from '../support/factories.js';
import {
  createAcceptedHandover,
  createHandover,
  payHandover,
} from '../support/handoverFactories.js';
import { listNotifications, listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function readCounts(user) {
  return (await user.api.get('/me/inbox-counts').expect(200)).body;
}

async function listUnreadTypes(user) {
  return (await listNotifications(user)).filter((item) => !item.is_read).map(({ type }) => type);
}

describe('GET /me/notifications', () => {
  test('names the booking and the user’s role in it', async () => {
    const { guide, booking } = await createConfirmedBooking(server);

    expect(await listNotifications(guide)).toMatchObject([
      { booking_id: booking.id, role: 'guide', target: 'booking', is_read: false },
    ]);
  });

  test('pages newest first', async () => {
    const fixture = await createConfirmedBooking(server);
    await cancelAsGuide(fixture);
    const getPage = async (query) =>
      (await fixture.client.api.get('/me/notifications', query)).body;

    const firstPage = await getPage({ limit: 2 });
    const lastPage = await getPage({ limit: 2, cursor: firstPage.next_cursor });

    expect([...firstPage.items, ...lastPage.items].map(({ type }) => type)).toEqual([
      'refund_succeeded',
      'booking_cancelled',
      'booking_confirmed',
    ]);
    expect(lastPage.next_cursor).toBeNull();
  });

  test('targets the review form from a review prompt', async () => {
    const { client } = await createCompletedBooking(server);

    const [prompt] = await listNotificationsOfType(client, 'review_prompt');

    expect(prompt.target).toBe('review_form');
  });

  test('targets the booking from a review prompt once the review exists', async () => {
    const { client, booking } = await createCompletedBooking(server);
    await client.api.post(`/bookings/${booking.id}/review`, { rating: 5 }).expect(201);

    const [prompt] = await listNotificationsOfType(client, 'review_prompt');

    expect(prompt.target).toBe('booking');
  });
});

describe('read state', () => {
  test('counts a request and its notification', async () => {
    const { guide } = await createPendingBooking(server);

    expect(await readCounts(guide)).toEqual({
      unread_count: 1,
      unread_request_count: 1,
      pending_request_count: 1,
      pending_handover_count: 0,
      unread_message_count: 0,
    });
  });

  test.each(['approve', 'decline'])('counts nothing for the guide after %s', async (action) => {
    const { guide, booking } = await createPendingBooking(server);

    await guide.api.post(`/bookings/${booking.id}/${action}`, {}).expect(200);

    expect(await readCounts(guide)).toEqual({
      unread_count: 0,
      unread_request_count: 0,
      pending_request_count: 0,
      pending_handover_count: 0,
      unread_message_count: 0,
    });
  });

  test('counts a handover offer and its notification', async () => {
    const { receiver } = await createHandover(server);

    expect(await readCounts(receiver)).toMatchObject({
      unread_count: 1,
      unread_request_count: 1,
      pending_handover_count: 1,
    });
  });

  test('does not count a handover that the guide has accepted', async () => {
    const { receiver } = await createAcceptedHandover(server);

    expect(await readCounts(receiver)).toMatchObject({ pending_handover_count: 0 });
  });

  test('marks one notification as read', async () => {
    const fixture = await createConfirmedBooking(server);
    await cancelAsGuide(fixture);
    const [refund] = await listNotifications(fixture.client);

    await fixture.client.api.post(`/me/notifications/${refund.id}/read`).expect(204);

    expect(await listUnreadTypes(fixture.client)).toEqual(['booking_cancelled']);
  });

  test('marks all of one user’s notifications as read', async () => {
    const { client, guide, booking } = await createConfirmedBooking(server);
    await cancelAsGuide({ guide, booking });

    await client.api.post('/me/notifications/read').expect(204);

    expect((await readCounts(client)).unread_count).toBe(0);
    expect((await readCounts(guide)).unread_count).toBe(1);
  });

  test('returns 404 for another user’s notification', async () => {
    const { client, guide } = await createConfirmedBooking(server);
    const [notification] = await listNotifications(guide);

    const { status } = await client.api.post(`/me/notifications/${notification.id}/read`);

    expect(status).toBe(404);
  });
});

describe('a client’s own action', () => {
  const cancelAsClient = ({ client, booking }) =>
    client.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);
  const removeGuest = ({ client, booking }) =>
    client.api
      .patch(`/bookings/${booking.id}`, { party_size: 1, expected_amount_cents: 5000 })
      .expect(200);

  test.each([
    ['booking_confirmed', createConfirmedBooking],
    ['booking_requested', createPendingBooking],
    ['booking_changed', createConfirmedBooking, removeGuest],
    ['booking_cancelled', createConfirmedBooking, cancelAsClient],
    ['payment_received', createDepositBooking, (fixture) => payByCard(server, fixture, 7000)],
    ['tip_received', createCompletedBooking, (fixture) => payByCard(server, fixture, 500, 'tip')],
    ['booking_handed_over', createAcceptedHandover, (fixture) => payHandover(server, fixture)],
  ])('lists %s as read for the client only', async (type, createFixture, runAction) => {
    const fixture = await createFixture(server);

    await runAction?.(fixture);

    expect(await listNotificationsOfType(fixture.client, type)).toMatchObject([{ is_read: true }]);
    expect(await listUnreadTypes(fixture.guide)).toContain(type);
  });

  test('leaves the approval of a request unread', async () => {
    const { client, guide, booking } = await createPendingBooking(server);

    await guide.api.post(`/bookings/${booking.id}/approve`, {}).expect(200);

    expect(await listUnreadTypes(client)).toEqual(['booking_confirmed']);
  });

  test('lists a refund that succeeds at once as read', async () => {
    const fixture = await createConfirmedBooking(server);

    await cancelAsClient(fixture);

    const refunds = await listNotificationsOfType(fixture.client, 'refund_succeeded');
    expect(refunds).toMatchObject([{ is_read: true }]);
  });

  test('leaves a refund that succeeds a day later unread', async () => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'pending' });
    await cancelAsClient(fixture);

    server.clock.advance(DAY_MS);
    await server.gateway.settlePending();
    await server.runRecurringJobs();

    expect(await listUnreadTypes(fixture.client)).toEqual(['refund_succeeded']);
  });

  test('leaves a refund that fails unread', async () => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });

    await cancelAsClient(fixture);

    expect(await listUnreadTypes(fixture.client)).toEqual(['refund_failed']);
  });
});

describe('PUT /me/device-token', () => {
  const DEVICE = { token: 'device-1', platform: 'ios' };

  async function createRegisteredClient() {
    const client = await createClient(server);
    await client.api.put('/me/device-token', DEVICE).expect(204);
    return client;
  }

  test('replaces the session’s former token', async () => {
    const client = await createRegisteredClient();

    await client.api.put('/me/device-token', { ...DEVICE, token: 'device-2' });

    expect(await listDeviceTokens(server.database, client.id)).toEqual([
      { token: 'device-2', platform: 'ios' },
    ]);
  });

  test('moves a device to the account that registered it last', async () => {
    const formerClient = await createRegisteredClient();

    const client = await createRegisteredClient();

    expect(await listDeviceTokens(server.database, formerClient.id)).toEqual([]);
    expect(await listDeviceTokens(server.database, client.id)).toEqual([DEVICE]);
  });

  test('ends with the session', async () => {
    const client = await createRegisteredClient();

    await client.api.delete('/auth/session');

    expect(await listDeviceTokens(server.database, client.id)).toEqual([]);
  });
});

describe('the role filter', () => {
  /** A guide with one request from a client, and one request of their own that was declined. */
  async function createGuideWithBothRoles() {
    const { guide } = await createPendingBooking(server);
    const { guide: otherGuide, booking } = await createPendingBooking(server, { client: guide });
    await otherGuide.api.post(`/bookings/${booking.id}/decline`, {}).expect(200);
    return guide;
  }

  test('lists one mode’s notifications', async () => {
    const guide = await createGuideWithBothRoles();

    const { body } = await guide.api.get('/me/notifications', { role: 'client' });

    expect(body.items).toMatchObject([
      { type: 'request_declined', role: 'client' },
      { type: 'booking_requested', role: 'client' },
    ]);
  });

  test('counts one mode’s items', async () => {
    const guide = await createGuideWithBothRoles();

    const { body } = await guide.api.get('/me/inbox-counts', { role: 'client' });

    expect(body).toMatchObject({ unread_count: 1, pending_request_count: 0 });
  });

  test('leaves the other mode’s notifications unread', async () => {
    const guide = await createGuideWithBothRoles();

    await guide.api.post('/me/notifications/read?role=client').expect(204);

    expect(await listNotifications(guide)).toMatchObject([
      { role: 'client', is_read: true },
      { role: 'client', is_read: true },
      { role: 'guide', is_read: false },
    ]);
  });
});
