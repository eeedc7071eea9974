import { expect, test, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createAuthorizedCheckout, listGatewayStatuses } from '../support/bookingFactories.js';
import { createBookableSlot, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { findInvariantViolations } from './invariants.js';
import { startServerProcess } from './serverProcess.js';

const server = useTestServer();
const CLIENT_COUNT = 200;
const SEAT_COUNT = 10;

function postBookingTo({ url }, { client, checkout }) {
  return createApiClient(url, client.token).post('/bookings', { checkout_id: checkout.id });
}

test('sells exactly 10 seats, each paid once, to 200 clients while one of two processes is killed', async () => {
  const { slot } = await createBookableSlot(server, { capacity: SEAT_COUNT });
  const fixtures = [];
  while (fixtures.length < CLIENT_COUNT) {
    fixtures.push(await createAuthorizedCheckout(server, { slot, party_size: 1 }));
  }
  const processes = await Promise.all([
    startServerProcess(server, { killAfter: { methodName: 'capturePayment', callCount: 1 } }),
    startServerProcess(server),
  ]);
  const [killedProcess] = processes;
  const postBookings = (parity) =>
    fixtures
      .filter((fixture, index) => index % 2 === parity)
      .map((fixture) => postBookingTo(processes[parity], fixture));

  // The process that is killed starts first, so that it always holds some of the seats.
  const firstResponses = Promise.allSettled(postBookings(0));
  await vi.waitUntil(async () => (await readSlot(server, slot)).seats_held > 0, {
    interval: 5,
    timeout: 30_000,
  });
  await Promise.all([firstResponses, ...postBookings(1)]);
  await server.runDueJobs();

  const statuses = await listGatewayStatuses(server);
  expect(await killedProcess.exitSignal).toBe('SIGKILL');
  expect(await server.queryRows("SELECT FROM bookings WHERE status = 'confirmed'")).toHaveLength(
    10,
  );
  expect(statuses.filter((status) => status === 'captured')).toHaveLength(10);
  expect(statuses.filter((status) => status === 'cancelled')).toHaveLength(190);
  expect(await findInvariantViolations(server)).toEqual({});
}, 120_000);
