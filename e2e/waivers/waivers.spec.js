const { test, expect, createBooking } = require('../support');
const { createOffer, openBooking } = require('../support/bookingSteps');
const { closeSection, openPackageEditor, openSection, savePackage } = require('../support/catalog');
const { signGuestForm } = require('../support/guestForms');
const { downloadFile, pressButton } = require('../support/steps');

const SIGNED_TEXT = 'I can swim, and I will wear a life jacket.';
const GUESTS = [
  { name: 'Jo Rivera', weight: '150 lb' },
  { name: 'Sam Rivera', weight: '180 lb' },
  { name: 'Mia Rivera', weight: '60 lb', guardianName: 'Jo Rivera' },
];

async function openWaiverSection(page, app, title) {
  await openPackageEditor(page, app, title);
  await openSection(page, /^Questions and waiver/);
}

async function saveWaiver(page, text) {
  await page.getByRole('textbox', { name: 'Waiver text' }).fill(text);
  await closeSection(page);
  await savePackage(page);
}

test('a party of three signs from one link, and the export outlasts an edit', async ({
  page,
  api,
  app,
  browser,
}) => {
  const { guide, client, tripPackage, slot } = await createOffer(api);
  await app.open({ as: guide });
  await openWaiverSection(page, app, tripPackage.title);
  await pressButton(page, 'Add a question');
  await page.getByRole('textbox', { name: 'Question 1' }).fill('Weight');
  await page.getByRole('radio', { name: 'Each guest' }).click();
  await saveWaiver(page, SIGNED_TEXT);

  const booking = await createBooking(client, { slot, partySize: 3 });
  const guestContext = await browser.newContext({ javaScriptEnabled: false });
  const guestPage = await guestContext.newPage();
  for (const guest of GUESTS) await signGuestForm(guestPage, booking.guest_form.url, guest);
  await guestContext.close();

  await openWaiverSection(page, app, tripPackage.title);
  await saveWaiver(page, 'I will not feed the bears.');
  await openWaiverSection(page, app, tripPackage.title);
  const { content } = await downloadFile(page, 'Export signed waivers');

  expect(content.split(SIGNED_TEXT)).toHaveLength(GUESTS.length + 1);
  expect(content).toContain('Mia Rivera,Jo Rivera,Parent or guardian');
  expect(content).not.toContain('bears');

  await openBooking(app, guide, booking);
  await expect(page.getByText('All signed')).toBeVisible();
});
