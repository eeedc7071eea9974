import { i18n } from '../../locales/i18n';
import { formatPartySize } from '../bookings/bookingText';
import { formatShortDate, formatTime } from '../format/dates';
import { formatMoney, formatMoneyInput } from '../format/money';
import { formatPhone } from '../format/phone';
import { joinDetails } from '../format/text';
import { formatContact } from './clientText';

/** In the order in which the preview lists them. */
const SECTION_KEYS = ['invalid', 'conflict', 'ready', 'duplicate', 'skipped'];

const t = i18n.getFixedT(null, 'clients');

export function needsDateOrder(preview) {
  return preview.ambiguous_date !== null && preview.date_order === null;
}

/** The sections of the preview's list. Rows wait until the order of day and month is known. */
export function listRowSections(preview) {
  if (needsDateOrder(preview)) return [];
  return SECTION_KEYS.map((key) => ({
    key,
    data: preview.rows.filter((row) => (row.conflict ? 'conflict' : row.status) === key),
  })).filter((section) => section.data.length > 0);
}

export function getImportKind({ rows }) {
  return rows.some((row) => row.kind === 'booking') ? 'booking' : 'client';
}

/** "Import 59 bookings". */
export function formatCommitLabel(preview) {
  if (needsDateOrder(preview)) return t('preview.needsDateOrder');
  const { rows, counts } = preview;
  if (counts.ready === 0 && counts.invalid > 0) return t('preview.needsFix');
  const kinds = [...new Set(rows.filter((row) => row.status === 'ready').map((row) => row.kind))];
  const kind = kinds.length > 1 ? 'mixed' : (kinds[0] ?? 'none');
  return t(`preview.commit.${kind}`, { count: counts.ready });
}

export function formatRowError({ field, code, value, limit }) {
  const values = { field: t(`fields.${field}`), value, limit };
  return t([`rowErrors.${field}.${code}`, `rowErrors.${code}`], values);
}

function formatConflict({ reason, package_title: title, local_date: date, local_time: time }) {
  const start = date && `${formatShortDate(date)}, ${formatTime(time)}`;
  return t(`preview.conflict.${reason}`, { title, start });
}

/** What was read from a row with any conflict, or its problems. */
export function formatRowDetails(row) {
  if (row.errors.length > 0) return row.errors.map(formatRowError).join(' ');
  if (row.kind === 'client')
    return formatContact({ phone: row.client_phone, email: row.client_email });
  const formatAmount = (cents) => formatMoney(cents, row.currency, { compact: true });
  const trip = joinDetails(
    row.package_title,
    formatShortDate(row.local_date),
    formatTime(row.local_time),
  );
  const party = joinDetails(
    formatPartySize(row.party_size),
    formatAmount(row.amount_cents),
    row.paid_cents > 0 && t('preview.paid', { amount: formatAmount(row.paid_cents) }),
  );
  return [trip, party, row.conflict && formatConflict(row.conflict)].filter(Boolean).join('\n');
}

/** The name of the sheet that fixes a row: one picker for a single such problem, else the editor. */
export function getFixName({ errors }) {
  const [{ field }] = errors;
  if (errors.some((error) => error.field === 'package')) return 'package';
  return errors.length === 1 && ['local_date', 'local_time'].includes(field) ? field : 'other';
}

/** "12 bookings · 9 new clients". */
export function formatImportCounts({ booking_count: bookingCount, client_count: clientCount }) {
  return joinDetails(
    bookingCount > 0 && t('import.bookingCount', { count: bookingCount }),
    (clientCount > 0 || bookingCount === 0) && t('import.clientCount', { count: clientCount }),
  );
}

/** The row editor's values. A text cell that could not be read shows what the file has. */
export function createRowValues(row) {
  const getCell = (field) => row.errors.find((error) => error.field === field)?.value ?? '';
  const formatAmount = (field, cents) =>
    cents === null ? getCell(field) : formatMoneyInput(cents, row.currency);
  return {
    client_name: row.client_name ?? getCell('client_name'),
    client_email: row.client_email ?? getCell('client_email'),
    client_phone: row.client_phone ? formatPhone(row.client_phone) : getCell('client_phone'),
    package_id: row.package_id,
    local_date: row.local_date,
    local_time: row.local_time,
    party_size: String(row.party_size ?? getCell('party_size')),
    amount: formatAmount('amount', row.amount_cents),
    paid: formatAmount('paid', row.paid_cents),
    paid_on: row.paid_on,
    channel: row.channel,
    note: row.note,
  };
}

/**
 * The editor's values to send: those that changed, and those of a rejected cell. The others keep
 * following the file and its columns.
 */
export function createRowFix(row, values) {
  const initialValues = createRowValues(row);
  const rejectedFields = row.errors.map(({ field }) => (field === 'due' ? 'paid' : field));
  const entries = Object.entries(values)
    .filter(([field, value]) => value !== initialValues[field] || rejectedFields.includes(field))
    .filter(([field, value]) => value !== null || field === 'paid_on')
    .map(([field, value]) => [field, value ?? '']);
  return { row_number: row.row_number, is_skipped: false, ...Object.fromEntries(entries) };
}
