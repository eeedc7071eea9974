// Only services/payments/steps/bulkLedger.js calls these.

/** @param {{ booking_id: string, amount_cents: number, paid_on: string | null }[]} charges */
export async function insertRecordedCharges(connection, charges, { timeZone, now }) {
  await connection.query(
    `INSERT INTO payments (booking_id, guide_id, source, currency, kind, method, amount_cents,
       paid_on, paid_at, created_at)
     SELECT booking_id, guide_id, source, currency, 'charge', 'other', charges.amount_cents,
       paid_on, coalesce((paid_on + time '12:00') AT TIME ZONE $2, $3), $3
     FROM json_to_recordset($1) AS charges (booking_id uuid, amount_cents int, paid_on date)
     JOIN bookings ON bookings.id = booking_id`,
    [JSON.stringify(charges), timeZone, now],
  );
}

export async function insertChargeCorrections(connection, bookingIds, now) {
  await connection.query(
    `INSERT INTO payments (booking_id, guide_id, source, currency, kind, method, amount_cents,
       corrected_payment_id, paid_on, paid_at, created_at)
     SELECT booking_id, guide_id, source, currency, 'refund', method, net_cents, id, paid_on,
       paid_at, $2
     FROM net_payments
     WHERE booking_id = ANY($1) AND kind = 'charge' AND purpose = 'trip' AND method <> 'card'
       AND net_cents > 0`,
    [bookingIds, now],
  );
}
