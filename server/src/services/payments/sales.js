import { assertGuide } from '../../domain/accounts/users.js';
import { createPage, decodeCursor, generateBatches } from '../../domain/pagination.js';
import { resolveSalesRange } from '../../domain/payments/sales.js';
import { getGuideTimeZone } from '../../queries/catalog/guideProfiles.js';
import {
  listChannelTotals,
  listDailySales,
  listDueBookings,
  listDueTotals,
  listSalesPayments,
} from '../../queries/payments/sales.js';
import {
  serializeDueBooking,
  serializeSalesCsvRow,
  serializeSalesDay,
  serializeSalesPayment,
  serializeSalesTotals,
} from '../../serializers/payments/sales.js';

const DUE_PREVIEW_SIZE = 3;
const EXPORT_BATCH_SIZE = 500;

function getPaymentCursorValues(payment) {
  return [payment.paid_at, payment.sequence_number];
}

async function readSalesRange({ database, clock }, user, query) {
  assertGuide(user);
  return resolveSalesRange(query, await getGuideTimeZone(database, user.id), clock.now());
}

export async function getSales(context, user, query) {
  const { database } = context;
  const range = await readSalesRange(context, user, query);
  const after = decodeCursor(query.cursor, ['timestamp', 'integer']);

  const [dailyRows, channels, payments, dueTotals, dueBookings] = await Promise.all([
    listDailySales(database, user.id, range),
    listChannelTotals(database, user.id, range),
    listSalesPayments(database, user.id, range, { after, limit: query.limit + 1 }),
    listDueTotals(database, user.id),
    listDueBookings(database, user.id, { after: [], limit: DUE_PREVIEW_SIZE }),
  ]);
  return {
    from: range.from,
    to: range.to,
    today: range.today,
    time_zone: range.timeZone,
    totals: serializeSalesTotals(dailyRows),
    days: dailyRows.map(serializeSalesDay),
    channels,
    due: { totals: dueTotals, bookings: dueBookings.map(serializeDueBooking) },
    ...createPage(payments, query.limit, {
      getCursorValues: getPaymentCursorValues,
      serializeRow: serializeSalesPayment,
    }),
  };
}

export async function getDueBookings({ database }, user, { cursor, limit }) {
  assertGuide(user);
  const after = decodeCursor(cursor, ['timestamp', 'uuid']);
  const bookings = await listDueBookings(database, user.id, { after, limit: limit + 1 });
  return createPage(bookings, limit, {
    getCursorValues: (booking) => [booking.starts_at, booking.id],
    serializeRow: serializeDueBooking,
  });
}

async function* generateCsvRows(database, guideId, range) {
  const batches = generateBatches(EXPORT_BATCH_SIZE, {
    getCursorValues: getPaymentCursorValues,
    listRows: (page) => listSalesPayments(database, guideId, range, page),
  });
  for await (const payments of batches) {
    yield* payments.map((payment) => serializeSalesCsvRow(payment, range.timeZone));
  }
}

/** Returns the export's file name, and its rows as an async iterable. */
export async function exportSales(context, user, query) {
  const range = await readSalesRange(context, user, query);
  return {
    fileName: `trailhand-sales-${range.from}-to-${range.to}.csv`,
    rows: generateCsvRows(context.database, user.id, range),
  };
}
