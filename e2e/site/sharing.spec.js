const { test, expect, createGuide } = require('../support');
const { downloadFile, pressButton } = require('../support/steps');

test('a guide saves the QR code as a PNG', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await app.open({ as: guide });
  await app.openTab('Profile');
  await pressButton(page, /^Share link/);

  const { fileName, content } = await downloadFile(page, /^Save the QR code/);

  expect(fileName).toBe(`trailhand-${guide.profile.slug}-qr.png`);
  expect(content.slice(1, 4)).toBe('PNG');
});

for (const format of ['A4', 'Letter']) {
  test(`the poster of a long name prints on one ${format} page`, async ({ api, page }) => {
    const guide = await createGuide(api, {
      name: 'Maximiliane Featherstonehaugh-Oyelaran and the Middle Fork River Guides',
      area_name: 'The Bob Marshall Wilderness and the Middle Fork of the Flathead, Montana',
    });
    await page.goto(`${guide.profile.profile_url}/poster`);

    const pdf = await page.pdf({ format });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
