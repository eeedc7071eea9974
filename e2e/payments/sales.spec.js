const {
  test,
  expect,
  createBooking,
  createGuide,
  createOutsideBooking,
  createPackage,
  listSlots,
} = require('../support');
const { openSales } = require('../support/guideSteps');
const { downloadFile } = require('../support/steps');

async function createSlot(api, guide, packageFields) {
  const [slot] = await listSlots(api, (await createPackage(guide, packageFields)).id);
  return slot;
}

test('shows a refund as a negative amount and takes it off the net', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const booking = await createBooking(await api.createUser(), {
    slot: await createSlot(api, guide),
  });
  await guide.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 });

  await openSales(app, guide);

  await expect(page.getByRole('button', { name: /Refund · In-app.*−\$30\.00/ })).toBeVisible();
  await expect(page.getByText('$70.00', { exact: true })).toBeVisible();
});

test('shows the net of each currency', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const yenSlot = await createSlot(api, guide, { currency: 'JPY', price_cents: 8000 });
  await createOutsideBooking(guide, yenSlot, { party_size: 2 });
  await createOutsideBooking(guide, await createSlot(api, guide), { ignore_conflicts: true });
  await openSales(app, guide);
  await expect(page.getByText('Net sales').locator('..')).toContainText('¥16,000');

  await page.getByRole('radio', { name: 'USD' }).click();

  await expect(page.getByText('Net sales').locator('..')).toContainText('$50.00');
});

test('a preset without payments shows the empty state', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createOutsideBooking(guide, await createSlot(api, guide));
  await openSales(app, guide);

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: 'Last year' }).click();

  await expect(page.getByText('No sales on these dates')).toBeVisible();
});

test("a tap on the chart shows that day's net", async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createOutsideBooking(guide, await createSlot(api, guide));
  await openSales(app, guide);

  await page.getByRole('slider', { name: 'Net sales chart' }).click({ position: { x: 40, y: 50 } });

  await expect(page.getByText(/^\w{3}, \w{3} \d+(, \d{4})? · \$0$/)).toBeVisible();
});

test('an amount due leads to its booking', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createOutsideBooking(guide, await createSlot(api, guide), { paid: false });
  await openSales(app, guide);

  await page.getByRole('button', { name: /Eli Moss.*\$50\.00/ }).click();

  await expect(page.getByRole('button', { name: 'Record payment' })).toBeVisible();
});

test('Export shares a CSV file with a byte-order mark', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createOutsideBooking(guide, await createSlot(api, guide), { client_name: 'Zoë 山田, "Z"' });
  await openSales(app, guide);

  const { fileName, content } = await downloadFile(page, 'Export');

  expect(fileName).toMatch(/^trailhand-sales-.+\.csv$/);
  expect(content).toMatch(/^\uFEFFDate,Time,/);
  expect(content).toContain('Payment,Outside,50,USD,"Zoë 山田, ""Z""",Morning float');
});
