const { test, expect, createGuide, createPackage, createSingleRule } = require('../support');
const { pickDate } = require('../support/calendar');
const { getDayOfNextMonth } = require('../support/dates');
const { getButton, pressButton } = require('../support/steps');

const HONOLULU = { lat: 21.31, lng: -157.86 };

const openPackage = (app, { id }) => app.open({ mode: 'client', path: `/p/${id}` });

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("shows a Honolulu slot in the guide's time and names the zone", async ({
    api,
    app,
    page,
  }) => {
    const day = getDayOfNextMonth(5);
    const guide = await createGuide(api, HONOLULU);
    const schedule_rules = [createSingleRule(day, '18:00')];

    await openPackage(app, await createPackage(guide, { schedule_rules }));

    await expect(page.getByText(`${day.shortText} · 6:00 PM`)).toBeVisible();
    await expect(page.getByText('Honolulu time')).toBeVisible();
    await expect(getButton(page, 'Book now')).toBeEnabled();
  });
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("shows the tapped date's slots", async ({ api, app, page }) => {
    const day = getDayOfNextMonth(16);
    const schedule_rules = [
      { weekday: (day.weekday + 6) % 7, start_time: '09:00' },
      createSingleRule(day, '14:30'),
    ];
    await openPackage(app, await createPackage(await createGuide(api), { schedule_rules }));

    await pressButton(page, 'Open calendar');
    await pickDate(page.getByRole('dialog'), day.date);

    await expect(page.getByRole('radio', { name: '2:30 PM, 4 seats left' })).toBeChecked();
    await expect(page.getByText(`${day.shortText} · 2:30 PM`)).toBeVisible();
  });
});

test('cannot be booked while the guide has no payouts', async ({ api, app, page }) => {
  const guide = await createGuide(api, { hasPayouts: false });

  await openPackage(app, await createPackage(guide));

  await expect(page.getByText('Not taking bookings yet')).toBeVisible();
  await expect(getButton(page, 'Book now')).toBeDisabled();
});

test("offers an endorsed guide's package when no slot is free", async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const endorsee = await createGuide(api, { name: 'Sam Ortega' });
  await createPackage(endorsee, { title: 'Evening hatch' });
  await guide.put(`/guides/${endorsee.profile.slug}/endorsement`);
  await openPackage(app, await createPackage(guide, { schedule_rules: [] }));

  await pressButton(page, /^Evening hatch/);

  await expect(page.getByText('Guided by Sam Ortega')).toBeVisible();
});

test("shares the package's public link", async ({ api, app, page }) => {
  const tripPackage = await createPackage(await createGuide(api));
  await openPackage(app, tripPackage);

  await pressButton(page, 'Share this trip');

  await expect(app.systemNotice).toContainText(`/p/${tripPackage.id}`);
});
