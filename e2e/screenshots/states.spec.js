const { test, captureScreen } = require('../support');
const { createBookedOffer, openBooking } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { pressButton } = require('../support/steps');
const { captureWhenVisible } = require('./steps');

const SCREENS = [
  {
    name: 'my-trips',
    urlPattern: /\/me\/bookings/,
    async openScreen({ app, client }) {
      await app.open({ as: client });
      await app.openTab('My Trips');
    },
  },
  {
    name: 'client-booking',
    urlPattern: /\/bookings\/[\w-]+$/,
    openScreen: ({ app, client, booking }) => openBooking(app, client, booking),
  },
  {
    name: 'guide-profile',
    urlPattern: /\/guides\/[\w-]+$/,
    openScreen: ({ app, guide }) => app.open({ mode: 'client', path: `/g/${guide.profile.slug}` }),
  },
  {
    name: 'guest-list',
    urlPattern: /\/slots\/[\w-]+$/,
    async openScreen({ app, page, guide, slot }) {
      await app.open({ as: guide });
      await openCalendarDate(page, slot.local_date);
      await pressButton(page, /^Morning float/);
    },
  },
  {
    name: 'packages',
    urlPattern: /\/me\/packages/,
    async openScreen({ app, guide }) {
      await app.open({ as: guide });
      await app.openTab('Packages');
    },
  },
];

for (const { name, urlPattern, openScreen } of SCREENS) {
  test(`${name} while it loads, and after a failure`, async ({ api, app, page }) => {
    const offer = await createBookedOffer(api);
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    await page.route(urlPattern, (route) => failure.then(() => route.abort()));

    await openScreen({ app, page, ...offer });
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await captureWhenVisible(page, 'Retry', `${name}-error`);
  });
}
