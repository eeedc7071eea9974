const { test, captureScreen } = require('../support');
const { createBookedOffer, openBooking } = require('../support/bookingSteps');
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
    // The screen would otherwise show the list's copy of the booking.
    urlPattern: /\/bookings/,
    openScreen: ({ app, client, booking }) => openBooking(app, client, booking),
  },
  {
    name: 'guide-profile',
    urlPattern: /\/guides\/[\w-]+$/,
    openScreen: ({ app, guide }) => app.open({ mode: 'client', path: `/g/${guide.profile.slug}` }),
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

    await openScreen({ app, ...offer });
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await captureWhenVisible(page, 'Retry', `${name}-error`);
  });
}
