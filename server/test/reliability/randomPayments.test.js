import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time.js';
import { createConfirmedBooking, postBooking, submitCard } from '../support/bookingFactories.js';
import { createBrowser } from '../support/browser.js';
import { createBookableSlot } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { FAMILY_PRICES } from '../support/priceLists.js';
import { useTestServer } from '../support/server.js';
import { findInvariantViolations } from './invariants.js';

const server = useTestServer();

/** Two app bookings with a deposit and an unpaid outside one, at prices that need rounding. */
async function createBookings(currency) {
  const packageOverrides = { ...FAMILY_PRICES, currency, capacity: 20, price_cents: 5003 };
  const fixture = await createBookableSlot(server, { ...packageOverrides, deposit_percent: 35 });
  const party = { ...fixture, party_size: 3, options: [{ id: 'child', quantity: 1 }] };
  return [
    await createConfirmedBooking(server, party),
    await createConfirmedBooking(server, party),
    { ...fixture, booking: await createOutsideBooking(fixture) },
  ];
}

async function readBooking({ guide, booking }) {
  return (await guide.api.get(`/bookings/${booking.id}`).expect(200)).body;
}

/** A third, two thirds or all of `totalCents`, and at least 1. */
function getPart(totalCents, size) {
  return Math.max(Math.ceil((totalCents * size) / 3), 1);
}

/** Sends a part of the booking's `amountField` to one of the guide's actions. */
function createAmountCommand(action, amountField, input = {}) {
  return async (party, size) => {
    const amountCents = getPart((await readBooking(party))[amountField], size);
    const path = `/bookings/${party.booking.id}/${action}`;
    return party.guide.api.post(path, { amount_cents: amountCents, ...input });
  };
}

function createCardCommand(purpose, amountField) {
  return async (party, size) => {
    if (!party.client) return undefined;
    const input = { amount_cents: getPart((await readBooking(party))[amountField], size), purpose };
    const response = await party.client.api.post(`/bookings/${party.booking.id}/checkouts`, input);
    if (response.status !== 201) return response;
    await submitCard(server, response.body, 'success');
    return postBooking({ ...party, checkout: response.body });
  };
}

const requestPayment = createAmountCommand('payment-requests', 'due_cents');

const COMMANDS = {
  payBalance: createCardCommand('trip', 'due_cents'),
  tipByCard: createCardCommand('tip', 'deposit_cents'),
  recordCash: createAmountCommand('payments', 'due_cents'),
  recordTip: createAmountCommand('payments', 'deposit_cents', { purpose: 'tip' }),
  refund: createAmountCommand('refund', 'refundable_cents'),
  refundTip: createAmountCommand('refund', 'tip_cents', { purpose: 'tip' }),
  handBack: createAmountCommand('refund', 'refundable_cents', { method: 'transfer' }),
  handBackTip: createAmountCommand('refund', 'tip_cents', { purpose: 'tip', method: 'transfer' }),
  correct: createAmountCommand('refund', 'recorded_cents', { is_correction: true }),
  writeOff: createAmountCommand('write-off', 'due_cents'),
  undoWriteOff: ({ guide, booking }) => guide.api.post(`/bookings/${booking.id}/undo-write-off`),
  async payLink(party, size) {
    const { status, body: link } = await requestPayment(party, size);
    if (status !== 201) return { status };
    const response = await createBrowser(server).post(link.url, link);
    if (response.status !== 303) return response;
    // The payer never returns, so a job completes this payment.
    return server.gateway.submitCard(response.headers.location.split('/').at(-1));
  },
  async changeParty({ guide, booking }, size) {
    const selection = { party_size: size + 1, options: [{ id: 'child', quantity: size }] };
    const input = { ...selection, expected_amount_cents: 5003 + size * 2500 };
    return guide.api.patch(`/bookings/${booking.id}`, input);
  },
  cancel: ({ guide, client = guide, booking }, size) =>
    (size === 1 ? guide : client).api.post(`/bookings/${booking.id}/cancel`, {}),
  cancelSlot: ({ guide, slot }, size) =>
    size === 1 ? guide.api.post(`/slots/${slot.id}/cancel`, {}) : undefined,
  async failRefunds() {
    await server.queryRows("UPDATE fake_gateway.refunds SET status = 'failed'");
  },
  async runJobs(party, size) {
    server.clock.advance((size - 1) * 10 * MINUTE_MS);
    await server.runRecurringJobs();
  },
  settleGateway: (party, size) => server.gateway.settlePending({ isSuccessful: size > 1 }),
};

const SHARED_WEIGHTS = { payBalance: 3, payLink: 2, refund: 3, correct: 1, runJobs: 2 };
const WEIGHTS_BEFORE_TRIP = {
  ...SHARED_WEIGHTS,
  changeParty: 5,
  recordCash: 3,
  handBack: 1,
  writeOff: 1,
  undoWriteOff: 1,
  cancel: 1,
  cancelSlot: 1,
  failRefunds: 1,
  settleGateway: 1,
};
const WEIGHTS_AFTER_TRIP = {
  ...SHARED_WEIGHTS,
  tipByCard: 5,
  recordTip: 2,
  refundTip: 4,
  handBackTip: 2,
};

const faultArbitrary = fc.record({
  methodName: fc.constantFrom('getPayment', 'capturePayment', 'cancelPayment', 'createRefund'),
  kind: fc.constantFrom('rejected', 'timeout_before', 'timeout_after', 'pending'),
});

/** The commands of one step run at the same time. */
function createStepsArbitrary(weights, stepCount) {
  const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
  const command = fc.record({
    name: fc.noBias(fc.constantFrom(...names)),
    partyIndex: fc.nat(2),
    size: fc.integer({ min: 1, max: 3 }),
    fault: fc.option(faultArbitrary, { freq: 2 }),
  });
  const step = fc.array(command, { minLength: 2, maxLength: 3 });
  return fc.array(step, { minLength: stepCount, maxLength: stepCount });
}

async function runSteps(parties, steps) {
  async function runCommand({ name, partyIndex, size, fault }) {
    if (fault) server.gateway.injectFault(fault.methodName, fault);
    const response = await COMMANDS[name](parties[partyIndex], size);
    expect(response?.status, name).not.toBe(500);
  }
  for (const commands of steps) await Promise.all(commands.map(runCommand));
}

async function settleAllPayments() {
  server.gateway.clearFaults();
  await server.gateway.settlePending();
  // The second pass sends the refunds that the first one's captures caused.
  await server.runRecurringJobs();
  await server.runRecurringJobs();
}

test.each([
  ['USD', 1],
  ['JPY', 2],
  ['KWD', 3],
])(
  'balances, links, tips and changes in %s match the gateway through random commands and faults',
  async (currency, seed) => {
    const property = fc.asyncProperty(
      createStepsArbitrary(WEIGHTS_BEFORE_TRIP, 8),
      createStepsArbitrary(WEIGHTS_AFTER_TRIP, 4),
      async (stepsBeforeTrip, stepsAfterTrip) => {
        await server.reset();
        const parties = await createBookings(currency);
        await runSteps(parties, stepsBeforeTrip);
        server.clock.set(parties[0].booking.ends_at);
        await server.runRecurringJobs();
        await runSteps(parties, stepsAfterTrip);
        await settleAllPayments();

        expect(await findInvariantViolations(server)).toEqual({});
      },
    );

    await fc.assert(property, { seed, numRuns: 4, endOnFailure: true });
  },
  120_000,
);
