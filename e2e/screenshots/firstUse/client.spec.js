const {
  test,
  expect,
  captureScreen,
  createBooking,
  createEmail,
  createGuide,
  createPackage,
  listSlots,
  signUp,
} = require('../../support');
const { FAMILY_PRICES, submitCard } = require('../../support/bookingSteps');
const { DAY_SECONDS, formatDayLabel, getDateFromToday } = require('../../support/dates');
const { createDailyRules } = require('../../support/factories');
const { fillGuestForm, WAIVER_TERMS } = require('../../support/guestForms');
const { openAccountRow, pressButton } = require('../../support/steps');
const { captureSheet, captureWhenVisible } = require('../steps');
const { FIRST_USE_OPTIONS } = require('./steps');

// The client uses only the app. The guide and the other clients act through the API.

test.use(FIRST_USE_OPTIONS);

const captureStep = (page, text, name) => captureWhenVisible(page, text, `new-client-${name}`);

async function visitEmptyTabs({ page, api, app }) {
  await app.open();
  await signUp(page, api, { email: createEmail() });
  await captureStep(page, 'Guides are still setting up', 'explore-empty');
  await app.openTab('My Trips');
  await captureStep(page, 'No trips yet', 'trips-empty');
  await app.openTab('Inbox');
  await captureStep(page, 'All quiet', 'notices-empty');
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await captureStep(page, 'No messages yet', 'messages-empty');
  await app.openTab('Account');
  await captureStep(page, 'Blocked people', 'account');
}

async function publishFamilyTrip(api) {
  const guide = await createGuide(api);
  const { id } = await createPackage(guide, {
    ...FAMILY_PRICES,
    deposit_percent: 40,
    waiver_text: WAIVER_TERMS.waiver_text,
    questions: [WAIVER_TERMS.questions[1]],
    schedule_rules: createDailyRules({ valid_from: getDateFromToday(4) }),
  });
  return { guide, slots: await listSlots(api, id) };
}

async function findTrip({ page, app }) {
  await app.restart();
  await page.getByRole('searchbox').fill('float');
  await captureStep(page, 'Morning float', 'search');
  await page.getByTestId('package-card').click();
  await captureStep(page, 'Pick a time', 'detail');
}

async function askQuestion({ page, guide }) {
  await pressButton(page, 'Ask Nora');
  await page.getByPlaceholder('Message Nora').fill('Is it fine for an eight-year-old?');
  await pressButton(page, 'Send');
  const listConversations = async () => (await guide.get('/me/conversations')).items;
  await expect.poll(listConversations).toHaveLength(1);
  const [{ id }] = await listConversations();
  await guide.post(`/conversations/${id}/messages`, { text: 'Yes, and I have small waders.' });
  await captureStep(page, 'I have small waders', 'answer');
  await pressButton(page, 'Back');
}

async function bookWithDeposit({ page, app }) {
  await pressButton(page, 'Book now');
  await pressButton(page, 'Increase Child');
  await pressButton(page, 'Increase Child');
  await captureStep(page, /Pay .*\$40\.00/, 'checkout');
  await pressButton(page, /^Pay .*\$40\.00/);
  await submitCard(app);
  await captureStep(page, 'You’re booked!', 'booked');
}

async function payBalance({ page, app }) {
  await pressButton(page, 'Pay $60.00');
  await captureStep(page, 'Pay your balance', 'balance');
  await pressButton(page, 'Pay $60.00');
  await submitCard(app);
  await captureStep(page, 'Paid $100.00', 'paid');
}

async function openNextTrip({ page, app }) {
  await app.restart();
  await app.openTab('My Trips');
  await page
    .getByRole('button', { name: /Confirmed/ })
    .first()
    .click();
}

async function signWaiver(walk) {
  const formPromise = walk.page.waitForEvent('popup');
  await pressButton(walk.page, 'Sign the waiver');
  const form = await formPromise;
  await fillGuestForm(form, { name: 'Sam Okafor', weight: '70 kg' });
  await pressButton(form, 'Sign and send');
  await form.getByRole('heading', { name: /^Thanks/ }).waitFor();
  await form.close();
  await openNextTrip(walk);
  await captureStep(walk.page, '1 of 3 signed', 'signed');
}

async function shrinkAndMove({ page }) {
  await pressButton(page, 'Change guests');
  await pressButton(page, 'Decrease Child');
  await captureStep(page, 'Save and get $25.00 back', 'change-party');
  await pressButton(page, 'Save and get $25.00 back');
  await pressButton(page, 'Change date');
  await page.getByRole('radio', { name: /^9:00/ }).click();
  await captureStep(page, /^Move to/, 'change-date');
  await pressButton(page, /^Move to/);
  await captureStep(page, 'Your trip has moved', 'moved');
}

async function bookFromWaitlist(walk) {
  const { page, api, app, slots } = walk;
  const slot = slots[2];
  const otherClient = await api.createUser({ name: 'Tom Beck' });
  const otherBooking = await createBooking(otherClient, { slot, partySize: 6 });
  await app.restart();
  await page.getByTestId('package-card').click();
  await page.getByRole('radio', { name: formatDayLabel(slot.local_date), exact: true }).click();
  await captureSheet(page, /^Join the waitlist/, 'new-client-waitlist');
  await pressButton(page, 'Tell me if seats free up');
  await captureStep(page, /^You’re on the waitlist/, 'waiting');

  await otherClient.post(`/bookings/${otherBooking.id}/cancel`, {});
  await app.restart();
  await app.openTab('My Trips');
  await captureStep(page, 'Seats freed up: book now', 'seats-freed');
  await pressButton(page, /Seats freed up/);
  await pressButton(page, /^Pay .*\$20\.00/);
  await submitCard(app);
  await page.getByText('You’re booked!').waitFor();
}

async function cancelOpenTrip({ page, app }) {
  await captureSheet(page, 'Cancel trip', 'new-client-cancel');
  await pressButton(page, 'Cancel and get $20.00 back');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await expect(page.getByText('You cancelled this trip')).toBeInViewport();
  await captureScreen(page, 'new-client-cancelled');
  await app.restart();
  await app.openTab(/Inbox/);
  await page.getByRole('tab', { name: /^Notices/ }).click();
  await captureStep(page, 'Seats have freed up', 'notices');
}

async function reviewAndTip({ page, api, app }) {
  await api.advanceClock(8 * DAY_SECONDS);
  await app.restart();
  await app.openTab('My Trips');
  await captureStep(page, /^Review/, 'past-trips');
  await pressButton(page, /^Review/);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('My son caught his first trout.');
  await captureScreen(page, 'new-client-review');
  await pressButton(page, 'Post review');
  await captureStep(page, 'Thanks for your review', 'reviewed');
  await pressButton(page, 'Done');

  await pressButton(page, /Completed/);
  await pressButton(page, /^Leave Nora a tip/);
  await page.getByRole('radio', { name: '20%' }).click();
  await captureStep(page, 'Tip $15.00', 'tip');
  await pressButton(page, 'Tip $15.00');
  await submitCard(app);
  await captureStep(page, 'You tipped $15.00', 'tipped');
}

async function deleteAccount({ page, app }) {
  await app.restart();
  await openAccountRow(page, app, 'Delete account');
  await captureStep(page, 'What we delete', 'delete');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await captureStep(page, 'Email me a code', 'deleted');
}

test('the first client, from sign-up to deletion', async ({ page, api, app }) => {
  test.slow();
  await visitEmptyTabs({ page, api, app });
  const walk = { page, api, app, ...(await publishFamilyTrip(api)) };

  await findTrip(walk);
  await askQuestion(walk);
  await bookWithDeposit(walk);
  await payBalance(walk);
  await signWaiver(walk);
  await shrinkAndMove(walk);
  await bookFromWaitlist(walk);
  await cancelOpenTrip(walk);
  await reviewAndTip(walk);
  await deleteAccount(walk);

  await app.open({ as: walk.guide });
  await app.openTab('Sales');
  await captureStep(page, 'On top of your sales', 'sales-after-deletion');
});
