import { describe, expect, test } from 'vitest';
import {
  buildPackageInput,
  listSlots,
  publishPackage,
  SATURDAY_AT_NINE,
} from '../support/catalogFactories.js';
import {
  blockUser,
  createClient,
  createGuide,
  createPackage,
  createSlot,
} from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function postPackage(overrides) {
  const guide = await createGuide(server);
  return guide.api.post('/packages', buildPackageInput(overrides));
}

describe('creating', () => {
  test("uses the guide's pin and the default terms", async () => {
    const { body } = await postPackage();

    expect(body).toMatchObject({
      lat: 48.41,
      lng: -114.34,
      pricing_unit: 'person',
      min_lead_time_min: 0,
      cancellation_cutoff_hours: 24,
      active: true,
    });
  });

  test.each([
    ['title', 'a'.repeat(101), 100],
    ['description', 'a'.repeat(5001), 5000],
    ['keywords', Array(21).fill('lake'), 20],
    ['schedule_rules', Array(101).fill(SATURDAY_AT_NINE), 100],
    ['capacity', 501, 500],
    ['duration_min', 20161, 20160],
  ])('returns 400 and names the limit of %s', async (field, value, expectedLimit) => {
    const { status, body } = await postPackage({ [field]: value });

    expect(status).toBe(400);
    expect(body.error.fields[field].limit).toBe(expectedLimit);
  });

  test('returns 400 for an unsupported currency', async () => {
    const { status, body } = await postPackage({ currency: 'XXX' });

    expect(status).toBe(400);
    expect(body.error.fields.currency.code).toBe('currency_unsupported');
  });

  test('returns 400 when valid_to is before valid_from', async () => {
    const rule = { ...SATURDAY_AT_NINE, valid_from: '2027-06-02', valid_to: '2027-06-01' };

    const { status, body } = await postPackage({ schedule_rules: [rule] });

    expect(status).toBe(400);
    expect(body.error.fields.schedule_rules.code).toBe('invalid_date_range');
  });

  test('creates one package for a repeated Idempotency-Key', async () => {
    const guide = await createGuide(server);
    const sendRequest = () =>
      guide.api.post('/packages', buildPackageInput()).set('Idempotency-Key', 'a');

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    expect(second.body.id).toBe(first.body.id);
  });

  test("lists each currency's exponent", async () => {
    const { body } = await server.api.get('/currencies');

    expect(body.items).toContainEqual({ code: 'JPY', exponent: 0 });
  });
});

describe('editing', () => {
  test('keeps the fields and rules that are absent', async () => {
    const guide = await createGuide(server);
    const tripPackage = await publishPackage(guide, { keywords: ['lake'], pricing_unit: 'group' });

    const { body } = await guide.api.patch(`/packages/${tripPackage.id}`, { title: 'Renamed' });

    expect(body).toEqual({ ...tripPackage, title: 'Renamed' });
  });

  test("returns 404 for another guide's package", async () => {
    const tripPackage = await publishPackage(await createGuide(server));
    const otherGuide = await createGuide(server);

    const { status } = await otherGuide.api.patch(`/packages/${tripPackage.id}`, { title: 'Mine' });

    expect(status).toBe(404);
  });

  test('duplicates a package as an inactive copy with its rules', async () => {
    const guide = await createGuide(server);
    const source = await publishPackage(guide, { title: 'a'.repeat(100) });

    const { body } = await guide.api.post(`/packages/${source.id}/duplicate`).expect(201);

    expect(body).toMatchObject({
      title: `${'a'.repeat(93)} (copy)`,
      active: false,
      schedule_rules: [{ weekday: 6, start_time: '09:00', valid_from: null, valid_to: null }],
    });
  });
});

describe("the guide's own list", () => {
  test.each([
    [null, {}, {}],
    ['inactive', {}, { active: false }],
    ['payouts_disabled', { payouts_enabled: false }, {}],
    ['no_available_slot', {}, { schedule_rules: [] }],
    ['hidden', { hidden_at: '2027-01-01' }, {}],
  ])('gives the unbookable_reason %s', async (expectedReason, guideOverrides, overrides) => {
    const guide = await createGuide(server, guideOverrides);
    await publishPackage(guide, overrides);

    const { body } = await guide.api.get('/me/packages');

    expect(body.items[0].unbookable_reason).toBe(expectedReason);
  });

  test('pages through active packages by title, then inactive ones', async () => {
    const guide = await createGuide(server);
    await createPackage(server, guide, { title: 'A', active: false });
    await createPackage(server, guide, { title: 'C' });
    await createPackage(server, guide, { title: 'B' });

    const { body: firstPage } = await guide.api.get('/me/packages', { limit: 2 });
    const { body: lastPage } = await guide.api.get('/me/packages', {
      cursor: firstPage.next_cursor,
    });

    const titles = [...firstPage.items, ...lastPage.items].map(({ title }) => title);
    expect(titles).toEqual(['B', 'C', 'A']);
  });
});

describe('detail', () => {
  async function readDetail(overrides, query) {
    const tripPackage = await publishPackage(await createGuide(server), overrides);
    return (await server.api.get(`/packages/${tripPackage.id}`, query)).body;
  }

  test('includes four weeks of slots from the first bookable day', async () => {
    const detail = await readDetail({
      schedule_rules: [{ ...SATURDAY_AT_NINE, valid_from: '2027-04-01' }],
    });

    const dates = detail.slots.map((slot) => slot.local_date);
    expect(dates).toEqual(['2027-04-03', '2027-04-10', '2027-04-17', '2027-04-24']);
  });

  test('includes distance_km when lat and lng are given', async () => {
    const detail = await readDetail({}, { lat: 47.41, lng: -114.34 });

    expect(detail.distance_km).toBeCloseTo(111.2, 1);
  });

  test("holds none of the guide's private data", async () => {
    const detail = await readDetail();

    expect(JSON.stringify(detail)).not.toMatch(/@trailhand\.test|\+1406|acct_/);
  });

  test('returns 404 to a visitor for an inactive package', async () => {
    const tripPackage = await publishPackage(await createGuide(server), { active: false });

    const { status, body } = await server.api.get(`/packages/${tripPackage.id}`);

    expect(status).toBe(404);
    expect(body.error.code).toBe('not_found');
  });

  test('serves an inactive package to its owner', async () => {
    const guide = await createGuide(server);
    const tripPackage = await publishPackage(guide, { active: false });

    const { body } = await guide.api.get(`/packages/${tripPackage.id}`);

    expect(body).toMatchObject({ is_owner: true, unbookable_reason: 'inactive' });
  });

  test('returns 404 to a client who blocked the guide', async () => {
    const [guide, client] = await Promise.all([createGuide(server), createClient(server)]);
    const tripPackage = await publishPackage(guide);
    await blockUser(server, client, guide);

    const { status } = await client.api.get(`/packages/${tripPackage.id}`);

    expect(status).toBe(404);
  });

  test('omits a slot that is not on sale from the public list', async () => {
    const tripPackage = await createPackage(server, await createGuide(server));
    await createSlot(server, tripPackage, { is_on_sale: false });

    expect(await listSlots(server, tripPackage)).toEqual([]);
  });

  test('returns 400 for a slot range of more than 366 days', async () => {
    const tripPackage = await createPackage(server, await createGuide(server));
    const range = { from: '2027-01-01', to: '2028-01-02' };

    const { status, body } = await server.api.get(`/packages/${tripPackage.id}/slots`, range);

    expect(status).toBe(400);
    expect(body.error.fields.to.code).toBe('date_range_too_long');
  });
});
