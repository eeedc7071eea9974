const {
  test,
  captureScreen,
  createGuide,
  createOutsideBooking,
  createPackage,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { createOfferWithReceiver, offerBooking } = require('../support/handovers');
const { chooseCsvFile } = require('../support/imports');
const { pressButton } = require('../support/steps');
const { captureWhenVisible } = require('./steps');

const openTab = (name) => (page) => page.getByRole('tab', { name }).click();
const press = (name) => (page) => pressButton(page, name);
const search = (text) => (page) => page.getByRole('searchbox').fill(text);
const openProfileRow = (name) => [openTab('Profile'), press(name)];
const openBookedDay = (page, { slot }) => openCalendarDate(page, slot.local_date);

const getBookingPath = ({ booking }) => `/b/${booking.id}`;
const getGuidePath = ({ guide }) => `/g/${guide.profile.slug}`;
const getPackagePath = ({ tripPackage }) => `/p/${tripPackage.id}`;

const OPEN_HANDOVER = [openTab(/^Inbox/), openTab(/^Requests/), press(/^Nora asks you/)];
const OPEN_IMPORTS = [...openProfileRow(/^Clients/), press('Import')];

/** Restarts the app after the upload, whose response is the preview. */
async function uploadDraft(page) {
  await chooseCsvFile(page, ['Name,Email', 'Hank Mercer,hank@example.com']);
  await page.getByText('season.csv · 1 row').waitFor();
  await page.goto('/');
}

async function createBookings(api) {
  const offer = await createBookedOffer(api);
  await createOutsideBooking(offer.guide, offer.slot);
  return offer;
}

async function createPaymentRequest(api) {
  const offer = await createBookedOffer(api, { deposit_percent: 30 });
  await offer.guide.post(`/bookings/${offer.booking.id}/payment-requests`, { amount_cents: 7000 });
  return offer;
}

async function createReceivedHandover(api) {
  const offer = await createOfferWithReceiver(api);
  await offerBooking(offer);
  return { guide: offer.receiver };
}

async function createGuideWithoutPayouts(api) {
  const guide = await createGuide(api, { hasPayouts: false });
  await createPackage(guide);
  return { guide };
}

async function signInSeedGuide(api) {
  const guide = await api.signIn(SEED_GUIDE_EMAIL);
  return { guide: { ...guide, profile: await guide.get('/me/guide-profile') } };
}

// Each screen is reached from the link of `getPath`, if any, by its `steps`, on the records of
// `createRecords`. `url` matches the requests that are delayed and then fail. Edit Profile, Edit
// Client and the offer of a handover are absent: they open only once their data has loaded.
const CLIENT_SCREENS = {
  detail: { url: /\/packages\/[\w-]+$/, getPath: getPackagePath },
  checkout: { url: /\/quote/, getPath: getPackagePath, steps: [press('Book now')] },
  conversation: { url: /\/conversations/, getPath: getPackagePath, steps: [press('Ask Nora')] },
  'guide-profile': { url: /\/guides\/[\w-]+$/, getPath: getGuidePath },
  'my-trips': { url: /\/me\/bookings/, steps: [openTab('My Trips')] },
  'my-trips-waitlist': { url: /\/me\/waitlist/, steps: [openTab('My Trips')] },
  // The screen would otherwise show the list's copy of the booking.
  'client-booking': { url: /\/bookings/, getPath: getBookingPath },
  'change-party': {
    url: /\/change-preview/,
    getPath: getBookingPath,
    steps: [press('Change guests')],
  },
  'change-date': { url: /\/slots/, getPath: getBookingPath, steps: [press('Change date')] },
  'pay-balance': {
    url: /\/bookings/,
    createRecords: createPaymentRequest,
    steps: [openTab(/^Inbox/), press(/requests \$70/)],
  },
  'write-review': { url: /\/review-invites\//, getPath: () => '/r/token' },
  messages: { url: /\/me\/conversations/, steps: [openTab(/^Inbox/), openTab(/^Messages/)] },
  notices: { url: /\/me\/notifications/, steps: [openTab(/^Inbox/), openTab(/^Notices/)] },
  'blocked-users': {
    url: /\/me\/blocked-users/,
    steps: [openTab('Account'), press('Blocked people')],
  },
  'delete-account': {
    url: /\/me\/deletion-blockers/,
    steps: [openTab('Account'), press('Delete account')],
  },
};

const GUIDE_SCREENS = {
  day: { url: /\/me\/calendar/ },
  month: { url: /\/me\/calendar\/month/, steps: [openTab('Month')] },
  // These two would otherwise show the saved guest list.
  'guest-list': { url: /\/slots\//, steps: [openBookedDay, press(/^Morning float/)] },
  'guide-booking': { url: /\/(slots|bookings)\//, steps: [openBookedDay, press(/Eli Moss/)] },
  'booking-search': { url: /\/me\/(bookings|clients)/, steps: [press(/^Search/), search('moss')] },
  'add-booking': { url: /\/entry-/, steps: [press('Add booking')] },
  'add-booking-packages': {
    url: /\/me\/packages/,
    createRecords: createGuideWithoutPayouts,
    steps: [openTab('Sales'), press('Add a booking')],
  },
  'due-bookings': {
    url: /\/me\/sales\/due/,
    createRecords: signInSeedGuide,
    steps: [openTab('Sales'), press('See all')],
  },
  handover: { url: /\/handovers\//, createRecords: createReceivedHandover, steps: OPEN_HANDOVER },
  'accept-handover': {
    url: /\/me\/packages/,
    createRecords: createReceivedHandover,
    steps: [...OPEN_HANDOVER, press('Accept')],
  },
  requests: { url: /\/me\/bookings/, steps: [openTab(/^Inbox/), openTab(/^Requests/)] },
  'handover-offers': { url: /\/me\/handovers/, steps: [openTab(/^Inbox/), openTab(/^Requests/)] },
  packages: { url: /\/me\/packages/, steps: [openTab('Packages')] },
  'package-editor': {
    url: /\/packages\/[\w-]+$/,
    steps: [openTab('Packages'), press(/Morning float/)],
  },
  profile: { url: /\/me\/guide-profile/, steps: [openTab('Profile')] },
  payouts: {
    url: /\/me\/guide-profile/,
    createRecords: createGuideWithoutPayouts,
    steps: [press(/^Connect/)],
  },
  'share-link': {
    url: /\/me\/guide-profile/,
    steps: [openTab(/^Inbox/), openTab(/^Requests/), press(/^Share/)],
  },
  clients: { url: /\/me\/clients/, steps: openProfileRow(/^Clients/) },
  client: { url: /\/me\/clients\//, steps: [...openProfileRow(/^Clients/), press(/Eli Moss/)] },
  'client-history': {
    url: /\/me\/bookings/,
    steps: [...openProfileRow(/^Clients/), press(/Eli Moss/)],
  },
  'merge-client': {
    url: /\/me\/clients(\?|$)/,
    getPath: getBookingPath,
    steps: [press(/history/i), press('Edit'), press(/^Merge with another/)],
  },
  imports: { url: /\/me\/imports/, steps: OPEN_IMPORTS },
  'import-preview': {
    url: /\/me\/imports\//,
    steps: [...OPEN_IMPORTS, uploadDraft, ...OPEN_IMPORTS, press(/^season/)],
  },
  reviews: { url: /\/me\/reviews/, steps: openProfileRow(/^Reviews/) },
  'invite-to-review': {
    url: /\/me\/unreviewed-bookings/,
    steps: [...openProfileRow(/^Reviews/), press('Invite to review')],
  },
  'guide-reviews': {
    url: /\/guides\/.+\/reviews/,
    createRecords: signInSeedGuide,
    getPath: getGuidePath,
    steps: [press('See all')],
  },
  endorsers: {
    url: /\/endorsers/,
    createRecords: signInSeedGuide,
    getPath: getGuidePath,
    steps: [press('Manage')],
  },
  endorse: { url: /\/guides(\?|$)/, steps: openProfileRow(/^Endorse/) },
  'calendar-feed': { url: /\/me\/calendar-feed/, steps: openProfileRow(/^Calendar feed/) },
};

function testScreens(role, screens) {
  for (const [name, screen] of Object.entries(screens)) {
    const { url, getPath, steps = [], createRecords = createBookings } = screen;
    test(`${name} while it loads, and after a failure`, async ({ api, app, page }) => {
      const records = await createRecords(api);
      let failRequests;
      const failure = new Promise((resolve) => (failRequests = resolve));
      await page.route(url, (route) => failure.then(() => route.abort()));

      await app.open({ as: records[role], path: getPath?.(records) });
      for (const runStep of steps) await runStep(page, records);
      await captureScreen(page, `state-${name}-loading`);

      failRequests();
      await captureWhenVisible(page, 'Retry', `state-${name}-error`);
    });
  }
}

testScreens('client', CLIENT_SCREENS);
testScreens('guide', GUIDE_SCREENS);
