const { pressButton } = require('./steps');

/** On the Import screen, picks a file with `lines` as its text. */
async function chooseCsvFile(page, lines, name = 'season.csv') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooserPromise).setFiles({ name, mimeType: 'text/csv', buffer });
}

module.exports = { chooseCsvFile };
