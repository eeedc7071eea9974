import { describe, expect, test } from 'vitest';
import { runModerate } from '../safety/support.js';
import {
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createGuide, createPackage, createSlot } from '../support/factories.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { formatCancellations } from '../../src/cli/bookingText.js';
import { addDays } from '../../src/domain/time.js';
import {
  cancelUpcomingBookings,
  lookUpBookings,
} from '../../src/services/operations/operatorBookings.js';
import { setAccountSuspended } from '../../src/services/safety/moderation.js';

const server = useTestServer();

describe('looking a booking up', () => {
  test('prints its parties, amounts and processor payment', async () => {
    const { booking, client, guide } = await createConfirmedBooking(server);
    const [payment] = await server.gateway.listPayments();

    const output = await runModerate(server, 'booking', booking.reference);

    expect(output.trimEnd().split('\n')).toEqual([
      `${booking.reference}  confirmed  app booking ${booking.id}`,
      '  "Emerald Lake by kayak", 2027-02-06 09:00 America/Denver, party of 2',
      `  client "Jo Park" ${client.email}`,
      `  guide "Nora Lind" ${guide.email}`,
      '  total $100.00, paid $100.00, due $0.00, refunded $0.00, refund pending $0.00, refund owed $0.00',
      `  processor payments: ${payment.id}`,
    ]);
  });

  test.each(['th7k2m', 'th th7 k2m', '#TH-TH7K2M'])('accepts the reference as %s', async (text) => {
    const { booking } = await createConfirmedBooking(server);
    await server.queryRows("UPDATE bookings SET reference = 'TH-TH7K2M'");

    expect(await lookUpBookings(server.context, text)).toMatchObject([{ id: booking.id }]);
  });
});

describe("cancelling a guide's upcoming bookings", () => {
  async function suspendAndCancel(guide) {
    await setAccountSuspended(server.context, guide.id, true);
    await cancelUpcomingBookings(server.context, guide.slug);
    await server.runDueJobs();
  }

  test('refunds the card and emails the client', async () => {
    // The command reads the real clock.
    server.clock.set(Date.now());
    const guide = await createGuide(server);
    const startsAt = `${addDays(new Date().toISOString().slice(0, 10), 7)}T16:00:00Z`;
    const slot = await createSlot(server, await createPackage(server, guide), {
      starts_at: startsAt,
    });
    const fixture = await createConfirmedBooking(server, { slot });
    await setAccountSuspended(server.context, guide.id, true);

    const output = await runModerate(server, 'cancel-bookings', guide.email);

    await server.runDueJobs();
    expect(output).toContain('"Jo Park"  card refund $100.00');
    expect((await readBooking(fixture)).status).toBe('refunded');
    expect(server.mailbox.listMessages(fixture.client.email)).toContainEqual(
      expect.objectContaining({ subject: expect.stringContaining('Your trip is cancelled') }),
    );
  });

  test('prints the phone of a client whose email was withheld', async () => {
    const client = { client_email: 'eli@example.com', client_phone: '+14065550142' };
    const { guide } = await createOutsideFixture(server, client);
    await server.queryRows("UPDATE bookings SET client_email = 'new@example.com'");
    await server.queryRows(
      'INSERT INTO emailed_addresses SELECT $1, hash_email(index::text), $2 FROM generate_series(1, 200) index',
      [guide.id, server.clock.now()],
    );
    await setAccountSuspended(server.context, guide.id, true);

    const output = formatCancellations(await cancelUpcomingBookings(server.context, guide.slug));

    expect(output).toContain('NOT NOTIFIED, phone: +14065550142');
  });

  test('declines a request and voids its authorization', async () => {
    const fixture = await createPendingBooking(server);

    await suspendAndCancel(fixture.guide);

    expect((await readBooking(fixture)).status).toBe('declined');
    expect(await server.gateway.listPayments()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('leaves a trip that has started', async () => {
    const fixture = await createConfirmedBooking(server);
    server.clock.set(fixture.booking.starts_at);

    await suspendAndCancel(fixture.guide);

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });

  test("leaves another guide's booking", async () => {
    const otherFixture = await createConfirmedBooking(server);

    await suspendAndCancel((await createConfirmedBooking(server)).guide);

    expect((await readBooking(otherFixture)).status).toBe('confirmed');
  });

  test('refuses a guide who is not suspended', async () => {
    const { guide } = await createConfirmedBooking(server);

    await expect(cancelUpcomingBookings(server.context, guide.slug)).rejects.toThrow(
      'not suspended',
    );
  });
});
