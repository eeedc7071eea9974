const { test, expect } = require('../support');
const { createBookedOffer, submitCard } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { formatDayLabel } = require('../support/dates');
const { pressButton } = require('../support/steps');
const { createFullOffer, createWaitingClient } = require('../support/waitlists');

const listNoticeTitles = async (user) =>
  (await user.get('/me/notifications')).items.map((notification) => notification.title);

test('a cancellation tells the waiting party that fits, and they book', async ({
  api,
  app,
  page,
}) => {
  const { tripPackage, slot, client, booking } = await createFullOffer(api);
  const largeParty = await createWaitingClient(api, slot, 3);
  const smallParty = await api.createUser({ name: 'Ana Reyes' });
  await app.open({ as: smallParty, mode: 'client', path: `/p/${tripPackage.id}` });
  await page.getByRole('radio', { name: formatDayLabel(slot.local_date), exact: true }).click();
  await pressButton(page, /^Join the waitlist/);
  await pressButton(page, 'Increase Your party');
  await pressButton(page, 'Tell me if seats free up');
  await expect(page.getByRole('button', { name: /^You’re on the waitlist/ })).toBeVisible();

  await client.post(`/bookings/${booking.id}/cancel`, {});
  await expect.poll(() => listNoticeTitles(smallParty)).toEqual(['Seats have freed up']);
  await app.open({ as: smallParty, mode: 'client' });
  await app.openTab(/Inbox/);
  await page.getByText('Seats have freed up').click();
  await pressButton(page, /^Pay/);
  await submitCard(app);

  await expect
    .poll(async () => (await smallParty.get('/me/bookings')).items)
    .toMatchObject([{ slot_id: slot.id, party_size: 2, status: 'confirmed' }]);
  expect(await listNoticeTitles(largeParty)).toEqual([]);
});

test('the guide runs a departure below its minimum', async ({ api, app, page }) => {
  const { guide, client, slot } = await createBookedOffer(api, { min_guest_count: 4 });
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Morning float/);

  await pressButton(page, 'Run it');
  await pressButton(page, 'Run and tell guests');

  await expect(page.getByRole('button', { name: 'Run it' })).toBeHidden();
  expect(await listNoticeTitles(client)).toContain('Your trip is going ahead');
});
