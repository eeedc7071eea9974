const { randomUUID } = require('node:crypto');

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DAY_MS = 24 * 60 * 60 * 1000;
// In America/Denver, the browser's time zone in playwright.config.js.
const BOZEMAN = { lat: 45.68, lng: -111.04 };

/** Submits the form of one of the fake processor's pages. */
function postForm(url, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

/** Returns the UTC date `dayCount` days from now, as `YYYY-MM-DD`. */
function getDateFromToday(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns an account with a `profile`, and with payouts unless `hasPayouts` is false. */
async function createGuide(api, { name = 'Nora Lindqvist', hasPayouts = true, ...fields } = {}) {
  const guide = await api.createUser({ name, roles: ['client', 'guide'] });
  await guide.put('/me/guide-profile', {
    slug: `guide-${randomUUID().slice(0, 8)}`,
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
    schedule_rules: WEEKDAYS.map((weekday) => ({ weekday, start_time: '09:00' })),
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

module.exports = {
  BOZEMAN,
  createBooking,
  createGuide,
  createPackage,
  getDateFromToday,
  listSlots,
};
