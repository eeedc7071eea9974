const { requireFromServer } = require('./serverPackage');
const { pressButton } = require('./steps');

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

async function chooseFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(file);
}

/** On the Import screen, picks a file with `lines` as its text. */
function chooseCsvFile(page, lines, name = 'season.csv') {
  return chooseFile(page, { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

/** On the Import screen, picks a workbook. `rowsBySheet` maps a sheet's name to its rows. */
async function chooseWorkbook(page, rowsBySheet) {
  const writeExcelFile = requireFromServer('write-excel-file/node');
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  const buffer = await writeExcelFile(sheets).toBuffer();
  await chooseFile(page, { name: 'season.xlsx', mimeType: XLSX_TYPE, buffer });
}

module.exports = { chooseCsvFile, chooseWorkbook };
