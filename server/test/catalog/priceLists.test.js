import { describe, expect, test } from 'vitest';
import { buildPackageInput, publishPackage } from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const CHILD = { name: 'Child', price_cents: 1200, kind: 'guest' };
const LUNCH = { name: 'Lunch', price_cents: 900, kind: 'extra' };

async function publishOwnPackage(overrides) {
  const guide = await createGuide(server);
  const tripPackage = await publishPackage(guide, overrides);
  const patch = (body) => guide.api.patch(`/packages/${tripPackage.id}`, body);
  return { guide, tripPackage, patch };
}

test('a plain package has one price, no deposit and a window of 90 days', async () => {
  const { tripPackage } = await publishOwnPackage();

  expect(tripPackage).toMatchObject({
    price_name: '',
    price_options: [],
    included_guest_count: null,
    extra_guest_cents: 0,
    deposit_percent: 100,
    booking_window_days: 90,
    buffer_min: 0,
  });
});

describe('option ids', () => {
  test('a renamed option keeps its id', async () => {
    const { tripPackage, patch } = await publishOwnPackage({ price_options: [CHILD] });
    const [{ id }] = tripPackage.price_options;

    const { body } = await patch({ price_options: [{ ...CHILD, id, name: 'Under 12' }] });

    expect(body.price_options).toEqual([{ ...CHILD, id, name: 'Under 12' }]);
  });

  test('an option sent without an id keeps the id of its name', async () => {
    const { tripPackage, patch } = await publishOwnPackage({ price_options: [CHILD] });

    const { body } = await patch({ price_options: [LUNCH, CHILD] });

    expect(body.price_options[1]).toEqual(tripPackage.price_options[0]);
  });

  test('a duplicate of the package has the same options', async () => {
    const { guide, tripPackage } = await publishOwnPackage({ price_options: [CHILD, LUNCH] });

    const { body } = await guide.api.post(`/packages/${tripPackage.id}/duplicate`);

    expect(body.price_options).toEqual(tripPackage.price_options);
  });
});

test('changing to a price per person resets the extra guest price', async () => {
  const groupPrice = { pricing_unit: 'group', included_guest_count: 2, extra_guest_cents: 10000 };
  const { patch } = await publishOwnPackage(groupPrice);

  const { body } = await patch({ pricing_unit: 'person' });

  expect(body).toMatchObject({ included_guest_count: null, extra_guest_cents: 0 });
});

test.each([
  ['price_options', 'price_name_repeated', { price_name: 'child', price_options: [CHILD] }],
  ['price_options', 'guest_price_per_group', { pricing_unit: 'group', price_options: [CHILD] }],
  ['price_options', 'too_many', { price_options: Array(9).fill(LUNCH) }],
  ['included_guest_count', 'required', { pricing_unit: 'group', extra_guest_cents: 10000 }],
  ['deposit_percent', 'too_small', { deposit_percent: 9 }],
  ['booking_window_days', 'too_large', { booking_window_days: 541 }],
])('returns 400 with %s %s', async (field, expectedCode, overrides) => {
  const guide = await createGuide(server);

  const { body } = await guide.api.post('/packages', buildPackageInput(overrides)).expect(400);

  expect(body.error.fields[field].code).toBe(expectedCode);
});
