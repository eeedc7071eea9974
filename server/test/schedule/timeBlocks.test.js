import { describe, expect, test } from 'vitest';
import { createConfirmedBooking, postCheckout } from '../support/bookingFactories.js';
import {
  createBookableSlot,
  createClient,
  createGuide,
  createPackage,
  createSlot,
  readSlot,
} from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createTimeBlock, SATURDAY } from './support.js';

const server = useTestServer();

describe('POST /time-blocks', () => {
  test('a block from 10 February 14:00 to 13 February 10:00 closes the 09:00 slots of 11-13 February', async () => {
    const guide = await createGuide(server);
    const tripPackage = await createPackage(server, guide);
    for (const day of [10, 11, 12, 13, 14]) {
      await createSlot(server, tripPackage, { starts_at: `2027-02-${day}T16:00:00Z` });
    }

    await createTimeBlock(guide, {
      start_date: '2027-02-10',
      start_time: '14:00',
      end_date: '2027-02-13',
      end_time: '10:00',
    });

    const { body } = await guide.api.get('/me/calendar', { from: '2027-02-10', to: '2027-02-14' });
    expect(body.slots.map((slot) => slot.seats_available)).toEqual([4, 0, 0, 0, 4]);
  });

  test("covers the whole of a day in the guide's zone when the clocks change", async () => {
    const guide = await createGuide(server);

    const block = await createTimeBlock(guide, {
      start_date: '2027-03-14',
      end_date: '2027-03-14',
    });

    expect(block).toMatchObject({
      starts_at: '2027-03-14T07:00:00.000Z',
      ends_at: '2027-03-15T06:00:00.000Z',
    });
  });

  test('lists a whole-day block on that day only', async () => {
    const guide = await createGuide(server);
    const block = await createTimeBlock(guide);

    const { body } = await guide.api.get('/me/calendar', { from: '2027-02-05', to: '2027-02-07' });

    expect(body.days.map((day) => day.time_block_ids)).toEqual([[], [block.id], []]);
  });

  test('refuses a checkout inside the block', async () => {
    const { guide, slot } = await createBookableSlot(server);
    await createTimeBlock(guide);

    const { status } = await postCheckout(server, { client: await createClient(server), slot });

    expect(status).toBe(409);
  });

  test('closes a slot that is generated afterwards', async () => {
    const guide = await createGuide(server);
    const tripPackage = await createPackage(server, guide);
    await createTimeBlock(guide);

    const schedule_rules = [{ weekday: 6, start_time: '09:00' }];
    await guide.api.patch(`/packages/${tripPackage.id}`, { schedule_rules }).expect(200);

    const { body } = await guide.api.get('/me/calendar', { from: SATURDAY, to: SATURDAY });
    expect(body.slots[0].unavailable_reason).toBe('blocked');
  });

  test('a repeat returns the same time block', async () => {
    const guide = await createGuide(server);
    const block = await createTimeBlock(guide);

    await createTimeBlock(guide, { reason: 'Repair' });

    const { body } = await guide.api.get('/me/calendar', { from: SATURDAY, to: SATURDAY });
    expect(body.time_blocks).toMatchObject([{ id: block.id, reason: 'Repair' }]);
  });

  test('returns the bookings inside it', async () => {
    const { guide, booking } = await createConfirmedBooking(server);

    const block = await createTimeBlock(guide);

    expect(block.bookings).toMatchObject([{ id: booking.id, status: 'confirmed' }]);
  });

  test('returns 400 when end_time is not after start_time', async () => {
    const guide = await createGuide(server);

    const { status, body } = await guide.api.post('/time-blocks', {
      start_date: SATURDAY,
      start_time: '10:00',
      end_date: SATURDAY,
      end_time: '10:00',
    });

    expect(status).toBe(400);
    expect(body.error.fields.end_time.code).toBe('end_before_start');
  });
});

describe('DELETE /time-blocks/:id', () => {
  test('reopens the slots', async () => {
    const { guide, slot } = await createBookableSlot(server);
    const block = await createTimeBlock(guide);

    await guide.api.delete(`/time-blocks/${block.id}`).expect(204);

    expect((await readSlot(server, slot)).seats_available).toBe(4);
  });

  test('keeps a slot closed that another block covers', async () => {
    const { guide, slot } = await createBookableSlot(server);
    const block = await createTimeBlock(guide);
    await createTimeBlock(guide, { start_time: '11:00' });

    await guide.api.delete(`/time-blocks/${block.id}`).expect(204);

    expect((await readSlot(server, slot)).unavailable_reason).toBe('blocked');
  });

  test("returns 404 for another guide's block", async () => {
    const block = await createTimeBlock(await createGuide(server));
    const otherGuide = await createGuide(server);

    expect((await otherGuide.api.delete(`/time-blocks/${block.id}`)).status).toBe(404);
  });
});
