const {
  test,
  expect,
  createGuide,
  createPackage,
  createUniqueWord,
  listSlots,
} = require('../support');
const { getButton, getTapCount, pressButton, startTapCount } = require('../support/steps');

const QUESTION = 'Do you have waders for a child?';

async function listMessageTexts(guide) {
  const [conversation] = (await guide.get('/me/conversations')).items;
  const { items } = await guide.get(`/conversations/${conversation.id}/messages`);
  return items.map((message) => message.text);
}

test('a question takes 3 taps from Explore', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const title = createUniqueWord();
  await createPackage(guide, { title });
  await app.open({ as: await api.createUser() });
  await page.getByRole('searchbox').fill(title);
  await expect(page.getByTestId('package-card')).toHaveText([new RegExp(title)]);
  await startTapCount(page);

  await page.getByTestId('package-card').click();
  await pressButton(page, 'Ask Nora');
  await expect(page.getByPlaceholder('Message Nora')).toBeFocused();
  await page.keyboard.insertText(QUESTION);
  await pressButton(page, 'Send');

  await expect
    .poll(async () => (await guide.get('/me/conversations')).items)
    .toMatchObject([{ package_title: title, last_message: { text: QUESTION } }]);
  expect(await getTapCount(page)).toBe(3);
});

test('a failed message survives a restart, and Retry sends it once', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const path = `/g/${guide.profile.slug}`;
  await app.open({ as: await api.createUser(), path });
  await page.route(`${api.url}/conversations`, (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Ask Nora');
  await page.getByPlaceholder('Message Nora').fill(QUESTION);
  await pressButton(page, 'Send');
  await getButton(page, 'Retry').waitFor();

  await app.restart(path);
  await pressButton(page, 'Ask Nora');
  await pressButton(page, 'Retry');

  await expect(page.getByText(/^(Not sent|Sending)/)).toBeHidden();
  expect(await listMessageTexts(guide)).toEqual([QUESTION]);
});

test('the guide requests a deposit from the conversation', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const tripPackage = await createPackage(guide, { deposit_percent: 30 });
  const [slot] = await listSlots(api, tripPackage.id);
  const client = await api.createUser();
  const { id } = await client.post('/conversations', {
    guide_slug: guide.profile.slug,
    text: QUESTION,
  });
  await guide.post(`/conversations/${id}/bookings`, {
    slot_id: slot.id,
    client_name: 'Jo Rivera',
    party_size: 2,
  });
  await app.open({ as: guide });
  await app.openTab('Inbox');
  await pressButton(page, /^Jo Rivera, 1 unread/);

  await pressButton(page, 'Request payment');
  await pressButton(page, 'Send a link for $30.00');

  await expect(page.getByText('Pay $30.00 by card')).toBeVisible();
  await expect.poll(async () => (await api.listMail(client.user.email))[0].text).toContain('/pay/');
});
