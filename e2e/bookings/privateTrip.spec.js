const { test, expect, createPackage, listSlots } = require('../support');
const { createOffer, openCheckout, submitCard } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { pressButton } = require('../support/steps');

test('booking a full-day private trip closes its spare seats and the overlapping half day', async ({
  api,
  app,
  page,
}) => {
  const offer = await createOffer(api, {
    title: 'Private full day',
    pricing_unit: 'group',
    price_cents: 60000,
    duration_min: 480,
  });
  const halfDay = await createPackage(offer.guide, { title: 'Half day' });

  await openCheckout({ page, app }, offer);
  await pressButton(page, 'Pay $600.00');
  await submitCard(app);
  await page.getByText('You’re booked!').waitFor();

  for (const { id } of [offer.tripPackage, halfDay]) {
    const [bookedDaySlot, nextDaySlot] = await listSlots(api, id);
    expect([bookedDaySlot.seats_available, nextDaySlot.seats_available]).toEqual([0, 4]);
  }
  await app.open({ as: offer.guide });
  await openCalendarDate(page, offer.slot.local_date);
  const getSlotCard = (name) => page.getByRole('button', { name });
  await expect(getSlotCard(/^Private full day/)).toContainText('spare seats are closed');
  await expect(getSlotCard(/^Half day/)).toContainText('Closed: you have another trip then');
});
