const { createEmail } = require('./createApi');
const { pressButton } = require('./steps');

/** Fills the contact fields of the site's checkout as a new visitor, and returns their email. */
async function fillVisitorDetails(page, email = createEmail()) {
  await page.getByLabel('Your name').fill('Sam Okafor');
  await page.getByLabel('Email').fill(email);
  return email;
}

async function fillCode(page, api, email) {
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await page.getByLabel('Code').fill(await api.getSignInCode(email));
}

/** Pays on the fake gateway's card page. `cardName` is the description of one of its test cards. */
async function payOnCardPage(page, cardName = 'Succeeds') {
  await page.getByRole('radio', { name: cardName }).check();
  await pressButton(page, /^Pay/);
}

/** Gives the browser the site's session cookie for an account of the `api` fixture. */
function signInToSite(page, api, account) {
  return page
    .context()
    .addCookies([{ name: 'trailhand_session', value: account.token, url: api.url }]);
}

module.exports = { fillCode, fillVisitorDetails, payOnCardPage, signInToSite };
