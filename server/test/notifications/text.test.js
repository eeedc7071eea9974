import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { cancelAsGuide, rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createSlot } from '../support/factories.js';
import { listNotifications, listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const TRIP = 'Emerald Lake by kayak on Sat, Feb 6 at 9:00 AM MST';

async function readNewestText(user) {
  const [{ title, body }] = await listNotifications(user);
  return [title, body];
}

describe('to the client', () => {
  test('words a confirmation in the slot’s time zone', async () => {
    const { client } = await createConfirmedBooking(server);

    expect(await readNewestText(client)).toEqual([
      'Your trip is confirmed',
      `${TRIP}, for 2 people, with Nora Lind.`,
    ]);
  });

  test('names a time zone without an abbreviation by its city', async () => {
    const { tripPackage } = await createBookableSlot(server);
    const slot = await createSlot(server, tripPackage, { time_zone: 'America/Sao_Paulo' });

    const { client } = await createConfirmedBooking(server, { slot });

    expect((await readNewestText(client))[1]).toContain('Sat, Feb 6 at 1:00 PM Sao Paulo time');
  });

  test('names the year of a trip in another year', async () => {
    const { tripPackage } = await createBookableSlot(server);
    const slot = await createSlot(server, tripPackage, { starts_at: '2028-02-05T16:00:00Z' });

    const { client } = await createConfirmedBooking(server, { slot });

    expect((await readNewestText(client))[1]).toContain('Sat, Feb 5, 2028 at 9:00 AM MST');
  });

  test('gives a request’s deadline and price', async () => {
    const { client } = await createPendingBooking(server);

    expect(await readNewestText(client)).toEqual([
      'Request sent',
      `You asked Nora Lind for ${TRIP}. Expect an answer by Wed, Feb 3 at 5:00 AM MST. You pay $100.00 only if it is approved.`,
    ]);
  });

  test('quotes the guide’s message in a decline', async () => {
    const { client, guide, booking } = await createPendingBooking(server);

    await guide.api.post(`/bookings/${booking.id}/decline`, { message: 'Ice on the lake.' });

    expect(await readNewestText(client)).toEqual([
      'Request declined',
      `Nora Lind can’t take you on ${TRIP}. You were not charged.\n“Ice on the lake.”`,
    ]);
  });

  test('gives both times of a reschedule', async () => {
    const fixture = await createConfirmedBooking(server);

    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    expect(await readNewestText(fixture.client)).toEqual([
      'Your trip has a new time',
      'Nora Lind moved Emerald Lake by kayak to Sun, Feb 7 at 9:00 AM MST. It was Sat, Feb 6 at 9:00 AM MST.',
    ]);
  });

  test('keeps the original time in the confirmation after a reschedule', async () => {
    const fixture = await createConfirmedBooking(server);

    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    const [confirmation] = await listNotificationsOfType(fixture.client, 'booking_confirmed');
    expect(confirmation.body).toContain('Sat, Feb 6');
  });

  test.each([
    [3000, '$30.00 is being refunded.'],
    [0, 'No refund comes with this cancellation.'],
  ])('words a guide’s cancellation with refund_cents %i', async (refundCents, expectedSentence) => {
    const fixture = await createConfirmedBooking(server);

    await cancelAsGuide(fixture, { refund_cents: refundCents });

    const [cancellation] = await listNotificationsOfType(fixture.client, 'booking_cancelled');
    expect(cancellation.body).toBe(`Nora Lind cancelled ${TRIP}. ${expectedSentence}`);
  });

  test('attributes the client’s own cancellation to the client', async () => {
    const { client, booking } = await createConfirmedBooking(server);

    await client.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

    const [cancellation] = await listNotificationsOfType(client, 'booking_cancelled');
    expect(cancellation.body).toBe(`You cancelled ${TRIP}. $100.00 is being refunded.`);
  });

  test('starts a guide’s message with the message', async () => {
    const { client, guide, slot } = await createConfirmedBooking(server);

    await guide.api.post(`/slots/${slot.id}/messages`, { message: 'Bring a rain jacket.' });

    expect(await readNewestText(client)).toEqual([
      'Message from Nora Lind',
      `“Bring a rain jacket.”\nAbout ${TRIP}.`,
    ]);
  });

  test('reports a refused capture', async () => {
    const { client, guide, booking } = await createPendingBooking(server);
    server.gateway.injectFault('capturePayment', { kind: 'rejected' });

    await guide.api.post(`/bookings/${booking.id}/approve`);

    expect((await readNewestText(client))[0]).toBe('Your payment did not go through');
  });

  test('formats a refund in the currency’s minor unit', async () => {
    const packageOverrides = { currency: 'JPY', price_cents: 8000 };
    const { client, guide, booking } = await createConfirmedBooking(server, { packageOverrides });

    await guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 });

    expect((await readNewestText(client))[0]).toBe('¥3,000 refunded');
  });
});

describe('to the guide', () => {
  test('names the client and the amount of a booking', async () => {
    const { guide } = await createConfirmedBooking(server);

    expect(await readNewestText(guide)).toEqual([
      'New booking from Jo Park',
      `${TRIP}, for 2 people. $100.00 paid.`,
    ]);
  });

  test('mentions no payment for a free package', async () => {
    const { guide } = await createConfirmedBooking(server, {
      packageOverrides: { price_cents: 0 },
    });

    expect((await readNewestText(guide))[1]).toBe(`${TRIP}, for 2 people.`);
  });

  test('reports an expired request', async () => {
    const { guide } = await createPendingBooking(server);

    server.clock.advance(2 * DAY_MS);
    await server.runDueJobs();

    expect((await readNewestText(guide))[0]).toBe('Request expired');
  });

  test('reports a withdrawn request', async () => {
    const { client, guide, booking } = await createPendingBooking(server);

    await client.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

    expect((await readNewestText(guide))[0]).toBe('Jo Park withdrew a request');
  });

  test('reports a failed refund', async () => {
    const { guide, booking } = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });

    await guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 });

    expect(await readNewestText(guide)).toEqual([
      'A refund did not go through',
      `Jo Park did not get $30.00 back for ${TRIP}. Open the booking to try again.`,
    ]);
  });

  test('gives the rating of a review', async () => {
    const { client, guide, booking } = await createCompletedBooking(server);

    await client.api.post(`/bookings/${booking.id}/review`, { rating: 4 }).expect(201);

    expect((await readNewestText(guide))[0]).toBe('New 4-star review');
  });
});
