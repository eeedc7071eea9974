import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server.js';
import { createBookings, readSales } from './support.js';

const server = useTestServer();

test('Sales totals each channel, whatever its case', async () => {
  const { guide } = await createBookings(
    server,
    { paid: true, channel: 'Lodge' },
    { paid: true, channel: 'lodge' },
    { paid_cents: 2500, channel: 'phone' },
    { paid: true },
  );

  expect((await readSales(guide)).channels).toMatchObject([
    { net_cents: 20000, booking_count: 2 },
    { channel: 'phone', net_cents: 2500, booking_count: 1 },
  ]);
});

test.each([
  [2500, { net_cents: 17500, booking_count: 2 }],
  [10000, { net_cents: 10000, booking_count: 1 }],
])("a correction of %i leaves a channel's total at %j", async (amountCents, expectedTotal) => {
  const input = { paid: true, channel: 'Lodge' };
  const { guide, bookings } = await createBookings(server, input, input);

  await guide.api
    .post(`/bookings/${bookings[0].id}/refund`, { amount_cents: amountCents, is_correction: true })
    .expect(200);

  expect((await readSales(guide)).channels).toMatchObject([expectedTotal]);
});

describe("a channel's total", () => {
  async function readChannels(guide, from, to) {
    return (await guide.api.get('/me/sales', { from, to }).expect(200)).body.channels;
  }

  test.each([
    ['2027-01-20', '2027-02-01', 4000],
    ['2027-01-20', '2027-01-20', 1500],
    ['2027-01-21', '2027-02-01', 2500],
  ])('from %s to %s counts a booking with two payments once', async (from, to, expectedCents) => {
    const { guide, bookings } = await createBookings(server, {
      paid_cents: 2500,
      channel: 'Lodge',
    });
    const payment = { amount_cents: 1500, paid_on: '2027-01-20' };
    await guide.api.post(`/bookings/${bookings[0].id}/payments`, payment).expect(200);

    const channels = await readChannels(guide, from, to);

    expect(channels).toMatchObject([{ net_cents: expectedCents, booking_count: 1 }]);
  });

  test("follows a change of the booking's channel", async () => {
    const { guide } = await createBookings(server, { paid: true, channel: 'Lodge' });

    await server.queryRows("UPDATE bookings SET channel = 'phone'");

    expect((await readSales(guide)).channels).toMatchObject([{ channel: 'phone' }]);
  });

  test("follows a change of the guide's time zone", async () => {
    const { guide } = await createBookings(server, { paid: true, channel: 'Lodge' });

    await server.queryRows("UPDATE guide_profiles SET time_zone = 'Pacific/Auckland'");

    const channels = await readChannels(guide, '2027-02-02', '2027-02-02');
    expect(channels).toMatchObject([{ net_cents: 10000 }]);
  });
});
