const { getDateFromToday } = require('./dates');
const {
  createBooking,
  createDailyRules,
  createGuide,
  createPackage,
  listSlots,
} = require('./factories');
const { getButton, pressButton } = require('./steps');

/** Package fields: Adult $50, Child $25 and a $12 lunch, for up to 6. */
const FAMILY_PRICES = {
  capacity: 6,
  price_name: 'Adult',
  price_options: [
    { name: 'Child', price_cents: 2500, kind: 'guest' },
    { name: 'Packed lunch', price_cents: 1200, kind: 'extra' },
  ],
};

/** Returns a `guide` with a `tripPackage`, its `slots`, the first `slot`, and a `client`. */
async function createOffer(api, packageFields, guideFields) {
  const guide = await createGuide(api, guideFields);
  const tripPackage = await createPackage(guide, {
    // The first slot is days away, so that it is refundable and a request lasts its full 48 hours.
    schedule_rules: createDailyRules({ valid_from: getDateFromToday(4) }),
    ...packageFields,
  });
  const slots = await listSlots(api, tripPackage.id);
  return { guide, tripPackage, slots, slot: slots[0], client: await api.createUser() };
}

/** `createOffer` with the client's `booking` of 2 seats at $50 each in `slot`. */
async function createBookedOffer(api, packageFields) {
  const offer = await createOffer(api, packageFields);
  return { ...offer, booking: await createBooking(offer.client, { slot: offer.slot }) };
}

/** Opens Checkout for the package's first free slot, as `client` or as a visitor. */
async function openCheckout({ page, app }, { client, tripPackage }) {
  await app.open({ as: client, mode: 'client', path: `/p/${tripPackage.id}` });
  await pressButton(page, /^(Book now|Request)$/);
  await getButton(page, 'Change time').waitFor();
}

function addSeat(page) {
  return pressButton(page, 'Increase Party size');
}

/** Submits the processor's page with the test card whose label contains `cardLabel`. */
async function submitCard(app, cardLabel = 'Succeeds') {
  await app.webPage.getByLabel(cardLabel).check();
  await pressButton(app.webPage, /^Pay/);
}

/** Opens `booking` from its link, which leads each party to their own screen. */
function openBooking(app, account, booking) {
  return app.open({ as: account, path: `/b/${booking.id}` });
}

/** Returns the gateway's newest payment. The tests of one worker share its ledger. */
async function getLatestPayment(api) {
  return (await api.listPayments()).at(-1);
}

module.exports = {
  addSeat,
  createBookedOffer,
  createOffer,
  FAMILY_PRICES,
  getLatestPayment,
  openBooking,
  openCheckout,
  submitCard,
};
