const { test, expect, createGuide, createPackage } = require('./support');
const { submitCard } = require('./support/bookingSteps');
const { pressButton } = require('./support/steps');

test.use({ hasOwnDatabase: true });

test('a client goes from Explore to a paid booking that the guide sees in Calendar', async ({
  api,
  app,
  page,
}) => {
  const guide = await createGuide(api);
  await createPackage(guide, { title: 'Evening hatch on the Gallatin' });
  const client = await api.createUser({ name: 'Sam Okafor' });

  await app.open({ as: client });
  await pressButton(page, /Evening hatch on the Gallatin/);
  await pressButton(page, 'Book now');
  await pressButton(page, 'Pay $50.00');
  await submitCard(app);
  await expect(page.getByText('You’re booked!')).toBeVisible();

  const [booking] = (await client.get('/me/bookings')).items;
  // Calendar opens on the device's date, and the first slot can be today's or tomorrow's.
  await page.clock.setSystemTime(new Date(booking.starts_at));
  await app.open({ as: guide });
  await pressButton(page, /^Sam Okafor.*Paid/);
  await expect(page.getByText('Paid $50.00')).toBeVisible();
});
