const { pressButton } = require('./steps');

const WAIVER_TERMS = {
  capacity: 8,
  waiver_text:
    'Sample text, not a legal document.\n\nI can swim, I will wear my life jacket on the water, and I have told my guide about anything that could affect my safety.',
  questions: [
    {
      id: 'experience',
      label: 'Has your party paddled before?',
      kind: 'choice',
      choices: ['Beginner', 'Has paddled before'],
      is_required: true,
    },
    { id: 'weight', label: 'Weight for the life jacket', scope: 'guest', is_required: true },
  ],
};

/** Fills in the open guest form. With `guardianName`, the guest is a minor. */
async function fillGuestForm(page, { name, weight, guardianName }) {
  await page.getByLabel('Guest’s full name').fill(name);
  await page.getByLabel('Weight').fill(weight);
  if (guardianName) {
    await page.getByLabel('This guest is a minor').check();
    await page.getByLabel('parent or guardian').fill(guardianName);
  }
  await page.getByLabel('I have read this waiver').check();
}

async function signGuestForm(page, url, guest) {
  await page.goto(url);
  await fillGuestForm(page, guest);
  await pressButton(page, 'Sign and send');
  await page.getByRole('heading', { name: /^Thanks/ }).waitFor();
}

module.exports = { fillGuestForm, signGuestForm, WAIVER_TERMS };
