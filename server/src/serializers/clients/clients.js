import { convertToMajorUnits } from '../../domain/payments/currencies.js';

/** The `ListedClient` schema. */
export function serializeListedClient(record) {
  return {
    id: record.id,
    name: record.name,
    email: record.email,
    phone: record.phone,
    trip_count: record.trip_count,
    next_trip_date: record.next_trip_date,
    last_trip_date: record.last_trip_date,
  };
}

/** The `Client` schema. */
export function serializeClient(record, { totals, suggestions, latestBooking }) {
  return {
    ...serializeListedClient(record),
    note: record.note,
    totals: totals.map(({ currency, paid_cents, due_cents }) => ({
      currency,
      paid_cents,
      due_cents,
    })),
    merge_suggestions: suggestions.map(serializeListedClient),
    latest_booking: latestBooking ?? null,
  };
}

/** The keys of serializeClientCsvRow, with their headings. An import reads the file as clients. */
export const CLIENT_CSV_COLUMNS = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  note: 'Note',
  tripCount: 'Number of trips',
  lastTripDate: 'Last trip on',
  nextTripDate: 'Next trip on',
  paid: 'Paid in all',
  due: 'Due in all',
  currency: 'Currency',
};

/** Amounts in several currencies are listed in one cell, in the order of the currency cell. */
function formatAmounts(totals, column) {
  return totals.map((total) => convertToMajorUnits(total[column], total.currency)).join(' / ');
}

export function serializeClientCsvRow(record, totals) {
  return {
    name: record.name,
    email: record.email,
    phone: record.phone,
    note: record.note,
    tripCount: record.trip_count,
    lastTripDate: record.last_trip_date,
    nextTripDate: record.next_trip_date,
    paid: formatAmounts(totals, 'paid_cents'),
    due: formatAmounts(totals, 'due_cents'),
    currency: totals.map((total) => total.currency).join(' / '),
  };
}
