import { describe, expect, test } from 'vitest';
import {
  createAuthorizedCheckout,
  createOpenCheckout,
  listGatewayStatuses,
  postBooking,
  postCheckout,
} from '../support/bookingFactories.js';
import { createBookableSlot, createClient } from '../support/factories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test("a client's sixth open checkout closes the oldest", async () => {
  const oldest = await createOpenCheckout(server);

  for (let count = 0; count < 5; count += 1) await createOpenCheckout(server, oldest);

  expect(await listGatewayStatuses(server)).toEqual(['cancelled', ...Array(5).fill('open')]);
  expect((await postBooking(oldest).expect(409)).body.error.code).toBe('checkout_expired');
});

describe('an amount that the gateway rejects', () => {
  async function createRejectingFixture() {
    server.gateway.injectFault('createPayment', { kind: 'rejected', callCount: Infinity });
    return { ...(await createBookableSlot(server)), client: await createClient(server) };
  }

  test('returns 409 with its own code', async () => {
    const { status, body } = await postCheckout(server, await createRejectingFixture());

    expect([status, body.error.code]).toEqual([409, 'amount_rejected']);
  });

  test('is reported to the guide once', async () => {
    const fixture = await createRejectingFixture();

    await postCheckout(server, fixture);
    await postCheckout(server, fixture);

    expect(await listNotificationsOfType(fixture.guide, 'amount_rejected')).toMatchObject([
      { body: expect.stringContaining('would not take $100.00 for Emerald Lake by kayak') },
    ]);
  });
});

test('a completion that reads the payment during the capture of another returns the booking', async () => {
  const fixture = await createAuthorizedCheckout(server);
  // This call has read the checkout as open, and then finds its payment captured.
  server.gateway.injectFault('getPayment', {
    async beforeCall() {
      server.gateway.injectFault('capturePayment', { kind: 'pending' });
      await postBooking(fixture).expect(202);
      await server.gateway.settlePending();
    },
  });

  const { body } = await postBooking(fixture).expect(201);

  expect(body.status).toBe('confirmed');
});
