const { randomUUID } = require('node:crypto');

const { getDateFromToday } = require('./dates');

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// In America/Denver, the browser's time zone in playwright.config.js.
const BOZEMAN = { lat: 45.68, lng: -111.04 };

/** Submits the form of one of the fake processor's pages. */
function postForm(url, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

/** Returns a search term that matches no record of another test. */
function createUniqueWord() {
  return randomUUID().slice(0, 8);
}

/** Returns the schedule rules of a slot at 09:00 every day. */
function createDailyRules(fields) {
  return WEEKDAYS.map((weekday) => ({ weekday, start_time: '09:00', ...fields }));
}

/** Returns the schedule rule of a single slot, on a day from `getDayOfNextMonth`. */
function createSingleRule({ date, weekday }, startTime) {
  return { weekday, start_time: startTime, valid_from: date, valid_to: date };
}

/** Returns an account with a `profile`, and with payouts unless `hasPayouts` is false. */
async function createGuide(api, { name = 'Nora Lindqvist', hasPayouts = true, ...fields } = {}) {
  const guide = await api.createUser({ name, roles: ['client', 'guide'] });
  await guide.put('/me/guide-profile', {
    slug: `guide-${createUniqueWord()}`,
    bio: 'Twelve seasons on the rivers of southwest Montana.',
    radius_km: 80,
    ...BOZEMAN,
    ...fields,
  });
  if (hasPayouts) {
    await postForm((await guide.post('/me/payout-onboarding')).url);
  }
  return { ...guide, profile: await guide.get('/me/guide-profile') };
}

/** Returns an instant package for 4 people at $50 each, departing daily at 09:00. */
function createPackage(guide, fields = {}) {
  return guide.post('/packages', {
    title: 'Morning float',
    category: 'fishing',
    keywords: [],
    description: 'Three hours on the water, with all gear included.',
    duration_min: 180,
    price_cents: 5000,
    currency: 'USD',
    capacity: 4,
    booking_mode: 'instant',
    schedule_rules: createDailyRules(),
    ...fields,
  });
}

/** Returns the package's slots in a range of days from today. By default none is within 48 hours. */
async function listSlots(api, packageId, { fromDay = 4, toDay = 17 } = {}) {
  const range = `from=${getDateFromToday(fromDay)}&to=${getDateFromToday(toDay)}`;
  return (await api.get(`/packages/${packageId}/slots?${range}`)).items;
}

/** Pays by card and returns the booking: confirmed, or pending for a request package. */
async function createBooking(client, { slot, partySize = 2, amountCents = 5000 * partySize }) {
  const checkout = await client.post('/checkouts', {
    slot_id: slot.id,
    party_size: partySize,
    expected_amount_cents: amountCents,
  });
  if (checkout.checkout_url) {
    await postForm(checkout.checkout_url, { card: 'success' });
  }
  return client.post('/bookings', { checkout_id: checkout.id });
}

/** Returns a paid outside booking of 1 seat in `slot`, at the package's price. */
function createOutsideBooking(guide, slot, fields) {
  return guide.post('/outside-bookings', {
    slot_id: slot.id,
    client_name: 'Eli Moss',
    party_size: 1,
    paid: true,
    ...fields,
  });
}

module.exports = {
  BOZEMAN,
  createBooking,
  createDailyRules,
  createGuide,
  createOutsideBooking,
  createPackage,
  createSingleRule,
  createUniqueWord,
  listSlots,
};
