import { convertToMajorUnits } from '../../domain/payments/currencies.js';
import { getLocalDateTime } from '../../domain/time.js';

function sumColumn(rows, column) {
  return rows.reduce((sum, row) => sum + row[column], 0);
}

function serializeTotal(currency, dailyRows) {
  const appCents = sumColumn(dailyRows, 'app_cents');
  const outsideCents = sumColumn(dailyRows, 'outside_cents');
  const refundedCents = sumColumn(dailyRows, 'refunded_cents');
  return {
    currency,
    gross_cents: appCents + outsideCents,
    refunded_cents: refundedCents,
    net_cents: appCents + outsideCents - refundedCents,
    app_cents: appCents,
    outside_cents: outsideCents,
  };
}

/** One total for each currency in the rows of daily_sales; the one with the most days is first. */
export function serializeSalesTotals(dailyRows) {
  const currencies = [...new Set(dailyRows.map((row) => row.currency))];
  return currencies
    .map((currency) => ({ currency, rows: dailyRows.filter((row) => row.currency === currency) }))
    .sort((first, second) => second.rows.length - first.rows.length)
    .map(({ currency, rows }) => serializeTotal(currency, rows));
}

export function serializeSalesDay(row) {
  return {
    local_date: row.local_date,
    currency: row.currency,
    net_cents: row.app_cents + row.outside_cents - row.refunded_cents,
  };
}

export function serializeSalesPayment(payment, timeZone) {
  return {
    id: payment.id,
    booking_id: payment.booking_id,
    kind: payment.kind,
    source: payment.source,
    amount_cents: payment.amount_cents,
    currency: payment.currency,
    external_id: payment.external_id,
    client_name: payment.client_name,
    package_title: payment.package_title,
    created_at: payment.created_at,
    local_date: getLocalDateTime(payment.created_at, timeZone).local_date,
  };
}

export function serializeDueBooking(booking) {
  return {
    booking_id: booking.id,
    client_name: booking.client_name,
    package_title: booking.package_title,
    due_cents: booking.due_cents,
    currency: booking.currency,
    local_date: booking.local_date,
  };
}

/** The keys of serializeSalesCsvRow, with their headings. */
export const SALES_CSV_COLUMNS = {
  date: 'Date',
  time: 'Time',
  type: 'Type',
  source: 'Source',
  amount: 'Amount',
  currency: 'Currency',
  client: 'Client',
  trip: 'Trip',
  tripDate: 'Trip date',
  partySize: 'Party size',
  reference: 'Booking reference',
  externalId: 'Processor reference',
};

export function serializeSalesCsvRow(payment, timeZone) {
  const { local_date, local_time } = getLocalDateTime(payment.created_at, timeZone);
  const isRefund = payment.kind === 'refund';
  const signedCents = isRefund ? -payment.amount_cents : payment.amount_cents;
  return {
    date: local_date,
    time: local_time,
    type: isRefund ? 'Refund' : 'Payment',
    source: payment.source === 'app' ? 'In-app' : 'Outside',
    // A number, because the string '-30' would be escaped as a formula.
    amount: convertToMajorUnits(signedCents, payment.currency),
    currency: payment.currency,
    client: payment.client_name,
    trip: payment.package_title,
    tripDate: payment.trip_date,
    partySize: payment.party_size,
    reference: payment.reference,
    externalId: payment.external_id,
  };
}
