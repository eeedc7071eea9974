import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time.js';
import { postBooking, postCheckout, submitCard } from '../support/bookingFactories.js';
import { publishPackage } from '../support/catalogFactories.js';
import { createClient, createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { findInvariantViolations } from './invariants.js';
import {
  buildRules,
  createClosureRecord,
  createScheduleCommands,
  findClosedSlotsOnSale,
} from './scheduleCommands.js';

const server = useTestServer();

/** One guide with three packages whose few, small slots overlap, so that commands collide. */
async function createFixture() {
  const guide = await createGuide(server);
  const packages = [
    await publishPackage(guide, { schedule_rules: buildRules('09:00') }),
    await publishPackage(guide, { schedule_rules: buildRules('13:00'), booking_mode: 'request' }),
    await publishPackage(guide, { schedule_rules: buildRules('11:30'), pricing_unit: 'group' }),
  ];
  const clients = [await createClient(server), await createClient(server)];
  return { guide, packages, clients, closures: createClosureRecord() };
}

const pickItem = (items, index) => items[index % items.length];

async function pickRow(query, index, values) {
  return pickItem(await server.queryRows(query, values), index);
}

function pickSlot(index, packageId) {
  return pickRow(
    `SELECT slots.id FROM slots JOIN packages ON packages.id = package_id
     WHERE status <> 'retired' AND package_id = coalesce($1, package_id)
     ORDER BY starts_at, booking_mode, pricing_unit`,
    index,
    [packageId],
  );
}

/** Sends `buildBody`'s result to an action of a booking in one of `statuses`, if there is one. */
function createBookingCommand(action, statuses, buildBody = () => ({})) {
  return async ({ guide, clients }, { index, size }) => {
    const booking = await pickRow(
      'SELECT * FROM bookings WHERE lifecycle_status = ANY($1) ORDER BY created_at, party_size',
      index,
      [statuses],
    );
    if (!booking) return undefined;
    const client = clients.find(({ id }) => id === booking.client_id);
    const user = action === 'cancel' && size === 1 && client ? client : guide;
    return user.api.post(
      `/bookings/${booking.id}/${action}`,
      await buildBody(booking, index, size),
    );
  };
}

const COMMANDS = {
  async book({ clients }, { index, size }) {
    const party = {
      client: pickItem(clients, size),
      slot: await pickSlot(index),
      party_size: size,
    };
    const response = await postCheckout(server, party);
    if (response.status !== 201) return response;
    await submitCard(server, response.body, 'success');
    return postBooking({ ...party, checkout: response.body });
  },
  async addOutsideBooking({ guide }, { index, size }) {
    const { id } = await pickSlot(index);
    const input = { slot_id: id, client_name: 'Eli', party_size: size, paid: size > 1 };
    return guide.api.post('/outside-bookings', input);
  },
  approve: createBookingCommand('approve', ['pending']),
  decline: createBookingCommand('decline', ['pending']),
  cancel: createBookingCommand('cancel', ['pending', 'confirmed']),
  refund: createBookingCommand('refund', ['confirmed', 'cancelled'], (booking, index, size) => ({
    amount_cents: size * 2000,
  })),
  reschedule: createBookingCommand('reschedule', ['confirmed'], async (booking, index, size) => ({
    slot_id: (await pickSlot(index + size, booking.package_id)).id,
    ignore_conflicts: size > 1,
  })),
  ...createScheduleCommands(server, pickSlot),
  async runJobs(fixture, { size }) {
    server.clock.advance([0, 20 * MINUTE_MS, 49 * HOUR_MS][size - 1]);
    await server.runRecurringJobs();
  },
  settleGateway: (fixture, { size }) => server.gateway.settlePending({ isSuccessful: size > 1 }),
};

const COMMAND_WEIGHTS = { editRules: 2, book: 10, approve: 3, refund: 3, reschedule: 2, cancel: 2 };

const faultArbitrary = fc.record({
  methodName: fc.constantFrom('getPayment', 'capturePayment', 'cancelPayment', 'createRefund'),
  kind: fc.constantFrom('rejected', 'timeout_before', 'timeout_after', 'pending'),
  callCount: fc.constantFrom(1, 1, 8),
});

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? 1,
    })),
  ),
  index: fc.nat(20),
  size: fc.integer({ min: 1, max: 3 }),
  fault: fc.option(faultArbitrary, { freq: 2 }),
});

// The commands of one step run at the same time.
const stepsArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 10,
  maxLength: 15,
});

async function runCommand(fixture, { name, fault, ...parameters }) {
  if (fault) server.gateway.injectFault(fault.methodName, fault);
  const response = await COMMANDS[name](fixture, parameters);
  expect(response?.status, name).not.toBe(500);
}

async function settleAllPayments() {
  server.gateway.clearFaults();
  await server.gateway.settlePending();
  // The second pass sends the refunds that the first one's captures caused.
  await server.runRecurringJobs();
  await server.runRecurringJobs();
}

test('seats, closures, ledger and authorizations stay consistent through random commands and faults', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await server.reset();
    const fixture = await createFixture();
    for (const commands of steps) {
      await Promise.all(commands.map((command) => runCommand(fixture, command)));
      expect(await findClosedSlotsOnSale(server, fixture.closures)).toEqual([]);
      server.clock.advance(1000);
    }
    await settleAllPayments();

    expect(await findInvariantViolations(server)).toEqual({});
  });

  await fc.assert(property, { seed: 20270201, numRuns: 20, endOnFailure: true });
}, 120_000);
