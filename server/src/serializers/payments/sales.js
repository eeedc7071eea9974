import { formatOptions } from '../../domain/bookings/itemLabels.js';
import { convertToMajorUnits } from '../../domain/payments/currencies.js';
import { getLocalDateTime } from '../../domain/time.js';
import { serializeItems } from '../bookings/prices.js';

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
    tip_cents: sumColumn(dailyRows, 'tip_cents'),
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

export function serializeSalesPayment(payment) {
  return {
    id: payment.id,
    booking_id: payment.booking_id,
    kind: payment.kind,
    source: payment.source,
    method: payment.method,
    purpose: payment.purpose,
    amount_cents: payment.net_cents,
    currency: payment.currency,
    external_id: payment.external_id,
    client_name: payment.client_name,
    package_title: payment.package_title,
    booking_items: serializeItems(payment.items),
    created_at: payment.created_at,
    local_date: payment.local_date,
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
  method: 'Method',
  tip: 'Tip',
  options: 'Options',
};

const CSV_TYPES = {
  trip: { charge: 'Payment', refund: 'Refund' },
  tip: { charge: 'Tip', refund: 'Tip refund' },
};
const CSV_METHODS = { card: 'Card', cash: 'Cash', transfer: 'Transfer', other: 'Other' };

export function serializeSalesCsvRow(payment, timeZone) {
  const signedCents = payment.kind === 'refund' ? -payment.net_cents : payment.net_cents;
  // A number, because the string '-30' would be escaped as a formula.
  const amount = convertToMajorUnits(signedCents, payment.currency);
  return {
    date: payment.local_date,
    // A payment that the guide dated has no time.
    time: payment.paid_on ? '' : getLocalDateTime(payment.paid_at, timeZone).local_time,
    type: CSV_TYPES[payment.purpose][payment.kind],
    source: payment.source === 'app' ? 'In-app' : 'Outside',
    amount: payment.purpose === 'trip' ? amount : '',
    currency: payment.currency,
    client: payment.client_name,
    trip: payment.package_title,
    tripDate: payment.trip_date,
    partySize: payment.party_size,
    reference: payment.reference,
    externalId: payment.external_id,
    method: CSV_METHODS[payment.method],
    tip: payment.purpose === 'tip' ? amount : '',
    options: formatOptions(payment.items),
  };
}
