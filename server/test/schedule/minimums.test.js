import { describe, expect, test } from 'vitest';
import { createConfirmedBooking, readBooking } from '../support/bookingFactories.js';
import { createBookableSlot } from '../support/factories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { createCashBooking } from './support.js';

const server = useTestServer();

// Free cancellation ends 24 hours before the slot, which starts at 16:00 UTC on 6 February.
const DECISION_TIME = '2027-02-04T16:00:00Z';

/** 2 guests on a slot that runs with 4. */
function createShortSlot() {
  return createConfirmedBooking(server, { packageOverrides: { capacity: 6, min_guest_count: 4 } });
}

async function readMinimum({ slot }) {
  return (await server.api.get(`/slots/${slot.id}/quote`).expect(200)).body.slot.minimum;
}

async function listQuestionsAt({ guide }, time) {
  server.clock.set(time);
  await server.runDueJobs();
  return listNotificationsOfType(guide, 'minimum_unmet');
}

const runSlot = ({ guide, slot }) => guide.api.post(`/slots/${slot.id}/run`);

describe('the quote', () => {
  test('counts app and outside bookings toward the minimum', async () => {
    const fixture = await createShortSlot();

    await createCashBooking(fixture);

    expect(await readMinimum(fixture)).toEqual({ guest_count: 4, needed_count: 1 });
  });

  test("never asks for more guests than the slot's capacity", async () => {
    const fixture = await createShortSlot();

    await fixture.guide.api.patch(`/slots/${fixture.slot.id}`, { capacity: 3 }).expect(200);

    expect(await readMinimum(fixture)).toEqual({ guest_count: 3, needed_count: 1 });
  });

  test.each([[{}], [{ pricing_unit: 'group', min_guest_count: 3 }]])(
    'has no minimum for the package %o',
    async (overrides) => {
      expect(await readMinimum(await createBookableSlot(server, overrides))).toBeNull();
    },
  );
});

describe('a slot below its minimum', () => {
  test('raises no question before the day on which free cancellation ends', async () => {
    expect(await listQuestionsAt(await createShortSlot(), '2027-02-04T15:59:00Z')).toEqual([]);
  });

  test('raises one question a day before free cancellation ends', async () => {
    const fixture = await createShortSlot();
    await listQuestionsAt(fixture, DECISION_TIME);

    expect(await listQuestionsAt(fixture, '2027-02-05T16:00:00Z')).toMatchObject([
      { body: expect.stringContaining('has 2 of the 4 guests'), target: 'slot' },
    ]);
  });

  test('raises no question without a booking', async () => {
    const fixture = await createBookableSlot(server, { min_guest_count: 4 });

    expect(await listQuestionsAt(fixture, DECISION_TIME)).toEqual([]);
  });

  test('keeps its bookings when the guide does not answer', async () => {
    const fixture = await createShortSlot();

    await listQuestionsAt(fixture, '2027-02-06T15:59:00Z');

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });
});

describe('POST /slots/:id/run', () => {
  test('needs no more guests', async () => {
    const fixture = await createShortSlot();

    await runSlot(fixture).expect(200);

    expect(await readMinimum(fixture)).toEqual({ guest_count: 4, needed_count: 0 });
  });

  test('tells the client once when repeated', async () => {
    const fixture = await createShortSlot();
    await runSlot(fixture).expect(200);

    await runSlot(fixture).expect(200);

    expect(await listNotificationsOfType(fixture.client, 'slot_will_run')).toHaveLength(1);
  });

  test('returns 409 for a cancelled slot', async () => {
    const fixture = await createShortSlot();
    await fixture.guide.api.post(`/slots/${fixture.slot.id}/cancel`).expect(200);

    expect((await runSlot(fixture).expect(409)).body.error.code).toBe('slot_cancelled');
  });
});
