import { createFieldError } from '../errors.js';
import { countHeadings, foldText, guessColumns } from './importColumns.js';

/** @returns {import('./importRows.js').ImportSettings} */
function guessSheetSettings(sheets, sheetIndex, phoneRegion) {
  return {
    sheet_index: sheetIndex,
    phone_region: phoneRegion,
    columns: guessColumns(sheets[sheetIndex]),
    date_order: null,
    default_time: null,
    package_choices: [],
    fixes: {},
  };
}

/** Starts with the sheet whose header names the most fields. */
export function guessSettings(sheets, phoneRegion) {
  const headingCounts = sheets.map((sheet) => countHeadings(sheet.headings));
  return guessSheetSettings(sheets, headingCounts.indexOf(Math.max(...headingCounts)), phoneRegion);
}

/** A column holds one field, so choosing it takes it from any other. */
function assignColumn(columns, sheet, { field, index }) {
  if (index >= sheet.headings.length) {
    throw createFieldError('column.index', 'invalid', `the sheet has no column ${index}`);
  }
  const otherEntries = Object.entries(columns).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== index,
  );
  return Object.fromEntries(index === null ? otherEntries : [...otherEntries, [field, index]]);
}

function addFix(fixes, sheet, { row_number: rowNumber, ...values }) {
  if (!sheet.rows.some((row) => row.row_number === rowNumber)) {
    throw createFieldError('row.row_number', 'invalid', `the sheet has no row ${rowNumber}`);
  }
  return { ...fixes, [rowNumber]: { ...fixes[rowNumber], ...values } };
}

function addPackageChoice(choices, { title, package_id: packageId }) {
  return [...new Map([...choices, [foldText(title), packageId]])];
}

/** Applies the body of PATCH /me/imports/:id. Another sheet starts from its own guesses. */
export function changeSettings({ sheets, settings: previous }, input) {
  const { sheet_index: sheetIndex = previous.sheet_index, column, row } = input;
  const sheet = sheets[sheetIndex];
  if (!sheet) throw createFieldError('sheet_index', 'invalid', `there is no sheet ${sheetIndex}`);
  const settings =
    sheetIndex === previous.sheet_index
      ? previous
      : guessSheetSettings(sheets, sheetIndex, previous.phone_region);
  return {
    ...settings,
    columns: column ? assignColumn(settings.columns, sheet, column) : settings.columns,
    date_order: input.date_order ?? settings.date_order,
    default_time: input.default_time ?? settings.default_time,
    package_choices: input.package_choice
      ? addPackageChoice(settings.package_choices, input.package_choice)
      : settings.package_choices,
    fixes: row ? addFix(settings.fixes, sheet, row) : settings.fixes,
  };
}
