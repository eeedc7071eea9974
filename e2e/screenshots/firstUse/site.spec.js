const { test, expect, capturePage, createEmail } = require('../../support');
const { openCalendarDate } = require('../../support/calendar');
const {
  closeSection,
  openPackageEditor,
  openSection,
  savePackage,
  selectOption,
} = require('../../support/catalog');
const { DAY_SECONDS, formatDate } = require('../../support/dates');
const { fillGuestForm } = require('../../support/guestForms');
const { fillCode, fillVisitorDetails, payOnCardPage } = require('../../support/site');
const { pressButton } = require('../../support/steps');
const { captureWhenVisible } = require('../steps');
const {
  FIRST_SATURDAY,
  FIRST_USE_OPTIONS,
  publishPackage,
  SECOND_SATURDAY,
  setUpGuide,
  THIRD_SATURDAY,
} = require('./steps');

// The guide uses the app in `page`, and the client the site in `site`.

test.use(FIRST_USE_OPTIONS);

const pressLink = (site, name) => site.getByRole('link', { name }).first().click();

async function captureSite(site, text, name) {
  await site.getByText(text).first().waitFor();
  await capturePage(site, `first-use-${name}`);
}

/** Presses a date in the site's month picker, which shows its month or the one before. */
async function pickSiteDate(site, date) {
  const month = formatDate(date, { month: 'long', year: 'numeric' });
  const shownMonth = await site
    .getByRole('navigation', { name: 'Dates' })
    .getByRole('heading')
    .textContent();
  if (shownMonth !== month) await pressLink(site, 'Next month');
  await pressLink(site, formatDate(date, { weekday: 'short', month: 'short', day: 'numeric' }));
}

/** Opens the link that matches `urlPattern` in the newest email whose subject contains `subject`. */
async function openEmailLink({ site, api }, email, subject, urlPattern) {
  const findMail = async () =>
    (await api.listMail(email)).find((mail) => mail.subject.includes(subject));
  await expect.poll(findMail).toBeDefined();
  await site.goto((await findMail()).text.match(urlPattern)[0]);
}

async function copyGuideLink({ page, app }) {
  await pressButton(page, /^Share your link/);
  await pressButton(page, /^Copy/);
  await expect(app.systemNotice).toContainText('/g/');
  return (await app.systemNotice.textContent()).match(/http\S+/)[0];
}

async function bookPlainTrip({ site, api }, guideUrl, email) {
  await site.goto(guideUrl);
  await captureSite(site, 'Book a trip', 'guide');
  await pressLink(site, 'Saturday paddle');
  await pickSiteDate(site, FIRST_SATURDAY);
  await captureSite(site, 'Times are in Mountain Time', 'package');
  await pressLink(site, 'Book now');
  await fillVisitorDetails(site, email);
  await pressButton(site, 'Continue to pay $60.00');
  await fillCode(site, api, email);
  await pressButton(site, 'Continue to pay $60.00');
  await payOnCardPage(site);
  await captureSite(site, 'You’re booked!', 'booked');
}

async function addChildPriceDepositAndWaiver({ page, app }) {
  await app.restart();
  await openPackageEditor(page, app, 'Saturday paddle');
  await openSection(page, /^Prices/);
  await pressButton(page, 'Add a guest price');
  await page.getByRole('textbox', { name: 'Name of guest price 1' }).fill('Child');
  await page.getByRole('textbox', { name: 'Amount of guest price 1' }).fill('30');
  await closeSection(page);
  await openSection(page, /^Booking and cancellation/);
  await selectOption(page, 'Paid when booking', '50% deposit');
  await closeSection(page);
  await openSection(page, /^Questions and waiver/);
  await pressButton(page, 'Add a question');
  await page.getByRole('textbox', { name: 'Question 1' }).fill('Weight');
  await page.getByRole('radio', { name: 'Each guest' }).click();
  await page.getByRole('textbox', { name: 'Waiver text' }).fill('I can swim.');
  await closeSection(page);
  await savePackage(page);
}

async function bookFamilyAndSign({ site }, guideUrl) {
  await site.goto(guideUrl);
  await pressLink(site, 'Saturday paddle');
  await pickSiteDate(site, FIRST_SATURDAY);
  await pickSiteDate(site, SECOND_SATURDAY);
  await pressLink(site, 'Book now');
  await pressButton(site, 'More: Child');
  await pressButton(site, 'More: Child');
  await pressButton(site, 'Continue to pay $60.00');
  await payOnCardPage(site);
  await pressLink(site, 'Sign the waiver');
  await fillGuestForm(site, { name: 'Sam Okafor', weight: '70 kg' });
  await pressButton(site, 'Sign and send');
  await captureSite(site, 'Add another guest', 'signed');
}

async function shrinkAndMoveFamily({ site }) {
  await pressLink(site, 'My trips');
  await pressLink(site, /3 people/);
  await pressLink(site, 'Change or cancel');
  await pressButton(site, 'Fewer: Child');
  await pressButton(site, 'Save the change');
  await pressLink(site, 'Change or cancel');
  await pressLink(site, 'Pick another time');
  await pickSiteDate(site, THIRD_SATURDAY);
  await pressLink(site, '9:00 AM');
  await pressButton(site, /^Move to/);
  await captureSite(site, '$30.00 left to pay', 'moved');
}

async function exchangeMessages({ site, page, app }) {
  await pressLink(site, /^Message Robin/);
  await site.getByLabel('Message Robin').fill('Do you have a small life jacket?');
  await pressButton(site, 'Send');
  await site.waitForURL(/\/messages\//);
  await app.restart();
  await app.openTab(/Inbox/);
  await page.getByRole('tab', { name: /Messages/ }).click();
  await pressButton(page, /^Sam Okafor/);
  await page.getByPlaceholder('Message Sam').fill('Yes, in every size.');
  await pressButton(page, 'Send');
  await captureSite(site, 'Yes, in every size.', 'conversation');
}

async function collectPhoneBookingDeposit(walk) {
  const { site, page, app } = walk;
  const email = createEmail();
  await app.restart();
  await openCalendarDate(page, THIRD_SATURDAY);
  await pressButton(page, 'Add booking');
  await page.getByLabel('Guest name').fill('Eli Moss');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('switch', { name: 'Send a payment link' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Send a link for $30.00');
  await openEmailLink(walk, email, 'requests $30.00', /http\S+\/pay\/\S+/);
  await pressButton(site, 'Pay $30.00');
  await payOnCardPage(site);
  await openEmailLink(walk, email, '$30.00 paid', /http\S+\?key=\S+/);
  await captureSite(site, '$30.00 left to pay', 'phone-booking');
}

async function cancelThirdSaturday(walk, email) {
  const { site, page, app } = walk;
  await app.restart();
  await openCalendarDate(page, THIRD_SATURDAY);
  await pressButton(page, 'Cancel this day');
  await page.getByRole('textbox', { name: /Message to guests/ }).fill('High wind all day.');
  await pressButton(page, 'Cancel and refund $90.00');
  await openEmailLink(walk, email, '$60.00 refunded', /http\S+\?key=\S+/);
  await captureSite(site, 'High wind all day.', 'called-off');
}

async function tipAndReview(walk, email) {
  const { site, api } = walk;
  await api.advanceClock(15 * DAY_SECONDS);
  await openEmailLink(walk, email, 'How was your trip?', /http\S+\?key=\S+/);
  await pressButton(site, /15%/);
  await payOnCardPage(site);
  await pressLink(site, 'Write a review');
  await site.getByRole('radio', { name: '5 stars' }).check();
  await pressButton(site, 'Post review');
  await captureSite(site, 'Your review is on', 'reviewed');
}

async function deleteClientAccount({ site }) {
  await pressLink(site, 'My trips');
  await pressLink(site, 'Delete my account');
  await site.getByRole('checkbox').check();
  await pressButton(site, 'Delete my account');
  await expect(site.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
}

test('the first guide, and a client in Tokyo who uses only the site', async ({
  page,
  api,
  app,
  browser,
}) => {
  test.slow();
  const siteContext = await browser.newContext({ timezoneId: 'Asia/Tokyo' });
  const site = await siteContext.newPage();
  const walk = { page, api, app, site };
  const email = createEmail();
  await site.goto(api.url);
  await captureSite(site, 'No trips yet', 'home');

  await setUpGuide(walk);
  await publishPackage(page);
  const guideUrl = await copyGuideLink(walk);
  await bookPlainTrip(walk, guideUrl, email);
  await addChildPriceDepositAndWaiver(walk);
  await bookFamilyAndSign(walk, guideUrl);
  await shrinkAndMoveFamily(walk);
  await exchangeMessages(walk);
  await collectPhoneBookingDeposit(walk);
  await cancelThirdSaturday(walk, email);
  await tipAndReview(walk, email);
  await deleteClientAccount(walk);

  await app.restart();
  await app.openTab('Sales');
  await captureWhenVisible(page, 'On top of your sales', 'first-use-sales');
  await siteContext.close();
});
