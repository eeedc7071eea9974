import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/time.js';
import { createConfirmedBooking, postBooking, submitCard } from '../support/bookingFactories.js';
import {
  createAcceptedHandover,
  postAcceptance,
  postAction,
  postHandoverCheckout,
  postOffer,
} from '../support/handoverFactories.js';
import { useTestServer } from '../support/server.js';
import { findInvariantViolations } from './invariants.js';

const server = useTestServer();

/** Two parties of one departure, each with a hold in the same slot of the receiver. */
async function createParties() {
  const first = await createAcceptedHandover(server, undefined, { capacity: 5 });
  const second = { ...first, ...(await createConfirmedBooking(server, { slot: first.slot })) };
  await COMMANDS.offerAgain(second);
  return [first, second];
}

const COMMANDS = {
  async offerAgain(party) {
    const response = await postOffer(party);
    if (response.status !== 201 || response.body.items.length === 0) return response;
    [party.handover] = response.body.items;
    return postAcceptance(party);
  },
  async pay(party) {
    const response = await postHandoverCheckout(party);
    if (response.status !== 201) return response;
    await submitCard(server, response.body, 'success');
    return postBooking({ ...party, checkout: response.body });
  },
  withdraw: (party) => postAction(party.guide, party, 'withdraw'),
  declineAsReceiver: (party) => postAction(party.receiver, party, 'decline'),
  declineAsClient: (party) => postAction(party.client, party, 'decline'),
  cancelOriginal: ({ client, booking }) => client.api.post(`/bookings/${booking.id}/cancel`, {}),
  changeOriginal: ({ guide, booking }) =>
    guide.api.patch(`/bookings/${booking.id}`, { party_size: 1, expected_amount_cents: 5000 }),
  moveOriginalSlot: ({ guide, slot }) =>
    guide.api.patch(`/slots/${slot.id}`, { local_time: '07:00' }),
  moveNewSlot: ({ receiver, receiverSlot }) =>
    receiver.api.patch(`/slots/${receiverSlot.id}`, { local_time: '14:00' }),
  cancelNewSlot: ({ receiver, receiverSlot }) =>
    receiver.api.post(`/slots/${receiverSlot.id}/cancel`, {}),
  async runJobsLater() {
    server.clock.advance(17 * HOUR_MS);
    await server.runRecurringJobs();
  },
  settleGateway: () => server.gateway.settlePending(),
  failGateway: () => server.gateway.settlePending({ isSuccessful: false }),
};

const commandArbitrary = fc.record({
  name: fc.noBias(
    fc.constantFrom(
      ...Object.keys(COMMANDS),
      ...Array(6).fill('pay'),
      ...Array(2).fill('offerAgain'),
    ),
  ),
  partyIndex: fc.nat(1),
  fault: fc.option(
    fc.record({
      methodName: fc.constantFrom('getPayment', 'capturePayment', 'cancelPayment', 'createRefund'),
      kind: fc.constantFrom('rejected', 'timeout_before', 'timeout_after', 'pending'),
    }),
    { freq: 2 },
  ),
});

// The commands of one step run at the same time.
const stepsArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 2, maxLength: 3 }), {
  minLength: 4,
  maxLength: 4,
});

/** Lists the clients who have no trip, although no one cancelled the one that they chose. */
function listStrandedClients() {
  return server.queryRows(`
    SELECT client_id FROM bookings GROUP BY client_id
    HAVING NOT bool_or(lifecycle_status IN ('confirmed', 'completed')
      OR end_reason = 'cancelled_by_client'
      OR (end_reason = 'slot_cancelled' AND id IN (SELECT new_booking_id FROM handovers))) IS TRUE`);
}

test('a client has one trip through random handover commands and faults', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await server.reset();
    const parties = await createParties();
    async function runCommand({ name, partyIndex, fault }) {
      if (fault) server.gateway.injectFault(fault.methodName, fault);
      const response = await COMMANDS[name](parties[partyIndex]);
      expect(response?.status, name).not.toBe(500);
    }

    for (const commands of steps) await Promise.all(commands.map(runCommand));
    server.gateway.clearFaults();
    await server.gateway.settlePending();
    await server.runRecurringJobs();
    await server.runRecurringJobs();

    expect(await findInvariantViolations(server)).toEqual({});
    expect(await listStrandedClients()).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
}, 120_000);
