const {
  captureScreen,
  createGuide,
  createPackage,
  expect,
  SEED_CLIENT_EMAIL,
  SEED_GUIDE_EMAIL,
  test,
} = require('../support');
const { getButton, pressButton } = require('../support/steps');
const { captureWhenVisible, holdResponses, LONG_TITLE } = require('./steps');

const WHITEFISH = { latitude: 48.4, longitude: -114.31 };
const SEARCH_URL_PATTERN = /\/packages(\?|$)/;

const getFirstCard = (page) => page.getByTestId('package-card').first();

async function findPackageId(api, text) {
  return (await api.get(`/packages?q=${encodeURIComponent(text)}`)).items[0].id;
}

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 8 });
  // A drag that rests before its release has no velocity, and must still change the photo.
  await page.waitForTimeout(300);
  await page.mouse.up();
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test.describe('with location', () => {
  test.use({ permissions: ['geolocation'], geolocation: WHITEFISH });

  test('Explore', async ({ app, page }) => {
    await app.open({ mode: 'client' });
    await expect(page.getByText('Guides in your area')).toBeVisible();
    await captureScreen(page, 'search-explore');

    await pressButton(page, 'Any date');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'search-date-sheet');
    await pressButton(page, 'Close');

    await pressButton(page, 'People');
    await expect(getButton(page, 'Show trips')).toBeVisible();
    await captureScreen(page, 'search-party-sheet');
    await pressButton(page, 'Show trips');

    await page.getByRole('searchbox').fill('fishng');
    await expect(page.getByText('Showing results for')).toBeVisible();
    await captureScreen(page, 'search-corrected');

    await page.getByRole('searchbox').fill('charter zeppelin');
    await expect(getFirstCard(page)).toContainText('for 2');
    await captureScreen(page, 'search-group-price');

    await page.getByRole('searchbox').fill('zeppelin');
    await expect(getButton(page, 'Show all trips')).toBeVisible();
    await captureScreen(page, 'search-empty');
  });

  test('sorting and filtering', async ({ app, page }) => {
    await app.open({ mode: 'client' });
    await pressButton(page, 'People');
    await pressButton(page, 'Show trips');
    await pressButton(page, 'Filters');
    await page.getByRole('radio', { name: 'Price' }).click();
    await pressButton(page, /^Youngest guest/);
    await page.getByRole('radio', { name: '8 years', exact: true }).click();
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await captureScreen(page, 'search-filter-sheet');

    await pressButton(page, 'Show trips');
    await expect(page.getByText(/^Lowest price first/)).toBeVisible();
    await expect(page.getByText('Guides in your area')).toBeHidden();
    await expect(getFirstCard(page)).toContainText('for 2 people');
    await captureScreen(page, 'search-sorted');

    await getFirstCard(page).hover();
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, 'Show filters')).toBeVisible();
    await captureScreen(page, 'search-collapsed');
  });

  test('the map', async ({ app, page }) => {
    await app.open({ mode: 'client' });
    await expect(getFirstCard(page)).toBeVisible();
    await pressButton(page, 'Map');
    await getButton(page, /one of \d trips here/)
      .first()
      .click();
    await expect(getButton(page, /Next:/).nth(1)).toBeAttached();
    await captureScreen(page, 'search-map');

    await getButton(page, 'Zoom out').dispatchEvent('click');
    await expect(getButton(page, 'Search this area')).toBeVisible();
    await captureScreen(page, 'search-map-moved');

    await pressButton(page, 'Search this area');
    await page.getByRole('searchbox').fill('fado');
    await expect(page.getByText('No trips here')).toBeVisible();
    await captureScreen(page, 'search-map-empty');
  });

  test('a crowded map, whose markers stop counting', async ({ app, page }) => {
    // The seed data has too few trips for the server to stop a count.
    await page.route('**/package-clusters?*', async (route) => {
      const response = await route.fetch();
      const { items } = await response.json();
      const truncatedItems = items.map((item) => ({
        ...item,
        package_count: 3,
        is_truncated: true,
      }));
      await route.fulfill({ response, json: { items: truncatedItems } });
    });
    await app.open({ mode: 'client' });
    await expect(getFirstCard(page)).toBeVisible();
    await pressButton(page, 'Map');
    await captureWhenVisible(page, /^\d+\+$/, 'search-map-crowded');
  });

  test('Package Detail', async ({ api, app, page }) => {
    await app.open({ as: await api.signIn(SEED_CLIENT_EMAIL) });
    await page.getByRole('searchbox').fill('emerald');
    await expect(page.getByTestId('package-card')).toHaveCount(1);
    const releaseResponses = await holdResponses(page, /\/packages\/[\w-]+$/);
    await getFirstCard(page).click();
    await expect(page.getByText('Checking times…')).toBeVisible();
    await captureScreen(page, 'search-detail-loading');

    releaseResponses();
    await expect(page.getByText('Pick a time')).toBeVisible();
    await captureScreen(page, 'search-detail');

    await swipeLeft(page, page.getByRole('slider'));
    await expect(page.getByText('2 / 3')).toBeVisible();
    await page.getByRole('slider').click();
    await expect(getButton(page, 'Close')).toBeVisible();
    await captureScreen(page, 'search-photo-viewer');
    await pressButton(page, 'Close');

    await scrollToCenter(page.getByText('Open in Maps'));
    await captureScreen(page, 'search-detail-meeting-point');

    await scrollToCenter(getButton(page, 'Report this trip'));
    await captureScreen(page, 'search-detail-reviews');

    await app.goOffline();
    await scrollToCenter(page.getByText('Good to know'));
    await captureScreen(page, 'search-detail-offline');
  });
});

test('Explore without location', async ({ app, page }) => {
  const releaseResponses = await holdResponses(page, SEARCH_URL_PATTERN);
  await app.open({ mode: 'client' });
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'search-loading');

  releaseResponses();
  await expect(getFirstCard(page)).toBeVisible();
  await captureScreen(page, 'search-location-off');

  await page.route(SEARCH_URL_PATTERN, (route) => route.abort());
  await page.getByRole('radio', { name: 'Fishing' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-error');
});

test('an empty marketplace', async ({ app, page }) => {
  await page.route(SEARCH_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), items: [], next_cursor: null };
    await route.fulfill({ response, json });
  });
  await app.open({ mode: 'client' });
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen(page, 'search-no-trips');
});

test('a package that cannot be booked', async ({ api, app, page }) => {
  const guide = await createGuide(api, { name: 'Maximiliana Featherstonehaugh' });
  await guide.put('/guides/nora-lind/endorsement');
  const { id } = await createPackage(guide, { title: LONG_TITLE, schedule_rules: [] });
  await app.open({ mode: 'client', path: `/p/${id}` });
  await expect(page.getByText('Try one of these')).toBeVisible();
  await captureScreen(page, 'search-detail-unbookable');

  await scrollToCenter(page.getByText('Try one of these'));
  await captureScreen(page, 'search-detail-alternatives');

  await guide.patch(`/packages/${id}`, { active: false });
  await app.restart(`/p/${id}`);
  await expect(page.getByText('Try one of these')).toBeVisible();
  await captureScreen(page, 'search-detail-not-found');
});

test("the owner's preview", async ({ api, app, page }) => {
  const packageId = await findPackageId(api, 'Private fly fishing float');
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), path: `/p/${packageId}` });
  await expect(getButton(page, 'Edit trip')).toBeVisible();
  await captureScreen(page, 'search-detail-owner');
});

test('a map with more trips than it counts', async ({ app, page }) => {
  // Counting stops only past 500 trips in view, which the seed does not have.
  await page.route(/\/package-clusters/, async (route) => {
    const response = await route.fetch();
    const items = (await response.json()).items.map((cluster) =>
      cluster.package_count > 1 ? { ...cluster, package_count: 20, is_truncated: true } : cluster,
    );
    await route.fulfill({ response, json: { items } });
  });
  await app.open({ mode: 'client' });
  await pressButton(page, 'Map');
  await expect(page.getByLabel(/or more trips here/).first()).toBeVisible();
  await captureScreen(page, 'search-map-truncated');
});

test('a map whose tiles do not load', async ({ app, page }) => {
  await app.open({ mode: 'client', storage: { 'preview.canLoadMapTiles': 'false' } });
  await pressButton(page, 'Map');
  await expect(getButton(page, 'Show list')).toBeVisible();
  await captureScreen(page, 'search-map-failed');
});
