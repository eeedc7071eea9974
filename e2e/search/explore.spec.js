const {
  test,
  expect,
  createGuide,
  createPackage,
  createSingleRule,
  createUniqueWord,
} = require('../support');
const { pickDate } = require('../support/calendar');
const { getDayOfNextMonth } = require('../support/dates');
const { pressButton } = require('../support/steps');

const QUEENSTOWN = { lat: -45.03, lng: 168.66 };
const WANAKA = { lat: -44.7, lng: 169.13 };

const getCards = (page) => page.getByTestId('package-card');

/** Publishes packages by a new guide, and returns a word that finds only them. */
async function publishPackages(api, fieldsList, guideFields) {
  const areaWord = createUniqueWord();
  const guide = await createGuide(api, { area_name: areaWord, ...guideFields });
  for (const fields of fieldsList) await createPackage(guide, fields);
  return areaWord;
}

async function openSearch({ app, page }, text) {
  await app.open({ mode: 'client' });
  await page.getByRole('searchbox').fill(text);
}

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('acceptance: shows a banner and sorts by relevance without distances', async ({
    api,
    app,
    page,
  }) => {
    const word = createUniqueWord();
    await publishPackages(api, [
      { title: 'Lake day', description: `We pass ${word}.` },
      { title: `${word} at dusk` },
      { title: word },
    ]);

    await openSearch({ app, page }, word);

    await expect(page.getByText('Location is off')).toBeVisible();
    await expect(getCards(page)).toHaveText([new RegExp(`^${word}New`), /at dusk/, /Lake day/]);
    await expect(page.getByText(/ away$/)).toHaveCount(0);
  });
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: QUEENSTOWN.lat, longitude: QUEENSTOWN.lng },
  });

  test('lists the nearest first, with distances', async ({ api, app, page }) => {
    const word = await publishPackages(api, [
      { title: 'Wanaka walk', ...WANAKA },
      { title: 'Harbor sail', ...QUEENSTOWN },
    ]);

    await openSearch({ app, page }, word);

    await expect(getCards(page)).toHaveText([
      /Harbor sail.*0\.1 mi away/,
      /Wanaka walk.*32 mi away/,
    ]);
  });

  test('opens the profile of a guide who covers the location', async ({ api, app, page }) => {
    await createGuide(api, { name: 'Tama Reid', bio: 'Born beside the lake.', ...WANAKA });
    await app.open({ mode: 'client' });

    await pressButton(page, /^Tama Reid/);

    await expect(page.getByText('Born beside the lake.')).toBeVisible();
  });
});

test('filters by category', async ({ api, app, page }) => {
  const word = await publishPackages(api, [{ title: 'Ridge walk', category: 'hiking' }, {}]);
  await openSearch({ app, page }, word);

  await page.getByRole('radio', { name: 'Hiking' }).click();

  await expect(getCards(page)).toHaveText([new RegExp(`Ridge walk.*${word}`)]);
});

test('filters by party size', async ({ api, app, page }) => {
  const word = await publishPackages(api, [{ title: 'Big raft' }, { capacity: 2 }]);
  await openSearch({ app, page }, word);

  await pressButton(page, 'People');
  await pressButton(page, 'Increase People');
  await pressButton(page, 'Show trips');

  await expect(getCards(page)).toHaveText([/Big raft/]);
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('filters by the tapped date', async ({ api, app, page }) => {
    const day = getDayOfNextMonth(16);
    const word = await publishPackages(api, [
      { title: 'That day', schedule_rules: [createSingleRule(day, '09:00')] },
      { title: 'Day before', schedule_rules: [createSingleRule(getDayOfNextMonth(15), '09:00')] },
    ]);
    await openSearch({ app, page }, word);

    await pressButton(page, 'Any date');
    await pickDate(page.getByRole('dialog'), day.date);

    await expect(getCards(page)).toHaveText([/That day/]);
  });
});

test('corrects a misspelling and says so', async ({ api, app, page }) => {
  const word = await publishPackages(api, [{ title: 'Spelunking' }]);

  await openSearch({ app, page }, `spelunkng ${word}`);

  await expect(page.getByText(`Showing results for “spelunking ${word}”`)).toBeVisible();
  await expect(getCards(page)).toHaveText([/Spelunking/]);
});

test('loads the next page on scrolling', async ({ api, app, page }) => {
  const word = createUniqueWord();
  const titleMatches = Array(20).fill({ title: word, schedule_rules: [] });
  await publishPackages(api, [...titleMatches, { title: 'Last', description: word }]);
  await openSearch({ app, page }, word);
  await expect(getCards(page).first()).toContainText(word);
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCards(page).last()).toHaveText(/^Last/, { timeout: 1000 });
  }).toPass();
});

test.describe('the map', () => {
  async function openMap({ api, app, page }) {
    const word = await publishPackages(api, [
      { title: 'West walk', price_cents: 4000, lat: 45, lng: -111.4 },
      { title: 'Middle float', price_cents: 8500, lat: 45, lng: -111 },
      { title: 'East ride', price_cents: 12000, lat: 45, lng: -110.6 },
    ]);
    await openSearch({ app, page }, word);
    await expect(getCards(page)).toHaveText(Array(3).fill(new RegExp(word)));
    await pressButton(page, 'Map');
  }

  test("opens a package from its marker's card", async ({ api, app, page }) => {
    await openMap({ api, app, page });

    await pressButton(page, 'Middle float, $85');
    await pressButton(page, /^Middle float.*per person/);

    await expect(page.getByRole('heading', { name: 'Middle float' })).toBeVisible();
  });

  test('limits the results to the visible area', async ({ api, app, page }) => {
    await openMap({ api, app, page });

    await pressButton(page, 'Zoom in');
    await pressButton(page, 'Search this area');
    await pressButton(page, 'List');

    await expect(getCards(page)).toHaveText([/Middle float/]);
  });
});
