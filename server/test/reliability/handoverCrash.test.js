import { expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { readBooking } from '../support/bookingFactories.js';
import {
  authorizeHandover,
  createAcceptedHandover,
  listBookedTitles,
} from '../support/handoverFactories.js';
import { useTestServer } from '../support/server.js';
import { findInvariantViolations } from './invariants.js';
import { startServerProcess } from './serverProcess.js';

const server = useTestServer();

test.each(['capturePayment', 'createRefund'])(
  'the jobs complete a handover whose process was killed after %s',
  { timeout: 120_000 },
  async (methodName) => {
    const fixture = await authorizeHandover(server, await createAcceptedHandover(server));
    const { url } = await startServerProcess(server, { killAfter: { methodName, callCount: 1 } });
    const request = createApiClient(url, fixture.client.token).post('/bookings', {
      checkout_id: fixture.checkout.id,
    });
    await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });

    // The second pass sends the refund that the first one's confirmation started.
    await server.runRecurringJobs();
    await server.runRecurringJobs();

    expect(await listBookedTitles(fixture)).toEqual(['River float']);
    expect(await readBooking(fixture)).toMatchObject({ refunded_cents: 10000 });
    expect(await findInvariantViolations(server)).toEqual({});
  },
);
