const { test, expect, createBooking, createGuide, createPackage, listSlots } = require('./support');
const { openCalendarDate } = require('./support/calendar');

test('a full-day private trip closes its spare seats and the overlapping half day', async ({
  api,
  app,
  page,
}) => {
  const guide = await createGuide(api);
  const fullDay = await createPackage(guide, {
    title: 'Private full day',
    pricing_unit: 'group',
    price_cents: 60000,
    duration_min: 480,
  });
  const halfDay = await createPackage(guide, {
    title: 'Afternoon half day',
    schedule_rules: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start_time: '13:00' })),
  });
  const [slot] = await listSlots(api, fullDay.id);
  await createBooking(await api.createUser(), { slot, partySize: 2, amountCents: 60000 });

  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);

  await expect(page.getByRole('button', { name: /^Private full day/ })).toContainText(
    'spare seats are closed',
  );
  await expect(page.getByRole('button', { name: /^Afternoon half day/ })).toContainText(
    'Closed: you have another trip then',
  );
  for (const { id } of [fullDay, halfDay]) {
    const [bookedDaySlot, nextDaySlot] = await listSlots(api, id);
    expect([bookedDaySlot.seats_available, nextDaySlot.seats_available]).toEqual([0, 4]);
  }
});
