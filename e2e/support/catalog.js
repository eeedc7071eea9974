const path = require('node:path');

const COVER_DIRECTORY = path.resolve(__dirname, '../../assets/covers');

/** Presses `button` and selects the cover artwork of `categories` in the photo picker. */
async function pickPhotos(page, button, categories) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await button.click();
  const files = categories.map((category) => path.join(COVER_DIRECTORY, `${category}.webp`));
  await (await fileChooserPromise).setFiles(files);
}

async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel},`) }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openPackageEditor(page, app, title) {
  await app.openTab('Packages');
  await page.getByRole('button', { name: title ?? 'New package' }).click();
}

/** Fills the required fields of a new package, which departs on Saturdays at 09:00. */
async function fillNewPackage(page, { title = 'Saturday paddle', price = '85' } = {}) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await selectOption(page, 'Category', 'Paddling');
  await page.getByRole('textbox', { name: 'Price per person' }).fill(price);
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
}

async function savePackage(page) {
  await page.getByRole('button', { name: 'Save package' }).click();
  await page.getByRole('button', { name: 'Save package' }).waitFor({ state: 'detached' });
}

/** Opens the editor's page whose row matches `name`. The cover's row starts with the title. */
async function openSection(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

async function closeSection(page) {
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save package' }).waitFor();
}

module.exports = {
  closeSection,
  fillNewPackage,
  openPackageEditor,
  openSection,
  pickPhotos,
  savePackage,
  selectOption,
};
