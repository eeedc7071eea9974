import { describe, expect, test } from 'vitest';
import { createConfirmedBooking, postCheckout } from '../support/bookingFactories.js';
import { createBookableSlot, createClient, readSlot } from '../support/factories.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import {
  FAMILY_PRICES,
  PRIVATE_PRICES,
  summarizeItems,
  TWO_ADULTS_TWO_CHILDREN,
} from '../support/priceLists.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function getQuote(packageOverrides, partySize, options = []) {
  const { slot } = await createBookableSlot(server, packageOverrides);
  const query = { party_size: partySize, options: JSON.stringify(options) };
  return (await server.api.get(`/slots/${slot.id}/quote`, query).expect(200)).body;
}

describe('the quote of a selection', () => {
  test('prices guests without an option at the base price, and extras beside them', async () => {
    const options = [
      { id: 'lunch', quantity: 3 },
      { id: 'child', quantity: 2 },
    ];

    const { selection } = await getQuote(FAMILY_PRICES, 3, options);

    expect(summarizeItems(selection)).toEqual([
      ['Adult', 1, 5000],
      ['Child', 2, 2500],
      ['Lunch', 3, 1200],
    ]);
    expect(selection.amount_cents).toBe(13600);
  });

  test.each([
    [1, 65000],
    [2, 65000],
    [4, 85000],
  ])('prices a private party of %i at %i', async (partySize, expectedCents) => {
    const { selection } = await getQuote(PRIVATE_PRICES, partySize);

    expect(selection.amount_cents).toBe(expectedCents);
  });

  test('gives the deposit of the whole total', async () => {
    const { selection } = await getQuote({ ...PRIVATE_PRICES, deposit_percent: 50 }, 3);

    expect(selection).toMatchObject({ amount_cents: 75000, deposit_cents: 37500 });
  });

  test('keeps the price list when the selection cannot be priced', async () => {
    const quote = await getQuote(FAMILY_PRICES, 1, [{ id: 'infant', quantity: 1 }]);

    expect(quote).toMatchObject({ selection_error: 'paying_guest_required', price_name: 'Adult' });
  });
});

describe('a checkout with options', () => {
  test('books its items and their total', async () => {
    const { booking } = await createConfirmedBooking(server, {
      packageOverrides: FAMILY_PRICES,
      ...TWO_ADULTS_TWO_CHILDREN,
    });

    expect(summarizeItems(booking)).toEqual([
      ['Adult', 2, 5000],
      ['Child', 2, 2500],
    ]);
    expect(booking.paid_cents).toBe(15000);
  });

  test('takes no seat for an extra', async () => {
    const { slot } = await createConfirmedBooking(server, {
      packageOverrides: FAMILY_PRICES,
      options: [{ id: 'lunch', quantity: 5 }],
    });

    expect((await readSlot(server, slot)).seats_left).toBe(4);
  });

  test.each([
    ['option_unknown', [{ id: 'senior', quantity: 1 }]],
    ['guests_exceed_party', [{ id: 'child', quantity: 3 }]],
    [
      'paying_guest_required',
      [
        { id: 'infant', quantity: 2 },
        { id: 'lunch', quantity: 1 },
      ],
    ],
  ])('returns 400 with %s', async (expectedCode, options) => {
    const { slot } = await createBookableSlot(server, FAMILY_PRICES);
    const client = await createClient(server);

    const { status, body } = await postCheckout(server, { client, slot }, { options });

    expect([status, body.error.fields.options.code]).toEqual([400, expectedCode]);
  });
});

describe('an outside booking with options', () => {
  function createFamilyBooking(amountCents) {
    const input = { ...TWO_ADULTS_TWO_CHILDREN, amount_cents: amountCents };
    return createOutsideFixture(server, input, FAMILY_PRICES);
  }

  test('costs the price of its selection', async () => {
    const { booking } = await createFamilyBooking(undefined);

    expect(booking.amount_cents).toBe(15000);
  });

  test('names its options in the sales export', async () => {
    const input = { ...TWO_ADULTS_TWO_CHILDREN, paid: true };
    const { guide } = await createOutsideFixture(server, input, FAMILY_PRICES);

    const { text } = await guide.api.get('/me/sales.csv').expect(200);

    expect(text).toContain('"2 × Adult, 2 × Child"');
  });

  test('adds an adjustment for a total that the guide typed', async () => {
    const { booking } = await createFamilyBooking(12000);

    expect(summarizeItems(booking).at(-1)).toEqual(['adjustment', 1, -3000]);
  });

  test('keeps its unit prices and its total through an edit of the party', async () => {
    const { guide, booking } = await createFamilyBooking(undefined);
    await server.queryRows("UPDATE packages SET price_cents = 9000, price_options = '[]'");

    const { body } = await guide.api.patch(`/outside-bookings/${booking.id}`, { party_size: 3 });

    expect(summarizeItems(body)).toEqual([
      ['Adult', 1, 5000],
      ['Child', 2, 2500],
      ['adjustment', 1, 5000],
    ]);
  });
});
