// Finds the table in a sheet, and what each of its columns holds.

/** The headings of each field, as foldText gives them. Of two in one file, the earlier wins. */
const HEADINGS_BY_FIELD = {
  client_name: `client name, guest name, customer name, full name, name, first name, firstname,
    client, guest, customer, lead guest, contact name, booked by, angler, participant, traveler,
    traveller, contact, who, vorname, kunde, gast, prenom, nom, nombre, nome, cliente`,
  last_name: 'last name, lastname, surname, family name, nachname, apellido, apellidos, apelido',
  client_email: `email, email address, client email, guest email, customer email, contact email,
    mail, courriel, correo`,
  client_phone: `mobile, cell, cell phone, mobile phone, mobile number, phone, phone number,
    phone no, client phone, guest phone, customer phone, contact number, telephone, tel, whatsapp,
    telefon, handy, telefono, telefone, telemovel`,
  package: `package, trip, tour, trip name, tour name, package name, package title, trip type,
    activity, experience, service, product, course, class, item, excursion, actividad, atividade`,
  local_date: `trip date, tour date, activity date, start date, departure date, date of trip,
    local date, date, date time, date and time, when, day, datum, fecha, data`,
  local_time: `start time, trip time, departure time, meeting time, local time, time, start, starts,
    departure, uhrzeit, zeit, heure, hora`,
  party_size: `party size, group size, people, guests, pax, number of people, number of guests,
    no of people, no of guests, of people, of guests, persons, participants, anglers, seats, party,
    headcount, quantity, qty, personen, personnes, personas, pessoas`,
  amount: `total, total price, total amount, total cost, trip price, amount, price, cost, fee, rate,
    betrag, preis, prix, montant, precio, importe, preco, valor`,
  paid: `paid so far, total paid, amount paid, paid amount, paid, deposit paid, deposit, received,
    payment, bezahlt, anzahlung, paye, acompte, pagado, pago`,
  due: 'balance due, amount due, balance, due, owed, owing, outstanding, remaining',
  paid_on: `paid on, date paid, paid date, payment date, deposit date, deposit paid on,
    deposit received`,
  channel: 'channel, source, booking source, booked via, reseller, agent',
  status: 'status, booking status',
  note: `notes, note, comments, comment, remarks, memo, notiz, notizen, bemerkung, kommentar,
    remarques, notas`,
};

export const IMPORT_FIELDS = Object.keys(HEADINGS_BY_FIELD);

const MAX_TITLE_ROW_COUNT = 30;
const EMAIL_PATTERN = /\S@\S+\.\S/;

/** Lower case, without accents, spaces or punctuation. */
export function foldText(text) {
  return String(text)
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

const FOLDED_HEADINGS = Object.entries(HEADINGS_BY_FIELD).map(([field, headings]) => [
  field,
  headings.split(',').map(foldText),
]);

/** A unit, as in "Price (USD)" or "Total EUR", is not part of the heading. */
function foldHeading(cell) {
  return foldText(String(cell).replace(/[([].*[)\]]|(?<=\p{Ll}) [A-Z]{3}$/u, ''));
}

/** Returns the column index of each field that one of `cells` names. */
function matchHeadings(cells) {
  const foldedCells = cells.map(foldHeading);
  const columns = {};
  for (const [field, headings] of FOLDED_HEADINGS) {
    const heading = headings.find((candidate) => foldedCells.includes(candidate));
    if (heading) columns[field] = foldedCells.indexOf(heading);
  }
  return columns;
}

export function countHeadings(cells) {
  return Object.keys(matchHeadings(cells)).length;
}

const countValues = (cells) => cells.filter((cell) => cell !== '').length;

/** The row that names the most fields. Without one, the widest first row, unless it holds data. */
function findHeader(rows) {
  const firstRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const findBest = (getScore) =>
    firstRows.reduce((best, row) => (getScore(row.cells) > getScore(best.cells) ? row : best));
  const isData = ({ cells }) => cells.some((cell) => /\d{2}|@/.test(cell));

  const namedRow = findBest(countHeadings);
  if (countHeadings(namedRow.cells) > (isData(namedRow) ? 1 : 0)) return namedRow;
  const widestRow = findBest(countValues);
  return isData(widestRow) || countValues(widestRow.cells) === 1 ? null : widestRow;
}

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {string[]} headings Empty strings when the sheet has no header.
 * @property {{ row_number: number, cells: (string | number)[] }[]} rows
 */

/**
 * Separates the header from the rows below it, and drops titles and repeats of the header.
 * @param {Sheet['rows']} rows At least one, none of them empty.
 * @returns {Sheet}
 */
export function findTable(name, rows) {
  const header = findHeader(rows);
  if (!header) {
    const columnCount = Math.max(...rows.map((row) => row.cells.length));
    return { name, headings: Array(columnCount).fill(''), rows };
  }
  const isHeaderRepeat = ({ cells }) => header.cells.every((cell, index) => cell === cells[index]);
  return {
    name,
    headings: header.cells.map(String),
    rows: rows.filter((row) => row.row_number > header.row_number && !isHeaderRepeat(row)),
  };
}

/** Guesses from the headings, and finds an unnamed email column by its values. */
export function guessColumns({ headings, rows }) {
  const columns = matchHeadings(headings);
  const emailIndex = headings.findIndex((heading, index) => {
    const values = rows.map((row) => row.cells[index]).filter(Boolean);
    return values.length > 0 && values.every((value) => EMAIL_PATTERN.test(value));
  });
  if (emailIndex >= 0 && !Object.values(columns).includes(emailIndex)) {
    columns.client_email ??= emailIndex;
  }
  if (headings.length === 1) columns.client_name ??= 0;
  return columns;
}
