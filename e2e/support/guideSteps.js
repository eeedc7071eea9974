/** Starts the app as `guide` and opens the row `name` of the Profile tab. */
async function openProfileRow(page, app, guide, name) {
  await app.open({ as: guide });
  await app.openTab('Profile');
  await page.getByRole('button', { name }).click();
}

async function openSales(app, guide) {
  await app.open({ as: guide });
  await app.openTab('Sales');
}

module.exports = { openProfileRow, openSales };
