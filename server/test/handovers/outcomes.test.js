import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { setAccountSuspended } from '../../src/services/safety/moderation.js';
import { findInvariantViolations } from '../reliability/invariants.js';
import { cancelAsGuide, rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import { listGatewayStatuses, postBooking, readBooking } from '../support/bookingFactories.js';
import { blockUser, createClient, readSlot } from '../support/factories.js';
import {
  authorizeHandover,
  createAcceptedHandover,
  createHandover,
  listBookedTitles,
  payHandover,
  postAcceptance,
  postAction,
  postHandoverCheckout,
  readHandover,
} from '../support/handoverFactories.js';
import { listNotifications, listNotificationsOfType } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const ORIGINAL_TITLE = 'Emerald Lake by kayak';
const NEW_TITLE = 'River float';

async function listNotificationTitles(user) {
  return (await listNotifications(user)).map(({ title }) => title);
}

describe('paying', () => {
  test('confirms the new booking and refunds the original one in full', async () => {
    const fixture = await createAcceptedHandover(server);

    const newBooking = await payHandover(server, fixture);

    expect(newBooking).toMatchObject({ source: 'app', status: 'confirmed', paid_cents: 9000 });
    expect(await readBooking(fixture)).toMatchObject({
      status: 'refunded',
      end_reason: 'handed_over',
    });
    expect(await findInvariantViolations(server)).toEqual({});
  });

  test('tells all three people', async () => {
    const fixture = await createAcceptedHandover(server);

    await payHandover(server, fixture);

    expect(await listNotificationTitles(fixture.guide)).toContain('Jo Park now goes with Sam Hale');
    expect(await listNotificationTitles(fixture.receiver)).toContain('New booking from Jo Park');
    expect(await listNotificationTitles(fixture.client)).toContain(
      'Your booking with Nora Lind is replaced',
    );
  });

  test('takes the last seats of a request package at once, with its deposit', async () => {
    const packageOverrides = { capacity: 2, booking_mode: 'request', deposit_percent: 50 };
    const fixture = await createAcceptedHandover(server, undefined, packageOverrides);

    const newBooking = await payHandover(server, fixture);

    expect(newBooking).toMatchObject({ status: 'confirmed', paid_cents: 4500, due_cents: 4500 });
  });

  test('needs no card for a free trip at a time outside the schedule', async () => {
    const fixture = await createHandover(server);
    const start = {
      package_id: fixture.receiverPackage.id,
      local_date: '2027-02-09',
      local_time: '08:00',
    };
    await postAcceptance(fixture, { ...start, amount_cents: 0 }).expect(200);
    const { body: checkout } = await postHandoverCheckout(fixture, { expected_amount_cents: 0 });

    await postBooking({ ...fixture, checkout }).expect(201);

    expect(await listBookedTitles(fixture)).toEqual([NEW_TITLE]);
    expect(await findInvariantViolations(server)).toEqual({});
  });

  test("asks for the receiver's waiver", async () => {
    const fixture = await createAcceptedHandover(server, undefined, { waiver_text: 'I can swim.' });

    const newBooking = await payHandover(server, fixture);

    expect(newBooking).toMatchObject({ guests: [], guest_form: { kind: 'waiver' } });
  });

  test("lists an outside booking's cash to hand back", async () => {
    const client = await createClient(server);
    const outside = await createOutsideFixture(server, { client_email: client.email, paid: true });
    const fixture = await createAcceptedHandover(server, { ...outside, client });

    await payHandover(server, fixture);

    const { body } = await fixture.guide.api.get(`/bookings/${fixture.booking.id}`);
    expect(body).toMatchObject({ end_reason: 'handed_over', cash_owed_cents: 10000 });
  });

  test('twice voids the second card', async () => {
    const fixture = await createAcceptedHandover(server);
    const attempts = [
      await authorizeHandover(server, fixture),
      await authorizeHandover(server, fixture),
    ];

    await Promise.all(attempts.map(postBooking));

    expect(await listBookedTitles(fixture)).toEqual([NEW_TITLE]);
    expect((await listGatewayStatuses(server)).sort()).toEqual([
      'cancelled',
      'captured',
      'captured',
    ]);
  });

  test('with a refused capture keeps the original booking and the hold', async () => {
    const fixture = await authorizeHandover(server, await createAcceptedHandover(server));
    server.gateway.injectFault('capturePayment', { kind: 'rejected' });

    await postBooking(fixture).expect(402);

    expect(await listBookedTitles(fixture)).toEqual([ORIGINAL_TITLE]);
    expect(await readSlot(server, fixture.receiverSlot)).toMatchObject({ seats_held: 2 });
  });
});

const ENDINGS = [
  [
    'withdrawn',
    'the sender withdraws',
    (fixture) => postAction(fixture.guide, fixture, 'withdraw'),
  ],
  [
    'declined_by_receiver',
    'the receiver declines',
    (fixture) => postAction(fixture.receiver, fixture, 'decline'),
  ],
  [
    'declined_by_client',
    'the client declines',
    (fixture) => postAction(fixture.client, fixture, 'decline'),
  ],
  [
    'booking_changed',
    'the booking moves',
    (fixture) => rescheduleBooking(server, fixture, SUNDAY_AT_NINE),
  ],
  [
    'booking_changed',
    'the party changes',
    ({ guide, booking }) =>
      guide.api.patch(`/bookings/${booking.id}`, { party_size: 3, expected_amount_cents: 15000 }),
  ],
  [
    'slot_changed',
    'the new slot is cancelled',
    ({ receiver, receiverSlot }) => receiver.api.post(`/slots/${receiverSlot.id}/cancel`, {}),
  ],
  [
    'slot_changed',
    'the new slot moves',
    ({ receiver, receiverSlot }) =>
      receiver.api.patch(`/slots/${receiverSlot.id}`, { local_time: '14:00' }),
  ],
  [
    'unavailable',
    'the client blocks the receiver',
    ({ client, receiver }) => blockUser(server, client, receiver),
  ],
  [
    'unavailable',
    'the receiver is suspended',
    ({ receiver }) => setAccountSuspended(server.context, receiver.email, true),
  ],
];

test.each(ENDINGS)(
  'an authorized card is voided and the original booking stands (%s) when %s',
  async (expectedReason, description, endHandover) => {
    const fixture = await authorizeHandover(server, await createAcceptedHandover(server));
    await endHandover(fixture);

    await postBooking(fixture).expect(409);
    await server.runRecurringJobs();

    expect(await readHandover(fixture.client, fixture)).toMatchObject({
      end_reason: expectedReason,
    });
    expect(await listBookedTitles(fixture)).toEqual([ORIGINAL_TITLE]);
    expect(await listGatewayStatuses(server)).toEqual(['captured', 'cancelled']);
    expect(await readSlot(server, fixture.receiverSlot)).toMatchObject({ seats_held: 0 });
  },
);

test('the end of the hold tells all three people', async () => {
  const { guide, receiver, client } = await createAcceptedHandover(server);
  server.clock.advance(2 * DAY_MS);

  await server.runRecurringJobs();

  expect(await listNotificationTitles(guide)).toContain('Jo Park was not handed over');
  expect(await listNotificationTitles(receiver)).toContain('The offer from Nora Lind has ended');
  expect(await listNotificationTitles(client)).toContain('The offer from Sam Hale has ended');
});

test("the end of a handover is unread for the sender only, after the client's cancellation", async () => {
  const { guide, client, booking } = await createAcceptedHandover(server);
  await client.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

  await server.runRecurringJobs();

  expect(await listNotificationsOfType(client, 'handover_ended')).toMatchObject([
    { is_read: true },
  ]);
  expect(await listNotificationsOfType(guide, 'handover_ended')).toMatchObject([
    { is_read: false },
  ]);
});

test("the end of a handover is unread for the client only, after the sender's cancellation", async () => {
  const fixture = await createAcceptedHandover(server);
  await cancelAsGuide(fixture);

  await server.runRecurringJobs();

  expect(await listNotificationsOfType(fixture.guide, 'handover_ended')).toMatchObject([
    { is_read: true },
  ]);
  expect(await listNotificationsOfType(fixture.client, 'handover_ended')).toMatchObject([
    { is_read: false },
  ]);
});

test('cancelling the original booking ends the handover', async () => {
  const fixture = await createAcceptedHandover(server);
  await cancelAsGuide(fixture);

  const { body } = await postHandoverCheckout(fixture).expect(409);

  expect(body.error.code).toBe('handover_changed');
});

test("deleting the receiver's account ends the handover and removes their name", async () => {
  const fixture = await createAcceptedHandover(server);
  await fixture.receiver.api.delete('/me').expect(204);

  await server.runRecurringJobs();

  expect(await readHandover(fixture.client, fixture)).toMatchObject({ end_reason: 'unavailable' });
  expect(JSON.stringify(await listNotifications(fixture.client))).not.toContain('Sam Hale');
});

describe('during the capture', () => {
  async function createCapturingHandover() {
    const fixture = await authorizeHandover(server, await createAcceptedHandover(server));
    server.gateway.injectFault('capturePayment', { kind: 'pending' });
    await postBooking(fixture).expect(202);
    return fixture;
  }

  async function finishCapture() {
    await server.gateway.settlePending();
    await server.runRecurringJobs();
    await server.runRecurringJobs();
  }

  test('withdrawing returns 409', async () => {
    const fixture = await createCapturingHandover();

    const { body } = await postAction(fixture.guide, fixture, 'withdraw').expect(409);

    expect(body.error.code).toBe('payment_in_progress');
  });

  test('cancelling the new slot refunds the new payment and keeps the original booking', async () => {
    const fixture = await createCapturingHandover();
    await fixture.receiver.api.post(`/slots/${fixture.receiverSlot.id}/cancel`, {}).expect(200);

    await finishCapture();

    expect(await listBookedTitles(fixture)).toEqual([ORIGINAL_TITLE]);
    expect(await findInvariantViolations(server)).toEqual({});
  });

  test('cancelling the original booking without a refund still refunds it in full', async () => {
    const fixture = await createCapturingHandover();
    await cancelAsGuide(fixture, { refund_cents: 0 });

    await finishCapture();

    expect(await listBookedTitles(fixture)).toEqual([NEW_TITLE]);
    expect(await readBooking(fixture)).toMatchObject({ refunded_cents: 10000 });
  });
});
