import { queryRow, queryRows } from '../../database/rows.js';

/** How many bookings of the enclosing query's `packages` row have not ended at the time in $2. */
export const UPCOMING_BOOKING_COUNT_COLUMN = `
  (SELECT count(*) FROM bookings WHERE package_id = packages.id AND upcoming_until > $2)
    AS upcoming_booking_count`;

/** A checkout that has a booking counts as one, also when the booking has since moved. */
export function getPackageUsage(connection, packageId, now) {
  return queryRow(
    connection,
    `WITH package_checkouts AS (
       SELECT checkouts.id, checkouts.state FROM checkouts
       JOIN slots ON slots.id = checkouts.slot_id WHERE slots.package_id = $1
     )
     SELECT ${UPCOMING_BOOKING_COUNT_COLUMN},
       EXISTS (SELECT FROM bookings WHERE package_id = $1) OR EXISTS (
         SELECT FROM package_checkouts JOIN bookings ON checkout_id = package_checkouts.id
       ) AS has_bookings,
       EXISTS (SELECT FROM package_checkouts WHERE state <> 'closed')
         OR EXISTS (SELECT FROM slots WHERE package_id = $1 AND seats_held > 0) AS has_unclosed_checkout,
       EXISTS (SELECT FROM guest_forms WHERE package_id = $1 AND guest_forms.waiver_text IS NOT NULL)
         AS has_signed_waivers
     FROM packages WHERE id = $1`,
    [packageId, now],
  );
}

export async function listUpcomingBookingIds(connection, packageId, now) {
  const query = 'SELECT id FROM bookings WHERE package_id = $1 AND upcoming_until > $2';
  return (await queryRows(connection, query, [packageId, now])).map((row) => row.id);
}

/** The package must have no booking, and only closed checkouts. */
export async function deletePackageRows(connection, packageId) {
  const statements = [
    'DELETE FROM checkouts WHERE slot_id IN (SELECT id FROM slots WHERE package_id = $1)',
    'DELETE FROM slots WHERE package_id = $1',
    'DELETE FROM schedule_rules WHERE package_id = $1',
    'DELETE FROM photos WHERE package_id = $1',
    'DELETE FROM packages WHERE id = $1',
  ];
  for (const statement of statements) await connection.query(statement, [packageId]);
}
