const { test, expect } = require('../support');
const { createOffer, submitCard } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { getTapCount, pressButton, startTapCount } = require('../support/steps');

test.use({ hasOwnDatabase: true });

test('a client goes from Explore to a paid booking in 3 taps, and the guide sees it', async ({
  api,
  app,
  page,
}) => {
  const { guide, client, slot } = await createOffer(api, {
    title: 'Evening hatch on the Gallatin',
  });

  await app.open({ as: client });
  await startTapCount(page);
  await pressButton(page, /Evening hatch on the Gallatin/);
  await pressButton(page, 'Book now');
  await pressButton(page, 'Pay $50.00');
  await submitCard(app);
  await expect(page.getByText('You’re booked!')).toBeVisible();
  expect(await getTapCount(page)).toBe(3);

  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Jo Rivera.*Paid/);
  await expect(page.getByText('Paid $50.00')).toBeVisible();
});
