const { test, captureScreen, createOutsideBooking } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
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

// Each screen is reached from the link of `getPath`, if any, by its `steps`. `url` matches the
// requests that are delayed and then fail.
const CLIENT_SCREENS = {
  detail: { url: /\/packages\/[\w-]+$/, getPath: getPackagePath },
  checkout: { url: /\/quote/, getPath: getPackagePath, steps: [press('Book now')] },
  conversation: { url: /\/conversations/, getPath: getPackagePath, steps: [press('Ask Nora')] },
  'guide-profile': { url: /\/guides\/[\w-]+$/, getPath: getGuidePath },
  'my-trips': { url: /\/me\/bookings/, steps: [openTab('My Trips')] },
  // The screen would otherwise show the list's copy of the booking.
  'client-booking': { url: /\/bookings/, getPath: getBookingPath },
  'change-party': {
    url: /\/change-preview/,
    getPath: getBookingPath,
    steps: [press('Change guests')],
  },
  'change-date': { url: /\/slots/, getPath: getBookingPath, steps: [press('Change date')] },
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
  // These two would otherwise show the copy in the week's guest lists.
  'guest-list': { url: /\/guest-lists|\/slots\//, steps: [openBookedDay, press(/^Morning float/)] },
  'guide-booking': { url: /\/guest-lists|\/bookings\//, steps: [openBookedDay, press(/Eli Moss/)] },
  'booking-search': { url: /\/me\/(bookings|clients)/, steps: [press(/^Search/), search('moss')] },
  'add-booking': { url: /\/entry-/, steps: [press('Add booking')] },
  requests: { url: /\/me\/bookings/, steps: [openTab(/^Inbox/), openTab(/^Requests/)] },
  packages: { url: /\/me\/packages/, steps: [openTab('Packages')] },
  'package-editor': {
    url: /\/packages\/[\w-]+$/,
    steps: [openTab('Packages'), press(/Morning float/)],
  },
  profile: { url: /\/me\/guide-profile/, steps: [openTab('Profile')] },
  clients: { url: /\/me\/clients/, steps: openProfileRow(/^Clients/) },
  client: { url: /\/me\/clients\//, steps: [...openProfileRow(/^Clients/), press(/Eli Moss/)] },
  imports: { url: /\/me\/imports/, steps: [...openProfileRow(/^Clients/), press('Import')] },
  reviews: { url: /\/me\/reviews/, steps: openProfileRow(/^Reviews/) },
  endorse: { url: /\/guides(\?|$)/, steps: openProfileRow(/^Endorse/) },
  'calendar-feed': { url: /\/me\/calendar-feed/, steps: openProfileRow(/^Calendar feed/) },
};

function testScreens(role, screens) {
  for (const [name, { url, getPath, steps = [] }] of Object.entries(screens)) {
    test(`${name} while it loads, and after a failure`, async ({ api, app, page }) => {
      const offer = await createBookedOffer(api);
      await createOutsideBooking(offer.guide, offer.slot);
      let failRequests;
      const failure = new Promise((resolve) => (failRequests = resolve));
      await page.route(url, (route) => failure.then(() => route.abort()));

      await app.open({ as: offer[role], path: getPath?.(offer) });
      for (const runStep of steps) await runStep(page, offer);
      await captureScreen(page, `state-${name}-loading`);

      failRequests();
      await captureWhenVisible(page, 'Retry', `state-${name}-error`);
    });
  }
}

testScreens('client', CLIENT_SCREENS);
testScreens('guide', GUIDE_SCREENS);
