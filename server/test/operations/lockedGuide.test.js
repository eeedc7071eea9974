import { describe, expect, test } from 'vitest';
import { completeEndedBookings } from '../../src/services/bookings/bookings.js';
import { createConfirmedBooking, readBooking } from '../support/bookingFactories.js';
import { lockGuideRows } from '../support/databaseLocks.js';
import { createBookableSlot } from '../support/factories.js';
import { postOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

// The lock takes one connection, which leaves fewer than there are locked guides.
const server = useTestServer({ DATABASE_POOL_SIZE: '3' });

describe("while another session holds a guide's row", () => {
  test('each of their waiting writes gets 503 and changes nothing', async () => {
    const fixture = await createBookableSlot(server);
    const lock = await lockGuideRows(server, [fixture.guide.id]);

    // In series, ten timeouts would outlast the test's own.
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postOutsideBooking(fixture)),
    );

    await lock.release();
    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(503));
    expect(await server.queryRows('SELECT FROM bookings')).toEqual([]);
  });

  test("another guide's write succeeds while theirs still wait", async () => {
    const otherFixture = await createBookableSlot(server);
    const fixtures = await Promise.all(Array.from({ length: 3 }, () => createBookableSlot(server)));
    const lock = await lockGuideRows(
      server,
      fixtures.map(({ guide }) => guide.id),
    );
    const waitingResponses = Promise.all(fixtures.map((fixture) => postOutsideBooking(fixture)));
    await lock.waitForWriter();

    await postOutsideBooking(otherFixture).expect(201);

    await lock.release();
    expect((await waitingResponses).map(({ status }) => status)).toEqual([201, 201, 201]);
  });

  test("the recurring job completes another guide's ended booking", async () => {
    const lockedFixture = await createConfirmedBooking(server);
    const otherFixture = await createConfirmedBooking(server);
    server.clock.set(otherFixture.booking.ends_at);
    await lockGuideRows(server, [lockedFixture.guide.id]);

    await completeEndedBookings(server.context);

    expect((await readBooking(otherFixture)).status).toBe('completed');
  });
});
