const {
  test,
  expect,
  createBooking,
  createGuide,
  createOutsideBooking,
  createPackage,
  listSlots,
} = require('../support');
const { openCalendarDate } = require('../support/calendar');
const { getTapCount, pressButton, startTapCount } = require('../support/steps');

const STORM_MESSAGE = 'Lightning is forecast all day.';

test.use({ hasOwnDatabase: true });

function createSaturdayPackage(guide, title, startTime, bookingMode) {
  return createPackage(guide, {
    title,
    capacity: 8,
    booking_mode: bookingMode,
    schedule_rules: [{ weekday: 6, start_time: startTime }],
  });
}

/** Books 1 seat for each of `count` new clients, and returns their emails. */
async function addCardBookings(api, slot, count) {
  const emails = [];
  for (let index = 0; index < count; index += 1) {
    const client = await api.createUser();
    await createBooking(client, { slot, partySize: 1 });
    emails.push(client.user.email);
  }
  return emails;
}

/**
 * Three slots with 15 bookings of $50: 8 paid by card, 1 whose capture is in progress, 3
 * requests, and 3 paid in cash, one of them with an email.
 */
async function createStormSaturday(api) {
  const guide = await createGuide(api);
  const packages = [
    await createSaturdayPackage(guide, 'Dawn float', '06:00', 'instant'),
    await createSaturdayPackage(guide, 'Noon float', '11:00', 'instant'),
    await createSaturdayPackage(guide, 'Dusk float', '17:00', 'request'),
  ];
  const [[dawn], [noon], [dusk]] = await Promise.all(packages.map(({ id }) => listSlots(api, id)));

  const emails = [
    ...(await addCardBookings(api, dawn, 4)),
    ...(await addCardBookings(api, noon, 4)),
    ...(await addCardBookings(api, dusk, 3)),
    'mia@example.com',
  ];
  await createOutsideBooking(guide, dawn, {
    client_name: 'Mia Cole',
    client_email: 'mia@example.com',
  });
  await createOutsideBooking(guide, noon, {
    client_name: 'Eli Moss',
    client_phone: '+14065550142',
  });
  await createOutsideBooking(guide, dusk, {
    client_name: 'Tom Beck',
    client_phone: '+14065550143',
  });

  await api.post('/dev/payment-faults', {
    method: 'capturePayment',
    kind: 'timeout_before',
    call_count: 1000,
  });
  emails.push(...(await addCardBookings(api, noon, 1)));
  return { guide, date: dawn.local_date, emails };
}

async function getMailSubjects(api, email) {
  return (await api.listMail(email)).map((mail) => mail.subject).join('\n');
}

test('cancelling a storm Saturday refunds each card once and tells everyone', async ({
  api,
  app,
  page,
}) => {
  test.slow();
  const { guide, date, emails } = await createStormSaturday(api);
  await app.open({ as: guide });
  await openCalendarDate(page, date);

  await pressButton(page, 'Cancel this day');
  await expect(page.getByRole('dialog')).toContainText('15 people');
  await page.getByRole('textbox', { name: /Message to guests/ }).fill(STORM_MESSAGE);
  await pressButton(page, 'Cancel and refund $450.00');
  const result = page.getByRole('dialog', { name: 'Day cancelled' });
  await expect(result).toContainText('Refunds are on their way');
  await api.delete('/dev/payment-faults');
  await api.advanceClock(60);

  await expect(result).toContainText('$450.00');
  await expect(result.getByRole('button', { name: /^Handed back/ })).toHaveCount(3);
  await expect(result.getByRole('button', { name: /^Call/ })).toHaveCount(2);
  const payments = await api.listPayments();
  const capturedPayments = payments.filter(({ status }) => status === 'captured');
  expect(capturedPayments.map((payment) => payment.refunded_cents)).toEqual(Array(9).fill(5000));
  expect(payments.filter(({ status }) => status === 'cancelled')).toHaveLength(3);
  for (const email of emails) {
    await expect.poll(() => getMailSubjects(api, email)).toMatch(/cancelled|declined/i);
  }
});

test('three taps cancel a slot, and a refund that failed can be retried', async ({
  api,
  app,
  page,
}) => {
  const guide = await createGuide(api);
  const [slot] = await listSlots(api, (await createPackage(guide)).id);
  await addCardBookings(api, slot, 1);
  await api.post('/dev/payment-faults', { method: 'createRefund', kind: 'rejected' });
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await startTapCount(page);

  await pressButton(page, /^Morning float/);
  await pressButton(page, 'Cancel and refund everyone');
  await pressButton(page, 'Cancel and refund $50.00');
  expect(await getTapCount(page)).toBe(3);
  await pressButton(page, 'Retry the failed refund');

  await expect(page.getByText(/No refunds are left to make/)).toBeVisible();
  expect(await api.listPayments()).toMatchObject([{ refunded_cents: 5000 }]);
});
